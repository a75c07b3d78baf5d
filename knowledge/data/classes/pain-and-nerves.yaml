# Classes after FDA's established pharmacologic classes. A class's properties are those its members' labels share.

pain-relievers:
  name: pain relievers
  layNames: [painkiller, pain pill, pain medicine]

nsaids:
  name: NSAIDs
  parents: [pain-relievers]
  properties: {bleeding: moderate, stomach-irritant: strong, harms-kidneys: moderate, raises-potassium: weak, raises-pressure: weak, weakens-heart: moderate, harms-fetus: moderate}
  labelWords: [nsaid, nonsteroidal anti-inflammatory, non-steroidal anti-inflammatory, nonsteroidal antiinflammatory]
  layNames: [anti-inflammatory, NSAID]
  duplicate: moderate

cox2-inhibitors:
  name: COX-2 inhibitors
  parents: [nsaids]
  properties: {stomach-irritant: moderate}
  labelWords: [cox-2]

salicylates:
  name: salicylates
  parents: [pain-relievers]
  properties: {stomach-irritant: moderate, harms-fetus: moderate}
  labelWords: [salicylate]
  duplicate: moderate

topical-nsaids:
  name: NSAIDs for the skin or eye
  properties: {bleeding: weak}

opioids:
  name: opioids
  parents: [pain-relievers]
  properties: {sedating: strong, slows-breathing: strong, slows-gut: strong, serotonergic: weak, narrow-margin: moderate, withdrawal: strong, harms-fetus: moderate, harms-nursing: moderate}
  labelWords: [opioid, opiate, narcotic]
  layNames: [narcotic, opioid]
  duplicate: major

partial-opioids:
  name: partial opioid agonists
  parents: [opioids]
  labelWords: [mixed agonist/antagonist, partial agonist opioid]

opioid-blockers:
  name: opioid blockers
  labelWords: [opioid antagonist]

gut-opioid-blockers:
  name: opioid blockers for the gut
  labelWords: [opioid antagonist]
  duplicate: moderate

local-anesthetics:
  name: local anesthetics
  properties: {causes-methemoglobinemia: moderate}
  labelWords: [local anesthetic]

general-anesthetics:
  name: general anesthetics
  properties: {sedating: strong, slows-breathing: strong, lowers-pressure: moderate}
  labelWords: [general anesthetic, anesthetic agent]

inhaled-anesthetics:
  name: inhaled anesthetics
  parents: [general-anesthetics]
  labelWords: [halogenated, inhalation anesthetic, volatile anesthetic]

neuromuscular-blockers:
  name: neuromuscular blockers
  properties: {weakens-muscles: strong}
  labelWords: [neuromuscular blocking, neuromuscular blocker, curare]

botulinum-toxins:
  name: botulinum toxins
  properties: {weakens-muscles: strong}
  labelWords: [botulinum]

muscle-relaxants:
  name: muscle relaxants
  properties: {sedating: moderate}
  labelWords: [muscle relaxant]
  layNames: [muscle relaxer]
  duplicate: moderate

triptans:
  name: triptans
  properties: {serotonergic: moderate, narrows-vessels: strong}
  labelWords: [triptan, 5-ht1 agonist, 5-ht1b/1d]
  layNames: [migraine pill]
  duplicate: major

ergots:
  name: ergot medicines
  properties: {narrows-vessels: strong, narrow-margin: strong, cyp3a-substrate: strong, avoid-cyp3a-inhibitors: strong, serotonergic: moderate, harms-fetus: strong, harms-nursing: strong}
  labelWords: [ergot]
  duplicate: major

cgrp-blockers:
  name: CGRP blockers
  labelWords: [cgrp]

antiseizure-drugs:
  name: seizure medicines
  properties: {sedating: weak, must-not-fail: moderate, withdrawal: strong}
  labelWords: [antiepileptic, anticonvulsant, anti-epileptic]
  layNames: [seizure medicine, seizure pill]

aromatic-antiseizure-drugs:
  name: aromatic seizure medicines
  parents: [antiseizure-drugs]

gabapentinoids:
  name: gabapentinoids
  parents: [antiseizure-drugs]
  properties: {sedating: moderate, slows-breathing: weak, needs-kidneys: moderate, must-not-fail: none}
  labelWords: [gabapentinoid]
  layNames: [nerve pain pill]
  duplicate: moderate

parkinson-drugs:
  name: "Parkinson's medicines"
  properties: {withdrawal: strong}
  labelWords: [antiparkinson]
  layNames: ["parkinson's medicine"]

dopamine-agonists:
  name: dopamine agonists
  properties: {boosts-dopamine: strong, lowers-pressure: weak, sedating: weak}
  labelWords: [dopamine agonist]
  duplicate: moderate

comt-inhibitors:
  name: COMT inhibitors
  parents: [parkinson-drugs]
  properties: {boosts-dopamine: moderate}
  labelWords: [comt inhibitor]
  duplicate: moderate

vmat2-inhibitors:
  name: VMAT2 inhibitors
  properties: {blocks-dopamine: moderate, sedating: moderate}
  labelWords: [vmat2]
  duplicate: major

cholinesterase-inhibitors:
  name: cholinesterase inhibitors
  properties: {cholinergic: strong, slows-pulse: weak}
  labelWords: [cholinesterase inhibitor, anticholinesterase]
  layNames: [memory pill]
  duplicate: moderate
