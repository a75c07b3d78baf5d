import { wordSet } from './words';

// Each list holds keys as `keyOf` gives them, so a phrase has no spaces.

/** Names of medicines that running text nearly always uses in another sense. */
export const RARELY_A_MEDICINE = wordSet(`
  acth air alcohol allergy balance beer coffee cold control daily dextrose edta ethanol gaba glucose gold
  honey hypromellose lead lemon liquor luminal nitrogen onceaday ors oxygen pepper povidone prenatal
  preparation protein redux retina salt same silver sleep sojourn sugar sulfur tabloid tea thepill today vita
  vite water wine
`);

/** Brands that are also ordinary words or first names. They count with a capital inside a sentence, or a strength. */
export const A_MEDICINE_IF_CAPITALIZED = wordSet(`
  aftermath airborne align amethyst android apri camila charlotte cleareyes commit compoundw cope duo ella
  emily errin hailey halls heather icyhot larin leena mili movefree muse mychoice myway newday nikki nix nora
  ocean oneaday option2 optiontwo portia posture react refresh rid soothe takeaction tucks vanquish
`);

/** Foods, and substances that a blood test measures, which count unless the words beside them say otherwise. */
export const SOMETIMES_A_MEDICINE = wordSet(`
  adrenaline albumin amylase calcium cinnamon collagen copper cranberry creatine dopamine fiber folate garlic
  ginger glutathione immunoglobulin insulin iodine iron lactate licorice lipase magnesium peppermint potassium
  protease sage sodium soy testosterone thyroid thyroxine tyrosine urea zinc
`);

/** Words after such a substance that show a test result, a part of the body or a kind of drug to be meant. */
export const NOT_TAKEN_AFTER = wordSet(`
  agonist agonists ale antagonist antagonists cancer channel condition count deficiency dehydrogenase disease
  function gland inhibitor inhibitors intake kinase level levels loss medication medications medicine meds
  nitrogen problem problems receptor receptors resistance retention rich rush secretion sensitivity sparing
  test tests was
`);

export const NOT_TAKEN_BEFORE = wordSet(
  'low high serum plasma blood urinary elevated dietary underactive overactive',
);

/** English words within a slip or two of a medicine's name, which are not misspellings of it. */
export const NEAR_A_NAME = wordSet(`
  ability acetylene actively actor adhesion advisor alive allegory allegro allergic allergy ambience ambient
  androgen angelic angiotensin annuity aristocrat arthritic articulate aspiring associate astral atria
  augmentation augmented augmenting bacterium baser bovine buffering buyer cadet calibrate captivate castrate
  chocolate clarified collage collate collision coloration concert concerted conscience consensus contact
  contrive cortex coverall creating creatinine creative creator cultivate deacon definite dioxin dolphin embed
  endometrial endometrium enemies entrust erythropoiesis estrogen euthyroid fearing federally ferret
  fluorescent fluorine fontanelle genteel goodies goods halcyon hurricane immigrant insulting interleukin
  irony journey lactate lyric lyrical macrolide magnate magnetism meanest methylene micron mitigate monastery
  moralizing morphing neatest neural nonstop northerly orthotic pampering pancreatic pander panhandle
  paragraph parasitic percolate pipeline precision preparation pressure probate program propane prorate
  prosaic prostaglandin prostatic prosthetic protein reactive rebellious restoring rotary seasonal secret
  secretive spermicidal sublimate tendon testis trilogy trivial tubercular turpentine unison vasopressor
  vitamin
`);
