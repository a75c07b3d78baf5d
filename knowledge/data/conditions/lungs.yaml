# Codes are ICD-10-CM.

lung-disease:
  name: Lung disease
  icd10: J98.4
  aliases: [breathing problems, chronic lung disease]

asthma:
  name: Asthma
  icd10: J45.909
  parents: [lung-disease]
  aliases: [bronchial asthma, reactive airway disease, bronchospasm, bronchial spasm]
  labelWords: [asthma, bronchospastic]

severe-asthma-attack:
  name: Severe asthma attack
  icd10: J45.902
  parents: [asthma, weak-breathing]
  aliases: [status asthmaticus, acute asthma]
  labelWords: [status asthmaticus]

aspirin-asthma:
  name: Asthma set off by aspirin
  icd10: J45.998
  parents: [asthma]
  aliases: [aspirin-sensitive asthma, AERD, "Samter's triad", aspirin-exacerbated respiratory disease]
  labelWords: [aspirin-sensitive asthma]

copd:
  name: COPD
  icd10: J44.9
  parents: [lung-disease]
  aliases: [chronic obstructive pulmonary disease, emphysema, chronic bronchitis]
  labelWords: [copd, chronic obstructive pulmonary, emphysema]

sleep-apnea:
  name: Sleep apnea
  icd10: G47.33
  aliases: [OSA, obstructive sleep apnea, sleep apnoea]
  labelWords: [sleep apnea]

weak-breathing:
  name: Respiratory failure
  icd10: J96.90
  parents: [lung-disease]
  aliases: [respiratory depression, respiratory insufficiency, hypoventilation, hypercapnia]
  labelWords: [respiratory depression]

pulmonary-edema:
  name: Fluid in the lungs
  icd10: J81.1
  parents: [lung-disease]
  aliases: [pulmonary edema]
  labelWords: [pulmonary edema]

pulmonary-fibrosis:
  name: Lung scarring
  icd10: J84.10
  parents: [lung-disease]
  aliases: [pulmonary fibrosis, interstitial lung disease, ILD, IPF]
  labelWords: [pulmonary fibrosis]

cystic-fibrosis:
  name: Cystic fibrosis
  icd10: E84.9
  parents: [lung-disease]
  aliases: [CF]

sarcoidosis:
  name: Sarcoidosis
  icd10: D86.9

hay-fever:
  name: Hay fever
  icd10: J30.9
  aliases: [allergic rhinitis, seasonal allergies, nasal allergies]

nasal-polyps:
  name: Nasal polyps
  icd10: J33.9
  labelWords: [nasal polyps]

chronic-cough:
  name: Long-lasting cough
  icd10: R05.3
  aliases: [chronic cough]
