# Classes after FDA's established pharmacologic classes. A class's properties are those its members' labels share.

cancer-drugs:
  name: cancer medicines
  properties: {harms-fetus: strong, harms-nursing: strong, must-not-fail: strong, narrow-margin: moderate}
  labelWords: [antineoplastic]
  layNames: [chemo, cancer medicine]

cytotoxics:
  name: cytotoxic chemotherapy
  parents: [cancer-drugs]
  properties: {suppresses-immunity: strong, suppresses-marrow: strong, narrow-margin: strong}
  labelWords: [cytotoxic, chemotherapy]

anthracyclines:
  name: anthracyclines
  parents: [cytotoxics]
  properties: {weakens-heart: strong}
  labelWords: [anthracycline]

vinca-alkaloids:
  name: vinca alkaloids
  parents: [cytotoxics]
  properties: {harms-nerves: strong, cyp3a-substrate: moderate, pgp-substrate: moderate, avoid-cyp3a-inhibitors: moderate}
  labelWords: [vinca alkaloid]

taxanes:
  name: taxanes
  parents: [cytotoxics]
  properties: {harms-nerves: strong}
  labelWords: [taxane]

platinums:
  name: platinum chemotherapy
  parents: [cytotoxics]
  labelWords: [platinum]

fluoropyrimidines:
  name: fluoropyrimidines
  parents: [cytotoxics]
  properties: {raises-inr: strong, cyp2c9-inhibitor: moderate}
  labelWords: [fluoropyrimidine]
  duplicate: major

thiopurines:
  name: thiopurines
  properties: {suppresses-immunity: strong, suppresses-marrow: strong, narrow-margin: strong, harms-fetus: strong, lowers-inr: moderate}
  labelWords: [thiopurine]
  duplicate: major

kinase-inhibitors:
  name: kinase inhibitors
  parents: [cancer-drugs]
  labelWords: [kinase inhibitor]

checkpoint-inhibitors:
  name: checkpoint inhibitors
  parents: [cancer-drugs]
  properties: {stimulates-immunity: strong, narrow-margin: none}

thalidomide-analogs:
  name: thalidomide-type medicines
  parents: [cancer-drugs]
  properties: {causes-clots: moderate, suppresses-marrow: moderate}
  labelWords: [thalidomide analogue]
  duplicate: major

calcineurin-inhibitors:
  name: calcineurin inhibitors
  properties: {suppresses-immunity: strong, narrow-margin: strong, must-not-fail: strong, harms-kidneys: strong, raises-potassium: moderate, cyp3a-substrate: strong, pgp-substrate: moderate}
  labelWords: [calcineurin inhibitor]
  layNames: [anti-rejection medicine]
  duplicate: major

mtor-inhibitors:
  name: mTOR inhibitors
  properties: {suppresses-immunity: strong, narrow-margin: strong, must-not-fail: strong, cyp3a-substrate: strong, pgp-substrate: moderate, causes-angioedema: moderate, harms-fetus: strong}
  labelWords: [mtor inhibitor]
  duplicate: major

immune-biologics:
  name: immune-suppressing biologics
  properties: {suppresses-immunity: moderate}
  labelWords: [biologic dmard, biological product, biologic]
  layNames: [biologic]

tnf-blockers:
  name: TNF blockers
  parents: [immune-biologics]
  properties: {suppresses-immunity: strong, weakens-heart: moderate}
  labelWords: [tnf blocker, tnf antagonist, tnf inhibitor, tnf-blocker, tumor necrosis factor]
  duplicate: major

jak-inhibitors:
  name: JAK inhibitors
  properties: {suppresses-immunity: strong, causes-clots: moderate, harms-fetus: moderate, harms-nursing: strong}
  labelWords: [jak inhibitor, janus kinase]
  duplicate: major

s1p-modulators:
  name: S1P modulators
  properties: {suppresses-immunity: strong, slows-pulse: moderate, harms-fetus: strong}
  labelWords: [s1p receptor modulator]
  duplicate: major

interferons:
  name: interferons
  properties: {suppresses-marrow: moderate, harms-liver: moderate}
  labelWords: [interferon]

retinoids:
  name: retinoids taken by mouth
  properties: {raises-skull-pressure: strong, harms-fetus: strong, harms-nursing: strong, needs-liver: strong}
  labelWords: [retinoid]
  duplicate: major
