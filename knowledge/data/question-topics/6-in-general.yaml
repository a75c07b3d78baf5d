appearance:
  hints: ['^show( me)?( a| the)? DRUG|photos?|images?|look|looks|color|colors|colour|shape|shaped|round|oval|oblong|scored|picture|identify|identification|(blue|white|pink|yellow|orange|green|red|brown|purple|peach) ($pill|DRUG)|DRUG (blue|white|pink|yellow|orange|green|red|brown|purple|peach)']
  asks: ['looks? like|what (color|colour|shape)|(color|colour|shape) (of|is)|imprint\w*|markings?|appearance|describe .. DRUG $pill']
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
    - fillers|excipients?|additives|DRUG (have|has|include|includes)(?= (any )?(gluten|lactose|dyes?|gelatin|soy|corn|wheat|sugar|aspartame|preservatives?|latex)( |$))
  words: active inactive list
  wholeList: true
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
  # Some labels bar pregnancy in a boxed warning, and leave it out of the contraindications.
  alsoNote: {drugs: ['harms-fetus:strong'], note: pregnancy}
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
    - (what|which) (kind|type|class|sort|category|family) of(?! (SYMPTOM|CONDITION))|classification|(drug|what|which) class|class (of|is)
    - ^is DRUG (an?|considered an?) (CLASS|\w+( \w+)?)$|^is DRUG an? \w+ or
  words: belong belongs
  by: class
  otherwise: [{topic: uses}]
  loose: true
  notes: [howItWorks, uses]
  places:
    - sections: [indications_and_usage, description, purpose, mechanism_of_action]
      says: (is|are|,) an? .{0,70}(inhibitor|blocker|agonist|antagonist|agent|antibiotic|antibacterial|steroid|diuretic|drug|analog|derivative|hormone|anti\w+|benzodiazepine|stimulant|relaxant)|class of
      unless: powder|crystalline
  lead: 'The label for {drug} says:'

how it works:
  hints: ['DRUG (work|works|acts?)|action|function']
  asks:
    - how (\w+ ){0,2}(DRUG|it) (\w+ )?(work|works|act|acts|help|helps|function|functions)|mechanism|mode of action|action of|therapeutic (effect|action)
    - what (does|do) DRUG do (to|in) .. (body|brain)
    - (what|which) (receptors?|enzymes?) .. (block|blocks|inhibit|inhibits|act on|acts on|target|targets|bind)
    - how (does |do )?DRUG (lowers?|reduces?|treats?|prevents?|thins?|controls?|relieves?|kills?|fights?)|how (does )?DRUG affects? (in )?the (body|brain|process)
  words: brain action blood pain acid bacteria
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

what it does:
  asks: ['what (does|do|will) (DRUG|it) do( for (me|you))?$']
  notes: [howItWorks]
  alsoNote: {note: uses}
  otherwise: [{topic: uses}]

use for:
  by: use
  asks:
    - (help|helps|treat|treats|cure|cures|relieve|relieves|prevent|prevents|good|work|works|used|prescribed|effective)( (with|for|to|against|in|treat|treating|a|an|my|the))* (SYMPTOM|CONDITION)
    - $take (DRUG|it) (for|to treat)( (a|an|my|the))? (SYMPTOM|CONDITION)|DRUG (ok |safe )?for( (a|an|my))?( \w+)? SYMPTOM

effect:
  by: effect
  asks:
    - (DRUG|it) .. $causes .. (SYMPTOM|CONDITION)
    - (SYMPTOM|CONDITION) .. (side (effects?|affects?)|caused by|because of|due to|from|since|after)|side (effects?|affects?) .. (SYMPTOM|CONDITION)
    - ^(?!.*((can|may|should) (i|you|we|he|she) $take|safe|ok )).*SYMPTOM
    - ^DRUG (and )?CONDITION$|^CONDITION (when |while )?(on|with|and|taking) DRUG$
    - (can|does|will|could|do|is|would) (DRUG|it) (\w+ )?$causes
    - (SYMPTOM|CONDITION) .. DRUG (cause|causes)$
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
      prefer: [serious|severe|risk|may (cause|occur)|can cause|do not use]
      quotes: 3
  lead: 'Among its warnings, the label for {drug} says:'

uses:
  hints: ['treat|treats|treating|treatment|used|uses|prescribed|reason|what .. DRUG .. for']
  asks:
    - (used|prescribed|good|indicated|meant|uses) (for|to treat)|(DRUG|it) (be )?(use|taken|given) (for|to treat)|$take (DRUG|it) for$|what (\w+ )?(is|are) (the |this |a )?($medicine |$pill )?DRUG( \w+){0,2} for$|what .. (it|this) for$|uses (of|for)|DRUG uses?$|purpose|indications?|benefits?
    - what (does|do|will|can|is) (DRUG|it) (do(?! (to|with|if|when))|treat|treating|help|cure|prevent)|what (conditions?|diseases?|illness) .. (treat|treats|for)
    - why (\w+ ){0,3}($take|prescribe|prescribed|on|need) .. DRUG|why (is )?DRUG|who (should|needs to) $take|for what$
  words: condition conditions treat treats treatment illness disease diseases medical
  notes: [uses]
  places: &uses
    - sections: [indications_and_usage]
      unless: ^.{0,80}(not (indicated|recommended|for|been)|limitations? of use|drug-resistant bacteria|absence of such data|culture and suscept)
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
    - what ($medicine|$pill) is DRUG
    - (describe|(everything|all|learn|know|more|read) about|(info|information) (regarding|concerning|of)|(overview|summary|description|definition|meaning) of) DRUG|DRUG (overview|summary|description|definition)
    - ^(about )?DRUG|DRUG what is it|^what is (it|this)$
  words: blue white pink yellow orange green
  loose: true
  notes: [uses]
  places: *uses
  lead: '{use}The label for {drug} says:'
