# START version 3 (O'Mahony and others, 2023; CC BY 4.0) in our own words, keyed by its ids. Of `examples`, the first
# that passes the safety check is named.

START-B1:
  why: Treating high blood pressure prevents strokes and heart failure.
  examples: [amlodipine, lisinopril, chlorthalidone]
  when: [{conditions: [hypertension], unlessDrugs: [antihypertensives, alpha-blockers, central-alpha-agonists, vasodilators], ask: "Is blood pressure above 140/90?"}]
START-B2:
  why: With diseased arteries, a statin prevents heart attacks and strokes, unless someone is very frail.
  examples: [atorvastatin, rosuvastatin, pravastatin]
  when: [{conditions: [vascular-disease], unlessDrugs: [statins]}]
START-B3:
  why: In coronary disease, an ACE inhibitor protects the heart.
  examples: [lisinopril]
  when: [{conditions: [coronary-disease], unlessDrugs: [ras-blockers]}]
START-B4:
  why: When coronary disease causes symptoms, a beta blocker eases the heart's work.
  examples: [metoprolol]
  when: [{conditions: [coronary-disease], unlessDrugs: [beta-blockers], ask: "Does it cause chest pain or breathlessness?", settledBy: [angina]}]
START-B5:
  why: When the heart pumps weakly, an ACE inhibitor lengthens life.
  examples: [lisinopril]
  when: [{<<: &weak-pump {conditions: [heart-failure], unlessConditions: [heart-failure-preserved], ask: "Is the ejection fraction reduced?", settledBy: [heart-failure-reduced]}, unlessDrugs: [ras-blockers]}]
START-B6:
  why: When the heart pumps weakly but is stable, certain beta blockers lengthen life.
  examples: [bisoprolol]
  when: [{<<: *weak-pump, unlessDrugs: [bisoprolol, nebivolol, metoprolol, carvedilol]}]
START-B7:
  why: In heart failure, an aldosterone blocker keeps people out of the hospital.
  examples: [spironolactone, eplerenone]
  when: [{conditions: [heart-failure], unlessConditions: [severe-kidney-disease], unlessDrugs: [aldosterone-blockers], ask: "Is the eGFR above 30, with normal potassium?"}]
START-B8:
  why: In heart failure with symptoms, an SGLT2 inhibitor helps, with or without diabetes.
  examples: [empagliflozin, dapagliflozin]
  when: [{conditions: [heart-failure], unlessDrugs: [sglt2-inhibitors]}]
START-B9:
  why: When a weak heart still causes symptoms, sacubitril with valsartan can take this medicine's place. The two are never taken together.
  examples: [Entresto]
  replaces: true
  when: [{drugs: [ace-inhibitors, arbs], conditions: [heart-failure-reduced], unlessDrugs: [sacubitril], ask: "Do symptoms persist at the full dose?"}]
START-B10:
  why: When atrial fibrillation runs fast, a beta blocker slows it.
  examples: [metoprolol]
  when: [{conditions: [atrial-fibrillation], unlessDrugs: [beta-blockers], ask: "Is the pulse often too fast?"}]
START-B11:
  why: With a weak heart and low iron, iron by vein eases symptoms.
  examples: [ferric carboxymaltose]
  when: [{conditions: [heart-failure], andConditions: [iron-deficiency], unlessConditions: [heart-failure-preserved], unlessDrugs: [injected-iron], ask: "Is the ejection fraction reduced?", settledBy: [heart-failure-reduced]}]

START-C1:
  why: In atrial fibrillation, a blood thinner prevents most strokes.
  examples: [apixaban, warfarin]
  replaces: true
  when:
    - {conditions: [atrial-fibrillation], unlessDrugs: [anticoagulants]}
    - {drugs: [antiplatelets], conditions: [atrial-fibrillation], unlessDrugs: [anticoagulants], unlessConditions: [coronary-stent]}
START-C2:
  why: With diseased arteries, an antiplatelet prevents heart attacks and strokes.
  examples: [aspirin, clopidogrel]
  when: [{conditions: [vascular-disease], unlessDrugs: [antiplatelets, anticoagulants], unlessConditions: [atrial-fibrillation]}]

START-D1:
  why: When Parkinson's disease gets in the way of daily life, levodopa eases it.
  examples: [Sinemet]
  when: [{conditions: [parkinson], unlessConditions: [lewy-body-dementia], unlessDrugs: [levodopa, dopamine-agonists]}]
START-D2:
  why: Major depression responds to an antidepressant, and one that is not a tricyclic is safest.
  examples: [sertraline, mirtazapine]
  when: [{conditions: [depression], unlessConditions: [bipolar], unlessDrugs: [antidepressants & !tricyclics]}]
START-D3:
  why: In mild or moderate Alzheimer's disease, a cholinesterase inhibitor can help memory for a time.
  examples: [donepezil]
  when: [{conditions: [dementia], unlessConditions: [parkinson], unlessDrugs: [cholinesterase-inhibitors], ask: "Is it mild or moderate Alzheimer's disease?", settledBy: [alzheimer]}]
START-D4:
  why: Rivastigmine helps thinking in Lewy body and Parkinson's dementia.
  examples: [rivastigmine]
  when: [{conditions: [dementia], andConditions: [parkinson], unlessDrugs: [cholinesterase-inhibitors]}]
START-D5:
  why: Severe, lasting anxiety responds to an SSRI.
  examples: [sertraline, duloxetine]
  when: [{conditions: [anxiety], unlessDrugs: [ssris, snris, pregabalin], ask: &daily-life "Does it get in the way of daily life?"}]
START-D6:
  why: A dopamine agonist eases restless legs.
  examples: [ropinirole]
  when: [{conditions: [restless-legs], unlessConditions: [iron-deficiency, severe-kidney-disease], unlessDrugs: [dopamine-agonists, gabapentinoids], ask: "Have low iron and weak kidneys been ruled out?"}]
START-D7:
  why: Propranolol steadies essential tremor.
  examples: [propranolol]
  when: [{conditions: [tremor], unlessConditions: [parkinson], unlessDrugs: [beta-blockers, primidone], ask: *daily-life}]

START-E1:
  why: Failing kidneys cannot activate vitamin D, and an active form protects the bones.
  examples: [calcitriol]
  when: [{conditions: [severe-kidney-disease], unlessDrugs: [calcitriol, alfacalcidol, paricalcitol, doxercalciferol], ask: "Is calcium low, with a high parathyroid hormone?"}]
START-E2:
  why: When failing kidneys let phosphate build up, a binder lowers it.
  examples: [sevelamer]
  when: [{conditions: [severe-kidney-disease], unlessDrugs: [phosphate-binders], ask: "Does phosphate stay above 5.5 mg/dL despite the diet?"}]
START-E3:
  why: Anemia from failing kidneys responds to a red cell stimulant.
  examples: [epoetin alfa]
  when: [{conditions: [severe-kidney-disease], andConditions: [anemia], unlessDrugs: [red-cell-stimulants], ask: "Does the anemia cause symptoms, with iron and vitamins normal?"}]
START-E4:
  why: When kidneys leak protein, an ACE inhibitor or ARB slows the damage.
  examples: [lisinopril, losartan]
  when: [{conditions: [kidney-disease], unlessDrugs: [ras-blockers], ask: &protein "Is there protein in the urine?", settledBy: [proteinuria]}]

START-F1:
  why: Severe reflux heals best with a proton pump inhibitor.
  examples: &stomach-protection [pantoprazole]
  when: [{conditions: [reflux], unlessDrugs: [proton-pump-inhibitors], ask: "Is the reflux severe, or has it narrowed the gullet?", settledBy: [barrett-esophagus]}]
START-F2:
  why: After an ulcer or an inflamed gullet, a proton pump inhibitor guards against bleeding from aspirin.
  examples: *stomach-protection
  when: [{drugs: [aspirin], conditions: [peptic-ulcer, reflux], unlessDrugs: [proton-pump-inhibitors], ask: "Has the reflux inflamed the gullet?", settledBy: [peptic-ulcer]}]
START-F3:
  why: For as long as an NSAID is taken, a proton pump inhibitor protects the stomach.
  examples: *stomach-protection
  when: [{drugs: [nsaids], unlessDrugs: [proton-pump-inhibitors]}]
START-F4:
  why: With diverticular disease and constipation, a fiber supplement helps.
  examples: [psyllium]
  when: [{conditions: [diverticular-disease], andConditions: [constipation], unlessDrugs: [fiber-laxatives]}]
START-F5:
  why: Lasting constipation responds to a laxative that draws in water.
  examples: [polyethylene glycol 3350, lactulose]
  when: [{conditions: [constipation], unlessDrugs: [polyethylene glycol 3350, lactulose, lactitol, sorbitol]}]
START-F6:
  why: During a course of antibiotics, a probiotic may prevent C. difficile diarrhea.
  examples: [lactobacillus]
  when: [{drugs: [antibiotics], routes: [oral, injection], unlessConditions: [weak-immunity, neutropenia, cancer], unlessDrugs: [probiotics, "suppresses-immunity:moderate"]}]
START-F7:
  why: An ulcer caused by H. pylori keeps returning until the germ is treated.
  when: [{conditions: [peptic-ulcer], ask: "Has H. pylori been tested for, and treated if found?"}]

START-G1:
  why: A long-acting inhaler eases the symptoms of COPD and lasting asthma. In asthma it is used only together with an inhaled steroid.
  examples: [tiotropium]
  when: [{conditions: [copd, asthma], unlessDrugs: [inhaled-anticholinergics & !ipratropium, long-acting-beta-agonists], ask: "Does the asthma still cause symptoms on most days?", settledBy: [copd]}]
START-G2:
  why: A daily inhaled steroid prevents attacks in moderate or severe asthma, and in severe COPD.
  examples: [inhaled budesonide]
  when: [{conditions: [asthma, copd], unlessDrugs: [inhaled-corticosteroids], ask: "Are symptoms or flare-ups frequent?"}]
START-G3:
  why: When blood oxygen stays low, oxygen at home lengthens life.
  when: [{conditions: [copd, weak-breathing, pulmonary-fibrosis], ask: "Does oxygen saturation stay under 89%?"}]

START-H1:
  why: Active rheumatoid arthritis needs a medicine that slows the damage to joints.
  examples: [methotrexate, hydroxychloroquine]
  when: [{conditions: [rheumatoid-arthritis], unlessDrugs: [methotrexate, leflunomide, hydroxychloroquine, sulfasalazine, immune-biologics, jak-inhibitors]}]
START-H2:
  why: Months of a steroid thin the bones. A bisphosphonate with calcium and vitamin D protects them.
  examples: [alendronate]
  when: [{drugs: [corticosteroids], routes: [oral], forWeeks: 13, unlessDrugs: &bone-drugs [bisphosphonates, denosumab, teriparatide, abaloparatide, romosozumab, raloxifene]}]
START-H3:
  why: With osteoporosis or a fracture from a minor fall, vitamin D supports the bones.
  examples: [cholecalciferol]
  when: [{<<: &fragile-bones {conditions: [osteoporosis, fracture], ask: "Did the bone break from a minor fall?", settledBy: [osteoporosis]}, unlessDrugs: [vitamin-d-drugs]}]
START-H4:
  why: With osteoporosis or a fracture from a minor fall, a bone-strengthening medicine prevents fractures.
  examples: [alendronate, denosumab]
  when: [{<<: *fragile-bones, unlessDrugs: *bone-drugs}]
START-H5:
  why: For someone who falls or is housebound, a proven lack of vitamin D is worth treating.
  examples: [cholecalciferol]
  when:
    - {conditions: [falls], unlessDrugs: [vitamin-d-drugs], ask: "Is the vitamin D level under 20 ng/mL?", settledBy: [vitamin-d-deficiency]}
    - {conditions: [vitamin-d-deficiency], unlessDrugs: [vitamin-d-drugs], ask: "Are there falls, thin bones or little time outdoors?"}
START-H6:
  why: After denosumab is stopped, bone is lost fast and the spine can fracture, unless another medicine follows it.
  examples: [alendronate, zoledronic acid]
  when: [{stopped: [denosumab], unlessDrugs: *bone-drugs}]
START-H7:
  why: The bone that this medicine built is lost again, unless another medicine follows it.
  examples: [alendronate, denosumab]
  when: [{stopped: [teriparatide, abaloparatide], unlessDrugs: *bone-drugs}]
START-H8:
  why: When gout keeps returning, lowering uric acid prevents attacks.
  examples: [allopurinol, febuxostat]
  when: [{conditions: [gout], unlessDrugs: [xanthine-oxidase-inhibitors, uricosurics], ask: "Do the attacks keep coming back?"}]
START-H9:
  why: Folic acid lessens the side effects of methotrexate.
  examples: [folic acid]
  when: [{drugs: [methotrexate], unlessDrugs: [folates]}]

START-I1:
  why: When an enlarged prostate hinders urinating, a selective alpha blocker eases the flow.
  examples: [tamsulosin, silodosin]
  when: [{conditions: [enlarged-prostate], unlessDrugs: [alpha-blockers], ask: &prostate "Does it hinder urinating, with no surgery planned?"}]
START-I2:
  why: When an enlarged prostate hinders urinating, a medicine can shrink it over months.
  examples: [finasteride]
  when: [{conditions: [enlarged-prostate], unlessDrugs: [5-alpha-reductase-inhibitors], ask: *prostate}]
START-I3:
  why: Vaginal estrogen eases dryness and soreness after menopause.
  examples: [vaginal estradiol]
  when: [{conditions: [vaginal-atrophy], <<: &no-estrogen {unlessIngredients: [estradiol, conjugated estrogens, estriol], unlessConditions: [breast-cancer, uterine-cancer, vaginal-bleeding]}}]
START-I4:
  why: In women, vaginal estrogen makes repeated urinary infections rarer.
  examples: [vaginal estradiol]
  when: [{conditions: [urinary-infections], sex: female, <<: *no-estrogen, ask: "Do the infections keep coming back?"}]
START-I5:
  why: Lasting erection problems respond to a PDE5 inhibitor.
  examples: [sildenafil]
  when: [{conditions: [erectile-dysfunction], unlessDrugs: [pde5-inhibitors], ask: "Is it a cause of distress?"}]

START-J1:
  why: When diabetes has begun to harm the kidneys, an ACE inhibitor or ARB slows the damage.
  examples: [lisinopril, losartan]
  when: [{conditions: [diabetes], unlessConditions: [severe-kidney-disease], unlessDrugs: [ras-blockers], ask: *protein, settledBy: [proteinuria, kidney-disease]}]

START-K1:
  why: Strong pain that is not from arthritis may need an opioid when gentler medicines fail.
  examples: [morphine]
  when: [{conditions: [chronic-pain], unlessConditions: [osteoarthritis, rheumatoid-arthritis], unlessDrugs: [opioids], ask: "Is the pain still severe despite gentler medicines?"}]
START-K2:
  why: A regular opioid calls for a laxative alongside it.
  examples: [sennosides, polyethylene glycol 3350]
  when: [{drugs: [opioids], regular: true, unlessDrugs: [laxatives, gut-opioid-blockers]}]
START-K3:
  why: A lidocaine patch can ease nerve pain in one spot, as after shingles.
  examples: [lidocaine patch]
  when: [{conditions: [neuropathy, shingles], unlessIngredients: [lidocaine], ask: "Is there nerve pain in one small area?"}]

START-L1:
  why: A flu shot every year prevents serious illness at this age.
  examples: [influenza vaccine]
  when: [{ask: "Has there been a flu shot this season?"}]
START-L2:
  why: The pneumococcal vaccine prevents serious pneumonia.
  examples: [pneumococcal vaccine]
  when: [{ask: "Is the pneumonia vaccine up to date?"}]
START-L3:
  why: The shingles vaccine prevents shingles and the nerve pain that follows it.
  examples: [Shingrix]
  when: [{ask: "Is the shingles vaccine up to date?"}]
START-L4:
  why: The COVID-19 vaccine prevents serious illness at this age.
  examples: [COVID-19 vaccine]
  when: [{ask: "Is the COVID-19 vaccine up to date?"}]
