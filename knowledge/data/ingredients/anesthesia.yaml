# Graded from each drug's US label and FDA's table of enzyme and transporter roles; drugs sold only abroad, from their labels there.

lidocaine:
  aliases: [lignocaine]
  route: injection
  form: injection
  brands: [Xylocaine]
  classes: [local-anesthetics]
  properties: {cyp1a2-substrate: moderate, cyp3a-substrate: weak, narrow-margin: moderate, needs-liver: moderate}
  use: numbing, and dangerous heart rhythms
  variants:
    - {route: topical, form: patch, brands: [Lidoderm, ZTlido, LMX 4, Aspercreme with Lidocaine, RectiCare, Glydo, Lidocan], classes: [local-anesthetics], use: numbing the skin and easing pain}
    - {route: transdermal, form: patch, properties: {cyp1a2-substrate: none, cyp3a-substrate: none, narrow-margin: none, needs-liver: none}, use: easing pain where it is applied}
    - {route: mouth, form: liquid, brands: [Xylocaine Viscous, Lidocaine Viscous], classes: [local-anesthetics], use: a sore mouth or throat}
    - {route: ophthalmic, form: gel, brands: [Akten], properties: {}, use: numbing the eye}

bupivacaine:
  route: injection
  form: injection
  brands: [Marcaine, Sensorcaine]
  classes: [local-anesthetics]
  properties: {needs-liver: moderate}
  use: numbing for surgery and childbirth
  variants:
    - {release: extended, brands: [Exparel, Posimir]}

ropivacaine:
  route: injection
  form: injection
  brands: [Naropin]
  classes: [local-anesthetics]
  properties: {cyp1a2-substrate: moderate}
  use: numbing for surgery and childbirth

levobupivacaine:
  route: injection
  form: injection
  brands: [Chirocaine]
  classes: [local-anesthetics]
  properties: {}
  use: numbing for surgery

mepivacaine:
  route: injection
  form: injection
  brands: [Carbocaine, Polocaine, Scandonest]
  classes: [local-anesthetics]
  properties: {}
  use: numbing for dental work and surgery

articaine:
  route: injection
  form: injection
  classes: [local-anesthetics]
  properties: {}
  use: numbing for dental work

prilocaine:
  route: injection
  form: injection
  brands: [Citanest]
  classes: [local-anesthetics]
  properties: {causes-methemoglobinemia: strong, oxidant: moderate}
  use: numbing for dental work
  variants:
    - {route: topical, form: cream, classes: [local-anesthetics], properties: {causes-methemoglobinemia: strong, oxidant: moderate}, use: numbing the skin}

procaine:
  route: injection
  form: injection
  brands: [Novocain, Novocaine]
  classes: [local-anesthetics]
  properties: {}
  use: numbing

chloroprocaine:
  route: injection
  form: injection
  brands: [Nesacaine, Clorotekal]
  classes: [local-anesthetics]
  properties: {}
  use: numbing for surgery and childbirth
  variants:
    - {route: ophthalmic, form: gel, brands: [Iheezo], properties: {}, use: numbing the eye}

tetracaine:
  aliases: [amethocaine]
  route: injection
  form: injection
  brands: [Pontocaine]
  classes: [local-anesthetics]
  properties: {}
  use: numbing
  variants:
    - {route: ophthalmic, form: drops, brands: [Altacaine], properties: {}, use: numbing the eye}
    - {route: topical, form: cream, classes: [local-anesthetics], use: numbing the skin}

benzocaine:
  route: mouth
  form: gel
  type: otc
  brands: [Orajel, Anbesol, HurriCaine]
  classes: [local-anesthetics]
  properties: {causes-methemoglobinemia: strong, oxidant: moderate}
  use: mouth, tooth and throat pain
  variants:
    - {route: topical, form: spray, type: otc, brands: [Americaine, Lanacane], classes: [local-anesthetics], properties: {causes-methemoglobinemia: strong}, use: minor skin pain and itching}
    - {route: otic, form: drops, classes: [local-anesthetics], use: ear pain}

propofol:
  route: injection
  form: injection
  brands: [Diprivan]
  classes: [general-anesthetics]
  properties: {prolongs-qt: strong, slows-pulse: weak}
  use: anesthesia and sedation

fospropofol:
  route: injection
  form: injection
  brands: [Lusedra]
  classes: [general-anesthetics]
  properties: {}
  use: sedation for procedures

ketamine:
  route: injection
  form: injection
  brands: [Ketalar]
  classes: [general-anesthetics, ketamines]
  properties: {slows-breathing: moderate, lowers-pressure: none, raises-pressure: moderate, cyp3a-substrate: weak, cyp2b6-substrate: weak}
  use: anesthesia, pain and severe depression

etomidate:
  route: injection
  form: injection
  brands: [Amidate]
  classes: [general-anesthetics]
  properties: {lowers-pressure: none}
  use: starting anesthesia

methohexital:
  route: injection
  form: injection
  brands: [Brevital]
  classes: [general-anesthetics, barbiturates]
  properties: {cyp3a-inducer: none, cyp2c9-inducer: none, withdrawal: none, harms-fetus: none}
  use: short anesthesia

thiopental:
  aliases: [thiopentone]
  route: injection
  form: injection
  brands: [Pentothal]
  classes: [general-anesthetics, barbiturates]
  properties: {cyp3a-inducer: none, cyp2c9-inducer: none, withdrawal: none, harms-fetus: none}
  use: starting anesthesia

dexmedetomidine:
  route: injection
  form: injection
  brands: [Precedex]
  classes: [central-alpha-agonists]
  properties: {sedating: strong, prolongs-qt: weak, needs-liver: moderate}
  use: sedation
  variants:
    - {route: sublingual, form: film, brands: [Igalmi], properties: {prolongs-qt: moderate}, use: agitation in schizophrenia or bipolar disorder, maxDaily: 360 mcg}

sevoflurane:
  route: inhaled
  form: liquid
  brands: [Ultane, Sojourn]
  classes: [inhaled-anesthetics]
  properties: {prolongs-qt: strong, weakens-muscles: moderate}
  use: general anesthesia

isoflurane:
  route: inhaled
  form: liquid
  brands: [Forane, Terrell]
  classes: [inhaled-anesthetics]
  properties: {prolongs-qt: moderate, weakens-muscles: moderate}
  use: general anesthesia

desflurane:
  route: inhaled
  form: liquid
  brands: [Suprane]
  classes: [inhaled-anesthetics]
  properties: {prolongs-qt: moderate, weakens-muscles: moderate}
  use: general anesthesia

enflurane:
  route: inhaled
  form: liquid
  brands: [Ethrane]
  classes: [inhaled-anesthetics]
  properties: {prolongs-qt: moderate, weakens-muscles: moderate, lowers-seizure-threshold: moderate}
  use: general anesthesia

halothane:
  route: inhaled
  form: liquid
  brands: [Fluothane]
  classes: [inhaled-anesthetics]
  properties: {prolongs-qt: moderate, weakens-muscles: moderate, harms-liver: strong, slows-pulse: weak, needs-liver: strong}
  use: general anesthesia

methoxyflurane:
  route: inhaled
  form: liquid
  brands: [Penthrox, Penthrane]
  classes: [inhaled-anesthetics]
  properties: {harms-kidneys: strong, needs-kidneys: strong}
  use: short-term pain relief after an injury

nitrous oxide:
  aliases: [laughing gas]
  route: inhaled
  classes: [general-anesthetics]
  properties: {sedating: moderate, slows-breathing: weak, lowers-pressure: none}
  use: pain relief and sedation for procedures

succinylcholine:
  aliases: [suxamethonium]
  route: injection
  form: injection
  brands: [Anectine, Quelicin]
  classes: [neuromuscular-blockers]
  properties: {raises-potassium: moderate, slows-pulse: weak}
  use: relaxing muscles for a breathing tube or surgery

rocuronium:
  route: injection
  form: injection
  brands: [Zemuron]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for a breathing tube or surgery

vecuronium:
  route: injection
  form: injection
  brands: [Norcuron]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for a breathing tube or surgery

cisatracurium:
  route: injection
  form: injection
  brands: [Nimbex]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for a breathing tube or surgery

atracurium:
  route: injection
  form: injection
  brands: [Tracrium]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for a breathing tube or surgery

pancuronium:
  route: injection
  form: injection
  brands: [Pavulon]
  classes: [neuromuscular-blockers]
  properties: {needs-kidneys: moderate}
  use: relaxing muscles for surgery

mivacurium:
  route: injection
  form: injection
  brands: [Mivacron]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for surgery

doxacurium:
  route: injection
  form: injection
  brands: [Nuromax]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for surgery

pipecuronium:
  route: injection
  form: injection
  brands: [Arduan]
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for surgery

tubocurarine:
  route: injection
  form: injection
  classes: [neuromuscular-blockers]
  properties: {}
  use: relaxing muscles for surgery

sugammadex:
  route: injection
  form: injection
  brands: [Bridion]
  properties: {slows-pulse: weak, needs-kidneys: strong}
  use: reversing muscle relaxants after surgery
