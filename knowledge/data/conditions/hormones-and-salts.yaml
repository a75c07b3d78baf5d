# Codes are ICD-10-CM.

diabetes:
  name: Diabetes
  icd10: E11.9
  aliases: [diabetes mellitus, DM, diabetic, high blood sugar]
  labelWords: [diabetes]

type-2-diabetes:
  name: Type 2 diabetes
  icd10: E11.9
  parents: [diabetes]
  aliases: [T2DM, T2D, DM2, diabetes type 2, type II diabetes, diabetes mellitus type 2, type 2 diabetes mellitus, NIDDM]

type-1-diabetes:
  name: Type 1 diabetes
  icd10: E10.9
  parents: [diabetes]
  aliases: [T1DM, T1D, DM1, diabetes type 1, type I diabetes, diabetes mellitus type 1, type 1 diabetes mellitus, juvenile diabetes, IDDM]
  labelWords: [type 1 diabetes]

gestational-diabetes:
  name: Diabetes of pregnancy
  icd10: O24.419
  parents: [diabetes]
  aliases: [gestational diabetes, GDM]

prediabetes:
  name: Prediabetes
  icd10: R73.03
  aliases: [borderline diabetes, insulin resistance]

acidosis:
  name: Too much acid in the blood
  icd10: E87.20
  aliases: [acidosis, metabolic acidosis, lactic acidosis]
  labelWords: [metabolic acidosis]

ketoacidosis:
  name: Diabetic ketoacidosis
  icd10: E11.10
  parents: [diabetes, acidosis]
  aliases: [DKA, diabetic coma]
  labelWords: [ketoacidosis]

low-blood-sugar:
  name: Low blood sugar
  icd10: E16.2
  aliases: [hypoglycemia]
  labelWords: [hypoglycemia]

hypothyroidism:
  name: Underactive thyroid
  icd10: E03.9
  aliases: [hypothyroidism, hypothyroid, low thyroid, "Hashimoto's", "Hashimoto's thyroiditis", myxedema]
  labelWords: [hypothyroidism]

hyperthyroidism:
  name: Overactive thyroid
  icd10: E05.90
  aliases: [hyperthyroidism, hyperthyroid, "Graves' disease", thyrotoxicosis]
  labelWords: [hyperthyroidism, thyrotoxicosis]

adrenal-insufficiency:
  name: Underactive adrenal glands
  icd10: E27.40
  aliases: [adrenal insufficiency, "Addison's disease", "Addison's"]
  labelWords: [adrenal insufficiency, addison]

cushing:
  name: "Cushing's syndrome"
  icd10: E24.9
  aliases: ["Cushing's", "Cushing's disease"]

hyperaldosteronism:
  name: Too much aldosterone
  icd10: E26.9
  aliases: [hyperaldosteronism, "Conn's syndrome", primary aldosteronism]
  labelWords: [hyperaldosteronism]

pheochromocytoma:
  name: Pheochromocytoma
  icd10: D35.00
  aliases: [paraganglioma]
  labelWords: [pheochromocytoma]

hyperparathyroidism:
  name: Overactive parathyroid
  icd10: E21.3
  aliases: [hyperparathyroidism]

high-prolactin:
  name: High prolactin
  icd10: E22.1
  aliases: [hyperprolactinemia, prolactinoma]

obesity:
  name: Obesity
  icd10: E66.9
  aliases: [overweight, morbid obesity]

malnutrition:
  name: Underweight or undernourished
  icd10: E46
  aliases: [malnutrition, underweight, cachexia]

dehydration:
  name: Dehydration
  icd10: E86.0
  aliases: [volume depletion, hypovolemia]
  labelWords: [dehydration, hypovolemia]

high-potassium:
  name: High potassium
  icd10: E87.5
  aliases: [hyperkalemia]
  labelWords: [hyperkalemia]

low-potassium:
  name: Low potassium
  icd10: E87.6
  aliases: [hypokalemia]
  labelWords: [hypokalemia]

low-sodium:
  name: Low sodium
  icd10: E87.1
  aliases: [hyponatremia, SIADH]
  labelWords: [hyponatremia]

high-calcium:
  name: High calcium
  icd10: E83.52
  aliases: [hypercalcemia]
  labelWords: [hypercalcemia]

low-calcium:
  name: Low calcium
  icd10: E83.51
  aliases: [hypocalcemia, hypoparathyroidism]
  labelWords: [hypocalcemia]

low-magnesium:
  name: Low magnesium
  icd10: E83.42
  aliases: [hypomagnesemia]
  labelWords: [hypomagnesemia]

low-phosphate:
  name: Low phosphate
  icd10: E83.39
  aliases: [hypophosphatemia]
  labelWords: [hypophosphatemia]

vitamin-d-deficiency:
  name: Vitamin D deficiency
  icd10: E55.9
  aliases: [low vitamin D]

gout:
  name: Gout
  icd10: M10.9
  aliases: [high uric acid, hyperuricemia, gouty arthritis]
  labelWords: [gout]

phenylketonuria:
  name: Phenylketonuria
  icd10: E70.0
  aliases: [PKU]
  labelWords: [phenylketonuria]

urea-cycle-disorder:
  name: Urea cycle disorder
  icd10: E72.20
  labelWords: [urea cycle]

mitochondrial-disease:
  name: Mitochondrial disease
  icd10: E88.40
  aliases: [POLG disorder]
  labelWords: [mitochondrial disorder]

wilson-disease:
  name: "Wilson's disease"
  icd10: E83.01
  parents: [liver-disease]
