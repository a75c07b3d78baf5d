# Medical words on discharge papers, each with a few everyday ones. A plural in -s is found too.

# General
acute: sudden or recent
chronic: long-lasting
exacerbation: flare-up
etiology: cause
idiopathic: with no known cause
benign: not cancer
malignant, malignancy: cancer
neoplasm: a growth, which may or may not be cancer
metastatic, metastasis: cancer that has spread
bilateral, bilaterally: on both sides
comorbidity, comorbidities: other health problems
secondary to: caused by
unremarkable: normal
afebrile: without fever
febrile: with a fever
ambulate, ambulating, ambulation: walk
as tolerated: as much as feels comfortable
prophylaxis: prevention
palliative: aimed at comfort
postoperative, postoperatively, postop, post op: after surgery
preoperative, preop: before surgery
intraoperative: during surgery
outpatient: without a hospital stay
titrate: adjust the dose step by step
taper: lower the dose step by step
intractable: hard to control
malaise: feeling unwell
lethargy, lethargic: unusually sleepy or sluggish
pelvic rest: no sex and nothing in the vagina

# Heart and blood
hypertension: high blood pressure
hypotension, hypotensive: low blood pressure
orthostatic: on standing up
hyperlipidemia, dyslipidemia: high cholesterol
tachycardia: fast heartbeat
bradycardia: slow heartbeat
arrhythmia: abnormal heartbeat
atrial fibrillation: an irregular heartbeat
sick sinus syndrome: the heart's own pacemaker works poorly
palpitation: pounding or fluttering heartbeat
myocardial infarction: heart attack
angina: chest pain from the heart
cardiomyopathy: disease of the heart muscle
ischemia, ischemic: too little blood flow
stenosis: narrowing
aneurysm: bulge in an artery
thrombosis, thrombus: blood clot
embolism, embolus: a clot that traveled and blocked a vessel
syncope: fainting
edema: swelling from fluid
anasarca: swelling of the whole body
anemia: too few red blood cells
thrombocytopenia: too few platelets
leukocytosis: high white blood cell count
neutropenia: too few of the white cells that fight infection
hemorrhage: heavy bleeding
hematoma: pool of blood under the skin or in tissue
anticoagulant, anticoagulation: blood thinner
diuretic: water pill
diuresis, diuresed: removing extra fluid through the urine
troponin: blood test for heart damage

# Lungs
dyspnea: shortness of breath
tachypnea: fast breathing
orthopnea: breathlessness when lying flat
hypoxia, hypoxemia, hypoxic: low oxygen
pneumonia: lung infection
respiratory failure: the lungs could not keep up
respiratory distress: serious trouble breathing
reactive airways disease, reactive airway disease: asthma-like wheezing
atelectasis: part of the lung not fully open
infiltrate: a patch on a lung X-ray, often infection
pleural effusion: fluid around the lung
pneumothorax: collapsed lung
hemoptysis: coughing up blood
aspiration: food or liquid going into the lungs, or drawing out fluid with a needle
rhinorrhea: runny nose
incentive spirometer, incentive spirometry: a device for deep-breathing exercises

# Belly, kidneys and glands
emesis: vomiting
hematemesis: vomiting blood
melena: black, tarry stool
hematochezia: red blood in the stool
dysphagia: trouble swallowing
appendicitis: inflamed appendix
cholecystitis: inflamed gallbladder
cholelithiasis: gallstones
choledocholithiasis: a gallstone in the bile duct
pancreatitis: inflamed pancreas
diverticulitis: inflamed pouches in the colon
colitis: inflamed colon
gastroenteritis: stomach flu
ileus: the bowel has stopped moving for a while
cirrhosis: scarred liver
ascites: fluid in the belly
jaundice: yellow skin or eyes
hepatic: of the liver
renal: of the kidneys
renal insufficiency: weak kidneys
pyelonephritis: kidney infection
nephrolithiasis: kidney stones
cystitis: inflamed bladder
hematuria: blood in the urine
dysuria: pain when urinating
creatinine: a blood test of the kidneys
hyperglycemia: high blood sugar
hypoglycemia: low blood sugar
hyperkalemia: high potassium
hypokalemia: low potassium
hyponatremia: low sodium
hypernatremia: high sodium
electrolyte: salt in the blood
hypothyroidism: underactive thyroid
hyperthyroidism: overactive thyroid
menorrhagia, menometrorrhagia: heavy or irregular periods
fibroid: a growth in the womb that is not cancer

# Infection, nerves, skin and bones
sepsis: the body's dangerous reaction to an infection
bacteremia: bacteria in the blood
cellulitis: skin infection
abscess: pocket of pus
osteomyelitis: bone infection
otitis media: middle ear infection
sinusitis: sinus infection
purulent: with pus
erythema, erythematous: redness
pruritus: itching
dehiscence: a wound coming open
laceration: cut
contusion: bruise
delirium: sudden confusion
encephalopathy: the brain not working normally
neuropathy: nerve damage
aphasia: trouble with speech or language
vertigo: a spinning feeling
osteoarthritis: wear-and-tear arthritis
femoral neck: top of the thigh bone, at the hip
sarcoma: cancer of bone or soft tissue
immunosuppression, immunosuppressive: turning down the immune system

# Procedures
biopsy: taking a small sample to test
laparoscopic, laparoscopy: surgery through small cuts
appendectomy: removal of the appendix
cholecystectomy: removal of the gallbladder
colectomy: removal of part or all of the colon
hysterectomy: removal of the womb
myomectomy: removal of fibroids
hysteroscopy: camera test of the womb
colonoscopy: camera test of the colon
bronchoscopy: camera test of the airways
cystoscopy: camera test of the bladder
ureteroscopy: camera test of the tube from kidney to bladder
nephrostomy: a tube that drains the kidney through the skin
arthroplasty: joint replacement
hemiarthroplasty: replacement of half a joint
gastric bypass: weight-loss surgery that reroutes the stomach
thoracentesis: draining fluid from around the lung
paracentesis: draining fluid from the belly
cardiac catheterization, angiogram: X-ray of the arteries through a thin tube
angioplasty: opening an artery with a balloon
stent: a small tube that holds a passage open
cardioversion: resetting the heart's rhythm
intubated, intubation: breathing tube put in
extubated: breathing tube taken out
debridement: removal of dead tissue
percutaneous: through the skin
Foley: a tube that drains the bladder
suture: stitch
