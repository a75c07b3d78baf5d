# Over-the-counter cold, cough and allergy products. Amounts are for one tablet or `doseMl` of liquid, and are left out where a name covers forms that differ.

DayQuil:
  brands: [DayQuil Cold & Flu, Vicks DayQuil]
  ingredients: [acetaminophen, dextromethorphan, phenylephrine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg, phenylephrine: 5 mg }
  type: otc
  doseMl: 15
  form: liquid
  use: cold and flu symptoms
DayQuil Severe:
  brands: [DayQuil Severe Cold & Flu]
  ingredients: [acetaminophen, dextromethorphan, guaifenesin, phenylephrine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg, guaifenesin: 200 mg, phenylephrine: 5 mg }
  type: otc
  doseMl: 15
  form: liquid
  use: cold and flu symptoms
DayQuil High Blood Pressure:
  ingredients: [acetaminophen, dextromethorphan]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg }
  type: otc
  form: capsule
  use: cold and flu symptoms
Tylenol Cold + Flu Severe:
  brands: [Tylenol Cold + Flu Severe Day]
  ingredients: [acetaminophen, dextromethorphan, guaifenesin, phenylephrine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg, guaifenesin: 200 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Tylenol Cold + Head Congestion Severe:
  brands: [Tylenol Sinus Severe]
  ingredients: [acetaminophen, guaifenesin, phenylephrine]
  amounts: { acetaminophen: 325 mg, guaifenesin: 200 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Tylenol Cold Max:
  brands: [Tylenol Cold Multi-Symptom]
  ingredients: [acetaminophen, dextromethorphan, phenylephrine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Tylenol Sinus + Headache:
  ingredients: [acetaminophen, phenylephrine]
  amounts: { acetaminophen: 325 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Advil Cold & Sinus:
  ingredients: [ibuprofen, pseudoephedrine]
  amounts: { ibuprofen: 200 mg, pseudoephedrine: 30 mg }
  type: otc
  use: cold and flu symptoms
Advil Sinus Congestion & Pain:
  ingredients: [ibuprofen, phenylephrine]
  amounts: { ibuprofen: 200 mg, phenylephrine: 10 mg }
  type: otc
  use: cold and flu symptoms
Advil Allergy Sinus:
  ingredients: [ibuprofen, chlorpheniramine, pseudoephedrine]
  amounts: { ibuprofen: 200 mg, chlorpheniramine: 2 mg, pseudoephedrine: 30 mg }
  type: otc
  use: cold and flu symptoms
Advil Allergy & Congestion Relief:
  brands: [Advil Multi-Symptom Cold & Flu]
  ingredients: [ibuprofen, chlorpheniramine, phenylephrine]
  amounts: { ibuprofen: 200 mg, chlorpheniramine: 4 mg, phenylephrine: 10 mg }
  type: otc
  use: cold and flu symptoms
Aleve-D:
  brands: [Aleve-D Sinus & Cold, Aleve Cold & Sinus]
  ingredients: [naproxen, pseudoephedrine]
  amounts: { naproxen: 220 mg, pseudoephedrine: 120 mg }
  type: otc
  release: extended
  use: cold and flu symptoms
Sudafed PE Pressure + Pain:
  brands: [Sudafed PE Sinus Pressure + Pain]
  ingredients: [acetaminophen, phenylephrine]
  amounts: { acetaminophen: 325 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Sudafed PE Head Congestion + Pain:
  ingredients: [ibuprofen, phenylephrine]
  amounts: { ibuprofen: 200 mg, phenylephrine: 10 mg }
  type: otc
  use: cold and flu symptoms
Sudafed PE Head Congestion + Flu Severe:
  ingredients: [acetaminophen, dextromethorphan, guaifenesin, phenylephrine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg, guaifenesin: 100 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Sudafed PE Head Congestion + Mucus:
  ingredients: [acetaminophen, guaifenesin, phenylephrine]
  amounts: { acetaminophen: 325 mg, guaifenesin: 200 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Mucinex Fast-Max Cold & Flu:
  brands: [Mucinex Fast-Max Cold Flu & Sore Throat, Mucinex Fast-Max Severe Cold]
  ingredients: [acetaminophen, dextromethorphan, guaifenesin, phenylephrine]
  type: otc
  use: cold and flu symptoms
Mucinex Fast-Max Severe Congestion & Cough:
  ingredients: [dextromethorphan, guaifenesin, phenylephrine]
  type: otc
  use: cold and flu symptoms
Mucinex Sinus-Max Severe Congestion & Pain:
  ingredients: [acetaminophen, guaifenesin, phenylephrine]
  type: otc
  use: cold and flu symptoms
Theraflu Daytime Severe Cold & Cough:
  brands: [Theraflu Daytime]
  ingredients: [acetaminophen, dextromethorphan, phenylephrine]
  type: otc
  form: powder
  use: cold and flu symptoms
Theraflu Flu & Sore Throat:
  ingredients: [acetaminophen, pheniramine, phenylephrine]
  amounts: { acetaminophen: 650 mg, pheniramine: 20 mg, phenylephrine: 10 mg }
  type: otc
  form: powder
  use: cold and flu symptoms
Theraflu ExpressMax Daytime:
  ingredients: [acetaminophen, dextromethorphan, phenylephrine]
  type: otc
  form: liquid
  use: cold and flu symptoms
Alka-Seltzer Plus Cold:
  brands: [Alka-Seltzer Plus Severe Cold]
  ingredients: [aspirin, chlorpheniramine, phenylephrine]
  amounts: { aspirin: 325 mg, chlorpheniramine: 2 mg }
  type: otc
  use: cold and flu symptoms
Alka-Seltzer Plus Day Cold & Flu:
  ingredients: [acetaminophen, dextromethorphan, phenylephrine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 10 mg, phenylephrine: 5 mg }
  type: otc
  form: capsule
  use: cold and flu symptoms
Alka-Seltzer Plus Severe Cold & Flu:
  ingredients: [acetaminophen, chlorpheniramine, dextromethorphan, phenylephrine]
  type: otc
  use: cold and flu symptoms
Coricidin HBP Cold & Flu:
  ingredients: [acetaminophen, chlorpheniramine]
  amounts: { acetaminophen: 325 mg, chlorpheniramine: 2 mg }
  type: otc
  use: cold and flu symptoms
Coricidin HBP Cough & Cold:
  ingredients: [chlorpheniramine, dextromethorphan]
  amounts: { chlorpheniramine: 4 mg, dextromethorphan: 30 mg }
  type: otc
  use: cold and flu symptoms
Coricidin HBP Chest Congestion & Cough:
  ingredients: [dextromethorphan, guaifenesin]
  amounts: { dextromethorphan: 10 mg, guaifenesin: 200 mg }
  type: otc
  form: capsule
  use: cold and flu symptoms
Coricidin HBP Maximum Strength Flu:
  ingredients: [acetaminophen, chlorpheniramine, dextromethorphan]
  type: otc
  use: cold and flu symptoms
Contac Cold + Flu:
  brands: [Contac]
  ingredients: [acetaminophen, phenylephrine]
  amounts: { acetaminophen: 500 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Robitussin CF:
  brands: [Robitussin Multi-Symptom Cold, Tussin CF]
  ingredients: [dextromethorphan, guaifenesin, phenylephrine]
  type: otc
  form: liquid
  use: cold and flu symptoms
Robitussin Severe Multi-Symptom Cough Cold + Flu:
  ingredients: [acetaminophen, dextromethorphan, guaifenesin, phenylephrine]
  type: otc
  form: liquid
  use: cold and flu symptoms
Dristan Cold:
  ingredients: [acetaminophen, chlorpheniramine, phenylephrine]
  amounts: { acetaminophen: 325 mg, chlorpheniramine: 2 mg, phenylephrine: 5 mg }
  type: otc
  use: cold and flu symptoms
Vicks Sinex Severe LiquiCaps:
  ingredients: [acetaminophen, phenylephrine]
  amounts: { acetaminophen: 325 mg, phenylephrine: 5 mg }
  type: otc
  form: capsule
  use: cold and flu symptoms

NyQuil:
  brands: [NyQuil Cold & Flu, Vicks NyQuil]
  ingredients: [acetaminophen, dextromethorphan, doxylamine]
  amounts: { acetaminophen: 650 mg, dextromethorphan: 30 mg, doxylamine: 12.5 mg }
  type: otc
  timeOfDay: bedtime
  doseMl: 30
  form: liquid
  use: cold and flu symptoms at night
NyQuil LiquiCaps:
  brands: [NyQuil Cold & Flu LiquiCaps]
  ingredients: [acetaminophen, dextromethorphan, doxylamine]
  amounts: { acetaminophen: 325 mg, dextromethorphan: 15 mg, doxylamine: 6.25 mg }
  type: otc
  timeOfDay: bedtime
  form: capsule
  use: cold and flu symptoms at night
NyQuil Severe:
  brands: [NyQuil Severe Cold & Flu]
  ingredients: [acetaminophen, dextromethorphan, doxylamine, phenylephrine]
  amounts: { acetaminophen: 650 mg, dextromethorphan: 20 mg, doxylamine: 12.5 mg, phenylephrine: 10 mg }
  type: otc
  timeOfDay: bedtime
  doseMl: 30
  form: liquid
  use: cold and flu symptoms at night
NyQuil High Blood Pressure:
  ingredients: [acetaminophen, dextromethorphan, doxylamine]
  type: otc
  timeOfDay: bedtime
  form: liquid
  use: cold and flu symptoms at night
NyQuil Cough:
  ingredients: [dextromethorphan, doxylamine]
  type: otc
  timeOfDay: bedtime
  form: liquid
  use: cold and flu symptoms at night
Theraflu Nighttime Severe Cold & Cough:
  brands: [Theraflu Nighttime]
  ingredients: [acetaminophen, diphenhydramine, phenylephrine]
  amounts: { acetaminophen: 650 mg, diphenhydramine: 25 mg, phenylephrine: 10 mg }
  type: otc
  timeOfDay: bedtime
  form: powder
  use: cold and flu symptoms at night
Mucinex Nightshift:
  brands: [Mucinex Nightshift Cold & Flu]
  ingredients: [acetaminophen, dextromethorphan, triprolidine]
  type: otc
  timeOfDay: bedtime
  form: liquid
  use: cold and flu symptoms at night
Alka-Seltzer Plus Night Cold & Flu:
  ingredients: [acetaminophen, dextromethorphan, doxylamine, phenylephrine]
  type: otc
  timeOfDay: bedtime
  form: capsule
  use: cold and flu symptoms at night
Robitussin Nighttime Cough DM:
  brands: [Robitussin Nighttime]
  ingredients: [dextromethorphan, doxylamine]
  type: otc
  timeOfDay: bedtime
  form: liquid
  use: cold and flu symptoms at night
Coricidin HBP Nighttime Multi-Symptom Cold:
  ingredients: [acetaminophen, dextromethorphan, doxylamine]
  type: otc
  timeOfDay: bedtime
  form: liquid
  use: cold and flu symptoms at night

Mucinex DM:
  ingredients: [guaifenesin, dextromethorphan]
  type: otc
  release: extended
  use: cough and chest congestion
guaifenesin PE:
  brands: [Mucus Relief PE]
  ingredients: [guaifenesin, phenylephrine]
  type: otc
  use: cough and chest congestion
Mucinex D:
  ingredients: [guaifenesin, pseudoephedrine]
  type: otc
  release: extended
  use: cough and chest congestion
Robitussin DM:
  brands: [Robitussin DM Max, Robitussin Cough + Chest Congestion DM, Tussin DM, guaifenesin DM, Diabetic Tussin DM, Mucus Relief DM, Mucinex Fast-Max DM Max, Delsym Cough + Chest Congestion DM]
  ingredients: [dextromethorphan, guaifenesin]
  type: otc
  form: liquid
  use: cough and chest congestion
Robitussin Long-Acting CoughGels:
  brands: [Robitussin CoughGels]
  ingredients: [dextromethorphan]
  amounts: { dextromethorphan: 15 mg }
  type: otc
  form: capsule
  use: cough
Primatene Tablets:
  ingredients: [ephedrine, guaifenesin]
  type: otc
  use: mild asthma symptoms

Claritin-D:
  brands: [Claritin-D 12 Hour, Claritin-D 24 Hour, loratadine-D, Alavert D]
  ingredients: [loratadine, pseudoephedrine]
  type: otc
  release: extended
  use: allergies with a stuffy nose
Zyrtec-D:
  brands: [cetirizine-D]
  ingredients: [cetirizine, pseudoephedrine]
  amounts: { cetirizine: 5 mg, pseudoephedrine: 120 mg }
  type: otc
  release: extended
  use: allergies with a stuffy nose
Allegra-D:
  brands: [Allegra-D 12 Hour, Allegra-D 24 Hour, fexofenadine-D]
  ingredients: [fexofenadine, pseudoephedrine]
  type: otc
  release: extended
  food: empty_stomach
  use: allergies with a stuffy nose
Clarinex-D:
  ingredients: [desloratadine, pseudoephedrine]
  release: extended
  use: allergies with a stuffy nose
Benadryl Allergy Plus Congestion:
  brands: [Benadryl-D]
  ingredients: [diphenhydramine, phenylephrine]
  amounts: { diphenhydramine: 25 mg, phenylephrine: 10 mg }
  type: otc
  use: allergies with a stuffy nose
Actifed:
  ingredients: [chlorpheniramine, phenylephrine]
  amounts: { chlorpheniramine: 4 mg, phenylephrine: 10 mg }
  type: otc
  use: allergies with a stuffy nose
Aprodine:
  ingredients: [triprolidine, pseudoephedrine]
  amounts: { triprolidine: 2.5 mg, pseudoephedrine: 60 mg }
  type: otc
  use: allergies with a stuffy nose

Zyrtec Allergy:
  ingredients: [cetirizine]
  type: otc
  use: allergies
Allegra Allergy:
  ingredients: [fexofenadine]
  type: otc
  use: allergies
Claritin Allergy:
  ingredients: [loratadine]
  type: otc
  use: allergies
Xyzal Allergy:
  ingredients: [levocetirizine]
  type: otc
  use: allergies
Neo-Synephrine 12 Hour:
  ingredients: [oxymetazoline]
  type: otc
  route: nasal
  form: spray
  use: a stuffy nose

Cepacol:
  brands: [Chloraseptic Lozenges]
  ingredients: [benzocaine, menthol]
  type: otc
  route: mouth
  form: lozenge
  use: a sore throat
