# Skin, hair and mouth medicines, graded from their US labels and FDA's over-the-counter monographs.

isotretinoin:
  brands: [Accutane, Absorica, Claravis, Amnesteem, Myorisan, Zenatane]
  form: capsule
  classes: [retinoids]
  properties: {harms-liver: moderate, harms-pancreas: moderate}
  use: severe acne
  food: with_food
  washoutDays: 30
acitretin:
  brands: [Soriatane]
  form: capsule
  classes: [retinoids]
  properties: {harms-liver: strong, needs-kidneys: strong, harms-pancreas: moderate}
  use: severe psoriasis
  food: with_food
  maxDaily: 75 mg
  washoutDays: 60
etretinate:
  brands: [Tegison]
  form: capsule
  classes: [retinoids]
  properties: {harms-liver: strong}
  use: severe psoriasis
  food: with_food
  washoutDays: 120
tretinoin:
  aliases: [all-trans retinoic acid, atra, retinoic acid]
  brands: [Vesanoid]
  form: capsule
  classes: [retinoids]
  properties: {cyp3a-substrate: weak, avoid-cyp3a-inhibitors: moderate, avoid-cyp3a-inducers: moderate, causes-clots: moderate, harms-liver: moderate, must-not-fail: strong, narrow-margin: moderate}
  use: a type of leukemia
  food: with_food
  variants:
    - {brands: [Retin-A, Retin-A Micro, Renova, Atralin, Altreno, Avita], route: topical, form: cream, classes: [topical-retinoids], use: acne and sun-damaged skin}
palovarotene:
  brands: [Sohonos]
  form: capsule
  classes: [retinoids]
  properties: {cyp3a-substrate: moderate, avoid-cyp3a-inhibitors: strong, avoid-cyp3a-inducers: strong}
  use: a rare disease in which soft tissue turns to bone
  food: with_food
adapalene:
  brands: [Differin]
  route: topical
  form: gel
  type: otc
  classes: [topical-retinoids]
  properties: {}
  use: acne
tazarotene:
  brands: [Tazorac, Arazlo, Fabior]
  route: topical
  form: cream
  classes: [topical-retinoids]
  properties: {harms-fetus: strong}
  use: acne and psoriasis
trifarotene:
  brands: [Aklief]
  route: topical
  form: cream
  classes: [topical-retinoids]
  properties: {}
  use: acne
alitretinoin:
  brands: [Panretin]
  route: topical
  form: gel
  classes: [topical-retinoids]
  properties: {harms-fetus: strong}
  use: Kaposi sarcoma of the skin
benzoyl peroxide:
  brands: [PanOxyl, Benzac, Epsolay]
  route: topical
  form: gel
  type: otc
  properties: {}
  use: acne
azelaic acid:
  brands: [Finacea, Azelex]
  route: topical
  form: cream
  properties: {}
  use: rosacea and acne
clascoterone:
  brands: [Winlevi]
  route: topical
  form: cream
  properties: {}
  use: acne
salicylic acid:
  brands: [Compound W, Stridex, Keralyt]
  route: topical
  form: gel
  type: otc
  properties: {}
  use: acne, warts and scaly skin
sulfur:
  route: topical
  form: cream
  type: otc
  properties: {}
  use: acne and rosacea
resorcinol:
  route: topical
  form: cream
  type: otc
  properties: {}
  use: acne
sulfacetamide:
  brands: [Klaron, Ovace]
  route: topical
  form: cream
  properties: {}
  use: acne and rosacea
  variants:
    - {brands: [Bleph-10], route: ophthalmic, form: drops, use: eye infections}
clobetasol:
  brands: [Temovate, Clobex, Olux, Impoyz]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
fluocinonide:
  brands: [Lidex, Vanos]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
fluocinolone:
  brands: [Synalar, Derma-Smoothe, Capex]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
  variants:
    - {brands: [DermOtic], route: otic, form: drops, classes: [topical-corticosteroids], use: eczema of the ear}
    - {brands: [Iluvien, Retisert, Yutiq], route: ophthalmic, form: insert, classes: [topical-corticosteroids], use: swelling inside the eye}
desonide:
  brands: [DesOwen, Verdeso, Tridesilon]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
desoximetasone:
  brands: [Topicort]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
halobetasol:
  aliases: [ulobetasol]
  brands: [Ultravate, Bryhali, Lexette]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
alclometasone:
  brands: [Aclovate]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
amcinonide:
  brands: [Cyclocort]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
clocortolone:
  brands: [Cloderm]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
diflorasone:
  brands: [ApexiCon E, Psorcon]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
flurandrenolide:
  aliases: [fludroxycortide]
  brands: [Cordran]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
halcinonide:
  brands: [Halog]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
prednicarbate:
  brands: [Dermatop]
  route: topical
  form: cream
  classes: [topical-corticosteroids]
  properties: {}
  use: eczema, psoriasis and itchy rashes
mupirocin:
  brands: [Bactroban, Centany]
  route: topical
  form: ointment
  properties: {}
  use: skin infections
bacitracin:
  brands: [Baciguent]
  route: topical
  form: ointment
  type: otc
  properties: {}
  use: preventing skin infections
  variants:
    - {route: ophthalmic, form: ointment, type: rx, use: eye infections}
retapamulin:
  brands: [Altabax]
  route: topical
  form: ointment
  properties: {}
  use: impetigo
ozenoxacin:
  brands: [Xepi]
  route: topical
  form: cream
  properties: {}
  use: impetigo
silver sulfadiazine:
  brands: [Silvadene, SSD, Thermazene]
  route: topical
  form: cream
  properties: {oxidant: moderate, harms-fetus: moderate}
  use: preventing infection in burns
mafenide:
  brands: [Sulfamylon]
  route: topical
  form: cream
  properties: {oxidant: moderate}
  use: preventing infection in burns
silver nitrate:
  route: topical
  form: liquid
  properties: {}
  use: sealing small wounds
chlorhexidine:
  brands: [Peridex, PerioGard, Paroex]
  route: mouth
  form: liquid
  properties: {}
  use: gum disease
  variants:
    - {brands: [Hibiclens, Betasept], route: topical, form: liquid, type: otc, use: cleaning the skin}
cetylpyridinium:
  route: mouth
  form: liquid
  type: otc
  properties: {}
  use: plaque and bad breath
povidone-iodine:
  brands: [Betadine]
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning the skin and minor wounds
hydrogen peroxide:
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning the skin and minor wounds
benzalkonium:
  aliases: [benzalkonium chloride]
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning the skin and minor wounds
isopropyl alcohol:
  aliases: [rubbing alcohol, isopropanol]
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning the skin and minor wounds
sodium hypochlorite:
  aliases: [dakin's solution]
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning the skin and minor wounds
gentian violet:
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: fungal skin infections
pimecrolimus:
  brands: [Elidel]
  route: topical
  form: cream
  properties: {}
  use: eczema
crisaborole:
  brands: [Eucrisa]
  route: topical
  form: ointment
  properties: {}
  use: eczema
delgocitinib:
  brands: [Anzupgo]
  route: topical
  form: cream
  properties: {}
  use: hand eczema
tapinarof:
  brands: [Vtama]
  route: topical
  form: cream
  properties: {}
  use: psoriasis and eczema
calcipotriene:
  aliases: [calcipotriol]
  brands: [Dovonex, Sorilux]
  route: topical
  form: cream
  properties: {raises-calcium: weak}
  use: psoriasis
anthralin:
  aliases: [dithranol]
  brands: [Zithranol]
  route: topical
  form: cream
  properties: {}
  use: psoriasis
coal tar:
  brands: [T/Gel, MG217]
  route: topical
  form: shampoo
  type: otc
  properties: {}
  use: psoriasis and dandruff
methoxsalen:
  aliases: [8-mop]
  brands: [Oxsoralen-Ultra]
  form: capsule
  properties: {cyp1a2-inhibitor: moderate, harms-fetus: strong, needs-liver: moderate}
  use: severe psoriasis, with ultraviolet light
  food: with_food
selenium sulfide:
  brands: [Selsun, Selsun Blue]
  route: topical
  form: shampoo
  type: otc
  properties: {}
  use: dandruff
pyrithione zinc:
  aliases: [zinc pyrithione]
  brands: [Head & Shoulders]
  route: topical
  form: shampoo
  type: otc
  properties: {}
  use: dandruff
hydroquinone:
  route: topical
  form: cream
  properties: {}
  use: dark patches on the skin
imiquimod:
  brands: [Aldara, Zyclara]
  route: topical
  form: cream
  properties: {}
  use: genital warts, sun damage and surface skin cancers
podofilox:
  aliases: [podophyllotoxin]
  brands: [Condylox]
  route: topical
  form: gel
  properties: {harms-fetus: moderate}
  use: genital warts
sinecatechins:
  brands: [Veregen]
  route: topical
  form: ointment
  properties: {}
  use: genital warts
cantharidin:
  brands: [Ycanth]
  route: topical
  form: liquid
  properties: {}
  use: molluscum
berdazimer:
  brands: [Zelsuvmi]
  route: topical
  form: gel
  properties: {}
  use: molluscum
tirbanibulin:
  brands: [Klisyri]
  route: topical
  form: ointment
  properties: {}
  use: sun-damaged skin
aminolevulinic acid:
  aliases: [aminolevulinate]
  brands: [Levulan, Ameluz]
  route: topical
  form: gel
  properties: {triggers-porphyria: strong}
  use: sun-damaged skin, with light therapy
eflornithine:
  brands: [Iwilfin]
  properties: {suppresses-marrow: moderate, harms-liver: moderate, harms-hearing: moderate, harms-fetus: strong, harms-nursing: strong}
  use: neuroblastoma
  variants:
    - {brands: [Vaniqa], route: topical, form: cream, use: unwanted facial hair}
sofpironium:
  brands: [Sofdra]
  route: topical
  form: gel
  properties: {anticholinergic: moderate, cyp2d6-substrate: weak}
  use: heavy underarm sweating
aluminum chloride:
  aliases: [aluminium chloride]
  brands: [Drysol, Xerac AC]
  route: topical
  form: liquid
  properties: {}
  use: heavy sweating
collagenase:
  brands: [Santyl]
  route: topical
  form: ointment
  properties: {}
  use: clearing dead tissue from wounds
  variants:
    - {brands: [Xiaflex], route: injection, form: injection, use: Dupuytren's contracture and Peyronie's disease}
becaplermin:
  brands: [Regranex]
  route: topical
  form: gel
  properties: {}
  use: diabetic foot ulcers
afamelanotide:
  brands: [Scenesse]
  route: implant
  form: insert
  properties: {}
  use: light sensitivity in protoporphyria
deoxycholate:
  aliases: [deoxycholic acid]
  brands: [Kybella]
  route: injection
  form: injection
  properties: {}
  use: fat under the chin
ammonium lactate:
  aliases: [lactic acid]
  brands: [AmLactin, Lac-Hydrin]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry or irritated skin
urea:
  aliases: [carbamide]
  brands: [Carmol]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry or irritated skin
zinc oxide:
  brands: [Desitin, Balmex]
  route: topical
  form: ointment
  type: otc
  properties: {}
  use: diaper rash and protecting the skin
petrolatum:
  aliases: [petroleum jelly]
  brands: [Vaseline, Aquaphor]
  route: topical
  form: ointment
  type: otc
  properties: {}
  use: dry or irritated skin
dimethicone:
  aliases: [dimeticone]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry or irritated skin
lanolin:
  brands: [Lansinoh]
  route: topical
  form: ointment
  type: otc
  properties: {}
  use: dry or irritated skin
colloidal oatmeal:
  brands: [Aveeno]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry or irritated skin
allantoin:
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry or irritated skin
calamine:
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: itchy rashes
aluminum acetate:
  aliases: [burow's solution]
  brands: [Domeboro]
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: itchy or weeping rashes
pramoxine:
  aliases: [pramocaine]
  brands: [Sarna Sensitive, Proctofoam NS]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: itching and hemorrhoids
methyl salicylate:
  aliases: [wintergreen oil]
  route: topical
  form: cream
  type: otc
  properties: {raises-inr: moderate}
  use: muscle and joint aches
trolamine salicylate:
  brands: [Aspercreme, Myoflex]
  route: topical
  form: cream
  type: otc
  properties: {raises-inr: weak}
  use: muscle and joint aches
sunscreen:
  aliases: [avobenzone, titanium dioxide, octinoxate, octisalate, octocrylene]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: preventing sunburn
boric acid:
  route: vaginal
  form: suppository
  type: otc
  properties: {harms-fetus: strong}
  use: repeated vaginal yeast infections
saliva substitute:
  aliases: [artificial saliva]
  brands: [Biotene, Mouth Kote]
  route: mouth
  form: liquid
  type: otc
  properties: {}
  use: dry mouth
stannous fluoride:
  brands: [Gel-Kam]
  route: mouth
  form: gel
  type: otc
  properties: {}
  use: preventing tooth decay
chloroxylenol:
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning the skin
benzethonium:
  route: topical
  form: liquid
  type: otc
  properties: {}
  use: cleaning minor wounds
dexpanthenol:
  aliases: [panthenol]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry or irritated skin
cocoa butter:
  route: topical
  form: cream
  type: otc
  properties: {}
  use: dry skin and hemorrhoids
ichthammol:
  route: topical
  form: ointment
  type: otc
  properties: {}
  use: boils and splinters
podophyllin:
  aliases: [podophyllum resin]
  brands: [Podocon-25]
  route: topical
  form: liquid
  properties: {harms-fetus: strong, harms-nursing: strong}
  use: genital warts
ingenol mebutate:
  brands: [Picato]
  route: topical
  form: gel
  properties: {}
  use: sun-damaged skin
hexylresorcinol:
  route: mouth
  form: lozenge
  type: otc
  properties: {}
  use: sore throat
capsaicin:
  brands: [Zostrix, Capzasin, Qutenza]
  route: topical
  form: cream
  type: otc
  properties: {}
  use: joint and nerve pain
dibucaine:
  aliases: [cinchocaine]
  brands: [Nupercainal]
  route: topical
  form: ointment
  type: otc
  properties: {causes-methemoglobinemia: weak}
  use: hemorrhoid pain and itching
dyclonine:
  brands: [Sucrets]
  route: mouth
  form: lozenge
  type: otc
  properties: {}
  use: sore throat
