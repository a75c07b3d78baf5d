# Codes are ICD-10-CM.

pregnancy:
  name: Pregnant
  icd10: Z33.1
  aliases: [pregnancy, expecting, first trimester, second trimester, third trimester, expecting a baby]
  labelWords: [pregnancy, pregnant]

planning-pregnancy:
  name: Trying to get pregnant
  icd10: Z31.69
  aliases: [trying to conceive, TTC, planning pregnancy, planning a pregnancy]

breastfeeding:
  name: Breastfeeding
  icd10: Z39.1
  aliases: [nursing, lactating, lactation, breast feeding, nursing mother]
  labelWords: [breastfeeding, breast-feeding, nursing mother, breastfeed, lactation]

preeclampsia:
  name: Preeclampsia
  icd10: O14.90
  parents: [pregnancy, hypertension]
  aliases: [eclampsia]

menopause:
  name: Menopause
  icd10: Z78.0
  aliases: [postmenopausal, hot flashes, perimenopause]

vaginal-bleeding:
  name: Unexplained vaginal bleeding
  icd10: N93.9
  aliases: [abnormal uterine bleeding, uterine hemorrhage, vaginal bleeding]
  labelWords: [abnormal genital bleeding, abnormal uterine bleeding]

heavy-periods:
  name: Heavy periods
  icd10: N92.0
  aliases: [menorrhagia]

endometriosis:
  name: Endometriosis
  icd10: N80.9

fibroids:
  name: Fibroids
  icd10: D25.9
  aliases: [uterine fibroids]

pcos:
  name: Polycystic ovary syndrome
  icd10: E28.2
  aliases: [PCOS]

vaginal-atrophy:
  name: Vaginal dryness after menopause
  icd10: N95.2
  aliases: [atrophic vaginitis, vaginal atrophy]

hysterectomy:
  name: Uterus removed
  icd10: Z90.710
  aliases: [hysterectomy]
