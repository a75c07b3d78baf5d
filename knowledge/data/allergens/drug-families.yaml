# The names that people and charts give to an allergy to a family of drugs.

penicillin-family: {name: Penicillins, aliases: [penicillin, PCN, pen, cillins], means: [penicillins]}
cephalosporin-family: {name: Cephalosporins, aliases: [ceph], means: [cephalosporins]}
beta-lactam-family: {name: Beta-lactam antibiotics, aliases: [beta lactam], means: [beta-lactams]}
sulfa-family: {name: Sulfa antibiotics, aliases: [sulfa, sulpha, sulfonamide, sulphonamide, sulfur, sulphur, sulfonamide antibiotic], means: [sulfa-antibiotics]}
nsaid-family: {name: NSAIDs, aliases: [anti-inflammatory, anti-inflammatories, nonsteroidal anti-inflammatory], means: [nsaids]}
opioid-family: {name: Opioids, aliases: [opiate, narcotic], means: [opioids]}
macrolide-family: {name: Macrolide antibiotics, aliases: [macrolide], means: [macrolides]}
mycin-family: {name: Mycin antibiotics, aliases: [mycin], means: [macrolides, aminoglycosides, clindamycin, vancomycin]}
quinolone-family: {name: Quinolone antibiotics, aliases: [quinolone, fluoroquinolone, floxacin], means: [quinolones]}
tetracycline-family: {name: Tetracycline antibiotics, aliases: [cyclines], means: [tetracyclines]}
ace-family: {name: ACE inhibitors, aliases: [ACE, ACEI, ACE-I], means: [ace-inhibitors]}
steroid-family: {name: Steroids, means: [corticosteroids, inhaled-corticosteroids, nasal-corticosteroids, topical-corticosteroids]}
caine-family: {name: Local anesthetics, aliases: [caines, numbing medicine], means: [local-anesthetics]}
contrast-family: {name: Contrast dye, aliases: [contrast, IV contrast, IV dye, iodinated contrast, CT dye, x-ray dye], means: [iodinated-contrast]}
iodine-family: {name: Iodine, means: [povidone-iodine, potassium iodide]}
peg-family: {name: Polyethylene glycol, aliases: [PEG, macrogol], means: [polyethylene glycol 3350]}
