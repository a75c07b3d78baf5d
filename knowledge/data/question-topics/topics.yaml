# What people ask, most specific first. The patterns are explained in the schema, ask-sections.ts.

# Questions that no label answers.
price or supply:
  overrides: true
  by: pharmacist
  asks:
    - price|prices|cost|costs|cheap\w*|expensive|afford|insurance|copay|coupon|medicare|medicaid|covered by
    - buy|purchase|refills?|called in|shortage|recall|recalled|off the market|discontinued by|manufacturer|made by|who makes|pronounce
    - (drug|urine|toxicology) (test|tests|screen|screening)|get high|snort|smoke DRUG|(inject|smoke) .. $pill
    - dogs?|cats?|puppy|kitten|pets?|horse

judgment:
  overrides: true
  by: pharmacist
  asks:
    - (should|can|could|may|do) (i|we|he|she) (need to |have to |just )?(increase|raise|up|lower|reduce|decrease|change|adjust|switch|halve)
    - ^(?!.*(miss|forg)).*(can|could|should|to) (i )?double
    - switch\w*|instead of|in place of|alternatives?|substitute for|replace\w*|besides|other than|equivalent|convert\w*
    - (which|what) .. (better|best|stronger|safer|safest|strongest) (for|than|DRUG)|(better|stronger|safer|worse) than|which is (better|best|stronger|safer)
    - (not|stopped|stops|never|no longer) (seem to |seem to be )?(work|working|help|helping)
    - ^do i have (?!to )|what is wrong|diagnos\w*|inr|a1c|tsh|lab results?|blood (test|work) (shows?|results?)
    - what (else )?(can|should|could) (i|you|we) $take for
    - (what|which) (other )?($medicine|CLASS) (can|could|may|will|do|does|should|is|are|that)? ?(i |we |you )?(cause|causes|treat|treats|help|helps|take for)
    - (miss|missed|skipped|forgot|been off|without) .. (([2-9]|\d\d|two|three|four|five|few|several|couple|couple of) ($pill|doses|days|nights|weeks|shots)|a week)
    - surgery|operation|colonoscopy|anesthesia|dental (work|procedure)|tooth (pulled|extraction)

missed dose:
  overrides: true
  asks:
    - (miss|missed|missing|skip|skipped|skipping|forgot|forget|forgotten|forgetting)
    - (did not|have not) (take|taken)|late (taking|with|for)|(hours?|days?) late
  words: remember remembered realized accidentally double make catch instead wait late dinner breakfast lunch bed bedtime usual
  exact: true
  notes: [missedDose]
  places:
    - sections: &patient-first [spl_medguide, spl_patient_package_insert, patient_medication_information, information_for_patients, dosage_and_administration]
      says: miss(ed|es)? (a|one|your|the|their|any)?\s?(\w+ )?(dose|pill|tablet|injection)|dose (of .{1,40} )?is (missed|not taken)|forg[eo]t to (take|use|apply|change)
      prefer: [as soon as|skip|next, ^if]
      unless: do not (miss|skip)|without missing|not to miss
  lead: 'On a missed dose, the label for {drug} says:'
  closing: Do not take two doses at once unless the label or a pharmacist says to.

extra dose:
  overrides: true
  by: pharmacist
  asks:
    - (took|taken|gave|given|had) .. (double|twice|extra|too (much|many)|two doses|wrong)
    - SYMPTOM (right |soon |just )?after .. (another|again|retake)
    - doubled|(accidentally|mistakenly) (took|gave)|(took|gave) .. by (mistake|accident)

overdose:
  asks:
    - overdos\w*|over dose|od on|poisoning|toxicity
    - (happens?|if) .. (too (much|many)|double (dose|does|the dose)|extra (dose|$pill))
  symptoms: [overdose, extra-dose]
  words: signs symptoms sign
  notes: [overdose]
  places:
    - sections: [overdosage]
      says: overdos|symptom|sign|manifest|ingest
      prefer: [symptom|signs|manifest|characterized|expected|result in|lead to|cause, includ]
      unless: \b(mice|rats|dogs|animals?|LD ?50)\b|dialy
    - sections: [keep_out_of_reach_of_children, warnings, spl_medguide, spl_patient_package_insert]
      says: in case of (accidental )?overdose|take too much
  lead: 'On an overdose, the label for {drug} says:'
  closing: If anyone has taken too much, call Poison Help now at 1-800-222-1222, even if they feel well.

breastfeeding:
  asks: [$states-lactation, breast FOOD|FOOD supply]
  words: baby newborn infant milk pass passes affect harm hurt
  notes: [breastfeeding]
  places:
    - sections: [pregnancy_or_breast_feeding]
    - sections: [lactation, nursing_mothers, spl_medguide, spl_patient_package_insert, use_in_specific_populations]
      says: (human|breast) ?milk|breast-?fe|nursing
      prefer: [not recommended|advise|should|present in|passes|excreted]
      unless: \b(rats?|mice)\b|developmental and health benefits
  lead: 'On breastfeeding, the label for {drug} says:'

pregnancy:
  asks: [$states-pregnancy]
  words: baby affect harm hurt second third early found stop continue cause
  notes: [pregnancy]
  places:
    - sections: [pregnancy_or_breast_feeding]
    - sections: [boxed_warning, contraindications, pregnancy, teratogenic_effects, spl_medguide, use_in_specific_populations]
      says: pregnan|fetal|unborn
      prefer: [can cause|may cause|contraindicated|discontinue|should (not )?be used|have not (identified|established|reported)|insufficient]
      unless: \b(rats?|mice|rabbits?)\b|registry|background risk|general population
  lead: 'On pregnancy, the label for {drug} says:'

containing:
  by: containing
  asks: ['DRUG (contain|contains|have|has|include|includes) (any )?DRUG']

contained in:
  by: contained
  asks: [is there (any )?DRUG in DRUG]

other names:
  by: names
  asks: ['(generic|brand|trade|other|another|common) names?|(is|what is) the generic (for|of)|DRUG (a )?generic for|also (called|known as)']

sameness:
  by: sameness
  asks:
    - DRUG .. (same(?! (time|day))|generic|brand|another name) .. DRUG
    - DRUG (and|or) DRUG .. (same(?! (time|day))|different)
    - difference .. DRUG .. DRUG|DRUG versus DRUG|^is DRUG (an? |just )?DRUG$
  words: between name thing

length of use:
  asks:
    - how (long|many (days|weeks|months|years)) (can|should|do|does|will|must|may|to|is it (safe|ok) to)( (i|you|one|we|someone|a person))?( (safely|need to|have to))? ($take|be on|stay on|keep taking|continue)
    - how long .. DRUG be (taken|used)
    - $may .. $take .. (forever|for life|for years|indefinitely|every (day|night))
  words: row straight
  exact: true
  dosing: true
  notes: [dose, howToTake, stopping, warnings]
  noteSays: (more|longer) than \d+ (days|weeks|months)|for (up to )?\d+( to \d+)? (days|weeks|months)|for life|long.term|short.term|shortest
  places:
    - sections: [dosage_and_administration, stop_use, indications_and_usage, spl_medguide]
      says: (more|longer) than \d+ (days|weeks|months)|duration of (treatment|therapy|use).{0,80}(days|weeks|months|years|not)|shortest (\w+ )?(duration|time)|short-term (use|treatment|relief)
      unless: pediatric|mg/kg
  lead: 'On how long to use it, the label for {drug} says:'
  closing: For a prescription, the prescriber decides how long.

named food:
  by: food
  asks: [FOOD]
  words: &food-words eat eating ate drink drinking drank drinks glass cup avoid mix mixing interact interacts interaction interactions interfere interferes affect affects effect effects dangerous harmful together soon long wait party dinner weekend wedding okay allowed side consume

interaction:
  by: check
  asks:
    - (?<!foods? (that |can |will )?)(interact\w*|interfer\w*)|react with|reacts with|clash\w*|compatible|conflict\w*
    - (DRUG|CLASS|MINE) .. (with|and|plus|while|when|if|after|before|on|or) .. (DRUG|CLASS|MINE)
    - together|mix|mixed|mixing|combine|combined|combining|combination|at the same time|on top of|alternate|alternating
    - (DRUG|CLASS) (DRUG|CLASS)|(DRUG|CLASS) .. ($causes|cancel|cancels|stop|stops) .. (DRUG|CLASS|MINE)
    - ($medicine|supplements|what) .. (avoid|not (to )?take|not be taken|not (to )?use) .. (DRUG|MINE)
  words: between dangerous harmful bad allowed problem problems issue issues risk risks apart wait long soon same supplements vitamins side effects along less effective work working
  notes: [interactions]
  places:
    - sections: [ask_doctor_or_pharmacist, do_not_use]
      says: drug|taking|product|medic
      quotes: 2
    - sections: [drug_interactions]
      says: avoid|increas|decreas|reduc|risk|monitor|should not|contraindicated|caution
      unless: \bno (\w+ ){0,3}(effect|interaction)|did not|in vitro|table \d
      quotes: 3
  lead: 'Among its warnings about other medicines, the label for {drug} says:'
  tool: interactions

stopping:
  asks:
    - (stop|stopping|stopped|quit|quitting|discontinue|discontinuing|discontinuation of) (taking |using |use of |my |the |off )*(DRUG|it|CLASS)
    - (come|coming|get|getting|go|going|wean|weaning|taper|tapering) (myself |yourself )?off|wean\w*|taper\w*|cold turkey|withdrawals?
    - DRUG .. (be stopped|stop taking|stop suddenly)|(can|should|to) (i |you )?(just )?stop$
    - how .. (lower|reduce|decrease) .. $dose
  symptoms: [withdrawal]
  words: suddenly abruptly slowly gradually danger dangerous results result effects side symptoms cause causes condition stable long own
  notes: [stopping]
  places:
    - sections: [spl_medguide, spl_patient_package_insert, boxed_warning, dosage_and_administration, information_for_patients, warnings_and_cautions, warnings, precautions, dependence]
      says: (do not|not to|never) (suddenly |abruptly )?(stop|discontinue)|(abrupt|sudden|rapid|premature)\w* (\w+ )?(discontinu|withdraw|cessation|stop)|(discontinu|withdraw|stopp)\w* (\w+ ){0,4}(abruptly|gradually|suddenly)|gradual\w* (\w+ ){0,2}(taper|reduc|withdraw|discontinu)|taper
      prefer: [gradual|taper|slowly, do not|avoid|should|warn|advise, withdrawal symptom|worse|exacerb|risk|cause]
      unless: neonat|thyrotox|steroid (dos|therap|taper)|breast|nursing|clonidine|without taper|convert|switch
  lead: 'On stopping, the label for {drug} says:'
  closing: Talk to the prescriber before you stop a prescription.

dependence:
  asks:
    - addict\w*|habit forming|dependence|dependency|dependent on|hooked
    - controlled (substance|drug)|(what|which) schedule|schedule (drug|\d|ii|iii|iv)|DRUG a (narcotic|controlled)
  symptoms: [dependence]
  words: become cause causes substance
  notes: [warnings, stopping]
  noteSays: addict|depend|habit
  places:
    - sections: [controlled_substance, spl_medguide, boxed_warning, drug_abuse_and_dependence, dependence]
      says: controlled substance|schedule [IVC]|addiction|habit.forming|physical dependence
  lead: 'On dependence, the label for {drug} says:'

storage:
  asks:
    - store|stored|storing|storage|refrigerat\w*|fridge|freez\w*|frozen|temperature|left .. (out|car|sun|heat)|(keep|kept) .. (cold|cool|bathroom)
  words: long stay kept temperature opened opening open
  exact: true
  notes: [storage]
  places:
    - sections: [storage_and_handling, how_supplied, spl_medguide, spl_patient_package_insert, other_safety_information, spl_unclassified_section]
      says: store[d]? (\w+ ){0,6}(at|between|in|below)|refrigerat
      prefer: ['°|degrees|temperature']
  lead: 'On storage, the label for {drug} says:'

shelf life:
  asks: [expir\w*|out of date|shelf life|(stay|stays|still) good|go bad|good .. (after|once) open\w*]
  words: long opened opening last
  exact: true
  places:
    - sections: [storage_and_handling, how_supplied, spl_medguide, spl_patient_package_insert, instructions_for_use, dosage_and_administration]
      says: (discard|throw away|use within|may be stored).{0,80}\d+ (days|weeks|months)|(do not use|throw away).{0,60}(expir|out of date)
  lead: 'On how long it keeps, the label for {drug} says:'

disposal:
  asks: [dispos\w*|get rid of|throw (away|out)|flush\w* .. toilet]
  words: unused leftover left
  places:
    - sections: [spl_medguide, information_for_patients, spl_patient_package_insert, how_supplied, storage_and_handling, dosage_and_administration]
      says: take-?back|dispose of (\w+ ){0,3}(unused|expired|used)|flush.{0,40}toilet|sharps
  lead: 'On disposal, the label for {drug} says:'

crushing:
  asks: [crush\w*|chew|chewed|chewing|split\w*|(cut|cutting|break|breaking|broken) .. (half|two|DRUG|$pill)|DRUG .. (cut|broken)|open .. capsules?|dissolve\w*|sprinkle\w*|swallow\w* .. whole]
  words: half swallow swallowing hard trouble applesauce water
  exact: true
  notes: [howToTake]
  noteSays: &crushing crush|chew(?!able)|split|whole\b|sprinkle|(cut|break|broken|divide).{0,30}(half|tablet)
  places:
    - sections: &directions [dosage_and_administration, spl_medguide, spl_patient_package_insert, information_for_patients]
      says: *crushing
      prefer: [swallow, do not|should not|may be|can be]
      unless: whole blood|as a whole
  lead: 'The label for {drug} says:'

foods to avoid:
  asks:
    - (foods?|eat|diet|fruits?) .. (interact\w*|interfer\w*|avoid|restrict\w*|stay away)|(avoid|not) (eat|eating)|(avoid|what|which|any) .. foods|diet|dietary
  words: *food-words
  notes: [food]
  places:
    - sections: [spl_medguide, spl_patient_package_insert, information_for_patients, drug_interactions, dosage_and_administration]
      says: grapefruit|dairy|leafy|tyramine|salt substitute|(avoid|certain) foods|foods (that|such|high|rich)
    - &with-food
      sections: *directions
      says: with or without (food|meals|a meal)|(take|taken|given?|administer|administered)\b.{0,90}(with (food|meals?|a meal|milk|breakfast|the \w+ meal)|empty stomach|(before|after) (a |the |each )?(meals?|eating|breakfast|food))|without regard to (food|meals)
      disputed: [with or without food, '(take|taken|mg|daily|day),? (\w+ ){0,3}with (food|the evening meal)']
      prefer: ['^\D*$']
      unless: &for-children pediatric|children|infant|mg/kg|nasogastric
  lead: 'On food, the label for {drug} says:'

with food:
  asks:
    - (with|without|before|after|between) (a |my |the )?(food|meals?|eating|breakfast|lunch|dinner|i eat|you eat)|empty stomach|full stomach
    - (need|have) to eat|(can|should|do) i eat
  words: long soon wait
  exact: true
  notes: [food, howToTake]
  noteSays: food|meal|stomach|\beat|breakfast
  places: [*with-food]
  lead: 'On taking it with food, the label for {drug} says:'
  tool: schedule

driving:
  asks: [drive|driving|operate machinery]
  words: car work affect
  notes: [warnings, sideEffects, alcohol, howToTake]
  noteSays: driv
  places:
    - sections: [when_using, spl_medguide, spl_patient_package_insert, information_for_patients, warnings_and_cautions, warnings, precautions]
      says: driv(e|ing)\b
      prefer: [do not|should not|caution|careful|until, '^.{0,30}driv']
  lead: 'On driving, the label for {drug} says:'

time in the body:
  asks:
    - (stay|stays|remain|remains|last|lasts|be|is) in .. $body|(out of|leave|leaves|clear|clears|exit) .. $body|half ?life
  words: long completely
  notes: [onset]
  noteSays: half-life|leaves? the body|stays? in
  places:
    - sections: [pharmacokinetics, clinical_pharmacology]
      says: half-? ?li(fe|ves).{0,140}\d.{0,30}(hours?|hrs?|days?|minutes|weeks?)|\d.{0,12}(hours?|days?) .{0,30}half-li
      prefer: [elimination|terminal, healthy|normal|approximately|about]
      unless: &special-groups impair|cirrho|dialysis|elderly|pediatric|children|neonat|infant|\b(rats?|dogs?)\b|co-?administ|concomitant|poor metab|table \d|figure \d
  lead: 'The label for {drug} gives its half-life, the time in which the amount in the body falls by half:'
  closing: Most of a medicine is gone after about five half-lives. That can take longer with age or with kidney or liver disease.

onset:
  asks:
    - how (long|soon|fast|quickly|quick|many (days|weeks|hours)) .. (work|works|working|kick in|kicks in|effect|effective|help|helps|act|acts|feel better|results?|difference|relief)
    - when .. (start|starts|begin|begins) (to work|working|helping|to help)|when .. (kick in|take effect|feel better)|onset|kick in
  words: see full long
  exact: true
  notes: [onset]
  places:
    - sections: [spl_medguide, spl_patient_package_insert, information_for_patients, pharmacodynamics, clinical_pharmacology, dosage_and_administration]
      says: onset of (\w+ ){0,2}(action|effect|activity|diuresis|analgesia|relief).{0,120}(minutes?|hours?|days?|weeks?)|(may|can) take .{0,50}(days|weeks|months).{0,60}(effect|work|feel|improve|benefit)|(effect|response|improvement|relief)s? .{0,50}(within|as early as) .{0,20}(minutes|hours?|days|weeks)
      unless: *special-groups
  lead: 'On how soon it works, the label for {drug} says:'

peak:
  asks: [peaks?|(when|how (long|fast|soon|quickly)) .. absorbed]
  words: reach blood concentration
  exact: true
  places:
    - sections: [pharmacokinetics, clinical_pharmacology]
      says: (peak|maxim\w+) (\w+ ){0,2}(concentration|level|effect)s?.{0,120}\d.{0,20}(hours?|minutes)
      unless: *special-groups
  lead: 'On when its level is highest, the label for {drug} says:'

way out of the body:
  asks: [metaboli(s|z)\w*|excreted|excretion|eliminated|elimination|broken down|processed]
  words: liver kidneys
  places:
    - sections: [pharmacokinetics, clinical_pharmacology]
      says: metaboli[sz]ed|excreted|eliminated
      prefer: [primarily|mainly|extensively|predominantly|entirely|unchanged]
      unless: *special-groups
      quotes: 2
  lead: 'On how the body clears it, the label for {drug} says:'

checkups:
  asks: [monitor\w*|(blood|lab) (tests?|work)|what (tests|labs)|(tests|labs) .. (need|needed|required)]
  words: required regular checked check
  notes: [warnings, howToTake]
  noteSays: blood tests?|checks? your|monitor
  places:
    - sections: [laboratory_tests, spl_medguide, warnings_and_cautions, dosage_and_administration, precautions]
      says: blood tests|(monitor|obtain|measure|check) .{0,80}(periodic|regular|baseline|prior to|before|every \d)|periodic(ally)? (\w+ )?(monitor|determin|test)
      quotes: 2
  lead: 'On checkups, the label for {drug} says:'

length of effect:
  asks: ['how long .. (last|lasts|good for|wear off|wears off)', when .. wears? off]
  words: effect effects
  loose: true
  exact: true
  notes: [onset]
  noteSays: \blasts?\b|wears? off
  places:
    - sections: [pharmacodynamics, clinical_pharmacology, description]
      says: (duration of (\w+ ){0,2}(action|effect|activity)|effects? (\w+ ){0,3}(lasts?|persists?)).{0,100}\d.{0,20}(hours?|days?)
      unless: *special-groups
  lead: 'On how long it acts, the label for {drug} says:'

strengths:
  asks:
    - (come|comes|available|supplied|sold) in|strengths|what strength|what sizes? .. (bottle|$pill|DRUG come)|$dose .. available
    - how (many|much) ($unit|DRUG) (is |are )?in|^DRUG $unit$|what .. ($unit) .. (for|of|is|are) DRUG$
  words: size sizes bottle different
  exact: true
  places:
    - sections: [dosage_forms_and_strengths, active_ingredient]
      says: \d\s?(mg|mcg|g|%|units|mEq|mL)
      opening: 700
    - sections: [description, how_supplied]
      says: (each .{0,90}contain|contain|available|supplied).{0,120}\d\s?(mg|mcg|g|%|units|mEq)
      fromMatch: true
  lead: 'The label for {drug} lists these strengths:'
  closing: Other makers may sell other strengths.

highest dose:
  asks:
    - max|maximum|highest|(high|large|largest|strongest) $dose|upper limit|limit|the most .. $take|most DRUG|too (much|many|high)|how (much|many) .. (safely|in (a|one|24) (day|hours)|(a|per) day|at (once|a time|one time))
    - (can|may) (i|you) $take $amount (DRUG|$pill|$unit|of)|$take (more|another|extra)
  words: amount allowed recommended
  exact: true
  dosing: true
  notes: [dose]
  noteSays: maximum|more than|exceed|at most|the most|up to|highest|limit
  places:
    - sections: [dosage_and_administration]
      says: (maximum|not (to )?exceed|not (take|use) more than|no more than).{0,70}\d
      unless: &not-usual ^.{0,40}(pediatric|renal|hepatic|creatinine|dialysis|clean|wash|prim(e|ing))|\* (For|Dos)
      opening: 900
  otherwise: dose
  instead: The app found no highest dose to quote, so here is the usual one. Do not go above what was prescribed or what the package says.
  lead: 'On the highest dose, the label for {drug} says:'
  closing: &own-directions Your own dose may differ. Follow your prescription or package, and ask a pharmacist if it is unclear.

time of day:
  asks:
    - (what|which|best|right|good) time|time of (the )?day|(morning|night|evening|bedtime|am) or .. (morning|night|evening|bedtime|pm)
    - when (to|should (i|you|one)|do (i|you)|can i|am i supposed to|is (it )?best to) $take|when .. DRUG be (taken|given|used)|DRUG when to $take
    - $take .. (at night|in the morning|at bedtime|before bed|in the evening)
  words: bed bedtime matter
  exact: true
  dosing: true
  notes: [howToTake, dose, food]
  noteSays: morning|evening|bedtime|night|time of (the )?day|same time|any time|breakfast|before (a |each )?meal
  places:
    - sections: *directions
      says: (in the|each|every) (morning|evening)|at bedtime|any time of|same time (each|every)|before (breakfast|bed|going to bed)|evening meal
      prefer: ['^\D*$']
      unless: *for-children
  otherwise: how to take
  instead: The app found no set time of day for it. This is how it is taken.
  lead: 'On when to take it, the label for {drug} says:'
  tool: schedule

how often:
  asks: [how (often|frequently)|how many times|how (far|many hours|long) .. (apart|between)|(once|twice|times) (a|per) day or|every how|how soon .. (again|another)]
  words: wait
  exact: true
  dosing: true
  notes: [dose, howToTake]
  noteSays: once|twice|times (a|per|daily)|every (\d|day|morning|night)|daily|a day
  places:
    - sections: [dosage_and_administration]
      says: (once|twice|times|tablets?|capsules?)[ -](a[ -]day|daily|per day|a week|weekly)|every \d.{0,12}(hours|minutes|days|weeks)|divided doses
      unless: *not-usual
      opening: 900
  otherwise: dose
  lead: 'On how often to take it, the label for {drug} says:'
  closing: *own-directions
  tool: schedule

long use:
  asks: ['long ?term|(for|over) (many )?years|prolonged']
  words: effects effect side risks risk dangers cause causes harm
  notes: [warnings, sideEffects]
  noteSays: long.term|for (more than )?a year|years|long time|long use
  places:
    - sections: [warnings_and_cautions, warnings, spl_medguide, precautions]
      says: long.?term (\w+ ){0,3}(use|therapy|treatment)|prolonged (use|therapy|treatment)|chronic (use|therapy)
      prefer: [may|can|risk]
      unless: \b(rats?|mice)\b|trial|pregnan|pediatric
      quotes: 2
  lead: 'On long use, the label for {drug} says:'

common side effects:
  asks:
    - ^(?!.*(SYMPTOM|CONDITION)).*(side (effects?|affects?)|adverse (effects?|reactions?|events?))
    - what .. expect|^(?!.*(SYMPTOM|CONDITION)).*((bad|negative|ill|unwanted|harmful) effects|what are the effects of|reactions? (to|from) DRUG|what (problems|symptoms) .. cause)
  words: most possible potential list watch look expect know
  notes: [sideEffects]
  places:
    - sections: [spl_medguide, spl_patient_package_insert, adverse_reactions]
      says: (most )?(common|frequent)(ly)? (\w+ ){0,3}(side effects|adverse|reactions)|(side effects|adverse \w+) (\w+ ){0,3}most (common|frequent)
      prefer: ['include|are\b|were\b']
      unless: discontinu|withdraw|less (common|frequent)|table \d|pediatric|children
    - sections: [when_using, stop_use]
      quotes: 2
    - sections: [adverse_reactions]
      says: nausea|headache|dizz|rash|burning|irritation|diarrhea|drows
      unless: table \d|placebo
      quotes: 2
  lead: 'On side effects, the label for {drug} says:'
  closing: Tell the prescriber or a pharmacist about any effect that is severe or does not go away.
  tool: side-effects

dose:
  asks:
    - how (much|many)(?! .. (cost|water))|what $dose|(is|are) .. $amount $unit .. (ok|safe|normal|high|low|lot|enough)
    - (normal|usual|typical|recommended|standard|safe|right|correct|starting|start|average|daily|adult|lowest|low|minimum|proper|effective|therapeutic|what is the) ($dose|amount)
    - (normal|usual|lowest|right|correct|starting|recommended|daily) does
    - ^(DRUG )?$dose( (of|for) DRUG)?$|DRUG $dose|$dose (of|for) DRUG
  words: amount treat recommended lowest smallest minimum standard average
  exact: true
  dosing: true
  notes: [dose]
  places:
    - sections: [dosage_and_administration]
      says: (\d|one|two)\s?(mg|mcg|g\b|grams?|units|mEq|mL|tablets?|capsules?|caplets?|softgels?|drops?|sprays?|inhalations?|puffs?|teaspoon|tablespoon).{0,80}(daily|day|once|twice|times|every|bedtime|week|dose\b|maximum)|(dose|dosage|dosing)( \w+){0,5}:? \d[\d.,]*( to [\d.,]+)? ?(mg|mcg|g\b|units)|apply
      unless: *not-usual
      opening: 900
  lead: 'The dose depends on what it is taken for. The label for {drug} says:'
  closing: *own-directions

how to take:
  asks:
    - how (to|do (i|you|we)|should (i|you|one|we)|can i|am i supposed to) (\w+ ){0,2}($take|put|insert|instill)
    - how (is|should|are) DRUG .. (taken|given|used|administered|applied|injected)|directions|instructions|(best|right|proper|correct) way to $take
    - where .. (inject|apply|put|place)
  words: self prep prepare correctly site
  exact: true
  dosing: true
  notes: [howToTake, dose]
  places:
    - sections: [dosage_and_administration, spl_medguide, spl_patient_package_insert, information_for_patients]
      says: (take|taken|swallow|administer|administered|apply|applied|inject|injected|instill|dissolve)\b.{0,90}(food|meal|water|daily|a day|hours|whole|skin|affected|thigh|abdomen|tongue|eye)
      prefer: [^(take|swallow|apply|inject|administer|instill)]
      unless: pediatric|\d ?mg|surgery|nasogastric|miss|too much|do not take|tell your|renal|side effect
      quotes: 2
  otherwise: dose
  lead: 'On how to use it, the label for {drug} says:'
  closing: *own-directions

appearance:
  asks: ['looks? like|what (color|colour|shape)|(color|colour|shape) (of|is)|imprint\w*|markings?|appearance']
  exact: true
  places:
    - sections: [dosage_forms_and_strengths, how_supplied]
      says: &looks (white|yellow|blue|pink|orange|green|red|brown|peach|purple|gray|round|oval|oblong|clear|colorless)\b.{0,120}(tablet|capsule|debossed|imprint|engraved|solution|suspension)|debossed|imprinted
      opening: 900
    - sections: [how_supplied, description]
      says: *looks
      unless: crystalline|soluble|inactive
      prefer: [debossed|imprint|engraved]
  lead: 'The label for {drug} describes one maker’s product:'
  closing: The same medicine from another maker looks different. If a pill does not look as you expect, ask the pharmacy before taking it.

ingredients:
  asks:
    - ingredients?|contain|contains|made (of|from|with)|what is in (DRUG|it)|composition|is there .. in DRUG|DRUG have .. in it|(gluten|lactose|dye|sugar) free
  words: active inactive list
  exact: true
  places:
    - sections: [active_ingredient, inactive_ingredient]
      quotes: 2
    - sections: [description, spl_medguide, spl_patient_package_insert]
      says: inactive ingredient|excipient|(each|also) .{0,60}contains?|following ingredients
      prefer: [inactive|excipient]
      unless: see the end|allergic
      fromMatch: true
  lead: 'The active ingredient is {generic}. The label for {drug} lists:'
  closing: Inactive ingredients differ between makers, so check your own package.

who should not:
  asks:
    - contra ?indicat\w*|who (should|can|must) not|who should avoid|when (should|can) (i|you) not $take|when not to $take|reasons? not to
  notes: [whoShouldNot]
  places:
    - sections: [do_not_use, ask_doctor]
      quotes: 2
    - sections: [contraindications]
      quotes: 3
  lead: 'On who should not use it, the label for {drug} says:'

older adults:
  asks: [elderly|seniors?|older (adults?|people|person|patients?)|geriatric|old (people|age)|over (65|70|75|80)]
  places:
    - sections: [geriatric_use]
      says: elderly|older|geriatric|65
      prefer: [should|recommended|caution|risk|no overall]
  lead: 'On older adults, the label for {drug} says:'

class:
  asks:
    - (what|which) (kind|type|class|sort|category|family) of|classification|(drug|what|which) class|class (of|is)
    - ^is DRUG (an?|considered an?) (CLASS|\w+( \w+)?)$
  words: belong belongs
  by: class
  otherwise: uses
  loose: true
  notes: [howItWorks, uses]
  places:
    - sections: [indications_and_usage, description, purpose, mechanism_of_action]
      says: (is|are|,) an? .{0,70}(inhibitor|blocker|agonist|antagonist|agent|antibiotic|antibacterial|steroid|diuretic|drug|analog|derivative|hormone|anti\w+|benzodiazepine|stimulant|relaxant)|class of
      unless: powder|crystalline
  lead: 'The label for {drug} says:'

how it works:
  asks:
    - how (\w+ ){0,2}(DRUG|it) (\w+ )?(work|works|act|acts|help|helps|function|functions)|mechanism|mode of action|action of|therapeutic (effect|action)
    - what (does|do) DRUG do (to|in) .. (body|brain)
    - how (does |do )?DRUG (lowers?|reduces?|treats?|prevents?|thins?|controls?|relieves?|kills?|fights?)|how (does )?DRUG affects? (in )?the (body|brain|process)
  words: brain action blood pain
  notes: [howItWorks]
  places:
    - sections: [mechanism_of_action]
      says: inhibit|block|bind|agonist|mechanism|acts?\b|stimulat|reduc|increas|action|activity
    - sections: [clinical_pharmacology, pharmacodynamics, microbiology]
      says: mechanism of action|mode of action|acts (by|on|as)|inhibit(s|or|ion)|blocks|blockade|agonist|stimulates
      unless: CYP|\b(rats?|dogs?)\b|co-?administ
    - sections: [clinical_pharmacology, purpose]
      unless: absor|half-life|plasma|pharmacokinetic
      opening: 450
  lead: 'On how it works, the label for {drug} says:'

use for:
  by: use
  asks:
    - (help|helps|treat|treats|cure|cures|relieve|relieves|prevent|prevents|good|work|works|used|prescribed|effective)( (with|for|to|against|in|treat|treating|a|an|my|the))* (SYMPTOM|CONDITION)
    - $take (DRUG|it) (for|to treat)( (a|an|my|the))? (SYMPTOM|CONDITION)|DRUG (ok |safe )?for( (a|an|my))? SYMPTOM

effect:
  by: effect
  asks:
    - (DRUG|it) .. $causes .. (SYMPTOM|CONDITION)
    - (SYMPTOM|CONDITION) .. (side (effects?|affects?)|caused by|because of|due to|from|since|after)|side (effects?|affects?) .. (SYMPTOM|CONDITION)
    - ^(?!.*((can|may|should) (i|you|we|he|she) $take|safe|ok )).*SYMPTOM
    - ^DRUG (and )?CONDITION$|^CONDITION (when |while )?(on|with|and|taking) DRUG$
    - (can|does|will|could|do|is|would) (DRUG|it) (\w+ )?$causes
  words: side effect effects symptom symptoms cause causes caused causing make makes making made reason related linked link associated experience experiencing experienced constantly always lots away problems problem issues trouble risk dry levels level
  tool: side-effects

warnings:
  asks:
    - warnings?|precautions?|dangers?|risks?|black box|serious side|^(is|how) (DRUG (safe|dangerous|bad for you|harmful)|(safe|dangerous) is DRUG)$
    - (should|need to|to) (know|watch|look out|be aware|be careful|avoid)
  words: important serious main
  loose: true
  notes: [warnings]
  places:
    - sections: [boxed_warning]
      quotes: 2
    - sections: [warnings_and_cautions, warnings]
      quotes: 3
  lead: 'Among its main warnings, the label for {drug} says:'

uses:
  asks:
    - (used|prescribed|good|taken|given|indicated|meant|use|uses) (for|to treat)|what .. DRUG .. for$|what .. (it|this) for$|uses (of|for)|DRUG uses?$|purpose|indications?|benefits?
    - what (does|do|will|can|is) (DRUG|it) (do|treat|treating|help|cure|prevent)|what (conditions?|diseases?|illness) .. (treat|treats|for)
    - why .. ($take|prescribe|prescribed|on|need) .. DRUG|why (is )?DRUG|who (should|needs to) $take|for what$
  words: condition conditions treat treats treatment illness disease diseases
  loose: true
  notes: [uses]
  places: &uses
    - sections: [indications_and_usage]
      unless: ^.{0,80}(not (indicated|recommended|for|been)|limitations? of use|drug-resistant bacteria)
      opening: 350
    - sections: [indications_and_usage, purpose]
  lead: '{use}The label for {drug} says:'

suitability:
  by: suitability
  asks:
    - $may .. ($take|have|be on|try|start) .. DRUG|DRUG .. (safe|ok|alright|fine|bad|dangerous) (for|with|if|in|to)
    - DRUG .. ALLERGY|ALLERGY .. DRUG|DRUG .. (CONDITION|SYMPTOM)|(CONDITION|SYMPTOM) .. DRUG
  words: allergic allergy allergies history problems problem issues
  loose: true

children:
  asks: [$child]
  words: age young approved
  loose: true
  notes: [children]
  places:
    - sections: [pediatric_use]
      says: establish|not recommended|contraindicated|approved|indicated|should not
    - sections: [do_not_use, dosage_and_administration]
      says: children (under|less than|younger than|below) \d.{0,40}(doctor|physician|not use|not give)
      fromMatch: true
  lead: 'On children, the label for {drug} says:'

overview:
  asks:
    - (what (exactly )?(is|are)|tell me( more)? about|(info|information|facts|details) (on|about|for)|explain|define|what (is|are) (the|this|a) ($medicine|$pill)( called)?) DRUG
    - ^(about )?DRUG|DRUG what is it|^what is (it|this)$
  words: blue white pink yellow orange green
  loose: true
  notes: [uses]
  places: *uses
  lead: '{use}The label for {drug} says:'
