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
    - DRUG (and|or) DRUG .. (same(?! (time|day))|different)|DRUG .. DRUG the same$
    - (differences?|differ|different|compare|comparison|similar|alike|same(?! (time|day))) .. DRUG .. DRUG|DRUG .. (compared?|similar|differ|different|like) .. DRUG|DRUG (and |or )?DRUG .. (differences?|compared|similar|alike)
    - DRUG versus DRUG|^is DRUG (an? |just )?DRUG$
  words: between name thing

length of use:
  asks:
    - how long .. (keep|stay|remain|be) .. on DRUG|(duration|length|course) of (DRUG )?(treatment|therapy|use)|DRUG (treatment )?duration|how many (days|weeks|months) of DRUG
    - how (long|many (days|weeks|months|years)) (can|should|do|does|will|must|may|to|is it (safe|ok) to)( (i|you|one|we|someone|a person))?( (safely|need to|have to))? ($take|be on|stay on|keep taking|continue)
    - how long (can|should|must|may|does|will) DRUG (need to |have to )?be (taken|used)
    - $may .. $take .. (forever|for life|for years|indefinitely|every (day|night)|everyday)
  words: row straight
  exact: true
  dosing: true
  notes: [dose, howToTake, stopping, warnings]
  noteSays: (more|longer) than \d+ (days|weeks|months)|for (up to )?\d+( to \d+)? (days|weeks|months)(?!,? (and )?then)|for life|long.term|short.term|shortest
  places:
    - sections: [dosage_and_administration, stop_use, indications_and_usage, spl_medguide]
      says: (more|longer) than \d+ (days|weeks|months)|duration of (treatment|therapy|use).{0,80}(days|weeks|months|years|not)|shortest (\w+ )?(duration|time)|short-term (use|treatment|relief)|^patients should be treated with .{0,50} for \d+( to \d+)? (days|weeks|months)
      unless: pediatric|mg/kg|\d ?mg|surgery|undergoing
  lead: 'On how long to use it, the label for {drug} says:'
  closing: For a prescription, the prescriber decides how long.

named food:
  by: food
  asks: [FOOD]
  words: eat eating ate drink drinking drank drinks glass cup avoid mix mixing interact interacts interaction interactions interfere interferes affect affects effect effects dangerous harmful together soon long wait party dinner weekend wedding okay allowed side consume

# "Does it lower potassium?" is about the blood's own, not the supplement.
effect on a level:
  by: check
  noAllClear: true
  asks: ['DRUG (lowers?|raises?|increases?|decreases?|depletes?|drops?|affects?|cause (low|high)) (my |your |the )?DRUG( levels?)?$']

interaction:
  by: check
  asks:
    - (?<!foods? (that |can |will )?)(interact\w*|interfer\w*)|react with|reacts with|clash\w*|compatible|conflict\w*
    - (DRUG|CLASS|MINE) .. (with|and|plus|while|when|if|after|before|on) .. (DRUG|CLASS|MINE)
    - together|mix|mixed|mixing|combine|combined|combining|combination|at the same time|on top of|alternate|alternating
    - (DRUG|CLASS) (DRUG|CLASS)|(DRUG|CLASS) .. ($causes|cancel|cancels|stop|stops) .. (DRUG|CLASS|MINE)
    - ($medicine|supplements|what(?! ((kinds?|types?) of )?(foods?|fruits?))) .. (avoid|not (to )?take|not be taken|not (to )?use) .. (DRUG|MINE)
  words: absorption absorbed ingredient counteract cancel reaction reactions occur happens increase decrease levels taken time concurrently simultaneously between dangerous harmful bad allowed problem problems issue issues risk risks apart wait long soon same supplements vitamins side effects along less effective work working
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
