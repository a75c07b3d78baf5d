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
    - drugs: ["narrow-margin:moderate", "lowers-sugar:strong", "sedating:strong", "slows-pulse:strong", "serotonergic:strong", "raises-potassium:strong", "lowers-seizure-threshold:strong", "prolongs-qt:strong", "bleeding:moderate", stimulants, maois]
      severity: major
      why: The doses add up, and a double dose of {a} can be dangerous.
    - drugs: [vitamins, calcium-salts, zinc-salts, caffeine, menthol, simethicone]
      severity: minor
      advice: Add up the amounts on both labels, and keep within the daily limit.
