same-ingredient:
  title: "{a} twice"
  why: The doses add up.
  advice: Check with a pharmacist that both are meant, and count both toward the daily limit.
  source: The ingredient lists of the two products
  rules:
    - drugs: [acetaminophen]
      severity: major
      why: The doses add up, and too much can destroy the liver.
      advice: Use only one product with acetaminophen at a time, unless the prescriber has set a total for both.
      watchFor: After too much there may be no signs for a day. Call Poison Help at 1-800-222-1222 at once.
      source: FDA's liver warning for products that contain acetaminophen
    - drugs: [naloxone, nalmefene, epinephrine, glucagon]
      severity: minor
      why: That is no reason to hold back a rescue dose.
      advice: In an emergency, use it without waiting and call 911.
    - drugs: [opioids]
      severity: major
      why: A long-acting and a short-acting form are sometimes prescribed together, but the doses add up, and too much {a} stops breathing.
      advice: Check that both are meant, and ask about naloxone to keep at home.
      watchFor: Being hard to wake, or slow or shallow breathing. Call 911 for these.
    - drugs: [diphenhydramine]
      severity: major
      why: The doses add up, and too much causes confusion, a racing heart and seizures.
      advice: Use only one product with diphenhydramine at a time.
      source: FDA labeling of over-the-counter diphenhydramine
    - drugs: ["narrow-margin:moderate", "lowers-sugar:strong", "sedating:strong", "slows-pulse:strong", "serotonergic:strong", "raises-potassium:strong", "lowers-seizure-threshold:strong", "prolongs-qt:strong", "bleeding:moderate", "suppresses-immunity:strong", hiv-drugs, stimulants, maois]
      severity: major
      why: The doses add up, and a double dose of {a} can be dangerous.
    - drugs: [vitamins, calcium-salts, zinc-salts, caffeine, menthol, simethicone]
      severity: minor
      advice: Add up the amounts on both labels, and keep within the daily limit.
