# Over-the-counter products for the stomach, the bowel and the bladder.

Alka-Seltzer:
  brands: [Alka-Seltzer Original]
  ingredients: [aspirin, citric acid, sodium bicarbonate]
  amounts: { aspirin: 325 mg, citric acid: 1000 mg, sodium bicarbonate: 1916 mg }
  type: otc
  use: heartburn with headache or body aches
Alka-Seltzer Extra Strength:
  ingredients: [aspirin, citric acid, sodium bicarbonate]
  amounts: { aspirin: 500 mg, citric acid: 1000 mg, sodium bicarbonate: 1985 mg }
  type: otc
  use: heartburn with headache or body aches
Alka-Seltzer Heartburn Relief:
  brands: [Alka-Seltzer Gold]
  ingredients: [citric acid, sodium bicarbonate]
  type: otc
  use: heartburn and indigestion
Maalox:
  brands: [Maalox Advanced, Mylanta, Mylanta Maximum Strength, Gelusil, Almacone, Mintox, Geri-Lanta]
  ingredients: [aluminum hydroxide, magnesium hydroxide, simethicone]
  type: otc
  form: liquid
  use: heartburn and indigestion
Gaviscon:
  brands: [Gaviscon Extra Strength]
  ingredients: [aluminum hydroxide, magnesium carbonate]
  type: otc
  form: chewable
  use: heartburn and indigestion
Rolaids:
  ingredients: [calcium carbonate, magnesium hydroxide]
  type: otc
  form: chewable
  use: heartburn and indigestion
Rolaids Advanced:
  ingredients: [calcium carbonate, magnesium hydroxide, simethicone]
  type: otc
  form: chewable
  use: heartburn and indigestion
Pepcid Complete:
  ingredients: [famotidine, calcium carbonate, magnesium hydroxide]
  amounts: { famotidine: 10 mg, calcium carbonate: 800 mg, magnesium hydroxide: 165 mg }
  type: otc
  form: chewable
  use: heartburn and indigestion
Tums with Gas Relief:
  brands: [Tums Anti-Gas, Gas-X with Maalox]
  ingredients: [calcium carbonate, simethicone]
  type: otc
  form: chewable
  use: heartburn and indigestion
Imodium Multi-Symptom:
  brands: [Imodium Multi-Symptom Relief, Imodium Advanced]
  ingredients: [loperamide, simethicone]
  amounts: { loperamide: 2 mg, simethicone: 125 mg }
  type: otc
  use: diarrhea with gas
Senokot-S:
  brands: [Senna-S, Senna Plus, Peri-Colace, Colace 2-in-1, Senexon-S]
  ingredients: [sennosides, docusate]
  amounts: { sennosides: 8.6 mg, docusate: 50 mg }
  type: otc
  use: constipation
Cystex:
  ingredients: [methenamine, sodium salicylate]
  type: otc
  use: burning on passing urine
Preparation H:
  ingredients: [phenylephrine]
  type: otc
  route: rectal
  form: ointment
  use: hemorrhoids
