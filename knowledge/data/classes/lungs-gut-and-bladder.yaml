# Classes after FDA's established pharmacologic classes. A class's properties are those its members' labels share.

antihistamines:
  name: antihistamines
  labelWords: [antihistamine]
  layNames: [allergy pill, allergy medicine, antihistamine]
  duplicate: moderate

sedating-antihistamines:
  name: first-generation antihistamines
  parents: [antihistamines]
  properties: {sedating: moderate, anticholinergic: strong}

decongestants:
  name: decongestants
  properties: {raises-pressure: strong, boosts-norepinephrine: strong, narrows-vessels: moderate, stimulating: moderate}
  labelWords: [decongestant]
  layNames: [decongestant]
  duplicate: moderate

beta-agonists:
  name: beta agonists
  properties: {lowers-potassium: weak, boosts-norepinephrine: weak, prolongs-qt: weak}
  labelWords: [beta-agonist, beta2-agonist, beta agonist, beta2-adrenergic agonist]
  layNames: [inhaler, rescue inhaler, puffer]

long-acting-beta-agonists:
  name: long-acting beta agonists
  parents: [beta-agonists]
  labelWords: [laba]
  duplicate: moderate

inhaled-anticholinergics:
  name: inhaled anticholinergics
  properties: {anticholinergic: weak}
  layNames: [inhaler]
  duplicate: moderate

methylxanthines:
  name: theophylline-type medicines
  properties: {narrow-margin: strong, cyp1a2-substrate: strong, lowers-seizure-threshold: strong, stimulating: moderate}
  labelWords: [methylxanthine, xanthine derivative]
  duplicate: major

leukotriene-drugs:
  name: leukotriene blockers
  duplicate: moderate

proton-pump-inhibitors:
  name: proton pump inhibitors
  properties: {lowers-stomach-acid: strong}
  labelWords: [proton pump inhibitor, proton-pump inhibitor, ppi]
  layNames: [PPI, heartburn pill, acid reducer, reflux medicine]
  duplicate: moderate

h2-blockers:
  name: H2 blockers
  properties: {lowers-stomach-acid: moderate, needs-kidneys: moderate}
  labelWords: [h2 blocker, h2-receptor antagonist, h2 receptor antagonist, h2 antagonist]
  layNames: [heartburn pill, acid reducer]
  duplicate: moderate

antacids:
  name: antacids
  properties: {lowers-stomach-acid: weak}
  labelWords: [antacid]
  layNames: [antacid]

laxatives:
  name: laxatives
  labelWords: [laxative]
  layNames: [laxative, stool softener]

stimulant-laxatives:
  name: stimulant laxatives
  parents: [laxatives]
  properties: {lowers-potassium: weak}
  duplicate: moderate

serotonin-antiemetics:
  name: 5-HT3 nausea medicines
  properties: {serotonergic: weak}
  labelWords: [5-ht3]
  layNames: [nausea pill]
  duplicate: moderate

antispasmodics:
  name: antispasmodics
  properties: {anticholinergic: strong, slows-gut: moderate}
  labelWords: [antispasmodic, belladonna]
  duplicate: moderate

bladder-antimuscarinics:
  name: bladder antimuscarinics
  properties: {anticholinergic: strong, slows-gut: moderate}
  labelWords: [antimuscarinic]
  layNames: [bladder pill]
  duplicate: moderate

aminosalicylates:
  name: aminosalicylates
  properties: {harms-kidneys: weak}
  labelWords: [aminosalicylate]
  duplicate: moderate
