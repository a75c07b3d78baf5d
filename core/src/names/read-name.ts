import type { NameEntry, NameIndex } from './name-index';
import { COUNTED, MEASURES, OPENS_DIRECTIONS, QUALIFIERS, type Qualifier } from './qualifiers';
import type { Salt } from './salts';
import { isNumber, wordsOf, type Word } from './words';

const MOST_WORDS_IN_A_NAME = 9;
const MOST_WORDS_IN_A_QUALIFIER = 3;

export interface NameMatch {
  entry: NameEntry;
  start: number;
  end: number;
  wordCount: number;
}

/** A typed name taken apart. Every word before the directions is in exactly one of these lists, or is a number. */
export interface Reading {
  names: NameMatch[];
  salts: string[];
  qualifiers: Qualifier[];
  unknown: Word[];
  /** Where the directions begin; the length of the text when there are none. */
  directionsAt: number;
  /** What the directions say about the route: "in each eye". */
  laterQualifiers: Qualifier[];
}

const keyAt = (words: Word[], at: number, count: number) => {
  let key = '';
  for (let next = at; next < at + count; next++) key += words[next]?.text ?? '';
  return key;
};

/** Whether a name that would end on this word has taken a number from the dose: "Tylenol 3 times a day". */
export function endsInDose(words: Word[], last: number): boolean {
  const word = words[last]!;
  return (
    isNumber(word.text) && words[last - 1]?.end !== word.start && MEASURES.has(words[last + 1]?.text ?? '')
  );
}

/** The longest name that begins at this word. */
function nameAt(words: Word[], at: number, indexes: readonly NameIndex[]): NameMatch | undefined {
  for (let count = Math.min(MOST_WORDS_IN_A_NAME, words.length - at); count > 0; count--) {
    if (endsInDose(words, at + count - 1)) continue;
    const texts = words.slice(at, at + count).map((word) => word.text);
    const key = texts.join('');
    for (const index of indexes) {
      const entry = index.get(key) ?? (count > 1 ? index.getInAnyOrder(texts) : undefined);
      if (entry) return { entry, start: words[at]!.start, end: words[at + count - 1]!.end, wordCount: count };
    }
  }
  return undefined;
}

export function qualifierAt(
  words: Word[],
  at: number,
): { qualifier: Qualifier; wordCount: number } | undefined {
  for (let count = Math.min(MOST_WORDS_IN_A_QUALIFIER, words.length - at); count > 0; count--) {
    const qualifier = QUALIFIERS.get(keyAt(words, at, count));
    if (qualifier) return { qualifier, wordCount: count };
  }
  return undefined;
}

/** A small count opens the directions ("1 tab", "1/2 tablet", "1-2 puffs"); "Synthroid 50 tablet" is a strength. */
function opensDirections(words: Word[], at: number): boolean {
  const { text, end } = words[at]!;
  if (!isNumber(text)) return OPENS_DIRECTIONS.has(text) || OPENS_DIRECTIONS.has(keyAt(words, at, 2));
  const isSmall = (word?: Word) => word !== undefined && isNumber(word.text) && !(parseFloat(word.text) > 4);
  const before = words[at - 1];
  const continuesStrength = before && isNumber(before.text) && /^$|[/-]/.test(words[at]!.gap);
  if (!isSmall(words[at]) || continuesStrength) return false;
  const next = isSmall(words[at + 1]) && words[at + 1]!.start - end <= 1 ? at + 2 : at + 1;
  const following = words[next]?.text ?? '';
  return COUNTED.has(following) || (/^[12½]$/.test(text) && following === 'po');
}

function isSaltOf(salt: Salt, word: Word, previous: NameMatch | undefined): boolean {
  if (!salt.of) return true;
  const entry = previous?.entry;
  return entry?.kind === 'generic' && word.gap.trim() === '' && salt.of.includes(entry.ingredients[0]!);
}

/** Takes a typed name apart into names, salts, qualifiers, directions and words that are none of those. */
export function readName(
  text: string,
  indexes: readonly NameIndex[],
  salts: ReadonlyMap<string, Salt>,
): Reading {
  const words = wordsOf(text);
  const reading: Reading = {
    names: [],
    salts: [],
    qualifiers: [],
    unknown: [],
    directionsAt: text.length,
    laterQualifiers: [],
  };
  let at = 0;
  while (at < words.length) {
    const word = words[at]!;
    const previous = reading.names.at(-1);
    const name = nameAt(words, at, indexes);
    const salt = salts.get(word.text);
    const qualified = qualifierAt(words, at);
    const isLongerName = name !== undefined && name.wordCount > (qualified?.wordCount ?? 1);
    const hasBegun = previous !== undefined || reading.unknown.length > 0;

    if (hasBegun && opensDirections(words, at) && !(isLongerName && !previous)) break;
    if (salt && !isLongerName && (previous || !name) && isSaltOf(salt, word, previous)) {
      reading.salts.push(salt.name);
      at += 1;
    } else if (name && (isLongerName || !qualified)) {
      reading.names.push(name);
      at += name.wordCount;
    } else if (qualified) {
      reading.qualifiers.push(qualified.qualifier);
      at += qualified.wordCount;
    } else {
      if (!isNumber(word.text)) reading.unknown.push(word);
      at += 1;
    }
  }
  if (at < words.length) reading.directionsAt = words[at]!.start - Number(words[at]!.gap.endsWith(' .'));
  // "For ear pain" tells the reason, not the route.
  while (at < words.length && words[at]!.text !== 'for') {
    const qualified = qualifierAt(words, at);
    if (qualified) reading.laterQualifiers.push(qualified.qualifier);
    at += qualified?.wordCount ?? 1;
  }
  return reading;
}
