# STOPP version 3 (O'Mahony and others, 2023; CC BY 4.0) in our own words, keyed by its ids.

STOPP-A1:
  why: A medicine with no present purpose brings only risk.
  when: [{drugs: any, ask: "Is there still a reason for each of these?"}]
STOPP-A2:
  why: Its directions describe a course that should have ended by now.
  when: [{drugs: any, pastCourse: true}]
STOPP-A3:
  why: Two medicines of one kind add side effects faster than benefit.
  when:
    - {drugs: [nsaids], <<: &doubled {atLeast: 2, regular: true}}
    - {drugs: [ssris], <<: *doubled}
    - {drugs: [snris], <<: *doubled}
    - {drugs: [tricyclics], <<: *doubled}
    - {drugs: [loop-diuretics], <<: *doubled}
    - {drugs: [thiazides], <<: *doubled}
    - {drugs: [ace-inhibitors], <<: *doubled}
    - {drugs: [arbs], <<: *doubled}
    - {drugs: [beta-blockers], routes: [oral], <<: *doubled}
    - {drugs: [dihydropyridines], <<: *doubled}
    - {drugs: [statins], <<: *doubled}
    - {drugs: [anticoagulants], <<: *doubled}
    - {drugs: [antipsychotics], <<: *doubled}
    - {drugs: [benzodiazepines], <<: *doubled}
    - {drugs: [opioids], <<: *doubled}
    - {drugs: [proton-pump-inhibitors], <<: *doubled}
    - {drugs: [sulfonylureas], <<: *doubled}

STOPP-B1:
  why: Digoxin has no proven benefit in heart failure when the heart still pumps normally.
  when: [{drugs: [digoxin], conditions: [heart-failure], unlessConditions: [heart-failure-reduced], ask: "Is the ejection fraction normal?", settledBy: [heart-failure-preserved]}]
STOPP-B2:
  why: It weakens the heartbeat, which worsens advanced heart failure.
  when: [{drugs: [rate-slowing-calcium-blockers], conditions: [heart-failure], unlessConditions: [heart-failure-preserved]}]
STOPP-B3:
  why: A beta blocker with verapamil or diltiazem can block the heart's own beat.
  when: [{drugs: [beta-blockers], with: [rate-slowing-calcium-blockers]}]
STOPP-B4:
  why: It slows a heart that is already slow or blocked, and can stop it.
  when: [{drugs: &slow-the-pulse [beta-blockers, rate-slowing-calcium-blockers, digoxin], conditions: [bradycardia]}]
STOPP-B5:
  why: On its own, a beta blocker is a weak choice for plain high blood pressure.
  when: [{drugs: [beta-blockers], routes: [oral], conditions: [hypertension], unlessDrugs: [antihypertensives & !beta-blockers], unlessConditions: [heart-disease, aneurysm, tremor, migraine, hyperthyroidism, cirrhosis]}]
STOPP-B6:
  why: For a fast rhythm from the upper heart, other medicines have fewer serious side effects.
  when: [{drugs: [amiodarone], conditions: [atrial-fibrillation, atrial-flutter, svt], ask: &tried-first "Were safer medicines tried first?"}]
STOPP-B7:
  why: Without heart failure, other medicines treat blood pressure more safely and better.
  when: [{drugs: [loop-diuretics], conditions: [hypertension], unlessConditions: [heart-failure, kidney-disease, cirrhosis]}]
STOPP-B8:
  why: For swollen ankles with no heart, liver or kidney cause, raising the legs and support stockings are safer.
  when: [{drugs: [loop-diuretics], conditions: [edema], unlessConditions: [heart-failure, liver-disease, kidney-disease, proteinuria]}]
STOPP-B9:
  why: A thiazide worsens gout, low potassium, low sodium and high calcium.
  when: [{drugs: [thiazides], ask: "Is potassium or sodium low, or calcium high?", settledBy: [gout, low-potassium, low-sodium, high-calcium]}]
STOPP-B10:
  why: This water pill makes leaking of urine worse, and blood pressure has other treatments.
  when: [{drugs: [loop-diuretics], conditions: [incontinence], andConditions: [hypertension], unlessConditions: [heart-failure]}]
STOPP-B11:
  why: Older people tolerate blood pressure medicines that act on the brain poorly.
  when: [{drugs: &central-agonists [central-alpha-agonists & !tizanidine & !dexmedetomidine & !lofexidine]}]
STOPP-B12:
  why: It raises potassium, which is dangerous when that is already high.
  when: [{drugs: [ace-inhibitors, arbs], ask: "Is potassium above 5.5 mmol/L?", settledBy: [high-potassium]}]
STOPP-B13:
  why: Together they can raise potassium to a level that stops the heart.
  when: [{drugs: [aldosterone-blockers], with: [ace-inhibitors, arbs, amiloride, triamterene], ask: "Is potassium being checked regularly?", settledBy: [high-potassium]}]
STOPP-B14:
  why: With a nitrate, or in heart failure with low blood pressure, it can make the circulation collapse.
  when: [{drugs: [pde5-inhibitors], with: [nitrates]}, {drugs: [pde5-inhibitors], conditions: [heart-failure], ask: "Is the upper blood pressure under 90?", settledBy: [hypotension]}]
STOPP-B15:
  why: It lengthens a QT interval that is already long, which can set off a deadly rhythm.
  when: [{drugs: ["prolongs-qt:moderate", quinolones, macrolides, tricyclics, phenothiazines, lithium, digoxin, tizanidine, mirabegron], conditions: [long-qt]}]
STOPP-B16:
  why: From 85, a statin has no proven benefit for a frail person with no vessel disease.
  when: [{drugs: [statins], fromYears: 85, unlessConditions: [vascular-disease], ask: "Given overall health, is a statin still likely to help?"}]
STOPP-B17:
  why: With diseased arteries, long use of an NSAID raises the risk of a heart attack or stroke.
  when: [{drugs: [nsaids], conditions: [vascular-disease], forWeeks: 13}]
STOPP-B18:
  why: With diseased arteries, long use of an antipsychotic raises the risk of clots.
  when: [{drugs: [antipsychotics], conditions: [vascular-disease], forWeeks: 13}]
STOPP-B19:
  why: An NSAID or steroid makes the body hold fluid, undoing the water pill and worsening heart failure.
  when: [{drugs: [nsaids, corticosteroids], with: [loop-diuretics], conditions: [heart-failure]}]
STOPP-B20:
  why: With a severely narrowed aortic valve, lowering blood pressure can cause fainting.
  when: [{drugs: [antihypertensives], conditions: [aortic-stenosis], ask: "Is the narrowing severe, with symptoms?"}]
STOPP-B21:
  why: For long-term rate control in atrial fibrillation, digoxin is linked to more deaths than a beta blocker.
  when: [{drugs: [digoxin], conditions: [atrial-fibrillation], unlessDrugs: [beta-blockers, rate-slowing-calcium-blockers], forWeeks: 13}]

STOPP-C1:
  why: In the long run, more than 100 mg of aspirin a day adds bleeding and no protection.
  when: [{drugs: [aspirin], regular: true, aboveDaily: 100 mg}]
STOPP-C2:
  why: It adds to a risk of serious bleeding that is already high.
  when: [{drugs: [antiplatelets, anticoagulants], conditions: [bleeding-disorder]}, {drugs: [antiplatelets, anticoagulants], conditions: [gut-bleeding, brain-bleed], ask: "Was the bleed recent, or is it likely to return?"}]
STOPP-C3:
  why: Beyond 4 weeks after a stroke, the two together add bleeding and no protection.
  when: [{drugs: [aspirin], with: [clopidogrel], conditions: [stroke], unlessConditions: [coronary-stent], forWeeks: 4}]
STOPP-C4:
  why: In atrial fibrillation, an antiplatelet on top of a blood thinner adds only bleeding, unless there is a stent or a tight narrowing.
  when: [{drugs: [antiplatelets], with: &oral-anticoagulants [vitamin-k-antagonists, direct-anticoagulants], conditions: [atrial-fibrillation], unlessConditions: [coronary-stent]}]
STOPP-C5:
  why: When artery disease is stable, an antiplatelet on top of a blood thinner mostly adds bleeding.
  when: [{drugs: [antiplatelets], with: *oral-anticoagulants, conditions: [vascular-disease]}]
STOPP-C6:
  why: Newer medicines of its kind work as well and are safer for the blood cells.
  when: [{drugs: [ticlopidine]}]
STOPP-C7:
  why: In atrial fibrillation, an antiplatelet does not prevent strokes the way that a blood thinner does.
  when: [{drugs: [antiplatelets], conditions: [atrial-fibrillation], unlessDrugs: [anticoagulants]}]
STOPP-C8:
  why: After a first clot in a vein whose cause has passed, more than 6 months of treatment has no proven benefit.
  when: [{drugs: *oral-anticoagulants, conditions: [dvt], unlessConditions: &lasting-clot-risks [atrial-fibrillation, mechanical-valve, thrombophilia, cancer], ask: "Was it a first clot, and has treatment gone past 6 months?"}]
STOPP-C9:
  why: After a first clot in the lung whose cause has passed, more than a year of treatment has no proven benefit.
  when: [{drugs: *oral-anticoagulants, conditions: [pulmonary-embolism], unlessConditions: *lasting-clot-risks, ask: "Was it a first clot, and has treatment gone past 12 months?"}]
STOPP-C10:
  why: An NSAID with a blood thinner can cause major bleeding in the gut.
  when: [{drugs: [nsaids], with: *oral-anticoagulants}]
STOPP-C11:
  why: For atrial fibrillation, newer blood thinners are safer than warfarin for most people.
  when: [{drugs: [vitamin-k-antagonists], conditions: [atrial-fibrillation], unlessConditions: [mechanical-valve, mitral-stenosis, kidney-failure]}]
STOPP-C12:
  why: After a major bleed, an SSRI with a blood thinner makes another likelier.
  when: [{drugs: [ssris], with: *oral-anticoagulants, ask: "Has there ever been a major bleed?", settledBy: &bleeds [gut-bleeding, brain-bleed, active-bleeding]}]
STOPP-C13:
  why: Verapamil or diltiazem raises the level of dabigatran, and with it the risk of bleeding.
  when: [{drugs: [dabigatran], with: [rate-slowing-calcium-blockers]}]
STOPP-C14:
  why: The other medicine raises the blood thinner's level, and with it the risk of bleeding.
  when: [{drugs: [direct-anticoagulants], with: [amiodarone, carvedilol, cyclosporine, dronedarone, itraconazole, ketoconazole, macrolides, quinine, ranolazine, tamoxifen, ticagrelor, verapamil]}]
STOPP-C15:
  why: After a clot in a vein, sex hormones make another likelier.
  when: [{drugs: [estrogens, androgens], conditions: [blood-clots]}]
STOPP-C16:
  why: With no heart or vessel disease on record, daily aspirin has no proven benefit at this age.
  when: [{drugs: [aspirin], regular: true, unlessConditions: [vascular-disease, mechanical-valve]}]

STOPP-D1:
  why: A tricyclic antidepressant makes this condition worse.
  when: [{drugs: [tricyclics], conditions: [dementia, angle-closure-glaucoma, heart-block, bundle-branch-block, long-qt, enlarged-prostate, constipation, falls, urinary-retention, orthostatic-hypotension]}, {drugs: [tricyclics], conditions: [glaucoma], ask: &narrow-angle "Is the glaucoma the narrow-angle kind?"}]
STOPP-D2:
  why: For depression, a tricyclic has more side effects than an SSRI or SNRI.
  when: [{drugs: [tricyclics], conditions: [depression], ask: *tried-first}]
STOPP-D3:
  why: It raises blood pressure that may already be very high.
  when: [{drugs: [snris], conditions: [hypertension], ask: "Does blood pressure go above 180, or the lower number above 105?"}]
STOPP-D4:
  why: This antipsychotic can stop a weak flow of urine altogether.
  when: [{drugs: ["antipsychotics & anticholinergic:moderate", fluphenazine], conditions: [enlarged-prostate, urinary-retention]}]
STOPP-D5:
  why: In dementia, an antipsychotic left unchanged for months brings stiffness, decline and strokes.
  when: [{drugs: [antipsychotics], conditions: [dementia], ask: "Has the dose been reviewed in the last 3 months?"}]
STOPP-D6:
  why: An SSRI can drive low sodium lower.
  when: [{drugs: [ssris], ask: "Has sodium been under 130 mmol/L lately?", settledBy: [low-sodium]}]
STOPP-D7:
  why: An SSRI weakens clotting, so a bleed can return.
  when: [{drugs: [ssris], conditions: *bleeds}]
STOPP-D8:
  why: Past 4 weeks, a benzodiazepine mostly brings drowsiness, confusion and falls. It must be lowered slowly.
  when: [{drugs: [benzodiazepines], forWeeks: 4}]
STOPP-D9:
  why: A benzodiazepine has no proven benefit for agitation in dementia.
  when: [{drugs: [benzodiazepines], conditions: [dementia]}]
STOPP-D10:
  why: Used for sleep past 2 weeks, a benzodiazepine brings dependence, falls and crashes.
  when: [{drugs: [benzodiazepines], conditions: [insomnia], forWeeks: 2}]
STOPP-D11:
  why: Past 2 weeks, this sleeping pill raises the risk of falls and fractures.
  when: [{drugs: [z-drugs], forWeeks: 2}]
STOPP-D12:
  why: In Parkinson's or Lewy body dementia, it can cause severe stiffness.
  when: [{drugs: [antipsychotics & !clozapine & !quetiapine & !pimavanserin], conditions: [parkinson]}]
STOPP-D13:
  why: Treating an antipsychotic's side effects with an anticholinergic adds confusion and other harm.
  when: [{drugs: [benztropine, biperiden, orphenadrine, procyclidine, trihexyphenidyl], with: [antipsychotics]}]
STOPP-D14:
  why: A strong anticholinergic worsens memory and confusion.
  when: [{drugs: ["anticholinergic:strong"], conditions: [dementia, delirium]}]
STOPP-D15:
  why: In dementia, more than 12 weeks of an antipsychotic raises the risk of stroke and heart attack.
  when: [{drugs: [antipsychotics], conditions: [dementia], forWeeks: 12}]
STOPP-D16:
  why: As a sleep aid, an antipsychotic brings confusion, low blood pressure and falls.
  when: [{drugs: [antipsychotics], conditions: [insomnia], unlessConditions: [psychosis, bipolar, dementia]}]
STOPP-D17:
  why: It slows the heart further, which can cause heart block and fainting.
  when: [{drugs: &memory-drugs [donepezil, rivastigmine, galantamine, benzgalantamine], conditions: [bradycardia, fainting]}]
STOPP-D18:
  why: Both slow the pulse, which can cause fainting and falls.
  when: [{drugs: *memory-drugs, with: *slow-the-pulse}]
STOPP-D19:
  why: Memantine makes seizures likelier.
  when: [{drugs: [memantine], conditions: [epilepsy]}]
STOPP-D20:
  why: It has no proven benefit in dementia.
  when: [{drugs: [ginkgo, ginseng, modafinil, fish oil, rhodiola, creatine, theanine, phosphatidylserine, piracetam], conditions: [dementia]}]
STOPP-D21:
  why: For psychosis or behavior in dementia, safer medicines than a phenothiazine exist.
  when: [{drugs: [phenothiazines & antipsychotics & !prochlorperazine], conditions: [psychosis, dementia], ask: *tried-first}]
STOPP-D22:
  why: Parkinson's medicines do not help essential tremor.
  when: [{drugs: &dopamine-drugs [levodopa, dopamine-agonists & parkinson-drugs], conditions: [tremor], unlessConditions: [parkinson, restless-legs]}]
STOPP-D23:
  why: One medicine may be treating stiffness or shaking that the other causes.
  when: [{drugs: *dopamine-drugs, with: [antipsychotics & !clozapine & !quetiapine & !pimavanserin, metoclopramide, prochlorperazine], ask: "Did the symptoms begin after the other medicine was started?"}]
STOPP-D24:
  why: For allergy or itch, newer antihistamines are safer.
  when: [{drugs: [sedating-antihistamines], conditions: [hay-fever, hives, eczema]}]
STOPP-D25:
  why: As a sleep aid, a drowsy antihistamine has too many side effects at this age.
  when: [{drugs: [sedating-antihistamines], conditions: [insomnia]}]

STOPP-E1:
  why: With weak kidneys, 0.125 mg or more of digoxin a day can build up to a poisonous level.
  when: [{drugs: [digoxin], fromDaily: 125 mcg, <<: &under-30 {ask: "Is the eGFR under 30?", settledBy: [severe-kidney-disease]}}]
STOPP-E2:
  why: With weak kidneys, dabigatran builds up and causes bleeding.
  when: [{drugs: [dabigatran], <<: *under-30}]
STOPP-E3:
  why: In kidney failure, this blood thinner builds up and causes bleeding.
  when: [{drugs: [direct-anticoagulants & !dabigatran], ask: "Is the eGFR under 15?", settledBy: [kidney-failure]}]
STOPP-E4:
  why: An NSAID makes weak kidneys weaker.
  when: [{drugs: [nsaids], ask: "Is the eGFR under 50?", settledBy: [kidney-disease]}]
STOPP-E5:
  why: In kidney failure, colchicine builds up to a poisonous level.
  when: [{drugs: [colchicine], ask: "Is the eGFR under 10?", settledBy: [kidney-failure]}]
STOPP-E6:
  why: With weak kidneys, metformin can cause a dangerous buildup of acid in the blood.
  when: [{drugs: [metformin], <<: *under-30}]
STOPP-E7:
  why: With weak kidneys, it can raise potassium dangerously.
  when: [{drugs: [aldosterone-blockers], <<: *under-30}]
STOPP-E8:
  why: With weak kidneys, nitrofurantoin is more toxic.
  when: [{drugs: [nitrofurantoin], ask: "Is the eGFR under 45?", settledBy: [severe-kidney-disease]}]
STOPP-E9:
  why: It can make weak kidneys fail.
  when: [{drugs: [bisphosphonates], <<: *under-30}]
STOPP-E10:
  why: With weak kidneys, methotrexate builds up to a poisonous level.
  when: [{drugs: [methotrexate], <<: *under-30}]

STOPP-F1:
  why: This nausea medicine worsens Parkinson's symptoms.
  when: [{drugs: [prochlorperazine, metoclopramide], conditions: [parkinson]}]
STOPP-F2:
  why: A simple ulcer heals in 8 weeks, after which the dose can usually come down.
  when: [{drugs: [proton-pump-inhibitors], conditions: [peptic-ulcer], unlessConditions: [gut-bleeding], unlessDrugs: [nsaids, antiplatelets, anticoagulants, corticosteroids], ask: "Has it been at full dose for more than 8 weeks?"}]
STOPP-F3:
  why: It makes constipation worse, and another choice may not.
  when: [{drugs: ["anticholinergic:strong", iron-salts & metal-ion, opioids, verapamil, aluminum-salts & antacids], conditions: [constipation]}]
STOPP-F4:
  why: The gut absorbs no more from a higher dose of iron.
  when: [{drugs: [ferrous sulfate, ferrous fumarate], aboveDaily: 600 mg}, {drugs: [ferrous gluconate], aboveDaily: 1800 mg}]
STOPP-F5:
  why: With nothing to protect the stomach, a steroid can bring an ulcer back.
  when: [{drugs: [corticosteroids], conditions: [peptic-ulcer], unlessDrugs: [proton-pump-inhibitors]}]
STOPP-F6:
  why: With fragile vessels in the stomach, it can cause major bleeding.
  when: [{drugs: [antiplatelets, anticoagulants], conditions: [watermelon-stomach]}]
STOPP-F7:
  why: With trouble swallowing, an antipsychotic raises the risk of pneumonia from inhaled food.
  when: [{drugs: [antipsychotics], conditions: [swallowing-trouble]}]
STOPP-F8:
  why: As an appetite aid it is unproven, and it raises the risk of clots and death.
  when: [{drugs: [megestrol], unlessConditions: [breast-cancer, uterine-cancer]}]

STOPP-G1:
  why: As the only treatment for COPD, theophylline is riskier and weaker than an inhaler.
  when: [{drugs: [theophylline], conditions: [copd], unlessDrugs: [inhaled-anticholinergics, long-acting-beta-agonists, inhaled-corticosteroids]}]
STOPP-G2:
  why: For long-term control of COPD, an inhaled steroid has far fewer side effects than tablets.
  when: [{drugs: [corticosteroids], conditions: [copd], unlessDrugs: [inhaled-corticosteroids], forWeeks: 4}]
STOPP-G3:
  why: This inhaler can worsen narrow-angle glaucoma, or stop the flow of urine.
  when: [{drugs: &long-acting-antimuscarinics [inhaled-anticholinergics & !ipratropium], conditions: [angle-closure-glaucoma, enlarged-prostate, urinary-retention]}, {drugs: *long-acting-antimuscarinics, conditions: [glaucoma], ask: *narrow-angle}]
STOPP-G4:
  why: A benzodiazepine weakens breathing that is already failing.
  when: [{drugs: [benzodiazepines], conditions: [weak-breathing, copd], ask: "Is oxygen low, or carbon dioxide high?", settledBy: [weak-breathing]}]

STOPP-H1:
  why: With nothing to protect the stomach, an NSAID can bring back an ulcer or a bleed.
  when: [{drugs: [nsaids & !cox2-inhibitors], conditions: [peptic-ulcer], unlessDrugs: [proton-pump-inhibitors, h2-blockers]}]
STOPP-H2:
  why: An NSAID raises blood pressure that may already be very high.
  when: [{drugs: [nsaids], conditions: [hypertension], ask: "Is blood pressure often above 170, or the lower number above 100?"}]
STOPP-H3:
  why: For arthritis pain that lasts, acetaminophen is safer than months of an NSAID.
  when: [{drugs: [nsaids], conditions: [osteoarthritis], unlessDrugs: [acetaminophen], ask: "Has it been taken for over 3 months, without trying acetaminophen?"}]
STOPP-H4:
  why: As the only treatment for rheumatoid arthritis, months of a steroid do widespread harm.
  when: [{drugs: [corticosteroids], conditions: [rheumatoid-arthritis], unlessDrugs: [methotrexate, leflunomide, hydroxychloroquine, sulfasalazine, immune-biologics, jak-inhibitors], forWeeks: 13}]
STOPP-H5:
  why: For osteoarthritis, steroid tablets do more harm than good.
  when: [{drugs: [corticosteroids], routes: [oral], conditions: [osteoarthritis], unlessConditions: [autoimmune-disease], ask: "Is the steroid for the osteoarthritis?"}]
STOPP-H6:
  why: For gout that keeps returning, a medicine that lowers uric acid is safer than months of this.
  when: [{drugs: [nsaids, colchicine], conditions: [gout], unlessDrugs: [xanthine-oxidase-inhibitors], forWeeks: 13}]
STOPP-H7:
  why: An NSAID with a steroid makes stomach ulcers much likelier.
  when: [{drugs: [nsaids], with: [corticosteroids]}]
STOPP-H8:
  why: This tablet irritates the gullet and stomach, and can make the trouble there flare.
  when: [{drugs: [bisphosphonates], routes: [oral], conditions: [swallowing-trouble, gastritis, peptic-ulcer, barrett-esophagus]}, {drugs: [bisphosphonates], routes: [oral], conditions: [reflux], ask: "Has the reflux inflamed the gullet?"}]
STOPP-H9:
  why: In the long run, opioids do little for osteoarthritis and cause serious side effects.
  when: [{drugs: [opioids], conditions: [osteoarthritis], forWeeks: 13}]

STOPP-I1:
  why: This bladder medicine adds to confusion and agitation in dementia.
  when: [{drugs: [bladder-antimuscarinics], conditions: [dementia]}]
STOPP-I2:
  why: This bladder medicine can set off an attack of narrow-angle glaucoma.
  when: [{drugs: [bladder-antimuscarinics], conditions: [glaucoma], ask: *narrow-angle, settledBy: [angle-closure-glaucoma]}]
STOPP-I3:
  why: If the bladder empties poorly, this medicine can stop the flow of urine.
  when: [{drugs: [bladder-antimuscarinics], conditions: [enlarged-prostate], ask: "Does more than 200 mL stay in the bladder after urinating?", settledBy: [urinary-retention]}]
STOPP-I4:
  why: This bladder medicine makes constipation worse.
  when: [{drugs: [bladder-antimuscarinics], conditions: [constipation]}]
STOPP-I5:
  why: It drops blood pressure on standing, which can bring on another faint.
  when: [{drugs: [alpha-blockers & !silodosin], conditions: [orthostatic-hypotension, fainting]}]
STOPP-I6:
  why: Mirabegron raises blood pressure.
  when: [{drugs: [mirabegron], conditions: [hypertension], ask: "Is blood pressure very high or unsteady?"}]
STOPP-I7:
  why: Duloxetine does not treat an urgent bladder.
  when: [{drugs: [duloxetine], conditions: [overactive-bladder]}]
STOPP-I8:
  why: Bacteria in the urine that cause no symptoms need no antibiotic.
  when: [{drugs: [nitrofurantoin, fosfomycin], ask: &symptoms "Were there symptoms, or only a urine test result?"}, {drugs: [antibiotics], routes: [oral], conditions: [urinary-infections], ask: *symptoms}]

STOPP-J1:
  why: This long-acting diabetes tablet can cause low blood sugar that lasts for hours.
  when: [{drugs: [glyburide, chlorpropamide, glimepiride]}]
STOPP-J2:
  why: It makes the body hold fluid, which worsens heart failure.
  when: [{drugs: [glitazones], conditions: [heart-failure]}]
STOPP-J3:
  why: This beta blocker hides the warning signs of low blood sugar.
  when: [{drugs: [nonselective-beta-blockers], routes: [oral], conditions: [diabetes], ask: "Does blood sugar often drop low?", settledBy: [low-blood-sugar]}]
STOPP-J4:
  why: It lowers blood pressure that is already too low.
  when: [{drugs: [sglt2-inhibitors], conditions: [hypotension]}]
STOPP-J5:
  why: Estrogen can bring breast cancer back.
  when: [{drugs: [estrogens], conditions: [breast-cancer]}]
STOPP-J6:
  why: After a clot in a vein, estrogen makes another likelier.
  when: [{drugs: [estrogens], conditions: [blood-clots]}]
STOPP-J7:
  why: With diseased arteries, hormone therapy raises the risk of a heart attack or stroke.
  when: [{drugs: [estrogens], with: [progestins], sameProduct: true, conditions: [vascular-disease]}]
STOPP-J8:
  why: Estrogen without a progestin can cause cancer of the womb.
  when: [{drugs: [estrogens], unlessDrugs: [progestins, bazedoxifene], unlessConditions: [hysterectomy], sex: female, ask: "Is the womb still in place?"}]
STOPP-J9:
  why: For a thyroid that is only slightly slow, treatment has no proven benefit and can overshoot.
  when: [{drugs: [levothyroxine], ask: "Was it started for a TSH under 10 with a normal free T4?"}]
STOPP-J10:
  why: Used for bladder symptoms, it can lower sodium dangerously.
  when: [{drugs: [desmopressin, vasopressin], conditions: [incontinence, enlarged-prostate]}]

STOPP-K1:
  why: A benzodiazepine dulls alertness and balance, so more falls are likely.
  when: [{drugs: [benzodiazepines], conditions: [falls]}]
STOPP-K2:
  why: An antipsychotic can stiffen the walk, so more falls are likely.
  when: [{drugs: [antipsychotics], conditions: [falls]}]
STOPP-K3:
  why: It widens blood vessels, so pressure drops on standing and more falls are likely.
  when: [{drugs: [vasodilators, alpha-blockers, dihydropyridines, ras-blockers], conditions: [falls], ask: "Does blood pressure drop on standing?", settledBy: [orthostatic-hypotension]}]
STOPP-K4:
  why: This sleeping pill leaves people drowsy and unsteady, so more falls are likely.
  when: [{drugs: [z-drugs], conditions: [falls]}]
STOPP-K5:
  why: Seizure and nerve pain medicines upset balance, so more falls are likely.
  when: [{drugs: [antiseizure-drugs], conditions: [falls]}]
STOPP-K6:
  why: A drowsy antihistamine dulls alertness, so more falls are likely.
  when: [{drugs: [sedating-antihistamines], conditions: [falls]}]
STOPP-K7:
  why: An opioid dulls alertness, so more falls are likely.
  when: [{drugs: [opioids], conditions: [falls]}]
STOPP-K8:
  why: An antidepressant can dull alertness, so more falls are likely.
  when: [{drugs: [antidepressants], conditions: [falls]}]
STOPP-K9:
  why: Taken for blood pressure, it drops the pressure on standing, so more falls are likely.
  when: [{drugs: [doxazosin, prazosin, terazosin], conditions: [falls], unlessConditions: [enlarged-prostate]}]
STOPP-K10:
  why: Taken for the prostate, it drops blood pressure on standing, so more falls are likely.
  when: [{drugs: [tamsulosin, alfuzosin], conditions: [falls]}, {drugs: [doxazosin, prazosin, terazosin], conditions: [falls], andConditions: [enlarged-prostate]}]
STOPP-K11:
  why: It dulls alertness and drops blood pressure on standing, so more falls are likely.
  when: [{drugs: *central-agonists, conditions: [falls]}]
STOPP-K12:
  why: This bladder medicine can dull alertness, so more falls are likely.
  when: [{drugs: [bladder-antimuscarinics], conditions: [falls]}]

STOPP-L1:
  why: For mild pain, a strong opioid is the wrong first step.
  when: [{drugs: [opioids & !codeine], ask: "Is the pain mild, and were gentler medicines tried first?"}]
STOPP-L2:
  why: A daily opioid with no laxative often causes severe constipation.
  when: [{drugs: [opioids], regular: true, unlessDrugs: [laxatives, gut-opioid-blockers]}]
STOPP-L3:
  why: A long-acting opioid alone leaves nothing for sudden flares of pain.
  when: [{drugs: [opioids], release: extended, <<: &flares {ask: "Does pain break through, and is there something short-acting for it?"}}, {drugs: [opioids], routes: [transdermal], <<: *flares}]
STOPP-L4:
  why: A lidocaine patch has no proven benefit for osteoarthritis.
  when: [{drugs: [local-anesthetics], routes: [topical, transdermal], conditions: [osteoarthritis], unlessConditions: [neuropathy, shingles]}]
STOPP-L5:
  why: It has no proven benefit for pain that does not come from a nerve.
  when: [{drugs: [gabapentinoids], unlessConditions: [neuropathy, epilepsy, shingles, restless-legs, fibromyalgia], ask: "Is it for pain that is not nerve pain?"}]
STOPP-L6:
  why: With liver disease or poor nutrition, 3 g of acetaminophen a day can harm the liver.
  when: [{drugs: [acetaminophen], fromDaily: 3 g, conditions: [liver-disease, malnutrition]}]

STOPP-M1:
  why: Two or more anticholinergic medicines add up to confusion, constipation and falls.
  when: [{drugs: ["anticholinergic:moderate"], atLeast: 2}]
