# Codes are ICD-10-CM.

blood-clots:
  name: Blood clots
  icd10: I74.9
  aliases: [blood clot, thrombosis, thromboembolism, VTE, venous thromboembolism, embolism, thromboembolic disorder]
  labelWords: [thromboembolic disorder, thromboembolic disease, venous thromboembolism]

dvt:
  name: Clot in a leg vein
  icd10: I82.409
  parents: [blood-clots]
  aliases: [DVT, deep vein thrombosis, deep venous thrombosis, venous thrombosis]
  labelWords: [deep vein thrombosis, dvt]

pulmonary-embolism:
  name: Clot in the lung
  icd10: I26.99
  parents: [blood-clots]
  aliases: [pulmonary embolism, PE, pulmonary embolus]
  labelWords: [pulmonary embolism]

thrombophlebitis:
  name: Inflamed vein with a clot
  icd10: I80.9
  parents: [blood-clots]
  aliases: [thrombophlebitis, phlebitis]
  labelWords: [thrombophlebitis]

thrombophilia:
  name: Tendency to form clots
  icd10: D68.59
  parents: [blood-clots]
  aliases: [thrombophilia, factor V Leiden, hypercoagulable state, protein C deficiency, protein S deficiency]
  labelWords: [thrombophilic]

antiphospholipid-syndrome:
  name: Antiphospholipid syndrome
  icd10: D68.61
  parents: [thrombophilia]
  aliases: [APS, lupus anticoagulant]
  labelWords: [antiphospholipid]

bleeding-disorder:
  name: Bleeding disorder
  icd10: D68.9
  aliases: [coagulopathy, coagulation disorder, blood coagulation disorder, bleeding problem, bleeding tendency, hemorrhagic disorder, clotting disorder]
  labelWords: [bleeding disorder, bleeding diathesis, coagulation defect, hemorrhagic tendencies]

hemophilia:
  name: Hemophilia
  icd10: D66
  parents: [bleeding-disorder]
  aliases: [haemophilia]
  labelWords: [hemophilia]

von-willebrand:
  name: Von Willebrand disease
  icd10: D68.00
  parents: [bleeding-disorder]
  aliases: [VWD]
  labelWords: [von willebrand]

active-bleeding:
  name: Current bleeding
  icd10: R58
  parents: [bleeding-disorder]
  aliases: [hemorrhage, active bleeding, internal bleeding]
  labelWords: [active pathological bleeding, active major bleeding]

low-platelets:
  name: Low platelets
  icd10: D69.6
  parents: [bleeding-disorder, low-blood-counts]
  aliases: [thrombocytopenia, ITP, immune thrombocytopenia]
  labelWords: [thrombocytopenia]

heparin-thrombocytopenia:
  name: Low platelets caused by heparin
  icd10: D75.829
  aliases: [HIT, heparin-induced thrombocytopenia]
  labelWords: [heparin-induced thrombocytopenia]

low-blood-counts:
  name: Low blood counts
  icd10: D61.818
  aliases: [bone marrow suppression, bone marrow disease, pancytopenia, myelosuppression, aplastic anemia, blood dyscrasia, myelodysplastic syndrome, MDS]
  labelWords: [bone marrow depression, blood dyscrasia]

neutropenia:
  name: Low white cells
  icd10: D70.9
  parents: [low-blood-counts]
  aliases: [neutropenia, leukopenia, agranulocytosis]

anemia:
  name: Anemia
  icd10: D64.9
  aliases: [anaemia, low hemoglobin]

iron-deficiency:
  name: Iron deficiency
  icd10: D50.9
  parents: [anemia]
  aliases: [iron deficiency anemia, low iron]

b12-deficiency:
  name: Vitamin B12 deficiency
  icd10: E53.8
  aliases: [low B12, B12 deficiency, pernicious anemia]
  labelWords: [pernicious anemia]

folate-deficiency:
  name: Folate deficiency anemia
  icd10: D52.9
  parents: [anemia]
  aliases: [megaloblastic anemia, folate deficiency]
  labelWords: [megaloblastic anemia]

sickle-cell:
  name: Sickle cell disease
  icd10: D57.1
  parents: [anemia]
  aliases: [sickle cell anemia, sickle cell]
  labelWords: [sickle cell]

thalassemia:
  name: Thalassemia
  icd10: D56.9
  parents: [anemia]
  labelWords: [thalassemia]

g6pd-deficiency:
  name: G6PD deficiency
  icd10: D75.A
  aliases: [G6PD, favism, glucose-6-phosphate dehydrogenase deficiency, glucosephosphate dehydrogenase deficiency]
  labelWords: [g6pd, glucose-6-phosphate dehydrogenase]

iron-overload:
  name: Iron overload
  icd10: E83.119
  aliases: [hemochromatosis, hemosiderosis]
  labelWords: [hemochromatosis, iron overload]

porphyria:
  name: Porphyria
  icd10: E80.20
  aliases: [acute intermittent porphyria]
  labelWords: [porphyria]
