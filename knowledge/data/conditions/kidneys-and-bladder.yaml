# Codes are ICD-10-CM.

kidney-disease:
  name: Kidney disease
  icd10: N18.9
  aliases: [CKD, chronic kidney disease, renal disease, renal insufficiency, renal impairment, kidney problems, bad kidneys, weak kidneys, CKD stage 2, CKD stage 3, CKD stage 3a, CKD stage 3b, CKD 3, stage 3 kidney disease, nephropathy, diabetic kidney disease, reduced kidney function]
  labelWords: [renal impairment, kidney disease, renal disease, renal insufficiency, impaired renal function]

severe-kidney-disease:
  name: Severe kidney disease
  icd10: N18.4
  parents: [kidney-disease]
  aliases: [CKD stage 4, CKD 4, stage 4 kidney disease, severe renal impairment]
  labelWords: [severe renal impairment, severe renal disease]

kidney-failure:
  name: Kidney failure
  icd10: N18.6
  parents: [severe-kidney-disease]
  aliases: [ESRD, ESKD, end-stage renal disease, end-stage kidney disease, renal failure, chronic kidney failure, CKD stage 5, CKD 5, uremia]
  labelWords: [renal failure, end-stage renal]

dialysis:
  name: On dialysis
  icd10: Z99.2
  parents: [kidney-failure]
  aliases: [dialysis, hemodialysis, peritoneal dialysis]

acute-kidney-injury:
  name: Sudden kidney injury
  icd10: N17.9
  parents: [severe-kidney-disease]
  aliases: [AKI, acute kidney injury, acute renal failure]
  labelWords: [acute kidney injury, acute renal failure]

anuria:
  name: Making little or no urine
  icd10: R34
  parents: [kidney-failure]
  aliases: [anuria, oliguria]
  labelWords: [anuria, anuric]

renal-artery-stenosis:
  name: Narrowed kidney artery
  icd10: I70.1
  aliases: [renal artery stenosis, renal artery obstruction]
  labelWords: [renal artery stenosis]

proteinuria:
  name: Protein in the urine
  icd10: R80.9
  aliases: [proteinuria, albuminuria, nephrotic syndrome]

kidney-stones:
  name: Kidney stones
  icd10: N20.0
  aliases: [nephrolithiasis, kidney stone, renal calculi, kidney calculi, urolithiasis]
  labelWords: [kidney stones, nephrolithiasis]

enlarged-prostate:
  name: Enlarged prostate
  icd10: N40.1
  aliases: [BPH, benign prostatic hyperplasia, prostatic hypertrophy, prostatic hyperplasia]
  labelWords: [prostatic hypertrophy, enlarged prostate, prostatic hyperplasia]

urinary-retention:
  name: Trouble emptying the bladder
  icd10: R33.9
  aliases: [urinary retention, bladder outlet obstruction, bladder neck obstruction, urinary obstruction, obstructive uropathy]
  labelWords: [urinary retention, bladder neck obstruction, obstructive uropathy]

overactive-bladder:
  name: Overactive bladder
  icd10: N32.81
  parents: [incontinence]
  aliases: [OAB, urge incontinence]

incontinence:
  name: Leaking urine
  icd10: R32
  aliases: [urinary incontinence, incontinence, stress incontinence]

urinary-infections:
  name: Urinary tract infections
  icd10: N39.0
  parents: [infection]
  aliases: [UTI, urinary tract infection, bladder infection, recurrent UTI, cystitis]

erectile-dysfunction:
  name: Erection problems
  icd10: N52.9
  aliases: [erectile dysfunction, ED, impotence]
