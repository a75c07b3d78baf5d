# Graded from each drug's US label and FDA's table of enzyme and transporter roles; drugs sold only abroad, from their labels there.

warfarin:
  brands: [Coumadin, Jantoven]
  classes: [vitamin-k-antagonists]
  properties: {cyp2c9-substrate: moderate, cyp3a-substrate: weak, cyp1a2-substrate: weak, needs-liver: moderate}
  use: preventing and treating blood clots
  timeOfDay: evening
  maxDaily: 10 mg
  washoutDays: 5

apixaban:
  brands: [Eliquis]
  classes: [direct-anticoagulants]
  properties: {cyp3a-substrate: moderate, pgp-substrate: moderate, avoid-cyp3a-inducers: moderate, needs-kidneys: moderate, needs-liver: strong, harms-fetus: moderate, harms-nursing: strong, withdrawal: strong}
  use: preventing strokes in atrial fibrillation, and treating and preventing blood clots
  maxDaily: 20 mg

rivaroxaban:
  brands: [Xarelto]
  classes: [direct-anticoagulants]
  properties: {cyp3a-substrate: moderate, pgp-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, bcrp-substrate: weak, needs-kidneys: moderate, needs-liver: strong, harms-fetus: moderate, harms-nursing: moderate, withdrawal: strong}
  use: preventing strokes in atrial fibrillation, and treating and preventing blood clots
  food: with_food
  maxDaily: 30 mg

dabigatran:
  aliases: [dabigatran etexilate]
  form: capsule
  brands: [Pradaxa]
  classes: [direct-anticoagulants]
  properties: {pgp-substrate: strong, needs-kidneys: moderate, harms-fetus: moderate, harms-nursing: strong, withdrawal: strong}
  use: preventing strokes in atrial fibrillation, and treating and preventing blood clots
  maxDaily: 300 mg

edoxaban:
  brands: [Savaysa, Lixiana]
  classes: [direct-anticoagulants]
  properties: {pgp-substrate: moderate, needs-kidneys: moderate, needs-liver: strong, harms-fetus: moderate, harms-nursing: strong, withdrawal: strong}
  use: preventing strokes in atrial fibrillation, and treating blood clots
  maxDaily: 60 mg

betrixaban:
  form: capsule
  brands: [Bevyxxa]
  classes: [direct-anticoagulants]
  properties: {pgp-substrate: moderate, needs-kidneys: moderate, needs-liver: strong}
  use: preventing blood clots after a hospital stay
  food: with_food

heparin:
  aliases: [unfractionated heparin, UFH]
  route: injection
  form: injection
  classes: [heparins]
  properties: {}
  use: preventing and treating blood clots

enoxaparin:
  route: injection
  form: injection
  brands: [Lovenox, Clexane]
  classes: [heparins]
  properties: {needs-kidneys: moderate}
  use: preventing and treating blood clots

dalteparin:
  route: injection
  form: injection
  brands: [Fragmin]
  classes: [heparins]
  properties: {needs-kidneys: moderate}
  use: preventing and treating blood clots

tinzaparin:
  route: injection
  form: injection
  brands: [Innohep]
  classes: [heparins]
  properties: {needs-kidneys: moderate}
  use: treating blood clots

nadroparin:
  route: injection
  form: injection
  brands: [Fraxiparine]
  classes: [heparins]
  properties: {needs-kidneys: moderate}
  use: preventing and treating blood clots

danaparoid:
  route: injection
  form: injection
  brands: [Orgaran]
  classes: [anticoagulants]
  properties: {needs-kidneys: moderate}
  use: preventing blood clots

fondaparinux:
  route: injection
  form: injection
  brands: [Arixtra]
  classes: [anticoagulants]
  properties: {needs-kidneys: strong}
  use: preventing and treating blood clots
  maxDaily: 10 mg

argatroban:
  route: injection
  form: injection
  brands: [Acova]
  classes: [anticoagulants]
  properties: {needs-liver: moderate}
  use: blood clots in people who react to heparin

bivalirudin:
  route: injection
  form: injection
  brands: [Angiomax]
  classes: [anticoagulants]
  properties: {needs-kidneys: moderate}
  use: preventing clots during heart procedures

desirudin:
  route: injection
  form: injection
  brands: [Iprivask]
  classes: [anticoagulants]
  properties: {needs-kidneys: moderate}
  use: preventing clots after hip surgery

lepirudin:
  route: injection
  form: injection
  brands: [Refludan]
  classes: [anticoagulants]
  properties: {needs-kidneys: moderate}
  use: blood clots in people who react to heparin

antithrombin iii:
  aliases: [antithrombin, antithrombin alfa]
  route: injection
  form: injection
  brands: [Thrombate III, ATryn]
  properties: {bleeding: moderate}
  use: inherited antithrombin deficiency

protein c:
  route: injection
  form: injection
  brands: [Ceprotin]
  properties: {bleeding: moderate}
  use: inherited protein C deficiency

acenocoumarol:
  aliases: [nicoumalone]
  brands: [Sintrom, Sinthrome]
  classes: [vitamin-k-antagonists]
  properties: {cyp2c9-substrate: moderate, needs-liver: strong}
  use: preventing and treating blood clots

phenprocoumon:
  brands: [Marcumar]
  classes: [vitamin-k-antagonists]
  properties: {cyp2c9-substrate: moderate, cyp3a-substrate: weak, needs-liver: strong}
  use: preventing and treating blood clots
  washoutDays: 14

phenindione:
  brands: [Dindevan]
  classes: [vitamin-k-antagonists]
  properties: {needs-liver: strong, needs-kidneys: strong, harms-nursing: strong}
  use: preventing and treating blood clots

dicumarol:
  aliases: [dicoumarol]
  classes: [vitamin-k-antagonists]
  properties: {cyp2c9-substrate: moderate, needs-liver: strong}
  use: preventing and treating blood clots

anisindione:
  brands: [Miradon]
  classes: [vitamin-k-antagonists]
  properties: {needs-liver: strong}
  use: preventing and treating blood clots

clopidogrel:
  brands: [Plavix]
  classes: [p2y12-inhibitors]
  properties: {cyp2c19-prodrug: strong, cyp2c8-inhibitor: moderate, cyp2b6-inhibitor: weak}
  use: preventing heart attacks, strokes and clots in stents
  maxDaily: 300 mg
  washoutDays: 5

ticagrelor:
  brands: [Brilinta]
  classes: [p2y12-inhibitors]
  properties: {cyp3a-substrate: strong, cyp3a-inhibitor: weak, pgp-inhibitor: weak, bcrp-inhibitor: weak, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, narrow-margin: moderate, slows-pulse: weak, needs-liver: strong, harms-nursing: strong}
  use: preventing heart attacks, strokes and clots in stents
  maxDaily: 180 mg

prasugrel:
  brands: [Effient]
  classes: [p2y12-inhibitors]
  properties: {}
  use: preventing heart attacks and clots in stents
  maxDaily: 60 mg
  washoutDays: 7

cangrelor:
  route: injection
  form: injection
  brands: [Kengreal]
  classes: [p2y12-inhibitors]
  properties: {}
  use: preventing clots during stent placement

ticlopidine:
  brands: [Ticlid]
  classes: [p2y12-inhibitors]
  properties: {cyp2c19-inhibitor: strong, cyp2b6-inhibitor: weak, cyp1a2-inhibitor: weak, suppresses-marrow: moderate, needs-liver: strong}
  use: preventing strokes
  food: with_food
  maxDaily: 500 mg

cilostazol:
  brands: [Pletal]
  classes: [antiplatelets]
  properties: {cyp3a-substrate: moderate, cyp2c19-substrate: moderate, cyp3a-inhibitor: weak, weakens-heart: strong, prolongs-qt: strong}
  use: leg pain on walking from poor circulation
  food: empty_stomach
  maxDaily: 200 mg

dipyridamole:
  brands: [Persantine]
  classes: [antiplatelets]
  properties: {lowers-pressure: weak}
  use: preventing blood clots and strokes
  maxDaily: 400 mg
  variants:
    - {route: injection, form: injection, use: heart stress tests}

vorapaxar:
  brands: [Zontivity]
  classes: [antiplatelets]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, narrow-margin: moderate, needs-liver: strong, harms-nursing: strong}
  use: preventing heart attacks and strokes
  maxDaily: 2.08 mg
  washoutDays: 28

abciximab:
  route: injection
  form: injection
  brands: [ReoPro]
  classes: [glycoprotein-inhibitors]
  properties: {}
  use: preventing clots during heart procedures

eptifibatide:
  route: injection
  form: injection
  brands: [Integrilin]
  classes: [glycoprotein-inhibitors]
  properties: {needs-kidneys: moderate}
  use: heart attacks and heart procedures

tirofiban:
  route: injection
  form: injection
  brands: [Aggrastat]
  classes: [glycoprotein-inhibitors]
  properties: {needs-kidneys: moderate}
  use: heart attacks and heart procedures

anagrelide:
  form: capsule
  brands: [Agrylin]
  properties: {bleeding: moderate, prolongs-qt: strong, cyp1a2-substrate: moderate, weakens-heart: weak, needs-liver: moderate, harms-nursing: strong}
  use: a platelet count that is too high
  maxDaily: 10 mg

pentoxifylline:
  aliases: [oxpentifylline]
  release: extended
  brands: [Trental]
  properties: {bleeding: weak, raises-inr: moderate, cyp1a2-substrate: weak, needs-kidneys: moderate}
  use: leg pain on walking from poor circulation
  food: with_food
  maxDaily: 1200 mg

caplacizumab:
  route: injection
  form: injection
  brands: [Cablivi]
  properties: {bleeding: moderate}
  use: the clotting disorder TTP

defibrotide:
  route: injection
  form: injection
  brands: [Defitelio]
  classes: [thrombolytics]
  properties: {}
  use: blocked liver veins after a stem cell transplant

alteplase:
  aliases: [tPA, tissue plasminogen activator]
  route: injection
  form: injection
  brands: [Activase, Cathflo Activase]
  classes: [thrombolytics]
  properties: {causes-angioedema: weak}
  use: dissolving clots in a stroke, heart attack or lung

tenecteplase:
  route: injection
  form: injection
  brands: [TNKase]
  classes: [thrombolytics]
  properties: {}
  use: dissolving clots in a heart attack or stroke

reteplase:
  route: injection
  form: injection
  brands: [Retavase]
  classes: [thrombolytics]
  properties: {}
  use: dissolving clots in a heart attack

streptokinase:
  route: injection
  form: injection
  brands: [Streptase]
  classes: [thrombolytics]
  properties: {}
  use: dissolving blood clots

urokinase:
  route: injection
  form: injection
  brands: [Kinlytic, Abbokinase]
  classes: [thrombolytics]
  properties: {}
  use: dissolving clots in the lung

tranexamic acid:
  aliases: [TXA]
  brands: [Lysteda]
  classes: [clotting-agents]
  properties: {needs-kidneys: moderate, lowers-seizure-threshold: weak}
  use: heavy periods and other bleeding
  maxDaily: 3900 mg
  variants:
    - {route: injection, form: injection, brands: [Cyklokapron]}

aminocaproic acid:
  aliases: [6-aminocaproic acid]
  brands: [Amicar]
  classes: [clotting-agents]
  properties: {needs-kidneys: moderate, harms-muscles: weak}
  use: stopping bleeding
  maxDaily: 30 g

aprotinin:
  route: injection
  form: injection
  brands: [Trasylol]
  classes: [clotting-agents]
  properties: {harms-kidneys: moderate}
  use: reducing bleeding in heart surgery

factor viia:
  aliases: [eptacog alfa, eptacog beta, coagulation factor viia]
  route: injection
  form: injection
  brands: [NovoSeven, NovoSeven RT, Sevenfact]
  classes: [clotting-agents, clotting-factors]
  properties: {causes-clots: strong}
  use: bleeding in hemophilia

factor viii:
  aliases: [antihemophilic factor, octocog alfa, efmoroctocog alfa, damoctocog alfa pegol]
  route: injection
  form: injection
  brands: [Advate, Adynovate, Eloctate, Kogenate FS, Kovaltry, Jivi, Altuviiio, Xyntha, Novoeight, Nuwiq, Afstyla, Esperoct, Recombinate]
  classes: [clotting-factors]
  properties: {causes-clots: none}
  use: hemophilia A

factor ix:
  aliases: [coagulation factor ix, nonacog alfa]
  route: injection
  form: injection
  brands: [BeneFIX, Alprolix, Idelvion, Rebinyn, Rixubis, Ixinity, AlphaNine SD]
  classes: [clotting-factors]
  properties: {}
  use: hemophilia B

factor ix complex:
  aliases: [prothrombin complex concentrate]
  route: injection
  form: injection
  brands: [Kcentra, Balfaxar, Profilnine]
  classes: [clotting-agents, clotting-factors]
  properties: {causes-clots: strong}
  use: reversing warfarin in serious bleeding, and hemophilia B

factor x:
  aliases: [coagulation factor x]
  route: injection
  form: injection
  brands: [Coagadex]
  classes: [clotting-factors]
  properties: {causes-clots: none}
  use: inherited factor X deficiency

factor xiii:
  route: injection
  form: injection
  brands: [Corifact, Tretten]
  classes: [clotting-factors]
  properties: {}
  use: inherited factor XIII deficiency

anti-inhibitor coagulant complex:
  aliases: [activated prothrombin complex concentrate, factor viii inhibitor bypassing activity]
  route: injection
  form: injection
  brands: [FEIBA]
  classes: [clotting-agents, clotting-factors]
  properties: {causes-clots: strong}
  use: bleeding in hemophilia

von willebrand factor:
  aliases: [vonicog alfa]
  route: injection
  form: injection
  brands: [Vonvendi]
  classes: [clotting-factors]
  properties: {}
  use: von Willebrand disease

fibrinogen:
  route: injection
  form: injection
  brands: [RiaSTAP, Fibryga]
  classes: [clotting-factors]
  properties: {}
  use: bleeding from low fibrinogen

emicizumab:
  route: injection
  form: injection
  brands: [Hemlibra]
  properties: {causes-clots: moderate}
  use: preventing bleeds in hemophilia A
  weekly: true

concizumab:
  route: injection
  form: injection
  brands: [Alhemo]
  properties: {causes-clots: moderate}
  use: preventing bleeds in hemophilia

marstacimab:
  route: injection
  form: injection
  brands: [Hympavzi]
  properties: {causes-clots: moderate, harms-fetus: moderate}
  use: preventing bleeds in hemophilia
  weekly: true

fitusiran:
  route: injection
  form: injection
  brands: [Qfitlia]
  properties: {causes-clots: strong, harms-liver: moderate, needs-liver: strong}
  use: preventing bleeds in hemophilia
  weekly: true

epoetin alfa:
  aliases: [erythropoietin, epoetin, EPO]
  route: injection
  form: injection
  brands: [Epogen, Procrit, Retacrit]
  classes: [red-cell-stimulants]
  properties: {}
  use: anemia from kidney disease or chemotherapy

darbepoetin alfa:
  aliases: [darbepoetin]
  route: injection
  form: injection
  brands: [Aranesp]
  classes: [red-cell-stimulants]
  properties: {}
  use: anemia from kidney disease or chemotherapy
  weekly: true

methoxy polyethylene glycol-epoetin beta:
  aliases: [epoetin beta]
  route: injection
  form: injection
  brands: [Mircera]
  classes: [red-cell-stimulants]
  properties: {}
  use: anemia from kidney disease
  weekly: true

daprodustat:
  brands: [Jesduvroq]
  classes: [red-cell-stimulants]
  properties: {cyp2c8-substrate: strong, needs-liver: moderate, harms-nursing: strong}
  use: anemia in people on dialysis
  maxDaily: 24 mg

vadadustat:
  brands: [Vafseo]
  classes: [red-cell-stimulants]
  properties: {bcrp-inhibitor: moderate, oat-inhibitor: moderate, oat-substrate: moderate, bound-by-metals: moderate, harms-liver: moderate, needs-liver: strong, harms-nursing: strong}
  use: anemia in people on dialysis
  maxDaily: 600 mg

luspatercept:
  route: injection
  form: injection
  brands: [Reblozyl]
  properties: {causes-clots: moderate, raises-pressure: weak, harms-fetus: strong, harms-nursing: strong}
  use: anemia from thalassemia or bone marrow disease
  weekly: true

filgrastim:
  aliases: [G-CSF, tbo-filgrastim]
  route: injection
  form: injection
  brands: [Neupogen, Zarxio, Nivestym, Granix, Releuko]
  classes: [white-cell-stimulants]
  properties: {}
  use: a low white blood cell count

pegfilgrastim:
  route: injection
  form: injection
  brands: [Neulasta, Fulphila, Udenyca, Ziextenzo, Nyvepria, Fylnetra, Stimufend]
  classes: [white-cell-stimulants]
  properties: {}
  use: a low white blood cell count after chemotherapy
  weekly: true

eflapegrastim:
  route: injection
  form: injection
  brands: [Rolvedon]
  classes: [white-cell-stimulants]
  properties: {}
  use: a low white blood cell count after chemotherapy
  weekly: true

sargramostim:
  aliases: [GM-CSF]
  route: injection
  form: injection
  brands: [Leukine]
  classes: [white-cell-stimulants]
  properties: {}
  use: a low white blood cell count

plerixafor:
  route: injection
  form: injection
  brands: [Mozobil]
  properties: {needs-kidneys: moderate, harms-fetus: strong, harms-nursing: strong}
  use: collecting stem cells for a transplant

eltrombopag:
  brands: [Promacta, Alvaiz]
  classes: [platelet-stimulants]
  properties: {bound-by-metals: strong, bcrp-inhibitor: moderate, oatp1b-inhibitor: moderate, harms-liver: strong, needs-liver: moderate, harms-nursing: strong}
  use: a low platelet count
  food: empty_stomach
  maxDaily: 150 mg

romiplostim:
  route: injection
  form: injection
  brands: [Nplate]
  classes: [platelet-stimulants]
  properties: {harms-nursing: strong}
  use: a low platelet count
  weekly: true

avatrombopag:
  brands: [Doptelet]
  classes: [platelet-stimulants]
  properties: {cyp2c9-substrate: moderate, cyp3a-substrate: weak, harms-nursing: strong}
  use: a low platelet count
  food: with_food
  maxDaily: 60 mg

lusutrombopag:
  brands: [Mulpleta]
  classes: [platelet-stimulants]
  properties: {harms-nursing: strong}
  use: a low platelet count before a procedure
  maxDaily: 3 mg

oprelvekin:
  route: injection
  form: injection
  brands: [Neumega]
  properties: {weakens-heart: weak, needs-kidneys: moderate}
  use: a low platelet count after chemotherapy

fostamatinib:
  brands: [Tavalisse]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inducers: moderate, bcrp-inhibitor: moderate, pgp-inhibitor: weak, cyp3a-inhibitor: weak, raises-pressure: moderate, harms-liver: moderate, suppresses-marrow: weak, harms-fetus: strong, harms-nursing: strong}
  use: a low platelet count from immune thrombocytopenia
  maxDaily: 300 mg

voxelotor:
  brands: [Oxbryta]
  properties: {cyp3a-substrate: weak, cyp3a-inhibitor: weak, avoid-cyp3a-inducers: strong, needs-liver: moderate, harms-nursing: strong}
  use: sickle cell disease

crizanlizumab:
  route: injection
  form: injection
  brands: [Adakveo]
  properties: {}
  use: preventing pain crises in sickle cell disease
  weekly: true

mitapivat:
  brands: [Pyrukynd, Aqvesme]
  properties: {cyp3a-substrate: moderate, cyp3a-inducer: weak, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, harms-liver: moderate, needs-liver: strong, withdrawal: strong}
  use: anemia from pyruvate kinase deficiency or thalassemia

hemin:
  route: injection
  form: injection
  brands: [Panhematin]
  properties: {bleeding: weak}
  use: attacks of acute porphyria

efbemalenograstim alfa:
  route: injection
  form: injection
  brands: [Ryzneuta]
  classes: [white-cell-stimulants]
  properties: {}
  use: a low white blood cell count after chemotherapy
  weekly: true

rilzabrutinib:
  brands: [Wayrilz]
  properties: {cyp3a-substrate: strong, cyp3a-inhibitor: moderate, avoid-cyp3a-inhibitors: strong, avoid-cyp3a-inducers: strong, needs-stomach-acid: strong, suppresses-immunity: moderate, harms-liver: moderate, harms-fetus: strong, harms-nursing: strong, needs-liver: strong}
  use: a low platelet count from immune thrombocytopenia
  maxDaily: 800 mg
