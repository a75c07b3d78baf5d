# Eye and ear medicines, graded from their US labels. Drops carry only the effects that their labels say reach the body.

latanoprost:
  brands: [Xalatan, Xelpros, Iyuzeh]
  route: ophthalmic
  form: drops
  classes: [eye-prostaglandins]
  properties: {}
  use: glaucoma
  timeOfDay: evening
bimatoprost:
  brands: [Lumigan, Durysta]
  route: ophthalmic
  form: drops
  classes: [eye-prostaglandins]
  properties: {}
  use: glaucoma
  timeOfDay: evening
  variants:
    - {brands: [Latisse], route: topical, form: liquid, use: growing eyelashes}
travoprost:
  brands: [Travatan Z, Travatan]
  route: ophthalmic
  form: drops
  classes: [eye-prostaglandins]
  properties: {}
  use: glaucoma
  timeOfDay: evening
tafluprost:
  brands: [Zioptan]
  route: ophthalmic
  form: drops
  classes: [eye-prostaglandins]
  properties: {}
  use: glaucoma
  timeOfDay: evening
latanoprostene bunod:
  brands: [Vyzulta]
  route: ophthalmic
  form: drops
  classes: [eye-prostaglandins]
  properties: {}
  use: glaucoma
  timeOfDay: evening
omidenepag:
  brands: [Omlonti]
  route: ophthalmic
  form: drops
  properties: {}
  use: glaucoma
  timeOfDay: evening
brimonidine:
  brands: [Alphagan, Alphagan P, Lumify]
  route: ophthalmic
  form: drops
  properties: {sedating: weak, lowers-pressure: weak}
  use: glaucoma and red eyes
  variants:
    - {brands: [Mirvaso], route: topical, form: gel, use: facial redness from rosacea}
apraclonidine:
  brands: [Iopidine]
  route: ophthalmic
  form: drops
  properties: {sedating: weak, lowers-pressure: weak}
  use: glaucoma
dorzolamide:
  brands: [Trusopt]
  route: ophthalmic
  form: drops
  classes: [carbonic-anhydrase-inhibitors]
  properties: {lowers-potassium: none, needs-kidneys: strong}
  use: glaucoma
brinzolamide:
  brands: [Azopt]
  route: ophthalmic
  form: drops
  classes: [carbonic-anhydrase-inhibitors]
  properties: {lowers-potassium: none, needs-kidneys: strong}
  use: glaucoma
netarsudil:
  brands: [Rhopressa]
  route: ophthalmic
  form: drops
  properties: {}
  use: glaucoma
  timeOfDay: evening
levobunolol:
  brands: [Betagan]
  route: ophthalmic
  form: drops
  classes: [nonselective-beta-blockers]
  properties: {slows-pulse: moderate, lowers-pressure: weak, withdrawal: none}
  use: glaucoma
carteolol:
  brands: [Ocupress]
  route: ophthalmic
  form: drops
  classes: [nonselective-beta-blockers]
  properties: {slows-pulse: moderate, lowers-pressure: weak, withdrawal: none}
  use: glaucoma
metipranolol:
  brands: [OptiPranolol]
  route: ophthalmic
  form: drops
  classes: [nonselective-beta-blockers]
  properties: {slows-pulse: moderate, lowers-pressure: weak, withdrawal: none}
  use: glaucoma
carbachol:
  brands: [Miostat]
  route: ophthalmic
  form: drops
  properties: {cholinergic: weak}
  use: glaucoma
echothiophate:
  aliases: [ecothiopate]
  brands: [Phospholine Iodide]
  route: ophthalmic
  form: drops
  classes: [cholinesterase-inhibitors]
  properties: {cholinergic: moderate}
  use: glaucoma
pilocarpine:
  brands: [Salagen]
  properties: {cholinergic: moderate, needs-liver: moderate}
  use: dry mouth
  maxDaily: 30 mg
  variants:
    - {brands: [Isopto Carpine, Vuity, Qlosi], route: ophthalmic, form: drops, use: glaucoma and blurry near vision}
cevimeline:
  brands: [Evoxac]
  form: capsule
  properties: {cholinergic: moderate, cyp2d6-substrate: weak}
  use: dry mouth in Sjogren's syndrome
  maxDaily: 90 mg
aceclidine:
  brands: [Vizz]
  route: ophthalmic
  form: drops
  properties: {}
  use: blurry near vision
artificial tears:
  aliases: [lubricant eye drops]
  brands: [Systane, Refresh, GenTeal, TheraTears, Blink Tears]
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
carboxymethylcellulose:
  aliases: [carmellose]
  brands: [Refresh Tears, Refresh Plus, Refresh Celluvisc]
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
hypromellose:
  aliases: [hydroxypropyl methylcellulose]
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
polyvinyl alcohol:
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
propylene glycol:
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
polyethylene glycol 400:
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
povidone:
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: dry eyes
lifitegrast:
  brands: [Xiidra]
  route: ophthalmic
  form: drops
  properties: {}
  use: dry eyes
perfluorohexyloctane:
  brands: [Miebo]
  route: ophthalmic
  form: drops
  properties: {}
  use: dry eyes
acoltremon:
  brands: [Tryptyr]
  route: ophthalmic
  form: drops
  properties: {}
  use: dry eyes
ketotifen:
  brands: [Zaditor, Alaway]
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: itchy eyes
alcaftadine:
  brands: [Lastacaft]
  route: ophthalmic
  form: drops
  type: otc
  properties: {}
  use: itchy eyes
bepotastine:
  brands: [Bepreve]
  route: ophthalmic
  form: drops
  properties: {}
  use: itchy eyes
epinastine:
  brands: [Elestat]
  route: ophthalmic
  form: drops
  properties: {}
  use: itchy eyes
lodoxamide:
  brands: [Alomide]
  route: ophthalmic
  form: drops
  properties: {}
  use: itchy eyes
nedocromil:
  brands: [Alocril]
  route: ophthalmic
  form: drops
  properties: {}
  use: itchy eyes
naphazoline:
  brands: [Clear Eyes, Naphcon]
  route: ophthalmic
  form: drops
  type: otc
  properties: {boosts-norepinephrine: weak}
  use: red eyes
tetrahydrozoline:
  aliases: [tetryzoline]
  brands: [Visine]
  route: ophthalmic
  form: drops
  type: otc
  properties: {boosts-norepinephrine: weak}
  use: red eyes
loteprednol:
  brands: [Lotemax, Alrex, Eysuvis, Inveltys]
  route: ophthalmic
  form: drops
  classes: [topical-corticosteroids]
  properties: {}
  use: eye inflammation
fluorometholone:
  brands: [FML, Flarex]
  route: ophthalmic
  form: drops
  classes: [topical-corticosteroids]
  properties: {}
  use: eye inflammation
difluprednate:
  brands: [Durezol]
  route: ophthalmic
  form: drops
  classes: [topical-corticosteroids]
  properties: {}
  use: eye inflammation
bromfenac:
  brands: [Prolensa, BromSite]
  route: ophthalmic
  form: drops
  classes: [topical-nsaids]
  properties: {}
  use: pain and swelling after cataract surgery
nepafenac:
  brands: [Nevanac, Ilevro]
  route: ophthalmic
  form: drops
  classes: [topical-nsaids]
  properties: {}
  use: pain and swelling after cataract surgery
besifloxacin:
  brands: [Besivance]
  route: ophthalmic
  form: drops
  properties: {}
  use: eye infections
natamycin:
  brands: [Natacyn]
  route: ophthalmic
  form: drops
  properties: {}
  use: fungal eye infections
gramicidin:
  route: ophthalmic
  form: drops
  properties: {}
  use: eye infections
lotilaner:
  brands: [Xdemvy]
  route: ophthalmic
  form: drops
  properties: {}
  use: eyelid inflammation from mites
cenegermin:
  brands: [Oxervate]
  route: ophthalmic
  form: drops
  properties: {}
  use: nerve damage of the cornea
tropicamide:
  brands: [Mydriacyl]
  route: ophthalmic
  form: drops
  properties: {anticholinergic: weak}
  use: widening the pupil
cyclopentolate:
  brands: [Cyclogyl]
  route: ophthalmic
  form: drops
  properties: {anticholinergic: weak}
  use: widening the pupil
proparacaine:
  aliases: [proxymetacaine]
  brands: [Alcaine]
  route: ophthalmic
  form: drops
  properties: {}
  use: numbing the eye
fluorescein:
  brands: [Fluorescite]
  route: ophthalmic
  form: drops
  properties: {}
  use: eye examinations
aflibercept:
  brands: [Eylea, Eylea HD, Pavblu]
  route: ophthalmic
  form: injection
  properties: {harms-fetus: moderate}
  use: wet macular degeneration and swelling of the retina
ranibizumab:
  brands: [Lucentis, Cimerli, Byooviz, Susvimo]
  route: ophthalmic
  form: injection
  properties: {}
  use: wet macular degeneration and swelling of the retina
faricimab:
  brands: [Vabysmo]
  route: ophthalmic
  form: injection
  properties: {harms-fetus: moderate}
  use: wet macular degeneration and swelling of the retina
brolucizumab:
  brands: [Beovu]
  route: ophthalmic
  form: injection
  properties: {harms-fetus: moderate}
  use: wet macular degeneration and swelling of the retina
avacincaptad pegol:
  brands: [Izervay]
  route: ophthalmic
  form: injection
  properties: {}
  use: advanced dry macular degeneration
verteporfin:
  brands: [Visudyne]
  route: injection
  form: injection
  properties: {triggers-porphyria: strong}
  use: wet macular degeneration
carbamide peroxide:
  brands: [Debrox, Murine Ear]
  route: otic
  form: drops
  type: otc
  properties: {}
  use: earwax
acetic acid:
  brands: [VoSol]
  route: otic
  form: drops
  properties: {}
  use: swimmer's ear
dipivefrin:
  brands: [Propine]
  route: ophthalmic
  form: drops
  properties: {boosts-norepinephrine: weak}
  use: glaucoma
unoprostone:
  aliases: [isopropyl unoprostone]
  brands: [Rescula]
  route: ophthalmic
  form: drops
  classes: [eye-prostaglandins]
  properties: {}
  use: glaucoma
demecarium:
  brands: [Humorsol]
  route: ophthalmic
  form: drops
  classes: [cholinesterase-inhibitors]
  properties: {cholinergic: moderate}
  use: glaucoma
acetylcholine:
  brands: [Miochol-E]
  route: ophthalmic
  form: drops
  properties: {cholinergic: weak}
  use: narrowing the pupil during surgery
benoxinate:
  aliases: [oxybuprocaine]
  route: ophthalmic
  form: drops
  properties: {}
  use: numbing the eye
pegaptanib:
  brands: [Macugen]
  route: ophthalmic
  form: injection
  properties: {}
  use: wet macular degeneration
thonzonium:
  route: otic
  form: drops
  properties: {}
  use: helping ear drops spread
