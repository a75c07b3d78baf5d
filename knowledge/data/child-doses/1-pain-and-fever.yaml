# A medicine's commonest use stands first. Ages at which a drug is unsafe are in age-rules; `fromMonths` is only the age
# from which the source gives this dose.

acetaminophen:
  ingredients: [acetaminophen]
  liquids: [{ mg: 160, mL: 5 }]
  regimens:
    - indication: Fever or pain
      words: [fever, temperature, pain, ache, headache, teething, sore]
      mgPerKg: 15
      per: dose
      dosesPerDay: 5
      asNeededEveryHours: [4, 6]
      maxSingleMg: 1000
      maxDailyMgPerKg: 75
      maxDailyMg: 4000
      fromMonths: 3
      note: Many cold and flu medicines also hold acetaminophen. Count them toward the daily limit.
      source: The American Academy of Pediatrics' report Fever and Antipyretic Use in Children (2011), with the daily limits of the Harriet Lane Handbook. The over-the-counter label gives only weight bands.
      label:
        setId: 0027e3a2-862a-474d-8c33-dda1a2264b27
        name: Infants' Tylenol
        section: dosage_and_administration
        find: [every 4 hours, 5 times]
        text: Doses are at least 4 hours apart, and a day has no more than 5.

ibuprofen:
  ingredients: [ibuprofen]
  liquids: [{ mg: 100, mL: 5 }, { mg: 50, mL: 1.25 }]
  regimens:
    - indication: Fever or pain
      words: [fever, temperature, pain, ache, headache, teething, sore]
      mgPerKg: 10
      per: dose
      dosesPerDay: 4
      asNeededEveryHours: [6, 8]
      maxSingleMg: 400
      maxDailyMgPerKg: 40
      maxDailyMg: 1200
      fromMonths: 6
      note: Half this dose may do for a fever under 102.5°F. Ask the doctor first if the child is vomiting or not drinking.
      source: FDA labeling of prescription ibuprofen suspension, which gives this dose for 6 months to 2 years. We use it for older children too, with the over-the-counter adult limits as ceilings.
      label:
        setId: 91573be8-238a-4942-963e-d5234311e580
        name: Ibuprofen oral suspension
        section: dosage_and_administration
        find: [Analgesia, 10 mg/kg, 40 mg/kg]
        text: For pain, a young child gets 10 mg/kg at intervals of 6 to 8 hours, and at most 40 mg/kg in a day.
