# Classes after FDA's established pharmacologic classes. A class's properties are those its members' labels share.

diabetes-drugs:
  name: diabetes medicines
  properties: {lowers-sugar: moderate}
  labelWords: [antidiabetic, anti-diabetic]
  layNames: [diabetes medicine, diabetes pill, sugar pill]

insulins:
  name: insulins
  parents: [diabetes-drugs]
  properties: {lowers-sugar: strong}
  labelWords: [insulin]
  layNames: [insulin]

long-acting-insulins:
  name: long-acting insulins
  parents: [insulins]
  duplicate: major

mealtime-insulins:
  name: mealtime insulins
  parents: [insulins]
  duplicate: major

sulfonylureas:
  name: sulfonylureas
  parents: [diabetes-drugs]
  properties: {lowers-sugar: strong, cyp2c9-substrate: moderate, needs-kidneys: moderate}
  labelWords: [sulfonylurea, insulin secretagogue]
  duplicate: major

meglitinides:
  name: meglitinides
  parents: [diabetes-drugs]
  properties: {lowers-sugar: strong}
  labelWords: [meglitinide, insulin secretagogue]
  duplicate: major

glitazones:
  name: glitazones
  parents: [diabetes-drugs]
  properties: {weakens-heart: strong}
  labelWords: [thiazolidinedione]
  duplicate: moderate

dpp4-inhibitors:
  name: DPP-4 inhibitors
  parents: [diabetes-drugs]
  properties: {causes-angioedema: weak, harms-pancreas: moderate}
  labelWords: [dpp-4, dipeptidyl peptidase]
  duplicate: moderate

glp1-agonists:
  name: GLP-1 agonists
  parents: [diabetes-drugs]
  properties: {slows-gut: moderate, harms-pancreas: moderate, harms-fetus: moderate}
  labelWords: [glp-1]
  layNames: [weight loss shot]
  duplicate: moderate

sglt2-inhibitors:
  name: SGLT2 inhibitors
  parents: [diabetes-drugs]
  properties: {lowers-pressure: weak, needs-kidneys: moderate, harms-fetus: moderate}
  labelWords: [sglt2]
  duplicate: moderate

thyroid-hormones:
  name: thyroid hormones
  properties: {bound-by-metals: strong, easily-bound: strong, raises-inr: moderate}
  labelWords: [thyroid hormone, thyroid product]
  layNames: [thyroid medicine, thyroid pill]

antithyroid-drugs:
  name: antithyroid medicines
  properties: {suppresses-marrow: weak}
  labelWords: [antithyroid]
  duplicate: moderate

corticosteroids:
  name: corticosteroids
  properties: {suppresses-immunity: moderate, raises-sugar: strong, lowers-potassium: moderate, stomach-irritant: weak, raises-pressure: weak, withdrawal: strong}
  labelWords: [corticosteroid, glucocorticoid, steroid drug]
  layNames: [steroid]
  duplicate: moderate

inhaled-corticosteroids:
  name: inhaled corticosteroids
  labelWords: [inhaled corticosteroid]
  layNames: [steroid inhaler]
  duplicate: moderate

nasal-corticosteroids:
  name: nasal corticosteroids
  layNames: [nose spray]
  duplicate: moderate

topical-corticosteroids:
  name: "corticosteroids for the skin, eye or ear"
  layNames: [steroid cream]

estrogens:
  name: estrogens
  properties: {causes-clots: moderate, raises-pressure: weak, cyp3a-substrate: weak, harms-fetus: strong, harms-nursing: moderate, needs-liver: strong, triggers-porphyria: moderate}
  labelWords: [estrogen]
  layNames: [hormone pill]

progestins:
  name: progestins
  properties: {cyp3a-substrate: weak}
  labelWords: [progestin, progestogen]

hormonal-contraceptives:
  name: hormonal birth control
  properties: {must-not-fail: strong, easily-bound: moderate, harms-fetus: moderate}
  labelWords: [hormonal contraceptive, oral contraceptive, contraceptive]
  layNames: [birth control, the pill, birth control pill, contraceptive]

androgens:
  name: androgens
  properties: {raises-inr: strong, harms-fetus: strong, harms-nursing: strong}
  labelWords: [androgen, anabolic steroid]
  duplicate: moderate

antiandrogens:
  name: antiandrogens
  properties: {harms-fetus: strong}
  labelWords: [antiandrogen]

5-alpha-reductase-inhibitors:
  name: 5-alpha reductase inhibitors
  properties: {harms-fetus: strong}
  labelWords: [5 alpha-reductase]
  layNames: [prostate pill]
  duplicate: moderate

serms:
  name: estrogen receptor modulators
  properties: {causes-clots: moderate, harms-fetus: strong, harms-nursing: strong}
  labelWords: [estrogen agonist/antagonist]
  duplicate: moderate

aromatase-inhibitors:
  name: aromatase inhibitors
  properties: {harms-fetus: strong, harms-nursing: strong}
  labelWords: [aromatase inhibitor]
  duplicate: moderate

gnrh-drugs:
  name: GnRH medicines
  properties: {harms-fetus: strong}
  labelWords: [gnrh]

somatostatin-analogs:
  name: somatostatin analogs
  properties: {slows-pulse: weak, raises-sugar: weak}
  labelWords: [somatostatin]

bisphosphonates:
  name: bisphosphonates
  properties: {bound-by-metals: strong, lowers-calcium: moderate, stomach-irritant: weak, needs-kidneys: strong}
  labelWords: [bisphosphonate]
  layNames: [bone pill, osteoporosis pill]
  duplicate: moderate

vitamin-d-drugs:
  name: vitamin D products
  properties: {raises-calcium: weak, easily-bound: moderate}
  labelWords: [vitamin d]
  duplicate: moderate

xanthine-oxidase-inhibitors:
  name: xanthine oxidase inhibitors
  labelWords: [xanthine oxidase inhibitor]
  layNames: [gout pill]
  duplicate: moderate
