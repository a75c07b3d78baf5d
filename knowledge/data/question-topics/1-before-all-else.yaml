# What people ask. The first topic that matches wins, so the files are numbered and the most specific stand first.
# The patterns are explained in the schema, ask-sections.ts.

price or supply:
  overrides: true
  by: pharmacist
  asks:
    - price|prices|cost|costs|cheap\w*|expensive|afford|insurance|copay|coupon|medicare|medicaid|covered by
    - how much (is|are|does|for) (a |the |generic |a month of )?DRUG( run| go for)?( (a|per) (month|$pill|bottle|pen)| at \w+| now| these days)?$|tier|formulary|dollars|out of pocket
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
    - (same|one) syringe|(what|which) CLASS .. (mix|mixed)
    - how long (do|does|will|it takes?|does it take|until|till|before)( for)?( the| my)?( DRUG)? (withdrawals?|side effects?|SYMPTOM) .. (last|lasts|go away|stop|subside|end)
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
    - sections: [spl_medguide, spl_patient_package_insert, patient_medication_information, information_for_patients, dosage_and_administration]
      says: miss(ed|es)? (a|one|your|the|their|any)?\s?(\w+ )?(dose|pill|tablet|injection)|dose (of .{1,40} )?is (missed|not taken)|forg[eo]t to (take|use|apply|change)
      prefer: [as soon as|skip|next, ^if]
      unless: do not (miss|skip)|without missing|not to miss
  lead: 'On a missed dose, the label for {drug} says:'
  closing: Do not take two doses at once unless the label or a pharmacist says to.

extra dose:
  overrides: true
  by: pharmacist
  asks:
    - (took|taken|gave|given|had) .. (double|twice(?! (a|per|daily))|extra(?! strength)|too (much|many)|two doses|wrong)
    - SYMPTOM (right |soon |just )?after .. (another|again|retake)
    - doubled|(accidentally|mistakenly) (took|gave)|(took|gave) .. by (mistake|accident)

overdose:
  hints: ['too (much|many)|toxic']
  asks:
    - overdos\w*|over dose|od on|poisoning|toxicity
    - (signs?|symptoms?|effects?) of (taking )?too (much|many)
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
    - sections: [overdosage]
      unless: \b(mice|rats|dogs|animals?|LD ?50)\b
      opening: 450
  lead: 'On an overdose, the label for {drug} says:'
  closesNotes: true
  closing: If anyone has taken too much, call Poison Help now at 1-800-222-1222, even if they feel well.

breastfeeding:
  asks: [$states-lactation, breast FOOD|FOOD supply]
  words: risk risks danger dangerous harmful effect effects baby newborn infant milk pass passes affect harm hurt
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
  words: risk risks danger dangerous harmful effect effects baby affect harm hurt second third early found stop continue cause
  notes: [pregnancy]
  places:
    - sections: [pregnancy_or_breast_feeding]
    - sections: [boxed_warning, contraindications, pregnancy, teratogenic_effects, spl_medguide, use_in_specific_populations]
      says: pregnan|fetal|unborn
      prefer: [can cause|may cause|contraindicated|discontinue|should (not )?be used|have not (identified|established|reported)|insufficient]
      unless: \b(rats?|mice|rabbits?)\b|registry|background risk|general population
  lead: 'On pregnancy, the label for {drug} says:'
