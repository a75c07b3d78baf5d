# Classes after FDA's established pharmacologic classes. A class's properties are those its members' labels share.

antidepressants:
  name: antidepressants
  properties: {withdrawal: moderate}
  labelWords: [antidepressant]
  layNames: [antidepressant, depression medicine]

ssris:
  name: SSRIs
  parents: [antidepressants]
  properties: {serotonergic: strong, bleeding: weak, lowers-sodium: weak, lowers-seizure-threshold: weak}
  labelWords: [ssri, selective serotonin reuptake, serotonin reuptake inhibitor, serotonin re-uptake]
  layNames: [SSRI]
  duplicate: major

snris:
  name: SNRIs
  parents: [antidepressants]
  properties: {serotonergic: strong, bleeding: weak, lowers-sodium: weak, raises-pressure: moderate, boosts-norepinephrine: strong, lowers-seizure-threshold: weak}
  labelWords: [snri, norepinephrine reuptake inhibitor]
  layNames: [SNRI]
  duplicate: major

tricyclics:
  name: tricyclic antidepressants
  parents: [antidepressants]
  properties: {serotonergic: moderate, anticholinergic: strong, sedating: moderate, prolongs-qt: moderate, boosts-norepinephrine: strong, lowers-seizure-threshold: moderate, lowers-pressure: weak, cyp2d6-substrate: moderate, narrow-margin: moderate, slows-gut: moderate}
  labelWords: [tricyclic, tca]
  duplicate: major

maois:
  name: MAO inhibitors
  properties: {serotonergic: strong}
  labelWords: [maoi, monoamine oxidase inhibitor, mao inhibitor, monoamine oxidase (mao) inhibitor, mao-a inhibitor, monoamine oxidase]
  layNames: [MAOI]

mao-b-inhibitors:
  name: MAO-B inhibitors
  parents: [maois]
  labelWords: [mao-b inhibitor]

antipsychotics:
  name: antipsychotics
  properties: {blocks-dopamine: strong, sedating: moderate, lowers-pressure: weak, lowers-seizure-threshold: moderate, narrow-margin: moderate, must-not-fail: moderate, withdrawal: moderate}
  labelWords: [antipsychotic, neuroleptic]
  duplicate: moderate

phenothiazines:
  name: phenothiazines
  properties: {blocks-dopamine: strong, sedating: moderate, anticholinergic: moderate, prolongs-qt: moderate, lowers-seizure-threshold: moderate, lowers-pressure: weak}
  labelWords: [phenothiazine]

sleeping-pills:
  name: sleeping pills
  properties: {sedating: strong}
  labelWords: [hypnotic]
  layNames: [sleeping pill, sleep medicine, sleep aid]
  duplicate: moderate

z-drugs:
  name: Z-drugs
  parents: [sleeping-pills]
  properties: {slows-breathing: weak, withdrawal: moderate}
  duplicate: major

benzodiazepines:
  name: benzodiazepines
  properties: {sedating: strong, slows-breathing: moderate, withdrawal: strong, harms-fetus: moderate, harms-nursing: moderate}
  labelWords: [benzodiazepine]
  layNames: [benzo, anxiety pill, nerve pill]
  duplicate: major

barbiturates:
  name: barbiturates
  properties: {sedating: strong, slows-breathing: strong, withdrawal: strong, cyp3a-inducer: moderate, cyp2c9-inducer: moderate, triggers-porphyria: strong, harms-fetus: strong, needs-liver: strong}
  labelWords: [barbiturate]
  duplicate: major

oxybates:
  name: oxybates
  properties: {sedating: strong, slows-breathing: strong}
  labelWords: [oxybate]
  duplicate: major

stimulants:
  name: stimulants
  properties: {stimulating: strong, raises-pressure: strong, boosts-norepinephrine: strong, narrows-vessels: moderate, lowers-seizure-threshold: moderate}
  labelWords: [cns stimulant, stimulant drug]
  layNames: [ADHD medicine]
  duplicate: moderate

amphetamines:
  name: amphetamines
  parents: [stimulants]
  properties: {serotonergic: moderate}
  labelWords: [amphetamine]

appetite-suppressants:
  name: appetite suppressants
  parents: [stimulants]
  properties: {harms-fetus: strong, serotonergic: moderate}
  labelWords: [anorectic]
  layNames: [diet pill]

cannabinoids:
  name: cannabinoids
  properties: {sedating: moderate}
  labelWords: [cannabinoid]
