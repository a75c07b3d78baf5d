import { distance } from 'fastest-levenshtein';

/** Each word of the grammar, then the spellings that stand for it. */
const SPELLINGS = `
  tablet tablets tab tabs tbl tabl caplet caplets | capsule capsules cap caps softgel softgels gelcap gelcaps
  pill pills | gummy gummies | lozenge lozenges troche troches pastille pastilles | film films strip strips
  packet packets sachet sachets pkt | scoop scoops scoopful | capful capfuls
  puff puffs inhalation inhalations actuation actuations | spray sprays squirt squirts | drop drops gtt gtts
  patch patches | suppository suppositories supp supps | applicatorful applicatorfuls applicator
  vial vials ampule ampules ampoule ampoules nebule nebules | injection injections shot shots pen pens
  dose doses application applications | teaspoon teaspoons teaspoonful teaspoonfuls teaspoonsful tsp tsps
  tablespoon tablespoons tablespoonful tablespoonfuls tablespoonsful tbsp tbs
  spoon spoons spoonful spoonfuls spoonsful | unit units iu u | ounce ounces oz
  ml mls milliliter milliliters millilitre millilitres cc | mg mgs milligram milligrams
  mcg mcgs ug µg μg microgram micrograms | g gm gms gram grams | meq milliequivalent milliequivalents
  minute minutes min mins | hour hours hr hrs h ° | day days d | week weeks wk wks | month months mo mos mth mths
  year years yr yrs | hourly hrly | weekly wkly | daily dly everyday | time times | x × | every each q ea
  morning mornings mane morn | afternoon afternoons | evening evenings eve | night nights nocte nighttime nite
  noon midday lunchtime | bedtime hs | dinner supper teatime dinnertime suppertime | meals mealtimes
  sunday sundays sun | monday mondays mon | tuesday tuesdays tue tues | wednesday wednesdays wed weds
  thursday thursdays thu thur thurs | friday fridays fri | saturday saturdays sat
  eye eyes | ear ears | nostril nostrils nare nares | area areas | site sites | with w | and & + | at @
  dash - – — | slash / | comma , | fullstop . ; ! | percent % | qty quantity disp dispense mitte #
  max maximum | through thru | until till til | needed required necessary | instill instil | nebulizer nebuliser neb
  dont don't don’t | bid bd | tid tds | qid qds | prn sos | subcutaneously subcutaneous subcut subq sq sc
`;

const WORD_OF_SPELLING = new Map(
  SPELLINGS.split(/[|\n]/).flatMap((group) => {
    const [word = '', ...spellings] = group.trim().split(' ');
    return spellings.map((spelling) => [spelling, word] as const);
  }),
);

export const grammarWordOf = (spelling: string): string => WORD_OF_SPELLING.get(spelling) ?? spelling;

/** No number and no measure is here: a slip in one of those is never guessed at. */
// prettier-ignore
const MENDABLE = [
  'take', 'tablet', 'tablets', 'capsule', 'capsules', 'mouth', 'times', 'every', 'needed', 'required', 'morning',
  'evening', 'bedtime', 'breakfast', 'pressure', 'cholesterol', 'directed', 'day', 'days', 'daily', 'week',
  'weeks', 'weekly', 'month', 'months', 'monthly', 'hour', 'hours', 'hourly', 'with', 'food', 'apply', 'inhale',
];
const REAL_NEIGHBOURS = new Set([
  'dairy',
  'table',
  'tables',
  'timed',
  'timer',
  'ever',
  'needle',
  'foot',
  'fool',
]);

function isSwapOf(typed: string, word: string): boolean {
  if (typed.length !== word.length) return false;
  const at = [...word].findIndex((letter, index) => letter !== typed[index]);
  return at >= 0 && typed === `${word.slice(0, at)}${word[at + 1]}${word[at]}${word.slice(at + 2)}`;
}

const isSlipOf = (typed: string, word: string) =>
  isSwapOf(typed, word) ||
  (word.length > 3 && typed.length > 3 && typed.startsWith(word.slice(0, 3)) && distance(typed, word) === 1);

/** The word that a slip of the fingers ("tkae", "tabet") stands for, if it can stand for only one. */
export function mendedWord(typed: string): string | undefined {
  if (!/^[a-z]{3,12}$/.test(typed) || REAL_NEIGHBOURS.has(typed)) return undefined;
  const meant = new Set(MENDABLE.filter((word) => isSlipOf(typed, word)).map(grammarWordOf));
  return meant.size === 1 ? [...meant][0] : undefined;
}
