# Codes are ICD-10-CM.

hypertension:
  name: High blood pressure
  icd10: I10
  aliases: [hypertension, HTN, high BP, elevated blood pressure, essential hypertension, uncontrolled hypertension, malignant hypertension]
  labelWords: [hypertension, high blood pressure]

hypotension:
  name: Low blood pressure
  icd10: I95.9
  aliases: [hypotension, low BP]
  labelWords: [hypotension]

orthostatic-hypotension:
  name: Blood pressure drops on standing
  icd10: I95.1
  parents: [hypotension]
  aliases: [orthostatic hypotension, postural hypotension, dizzy on standing]
  labelWords: [orthostatic hypotension]

shock:
  name: Shock
  icd10: R57.9
  parents: [hypotension]
  aliases: [circulatory shock, circulatory collapse]
  labelWords: [circulatory collapse]

cardiogenic-shock:
  name: Shock from heart failure
  icd10: R57.0
  parents: [shock, heart-failure]
  aliases: [cardiogenic shock]
  labelWords: [cardiogenic shock]

heart-disease:
  name: Heart disease
  icd10: I51.9
  aliases: [cardiac disease, heart condition, heart problems, cardiovascular disease, CVD, heart trouble]
  labelWords: [heart disease]

coronary-disease:
  name: Coronary artery disease
  icd10: I25.10
  parents: [heart-disease, vascular-disease]
  aliases: [CAD, coronary heart disease, coronary disease, ischemic heart disease, myocardial ischemia, blocked arteries, CHD, IHD]
  labelWords: [coronary artery disease, ischemic heart disease]

angina:
  name: Angina
  icd10: I20.9
  parents: [coronary-disease]
  aliases: [angina pectoris, stable angina, unstable angina]

coronary-spasm:
  name: Coronary artery spasm
  icd10: I20.1
  parents: [angina]
  aliases: [Prinzmetal angina, variant angina, vasospastic angina]
  labelWords: [prinzmetal, coronary artery vasospasm]

heart-attack:
  name: Past heart attack
  icd10: I25.2
  parents: [coronary-disease]
  aliases: [heart attack, myocardial infarction, MI, STEMI, NSTEMI, acute coronary syndrome, ACS]
  labelWords: [myocardial infarction]

coronary-stent:
  name: Heart stent
  icd10: Z95.5
  parents: [coronary-disease]
  aliases: [stent, stents, coronary stent, angioplasty, PCI]

bypass-surgery:
  name: Heart bypass surgery
  icd10: Z95.1
  parents: [coronary-disease]
  aliases: [CABG, coronary artery bypass graft, heart bypass]
  labelWords: [coronary artery bypass]

heart-failure:
  name: Heart failure
  icd10: I50.9
  parents: [heart-disease]
  aliases: [CHF, congestive heart failure, HF, cardiac failure, weak heart]
  labelWords: [heart failure, cardiac failure]

heart-failure-reduced:
  name: Heart failure with a weak pump
  icd10: I50.20
  parents: [heart-failure]
  aliases: [HFrEF, systolic heart failure, heart failure with reduced ejection fraction, left ventricular dysfunction]

heart-failure-preserved:
  name: Heart failure with a stiff heart
  icd10: I50.30
  parents: [heart-failure]
  aliases: [HFpEF, diastolic heart failure, heart failure with preserved ejection fraction]

cardiomyopathy:
  name: Heart muscle disease
  icd10: I42.9
  parents: [heart-disease]
  aliases: [cardiomyopathy, dilated cardiomyopathy, enlarged heart]
  labelWords: [cardiomyopathy]

hypertrophic-cardiomyopathy:
  name: Thickened heart muscle
  icd10: I42.2
  parents: [cardiomyopathy]
  aliases: [hypertrophic cardiomyopathy, HCM, HOCM]
  labelWords: [hypertrophic cardiomyopathy]

arrhythmia:
  name: Irregular heartbeat
  icd10: I49.9
  parents: [heart-disease]
  aliases: [arrhythmia, cardiac arrhythmia, heart rhythm problem, dysrhythmia]

atrial-fibrillation:
  name: Atrial fibrillation
  icd10: I48.91
  parents: [arrhythmia]
  aliases: [afib, a-fib, AF, paroxysmal atrial fibrillation]
  labelWords: [atrial fibrillation]

atrial-flutter:
  name: Atrial flutter
  icd10: I48.92
  parents: [arrhythmia]
  labelWords: [atrial flutter]

tachycardia:
  name: Fast heartbeat
  icd10: R00.0
  parents: [arrhythmia]
  aliases: [tachycardia, racing heart]
  labelWords: [tachyarrhythmia]

svt:
  name: Supraventricular tachycardia
  icd10: I47.10
  parents: [tachycardia]
  aliases: [SVT, PSVT]

ventricular-arrhythmia:
  name: Ventricular rhythm problem
  icd10: I47.20
  parents: [tachycardia]
  aliases: [ventricular tachycardia, VT, v-tach, ventricular fibrillation, ventricular arrhythmia]
  labelWords: [ventricular tachycardia, ventricular fibrillation]

wpw:
  name: Wolff-Parkinson-White syndrome
  icd10: I45.6
  parents: [arrhythmia]
  aliases: [WPW, pre-excitation]
  labelWords: [wolff-parkinson-white]

bradycardia:
  name: Slow heartbeat
  icd10: R00.1
  parents: [arrhythmia]
  aliases: [bradycardia, sinus bradycardia, slow pulse, slow heart rate, low heart rate]
  labelWords: [bradycardia]

sick-sinus:
  name: Sick sinus syndrome
  icd10: I49.5
  parents: [bradycardia]
  aliases: [sinus node dysfunction, tachy-brady syndrome]
  labelWords: [sick sinus]

heart-block:
  name: Heart block
  icd10: I44.30
  parents: [bradycardia]
  aliases: [AV block, atrioventricular block, second degree heart block, complete heart block, third degree heart block]
  labelWords: [heart block, av block, atrioventricular block]

bundle-branch-block:
  name: Bundle branch block
  icd10: I45.4
  parents: [arrhythmia]
  aliases: [LBBB, RBBB]
  labelWords: [bundle branch block]

long-qt:
  name: Long QT syndrome
  icd10: I45.81
  parents: [arrhythmia]
  aliases: [long QT, prolonged QT, QT prolongation, LQTS, torsades de pointes]
  labelWords: [long qt, qt prolongation]

pacemaker:
  name: Pacemaker
  icd10: Z95.0
  parents: [heart-disease]
  aliases: [cardiac pacemaker]

valve-disease:
  name: Heart valve disease
  icd10: I38
  parents: [heart-disease]
  aliases: [valvular heart disease, mitral regurgitation, mitral valve prolapse, leaky valve]
  labelWords: [valvular heart disease]

aortic-stenosis:
  name: Narrowed aortic valve
  icd10: I35.0
  parents: [valve-disease]
  aliases: [aortic stenosis, aortic valve stenosis]
  labelWords: [aortic stenosis]

mitral-stenosis:
  name: Narrowed mitral valve
  icd10: I05.0
  parents: [valve-disease]
  aliases: [mitral stenosis]
  labelWords: [mitral stenosis]

mechanical-valve:
  name: Mechanical heart valve
  icd10: Z95.2
  parents: [valve-disease]
  aliases: [artificial heart valve, prosthetic heart valve, valve replacement]
  labelWords: [prosthetic heart valve, mechanical heart valve]

vascular-disease:
  name: Hardened arteries
  icd10: I70.90
  aliases: [atherosclerosis, arteriosclerosis, vascular disease]
  labelWords: [arteriosclerosis]

peripheral-artery-disease:
  name: Poor leg circulation
  icd10: I73.9
  parents: [vascular-disease]
  aliases: [peripheral artery disease, peripheral arterial disease, PAD, PVD, peripheral vascular disease, claudication]
  labelWords: [peripheral vascular disease, peripheral arterial disease]

raynaud:
  name: "Raynaud's"
  icd10: I73.00
  aliases: [Raynaud disease, Raynaud phenomenon, Raynaud syndrome]
  labelWords: [raynaud]

aneurysm:
  name: Aortic aneurysm
  icd10: I71.9
  aliases: [aneurysm, AAA, aortic dissection]
  labelWords: [aortic aneurysm]

high-cholesterol:
  name: High cholesterol
  icd10: E78.5
  aliases: [hyperlipidemia, hypercholesterolemia, dyslipidemia, HLD, cholesterol]

high-triglycerides:
  name: High triglycerides
  icd10: E78.1
  aliases: [hypertriglyceridemia]
  labelWords: [hypertriglyceridemia]

fainting:
  name: Fainting
  icd10: R55
  aliases: [syncope, blackouts, passing out]

edema:
  name: Swollen legs or ankles
  icd10: R60.0
  aliases: [edema, ankle swelling, fluid retention, leg swelling]

pulmonary-hypertension:
  name: Pulmonary hypertension
  icd10: I27.20
  aliases: [PAH, pulmonary arterial hypertension]
  labelWords: [pulmonary hypertension]

varicose-veins:
  name: Varicose veins
  icd10: I83.90
