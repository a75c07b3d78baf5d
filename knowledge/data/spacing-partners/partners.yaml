# What a new medicine's spacing rules can name. The hours come from the interaction rules for each example.
calcium: { example: calcium carbonate }
antacids: { example: aluminum hydroxide }
iron: { example: ferrous sulfate }
magnesium: { example: magnesium oxide }
zinc: { example: zinc sulfate }
sucralfate: { example: sucralfate }
cholestyramine: { example: cholestyramine }
thyroid hormone: { example: levothyroxine }
quinolone antibiotics: { example: ciprofloxacin }
tetracycline antibiotics: { example: doxycycline }
osteoporosis tablets: { example: alendronate }
