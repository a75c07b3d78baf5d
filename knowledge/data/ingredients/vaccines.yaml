# Vaccines, after their US labels and CDC's lists of live and non-live products.

influenza vaccine:
  aliases: [flu shot, flu vaccine]
  brands: [Fluzone, Fluarix, FluLaval, Afluria, Flucelvax, Flublok, Fluad]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing flu
covid-19 vaccine:
  aliases: [covid vaccine, covid shot, covid booster]
  brands: [Comirnaty, Spikevax, Nuvaxovid, mNexspike]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing COVID-19
recombinant zoster vaccine:
  aliases: [shingles vaccine, shingles shot]
  brands: [Shingrix]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing shingles
pneumococcal vaccine:
  aliases: [pneumonia shot, pneumonia vaccine]
  brands: [Prevnar 20, Prevnar 13, Prevnar, Pneumovax 23, Vaxneuvance, Capvaxive]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing pneumococcal disease
rsv vaccine:
  brands: [Arexvy, Abrysvo, mResvia]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing RSV
tdap vaccine:
  aliases: [tdap, dtap, whooping cough vaccine]
  brands: [Boostrix, Adacel, Daptacel, Infanrix]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing tetanus, diphtheria and whooping cough
tetanus vaccine:
  aliases: [tetanus toxoid, tetanus shot, td vaccine]
  brands: [Tenivac, TdVax]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing tetanus
hepatitis a vaccine:
  brands: [Havrix, Vaqta]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing hepatitis A
hepatitis b vaccine:
  brands: [Engerix-B, Recombivax HB, Heplisav-B]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing hepatitis B
hpv vaccine:
  aliases: [human papillomavirus vaccine]
  brands: [Gardasil 9, Gardasil]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing HPV and the cancers it causes
meningococcal vaccine:
  aliases: [meningitis vaccine]
  brands: [Menveo, MenQuadfi, Menactra, Bexsero, Trumenba, Penbraya, Penmenvy]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing meningococcal disease
hib vaccine:
  aliases: [haemophilus b vaccine]
  brands: [ActHIB, Hiberix, PedvaxHIB]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing Hib disease
polio vaccine:
  aliases: [inactivated polio vaccine, ipv]
  brands: [Ipol]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing polio
rabies vaccine:
  brands: [Imovax, RabAvert]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing rabies
typhoid polysaccharide vaccine:
  aliases: [typhoid shot]
  brands: [Typhim Vi]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing typhoid
japanese encephalitis vaccine:
  brands: [Ixiaro]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing Japanese encephalitis
tick-borne encephalitis vaccine:
  brands: [Ticovac]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing tick-borne encephalitis
anthrax vaccine:
  brands: [BioThrax, Cyfendus]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing anthrax
mpox vaccine:
  aliases: [monkeypox vaccine]
  brands: [Jynneos]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing mpox and smallpox
recombinant chikungunya vaccine:
  brands: [Vimkunya]
  route: injection
  form: injection
  classes: [vaccines]
  properties: {}
  use: preventing chikungunya
mmr vaccine:
  aliases: [mmr, "measles, mumps and rubella vaccine"]
  brands: [M-M-R II, Priorix]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing measles, mumps and rubella
measles vaccine:
  aliases: [measles virus vaccine live]
  brands: [Attenuvax]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing measles
mumps vaccine:
  aliases: [mumps virus vaccine live]
  brands: [Mumpsvax]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing mumps
rubella vaccine:
  aliases: [rubella virus vaccine]
  brands: [Meruvax II]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing rubella
varicella vaccine:
  aliases: [chickenpox vaccine, varicella virus vaccine]
  brands: [Varivax]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing chickenpox
live zoster vaccine:
  aliases: [zoster vaccine live]
  brands: [Zostavax]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing shingles
live influenza vaccine:
  aliases: [nasal flu vaccine]
  brands: [FluMist]
  route: nasal
  form: spray
  classes: [live-vaccines]
  properties: {}
  use: preventing flu
rotavirus vaccine:
  brands: [RotaTeq, Rotarix]
  form: liquid
  classes: [live-vaccines]
  properties: {}
  use: preventing rotavirus
yellow fever vaccine:
  brands: [YF-Vax]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {harms-nursing: strong}
  use: preventing yellow fever
live typhoid vaccine:
  aliases: [oral typhoid vaccine, typhoid vaccine live]
  brands: [Vivotif]
  form: capsule
  classes: [live-vaccines]
  properties: {harms-fetus: moderate}
  use: preventing typhoid
  food: empty_stomach
cholera vaccine:
  brands: [Vaxchora]
  form: liquid
  classes: [live-vaccines]
  properties: {harms-fetus: none}
  use: preventing cholera
  food: empty_stomach
bcg vaccine:
  aliases: [bcg, bacillus calmette-guerin, "bcg, live, tice strain"]
  brands: [Tice BCG, TheraCys]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing tuberculosis and treating bladder cancer
smallpox vaccine:
  aliases: [vaccinia vaccine]
  brands: [ACAM2000]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing smallpox
dengue vaccine:
  brands: [Dengvaxia]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing dengue
ebola vaccine:
  brands: [Ervebo]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing Ebola
live chikungunya vaccine:
  brands: [Ixchiq]
  route: injection
  form: injection
  classes: [live-vaccines]
  properties: {}
  use: preventing chikungunya
adenovirus vaccine:
  classes: [live-vaccines]
  properties: {}
  use: preventing adenovirus
