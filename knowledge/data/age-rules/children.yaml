codeine-under-12:
  drugs: [codeine, tramadol, dihydrocodeine]
  underMonths: 144
  severity: major
  title: Not for children under 12
  why: Some children turn {a} into a dangerous amount of opioid, and it has stopped their breathing.
  watchFor: Unusual sleepiness, slow or noisy breathing. Call 911.
  source: FDA's 2017 safety communication on codeine and tramadol in children

codeine-under-18:
  drugs: [codeine, tramadol, dihydrocodeine]
  underMonths: 216
  severity: moderate
  title: Restricted under 18
  why: Under 18, {a} must not be used for a cough or after tonsil surgery, or with obesity, sleep apnea or lung disease.
  source: FDA's 2017 and 2018 safety communications on opioids in children

aspirin-under-19:
  drugs: [aspirin, bismuth subsalicylate, magnesium salicylate, salsalate]
  underMonths: 228
  severity: major
  title: Not for children or teenagers
  why: In a child or teenager with flu, chickenpox or another virus, {a} can cause Reye's syndrome, which harms the brain and liver.
  advice: Give it only if a doctor has prescribed it for this child.
  watchFor: Repeated vomiting, confusion or a change in behavior. Call 911.
  source: FDA's Reye's syndrome warning for salicylates

nsaids-under-6-months:
  drugs: [nsaids]
  underMonths: 6
  severity: major
  title: Not for babies under 6 months
  why: "{a} is not approved under 6 months, when the kidneys are still immature."
  source: FDA labeling of ibuprofen suspension

naproxen-under-12:
  drugs: [naproxen]
  underMonths: 144
  severity: moderate
  title: Only on a doctor's advice under 12
  why: Without a prescription, {a} is not for children under 12.
  source: FDA labeling of over-the-counter naproxen

acetaminophen-under-3-months:
  drugs: [acetaminophen]
  underMonths: 3
  severity: moderate
  title: Only on a doctor's advice under 3 months
  why: A fever in a baby under 3 months needs care at once, and {a} can hide it.
  source: American Academy of Pediatrics advice on fever in infants

hydrocodone-under-18:
  drugs: [hydrocodone]
  underMonths: 216
  severity: moderate
  title: Not for a cough under 18
  why: "{a} can slow a child's breathing, and under 18 it must not be used for a cough or cold."
  source: FDA's 2018 safety communication on opioid cough medicines

prochlorperazine-under-2:
  drugs: [prochlorperazine]
  underMonths: 24
  severity: major
  title: Not for children under 2
  why: "{a} can cause severe muscle spasms and drowsiness in young children."
  source: FDA labeling of prochlorperazine

phosphate-laxatives-under-2:
  drugs: [sodium phosphate]
  routes: [oral, rectal]
  underMonths: 24
  severity: major
  title: Not for children under 2
  why: As a laxative or enema, {a} can dangerously upset a young child's salts and kidneys.
  source: FDA's 2014 safety communication on sodium phosphate laxatives

store-remedies-under-6:
  drugs: [diphenhydramine, loperamide]
  underMonths: 72
  severity: moderate
  title: Only on a doctor's advice under 6
  why: Without a doctor's advice, {a} is not for children under 6.
  source: FDA labeling of the over-the-counter products

promethazine-under-2:
  drugs: [promethazine]
  underMonths: 24
  severity: major
  title: Not for children under 2
  why: "{a} has stopped the breathing of children under 2."
  source: FDA's boxed warning for promethazine

cough-and-cold-under-4:
  drugs: [decongestants, dextromethorphan, guaifenesin, sedating-antihistamines & !hydroxyzine & !cyproheptadine & !promethazine]
  underMonths: 48
  severity: major
  title: Not for children under 4
  why: Cough, cold and drowsy allergy medicines such as {a} have caused seizures, a racing heart and deaths in young children.
  advice: Give it only if a doctor has prescribed it for this child.
  source: FDA's advisory on cough and cold products under 2, and their labels, which say not under 4

benzonatate-under-10:
  drugs: [benzonatate]
  underMonths: 120
  severity: major
  title: Not for children under 10
  why: One or two capsules of {a} have killed young children.
  source: FDA's 2010 safety communication on benzonatate

numbing-gels-under-2:
  drugs: [benzocaine, "local-anesthetics"]
  routes: [mouth, oral]
  underMonths: 24
  severity: major
  title: Not for children under 2
  why: In the mouth of a baby, {a} can cause seizures or keep the blood from carrying oxygen.
  source: FDA's safety communications on benzocaine and viscous lidocaine for teething

antidiarrheals-under-2:
  drugs: [loperamide, diphenoxylate]
  underMonths: 24
  severity: major
  title: Not for children under 2
  why: "{a} can slow the breathing and upset the heart rhythm of a child this young."
  source: FDA labeling of loperamide

antidiarrheals-under-6:
  drugs: [diphenoxylate]
  underMonths: 72
  severity: major
  title: Not for children under 6
  why: "{a} has caused coma and stopped breathing in young children."
  source: FDA labeling of diphenoxylate with atropine

dicyclomine-under-6-months:
  drugs: [dicyclomine]
  underMonths: 6
  severity: major
  title: Not for babies under 6 months
  why: "{a} has caused stopped breathing and seizures in young babies."
  source: FDA labeling of dicyclomine

sulfa-under-2-months:
  drugs: [sulfa-antibiotics, nitrofurantoin]
  underMonths: 2
  severity: major
  title: Not for newborns
  why: In a newborn, {a} can cause severe jaundice or break down red blood cells.
  source: FDA labeling of sulfamethoxazole and nitrofurantoin

valproate-under-2:
  drugs: [valproate]
  underMonths: 24
  severity: major
  title: High risk under 2
  why: Children under 2 have the highest risk of fatal liver failure from {a}.
  source: FDA's boxed warning for valproate

linaclotide-under-2:
  drugs: [linaclotide]
  underMonths: 24
  severity: major
  title: Not for children under 2
  why: "{a} can cause dangerous dehydration in young children."
  source: FDA's boxed warning for linaclotide

plecanatide-under-6:
  drugs: [plecanatide, tenapanor]
  underMonths: 72
  severity: major
  title: Not for young children
  why: "{a} can cause dangerous dehydration in young children."
  source: FDA's boxed warnings for plecanatide and tenapanor

tetracyclines-under-8:
  drugs: [tetracyclines]
  underMonths: 96
  severity: moderate
  title: Seldom for children under 8
  why: "{a} can stain growing teeth for good. It is kept for serious infections, such as those from ticks."
  source: FDA labeling of tetracyclines

quinolones-under-18:
  drugs: [quinolones]
  underMonths: 216
  severity: moderate
  title: Seldom for children
  why: "{a} can cause joint and tendon problems in children, and is kept for when other antibiotics will not do."
  source: FDA labeling of quinolones

dopamine-blockers-under-18:
  drugs: [metoclopramide, prochlorperazine]
  underMonths: 216
  severity: moderate
  title: Seldom for children
  why: Children are more prone to muscle spasms and other movement disorders from {a}.
  source: FDA labeling of metoclopramide and prochlorperazine

sleeping-pills-under-18:
  drugs: [z-drugs, ketorolac, appetite-suppressants]
  underMonths: 204
  severity: moderate
  title: Not approved for children
  why: "{a} has not been shown to be safe in children."
  source: The drug's FDA labeling

antidepressants-under-25:
  drugs: [antidepressants]
  underMonths: 300
  severity: minor
  title: Watch mood closely
  why: Under age 25, {a} can bring on thoughts of suicide, mostly in the first months or after a dose change.
  advice: Keep the follow-up visits. Call or text 988 for any thought of self-harm.
  source: FDA's boxed warning for antidepressants
