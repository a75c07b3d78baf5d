import type { NameIndex } from './name-index';
import { A_MEDICINE_IF_CAPITALIZED, NEAR_A_NAME, RARELY_A_MEDICINE } from './ordinary-words';
import { QUALIFIERS } from './qualifiers';
import { closestNames, offersFor, type NearName } from './suggestions';
import { isNumber } from './words';

const SHORTEST_MISSPELLING = 5;
/** The generic names, first brands and other names of the drugs in the popularity tiers rank below this. */
const COMMON_RANK = 5;
const MOST_SLIPS = 3;

/** Ordinary words are many, so the shorter the word and the rarer the drug, the closer it must be. */
function isLikely({ length }: string, { entry, slips, soundsAlike }: NearName): boolean {
  if (RARELY_A_MEDICINE.has(entry.key) || A_MEDICINE_IF_CAPITALIZED.has(entry.key)) return false;
  if (slips > MOST_SLIPS) return false;
  const isCommon = entry.rank < COMMON_RANK;
  const isGeneric = entry.kind === 'generic';
  if (slips === 1 && isCommon) return length >= 6 || soundsAlike;
  if (slips === 1) return isGeneric ? length >= 8 : length >= 7 && soundsAlike;
  if (!isCommon) return isGeneric && length >= 10 && slips === 2;
  const shortest = soundsAlike ? (slips === 2 ? 7 : 9) : slips === 2 ? 9 : Infinity;
  return length >= shortest && (entry.kind !== 'brand' || !entry.namedProduct || length >= shortest + 2);
}

/** The medicines that a word of running text may be a misspelling of, best first. */
export function namesMisspelledAs(word: string, known: NameIndex): string[] {
  const isOrdinary =
    NEAR_A_NAME.has(word) || NEAR_A_NAME.has(word.replace(/[sd]$/, '')) || QUALIFIERS.has(word);
  if (word.length < SHORTEST_MISSPELLING || isNumber(word) || isOrdinary || known.get(word)) return [];
  const initials = /^[xz]/.test(word) ? ['x', 'z'] : [word[0]!];
  return closestNames(word, ...initials.map((initial) => known.bySpelling.startingWith(initial)))
    .filter((near) => isLikely(word, near))
    .flatMap(({ entry }) => offersFor(entry));
}
