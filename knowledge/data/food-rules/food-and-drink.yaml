tyramine:
  food: aged and fermented foods
  title: Aged and fermented foods
  why: With {a}, the tyramine in aged cheese, cured meat, soy sauce, sauerkraut and tap beer can cause a surge in blood pressure.
  advice: Avoid those foods during the treatment and for 2 weeks after it.
  watchFor: A sudden pounding headache or chest pain. Call 911.
  source: FDA labeling of MAO inhibitors
  lingers: true
  rules:
    - {drugs: [mao-b-inhibitors, linezolid, isoniazid, methylene blue, moclobemide], severity: moderate, advice: Avoid large amounts of those foods.}
    - {drugs: [maois], severity: major}

drinking:
  food: alcohol
  namedAs: [alcohol]
  title: Alcohol
  why: Alcohol adds to the drowsiness and dizziness from {a}.
  advice: Avoid alcohol, or keep to very little.
  source: NIH NIAAA, Harmful Interactions, and the drug's labeling
  rules:
    - {drugs: [alcohol], severity: none}
    - {drugs: ["alcohol-reaction:strong"], severity: major, why: "Even a little alcohol with {a} causes vomiting, flushing and a racing heart, and can be dangerous.", advice: "Avoid all alcohol, in sauces, mouthwash and cough syrup too, until 14 days after the last dose."}
    - {drugs: [alcohol-reaction], severity: moderate, why: "Alcohol with {a} can cause vomiting, flushing and a racing heart.", advice: Do not drink during the treatment or for 3 days after it.}
    - {drugs: [acitretin], severity: major, why: "Alcohol turns {a} into a form that stays in the body for years and causes birth defects.", advice: Anyone who can become pregnant must not drink during the treatment or for 2 months after it.}
    - {drugs: [flibanserin], severity: major, why: "Alcohol close in time to {a} can cause very low blood pressure and fainting.", advice: "Wait at least 2 hours after one or two drinks, and skip the dose after three or more."}
    - {drugs: [slows-breathing, "sedating:strong"], severity: moderate, why: "Alcohol with {a} can cause deep sleepiness and slow or stop breathing.", advice: Do not drink alcohol.}
    - {drugs: [methotrexate, "harms-liver:strong"], severity: moderate, why: "Alcohol adds to the risk of liver damage from {a}."}
    - {drugs: [vitamin-k-antagonists], severity: minor, why: "Heavy drinking changes the effect of {a} and adds to the risk of bleeding.", advice: Keep to one drink a day at most.}
    - {drugs: ["lowers-sugar:strong"], severity: minor, why: "Alcohol with {a} can cause low blood sugar, even hours later.", advice: "Drink little, and never on an empty stomach."}
    - {drugs: ["sedating:moderate", antidepressants, antiseizure-drugs, "lowers-pressure:strong"], severity: minor}
    - {drugs: [acetaminophen], severity: minor, why: "Three or more drinks a day make liver damage from {a} more likely.", advice: Keep to fewer than three drinks a day.}
    - {drugs: [nsaids, salicylates], severity: minor, why: "Three or more drinks a day make stomach bleeding from {a} more likely.", advice: Keep to fewer than three drinks a day.}
    - {drugs: [metformin], severity: minor, why: "Heavy drinking with {a} makes a rare buildup of acid in the blood more likely.", advice: Avoid heavy drinking.}

grapefruit-juice:
  food: grapefruit
  namedAs: [grapefruit]
  title: Grapefruit
  why: Grapefruit, pomelo and Seville orange can raise the level of {a} for a day or more.
  advice: Avoid them and their juice.
  source: FDA's consumer update on grapefruit juice, and the drug's labeling
  rules:
    - {drugs: [atorvastatin], severity: minor, why: "Large amounts of grapefruit juice can raise the level of {a}.", advice: A glass a day is fine. Avoid drinking a quart or more.}
    - {drugs: [corticosteroids & !budesonide, inhaled-corticosteroids, nasal-corticosteroids, beta-agonists, hiv-drugs], severity: none}
    - {drugs: ["cyp3a-substrate:strong", "avoid-cyp3a-inhibitors:strong", amiodarone, carbamazepine, nifedipine, colchicine], severity: moderate}
    - {drugs: [fexofenadine, aliskiren], severity: minor, why: "Grapefruit, orange and apple juice cut the absorption of {a}.", advice: Take it with water.}

leafy-greens:
  food: foods rich in vitamin K
  namedAs: [vitamin k]
  title: Foods rich in vitamin K
  why: The vitamin K in leafy greens works against {a}, so a change of diet changes the INR.
  advice: There is no need to avoid them. Eat about the same amount each week.
  source: FDA labeling of warfarin
  rules:
    - {drugs: [vitamin-k-antagonists], severity: minor}

dairy:
  food: dairy
  title: Milk and calcium-rich foods
  why: The calcium in milk, yogurt and fortified juice cuts the absorption of {a}.
  advice: Do not take it with those alone. Leave 2 hours if you can.
  source: The drug's labeling
  rules:
    - {drugs: [bisphosphonates & bound-by-metals, thyroid-hormones & bound-by-metals], severity: minor, title: Food and coffee, why: "Food, milk and coffee cut the absorption of {a}.", advice: "Unless the label says otherwise, take it with plain water, 30 to 60 minutes before the first food or drink."}
    - {drugs: [ciprofloxacin & bound-by-metals, tetracycline & bound-by-metals, demeclocycline, omadacycline & bound-by-metals, eltrombopag], severity: minor}

salt-substitutes:
  food: salt substitutes
  title: Salt substitutes
  why: Salt substitutes are made of potassium, and {a} already raises it.
  advice: Ask before using one.
  source: FDA labeling of ACE inhibitors and potassium-sparing diuretics
  namedAs: [potassium-salts]
  rules:
    - {drugs: ["raises-potassium:strong"], severity: moderate, advice: Do not use them.}
    - {drugs: [ras-blockers], severity: minor}

salt-and-water:
  food: salt and water
  title: Salt and water
  why: Less salt or less to drink raises the level of {a}.
  advice: Keep both steady, and call the prescriber after vomiting, diarrhea or heavy sweating.
  source: FDA labeling of lithium
  rules:
    - {drugs: [lithium], severity: moderate}

coffee:
  food: caffeine
  namedAs: [caffeine]
  title: Caffeine
  why: "{a} strengthens the effect of caffeine, which can cause jitters and a racing heart."
  advice: Cut down on coffee, tea and energy drinks.
  source: The drug's labeling
  rules:
    - {drugs: ["cyp1a2-inhibitor:strong", ciprofloxacin, methylxanthines, stimulants], severity: minor}
