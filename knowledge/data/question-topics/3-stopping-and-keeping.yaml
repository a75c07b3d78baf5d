stopping:
  hints: ['stop|stopping|stopped|quit|quitting|discontinu\w*|cessation']
  asks:
    - (stop|stopping|stopped|quit|quitting|discontinue|discontinuing|discontinuation of) (taking |using |use of |my |the |off )*(DRUG|it|CLASS)
    - (come|coming|get|getting|go|going|wean|weaning|taper|tapering) (myself |yourself )?off|wean\w*|taper\w*|cold turkey|withdrawals?
    - DRUG .. (be stopped|stop taking|stop suddenly)|(can|should|to) (i |you )?(just )?stop$
    - how .. (lower|reduce|decrease) .. $dose
  symptoms: [withdrawal]
  words: suddenly abruptly slowly gradually danger dangerous results result effects side symptoms cause causes condition stable stabilize stabilizes improves long own necessary
  notes: [stopping]
  places:
    - sections: [spl_medguide, spl_patient_package_insert, boxed_warning, dosage_and_administration, information_for_patients, warnings_and_cautions, warnings, precautions, dependence]
      says: (do not|not to|never) (suddenly |abruptly )?(stop|discontinue)|(abrupt|sudden|rapid|premature)\w* (\w+ )?(discontinu|withdraw|cessation|stop)|(discontinu|withdraw|stopp)\w* (\w+ ){0,4}(abruptly|gradually|suddenly)|gradual\w* (\w+ ){0,2}(taper|reduc|withdraw|discontinu)|taper
      prefer: [gradual|taper|slowly, do not|avoid|should|warn|advise, withdrawal symptom|worse|exacerb|risk|cause]
      unless: neonat|thyrotox|before (beginning|starting|initiating)|may be helpful|\d+ mg/day tapered|steroid (dos|therap|taper)|breast|nursing|clonidine|without taper|convert|switch
    - sections: [spl_medguide, spl_patient_package_insert, information_for_patients, dosage_and_administration]
      says: (keep|continue) (taking|using|to take).{0,70}(until|even if|as long as|unless)|(discontinued|interrupted|stopped|stop taking).{0,60}for (several|a few|more than \w+) days|not be (discontinued|interrupted|stopped) without
      unless: breast|nursing|pregnan|birth control
      alone: true
  lead: 'On stopping, the label for {drug} says:'
  closing: Talk to the prescriber before you stop a prescription.

dependence:
  asks:
    - addict\w*|is DRUG additive|habit forming|dependence|dependency|dependent on|hooked
    - controlled (substance|drug)|(what|which) schedule|schedule (drug|\d|ii|iii|iv)|DRUG (a |an )?(narcotic|controlled|scheduled)
  symptoms: [dependence]
  words: become cause causes substance
  notes: [warnings, stopping]
  noteSays: addict|depend|habit
  places:
    - sections: [controlled_substance, spl_medguide, boxed_warning, drug_abuse_and_dependence, dependence]
      says: controlled substance|schedule [IVC]|addiction|habit.forming|physical dependence
  lead: 'On dependence, the label for {drug} says:'

storage:
  hints: ['kept|where .. keep']
  asks:
    - store|stored|storing|storage|refrigerat\w*|fridge|freez\w*|frozen|temperature|left .. (out|car|sun|heat)|(keep|kept) .. (cold|cool|bathroom)
  words: long stay kept temperature opened opening open
  exact: true
  notes: [storage]
  places:
    - sections: [storage_and_handling, how_supplied, spl_medguide, spl_patient_package_insert, other_safety_information, spl_unclassified_section]
      says: store[d]? (\w+ ){0,6}(at|between|in|below)|refrigerat
      prefer: ['°|degrees|temperature']
    - sections: [storage_and_handling]
      opening: 450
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
