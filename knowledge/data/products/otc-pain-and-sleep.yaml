# Over-the-counter products for pain and sleep. Amounts are for one tablet, one packet or `doseMl` of liquid.

Tylenol Extra Strength:
  brands: [Tylenol ES, Tylenol Rapid Release, Tylenol Rapid Release Gels]
  ingredients: [acetaminophen]
  amounts: { acetaminophen: 500 mg }
  type: otc
  use: pain and fever
Tylenol Regular Strength:
  ingredients: [acetaminophen]
  amounts: { acetaminophen: 325 mg }
  type: otc
  use: pain and fever
Tylenol 8 Hour:
  brands: [Tylenol 8 HR, Tylenol Arthritis, Tylenol Arthritis Pain, Tylenol 8 HR Arthritis Pain, Tylenol 8 Hour Arthritis Pain]
  ingredients: [acetaminophen]
  amounts: { acetaminophen: 650 mg }
  type: otc
  release: extended
  use: pain and fever
Advil:
  brands: [Advil Liqui-Gels, Advil Migraine, Motrin IB]
  ingredients: [ibuprofen]
  amounts: { ibuprofen: 200 mg }
  type: otc
  use: pain and fever
Aleve:
  brands: [Aleve Back & Muscle Pain]
  ingredients: [naproxen]
  amounts: { naproxen: 220 mg }
  type: otc
  use: pain and fever
Advil Dual Action:
  brands: [Motrin Dual Action]
  ingredients: [ibuprofen, acetaminophen]
  amounts: { ibuprofen: 125 mg, acetaminophen: 250 mg }
  type: otc
  use: pain and fever
baby aspirin:
  brands: [Bayer Low Dose, low dose aspirin]
  ingredients: [aspirin]
  amounts: { aspirin: 81 mg }
  type: otc
  use: preventing heart attack and stroke

Excedrin:
  brands: [Excedrin Extra Strength, Excedrin Migraine]
  ingredients: [acetaminophen, aspirin, caffeine]
  amounts: { acetaminophen: 250 mg, aspirin: 250 mg, caffeine: 65 mg }
  type: otc
  use: headache and other minor pain
Excedrin Tension Headache:
  ingredients: [acetaminophen, caffeine]
  amounts: { acetaminophen: 500 mg, caffeine: 65 mg }
  type: otc
  use: headache and other minor pain
Anacin:
  ingredients: [aspirin, caffeine]
  amounts: { aspirin: 400 mg, caffeine: 32 mg }
  type: otc
  use: headache and other minor pain
Bayer Back & Body:
  ingredients: [aspirin, caffeine]
  amounts: { aspirin: 500 mg, caffeine: 32.5 mg }
  type: otc
  use: headache and other minor pain
BC Powder:
  ingredients: [aspirin, caffeine]
  amounts: { aspirin: 845 mg, caffeine: 65 mg }
  type: otc
  form: powder
  use: headache and other minor pain
BC Arthritis:
  ingredients: [aspirin, caffeine]
  amounts: { aspirin: 1000 mg, caffeine: 65 mg }
  type: otc
  form: powder
  use: headache and other minor pain
Goody's Powder:
  brands: [Goody's, Goody's Extra Strength, Goody's Headache Powder]
  ingredients: [acetaminophen, aspirin, caffeine]
  amounts: { acetaminophen: 260 mg, aspirin: 520 mg, caffeine: 32.5 mg }
  type: otc
  form: powder
  use: headache and other minor pain
Goody's Back & Body Pain:
  ingredients: [acetaminophen, aspirin]
  amounts: { acetaminophen: 325 mg, aspirin: 500 mg }
  type: otc
  form: powder
  use: headache and other minor pain
Vanquish:
  ingredients: [acetaminophen, aspirin, caffeine]
  amounts: { acetaminophen: 194 mg, aspirin: 227 mg, caffeine: 33 mg }
  type: otc
  use: headache and other minor pain
Percogesic:
  ingredients: [acetaminophen, diphenhydramine]
  type: otc
  use: headache and other minor pain

Midol:
  brands: [Midol Complete]
  ingredients: [acetaminophen, caffeine, pyrilamine]
  amounts: { acetaminophen: 500 mg, caffeine: 60 mg, pyrilamine: 15 mg }
  type: otc
  use: period pain and bloating
Pamprin:
  brands: [Pamprin Multi-Symptom]
  ingredients: [acetaminophen, pamabrom, pyrilamine]
  amounts: { acetaminophen: 500 mg, pamabrom: 25 mg, pyrilamine: 15 mg }
  type: otc
  use: period pain and bloating
Pamprin Max:
  ingredients: [acetaminophen, aspirin, caffeine]
  amounts: { acetaminophen: 250 mg, aspirin: 250 mg, caffeine: 65 mg }
  type: otc
  use: period pain and bloating

Tylenol PM:
  brands: [Tylenol PM Extra Strength, acetaminophen PM]
  ingredients: [acetaminophen, diphenhydramine]
  amounts: { acetaminophen: 500 mg, diphenhydramine: 25 mg }
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake
Advil PM:
  brands: [Motrin PM, ibuprofen PM]
  ingredients: [ibuprofen, diphenhydramine]
  amounts: { ibuprofen: 200 mg }
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake
Aleve PM:
  brands: [naproxen PM]
  ingredients: [naproxen, diphenhydramine]
  amounts: { naproxen: 220 mg, diphenhydramine: 25 mg }
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake
Excedrin PM:
  brands: [Excedrin PM Headache]
  ingredients: [acetaminophen, aspirin, diphenhydramine]
  amounts: { acetaminophen: 250 mg, aspirin: 250 mg, diphenhydramine: 38 mg }
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake
Bayer PM:
  ingredients: [aspirin, diphenhydramine]
  amounts: { aspirin: 500 mg }
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake
Goody's PM:
  ingredients: [acetaminophen, diphenhydramine]
  amounts: { acetaminophen: 500 mg, diphenhydramine: 38 mg }
  type: otc
  timeOfDay: bedtime
  form: powder
  use: pain that keeps you awake
Legatrin PM:
  ingredients: [acetaminophen, diphenhydramine]
  amounts: { acetaminophen: 500 mg, diphenhydramine: 50 mg }
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake
ZzzQuil Night Pain:
  ingredients: [acetaminophen, diphenhydramine]
  type: otc
  timeOfDay: bedtime
  use: pain that keeps you awake

Unisom SleepTabs:
  ingredients: [doxylamine]
  amounts: { doxylamine: 25 mg }
  type: otc
  timeOfDay: bedtime
  use: occasional sleeplessness
Unisom SleepGels:
  ingredients: [diphenhydramine]
  amounts: { diphenhydramine: 50 mg }
  type: otc
  timeOfDay: bedtime
  form: capsule
  use: occasional sleeplessness
Unisom SleepMelts:
  brands: [Unisom SleepMinis]
  ingredients: [diphenhydramine]
  amounts: { diphenhydramine: 25 mg }
  type: otc
  timeOfDay: bedtime
  use: occasional sleeplessness
ZzzQuil Ultra:
  ingredients: [doxylamine]
  amounts: { doxylamine: 25 mg }
  type: otc
  timeOfDay: bedtime
  use: occasional sleeplessness
ZzzQuil Pure Zzzs:
  ingredients: [melatonin]
  type: supplement
  timeOfDay: bedtime
  form: chewable
  use: occasional sleeplessness
