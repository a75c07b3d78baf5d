alcohol:
  says: [alcohol, alcoholic, alcoholic drink, alcoholic beverage, beer, wine, glass of wine, liquor, booze, cocktail, vodka, whiskey, tequila, champagne, have a drink, few drinks, couple of drinks, couple drinks, get drunk]
  named: (?<!benzyl |polyvinyl |cetyl |stearyl |isopropyl )alcohol(?!s|ism|ic(?! (drink|bever))| (abuse|withdrawal|dependence))|ethanol
  alwaysNamed: true
  note: alcohol
  rule: drinking
  ingredient: alcohol
grapefruit:
  says: [grapefruit, grapefruit juice, grape fruit, pomelo]
  named: grapefruit
  alwaysNamed: true
  rule: grapefruit-juice
caffeine:
  says: [coffee, caffeine, energy drink, espresso]
  named: caffeine|coffee
  rule: coffee
milk and dairy:
  says: [milk, dairy, dairy product, yogurt, cheese]
  named: (?<!breast |human |breast-|maternal )milk(?! production| supply)|dairy|yogurt|cheese
  rule: dairy
foods rich in vitamin K:
  says: [leafy green, greens, green vegetable, spinach, kale, broccoli, salad, cabbage, lettuce, collard, collard green, brussels sprout, chard, asparagus, parsley]
  named: leafy|vitamin K
  rule: leafy-greens
potassium in food:
  says: [banana, salt substitute, potassium rich food, high potassium food]
  named: salt substitute|potassium[- ]rich|rich in potassium
  rule: salt-substitutes
fruit juice:
  says: [orange juice, apple juice, fruit juice, cranberry juice, juice]
  named: (orange|apple|\bfruit|cranberry) juice
