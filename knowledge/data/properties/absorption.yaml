# What happens in the gut. Graded from each drug's label.

metal-ion:
  meaning: Supplies calcium, magnesium, aluminum, iron, zinc, bismuth or lanthanum. Strong, a full dose. Moderate, a multivitamin's.
  labelWords: [multivalent cation, polyvalent cation, metal cation, divalent cation, multivitamin, mineral supplement]
  oralOnly: true
bound-by-metals:
  meaning: >-
    Metal ions keep it from being absorbed. Strong, the treatment can fail (quinolones, tetracyclines, integrase inhibitors,
    eltrombopag, bisphosphonates, thyroid hormone). Moderate, its label advises spacing.
  oralOnly: true
binds-drugs:
  meaning: Soaks up other medicines. Strong, bile acid resins, charcoal, potassium binders. Moderate, sucralfate, sevelamer, orlistat. Weak, fiber.
  oralOnly: true
easily-bound:
  meaning: Resins and binders are known to cut its absorption (thyroid hormone, warfarin, digoxin, mycophenolate, diuretics, fat-soluble vitamins, the pill).
  oralOnly: true
lowers-stomach-acid:
  meaning: Strong, proton pump inhibitors and vonoprazan. Moderate, H2 blockers. Weak, antacids.
  labelWords: [gastric ph, acid-reducing, acid reducing, acid reducer, gastric acid]
needs-stomach-acid:
  meaning: >-
    Strong, its label says to avoid proton pump inhibitors (atazanavir, rilpivirine, dasatinib, erlotinib, pazopanib).
    Moderate, clearly less is absorbed (ketoconazole, itraconazole, cefpodoxime). Weak, slightly less (iron).
  oralOnly: true
