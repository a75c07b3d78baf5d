# What the AGS Beers Criteria 2023 (table 2) say to avoid from age 65, where the drug alone decides it.

beers-antihistamines:
  <<: &from-65
    fromYears: 65
    severity: moderate
    advice: Ask whether a safer choice would do, and how to change over.
    source: AGS Beers Criteria 2023
  drugs: [sedating-antihistamines]
  title: "From 65: confusion and falls"
  why: "Older adults clear {a} slowly, and it can cause confusion, falls, constipation and trouble urinating."

beers-alpha-blockers:
  <<: *from-65
  drugs: [doxazosin, prazosin, terazosin]
  title: "From 65: fainting on standing"
  why: "{a} often drops blood pressure on standing, so it is a poor choice for treating blood pressure at this age."

beers-central-alpha-agonists:
  <<: *from-65
  drugs: [clonidine, guanfacine, methyldopa]
  title: "From 65: drowsiness, a slow pulse and falls"
  why: "{a} can cause drowsiness, a slow pulse and dizziness on standing, and is no first choice for blood pressure at this age."

beers-amiodarone:
  <<: *from-65
  drugs: [amiodarone]
  title: "From 65: more side effects than other choices"
  why: "{a} harms the thyroid, lungs and liver more than other rhythm medicines, so it is no first choice unless the heart is weak or thickened."

beers-digoxin:
  <<: *from-65
  drugs: [cardiac-glycosides]
  title: "From 65: builds up easily"
  why: "{a} builds up as the kidneys age. It is no first choice, and more than 0.125 mg a day is best avoided."

beers-antidepressants:
  <<: *from-65
  drugs: [tricyclics, paroxetine]
  title: "From 65: confusion and falls"
  why: "{a} is strongly anticholinergic and sedating, and can cause confusion and falls."

beers-parkinson-anticholinergics:
  <<: *from-65
  drugs: [benztropine, trihexyphenidyl]
  title: "From 65: confusion"
  why: "{a} is strongly anticholinergic, and better medicines exist for Parkinson's and for drug side effects."

beers-antipsychotics:
  <<: *from-65
  drugs: [antipsychotics]
  title: "From 65: stroke, falls and decline"
  why: "{a} raises the risk of stroke, and of death in dementia. It is meant for schizophrenia, bipolar disorder and a few other needs."

beers-barbiturates:
  <<: *from-65
  drugs: [barbiturates, meprobamate]
  title: "From 65: dependence and overdose"
  why: "{a} is habit-forming, and a small excess can be an overdose."

beers-benzodiazepines:
  <<: *from-65
  drugs: [benzodiazepines]
  title: "From 65: falls, fractures and confusion"
  why: "Older adults are more sensitive to {a}. It raises the risk of confusion, falls, fractures and car crashes."

beers-z-drugs:
  <<: *from-65
  drugs: [z-drugs]
  title: "From 65: falls, fractures and confusion"
  why: "{a} adds little sleep at this age, and raises the risk of confusion, falls and fractures."

beers-androgens:
  <<: *from-65
  drugs: [testosterone, methyltestosterone]
  title: "From 65: heart problems"
  why: "{a} can strain the heart and feed prostate cancer. It is meant only for a proven lack of the hormone."

beers-estrogens:
  <<: *from-65
  drugs: [estrogens]
  routes: [oral, transdermal]
  title: "From 65: clots, stroke and cancer"
  why: "At this age the risks of {a} by mouth or patch outweigh its benefits. A low vaginal dose is acceptable."

beers-sulfonylureas:
  <<: *from-65
  drugs: [sulfonylureas]
  title: "From 65: long spells of low blood sugar"
  why: "{a} causes more low blood sugar, and more heart events, than other diabetes medicines."

beers-desiccated-thyroid:
  <<: *from-65
  drugs: [thyroid (usp)]
  title: "From 65: strain on the heart"
  why: "{a} can strain the heart, and levothyroxine is the safer choice."

beers-megestrol:
  <<: *from-65
  drugs: [megestrol]
  title: "From 65: blood clots"
  why: "{a} adds little weight, and raises the risk of clots and death."

beers-metoclopramide:
  <<: *from-65
  drugs: [metoclopramide]
  title: "From 65: movement disorders"
  why: "{a} can cause lasting movement disorders. It is meant only for a slow stomach, for 12 weeks at most."

beers-antispasmodics:
  <<: *from-65
  drugs: [antispasmodics, atropine, scopolamine]
  routes: [oral, sublingual, transdermal, injection]
  title: "From 65: confusion and constipation"
  why: "{a} is strongly anticholinergic, and helps little."

beers-mineral-oil:
  <<: *from-65
  drugs: [mineral oil]
  routes: [oral]
  title: "From 65: lung damage"
  why: "{a} can be breathed into the lungs, and safer laxatives exist."

beers-desmopressin:
  <<: *from-65
  drugs: [desmopressin]
  title: "From 65: low sodium"
  why: "{a} often causes low sodium at this age, and should not be used just for getting up at night to urinate."

beers-strong-nsaids:
  <<: *from-65
  drugs: [indomethacin, ketorolac]
  title: "From 65: stomach bleeding and kidney harm"
  why: "Of all NSAIDs, {a} is among the likeliest to cause stomach bleeding and kidney injury at this age."

beers-nsaids:
  <<: *from-65
  drugs: [nsaids & !cox2-inhibitors & !indomethacin & !ketorolac]
  title: "From 65: stomach bleeding with regular use"
  why: "Regular use of {a} at this age often causes ulcers and stomach bleeding, and strains the kidneys."

beers-meperidine:
  <<: *from-65
  drugs: [meperidine]
  title: "From 65: delirium and seizures"
  why: "{a} is a weak pain reliever by mouth, and causes more delirium than other opioids."

beers-muscle-relaxants:
  <<: *from-65
  drugs: [carisoprodol, chlorzoxazone, cyclobenzaprine, metaxalone, methocarbamol, orphenadrine]
  title: "From 65: drowsiness and fractures"
  why: "{a} causes drowsiness and falls at this age, and helps little at a dose that can be tolerated."

beers-ergoloid:
  <<: *from-65
  drugs: [ergoloid mesylates]
  title: "From 65: no proven benefit"
  why: "{a} has not been shown to help memory."

beers-growth-hormone:
  <<: *from-65
  drugs: [growth-hormones]
  title: "From 65: swelling and joint pain"
  why: "{a} does little for aging, and causes swelling, joint pain and high blood sugar. It is meant only for a proven lack of the hormone."
