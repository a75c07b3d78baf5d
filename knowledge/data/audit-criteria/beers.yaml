# The AGS Beers Criteria 2023 in our own words. They have no ids, so a key is the table's number and a name. The entries
# of table 2 that the drug alone decides are in age-rules/older-adults.yaml, where the safety check reads them too.

Beers-2-nitrofurantoin:
  why: Taken for months, it can damage the lungs, liver and nerves.
  when: [{drugs: [nitrofurantoin], forWeeks: 4}]
Beers-2-aspirin-prevention:
  why: With no heart or vessel disease on record, daily aspirin is likelier to cause serious bleeding at this age than to prevent a heart attack.
  when: [{drugs: [aspirin], regular: true, unlessConditions: [vascular-disease, mechanical-valve]}]
Beers-2-aspirin-dose:
  why: More than 325 mg of aspirin a day often causes ulcers and stomach bleeding.
  when: [{drugs: [aspirin], aboveDaily: 325 mg}]
Beers-2-warfarin:
  why: For atrial fibrillation or a clot, warfarin causes more bleeding in the brain than newer blood thinners. Staying on it can be right if it has long been steady.
  when: [{drugs: [warfarin], conditions: [atrial-fibrillation, blood-clots], unlessConditions: [mechanical-valve, mitral-stenosis, antiphospholipid-syndrome]}]
Beers-2-rivaroxaban:
  why: In long-term use for atrial fibrillation or a clot, it causes more serious bleeding at this age than apixaban.
  when: [{drugs: [rivaroxaban], conditions: [atrial-fibrillation, blood-clots]}, {drugs: [rivaroxaban], ask: "Is it for long-term treatment of atrial fibrillation or a clot?"}]
Beers-2-dipyridamole:
  why: The short-acting tablet drops blood pressure on standing, and other medicines work better.
  when: [{drugs: [dipyridamole], release: immediate, routes: [oral]}]
Beers-2-nifedipine:
  why: The short-acting form can drop blood pressure sharply and starve the heart of blood. This does not apply to extended-release tablets.
  when: [{drugs: [nifedipine], release: immediate}]
Beers-2-dronedarone:
  why: People with permanent atrial fibrillation or severe heart failure do worse on it.
  when: [{drugs: [dronedarone], ask: "Is the atrial fibrillation permanent, or is there severe heart failure?"}]
Beers-2-digoxin-dose:
  why: More than 0.125 mg of digoxin a day adds poisoning risk and no benefit.
  when: [{drugs: [digoxin], aboveDaily: 125 mcg}]
Beers-2-sliding-scale-insulin:
  why: Short-acting insulin alone, dosed by the meter reading, causes low blood sugar without better control.
  when: [{drugs: [mealtime-insulins], unlessDrugs: [long-acting-insulins, insulins & !mealtime-insulins], ask: "Is it dosed by a sliding scale, with no background insulin?"}]
Beers-2-proton-pump-inhibitors:
  why: Beyond 8 weeks it raises the risk of C. difficile infection, pneumonia and fractures, so it needs a lasting reason.
  when: [{drugs: [proton-pump-inhibitors], regular: true, forWeeks: 8, unlessDrugs: [nsaids, corticosteroids], unlessConditions: [barrett-esophagus]}]
Beers-2-nsaids-with-bleeding-risk:
  why: With a steroid or a blood thinner, even a short course of an NSAID can make the stomach bleed.
  when: [{drugs: [nsaids & !cox2-inhibitors], with: [corticosteroids, anticoagulants, antiplatelets], unlessDrugs: [proton-pump-inhibitors, misoprostol]}]

Beers-3-heart-failure:
  why: It can make the body hold fluid or weaken the heart, which worsens heart failure.
  when:
    - {drugs: [cilostazol, dronedarone, nsaids, glitazones], conditions: [heart-failure]}
    - {drugs: [quinidine], with: [dextromethorphan], sameProduct: true, conditions: [heart-failure]}
    - {drugs: [rate-slowing-calcium-blockers], conditions: [heart-failure], unlessConditions: [heart-failure-preserved]}
Beers-3-fainting:
  why: It slows the pulse or drops blood pressure on standing, which can bring on another faint.
  when: [{drugs: [chlorpromazine, olanzapine, donepezil, galantamine, rivastigmine, doxazosin, prazosin, terazosin, amitriptyline, clomipramine, doxepin, imipramine], conditions: [fainting]}]
Beers-3-delirium:
  why: It can set off delirium or deepen it.
  when: [{drugs: ["anticholinergic:strong", antipsychotics, benzodiazepines, corticosteroids, h2-blockers, z-drugs, opioids], conditions: [delirium]}]
Beers-3-dementia:
  why: It clouds thinking further in dementia. Antipsychotics also raise the risk of stroke and death.
  when: [{drugs: ["anticholinergic:strong", antipsychotics, benzodiazepines, z-drugs], conditions: [dementia]}]
Beers-3-falls:
  why: It upsets balance or alertness, which makes another fall or fracture likelier.
  when:
    - {drugs: ["anticholinergic:strong", ssris, snris, tricyclics, antipsychotics, benzodiazepines, z-drugs, opioids], conditions: [falls, fracture]}
    - {drugs: [antiseizure-drugs], conditions: [falls, fracture], unlessConditions: [epilepsy, bipolar]}
Beers-3-parkinson:
  why: It blocks dopamine, which worsens Parkinson's disease.
  when: [{drugs: [metoclopramide, prochlorperazine, promethazine, antipsychotics & !clozapine & !pimavanserin & !quetiapine], conditions: [parkinson]}]
Beers-3-ulcers:
  why: With nothing to protect the stomach, it can reopen an ulcer or start a new one.
  when: [{drugs: [aspirin, nsaids & !cox2-inhibitors], conditions: [peptic-ulcer], unlessDrugs: [proton-pump-inhibitors, misoprostol]}]
Beers-3-incontinence:
  why: In women, it makes leaking of urine worse or does nothing for it.
  when: [{drugs: [doxazosin, prazosin, terazosin, estrogens], routes: [oral, transdermal], conditions: [incontinence], sex: female}]
Beers-3-prostate:
  why: With an enlarged prostate, it can weaken the flow of urine or stop it.
  when: [{drugs: ["anticholinergic:strong & !bladder-antimuscarinics"], conditions: [enlarged-prostate]}, {drugs: ["anticholinergic:strong & !bladder-antimuscarinics"], conditions: [urinary-retention], sex: male}]

Beers-4-dabigatran:
  why: "Use with caution: in long-term use it causes more bleeding in the gut than warfarin or apixaban."
  when: [{drugs: [dabigatran]}]
Beers-4-prasugrel-ticagrelor:
  why: "Use with caution: it causes more serious bleeding than clopidogrel, above all from age 75."
  when: [{drugs: [prasugrel, ticagrelor]}]
Beers-4-low-sodium:
  why: "Use with caution: it can lower the sodium in the blood."
  when:
    - {drugs: &lower-sodium [mirtazapine, snris, ssris, tricyclics, carbamazepine, oxcarbazepine, antipsychotics, diuretics, tramadol], conditions: [low-sodium]}
    - {drugs: *lower-sodium, ask: "Has sodium been checked since it was started or its dose changed?"}
Beers-4-dextromethorphan-quinidine:
  why: "Use with caution: it does little for behavior in dementia, and adds falls and interactions."
  when: [{drugs: [quinidine], with: [dextromethorphan], sameProduct: true}]
Beers-4-trimethoprim:
  why: "Use with caution: together they can raise potassium dangerously when the kidneys are weak."
  when: [{drugs: [trimethoprim], with: [ras-blockers], ask: "Is kidney function reduced?", settledBy: [kidney-disease]}]
Beers-4-sglt2-inhibitors:
  why: "Use with caution: at this age it more often causes genital and urinary infections, and ketoacidosis."
  when: [{drugs: [sglt2-inhibitors]}]

Beers-5-potassium:
  why: With chronic kidney disease, these together can raise potassium dangerously.
  when: [{drugs: [ras-blockers], with: [ras-blockers, amiloride, triamterene], ask: "Is the eGFR under 60?", settledBy: [kidney-disease]}]
Beers-5-opioid-benzodiazepine:
  why: An opioid with a benzodiazepine can stop the breathing.
  when: [{drugs: [opioids], with: [benzodiazepines]}]
Beers-5-opioid-gabapentinoid:
  why: An opioid with gabapentin or pregabalin can cause deep sedation and slow the breathing.
  when: [{drugs: [opioids], with: [gabapentinoids]}]
Beers-5-anticholinergics:
  why: Anticholinergic effects add up, bringing confusion, memory loss and falls.
  when: [{drugs: ["anticholinergic:strong"], atLeast: 2}]
Beers-5-three-brain-drugs:
  why: Three or more medicines that act on the brain make falls and fractures much likelier.
  when: [{drugs: [antiseizure-drugs, tricyclics, ssris, snris, antipsychotics, benzodiazepines, z-drugs, opioids, muscle-relaxants], atLeast: 3}]
Beers-5-lithium-ras-blockers:
  why: The blood pressure medicine can push lithium to a poisonous level.
  when: [{drugs: [lithium], with: [ace-inhibitors, arbs]}]
Beers-5-lithium-loop-diuretics:
  why: The water pill can push lithium to a poisonous level.
  when: [{drugs: [lithium], with: [loop-diuretics]}]
Beers-5-alpha-blocker-loop-diuretic:
  why: In older women, the two together often cause leaking of urine.
  when: [{drugs: [doxazosin, prazosin, terazosin], with: [loop-diuretics], sex: female}]
Beers-5-phenytoin-trimethoprim:
  why: The antibiotic can push phenytoin to a poisonous level.
  when: [{drugs: [phenytoin], with: [trimethoprim]}]
Beers-5-theophylline-cimetidine:
  why: Cimetidine can push theophylline to a poisonous level.
  when: [{drugs: [theophylline], with: [cimetidine]}]
Beers-5-theophylline-ciprofloxacin:
  why: Ciprofloxacin can push theophylline to a poisonous level.
  when: [{drugs: [theophylline], with: [ciprofloxacin]}]
Beers-5-warfarin:
  why: This combination makes bleeding on warfarin likelier. If it is needed, the INR needs close watching.
  when: [{drugs: [warfarin], with: [amiodarone, ciprofloxacin, macrolides & !azithromycin, trimethoprim, ssris]}]

Beers-6-avoid-under-30:
  why: When the kidneys are this weak, it becomes unsafe or stops working, and is best avoided.
  when: [{drugs: [nitrofurantoin, amiloride, dabigatran, fondaparinux, spironolactone, triamterene, duloxetine, nsaids, salsalate, diflunisal, probenecid], ask: &under-30 "Is the creatinine clearance under 30 mL/min?", settledBy: [severe-kidney-disease]}]
Beers-6-reduce-under-30:
  why: When the kidneys are this weak it builds up, so it needs a lower dose or a change.
  when: [{drugs: [ciprofloxacin, trimethoprim, enoxaparin, tramadol, colchicine], ask: *under-30, settledBy: [severe-kidney-disease]}]
Beers-6-blood-thinners:
  why: Weak kidneys let it build up and cause bleeding. It needs a lower dose under 50 mL/min, and is avoided under 15.
  when: [{drugs: [edoxaban, rivaroxaban], ask: &under-50 "Is the creatinine clearance under 50 mL/min?", settledBy: [severe-kidney-disease]}]
Beers-6-h2-blockers:
  why: Weak kidneys let it build up and cause confusion, so it needs a lower dose.
  when: [{drugs: [cimetidine, famotidine, nizatidine], ask: *under-50, settledBy: [severe-kidney-disease]}]
Beers-6-gabapentinoids:
  why: Weak kidneys let it build up and cause drowsiness and falls, so it needs a lower dose.
  when: [{drugs: [gabapentinoids], ask: &under-60 "Is the creatinine clearance under 60 mL/min?", settledBy: [kidney-disease]}]
Beers-6-dofetilide:
  why: Weak kidneys let it build up and upset the heart rhythm. It needs a lower dose, and is avoided under 20 mL/min.
  when: [{drugs: [dofetilide], ask: *under-60, settledBy: [kidney-disease]}]
Beers-6-baclofen:
  why: Weak kidneys let it build up and cause severe confusion, so it is best avoided.
  when: [{drugs: [baclofen], ask: "Is the eGFR under 60?", settledBy: [kidney-disease]}]
Beers-6-levetiracetam:
  why: Weak kidneys let it build up and cause drowsiness or agitation, so it needs a lower dose.
  when: [{drugs: [levetiracetam], ask: "Is the creatinine clearance 80 mL/min or less?", settledBy: [kidney-disease]}]
