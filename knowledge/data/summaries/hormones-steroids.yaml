prednisone:
  ingredients: ["prednisone"]
  label: { setId: f6051257-2144-4487-e053-2995a90a973b, name: "Prednisone tablets", date: 2026-05-05 }
  topics:
    uses:
      section: indications_and_usage
      find: ["Prednisone", "conditions"]
      text: "Prednisone is a steroid used for many conditions, including severe allergies, asthma, arthritis, gout attacks and eye inflammation. It can also replace hormone that the adrenal glands fail to make."
    dose:
      section: dosage_and_administration
      find: ["prednisone", "lower"]
      text: "Prednisone usually starts at 5 mg to 60 mg a day, depending on the illness, and is then lowered to the least that works. Some conditions need more. Follow the dose on your own prescription."
    sideEffects:
      section: adverse_reactions
      find: ["Potassium", "healing"]
      text: "Prednisone can cause fluid buildup, high blood pressure, higher blood sugar, low potassium, headache and stomach ulcers. It can also weaken muscles and bones, thin the skin, slow healing, and lead to cataracts or glaucoma."
    warnings:
      section: warnings
      find: ["stressful", "infection"]
      text: "Prednisone lowers resistance to infection and can hide its signs. Stay away from chickenpox and measles if you have not had them. Long use can cause cataracts and glaucoma, and major stress on the body may call for a higher dose."
    whoShouldNot:
      section: contraindications
      find: ["Prednisone", "infections"]
      text: "Prednisone is not for people with a fungal infection inside the body, or an allergy to anything in the tablet."
    interactions:
      section: warnings
      find: ["vaccinated", "especially"]
      text: "Vaccines may work poorly or cause problems during prednisone treatment, especially at high doses. This label lists few other interactions, so have a pharmacist check your medicines."
    stopping:
      section: dosage_and_administration
      find: ["stopped", "prednisolone"]
      text: "After long use, prednisone has to be lowered step by step, not stopped suddenly. Ask your prescriber for a plan."
    howItWorks:
      section: clinical_pharmacology
      find: ["inflammatory", "responses"]
      text: "Prednisone is a lab-made version of an adrenal hormone. It strongly reduces inflammation and changes how the immune system responds."
    storage:
      section: storage_and_handling
      find: ["excursions", "tight"]
      text: "Keep prednisone tablets dry and tightly closed, at 68°F to 77°F."
    pregnancy:
      section: warnings
      find: ["pregnancy", "benefits"]
      text: "Prednisone has not been well studied in pregnancy, so its benefits must be weighed against possible harm. After large doses, the newborn is watched for weak adrenal glands. Ask your prescriber."
    breastfeeding:
      section: warnings
      find: ["possible", "benefits"]
      text: "The label asks that prednisone's benefits be weighed against possible harm when you are nursing. Ask your prescriber."
  cautions:
    - about: ["fungal-infection"]
      section: contraindications
      find: ["Prednisone", "infections"]
      text: "Prednisone must not be taken with a fungal infection that has spread inside the body."
    - about: ["vaccines"]
      section: warnings
      find: ["vaccinated", "especially"]
      text: "Vaccines may not work, or may cause complications, during prednisone treatment, especially at high doses."
    - about: ["peptic-ulcer", "diverticular-disease", "kidney-disease", "hypertension", "osteoporosis", "myasthenia"]
      section: precautions
      find: ["diverticulitis", "osteoporosis"]
      text: "Prednisone needs care with an ulcer, diverticulitis, poor kidney function, high blood pressure, osteoporosis or myasthenia gravis."
    - about: ["diabetes", "insulins", "sulfonylureas"]
      section: adverse_reactions
      find: ["diabetes", "diabetics"]
      text: "Prednisone can bring out diabetes, and can raise the need for insulin or diabetes pills."
    - about: ["psychosis"]
      section: precautions
      find: ["depression", "psychotic"]
      text: "Prednisone can cause mood swings, depression and psychosis, and can worsen existing mental illness."
    - about: ["glaucoma", "cataracts"]
      section: warnings
      find: ["cataracts", "glaucoma"]
      text: "Long use of prednisone can cause cataracts and glaucoma."

prednisolone:
  ingredients: ["prednisolone"]
  label: { setId: 96de9cad-2fb7-4947-87ae-4db57563a83a, name: "Prednisolone oral solution", date: 2026-07-09 }
  topics:
    uses:
      section: indications_and_usage
      find: ["Prednisolone", "conditions"]
      text: "Prednisolone is a steroid used for many conditions, including severe allergies, bowel inflammation, and some kidney, blood and adrenal disorders and cancers."
    dose:
      section: dosage_and_administration
      find: ["Prednisolone", "depending"]
      text: "For adults, prednisolone usually starts at 5 to 60 mg a day, depending on the illness. The liquid comes in several strengths, so the amount in mL differs from one bottle to another. Follow the dose on your own prescription."
    sideEffects:
      section: adverse_reactions
      find: ["Fluid", "potassium"]
      text: "Prednisolone can cause fluid buildup, high blood pressure, low potassium, higher blood sugar, bloating and stomach ulcers. It can also thin the skin, slow healing and slow a child's growth."
    warnings:
      section: warnings
      find: ["immune", "system"]
      text: "Prednisolone weakens the immune system. Infections become more likely, can be severe and may be harder to notice. Stay away from chickenpox and measles unless you are immune."
    whoShouldNot:
      section: contraindications
      find: ["fungal", "infections"]
      text: "Prednisolone is not for people with a fungal infection inside the body, or an allergy to anything in it."
    interactions:
      section: drug_interactions
      find: ["warfarin", "effects"]
      text: "Prednisolone can change warfarin's effect, add to stomach problems from NSAIDs, lower potassium with water pills and work against diabetes drugs. Rifampin and phenytoin weaken it; ketoconazole and estrogens strengthen it."
    stopping:
      section: dosage_and_administration
      find: ["stopped", "prednisolone"]
      text: "After long use, prednisolone has to be lowered step by step, not stopped suddenly. Ask your prescriber for a plan."
    howItWorks:
      section: clinical_pharmacology
      find: ["inflammatory", "Prednisolone"]
      text: "Prednisolone is a lab-made version of an adrenal hormone. It strongly reduces inflammation."
    pregnancy:
      section: pregnancy
      find: ["PREGNANCY", "pregnant"]
      text: "Prednisolone caused birth defects, including cleft palate, in animals, and has not been well studied in pregnant women. Ask your prescriber."
    breastfeeding:
      section: nursing_mothers
      find: ["could", "growth"]
      text: "Steroids like prednisolone pass into breast milk and could affect a baby's growth and hormones. Ask your prescriber."
  cautions:
    - about: ["warfarin"]
      section: drug_interactions
      find: ["Coadministration", "warfarin"]
      text: "Prednisolone can change how well warfarin works, so clotting tests are needed more often."
    - about: ["nsaids", "aspirin"]
      section: drug_interactions
      find: ["Coadministration", "aspirin"]
      text: "Aspirin and other NSAIDs are more likely to cause stomach problems when taken with prednisolone."
    - about: ["live-vaccines"]
      section: warnings
      find: ["Vaccination", "Immunization"]
      text: "Live vaccines must not be given during prednisolone doses high enough to suppress immunity."
    - about: ["diabetes-drugs"]
      section: drug_interactions
      find: ["blood", "adjustments"]
      text: "Prednisolone can raise blood sugar, so diabetes medicines may need adjusting."
    - about: ["barbiturates", "phenytoin", "rifampin"]
      section: drug_interactions
      find: ["drug", "prednisolone"]
      text: "Barbiturates, phenytoin and rifampin speed the breakdown of prednisolone, which may then work less well."
    - about: ["fungal-infection"]
      section: contraindications
      find: ["fungal", "infections"]
      text: "Prednisolone must not be taken with a fungal infection that has spread inside the body."

methylprednisolone:
  ingredients: ["methylprednisolone"]
  label: { setId: d0d5fc54-69e1-4303-96be-3f97adec6074, name: "Methylprednisolone tablets", date: 2026-07-03 }
  topics:
    uses:
      section: indications_and_usage
      find: ["Methylprednisolone", "conditions"]
      text: "Methylprednisolone is a steroid used for many conditions, including severe allergies, asthma, arthritis and eye inflammation. It can also replace hormone that the adrenal glands fail to make."
    dose:
      section: dosage_and_administration
      find: ["Methylprednisolone", "lower"]
      text: "Methylprednisolone tablets usually start at 4 mg to 48 mg a day, depending on the illness, and are then lowered to the least that works. Some conditions need more. Follow the dose on your own prescription."
    sideEffects:
      section: adverse_reactions
      find: ["Potassium", "Muscle"]
      text: "Methylprednisolone can cause fluid buildup, high blood pressure, low potassium, headache and sweating. It can also weaken muscles, bones and tendons, thin the skin and slow healing."
    warnings:
      section: warnings
      find: ["immune", "system"]
      text: "Methylprednisolone weakens the immune system. Infections become more likely, can be severe and may be harder to notice. Stay away from chickenpox and measles unless you are immune."
    whoShouldNot:
      section: contraindications
      find: ["fungal", "infections"]
      text: "Methylprednisolone is not for people with a fungal infection inside the body, or an allergy to anything in the tablet."
    interactions:
      section: drug_interactions
      find: ["phenobarbital", "phenytoin"]
      text: "Rifampin, phenytoin and phenobarbital weaken methylprednisolone, and ketoconazole strengthens it. It can change the effect of blood thinners and high-dose aspirin. Seizures have occurred with cyclosporine."
    stopping:
      section: dosage_and_administration
      find: ["long", "stopped"]
      text: "After long use, methylprednisolone has to be lowered step by step, not stopped suddenly. Ask your prescriber for a plan."
    howItWorks:
      section: clinical_pharmacology
      find: ["inflammatory", "responses"]
      text: "Methylprednisolone is a lab-made version of an adrenal hormone. It strongly reduces inflammation and changes how the immune system responds."
    storage:
      section: how_supplied
      find: ["Methylprednisolone", "Tablets"]
      text: "Keep methylprednisolone tablets at 68°F to 77°F."
    pregnancy:
      section: pregnancy
      find: ["pregnancy", "possible"]
      text: "Methylprednisolone has not been well studied in pregnancy, so its benefits must be weighed against possible harm. Ask your prescriber."
  cautions:
    - about: ["cyclosporine"]
      section: drug_interactions
      find: ["cyclosporin", "methylprednisolone"]
      text: "Methylprednisolone and cyclosporine slow each other's breakdown, and people taking both have had seizures."
    - about: ["phenobarbital", "phenytoin", "rifampin"]
      section: drug_interactions
      find: ["methylprednisolone", "steroid"]
      text: "Phenobarbital, phenytoin and rifampin clear methylprednisolone faster, so the steroid may work less well."
    - about: ["ketoconazole"]
      section: drug_interactions
      find: ["methylprednisolone", "ketoconazole"]
      text: "Ketoconazole slows the breakdown of methylprednisolone, raising the risk of steroid side effects."
    - about: ["vitamin-k-antagonists"]
      section: drug_interactions
      find: ["diminished", "anticoagulant"]
      text: "Steroids can strengthen or weaken blood thinners such as warfarin, so clotting tests are needed."
    - about: ["live-vaccines"]
      section: warnings
      find: ["Vaccination", "vaccines"]
      text: "Live vaccines must not be given during methylprednisolone doses high enough to suppress immunity."
    - about: ["peptic-ulcer", "diverticular-disease", "kidney-disease", "hypertension", "osteoporosis", "myasthenia"]
      section: precautions
      find: ["diverticulitis", "osteoporosis"]
      text: "Methylprednisolone needs care with an ulcer, diverticulitis, poor kidney function, high blood pressure, osteoporosis or myasthenia gravis."

dexamethasone:
  ingredients: ["dexamethasone"]
  label: { setId: a37486b9-4323-41fc-ac7e-869d95dc9568, name: "Dexamethasone tablets", date: 2026-07-17 }
  topics:
    uses:
      section: indications_and_usage
      find: ["Allergic", "conditions"]
      text: "Dexamethasone is a steroid used for many conditions, including severe allergies, asthma, serious skin disease, bowel inflammation and adrenal disorders."
    dose:
      section: dosage_and_administration
      find: ["depending", "Emphasized"]
      text: "Dexamethasone tablets usually start at between 0.75 and 9 mg daily, according to the illness. Some conditions need much more, so the dose is set for each person. Follow the dose on your own prescription."
    sideEffects:
      section: adverse_reactions
      find: ["Endocrine", "irregularities"]
      text: "Dexamethasone can cause high blood sugar, high blood pressure, swelling, acne, sweating, thin skin, slow healing and irregular periods. Heart problems and severe allergic reactions have also been reported."
    warnings:
      section: warnings
      find: ["immune", "system"]
      text: "Dexamethasone weakens the immune system. Infections become more likely, can be severe and may be harder to notice. Stay away from chickenpox and measles unless you are immune."
    whoShouldNot:
      section: contraindications
      find: ["infections", "Dexamethasone"]
      text: "Dexamethasone is not for people with a fungal infection inside the body, or an allergy to anything in the tablet."
    interactions:
      section: precautions
      find: ["Dexamethasone", "carbamazepine"]
      text: "Rifampin, phenytoin and carbamazepine can weaken dexamethasone. It can change warfarin's effect, work against diabetes drugs, add to stomach problems from NSAIDs and make vaccines less effective."
    stopping:
      section: precautions
      find: ["Ophthalmic", "Intraocular"]
      text: "Do not stop dexamethasone suddenly or on your own. Your prescriber may need to lower it step by step."
    howItWorks:
      section: clinical_pharmacology
      find: ["metabolic", "responses"]
      text: "Dexamethasone is a lab-made version of an adrenal hormone. It changes how the immune system responds and affects the body's metabolism."
    storage:
      section: how_supplied
      find: ["repackaged", "controlled"]
      text: "Keep dexamethasone tablets dry, at 68°F to 77°F."
    pregnancy:
      section: precautions
      find: ["animals", "Pregnancy"]
      text: "Steroids like dexamethasone have caused birth defects in animals at doses like those people take. Ask your prescriber if you are or may be pregnant."
    breastfeeding:
      section: precautions
      find: ["could", "growth"]
      text: "Steroids like dexamethasone pass into breast milk and could affect a baby's growth and hormones. Ask your prescriber."
  cautions:
    - about: ["warfarin"]
      section: precautions
      find: ["Anticoagulants", "warfarin"]
      text: "Dexamethasone can change how well warfarin works, so clotting tests are needed more often."
    - about: ["nsaids", "aspirin"]
      section: precautions
      find: ["NSAIDS", "aspirin"]
      text: "Aspirin and other NSAIDs are more likely to cause stomach problems when taken with dexamethasone."
    - about: ["diabetes-drugs"]
      section: precautions
      find: ["blood", "adjustments"]
      text: "Dexamethasone can raise blood sugar, so diabetes medicines may need adjusting."
    - about: ["barbiturates", "phenytoin", "carbamazepine", "rifampin"]
      section: precautions
      find: ["Dexamethasone", "cytochrome"]
      text: "Barbiturates, phenytoin, carbamazepine and rifampin speed the breakdown of dexamethasone, which may then work less well."
    - about: ["live-vaccines"]
      section: warnings
      find: ["dexamethasone", "Vaccination"]
      text: "Live vaccines must not be given during dexamethasone doses high enough to suppress immunity."
    - about: ["heart-failure", "hypertension", "kidney-disease"]
      section: precautions
      find: ["heart", "failure"]
      text: "Dexamethasone makes the body hold salt and water, so it needs care with heart failure, high blood pressure or kidney disease."
