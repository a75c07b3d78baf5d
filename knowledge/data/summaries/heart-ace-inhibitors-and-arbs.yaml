lisinopril:
  ingredients: [lisinopril]
  label:
    setId: 7d6c31e2-b5a4-4279-8013-a8dad37ea73b
    name: Lisinopril tablets
    date: 2025-10-10
  topics:
    uses:
      section: indications_and_usage
      find: ["inhibitor", "failure"]
      text: "Lisinopril is an ACE inhibitor that treats high blood pressure. It is also used with other medicines for heart failure, and to treat people who have just had a heart attack."
    dose:
      section: dosage_and_administration
      find: ["adults", "pressure"]
      text: "For high blood pressure, adults usually start lisinopril at 10 mg once a day, and most take 20 mg to 40 mg a day. Up to 80 mg has been used, with no added benefit. For heart failure the start is 5 mg, rising to at most 40 mg a day. Follow the dose on your own prescription."
    howToTake:
      section: dosage_and_administration
      find: ["pressure", "blood"]
      text: "Lisinopril is taken once a day. Your prescriber adjusts the dose to your blood pressure, and starts lower if you take a water pill or have poor kidney function."
    sideEffects:
      section: adverse_reactions
      find: ["dizziness", "headache"]
      text: "The most common side effects of lisinopril are cough, dizziness and headache. People with heart failure may also get low blood pressure or chest pain."
    warnings:
      section: warnings_and_cautions
      find: ["tongue", "fatal"]
      text: "Lisinopril can cause sudden swelling of the face, lips, tongue or throat, which can be fatal: call 911. It can also harm an unborn baby, and cause low blood pressure, high potassium, kidney problems and, rarely, liver failure."
    interactions:
      section: drug_interactions
      find: ["spironolactone", "potassium"]
      text: "Lisinopril can raise potassium when taken with water pills such as spironolactone. NSAIDs such as ibuprofen can weaken it and strain the kidneys. It also interacts with lithium, diabetes medicines, other water pills, ARBs and aliskiren."
    food:
      section: clinical_pharmacology
      find: ["food", "does"]
      text: "Food does not change how much lisinopril you absorb, so you can take it with a meal or without one."
    whoShouldNot:
      section: contraindications
      find: ["angiotensin", "angioedema"]
      text: "Do not take lisinopril if an ACE inhibitor has given you swelling (angioedema) or an allergic reaction, or if you have inherited or unexplained angioedema. It must not be taken within 36 hours of sacubitril/valsartan, or with aliskiren if you have diabetes."
    howItWorks:
      section: mechanism_of_action
      find: ["angiotensin", "enzyme"]
      text: "Lisinopril blocks an enzyme called ACE. The body then makes less angiotensin II, a hormone that tightens blood vessels, so blood pressure falls."
    onset:
      section: clinical_pharmacology
      find: ["hours", "pressure"]
      text: "In most people, a dose of lisinopril starts to lower blood pressure in about one hour and has its strongest effect by 6 hours."
    storage:
      section: how_supplied
      find: ["temperature", "room"]
      text: "Keep lisinopril at room temperature, 68°F to 77°F."
    pregnancy:
      section: boxed_warning
      find: ["pregnancy", "cause"]
      text: "Lisinopril has a boxed warning: it can injure or kill an unborn baby. If you are or may be pregnant, call your prescriber right away, because it should be stopped as soon as possible."
    breastfeeding:
      section: use_in_specific_populations
      find: ["breastfed", "breastfeed"]
      text: "The label advises against breastfeeding while on lisinopril. It is not known whether it gets into breast milk, and it could seriously harm a baby."
    children:
      section: pediatric_use
      find: ["antihypertensive", "established"]
      text: "Lisinopril is approved for high blood pressure in children from age 6."
    overdose:
      section: overdosage
      find: ["likely", "most"]
      text: "Too much lisinopril is most likely to cause very low blood pressure. If someone has taken too much, call Poison Control at 1-800-222-1222, or 911 if they collapse."
  commonEffects: [headache, dizziness, cough]
  cautions:
    - about: [sacubitril]
      section: contraindications
      find: ["sacubitril", "within"]
      text: "Lisinopril must not be taken with sacubitril, or within 36 hours of it."
    - about: [nsaids]
      section: drug_interactions
      find: ["coadministration", "nsaids"]
      text: "NSAIDs taken with lisinopril can harm the kidneys, mainly in people who are older, dehydrated or already have kidney problems."
    - about: [potassium-sparing-diuretics]
      section: drug_interactions
      find: ["spironolactone", "potassium"]
      text: "Water pills that hold on to potassium, such as spironolactone, can push potassium too high with lisinopril."
    - about: [potassium-salts]
      section: warnings_and_cautions
      find: ["supplements", "substitutes"]
      text: "Potassium supplements and salt substitutes make high potassium more likely with lisinopril."
    - about: [arbs, aliskiren]
      section: drug_interactions
      find: ["aliskiren", "failure"]
      text: "Adding an ARB or aliskiren to lisinopril raises the risk of low blood pressure, high potassium and kidney failure."
    - about: [lithium]
      section: drug_interactions
      find: ["lithium", "symptoms"]
      text: "Lisinopril taken with lithium can lead to lithium poisoning."
    - about: [angioedema]
      section: contraindications
      find: ["angiotensin", "angioedema"]
      text: "People with inherited or unexplained angioedema, or angioedema from an ACE inhibitor, must not take lisinopril."
    - about: [pregnancy]
      section: boxed_warning
      find: ["pregnancy", "angiotensin"]
      text: "Lisinopril can injure or kill an unborn baby. Call your prescriber right away if you are pregnant."
