# Codes are ICD-10-CM.

osteoporosis:
  name: Osteoporosis
  icd10: M81.0
  aliases: [osteopenia, thin bones, brittle bones, low bone density]
  labelWords: [osteoporosis]

fracture:
  name: Broken bone
  icd10: Z87.81
  aliases: [fracture, hip fracture, fragility fracture]

osteoarthritis:
  name: Osteoarthritis
  icd10: M19.90
  aliases: [arthritis, OA, degenerative joint disease, DJD]

rheumatoid-arthritis:
  name: Rheumatoid arthritis
  icd10: M06.9
  parents: [autoimmune-disease]
  aliases: [RA]

psoriatic-arthritis:
  name: Psoriatic arthritis
  icd10: L40.50
  parents: [psoriasis]
  aliases: [PsA]

ankylosing-spondylitis:
  name: Ankylosing spondylitis
  icd10: M45.9
  parents: [autoimmune-disease]

autoimmune-disease:
  name: Autoimmune disease
  icd10: M35.9
  aliases: [autoimmune disorder]

lupus:
  name: Lupus
  icd10: M32.9
  parents: [autoimmune-disease]
  aliases: [SLE, systemic lupus erythematosus]
  labelWords: [lupus]

sjogren:
  name: "Sjogren's syndrome"
  icd10: M35.00
  parents: [autoimmune-disease, dry-eyes]
  aliases: ["Sjogren's"]

polymyalgia:
  name: Polymyalgia rheumatica
  icd10: M35.3
  parents: [autoimmune-disease]
  aliases: [PMR]

fibromyalgia:
  name: Fibromyalgia
  icd10: M79.7

chronic-pain:
  name: Long-term pain
  icd10: G89.29
  aliases: [chronic pain]

back-pain:
  name: Back pain
  icd10: M54.50
  aliases: [low back pain, sciatica, spinal stenosis]

muscle-disease:
  name: Muscle disease
  icd10: G72.9
  aliases: [myopathy, rhabdomyolysis, muscular dystrophy, myositis]

tendon-problems:
  name: Tendon problems
  icd10: M77.9
  aliases: [tendinitis, tendonitis, tendon rupture, tendinopathy]
  labelWords: [tendon disorder]

psoriasis:
  name: Psoriasis
  icd10: L40.9
  parents: [autoimmune-disease]
  labelWords: [psoriasis]

eczema:
  name: Eczema
  icd10: L30.9
  aliases: [atopic dermatitis, dermatitis]

acne:
  name: Acne
  icd10: L70.0

rosacea:
  name: Rosacea
  icd10: L71.9

hives:
  name: Hives
  icd10: L50.9
  aliases: [urticaria]

angioedema:
  name: Swelling attacks (angioedema)
  icd10: T78.3
  aliases: [angioedema, hereditary angioedema, HAE]
  labelWords: [angioedema]

glaucoma:
  name: Glaucoma
  icd10: H40.9
  labelWords: [glaucoma]

angle-closure-glaucoma:
  name: Narrow-angle glaucoma
  icd10: H40.20
  parents: [glaucoma]
  aliases: [angle-closure glaucoma, closed-angle glaucoma, narrow angles]
  labelWords: [narrow-angle glaucoma, narrow angle glaucoma, angle-closure glaucoma, angle closure glaucoma]

open-angle-glaucoma:
  name: Open-angle glaucoma
  icd10: H40.10
  aliases: [POAG, ocular hypertension]

cataracts:
  name: Cataracts
  icd10: H26.9
  labelWords: [cataract surgery]

retinal-disease:
  name: Retina disease
  icd10: H35.9
  aliases: [retinopathy, macular degeneration, AMD, diabetic retinopathy, retinitis pigmentosa]
  labelWords: [retinopathy]

optic-neuritis:
  name: Optic nerve damage
  icd10: H46.9
  aliases: [optic neuritis, optic neuropathy, NAION]
  labelWords: [optic neuritis]

dry-eyes:
  name: Dry eyes
  icd10: H04.129
  aliases: [dry eye syndrome]

hearing-loss:
  name: Hearing loss
  icd10: H91.90
  aliases: [tinnitus, hard of hearing, deafness]
