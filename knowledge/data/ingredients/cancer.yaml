# Chemotherapy, cancer antibodies and hormone therapy, graded from their US labels, FDA's enzyme table and CredibleMeds' QT categories.

anastrozole:
  brands: [Arimidex]
  classes: [aromatase-inhibitors]
  properties: {}
  use: breast cancer
  maxDaily: 1 mg
letrozole:
  brands: [Femara]
  classes: [aromatase-inhibitors]
  properties: {needs-liver: moderate}
  use: breast cancer
  maxDaily: 7.5 mg
exemestane:
  brands: [Aromasin]
  classes: [aromatase-inhibitors]
  properties: {cyp3a-substrate: weak, must-not-fail: strong}
  use: breast cancer
  food: with_food
  maxDaily: 50 mg
tamoxifen:
  brands: [Nolvadex, Soltamox]
  classes: [cancer-drugs, serms]
  properties: {cyp2d6-prodrug: strong, cyp3a-substrate: weak, avoid-cyp3a-inducers: moderate, narrow-margin: none, raises-inr: strong, cyp2c9-inhibitor: weak, prolongs-qt: weak, harms-liver: weak}
  use: breast cancer
  maxDaily: 40 mg
toremifene:
  brands: [Fareston]
  classes: [cancer-drugs, serms]
  properties: {prolongs-qt: moderate, avoid-qt-drugs: strong, cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, raises-inr: moderate, cyp2c9-inhibitor: weak, harms-liver: moderate}
  use: breast cancer
fulvestrant:
  brands: [Faslodex]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, needs-liver: moderate}
  use: breast cancer
  weekly: true
elacestrant:
  brands: [Orserdu]
  classes: [cancer-drugs]
  properties: {cyp3a-substrate: strong, avoid-cyp3a-inhibitors: strong, avoid-cyp3a-inducers: strong, pgp-inhibitor: weak, bcrp-inhibitor: weak, needs-liver: moderate}
  use: breast cancer
  food: with_food
imlunestrant:
  brands: [Inluriyo]
  classes: [cancer-drugs]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, pgp-inhibitor: weak, bcrp-inhibitor: weak, needs-liver: moderate}
  use: breast cancer
  food: empty_stomach
abiraterone:
  brands: [Zytiga, Yonsa]
  classes: [cancer-drugs, antiandrogens]
  properties: {cyp2d6-inhibitor: moderate, cyp2c8-inhibitor: weak, cyp3a-substrate: weak, avoid-cyp3a-inducers: moderate, lowers-potassium: moderate, raises-pressure: moderate, harms-liver: moderate, prolongs-qt: weak, needs-liver: strong}
  use: prostate cancer
  food: empty_stomach
  maxDaily: 2000 mg
enzalutamide:
  brands: [Xtandi]
  classes: [cancer-drugs, antiandrogens]
  properties: {cyp3a-inducer: strong, cyp2c9-inducer: moderate, cyp2c19-inducer: moderate, ugt-inducer: weak, pgp-inhibitor: weak, cyp2c8-substrate: moderate, cyp3a-substrate: weak, avoid-cyp3a-inducers: moderate, lowers-seizure-threshold: moderate, prolongs-qt: weak}
  use: prostate cancer
  maxDaily: 240 mg
  washoutDays: 28
apalutamide:
  brands: [Erleada]
  classes: [cancer-drugs, antiandrogens]
  properties: {cyp3a-inducer: strong, cyp2c19-inducer: moderate, cyp2c9-inducer: weak, pgp-inducer: weak, ugt-inducer: weak, cyp2c8-substrate: weak, cyp3a-substrate: weak, lowers-seizure-threshold: moderate, prolongs-qt: weak}
  use: prostate cancer
  maxDaily: 240 mg
  washoutDays: 21
darolutamide:
  brands: [Nubeqa]
  classes: [cancer-drugs, antiandrogens]
  properties: {bcrp-inhibitor: strong, oatp1b-inhibitor: weak, cyp3a-substrate: weak, pgp-substrate: weak, avoid-cyp3a-inducers: strong, needs-kidneys: moderate, needs-liver: moderate}
  use: prostate cancer
  food: with_food
  maxDaily: 1200 mg
bicalutamide:
  brands: [Casodex]
  classes: [cancer-drugs, antiandrogens]
  properties: {narrow-margin: none, cyp3a-inhibitor: weak, raises-inr: moderate, harms-liver: moderate, prolongs-qt: weak}
  use: prostate cancer
flutamide:
  brands: [Eulexin]
  form: capsule
  classes: [cancer-drugs, antiandrogens]
  properties: {narrow-margin: none, harms-liver: strong, needs-liver: strong, raises-inr: moderate, causes-methemoglobinemia: weak, prolongs-qt: weak}
  use: prostate cancer
nilutamide:
  brands: [Nilandron]
  classes: [cancer-drugs, antiandrogens]
  properties: {narrow-margin: none, harms-liver: moderate, needs-liver: strong, raises-inr: moderate, alcohol-reaction: weak, prolongs-qt: weak}
  use: prostate cancer
leuprolide:
  aliases: [leuprorelin]
  brands: [Lupron, Lupron Depot, Eligard, Camcevi, Fensolvi]
  route: injection
  form: injection
  classes: [cancer-drugs, gnrh-drugs]
  properties: {narrow-margin: none, prolongs-qt: moderate, raises-sugar: weak}
  use: prostate cancer, endometriosis and early puberty
goserelin:
  brands: [Zoladex]
  route: implant
  form: insert
  classes: [cancer-drugs, gnrh-drugs]
  properties: {narrow-margin: none, prolongs-qt: moderate, raises-sugar: weak}
  use: prostate cancer, breast cancer and endometriosis
triptorelin:
  brands: [Trelstar, Triptodur]
  route: injection
  form: injection
  classes: [cancer-drugs, gnrh-drugs]
  properties: {narrow-margin: none, prolongs-qt: moderate, raises-sugar: weak}
  use: prostate cancer and early puberty
histrelin:
  brands: [Supprelin LA, Vantas]
  route: implant
  form: insert
  classes: [cancer-drugs, gnrh-drugs]
  properties: {narrow-margin: none, prolongs-qt: moderate}
  use: early puberty and prostate cancer
degarelix:
  brands: [Firmagon]
  route: injection
  form: injection
  classes: [cancer-drugs, gnrh-drugs]
  properties: {narrow-margin: none, prolongs-qt: moderate}
  use: prostate cancer
relugolix:
  brands: [Orgovyx]
  classes: [cancer-drugs, gnrh-drugs]
  properties: {narrow-margin: none, pgp-substrate: moderate, avoid-cyp3a-inducers: moderate, prolongs-qt: moderate}
  use: prostate cancer
estramustine:
  brands: [Emcyt]
  form: capsule
  classes: [cancer-drugs]
  properties: {causes-clots: moderate, bound-by-metals: moderate}
  use: prostate cancer
  food: empty_stomach
radium-223:
  aliases: [radium ra 223 dichloride]
  brands: [Xofigo]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {suppresses-marrow: moderate}
  use: prostate cancer
lutetium lu 177 vipivotide tetraxetan:
  brands: [Pluvicto]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {suppresses-marrow: strong, harms-kidneys: weak}
  use: prostate cancer
sipuleucel-t:
  brands: [Provenge]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, stimulates-immunity: moderate}
  use: prostate cancer
cyclophosphamide:
  brands: [Cytoxan]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {cyp2b6-substrate: weak, weakens-heart: moderate, lowers-sodium: weak, raises-inr: weak, needs-kidneys: moderate}
  use: cancer and severe autoimmune disease
  variants:
    - {route: oral, form: capsule, use: cancer and severe autoimmune disease}
ifosfamide:
  brands: [Ifex]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {cyp3a-substrate: weak, harms-kidneys: moderate, needs-kidneys: moderate, raises-inr: moderate}
  use: cancer
bendamustine:
  brands: [Treanda, Bendeka, Belrapzo]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {cyp1a2-substrate: weak, needs-kidneys: strong, needs-liver: strong, harms-liver: moderate}
  use: leukemia and lymphoma
melphalan:
  brands: [Alkeran, Evomela]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {needs-kidneys: moderate}
  use: myeloma
  variants:
    - {route: oral, use: myeloma}
chlorambucil:
  brands: [Leukeran]
  classes: [cytotoxics, alkylating-drugs]
  properties: {lowers-seizure-threshold: weak}
  use: leukemia and lymphoma
busulfan:
  brands: [Myleran]
  classes: [cytotoxics, alkylating-drugs]
  properties: {lowers-seizure-threshold: moderate, cyp3a-substrate: weak, harms-liver: moderate}
  use: leukemia
  variants:
    - {brands: [Busulfex], route: injection, form: injection, use: leukemia}
treosulfan:
  brands: [Grafapex]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {}
  use: cancer
carmustine:
  brands: [BiCNU]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {harms-kidneys: weak}
  use: brain tumors and lymphoma
lomustine:
  brands: [Gleostine, CeeNU]
  form: capsule
  classes: [cytotoxics, alkylating-drugs]
  properties: {harms-liver: moderate}
  use: brain tumors and lymphoma
  weekly: true
streptozocin:
  brands: [Zanosar]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {harms-kidneys: strong, needs-kidneys: moderate}
  use: cancer
dacarbazine:
  aliases: [dtic]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {harms-liver: strong}
  use: melanoma and lymphoma
temozolomide:
  brands: [Temodar]
  form: capsule
  classes: [cytotoxics, alkylating-drugs]
  properties: {harms-liver: moderate}
  use: brain tumors
procarbazine:
  brands: [Matulane]
  form: capsule
  classes: [cytotoxics, alkylating-drugs, maois]
  properties: {alcohol-reaction: moderate, sedating: weak, serotonergic: moderate}
  use: lymphoma
  washoutDays: 14
thiotepa:
  brands: [Tepadina]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {cyp3a-substrate: weak, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, cyp2b6-inhibitor: moderate}
  use: cancer
mechlorethamine:
  aliases: [chlormethine]
  brands: [Mustargen]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {}
  use: lymphoma
  variants:
    - {brands: [Valchlor], route: topical, form: gel, properties: {harms-fetus: strong}, use: lymphoma of the skin}
altretamine:
  brands: [Hexalen]
  form: capsule
  classes: [cytotoxics, alkylating-drugs]
  properties: {harms-nerves: moderate}
  use: ovarian cancer
trabectedin:
  brands: [Yondelis]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, harms-liver: moderate, harms-muscles: moderate, weakens-heart: moderate, needs-liver: strong}
  use: sarcoma
lurbinectedin:
  brands: [Zepzelca]
  route: injection
  form: injection
  classes: [cytotoxics, alkylating-drugs]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: strong, avoid-cyp3a-inducers: moderate, harms-liver: moderate}
  use: small cell lung cancer
cisplatin:
  brands: [Platinol]
  route: injection
  form: injection
  classes: [cytotoxics, platinums]
  properties: {harms-kidneys: strong, harms-hearing: strong, harms-nerves: strong, lowers-potassium: moderate, needs-kidneys: strong, oct2-substrate: weak}
  use: cancer
carboplatin:
  brands: [Paraplatin]
  route: injection
  form: injection
  classes: [cytotoxics, platinums]
  properties: {harms-kidneys: moderate, harms-hearing: moderate, harms-nerves: moderate, needs-kidneys: moderate}
  use: cancer
oxaliplatin:
  brands: [Eloxatin]
  route: injection
  form: injection
  classes: [cytotoxics, platinums]
  properties: {harms-nerves: strong, prolongs-qt: strong, harms-kidneys: weak, needs-kidneys: moderate, avoid-qt-drugs: strong, harms-liver: moderate, bleeding: weak, raises-inr: weak}
  use: colorectal cancer
fluorouracil:
  aliases: [5-fu, 5-fluorouracil]
  brands: [Adrucil]
  route: injection
  form: injection
  classes: [cytotoxics, fluoropyrimidines]
  properties: {prolongs-qt: weak}
  use: cancer
  variants:
    - {brands: [Efudex, Carac, Tolak, Fluoroplex], route: topical, form: cream, properties: {harms-fetus: strong, harms-nursing: strong}, use: sun-damaged skin and surface skin cancers}
capecitabine:
  brands: [Xeloda]
  classes: [cytotoxics, fluoropyrimidines]
  properties: {needs-kidneys: strong, prolongs-qt: weak}
  use: breast, colorectal and other cancers
  food: with_food
floxuridine:
  brands: [FUDR]
  route: injection
  form: injection
  classes: [cytotoxics, fluoropyrimidines]
  properties: {}
  use: cancer
tegafur:
  form: capsule
  classes: [cytotoxics, fluoropyrimidines]
  properties: {}
  use: cancer
trifluridine:
  classes: [cytotoxics]
  properties: {needs-kidneys: moderate}
  use: colorectal and stomach cancer
  food: with_food
  variants:
    - {brands: [Viroptic], route: ophthalmic, form: drops, use: herpes infection of the eye}
gemcitabine:
  brands: [Gemzar, Infugem]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {raises-inr: weak, harms-liver: moderate}
  use: cancer
cytarabine:
  aliases: [ara-c]
  brands: [Cytosar-U]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {}
  use: leukemia
azacitidine:
  brands: [Vidaza]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {}
  use: myelodysplastic syndrome and leukemia
  variants:
    - {brands: [Onureg], route: oral, use: myelodysplastic syndrome and leukemia}
decitabine:
  brands: [Dacogen]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {}
  use: myelodysplastic syndrome
fludarabine:
  brands: [Fludara]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {needs-kidneys: strong}
  use: leukemia
cladribine:
  brands: [Mavenclad]
  classes: [cytotoxics]
  properties: {needs-kidneys: strong, bcrp-substrate: weak}
  use: multiple sclerosis and hairy cell leukemia
  variants:
    - {brands: [Leustatin], route: injection, form: injection, use: multiple sclerosis and hairy cell leukemia}
clofarabine:
  brands: [Clolar]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {harms-kidneys: moderate, harms-liver: moderate, needs-kidneys: moderate, bleeding: weak}
  use: leukemia
nelarabine:
  brands: [Arranon]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {harms-nerves: strong}
  use: leukemia and lymphoma
pentostatin:
  brands: [Nipent]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {harms-kidneys: moderate, needs-kidneys: moderate}
  use: hairy cell leukemia
mercaptopurine:
  aliases: [6-mp, 6-mercaptopurine]
  brands: [Purinethol, Purixan]
  classes: [cytotoxics, thiopurines]
  properties: {harms-liver: moderate, needs-kidneys: moderate}
  use: leukemia and inflammatory bowel disease
thioguanine:
  aliases: [tioguanine]
  brands: [Tabloid]
  classes: [cytotoxics, thiopurines]
  properties: {harms-liver: moderate, lowers-inr: none}
  use: leukemia
pemetrexed:
  brands: [Alimta, Pemfexy]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {antifolate: strong, oat-substrate: moderate, harms-kidneys: weak, needs-kidneys: strong}
  use: lung cancer and mesothelioma
pralatrexate:
  brands: [Folotyn]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {antifolate: strong, oat-substrate: moderate, needs-kidneys: moderate, harms-liver: moderate}
  use: lymphoma
hydroxyurea:
  aliases: [hydroxycarbamide]
  brands: [Hydrea, Droxia, Siklos, Xromi]
  form: capsule
  classes: [cytotoxics]
  properties: {suppresses-immunity: moderate, narrow-margin: moderate, needs-kidneys: moderate}
  use: sickle cell disease and blood cancers
doxorubicin:
  brands: [Adriamycin, Doxil]
  route: injection
  form: injection
  classes: [cytotoxics, anthracyclines]
  properties: {cyp3a-substrate: weak, cyp2d6-substrate: weak, pgp-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, needs-liver: strong}
  use: cancer
daunorubicin:
  brands: [Cerubidine]
  route: injection
  form: injection
  classes: [cytotoxics, anthracyclines]
  properties: {pgp-substrate: moderate, needs-liver: moderate, needs-kidneys: moderate}
  use: leukemia
epirubicin:
  brands: [Ellence]
  route: injection
  form: injection
  classes: [cytotoxics, anthracyclines]
  properties: {needs-liver: strong}
  use: breast cancer
idarubicin:
  brands: [Idamycin]
  route: injection
  form: injection
  classes: [cytotoxics, anthracyclines]
  properties: {needs-liver: moderate, needs-kidneys: moderate}
  use: leukemia
mitoxantrone:
  brands: [Novantrone]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {weakens-heart: strong, bcrp-substrate: weak, needs-liver: strong}
  use: cancer and multiple sclerosis
bleomycin:
  brands: [Blenoxane]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {suppresses-marrow: weak, suppresses-immunity: moderate, needs-kidneys: moderate}
  use: cancer
mitomycin:
  brands: [Mutamycin]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {harms-kidneys: moderate, needs-kidneys: strong}
  use: cancer
dactinomycin:
  aliases: [actinomycin d]
  brands: [Cosmegen]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {harms-liver: moderate}
  use: cancer
paclitaxel:
  aliases: [nab-paclitaxel]
  brands: [Taxol, Abraxane]
  route: injection
  form: injection
  classes: [cytotoxics, taxanes]
  properties: {cyp2c8-substrate: moderate, cyp3a-substrate: weak, pgp-substrate: weak, needs-liver: moderate, oatp1b-substrate: weak}
  use: cancer
docetaxel:
  brands: [Taxotere, Docivyx]
  route: injection
  form: injection
  classes: [cytotoxics, taxanes]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, pgp-substrate: weak, needs-liver: strong, oatp1b-substrate: weak, harms-liver: moderate}
  use: cancer
cabazitaxel:
  brands: [Jevtana]
  route: injection
  form: injection
  classes: [cytotoxics, taxanes]
  properties: {cyp3a-substrate: weak, avoid-cyp3a-inhibitors: moderate, needs-liver: strong}
  use: prostate cancer
vincristine:
  brands: [Oncovin, Vincasar, Marqibo]
  route: injection
  form: injection
  classes: [cytotoxics, vinca-alkaloids]
  properties: {suppresses-marrow: weak, slows-gut: weak, needs-liver: moderate, avoid-cyp3a-inducers: moderate}
  use: cancer
  weekly: true
vinblastine:
  brands: [Velban]
  route: injection
  form: injection
  classes: [cytotoxics, vinca-alkaloids]
  properties: {needs-liver: moderate}
  use: cancer
  weekly: true
vinorelbine:
  brands: [Navelbine]
  route: injection
  form: injection
  classes: [cytotoxics, vinca-alkaloids]
  properties: {needs-liver: moderate, harms-liver: moderate}
  use: lung and breast cancer
  weekly: true
vindesine:
  brands: [Eldisine]
  route: injection
  form: injection
  classes: [cytotoxics, vinca-alkaloids]
  properties: {}
  use: cancer
vinflunine:
  brands: [Javlor]
  route: injection
  form: injection
  classes: [cytotoxics, vinca-alkaloids]
  properties: {prolongs-qt: weak}
  use: cancer
eribulin:
  brands: [Halaven]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {prolongs-qt: moderate, harms-nerves: strong, needs-liver: moderate, needs-kidneys: moderate}
  use: breast cancer and liposarcoma
ixabepilone:
  brands: [Ixempra]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, harms-nerves: strong, needs-liver: strong}
  use: breast cancer
irinotecan:
  brands: [Camptosar, Onivyde]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {cyp3a-substrate: moderate, ugt-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, cholinergic: weak, needs-liver: moderate}
  use: colorectal and pancreatic cancer
topotecan:
  brands: [Hycamtin]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {needs-kidneys: moderate}
  use: cancer
  variants:
    - {route: oral, form: capsule, properties: {pgp-substrate: moderate, bcrp-substrate: moderate}, use: cancer}
etoposide:
  aliases: [vp-16]
  brands: [Toposar, Etopophos, VePesid]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {cyp3a-substrate: weak, pgp-substrate: moderate, raises-inr: moderate, needs-kidneys: moderate}
  use: cancer
  variants:
    - {route: oral, form: capsule, use: cancer}
teniposide:
  brands: [Vumon]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {cyp3a-substrate: weak}
  use: leukemia
omacetaxine:
  brands: [Synribo]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {bleeding: moderate, raises-sugar: moderate}
  use: leukemia
amsacrine:
  brands: [Amsidine]
  route: injection
  form: injection
  classes: [cytotoxics]
  properties: {prolongs-qt: moderate}
  use: leukemia
tipiracil:
  classes: [cancer-drugs]
  properties: {narrow-margin: none}
  use: helping trifluridine work
cedazuridine:
  classes: [cancer-drugs]
  properties: {narrow-margin: none}
  use: helping decitabine work
  food: empty_stomach
arsenic trioxide:
  brands: [Trisenox]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {prolongs-qt: strong, avoid-qt-drugs: strong, narrow-margin: strong, harms-liver: moderate, harms-nerves: moderate, suppresses-marrow: weak}
  use: leukemia
asparaginase:
  aliases: [l-asparaginase]
  brands: [Rylaze, Erwinaze, Elspar]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {harms-liver: moderate, harms-pancreas: moderate, causes-clots: moderate, raises-sugar: moderate, suppresses-immunity: moderate, bleeding: weak}
  use: leukemia
pegaspargase:
  brands: [Oncaspar]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {harms-liver: moderate, harms-pancreas: moderate, causes-clots: moderate, raises-sugar: moderate, suppresses-immunity: moderate, needs-liver: strong, bleeding: weak}
  use: leukemia
calaspargase pegol:
  brands: [Asparlas]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {harms-liver: moderate, harms-pancreas: moderate, causes-clots: moderate, raises-sugar: moderate, suppresses-immunity: moderate, needs-liver: strong, bleeding: weak}
  use: leukemia
bortezomib:
  brands: [Velcade]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {cyp3a-substrate: weak, avoid-cyp3a-inducers: moderate, harms-nerves: strong, suppresses-marrow: moderate, suppresses-immunity: moderate, lowers-pressure: weak, needs-liver: moderate, harms-liver: moderate}
  use: myeloma and lymphoma
carfilzomib:
  brands: [Kyprolis]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {weakens-heart: moderate, causes-clots: moderate, suppresses-marrow: moderate, suppresses-immunity: moderate, harms-kidneys: weak, harms-liver: moderate, bleeding: weak}
  use: myeloma
romidepsin:
  brands: [Istodax]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {cyp3a-substrate: weak, avoid-cyp3a-inducers: moderate, prolongs-qt: moderate, suppresses-marrow: strong, suppresses-immunity: moderate, raises-inr: moderate}
  use: lymphoma
belinostat:
  brands: [Beleodaq]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {ugt-substrate: moderate, suppresses-marrow: moderate, suppresses-immunity: moderate, harms-liver: moderate}
  use: lymphoma
temsirolimus:
  brands: [Torisel]
  route: injection
  form: injection
  classes: [cancer-drugs, mtor-inhibitors]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, suppresses-marrow: moderate, raises-sugar: moderate, needs-liver: strong}
  use: kidney cancer
aldesleukin:
  aliases: [interleukin-2]
  brands: [Proleukin]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {stimulates-immunity: strong, lowers-pressure: moderate, harms-kidneys: moderate, harms-liver: moderate}
  use: kidney cancer and melanoma
imetelstat:
  brands: [Rytelo]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {suppresses-marrow: strong}
  use: anemia in myelodysplastic syndrome
talimogene laherparepvec:
  brands: [Imlygic]
  route: injection
  form: injection
  classes: [cancer-drugs, live-vaccines]
  properties: {narrow-margin: none}
  use: melanoma
lutetium lu 177 dotatate:
  brands: [Lutathera]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {suppresses-marrow: moderate, harms-kidneys: moderate}
  use: neuroendocrine tumors
ziv-aflibercept:
  brands: [Zaltrap]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, bleeding: moderate, raises-pressure: moderate}
  use: colorectal cancer
porfimer:
  aliases: [dihematoporphyrin ether]
  brands: [Photofrin]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none}
  use: light therapy for esophageal and lung cancer
pembrolizumab:
  brands: [Keytruda]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
nivolumab:
  brands: [Opdivo]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
ipilimumab:
  brands: [Yervoy]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
atezolizumab:
  brands: [Tecentriq]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
durvalumab:
  brands: [Imfinzi]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
avelumab:
  brands: [Bavencio]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
cemiplimab:
  brands: [Libtayo]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
dostarlimab:
  brands: [Jemperli]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
tremelimumab:
  brands: [Imjudo]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
relatlimab:
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
tislelizumab:
  brands: [Tevimbra]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
toripalimab:
  brands: [Loqtorzi]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
retifanlimab:
  brands: [Zynyz]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
cosibelimab:
  brands: [Unloxcyt]
  route: injection
  form: injection
  classes: [checkpoint-inhibitors]
  properties: {}
  use: cancer
  weekly: true
trastuzumab:
  brands: [Herceptin, Kanjinti, Ogivri, Trazimera, Herzuma, Ontruzant]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {weakens-heart: moderate}
  use: HER2-positive breast and stomach cancer
pertuzumab:
  brands: [Perjeta]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {weakens-heart: moderate}
  use: HER2-positive breast cancer
margetuximab:
  brands: [Margenza]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {weakens-heart: moderate}
  use: HER2-positive breast cancer
zanidatamab:
  brands: [Ziihera]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {weakens-heart: moderate}
  use: bile duct cancer
trastuzumab emtansine:
  aliases: [ado-trastuzumab emtansine]
  brands: [Kadcyla]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {weakens-heart: moderate, harms-liver: strong, suppresses-marrow: moderate, bleeding: weak, harms-nerves: moderate, cyp3a-substrate: weak, avoid-cyp3a-inhibitors: moderate, narrow-margin: moderate}
  use: HER2-positive breast cancer
trastuzumab deruxtecan:
  aliases: [fam-trastuzumab deruxtecan]
  brands: [Enhertu]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {weakens-heart: moderate, suppresses-marrow: strong, suppresses-immunity: moderate}
  use: cancer
datopotamab deruxtecan:
  brands: [Datroway]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-marrow: weak}
  use: breast and lung cancer
sacituzumab govitecan:
  aliases: [sacituzumab]
  brands: [Trodelvy]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-marrow: strong, suppresses-immunity: strong, ugt-substrate: moderate, narrow-margin: moderate}
  use: breast cancer
bevacizumab:
  brands: [Avastin, Mvasi, Zirabev, Alymsys, Vegzelma]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {bleeding: moderate, raises-pressure: moderate, causes-clots: moderate}
  use: cancer
ramucirumab:
  brands: [Cyramza]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {bleeding: moderate, raises-pressure: moderate}
  use: cancer
cetuximab:
  brands: [Erbitux]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {}
  use: colorectal, head and neck cancer
panitumumab:
  brands: [Vectibix]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {}
  use: colorectal cancer
necitumumab:
  brands: [Portrazza]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {causes-clots: moderate}
  use: lung cancer
amivantamab:
  brands: [Rybrevant]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {}
  use: lung cancer
zolbetuximab:
  brands: [Vyloy]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {}
  use: stomach cancer
daratumumab:
  brands: [Darzalex, Darzalex Faspro]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: moderate, suppresses-marrow: moderate}
  use: myeloma
isatuximab:
  brands: [Sarclisa]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: moderate, suppresses-marrow: moderate}
  use: myeloma
elotuzumab:
  brands: [Empliciti]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: moderate, harms-liver: moderate}
  use: myeloma
belantamab mafodotin:
  brands: [Blenrep]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-marrow: moderate}
  use: myeloma
teclistamab:
  brands: [Tecvayli]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate, harms-liver: moderate}
  use: myeloma
elranatamab:
  brands: [Elrexfio]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate, harms-liver: moderate}
  use: myeloma
talquetamab:
  brands: [Talvey]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate}
  use: myeloma
linvoseltamab:
  brands: [Lynozyfic]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate, harms-liver: moderate}
  use: myeloma
obinutuzumab:
  brands: [Gazyva]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate}
  use: leukemia and lymphoma
tafasitamab:
  brands: [Monjuvi]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate}
  use: lymphoma
mogamulizumab:
  brands: [Poteligeo]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: moderate}
  use: lymphoma of the skin
epcoritamab:
  brands: [Epkinly]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate}
  use: lymphoma
glofitamab:
  brands: [Columvi]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate}
  use: lymphoma
mosunetuzumab:
  brands: [Lunsumio]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate}
  use: lymphoma
blinatumomab:
  brands: [Blincyto]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate, lowers-seizure-threshold: weak}
  use: leukemia
tarlatamab:
  brands: [Imdelltra]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: moderate, suppresses-marrow: moderate, harms-liver: moderate}
  use: small cell lung cancer
tebentafusp:
  brands: [Kimmtrak]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {}
  use: melanoma of the eye
dinutuximab:
  brands: [Unituxin]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {harms-nerves: moderate, suppresses-marrow: moderate}
  use: neuroblastoma
brentuximab vedotin:
  aliases: [brentuximab]
  brands: [Adcetris]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate, harms-nerves: strong, cyp3a-substrate: weak, narrow-margin: moderate, needs-kidneys: strong, needs-liver: strong, harms-liver: moderate}
  use: lymphoma
polatuzumab vedotin:
  brands: [Polivy]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: moderate, harms-nerves: strong, cyp3a-substrate: weak, narrow-margin: moderate, needs-liver: strong, harms-liver: moderate}
  use: lymphoma
enfortumab vedotin:
  aliases: [enfortumab]
  brands: [Padcev]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {harms-nerves: strong, raises-sugar: moderate, cyp3a-substrate: weak, narrow-margin: moderate, needs-liver: strong}
  use: bladder cancer
tisotumab vedotin:
  aliases: [tisotumab]
  brands: [Tivdak]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {harms-nerves: moderate, bleeding: moderate, cyp3a-substrate: weak, narrow-margin: moderate}
  use: cervical cancer
mirvetuximab soravtansine:
  brands: [Elahere]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {harms-nerves: moderate, cyp3a-substrate: weak, narrow-margin: moderate}
  use: ovarian cancer
loncastuximab tesirine:
  brands: [Zynlonta]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: moderate, suppresses-marrow: moderate}
  use: lymphoma
gemtuzumab ozogamicin:
  aliases: [gemtuzumab]
  brands: [Mylotarg]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: strong, harms-liver: strong, prolongs-qt: moderate, bleeding: moderate}
  use: leukemia
inotuzumab ozogamicin:
  brands: [Besponsa]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: strong, harms-liver: strong, prolongs-qt: moderate, avoid-qt-drugs: strong}
  use: leukemia
ibritumomab tiuxetan:
  aliases: [ibritumomab]
  brands: [Zevalin]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: strong, bleeding: moderate}
  use: lymphoma
tisagenlecleucel:
  brands: [Kymriah]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: strong}
  use: leukemia and lymphoma
axicabtagene ciloleucel:
  brands: [Yescarta]
  route: injection
  form: injection
  classes: [cancer-antibodies]
  properties: {suppresses-immunity: strong, suppresses-marrow: strong}
  use: lymphoma
leucovorin:
  aliases: [folinic acid, calcium folinate]
  brands: [Wellcovorin]
  classes: [folates]
  properties: {}
  use: protecting against methotrexate and boosting fluorouracil
  variants:
    - {route: injection, form: injection, use: protecting against methotrexate and boosting fluorouracil}
levoleucovorin:
  brands: [Fusilev, Khapzory]
  route: injection
  form: injection
  classes: [folates]
  properties: {}
  use: protecting against methotrexate and boosting fluorouracil
mesna:
  brands: [Mesnex]
  route: injection
  form: injection
  properties: {harms-nursing: strong}
  use: protecting the bladder during chemotherapy
dexrazoxane:
  brands: [Zinecard, Totect]
  route: injection
  form: injection
  properties: {suppresses-marrow: moderate, harms-fetus: strong, harms-nursing: strong, needs-kidneys: moderate}
  use: protecting the heart during chemotherapy
amifostine:
  brands: [Ethyol]
  route: injection
  form: injection
  properties: {lowers-pressure: strong, lowers-calcium: moderate, harms-nursing: strong, harms-fetus: strong}
  use: protecting the kidneys and salivary glands during cancer treatment
trilaciclib:
  brands: [Cosela]
  route: injection
  form: injection
  properties: {oct2-inhibitor: moderate, harms-fetus: strong}
  use: protecting the bone marrow during chemotherapy
palifermin:
  brands: [Kepivance]
  route: injection
  form: injection
  properties: {harms-nursing: strong}
  use: preventing mouth sores during cancer treatment
valrubicin:
  brands: [Valstar]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none}
  use: bladder cancer, given into the bladder
tagraxofusp:
  brands: [Elzonris]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, harms-liver: moderate}
  use: a rare blood cancer
denileukin diftitox:
  brands: [Lymphir, Ontak]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, harms-liver: moderate}
  use: lymphoma of the skin
naxitamab:
  brands: [Danyelza]
  route: injection
  form: injection
  classes: [cancer-drugs, cancer-antibodies]
  properties: {harms-nerves: moderate, raises-pressure: moderate}
  use: neuroblastoma
moxetumomab pasudotox:
  brands: [Lumoxiti]
  route: injection
  form: injection
  classes: [cancer-drugs, cancer-antibodies]
  properties: {harms-kidneys: moderate, needs-kidneys: strong}
  use: hairy cell leukemia
idecabtagene vicleucel:
  brands: [Abecma]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, suppresses-immunity: strong, suppresses-marrow: strong}
  use: myeloma
ciltacabtagene autoleucel:
  brands: [Carvykti]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, suppresses-immunity: strong, suppresses-marrow: strong}
  use: myeloma
lisocabtagene maraleucel:
  brands: [Breyanzi]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, suppresses-immunity: strong, suppresses-marrow: strong}
  use: lymphoma
brexucabtagene autoleucel:
  brands: [Tecartus]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, suppresses-immunity: strong, suppresses-marrow: strong}
  use: leukemia and lymphoma
raltitrexed:
  brands: [Tomudex]
  route: injection
  form: injection
  classes: [cancer-drugs, cytotoxics]
  properties: {antifolate: strong, needs-kidneys: strong}
  use: colorectal cancer
iobenguane:
  aliases: [3-iodobenzylguanidine, mibg]
  brands: [Azedra, AdreView]
  route: injection
  form: injection
  classes: [cancer-drugs]
  properties: {narrow-margin: none, suppresses-marrow: moderate}
  use: finding and treating adrenal and nerve tumors
sodium iodide i 131:
  aliases: [radioactive iodine, radioiodine]
  brands: [Hicon]
  form: capsule
  classes: [cancer-drugs]
  properties: {narrow-margin: none, suppresses-marrow: weak}
  use: an overactive thyroid and thyroid cancer
