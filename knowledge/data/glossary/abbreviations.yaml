# Abbreviations on discharge papers. A key lists its spellings; dots and hyphens do not count.
# One that stands for several things gives each, since the paper's meaning cannot be known.

# Directions
po: by mouth
prn: when needed
bid: twice a day
tid: 3 times a day
qid: 4 times a day
qd: once a day
qod: every other day
qhs: at bedtime
qam: every morning
qpm: every evening
q4h: every 4 hours
q6h: every 6 hours
q8h: every 8 hours
q12h: every 12 hours
npo: nothing to eat or drink
IV: into a vein, or the number 4
IM: into a muscle
subq, subcu, SQ: under the skin
SL: under the tongue
gtt: drops, or a drip
MDI: inhaler
OTC: sold without a prescription
abx: antibiotics
NSAID, NSAIDs: anti-inflammatory pain reliever, such as ibuprofen
PPI: medicine that lowers stomach acid
DAPT: two medicines that keep platelets from clotting
DOAC: a newer blood thinner
PCA: pain pump that the patient controls
TPN: feeding through a vein

# Shorthand
s/p, status post: after having had
h/o, hx: history of
c/o: complains of
r/o: to check for
f/u: follow-up
d/c: stop, or discharge
dx: diagnosis
tx: treatment
sx: symptoms, or surgery
fx: broken bone
HPI: the story of this illness
PMH: past medical history
NKDA: no known drug allergies
NKA: no known allergies
WNL: normal
RTC: return to the clinic
AMA: against medical advice
DNR: do not restart the heart or breathing
ADL, ADLs: everyday tasks such as washing and dressing
WBAT: put as much weight on it as feels comfortable
NWB: put no weight on it
ROM: how far a joint moves
LOC: passing out, or level of alertness
SOB: shortness of breath
DOE: breathlessness with activity
n/v: nausea and vomiting
BM: bowel movement
HEENT: head, eyes, ears, nose and throat
GI: stomach and intestines
GU: urinary and genital organs
RUQ: upper right belly
LUQ: upper left belly
RLQ: lower right belly
LLQ: lower left belly
RLL: lower part of the right lung
LLL: lower part of the left lung
RLE: right leg
LLE: left leg

# People and places
PCP: primary care provider, or a kind of pneumonia
ED: emergency department, or erectile dysfunction
ICU: intensive care unit
PACU: recovery room
SNF: skilled nursing facility
LTAC, LTACH: long-term hospital
PT: physical therapy, or a blood clotting test
OT: occupational therapy
ENT: ear, nose and throat
VNA: visiting nurse service

# Conditions
HTN: high blood pressure
HLD: high cholesterol
DM: diabetes
T1DM: type 1 diabetes
T2DM, DM2, NIDDM: type 2 diabetes
DKA: dangerous acid buildup from diabetes
CHF, HF: heart failure, when the heart pumps too weakly
HFrEF: heart failure with weak pumping
HFpEF: heart failure with a stiff heart
CAD: narrowed heart arteries
ACS: sudden loss of blood flow to the heart
MI: heart attack
STEMI: heart attack from a fully blocked artery
NSTEMI: heart attack from a partly blocked artery
afib, a fib, AF: an irregular heartbeat
RVR: with a fast heart rate
SVT: a very fast heartbeat
PAD, PVD: narrowed blood vessels in the legs
DVT: blood clot in a deep vein
PE: blood clot in the lung, or physical exam
VTE: blood clot in a vein
CVA: stroke
TIA: mini-stroke
AMS: confusion
TBI: brain injury
COPD: long-term lung disease that blocks airflow
CAP: pneumonia caught outside the hospital
PNA: pneumonia
URI: a cold or similar infection
ARDS: severe lung injury
OSA: pauses in breathing during sleep
RSV: a virus of the airways
AKI, ARF: sudden loss of kidney function
CKD: long-term kidney disease
ESRD: kidney failure
UTI: urinary tract infection
BPH: enlarged prostate
GERD: acid reflux
PUD: stomach ulcers
GIB: bleeding in the stomach or intestines
SBO: blocked small intestine
IBD: inflammatory bowel disease
IBS: irritable bowel syndrome
c diff, c difficile: a bowel infection that can follow antibiotics
MRSA: a staph germ that resists many antibiotics
OA: wear-and-tear arthritis
RA: rheumatoid arthritis, or room air
ETOH: alcohol

# Tests and treatments
CBC: blood count
BMP: blood test of salts, sugar and kidneys
CMP: blood test of salts, sugar, kidneys and liver
LFT, LFTs: liver blood tests
WBC: white blood cells
RBC: red blood cells
PRBC, PRBCs: donated red blood cells
Hgb: the part of blood that carries oxygen
Hct: share of the blood that is red cells
H&H: red blood cell tests
PLT: platelets, which help blood clot
INR: test of how slowly blood clots
PTT: a blood clotting test
BUN: a kidney blood test
GFR, eGFR: how well the kidneys filter
A1c, HbA1c: average blood sugar over 3 months
TSH: thyroid blood test
BNP: blood test for heart strain
CRP: blood test for inflammation
ALT, AST: a liver blood test
ABG: test of oxygen and acid in the blood
UA: urine test
BP: blood pressure
SBP: the top blood pressure number
HR: heart rate
BMI: weight in relation to height
O2: oxygen
SpO2, O2 sat: oxygen level in the blood
EF, LVEF: share of its blood that the heart pumps with each beat
EKG, ECG: heart tracing
EEG: brain wave test
TTE, echo: heart ultrasound
TEE: heart ultrasound through the throat
CXR: chest X-ray
CT: detailed X-ray scan
CTA: scan of the blood vessels
MRI: scan made with magnets
EGD: camera test of the food pipe and stomach
ERCP: camera procedure on the bile ducts
HIDA: gallbladder scan
CABG: heart bypass surgery
PCI: opening a heart artery with a balloon or stent
ICD, AICD: implanted device that shocks a dangerous heart rhythm
ORIF: surgery to fix a broken bone with plates or screws
TKA, TKR: knee replacement
THA: hip replacement
D&C, dilatation and curettage, dilation and curettage: scraping of the lining of the womb
I&D: opening and draining an infection
PICC: long-term tube into an arm vein
CPAP, BiPAP: a mask that helps breathing
SCDs: leg sleeves that squeeze to prevent clots
