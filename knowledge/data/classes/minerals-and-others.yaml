# Classes after FDA's established pharmacologic classes. A class's properties are those its members' labels share.

potassium-salts:
  name: potassium supplements
  properties: {raises-potassium: strong, needs-kidneys: strong}
  labelWords: [potassium supplement, potassium salt, salt substitute]
  layNames: [potassium pill]
  duplicate: major

calcium-salts:
  name: calcium supplements
  properties: {metal-ion: strong, raises-calcium: moderate}
  labelWords: [calcium supplement, calcium salt, calcium-containing, calcium carbonate]

iron-salts:
  name: iron supplements
  properties: {metal-ion: strong, needs-stomach-acid: weak}
  labelWords: [iron supplement, iron salt, ferrous sulfate, iron-containing, iron]
  layNames: [iron pill]
  duplicate: moderate

magnesium-salts:
  name: magnesium products
  properties: {metal-ion: strong, needs-kidneys: strong}
  labelWords: [magnesium-containing, magnesium]

aluminum-salts:
  name: aluminum products
  properties: {metal-ion: strong, needs-kidneys: strong}
  labelWords: [aluminum-containing, aluminum]

zinc-salts:
  name: zinc supplements
  properties: {metal-ion: strong}
  labelWords: [zinc]

citrate-salts:
  name: citrate salts
  labelWords: [citrate salt]

urine-alkalinizers:
  name: urine alkalinizers
  labelWords: [alkalinizing agent, urinary alkalinizer]

iodinated-contrast:
  name: iodinated contrast
  properties: {harms-kidneys: strong}
  labelWords: [iodinated contrast, radiocontrast]

vitamins:
  name: vitamins
  layNames: [vitamin]
