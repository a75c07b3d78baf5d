# Over-the-counter products for children. Amounts are for one tablet or `doseMl` of liquid.

Children's Tylenol:
  brands: [Children's acetaminophen]
  ingredients: [acetaminophen]
  amounts: { acetaminophen: 160 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: pain and fever in children
Infants' Tylenol:
  brands: [Infant Tylenol, baby Tylenol, Infants' acetaminophen]
  ingredients: [acetaminophen]
  amounts: { acetaminophen: 160 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: pain and fever in children
Children's Tylenol Chewables:
  brands: [Children's Tylenol Chewable]
  ingredients: [acetaminophen]
  amounts: { acetaminophen: 160 mg }
  type: otc
  forChildren: true
  form: chewable
  use: pain and fever in children
Children's Motrin:
  brands: [Children's Advil, Children's ibuprofen]
  ingredients: [ibuprofen]
  amounts: { ibuprofen: 100 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: pain and fever in children
Infants' Motrin:
  brands: [Infant Motrin, Infants' Advil, Infant Advil, Infants' ibuprofen]
  ingredients: [ibuprofen]
  amounts: { ibuprofen: 50 mg }
  type: otc
  forChildren: true
  doseMl: 1.25
  form: liquid
  use: pain and fever in children
Children's Motrin Chewables:
  brands: [Junior Strength Advil]
  ingredients: [ibuprofen]
  amounts: { ibuprofen: 100 mg }
  type: otc
  forChildren: true
  form: chewable
  use: pain and fever in children

Children's Benadryl:
  brands: [Children's Benadryl Allergy]
  ingredients: [diphenhydramine]
  amounts: { diphenhydramine: 12.5 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: allergies in children
Children's Zyrtec:
  ingredients: [cetirizine]
  amounts: { cetirizine: 5 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: allergies in children
Children's Claritin:
  ingredients: [loratadine]
  amounts: { loratadine: 5 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: allergies in children
Children's Allegra:
  ingredients: [fexofenadine]
  amounts: { fexofenadine: 30 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: allergies in children
Children's Xyzal:
  ingredients: [levocetirizine]
  amounts: { levocetirizine: 2.5 mg }
  type: otc
  forChildren: true
  doseMl: 5
  form: liquid
  use: allergies in children
Children's Flonase:
  ingredients: [fluticasone]
  type: otc
  forChildren: true
  route: nasal
  form: spray
  use: allergies in children
Children's Nasacort:
  ingredients: [triamcinolone]
  type: otc
  forChildren: true
  route: nasal
  form: spray
  use: allergies in children

Infants' Mylicon:
  brands: [Infant Mylicon]
  ingredients: [simethicone]
  type: otc
  forChildren: true
  form: drops
  use: gas in babies
Dramamine for Kids:
  brands: [Children's Dramamine]
  ingredients: [dimenhydrinate]
  amounts: { dimenhydrinate: 25 mg }
  type: otc
  forChildren: true
  form: chewable
  use: motion sickness in children

Children's Delsym:
  ingredients: [dextromethorphan]
  type: otc
  forChildren: true
  form: liquid
  release: extended
  use: cough and cold symptoms in children
Children's Dimetapp Cold & Cough:
  brands: [Dimetapp Cold & Cough, Dimetapp DM]
  ingredients: [brompheniramine, dextromethorphan, phenylephrine]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Dimetapp Cold & Allergy:
  brands: [Dimetapp Cold & Allergy]
  ingredients: [brompheniramine, phenylephrine]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Dimetapp Nighttime Cold & Congestion:
  ingredients: [diphenhydramine, phenylephrine]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Mucinex Cough:
  ingredients: [dextromethorphan, guaifenesin]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Mucinex Multi-Symptom Cold:
  ingredients: [dextromethorphan, guaifenesin, phenylephrine]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Robitussin Cough & Chest Congestion DM:
  ingredients: [dextromethorphan, guaifenesin]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Tylenol Cold + Flu:
  ingredients: [acetaminophen, chlorpheniramine, dextromethorphan, phenylephrine]
  amounts: { acetaminophen: 160 mg, chlorpheniramine: 1 mg, dextromethorphan: 5 mg, phenylephrine: 2.5 mg }
  type: otc
  forChildren: true
  form: liquid
  doseMl: 5
  use: cough and cold symptoms in children
Children's Tylenol Cold + Cough + Runny Nose:
  ingredients: [acetaminophen, chlorpheniramine, dextromethorphan]
  amounts: { acetaminophen: 160 mg, chlorpheniramine: 1 mg, dextromethorphan: 5 mg }
  type: otc
  forChildren: true
  form: liquid
  doseMl: 5
  use: cough and cold symptoms in children
Children's Sudafed:
  ingredients: [pseudoephedrine]
  amounts: { pseudoephedrine: 15 mg }
  type: otc
  forChildren: true
  form: liquid
  doseMl: 5
  use: cough and cold symptoms in children
Children's Sudafed PE:
  ingredients: [phenylephrine]
  amounts: { phenylephrine: 2.5 mg }
  type: otc
  forChildren: true
  form: liquid
  doseMl: 5
  use: cough and cold symptoms in children
Children's NyQuil:
  brands: [NyQuil Kids]
  ingredients: [chlorpheniramine, dextromethorphan]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Triaminic Day Time Cold & Cough:
  ingredients: [dextromethorphan, phenylephrine]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Triaminic Night Time Cold & Cough:
  ingredients: [diphenhydramine, phenylephrine]
  type: otc
  forChildren: true
  form: liquid
  use: cough and cold symptoms in children
Children's Pepto:
  brands: [Children's Pepto-Bismol, Pepto Kids, Pepto-Bismol Kids]
  ingredients: [calcium carbonate]
  amounts: { calcium carbonate: 400 mg }
  type: otc
  forChildren: true
  form: chewable
  use: heartburn and upset stomach in children
