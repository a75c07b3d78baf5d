# Narrower classes for the heart, blood, nerves and hormones, after FDA's established pharmacologic classes.

clotting-factors:
  name: clotting factors
  properties: {causes-clots: moderate}
  labelWords: [coagulation factor, clotting factor]

white-cell-stimulants:
  name: white cell growth factors
  labelWords: [colony-stimulating factor, g-csf]
  duplicate: moderate

platelet-stimulants:
  name: platelet growth factors
  properties: {causes-clots: moderate}
  labelWords: [thrombopoietin receptor agonist]
  duplicate: moderate
