driving:
  asks: [(?<!sex )drive|driving|operate machinery]
  words: car work affect
  notes: [warnings, sideEffects, alcohol, howToTake]
  noteSays: (?<!sex )driv
  places:
    - sections: [when_using, spl_medguide, spl_patient_package_insert, information_for_patients, warnings_and_cautions, warnings, precautions]
      says: (?<!sex |respiratory )driv(e|ing)\b
      prefer: [do not|should not|caution|careful|until, '^.{0,30}driv']
  lead: 'On driving, the label for {drug} says:'

time in the body:
  asks:
    - (stay|stays|remain|remains|last|lasts|be|is) in .. $body|(out of|leave|leaves|clear|clears|exit) .. $body|half ?life
    - how long (is|will|does) DRUG (be )?in .. $body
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
    - how (long|soon|fast|quickly|quick|many (days|weeks|hours)) .. (work|works|working|affect|lower|reduce|kick in|kicks in|effect|effective|help|helps|act|acts|feel better|results?|difference|relief)
    - time (for|until|before) DRUG .. (work|works|take effect|takes effect)
    - when .. (start|starts|begin|begins) (to work|working|helping|to help)|when .. (kick in|take effect|feel better)|onset|kick in
    - (how|time) (does it take|it takes|to take|taken) .. (work|working|effect|improvement|results?)|how (long|soon|fast|quickly|many (days|weeks|hours)) .. (improve|improves|improvement|notice|benefit|kicks?)|(fast|quick|slow) acting|DRUG work (right away|immediately|instantly|fast|quickly)
  words: see full long
  exact: true
  notes: [onset]
  places:
    - sections: [spl_medguide, spl_patient_package_insert, information_for_patients, pharmacodynamics, clinical_pharmacology, dosage_and_administration]
      says: onset of (\w+ ){0,2}(action|effect|activity|diuresis|analgesia|relief).{0,120}(minutes?|hours?|days?|weeks?)|(may|can) take .{0,50}(days|weeks|months).{0,60}(effect|work|feel|improve|benefit)|(effect|response|improvement|relief)s? .{0,50}(within|as early as) .{0,20}(minutes|hours?|days|weeks)|(starts?|begins?) (to work|working).{0,40}(minutes|hours?|days?|weeks?)
      unless: *special-groups
  # A level in the blood says little of a medicine that works slowly, so it is given only where the two go together.
  otherwise:
    - topic: build-up
      drugs: [antidepressants]
      instead: As a rule, an antidepressant takes several weeks to help mood or anxiety. That is general knowledge; the app found no such time in this label, and the benefit comes later than the level in the blood. Do not stop it or take more because you feel no change at first.
    - topic: peak
      drugs: [opioids, nsaids, benzodiazepines, z-drugs, antihistamines, stimulants, triptans, pde5-inhibitors, muscle-relaxants]
      instead: The app found nothing in the label on how soon it works, only on its level in the blood, which is a rough guide. Do not take more because it has not worked yet.
    - topic: build-up
      drugs: [calcium-channel-blockers, beta-blockers, ace-inhibitors, arbs, alpha-blockers, antiseizure-drugs]
      instead: The app found nothing in the label on how soon it works, only on its level in the blood. The full benefit can take longer than that, so ask the prescriber what to expect.
  lead: 'On how soon it works, the label for {drug} says:'

build-up:
  asks: [steady state|build\w* up in .. $body]
  words: long reach
  exact: true
  places:
    - sections: [pharmacokinetics, clinical_pharmacology]
      says: steady.state.{0,90}(reached|achieved|attained).{0,50}(days|weeks?)
      unless: *special-groups
      alone: true
  lead: 'On how long its level takes to build up with daily use, the label for {drug} says:'

peak:
  asks: [peaks?|(when|how (long|fast|soon|quickly)) .. absorbed]
  words: reach blood concentration
  exact: true
  places:
    - sections: [pharmacokinetics, clinical_pharmacology]
      says: (peak|maxim\w+) (\w+ ){0,2}(concentration|level|effect)s?((?!half-li).){0,120}\d.{0,20}(hours?|minutes)
      unless: *special-groups
      alone: true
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
  asks: ['how (long|many hours) .. (last|lasts|good for|wear off|wears off)', when .. wears? off, duration of (action|effect)|DRUG duration$]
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

named effect:
  by: effect
  asks:
    - DRUG .. (cause|causes|causing|make (me|you|him|her)|makes (me|you)) .. (SYMPTOM|CONDITION)|how (much|many|often) (is )?SYMPTOM
  words: side effect effects problems problem issues high higher low large
  tool: side-effects

serious side effects:
  asks: ['^(?!.*(SYMPTOM|CONDITION))(\S+ )*(serious|severe|dangerous|worst|major|rare|life threatening) (side (effects?|affects?)|(adverse )?reactions|adverse effects)']
  notes: [warnings]
  otherwise: [{topic: warnings}]
  closesNotes: true
  closing: These are the main warnings. The label lists more.

common side effects:
  hints: ['effects|reactions?|symptoms|complications']
  asks:
    - ^(?!.*(SYMPTOM|CONDITION)).*(side (effects?|affects?)|adverse (effects?|reactions?|events?))
    - downsides?|drawbacks?|(negative|bad|unwanted|common) reactions (of|to|with)
    - what .. expect|^(?!.*(SYMPTOM|CONDITION)).*((bad|negative|ill|unwanted|harmful) effects|what are the effects of|reactions? (to|from) DRUG|what (problems|symptoms) .. cause)
  words: associated linked related most possible potential list watch look expect know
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
      prefer: [nausea, headache, greater than|frequent|common]
      unless: table \d|placebo
    - sections: [adverse_reactions]
      unless: discussed|described|widely varying|report SUSPECTED
      opening: 600
  lead: 'On side effects, the label for {drug} says:'
  closesNotes: true
  closing: Tell the prescriber or a pharmacist about any effect that is severe or does not go away.
  tool: side-effects
