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
  words: eat eating ate drink drinking drank drinks glass cup avoid mix mixing interact interacts interaction interactions interfere interferes affect affects effect effects dangerous harmful together soon long wait party dinner weekend wedding okay allowed side consume
  notes: [food]
  noteSays: avoid|grapefruit|dairy|milk|vitamin K|salt|potassium|soy|fiber|juice
  places:
    - sections: [spl_medguide, spl_patient_package_insert, information_for_patients, drug_interactions, dosage_and_administration]
      says: grapefruit|dairy|leafy|tyramine|salt substitute|(avoid|certain) foods|foods (that|such|high|rich)
  otherwise:
    - topic: drinks to avoid
      instead: The app found no food that the label says to avoid.
    - topic: with food
      instead: The app found no food that the label says to avoid. This is what it says about meals.
  lead: 'On food, the label for {drug} says:'

drinks to avoid:
  asks: ['(drinks|beverages) .. avoid|(avoid|what|which) .. beverages']
  notes: [alcohol]
  alsoNote: {note: food}

with food:
  asks:
    - (with|without|before|after|between) (a |my |the )?(food|meals?|eating|breakfast|lunch|dinner|i eat|you eat)|empty stomach|full stomach
    - (need|have) to eat|(can|should|do) i eat
  words: long soon wait
  exact: true
  notes: [food, howToTake]
  noteSays: food|meal|stomach|\beat|breakfast
  places:
    - sections: *directions
      says: with or without (food|meals|a meal)|(take|taken|given?|administer|administered)\b.{0,90}(with (food|meals?|a meal|milk|breakfast|the \w+ meal)|empty stomach|(before|after) (a |the |each )?(meals?|eating|breakfast|food))|without regard to (food|meals)
      disputed: [with or without food, '(take|taken|mg|daily|day),? (\w+ ){0,3}with (food|the evening meal)']
      prefer: ['^\D*$']
      unless: &for-children pediatric|children|infant|mg/kg|nasogastric
  lead: 'On taking it with food, the label for {drug} says:'
  tool: schedule

packaging:
  asks: ['how (is |are )?(DRUG )?(supplied|dispensed|packaged|sold)|what sizes? .. (bottles?|tubes?|vials?|box|package)|(bottle|tube|vial|package) sizes?|how many .. in (a|one|the) (bottle|box|pack|package)']
  words: size sizes
  exact: true
  places:
    - sections: [how_supplied]
      says: bottle|vial|syringe|tube|carton|blister|pen\b|canister
      opening: 700
  otherwise: [{topic: strengths}]
  lead: 'The label for {drug} describes one maker’s packages:'

strengths:
  hints: ['available|strength|sizes?']
  asks:
    - (what|which|different) ($unit|$dose|forms?) .. (available|there|come|comes|made)|$unit .. available
    - (come|comes|available|supplied|sold) in|strengths|what strength|what sizes? .. ($pill|DRUG come)|$dose .. available
    - how (many|much) ($unit|DRUG) (is |are )?in|^DRUG $unit$|what (is|are) the $unit (for|of) DRUG|what $unit (is|are) DRUG
  words: size sizes bottle different lowest smallest highest largest biggest
  exact: true
  places:
    - sections: [dosage_forms_and_strengths, active_ingredient]
      says: \d\s?(mg|mcg|g|%|units|mEq|mL)
      opening: 700
    - sections: [description, how_supplied]
      prefer: [each]
      says: (each .{0,90}contain|contain|available|supplied).{0,120}\d\s?(mg|mcg|g|%|units|mEq)
      fromMatch: true
  lead: 'The label for {drug} lists these strengths:'
  closing: Other makers may sell other strengths and forms.

highest dose:
  asks:
    - max|maximum|highest|(high|large|largest|strongest) $dose|upper limit|limit|the most .. $take|most DRUG|too (much|many|high)|is to (much|many)|how (much|many) .. (safely|in (a|one|24) (day|hours)|(a|per) day|at (once|a time|one time))
    - (can|may) (i|you) $take $amount (\d+ )?(DRUG|$pill|$unit|of)|$take (more|another|extra)
  words: amount allowed recommended
  exact: true
  dosing: true
  notes: [dose]
  noteSays: maximum|more than|exceed|at most|the most|up to|highest|limit
  places:
    - sections: [dosage_and_administration]
      says: (maximum|not (to )?exceed|not (take|use) more than|no more than).{0,70}\d
      unless: &not-usual ^.{0,40}(pediatric|renal (?!homo|transplant)|hepatic|creatinine|dialysis|clean|wash|prim(e|ing))|\* (For|Dos)
      opening: 900
  otherwise:
    - topic: dose
      instead: The app found no highest dose to quote, so here is the usual one. Do not go above what was prescribed or what the package says.
  lead: 'On the highest dose, the label for {drug} says:'
  closing: &own-directions Your own dose may differ. Follow your prescription or package, and ask a pharmacist if it is unclear.

time of day:
  asks:
    - (what|which|best|right|good) time|time of (the )?day|(morning|night|evening|bedtime|am) or .. (morning|night|evening|bedtime|pm)
    - when (to|should (i|you|one)|do (i|you)|can i|am i supposed to|is (it )?best to) (take|give|apply|inject)|when .. DRUG be (taken|given|used)|DRUG when to take
    - $take .. (at night|in (the )?(morning|evening)|at bedtime|before bed|in the evening)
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
  otherwise:
    - topic: how to take
      instead: The app found no set time of day for it. This is how it is taken.
  lead: 'On when to take it, the label for {drug} says:'
  tool: schedule

how often:
  asks: [how (often|frequently)|how many times|how (far|many hours|long) .. (apart|between)|(once|twice|times) (a|per) day or|(be taken|$take) .. (once|twice|times) (a day|per day|daily)$|every how|how soon .. (again|another)]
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
  otherwise: [{topic: dose}]
  lead: 'On how often to take it, the label for {drug} says:'
  closing: *own-directions
  tool: schedule

dose:
  hints: ['$dose|amount|$amount $unit']
  asks:
    - how (much|many)(?! .. (cost|water))|what $dose|(is|are) .. $amount $unit .. (ok|safe|normal|high|low|lot|enough)
    - (normal|usual|typical|recommended|standard|safe|right|correct|starting|start|average|daily|adult|lowest|low|minimum|proper|effective|therapeutic|what is the) ($dose|amount)
    - (normal|usual|lowest|right|correct|starting|recommended|daily|small|low|high|a) does( of|$)|(normal|usual|lowest|right|correct|starting|recommended|daily) does
    - $dose (schedule|chart|guide|guidelines|range)
    - ^(DRUG )?$dose( (of|for) DRUG)?$|DRUG $dose|$dose (of|for) DRUG
  words: amount treat recommended small large big high range lowest smallest minimum standard average
  exact: true
  dosing: true
  notes: [dose]
  places:
    - sections: [dosage_and_administration]
      says: (\d|one|two)\s?(mg|mcg|g\b|grams?|units|mEq|mL|tablets?|capsules?|caplets?|softgels?|gelcaps?|drops?|sprays?|inhalations?|puffs?|teaspoon|tablespoon).{0,80}(daily|day|once|twice|times|every|bedtime|week|dose\b|maximum)|(dose|dosage|dosing)( \w+){0,5}:? \d[\d.,]*( to [\d.,]+)? ?(mg|mcg|g\b|units)|apply
      unless: *not-usual
      opening: 900
  lead: 'The dose depends on what it is taken for. The label for {drug} says:'
  closing: *own-directions

how to take:
  hints: ['administer\w*|administration|how .. $take']
  asks:
    - how (to|do (i|you|we)|should (i|you|one|we)|can i|am i supposed to) (\w+ ){0,2}($take|put|insert|instill)
    - how (is|should|are) DRUG .. (taken|given|used|administered|applied|injected)|directions|instructions|(best|right|proper|correct) way (to|of) $take
    - where .. (inject|apply|put|place)
  words: self prep prepare correctly site
  exact: true
  dosing: true
  notes: [howToTake, dose]
  places:
    - sections: [dosage_and_administration, spl_medguide, spl_patient_package_insert, information_for_patients]
      says: (take|taken|swallow|administer|administered|apply|applied|inject|injected|instill|dissolve)\b.{0,90}(food|meal|water|daily|a day|hours|whole|skin|affected|thigh|abdomen|tongue|eye)
      prefer: [^(take|swallow|apply|inject|administer|instill)]
      unless: pediatric|\d ?mg|dose\b|infusion|surgery|nasogastric|miss|too much|do not take|tell your|renal|side effect
      quotes: 2
  otherwise: [{topic: dose}]
  lead: 'On how to use it, the label for {drug} says:'
  closing: *own-directions
