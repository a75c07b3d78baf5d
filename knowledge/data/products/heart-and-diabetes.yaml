# Prescription combinations for the heart, blood pressure, cholesterol and diabetes.

Zestoretic:
  brands: [Prinzide]
  ingredients: [lisinopril, hydrochlorothiazide]
  use: high blood pressure
Lotensin HCT:
  ingredients: [benazepril, hydrochlorothiazide]
  use: high blood pressure
Vaseretic:
  ingredients: [enalapril, hydrochlorothiazide]
  use: high blood pressure
Accuretic:
  ingredients: [quinapril, hydrochlorothiazide]
  use: high blood pressure
Capozide:
  ingredients: [captopril, hydrochlorothiazide]
  food: empty_stomach
  use: high blood pressure
Monopril HCT:
  ingredients: [fosinopril, hydrochlorothiazide]
  use: high blood pressure
Uniretic:
  ingredients: [moexipril, hydrochlorothiazide]
  food: empty_stomach
  use: high blood pressure
Hyzaar:
  ingredients: [losartan, hydrochlorothiazide]
  use: high blood pressure
Diovan HCT:
  ingredients: [valsartan, hydrochlorothiazide]
  use: high blood pressure
Benicar HCT:
  ingredients: [olmesartan, hydrochlorothiazide]
  use: high blood pressure
Avalide:
  ingredients: [irbesartan, hydrochlorothiazide]
  use: high blood pressure
Micardis HCT:
  ingredients: [telmisartan, hydrochlorothiazide]
  use: high blood pressure
Atacand HCT:
  ingredients: [candesartan, hydrochlorothiazide]
  use: high blood pressure
Edarbyclor:
  ingredients: [azilsartan, chlorthalidone]
  use: high blood pressure
Tekturna HCT:
  ingredients: [aliskiren, hydrochlorothiazide]
  use: high blood pressure
Lotrel:
  ingredients: [amlodipine, benazepril]
  form: capsule
  use: high blood pressure
Prestalia:
  ingredients: [perindopril, amlodipine]
  use: high blood pressure
Tarka:
  ingredients: [trandolapril, verapamil]
  release: extended
  food: with_food
  use: high blood pressure
Exforge:
  ingredients: [amlodipine, valsartan]
  use: high blood pressure
Exforge HCT:
  ingredients: [amlodipine, valsartan, hydrochlorothiazide]
  use: high blood pressure
Azor:
  ingredients: [amlodipine, olmesartan]
  use: high blood pressure
Tribenzor:
  ingredients: [olmesartan, amlodipine, hydrochlorothiazide]
  use: high blood pressure
Twynsta:
  ingredients: [telmisartan, amlodipine]
  use: high blood pressure
Widaplik:
  ingredients: [telmisartan, amlodipine, indapamide]
  use: high blood pressure
Ziac:
  ingredients: [bisoprolol, hydrochlorothiazide]
  use: high blood pressure
Tenoretic:
  ingredients: [atenolol, chlorthalidone]
  use: high blood pressure
Lopressor HCT:
  ingredients: [metoprolol, hydrochlorothiazide]
  use: high blood pressure
Dutoprol:
  ingredients: [metoprolol, hydrochlorothiazide]
  release: extended
  use: high blood pressure
Corzide:
  ingredients: [nadolol, bendroflumethiazide]
  use: high blood pressure
Inderide:
  ingredients: [propranolol, hydrochlorothiazide]
  use: high blood pressure
Byvalson:
  ingredients: [nebivolol, valsartan]
  use: high blood pressure
Consensi:
  ingredients: [amlodipine, celecoxib]
  amounts: { celecoxib: 200 mg }
  use: high blood pressure together with arthritis pain
Caduet:
  ingredients: [amlodipine, atorvastatin]
  use: high blood pressure together with high cholesterol

Dyazide:
  ingredients: [triamterene, hydrochlorothiazide]
  timeOfDay: morning
  form: capsule
  use: high blood pressure and fluid retention
Maxzide:
  ingredients: [triamterene, hydrochlorothiazide]
  timeOfDay: morning
  use: high blood pressure and fluid retention
Aldactazide:
  ingredients: [spironolactone, hydrochlorothiazide]
  timeOfDay: morning
  use: high blood pressure and fluid retention
Moduretic:
  ingredients: [amiloride, hydrochlorothiazide]
  amounts: { amiloride: 5 mg, hydrochlorothiazide: 50 mg }
  timeOfDay: morning
  food: with_food
  use: high blood pressure and fluid retention

Entresto:
  ingredients: [sacubitril, valsartan]
  use: heart failure
BiDil:
  ingredients: [isosorbide dinitrate, hydralazine]
  amounts: { isosorbide dinitrate: 20 mg, hydralazine: 37.5 mg }
  use: heart failure
Opsynvi:
  ingredients: [macitentan, tadalafil]
  use: high blood pressure in the lungs

Vytorin:
  ingredients: [ezetimibe, simvastatin]
  amounts: { ezetimibe: 10 mg }
  timeOfDay: evening
  use: high cholesterol
Roszet:
  ingredients: [rosuvastatin, ezetimibe]
  amounts: { ezetimibe: 10 mg }
  use: high cholesterol
Liptruzet:
  ingredients: [ezetimibe, atorvastatin]
  amounts: { ezetimibe: 10 mg }
  use: high cholesterol
Nexlizet:
  ingredients: [bempedoic acid, ezetimibe]
  amounts: { bempedoic acid: 180 mg, ezetimibe: 10 mg }
  use: high cholesterol
Advicor:
  ingredients: [niacin, lovastatin]
  release: extended
  timeOfDay: bedtime
  use: high cholesterol
Simcor:
  ingredients: [niacin, simvastatin]
  release: extended
  timeOfDay: bedtime
  use: high cholesterol

Aggrenox:
  ingredients: [aspirin, dipyridamole]
  amounts: { aspirin: 25 mg, dipyridamole: 200 mg }
  release: extended
  form: capsule
  use: preventing another stroke
Yosprala:
  ingredients: [aspirin, omeprazole]
  amounts: { omeprazole: 40 mg }
  release: delayed
  food: empty_stomach
  use: preventing another stroke or heart attack

Janumet:
  brands: [Zituvimet]
  ingredients: [sitagliptin, metformin]
  food: with_food
  use: type 2 diabetes
Janumet XR:
  brands: [Zituvimet XR]
  ingredients: [sitagliptin, metformin]
  release: extended
  food: with_food
  use: type 2 diabetes
Jentadueto:
  ingredients: [linagliptin, metformin]
  food: with_food
  use: type 2 diabetes
Jentadueto XR:
  ingredients: [linagliptin, metformin]
  release: extended
  food: with_food
  use: type 2 diabetes
Kombiglyze XR:
  brands: [Kombiglyze]
  ingredients: [saxagliptin, metformin]
  release: extended
  food: with_food
  use: type 2 diabetes
Kazano:
  ingredients: [alogliptin, metformin]
  food: with_food
  use: type 2 diabetes
Oseni:
  ingredients: [alogliptin, pioglitazone]
  use: type 2 diabetes
Synjardy:
  ingredients: [empagliflozin, metformin]
  food: with_food
  use: type 2 diabetes
Synjardy XR:
  ingredients: [empagliflozin, metformin]
  release: extended
  food: with_food
  timeOfDay: morning
  use: type 2 diabetes
Xigduo XR:
  brands: [Xigduo]
  ingredients: [dapagliflozin, metformin]
  release: extended
  food: with_food
  timeOfDay: morning
  use: type 2 diabetes
Invokamet:
  ingredients: [canagliflozin, metformin]
  food: with_food
  use: type 2 diabetes
Invokamet XR:
  ingredients: [canagliflozin, metformin]
  release: extended
  food: with_food
  timeOfDay: morning
  use: type 2 diabetes
Segluromet:
  ingredients: [ertugliflozin, metformin]
  food: with_food
  use: type 2 diabetes
Steglujan:
  ingredients: [ertugliflozin, sitagliptin]
  timeOfDay: morning
  use: type 2 diabetes
Glyxambi:
  ingredients: [empagliflozin, linagliptin]
  timeOfDay: morning
  use: type 2 diabetes
Qtern:
  ingredients: [dapagliflozin, saxagliptin]
  timeOfDay: morning
  use: type 2 diabetes
Trijardy XR:
  brands: [Trijardy]
  ingredients: [empagliflozin, linagliptin, metformin]
  release: extended
  food: with_food
  timeOfDay: morning
  use: type 2 diabetes
Glucovance:
  ingredients: [glyburide, metformin]
  food: with_food
  use: type 2 diabetes
Metaglip:
  ingredients: [glipizide, metformin]
  food: with_food
  use: type 2 diabetes
Actoplus Met:
  ingredients: [pioglitazone, metformin]
  food: with_food
  use: type 2 diabetes
Duetact:
  ingredients: [pioglitazone, glimepiride]
  food: with_food
  use: type 2 diabetes
Avandamet:
  ingredients: [rosiglitazone, metformin]
  food: with_food
  use: type 2 diabetes
Soliqua:
  brands: [Soliqua 100/33]
  ingredients: [insulin glargine, lixisenatide]
  route: injection
  use: type 2 diabetes
Xultophy:
  brands: [Xultophy 100/3.6]
  ingredients: [insulin degludec, liraglutide]
  route: injection
  use: type 2 diabetes

Humulin 70/30:
  brands: [Novolin 70/30, insulin 70/30, ReliOn 70/30]
  ingredients: [insulin isophane, insulin regular]
  route: injection
  type: otc
  use: diabetes
Humalog Mix 75/25:
  brands: [Humalog Mix 50/50, Humalog Mix, Humalog 75/25]
  ingredients: [insulin lispro]
  route: injection
  use: diabetes
NovoLog Mix 70/30:
  brands: [NovoLog Mix, NovoLog 70/30]
  ingredients: [insulin aspart]
  route: injection
  use: diabetes
Toujeo:
  brands: [Toujeo SoloStar, Toujeo Max SoloStar]
  ingredients: [insulin glargine]
  route: injection
  use: diabetes
Ryzodeg:
  ingredients: [insulin degludec, insulin aspart]
  route: injection
  use: diabetes
