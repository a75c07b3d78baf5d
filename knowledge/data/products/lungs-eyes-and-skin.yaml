# Combinations that are inhaled or used in the nose, eyes or ears or on the skin.

Advair:
  brands: [Advair Diskus, Wixela, Wixela Inhub, Seretide]
  ingredients: [fluticasone, salmeterol]
  route: inhaled
  form: inhaler
  allergens: [milk protein]
  use: asthma and COPD
Advair HFA:
  ingredients: [fluticasone, salmeterol]
  route: inhaled
  form: inhaler
  use: asthma
AirDuo:
  brands: [AirDuo RespiClick, AirDuo Digihaler]
  ingredients: [fluticasone, salmeterol]
  route: inhaled
  form: inhaler
  allergens: [milk protein]
  use: asthma
Symbicort:
  brands: [Breyna]
  ingredients: [budesonide, formoterol]
  route: inhaled
  form: inhaler
  use: asthma and COPD
Breo Ellipta:
  brands: [Breo]
  ingredients: [fluticasone, vilanterol]
  route: inhaled
  form: inhaler
  allergens: [milk protein]
  use: asthma and COPD
Trelegy Ellipta:
  brands: [Trelegy]
  ingredients: [fluticasone, umeclidinium, vilanterol]
  route: inhaled
  form: inhaler
  allergens: [milk protein]
  use: asthma and COPD
Dulera:
  ingredients: [mometasone, formoterol]
  route: inhaled
  form: inhaler
  use: asthma
Airsupra:
  ingredients: [albuterol, budesonide]
  route: inhaled
  form: inhaler
  use: quick relief of asthma symptoms

Breztri:
  brands: [Breztri Aerosphere]
  ingredients: [budesonide, glycopyrrolate, formoterol]
  route: inhaled
  form: inhaler
  use: COPD
Anoro Ellipta:
  brands: [Anoro]
  ingredients: [umeclidinium, vilanterol]
  route: inhaled
  form: inhaler
  allergens: [milk protein]
  use: COPD
Stiolto Respimat:
  brands: [Stiolto]
  ingredients: [tiotropium, olodaterol]
  route: inhaled
  form: inhaler
  use: COPD
Bevespi:
  brands: [Bevespi Aerosphere]
  ingredients: [glycopyrrolate, formoterol]
  route: inhaled
  form: inhaler
  use: COPD
Duaklir:
  brands: [Duaklir Pressair]
  ingredients: [aclidinium, formoterol]
  route: inhaled
  form: inhaler
  allergens: [milk protein]
  use: COPD
Combivent Respimat:
  brands: [Combivent]
  ingredients: [ipratropium, albuterol]
  route: inhaled
  form: inhaler
  use: COPD
DuoNeb:
  ingredients: [ipratropium, albuterol]
  route: inhaled
  form: liquid
  use: COPD

Trikafta:
  ingredients: [elexacaftor, tezacaftor, ivacaftor]
  food: with_food
  use: cystic fibrosis
Symdeko:
  ingredients: [tezacaftor, ivacaftor]
  food: with_food
  use: cystic fibrosis
Orkambi:
  ingredients: [lumacaftor, ivacaftor]
  food: with_food
  use: cystic fibrosis

Bromfed DM:
  brands: [Bromfed]
  ingredients: [brompheniramine, pseudoephedrine, dextromethorphan]
  amounts: { brompheniramine: 2 mg, pseudoephedrine: 30 mg, dextromethorphan: 10 mg }
  form: liquid
  doseMl: 5
  use: cough and cold symptoms
Promethazine DM:
  brands: [Phenergan DM]
  ingredients: [promethazine, dextromethorphan]
  amounts: { promethazine: 6.25 mg, dextromethorphan: 15 mg }
  form: liquid
  doseMl: 5
  use: cough and cold symptoms
Phenergan with Codeine:
  ingredients: [promethazine, codeine]
  amounts: { promethazine: 6.25 mg, codeine: 10 mg }
  form: liquid
  doseMl: 5
  use: cough and cold symptoms
Promethazine VC:
  ingredients: [promethazine, phenylephrine]
  form: liquid
  use: cough and cold symptoms
Promethazine VC with Codeine:
  ingredients: [promethazine, phenylephrine, codeine]
  form: liquid
  use: cough and cold symptoms
Cheratussin AC:
  brands: [Robitussin AC, Virtussin AC, Guaiatussin AC, guaifenesin AC]
  ingredients: [guaifenesin, codeine]
  amounts: { guaifenesin: 100 mg, codeine: 10 mg }
  form: liquid
  doseMl: 5
  use: cough and cold symptoms
Tussionex:
  brands: [TussiCaps]
  ingredients: [hydrocodone, chlorpheniramine]
  form: liquid
  release: extended
  use: cough and cold symptoms
Tuzistra XR:
  brands: [Tuxarin ER]
  ingredients: [codeine, chlorpheniramine]
  form: liquid
  release: extended
  use: cough and cold symptoms
Hycodan:
  brands: [Hydromet]
  ingredients: [hydrocodone, homatropine]
  form: liquid
  use: cough

Dymista:
  ingredients: [azelastine, fluticasone]
  route: nasal
  form: spray
  use: nasal allergies
Ryaltris:
  ingredients: [olopatadine, mometasone]
  route: nasal
  form: spray
  use: nasal allergies

Cosopt:
  brands: [Cosopt PF]
  ingredients: [dorzolamide, timolol]
  route: ophthalmic
  use: glaucoma and high eye pressure
Combigan:
  ingredients: [brimonidine, timolol]
  route: ophthalmic
  use: glaucoma and high eye pressure
Simbrinza:
  ingredients: [brinzolamide, brimonidine]
  route: ophthalmic
  use: glaucoma and high eye pressure
Rocklatan:
  ingredients: [netarsudil, latanoprost]
  route: ophthalmic
  timeOfDay: evening
  use: glaucoma and high eye pressure

TobraDex:
  brands: [TobraDex ST]
  ingredients: [tobramycin, dexamethasone]
  route: ophthalmic
  use: eye inflammation with a risk of infection
Maxitrol:
  ingredients: [neomycin, polymyxin b, dexamethasone]
  route: ophthalmic
  use: eye inflammation with a risk of infection
Zylet:
  ingredients: [loteprednol, tobramycin]
  route: ophthalmic
  use: eye inflammation with a risk of infection
Blephamide:
  ingredients: [sulfacetamide, prednisolone]
  route: ophthalmic
  use: eye inflammation with a risk of infection
Polytrim:
  ingredients: [polymyxin b, trimethoprim]
  route: ophthalmic
  use: bacterial eye infections
Neo-Polycin:
  ingredients: [neomycin, polymyxin b, bacitracin]
  route: ophthalmic
  form: ointment
  use: bacterial eye infections
Polycin:
  ingredients: [bacitracin, polymyxin b]
  route: ophthalmic
  form: ointment
  use: bacterial eye infections

Naphcon-A:
  brands: [Opcon-A, Visine-A]
  ingredients: [naphazoline, pheniramine]
  route: ophthalmic
  type: otc
  use: red, itchy eyes

Ciprodex:
  ingredients: [ciprofloxacin, dexamethasone]
  route: otic
  use: ear infections
Cipro HC:
  ingredients: [ciprofloxacin, hydrocortisone]
  route: otic
  use: ear infections
Otovel:
  ingredients: [ciprofloxacin, fluocinolone]
  route: otic
  use: ear infections
Cortisporin:
  brands: [Cortisporin Otic]
  ingredients: [neomycin, polymyxin b, hydrocortisone]
  route: otic
  use: ear infections

Epiduo:
  brands: [Epiduo Forte]
  ingredients: [adapalene, benzoyl peroxide]
  route: topical
  form: gel
  use: acne
BenzaClin:
  brands: [Duac, Onexton, Acanya, Neuac]
  ingredients: [clindamycin, benzoyl peroxide]
  route: topical
  form: gel
  use: acne
Benzamycin:
  ingredients: [erythromycin, benzoyl peroxide]
  route: topical
  form: gel
  use: acne
Ziana:
  brands: [Veltin]
  ingredients: [clindamycin, tretinoin]
  route: topical
  form: gel
  use: acne
Cabtreo:
  ingredients: [clindamycin, adapalene, benzoyl peroxide]
  route: topical
  form: gel
  use: acne
Twyneo:
  ingredients: [tretinoin, benzoyl peroxide]
  route: topical
  form: cream
  use: acne

Lotrisone:
  ingredients: [clotrimazole, betamethasone]
  route: topical
  use: fungal skin infections with inflammation
Mycolog II:
  brands: [Mycolog]
  ingredients: [nystatin, triamcinolone]
  route: topical
  use: fungal skin infections with inflammation
Taclonex:
  brands: [Enstilar, Wynzora]
  ingredients: [calcipotriene, betamethasone]
  route: topical
  use: plaque psoriasis
Duobrii:
  ingredients: [halobetasol, tazarotene]
  route: topical
  use: plaque psoriasis
Tri-Luma:
  ingredients: [fluocinolone, hydroquinone, tretinoin]
  route: topical
  allergens: [sulfite]
  use: dark patches on the face (melasma)
EMLA:
  ingredients: [lidocaine, prilocaine]
  route: topical
  use: numbing the skin
Xylocaine with Epinephrine:
  ingredients: [lidocaine, epinephrine]
  route: injection
  allergens: [sulfite]
  use: numbing for a procedure
Marcaine with Epinephrine:
  brands: [Sensorcaine with Epinephrine]
  ingredients: [bupivacaine, epinephrine]
  route: injection
  allergens: [sulfite]
  use: numbing for a procedure
Plexion:
  brands: [Avar]
  ingredients: [sulfacetamide, sulfur]
  route: topical
  use: acne and rosacea
Xerese:
  ingredients: [acyclovir, hydrocortisone]
  route: topical
  use: cold sores
Analpram HC:
  brands: [Pramosone, Proctofoam HC, Epifoam]
  ingredients: [hydrocortisone, pramoxine]
  route: topical
  use: itching and inflammation of the skin or anus

Neosporin:
  brands: [triple antibiotic]
  ingredients: [bacitracin, neomycin, polymyxin b]
  route: topical
  form: ointment
  type: otc
  use: preventing infection in minor cuts
Polysporin:
  brands: [double antibiotic]
  ingredients: [bacitracin, polymyxin b]
  route: topical
  form: ointment
  type: otc
  use: preventing infection in minor cuts

Icy Hot:
  ingredients: [menthol, methyl salicylate]
  route: topical
  type: otc
  use: minor muscle and joint aches
Bengay:
  brands: [Bengay Ultra Strength]
  ingredients: [camphor, menthol, methyl salicylate]
  route: topical
  type: otc
  use: minor muscle and joint aches
Salonpas:
  ingredients: [camphor, menthol, methyl salicylate]
  route: topical
  type: otc
  form: patch
  use: minor muscle and joint aches
Tiger Balm:
  ingredients: [camphor, menthol]
  route: topical
  type: otc
  form: ointment
  use: minor muscle and joint aches
Vicks VapoRub:
  brands: [VapoRub]
  ingredients: [camphor, menthol]
  route: topical
  type: otc
  form: ointment
  use: cough and minor muscle aches
