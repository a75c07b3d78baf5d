# Codes are ICD-10-CM.

infection:
  name: Current infection
  icd10: B99.9
  aliases: [infection, active infection, serious infection, bacterial infection, viral infection, virus disease]
  labelWords: [active infection, serious infection]

sepsis:
  name: Sepsis
  icd10: A41.9
  parents: [infection]
  aliases: [blood poisoning]
  labelWords: [sepsis]

pneumonia:
  name: Pneumonia
  icd10: J18.9
  parents: [infection]

tuberculosis:
  name: Tuberculosis
  icd10: A15.9
  parents: [infection]
  aliases: [TB, latent TB]
  labelWords: [tuberculosis]

fungal-infection:
  name: Deep fungal infection
  icd10: B49
  parents: [infection]
  aliases: [systemic fungal infection, mycoses, mycosis, fungal infection]
  labelWords: [systemic fungal infection]

yeast-infection:
  name: Yeast infection
  icd10: B37.9
  aliases: [thrush, candidiasis]

herpes:
  name: Herpes
  icd10: B00.9
  aliases: [cold sores, genital herpes, HSV, herpes simplex]
  labelWords: [herpes simplex]

shingles:
  name: Shingles
  icd10: B02.9
  parents: [infection]
  aliases: [herpes zoster]

chickenpox:
  name: Chickenpox
  icd10: B01.9
  parents: [infection]
  aliases: [varicella]
  labelWords: [chicken pox, chickenpox]

flu:
  name: Flu
  icd10: J11.1
  parents: [infection]
  aliases: [influenza]

covid:
  name: COVID-19
  icd10: U07.1
  parents: [infection]
  aliases: [covid, coronavirus]

mononucleosis:
  name: Mono
  icd10: B27.90
  parents: [infection]
  aliases: [mononucleosis, infectious mononucleosis, glandular fever]
  labelWords: [mononucleosis]

weak-immunity:
  name: Weak immune system
  icd10: D84.9
  aliases: [immunocompromised, immunodeficiency, immunosuppressed, no spleen]
  labelWords: [immunodeficiency, immunocompromised]

hiv:
  name: HIV
  icd10: B20
  parents: [weak-immunity]
  aliases: [AIDS, HIV infection, HIV positive]

organ-transplant:
  name: Organ transplant
  icd10: Z94.9
  parents: [weak-immunity]
  aliases: [transplant, kidney transplant, liver transplant, heart transplant, lung transplant]

cancer:
  name: Cancer
  icd10: C80.1
  aliases: [malignancy, neoplasm, tumor]
  labelWords: [active malignancy]

breast-cancer:
  name: Breast cancer
  icd10: C50.919
  parents: [cancer]
  aliases: [breast neoplasm, breast carcinoma]
  labelWords: [breast cancer, carcinoma of the breast, cancer of the breast]

uterine-cancer:
  name: Cancer of the uterus
  icd10: C54.1
  parents: [cancer]
  aliases: [endometrial cancer, uterine cancer, estrogen-dependent cancer]
  labelWords: [estrogen-dependent neoplasia, endometrial cancer]

ovarian-cancer:
  name: Ovarian cancer
  icd10: C56.9
  parents: [cancer]

prostate-cancer:
  name: Prostate cancer
  icd10: C61
  parents: [cancer]
  aliases: [prostatic neoplasm]
  labelWords: [prostate cancer, carcinoma of the prostate]

bladder-cancer:
  name: Bladder cancer
  icd10: C67.9
  parents: [cancer]
  labelWords: [bladder cancer]

lung-cancer:
  name: Lung cancer
  icd10: C34.90
  parents: [cancer]

colon-cancer:
  name: Colon cancer
  icd10: C18.9
  parents: [cancer]
  aliases: [colorectal cancer, bowel cancer]

liver-cancer:
  name: Liver tumor
  icd10: C22.9
  parents: [cancer, liver-disease]
  aliases: [liver cancer, hepatic adenoma, liver neoplasm]
  labelWords: [liver tumor]

bone-cancer:
  name: Cancer in the bones
  icd10: C41.9
  parents: [cancer]
  aliases: [bone cancer, osteosarcoma, bone metastases]

melanoma:
  name: Melanoma
  icd10: C43.9
  parents: [cancer]
  aliases: [skin cancer]
  labelWords: [melanoma]

blood-cancer:
  name: Blood cancer
  icd10: C96.9
  parents: [cancer, weak-immunity]
  aliases: [leukemia, lymphoma, multiple myeloma, CLL]

medullary-thyroid-cancer:
  name: Medullary thyroid cancer
  icd10: C73
  parents: [cancer]
  aliases: [MTC, MEN 2, multiple endocrine neoplasia type 2, medullary thyroid carcinoma]
  labelWords: [medullary thyroid carcinoma]
