import type { Pack } from '@medq/knowledge';
import { combine } from './combine';
import type { MedicineName, NameIndex } from './name-index';
import { strengthBeside } from './name-parts';
import { readName, type Reading } from './read-name';
import { recognise } from './recognise';
import { saltsOf } from './salts';
import { byRank, namesNear, offersFor } from './suggestions';
import type { Recognised, Resolution } from './types';
import { keyOf, textsOf, wordsOf } from './words';

const MOST_SUGGESTIONS = 8;

/** The pack's names, then those that imported labels add. */
export type Indexes = readonly [known: NameIndex, imported: NameIndex];

export function uncertain(suggestions: string[]): Resolution {
  if (suggestions.length === 0) return { status: 'unknown' };
  return { status: 'uncertain', suggestions: [...new Set(suggestions)].slice(0, MOST_SUGGESTIONS) };
}

/** "Zinc citrate" is not the zinc sulfate that "zinc" alone stands for. */
function namesAnotherSalt(pack: Pack, { ingredients }: MedicineName, { salts }: Reading): boolean {
  const [first = '', ...rest] = ingredients.length === 1 && salts.length > 0 ? textsOf(ingredients[0]!) : [];
  const isMineralSalt = rest.length > 0 && (saltsOf(pack).has(first) || first === 'ferrous');
  return isMineralSalt && salts.some((salt) => !rest.includes(salt) && !salt.endsWith('hydrate'));
}

function recognisedFrom(pack: Pack, text: string, reading: Reading, indexes: readonly NameIndex[]) {
  const entry = reading.unknown.length === 0 ? combine(text, reading.names, indexes) : undefined;
  if (!entry || namesAnotherSalt(pack, entry, reading)) return undefined;
  const strength = strengthBeside(text, reading)?.text;
  return { ...recognise(pack, entry, reading), ...(strength && { strength }) };
}

function suggestionsFor(pack: Pack, text: string, { names, unknown }: Reading, indexes: Indexes): string[] {
  const named = names.flatMap(({ entry }) => offersFor(entry));
  const [firstUnknown] = unknown;
  if (!firstUnknown) return named;

  const spans = [...names, ...unknown];
  const key = keyOf(
    text.slice(Math.min(...spans.map(({ start }) => start)), Math.max(...spans.map(({ end }) => end))),
  );
  const longerThan = (prefix: string) =>
    prefix.length < 4
      ? []
      : indexes.flatMap((index) => index.bySpelling.startingWith(prefix, 40)).sort(byRank);
  const wholeNames = [...longerThan(key).slice(0, 5), ...namesNear(key, indexes)].flatMap(offersFor);

  // With the misspelled word mended, the rest may say more: "metoprolal succ ER".
  const nearWord = namesNear(firstUnknown.text, indexes);
  const mended = nearWord.slice(0, 3).flatMap(({ name }) => {
    const retyped = text.slice(0, firstUnknown.start) + name + text.slice(firstUnknown.end);
    return recogniseIn(pack, retyped, indexes)?.displayName ?? [];
  });
  const isOneWord = spans.length === 1 && wordsOf(text).filter((word) => /^\D/.test(word.text)).length === 1;
  if (isOneWord) return wholeNames;
  const siblings = names.slice(0, 1).flatMap(({ entry }) => longerThan(entry.key));
  const rest = names.length > 0 ? siblings : nearWord;
  return [
    ...(spans.length === 1 ? [...mended, ...wholeNames] : [...wholeNames, ...mended]),
    ...named,
    ...rest.flatMap(offersFor),
  ];
}

/** What a typed name stands for, if these names account for every word of it. */
export const recogniseIn = (
  pack: Pack,
  text: string,
  indexes: readonly NameIndex[],
): Recognised | undefined => recognisedFrom(pack, text, readName(text, indexes, saltsOf(pack)), indexes);

/** What to offer for a name that was not recognised. */
export const suggestFor = (pack: Pack, text: string, indexes: Indexes): Resolution =>
  uncertain(suggestionsFor(pack, text, readName(text, indexes, saltsOf(pack)), indexes));
