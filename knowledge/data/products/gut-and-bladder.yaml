# Prescription combinations for the gut, the bladder, gout and cancer care.

Lomotil:
  ingredients: [diphenoxylate, atropine]
  amounts: { diphenoxylate: 2.5 mg, atropine: 0.025 mg }
  use: diarrhea
Motofen:
  ingredients: [difenoxin, atropine]
  amounts: { difenoxin: 1 mg, atropine: 0.025 mg }
  use: diarrhea

Librax:
  ingredients: [chlordiazepoxide, clidinium]
  amounts: { chlordiazepoxide: 5 mg, clidinium: 2.5 mg }
  form: capsule
  use: irritable bowel syndrome
Donnatal:
  ingredients: [phenobarbital, hyoscyamine, atropine, scopolamine]
  use: irritable bowel syndrome

Diclegis:
  ingredients: [doxylamine, pyridoxine]
  amounts: { doxylamine: 10 mg, pyridoxine: 10 mg }
  food: empty_stomach
  timeOfDay: bedtime
  release: delayed
  use: nausea and vomiting of pregnancy
Bonjesta:
  ingredients: [doxylamine, pyridoxine]
  amounts: { doxylamine: 20 mg, pyridoxine: 20 mg }
  food: empty_stomach
  timeOfDay: bedtime
  release: extended
  use: nausea and vomiting of pregnancy

Akynzeo:
  ingredients: [netupitant, palonosetron]
  form: capsule
  use: nausea from chemotherapy
Zegerid:
  brands: [Konvomep]
  ingredients: [omeprazole, sodium bicarbonate]
  form: capsule
  food: empty_stomach
  use: heartburn, acid reflux and stomach ulcers

GoLYTELY:
  brands: [NuLYTELY, GaviLyte, GaviLyte-C, GaviLyte-G, GaviLyte-N, Colyte, TriLyte]
  ingredients: [polyethylene glycol 3350, sodium chloride, sodium bicarbonate, potassium chloride]
  form: liquid
  use: emptying the bowel before a colonoscopy
MoviPrep:
  brands: [Plenvu]
  ingredients: [polyethylene glycol 3350, sodium chloride, potassium chloride, ascorbic acid]
  form: liquid
  use: emptying the bowel before a colonoscopy
Suprep:
  ingredients: [sodium sulfate, magnesium sulfate]
  form: liquid
  use: emptying the bowel before a colonoscopy
Sutab:
  ingredients: [sodium sulfate, magnesium sulfate, potassium chloride]
  use: emptying the bowel before a colonoscopy
Clenpiq:
  brands: [Prepopik]
  ingredients: [sodium picosulfate, magnesium oxide, citric acid]
  form: liquid
  use: emptying the bowel before a colonoscopy

Jalyn:
  ingredients: [dutasteride, tamsulosin]
  amounts: { dutasteride: 0.5 mg, tamsulosin: 0.4 mg }
  form: capsule
  food: with_food
  use: an enlarged prostate
Entadfi:
  ingredients: [finasteride, tadalafil]
  amounts: { finasteride: 5 mg, tadalafil: 5 mg }
  form: capsule
  food: empty_stomach
  use: an enlarged prostate

Uribel:
  brands: [Uro-MP, Urelle, Urogesic-Blue]
  ingredients: [methenamine, methylene blue, hyoscyamine]
  form: capsule
  use: discomfort of the urinary tract
Col-Probenecid:
  brands: [ColBenemid]
  ingredients: [probenecid, colchicine]
  amounts: { probenecid: 500 mg, colchicine: 0.5 mg }
  use: preventing gout attacks
Lonsurf:
  ingredients: [trifluridine, tipiracil]
  food: with_food
  use: cancer of the colon, rectum or stomach
