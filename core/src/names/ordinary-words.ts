import { wordSet } from './words';

/** Names of medicines that running text nearly always uses in another sense. */
export const RARELY_A_MEDICINE = wordSet(`
  water air oxygen nitrogen lead gold silver salt sugar glucose alcohol ethanol coffee tea honey pepper lemon protein
  today tomorrow sleep pain relief allergy cold flu cough headache fever heartburn nausea control balance daily
  react option aftermath after take action my way choice next one new day same sam alli ella errin heather camila nora
  portia apri amethyst emily sharobel muse soma's refresh soothe clear eyes unite tone sustain intense duo rid nix
  ms mg ca k na d c e b a asa's pot weed grass speed ice boost ensure blood
  takeaction myway mychoice newday onceaday oneaday optiontwo aftera airborne emergency cope anbesol's
`);

/** Foods, and substances that a blood test measures, which count as a medicine only where someone takes them. */
export const SOMETIMES_A_MEDICINE = wordSet(`
  iron calcium potassium magnesium sodium zinc copper fiber garlic ginger cinnamon cranberry licorice soy sage
  peppermint greentea caffeine collagen lactate albumin urea lipase amylase protease thyroid planb
`);

/** Words after such a substance that show a test result or a food to be meant. */
export const NOT_TAKEN_AFTER = wordSet(`
  level levels deficiency count test tests channel sparing rich intake loss retention resistance gland disease problem
  problems condition function cancer hormone juice ale was is
`);

export const NOT_TAKEN_BEFORE = wordSet('low high serum blood elevated dietary underactive overactive');

/** English words one slip away from a medicine's name, which are not misspellings of it. */
export const NEAR_A_NAME = wordSet(`
  allergy allergic
`);
