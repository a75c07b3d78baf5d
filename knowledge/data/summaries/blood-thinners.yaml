warfarin:
  ingredients: [warfarin]
  label:
    setId: 884cdbf6-0a52-4126-8e14-b0d7c9367e33
    name: Warfarin tablets
    date: 2026-04-30
  topics:
    uses:
      section: indications_and_usage
      find: ["fibrillation", "replacement"]
      text: "Warfarin is a blood thinner. It prevents and treats clots in the veins and lungs, and clots caused by atrial fibrillation or a replaced heart valve. After a heart attack, it lowers the risk of another one, of stroke and of death."
    dose:
      section: dosage_and_administration
      find: ["usually", "10 mg"]
      text: "Warfarin has no single dose: yours is set by a blood test called the INR. Adults usually start on 2 mg to 5 mg once a day, and most settle between 2 mg and 10 mg once a day. Follow the dose on your own prescription."
    howToTake:
      section: information_for_patients
      find: ["schedule", "take"]
      text: "Take warfarin exactly on the schedule you were given, and keep every blood test appointment. Tell each doctor and dentist that you take it, especially before surgery or dental work."
    missedDose:
      section: dosage_and_administration
      find: ["double", "dose"]
      text: "If you miss warfarin, take it as soon as you remember that same day. If the day has passed, do not take a double dose to catch up."
    sideEffects:
      section: adverse_reactions
      find: ["diarrhea", "nausea"]
      text: "The main side effect of warfarin is bleeding, which can happen anywhere in the body and can be fatal. It can also cause nausea, diarrhea, belly pain, gas, taste changes, rash, itching and hair loss."
    warnings:
      section: boxed_warning
      find: ["bleeding", "warning"]
      text: "Warfarin has a boxed warning: it can cause serious or fatal bleeding. You need regular INR blood tests, since other medicines and changes in diet alter its effect. Report any sign of bleeding right away."
    interactions:
      section: drug_interactions
      find: ["antibiotics", "antifungals"]
      text: "Many medicines and herbs interact with warfarin. Aspirin, NSAIDs, other blood thinners and some antidepressants add to bleeding. Antibiotics, antifungals and herbal products can shift your INR, so it needs extra checks whenever you start or stop one."
    food:
      section: information_for_patients
      find: ["balanced", "vitamin"]
      text: "Vitamin K in food affects warfarin, so eat about the same amount from week to week. Keep to a normal, balanced diet and avoid big changes, such as suddenly eating a lot of leafy greens."
    whoShouldNot:
      section: contraindications
      find: ["aneurysms", "bleeding"]
      text: "Warfarin is not for people who bleed easily or are bleeding, have a brain aneurysm or dangerously high blood pressure, or are close to brain, spine or eye surgery. It must not be used in pregnancy, except by some women with a mechanical heart valve."
    stopping:
      section: spl_medguide
      find: ["change", "medicines"]
      text: "Talk to your prescriber before you stop or change warfarin or any other medicine, and keep up your INR blood tests."
    howItWorks:
      section: clinical_pharmacology
      find: ["clotting", "vitamin"]
      text: "Warfarin keeps the body from using vitamin K to make clotting factors, so blood takes longer to clot."
    onset:
      section: clinical_pharmacology
      find: ["effects", "effect"]
      text: "Warfarin starts to thin the blood within 24 hours, but its full effect can take 72 to 96 hours. One dose keeps working for 2 to 5 days."
    storage:
      section: how_supplied
      find: ["container", "light"]
      text: "Keep warfarin in a tightly closed container at 68°F to 77°F, away from light and damp."
    pregnancy:
      section: contraindications
      find: ["mechanical", "pregnancy"]
      text: "Warfarin can cause birth defects, miscarriage and fatal bleeding in an unborn baby. It must not be used in pregnancy, except by some women with a mechanical heart valve. Call your prescriber right away if you may be pregnant."
    breastfeeding:
      section: use_in_specific_populations
      find: ["prothrombin", "breastfeeding"]
      text: "A small study found no warfarin in breast milk. If you breastfeed while taking it, watch your baby for bruises or bleeding."
    children:
      section: use_in_specific_populations
      find: ["adult", "studies"]
      text: "Warfarin has not been well studied in children. When it is used, the prescriber relies on adult data and limited reports in children."
    overdose:
      section: overdosage
      find: ["bleeding", "blood"]
      text: "Too much warfarin causes bleeding, such as blood in urine or stool, heavy periods or unusual bruises. If someone has taken too much, call Poison Control at 1-800-222-1222, or 911 for heavy bleeding."
  cautions:
    - about: [nsaids]
      section: drug_interactions
      find: ["ibuprofen", "naproxen"]
      text: "NSAIDs such as ibuprofen and naproxen raise the risk of bleeding with warfarin."
    - about: [antiplatelets, aspirin]
      section: drug_interactions
      find: ["antiplatelet", "clopidogrel"]
      text: "Aspirin, clopidogrel and other antiplatelet drugs raise the risk of bleeding with warfarin."
    - about: [ssris, snris]
      section: drug_interactions
      find: ["duloxetine", "sertraline"]
      text: "Antidepressants that act on serotonin, such as sertraline and duloxetine, raise the risk of bleeding with warfarin."
    - about: [antibiotics, antifungals]
      section: drug_interactions
      find: ["changes", "antibiotics"]
      text: "Antibiotics and antifungals can change your INR, so it needs close checks when you start or stop one."
    - about: [amiodarone, capecitabine, fluconazole, fluvoxamine, metronidazole, voriconazole, carbamazepine, phenobarbital, rifampin]
      section: drug_interactions
      find: ["capecitabine", "cotrimoxazole"]
      text: "This drug changes how fast the body clears warfarin, which can shift your INR. It needs close checks."
    - about: [garlic, ginkgo, st. john's wort, ginseng, coenzyme q10]
      section: drug_interactions
      find: ["ginseng", "bleeding"]
      text: "Garlic and ginkgo can add to bleeding with warfarin. St. John's wort, ginseng and coenzyme Q10 can weaken it."
    - about: [pregnancy]
      section: contraindications
      find: ["mechanical", "pregnancy"]
      text: "Warfarin can harm an unborn baby. It must not be used in pregnancy, except by some women with a mechanical heart valve."
