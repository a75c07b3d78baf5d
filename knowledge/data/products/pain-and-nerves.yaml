# Prescription combinations for pain, the brain and the nerves. Ingredients are in the order of the strength on the label.

Percocet:
  brands: [Endocet, Roxicet, Nalocet, Prolate, Primlev, Tylox]
  ingredients: [oxycodone, acetaminophen]
  use: moderate to severe pain
Percodan:
  ingredients: [oxycodone, aspirin]
  amounts: { aspirin: 325 mg }
  use: moderate to severe pain
Combunox:
  ingredients: [oxycodone, ibuprofen]
  amounts: { oxycodone: 5 mg, ibuprofen: 400 mg }
  use: moderate to severe pain
Norco:
  ingredients: [hydrocodone, acetaminophen]
  amounts: { acetaminophen: 325 mg }
  use: moderate to severe pain
Vicodin:
  brands: [Vicodin ES, Vicodin HP, Lortab, Lorcet, Lorcet Plus, Xodol, Hycet, Zamicet]
  ingredients: [hydrocodone, acetaminophen]
  use: moderate to severe pain
Vicoprofen:
  brands: [Reprexain, Ibudone]
  ingredients: [hydrocodone, ibuprofen]
  amounts: { ibuprofen: 200 mg }
  use: moderate to severe pain
Apadaz:
  ingredients: [benzhydrocodone, acetaminophen]
  amounts: { acetaminophen: 325 mg }
  use: moderate to severe pain
Tylenol with Codeine:
  brands: [co-codamol]
  ingredients: [acetaminophen, codeine]
  use: moderate to severe pain
"Tylenol #3":
  brands: [Tylenol No. 3, "Tylenol with Codeine #3", Tylenol with Codeine No. 3]
  ingredients: [acetaminophen, codeine]
  amounts: { acetaminophen: 300 mg, codeine: 30 mg }
  use: moderate to severe pain
"Tylenol #4":
  brands: [Tylenol No. 4, "Tylenol with Codeine #4", Tylenol with Codeine No. 4]
  ingredients: [acetaminophen, codeine]
  amounts: { acetaminophen: 300 mg, codeine: 60 mg }
  use: moderate to severe pain
Ultracet:
  ingredients: [tramadol, acetaminophen]
  amounts: { tramadol: 37.5 mg, acetaminophen: 325 mg }
  use: moderate to severe pain
Seglentis:
  ingredients: [celecoxib, tramadol]
  amounts: { celecoxib: 56 mg, tramadol: 44 mg }
  use: moderate to severe pain
Trezix:
  ingredients: [acetaminophen, caffeine, dihydrocodeine]
  amounts: { acetaminophen: 320.5 mg, caffeine: 30 mg, dihydrocodeine: 16 mg }
  form: capsule
  use: moderate to severe pain
Darvocet:
  brands: [Darvocet-N]
  ingredients: [propoxyphene, acetaminophen]
  use: moderate to severe pain
Talwin NX:
  ingredients: [pentazocine, naloxone]
  amounts: { pentazocine: 50 mg, naloxone: 0.5 mg }
  use: moderate to severe pain
Targiniq ER:
  brands: [Targin]
  ingredients: [oxycodone, naloxone]
  release: extended
  use: moderate to severe pain
Embeda:
  ingredients: [morphine, naltrexone]
  release: extended
  form: capsule
  use: moderate to severe pain
Combogesic:
  ingredients: [acetaminophen, ibuprofen]
  use: mild to moderate pain
B&O Supprettes:
  ingredients: [belladonna, opium]
  route: rectal
  form: suppository
  use: pain from spasm of the urinary tract

Suboxone:
  ingredients: [buprenorphine, naloxone]
  route: sublingual
  form: film
  use: opioid use disorder
Zubsolv:
  brands: [Bunavail]
  ingredients: [buprenorphine, naloxone]
  route: sublingual
  use: opioid use disorder

Fioricet:
  brands: [Esgic, Zebutal]
  ingredients: [butalbital, acetaminophen, caffeine]
  amounts: { butalbital: 50 mg, caffeine: 40 mg }
  form: capsule
  use: tension headache
Fioricet with Codeine:
  ingredients: [butalbital, acetaminophen, caffeine, codeine]
  amounts: { butalbital: 50 mg, caffeine: 40 mg, codeine: 30 mg }
  form: capsule
  use: tension headache
Fiorinal:
  ingredients: [butalbital, aspirin, caffeine]
  amounts: { butalbital: 50 mg, aspirin: 325 mg, caffeine: 40 mg }
  form: capsule
  use: tension headache
Fiorinal with Codeine:
  brands: [Ascomp with Codeine]
  ingredients: [butalbital, aspirin, caffeine, codeine]
  amounts: { butalbital: 50 mg, aspirin: 325 mg, caffeine: 40 mg, codeine: 30 mg }
  form: capsule
  use: tension headache
Bupap:
  brands: [Allzital, Tencon]
  ingredients: [butalbital, acetaminophen]
  use: tension headache

Treximet:
  ingredients: [sumatriptan, naproxen]
  use: migraine attacks
Symbravo:
  ingredients: [meloxicam, rizatriptan]
  amounts: { meloxicam: 20 mg, rizatriptan: 10 mg }
  use: migraine attacks
Cafergot:
  ingredients: [ergotamine, caffeine]
  amounts: { ergotamine: 1 mg, caffeine: 100 mg }
  use: migraine attacks
Migergot:
  ingredients: [ergotamine, caffeine]
  amounts: { ergotamine: 2 mg, caffeine: 100 mg }
  route: rectal
  form: suppository
  use: migraine attacks

Arthrotec:
  ingredients: [diclofenac, misoprostol]
  amounts: { misoprostol: 200 mcg }
  release: delayed
  food: with_food
  use: arthritis pain, with protection against stomach ulcers
Vimovo:
  ingredients: [naproxen, esomeprazole]
  amounts: { esomeprazole: 20 mg }
  release: delayed
  food: empty_stomach
  use: arthritis pain, with protection against stomach ulcers
Duexis:
  ingredients: [ibuprofen, famotidine]
  amounts: { ibuprofen: 800 mg, famotidine: 26.6 mg }
  use: arthritis pain, with protection against stomach ulcers

Norgesic:
  brands: [Norgesic Forte, Orphengesic Forte]
  ingredients: [orphenadrine, aspirin, caffeine]
  use: painful muscle conditions
Soma Compound:
  ingredients: [carisoprodol, aspirin]
  amounts: { carisoprodol: 200 mg, aspirin: 325 mg }
  use: painful muscle conditions

Sinemet:
  brands: [Dhivy, Parcopa, co-careldopa]
  ingredients: [carbidopa, levodopa]
  use: Parkinson's disease
Sinemet CR:
  ingredients: [carbidopa, levodopa]
  release: extended
  use: Parkinson's disease
Rytary:
  brands: [Crexont]
  ingredients: [carbidopa, levodopa]
  release: extended
  form: capsule
  use: Parkinson's disease
Duopa:
  ingredients: [carbidopa, levodopa]
  form: liquid
  use: Parkinson's disease
Stalevo:
  ingredients: [carbidopa, levodopa, entacapone]
  use: Parkinson's disease

Adderall:
  brands: [amphetamine salts, mixed amphetamine salts, amphetamine salt combo]
  ingredients: [dextroamphetamine, amphetamine]
  timeOfDay: morning
  use: attention deficit hyperactivity disorder (ADHD)
Adderall XR:
  brands: [Mydayis]
  ingredients: [dextroamphetamine, amphetamine]
  timeOfDay: morning
  release: extended
  form: capsule
  use: attention deficit hyperactivity disorder (ADHD)
Azstarys:
  ingredients: [serdexmethylphenidate, dexmethylphenidate]
  timeOfDay: morning
  form: capsule
  use: attention deficit hyperactivity disorder (ADHD)

Auvelity:
  ingredients: [dextromethorphan, bupropion]
  amounts: { dextromethorphan: 45 mg, bupropion: 105 mg }
  release: extended
  use: depression
Symbyax:
  ingredients: [olanzapine, fluoxetine]
  form: capsule
  timeOfDay: evening
  use: depression in bipolar disorder, and depression that other medicines have not helped
Limbitrol:
  ingredients: [chlordiazepoxide, amitriptyline]
  use: depression with anxiety
Triavil:
  brands: [Etrafon]
  ingredients: [perphenazine, amitriptyline]
  use: depression with anxiety or agitation
Lybalvi:
  ingredients: [olanzapine, samidorphan]
  amounts: { samidorphan: 10 mg }
  use: schizophrenia and bipolar disorder
Cobenfy:
  ingredients: [xanomeline, trospium]
  form: capsule
  food: empty_stomach
  use: schizophrenia
Nuedexta:
  ingredients: [dextromethorphan, quinidine]
  amounts: { dextromethorphan: 20 mg, quinidine: 10 mg }
  form: capsule
  use: sudden laughing or crying that cannot be controlled (pseudobulbar affect)
Namzaric:
  ingredients: [memantine, donepezil]
  amounts: { donepezil: 10 mg }
  release: extended
  form: capsule
  timeOfDay: evening
  use: dementia from Alzheimer's disease

Contrave:
  ingredients: [naltrexone, bupropion]
  amounts: { naltrexone: 8 mg, bupropion: 90 mg }
  release: extended
  use: weight loss
Qsymia:
  ingredients: [phentermine, topiramate]
  release: extended
  form: capsule
  timeOfDay: morning
  use: weight loss
