# Codes are ICD-10-CM.

epilepsy:
  name: Epilepsy or seizures
  icd10: G40.909
  aliases: [epilepsy, seizures, seizure disorder, convulsions]
  labelWords: [seizure disorder, epilepsy, history of seizure]

stroke:
  name: Past stroke
  icd10: Z86.73
  parents: [vascular-disease]
  aliases: [stroke, CVA, cerebrovascular accident, ischemic stroke, cerebrovascular disease, cerebrovascular disorder, cerebral infarction]
  labelWords: [stroke, cerebrovascular disease]

tia:
  name: Mini-stroke
  icd10: G45.9
  parents: [stroke]
  aliases: [TIA, transient ischemic attack]
  labelWords: [transient ischemic attack]

brain-bleed:
  name: Bleeding in the brain
  icd10: I61.9
  aliases: [brain bleed, cerebral hemorrhage, intracranial hemorrhage, hemorrhagic stroke, subarachnoid hemorrhage, subdural hematoma, brain aneurysm]
  labelWords: [intracranial hemorrhage, cerebral hemorrhage, intracranial bleeding]

head-injury:
  name: Head injury
  icd10: S09.90
  aliases: [traumatic brain injury, TBI, concussion, head trauma, craniocerebral trauma]
  labelWords: [head injury]

skull-pressure:
  name: High pressure in the skull
  icd10: G93.2
  aliases: [intracranial hypertension, pseudotumor cerebri, IIH]
  labelWords: [increased intracranial pressure]

coma:
  name: Coma
  icd10: R40.20
  aliases: [comatose]
  labelWords: [comatose]

migraine:
  name: Migraine
  icd10: G43.909
  aliases: [migraine headaches]

migraine-with-aura:
  name: Migraine with aura
  icd10: G43.109
  parents: [migraine]
  labelWords: [migraine with aura]

hemiplegic-migraine:
  name: Hemiplegic or basilar migraine
  icd10: G43.409
  parents: [migraine-with-aura]
  aliases: [hemiplegic migraine, basilar migraine]
  labelWords: [hemiplegic]

headaches:
  name: Frequent headaches
  icd10: R51.9
  aliases: [tension headache, cluster headache, headache]

dementia:
  name: Dementia
  icd10: F03.90
  aliases: [memory loss, cognitive impairment, mild cognitive impairment, MCI, vascular dementia]
  labelWords: [dementia]

alzheimer:
  name: "Alzheimer's disease"
  icd10: G30.9
  parents: [dementia]
  aliases: ["Alzheimer's", "Alzheimer's dementia"]

lewy-body-dementia:
  name: Lewy body dementia
  icd10: G31.83
  parents: [dementia, parkinson]
  aliases: [dementia with Lewy bodies, LBD]
  labelWords: [lewy bod]

delirium:
  name: Delirium
  icd10: R41.0
  aliases: [acute confusion]

parkinson:
  name: "Parkinson's disease"
  icd10: G20.A1
  aliases: ["Parkinson's", parkinsonism]
  labelWords: ["parkinson's disease"]

tremor:
  name: Tremor
  icd10: G25.0
  aliases: [essential tremor]

tardive-dyskinesia:
  name: Tardive dyskinesia
  icd10: G24.01
  aliases: [TD]
  labelWords: [tardive dyskinesia]

tics:
  name: "Tics or Tourette's"
  icd10: F95.2
  aliases: [Tourette syndrome, "Tourette's", tics, tic disorder]
  labelWords: [tourette]

restless-legs:
  name: Restless legs
  icd10: G25.81
  aliases: [RLS, restless legs syndrome, restless leg syndrome]

multiple-sclerosis:
  name: Multiple sclerosis
  icd10: G35
  aliases: [MS]
  labelWords: [demyelinating]

myasthenia:
  name: Myasthenia gravis
  icd10: G70.00
  aliases: [myasthenia, MG]
  labelWords: [myasthenia gravis]

neuropathy:
  name: Nerve damage
  icd10: G62.9
  aliases: [neuropathy, peripheral neuropathy, diabetic neuropathy, nerve pain, neuropathic pain]

narcolepsy:
  name: Narcolepsy
  icd10: G47.419
  labelWords: [narcolepsy]

vertigo:
  name: Vertigo
  icd10: R42
  aliases: [dizziness, "Meniere's disease"]

falls:
  name: Falls
  icd10: Z91.81
  aliases: [history of falls, fall risk, frequent falls, unsteady gait]

malignant-hyperthermia:
  name: Malignant hyperthermia
  icd10: T88.3
  labelWords: [malignant hyperthermia]
