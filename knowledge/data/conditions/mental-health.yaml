# Codes are ICD-10-CM.

depression:
  name: Depression
  icd10: F32.A
  aliases: [major depressive disorder, MDD, major depression, depressive disorder, postpartum depression]

suicidal-thoughts:
  name: Past suicidal thoughts
  icd10: R45.851
  parents: [depression]
  aliases: [suicidal ideation, suicide attempt]

anxiety:
  name: Anxiety
  icd10: F41.9
  aliases: [GAD, generalized anxiety disorder, anxiety disorder, panic disorder, panic attacks, agitation]

bipolar:
  name: Bipolar disorder
  icd10: F31.9
  aliases: [bipolar, manic depression, mania]
  labelWords: [bipolar disorder]

psychosis:
  name: Schizophrenia or psychosis
  icd10: F29
  aliases: [schizophrenia, psychosis, psychotic disorder, schizoaffective disorder]
  labelWords: [psychotic disorder]

ptsd:
  name: PTSD
  icd10: F43.10
  aliases: [post-traumatic stress disorder]

ocd:
  name: OCD
  icd10: F42.9
  aliases: [obsessive-compulsive disorder]

adhd:
  name: ADHD
  icd10: F90.9
  aliases: [ADD, attention deficit disorder, attention deficit hyperactivity disorder]

autism:
  name: Autism
  icd10: F84.0
  aliases: [autism spectrum disorder]

insomnia:
  name: Insomnia
  icd10: G47.00
  aliases: [trouble sleeping, sleep problems]

eating-disorder:
  name: Eating disorder
  icd10: F50.9
  aliases: [anorexia, anorexia nervosa, bulimia, bulimia nervosa]
  labelWords: [bulimia, anorexia nervosa]

addiction:
  name: Drug addiction
  icd10: F19.20
  aliases: [substance use disorder, substance abuse, drug abuse, drug dependence, substance-related disorder]
  labelWords: [history of drug abuse]

opioid-dependence:
  name: Opioid dependence
  icd10: F11.20
  parents: [addiction]
  aliases: [opioid use disorder, OUD, opioid addiction]
  labelWords: [opioid dependence]

heavy-drinking:
  name: Heavy drinking
  icd10: F10.20
  aliases: [alcoholism, alcohol use disorder, AUD, alcohol abuse, alcohol dependence, alcoholic intoxication]
  labelWords: [alcoholism, alcohol abuse]

smoking:
  name: Smoking
  icd10: F17.210
  aliases: [smoker, tobacco use, nicotine dependence, cigarettes]
  labelWords: [who smoke]
