# Salts, esters and hydrates that follow a drug's name without making it another drug. `of` limits a word that is also
# a medicine by itself, so that "lisinopril potassium" is not read as one drug.
calcium: { abbreviations: [ca], of: [atorvastatin, rosuvastatin, pitavastatin, leucovorin, fenoprofen, mupirocin] }
magnesium: { abbreviations: [mag], of: [omeprazole, esomeprazole] }
potassium:
  abbreviations: [k, pot, dipotassium]
  of: [losartan, diclofenac, penicillin v, penicillin g, clavulanate, raltegravir, clorazepate, amoxicillin]
strontium: { of: [esomeprazole] }
zinc: { of: [bacitracin] }
sodium: { abbreviations: [na, sod, disodium, trisodium, monosodium] }
hydrochloride: { abbreviations: [hcl, hci, hydrochlorid, dihydrochloride, dihcl, monohydrochloride] }
hydrobromide: { abbreviations: [hbr] }
succinate: { abbreviations: [succ, suc] }
tartrate: { abbreviations: [tart, tar] }
bitartrate: { abbreviations: [bit, bitart] }
besylate: { abbreviations: [besilate, bes] }
mesylate: { abbreviations: [mesilate, mes, dimesylate] }
sulfate: { abbreviations: [sulphate, sulf, so4, bisulfate] }
phosphate: { abbreviations: [phos, diphosphate] }
propionate: { abbreviations: [prop] }
fumarate: { abbreviations: [fum, hemifumarate] }
maleate: { abbreviations: [mal] }
monohydrate: { abbreviations: [mono] }
hyclate: { abbreviations: [hyc] }
pamoate: { abbreviations: [pam, embonate] }
tosylate: { abbreviations: [ditosylate, tosilate] }
chloride: { abbreviations: [cl] }
acetate: { abbreviations: [diacetate] }
cypionate: { abbreviations: [cyp] }
macrocrystals: { abbreviations: [macro, macrocrystal, macrocrystalline, mcr] }
acetonide: {}
adipate: {}
alafenamide: {}
anhydrous: {}
arginine: {}
aspartate: {}
axetil: {}
benzathine: {}
benzoate: {}
bromide: {}
butyrate: {}
camsylate: {}
carbonate: {}
cilexetil: {}
citrate: {}
decanoate: {}
dihydrate: {}
dipropionate: {}
disoproxil: {}
edisylate: {}
enanthate: {}
erbumine: {}
estolate: {}
esylate: {}
etabonate: {}
etexilate: {}
ethanolate: {}
ethylsuccinate: {}
furoate: {}
gluconate: {}
hemihydrate: {}
hemitartrate: {}
hexahydrate: {}
hippurate: {}
kamedoxomil: {}
lactate: {}
lactobionate: {}
lauroxil: {}
lysine: {}
malate: { abbreviations: [l-malate, s-malate] }
pidolate: {}
hydrate: {}
marboxil: {}
medoxomil: {}
meglumine: {}
methylsulfate: {}
micronized: {}
mofetil: {}
napsylate: {}
nitrate: {}
olamine: {}
oxalate: {}
palmitate: {}
pentahydrate: {}
pivalate: {}
pivoxil: {}
polacrilex: {}
polistirex: {}
propanediol: {}
proxetil: {}
saccharate: {}
sesquihydrate: {}
stearate: {}
tannate: {}
trifenatate: {}
trihydrate: {}
tromethamine: {}
undecanoate: {}
valerate: {}
xinafoate: {}
epolamine: {}
dimeglumine: {}
terephthalate: {}
isethionate: {}
diisethionate: {}
tetrahydrochloride: {}
heptahydrate: {}
mepesuccinate: {}
medocaril: {}
lauryl: {}
mononitrate: { of: [thiamine] }
