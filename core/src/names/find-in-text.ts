import { IMPORTED_RANK } from './catalogue';
import type { NameEntry } from './name-index';
import {
  A_MEDICINE_IF_CAPITALIZED,
  NOT_TAKEN_AFTER,
  NOT_TAKEN_BEFORE,
  RARELY_A_MEDICINE,
  SOMETIMES_A_MEDICINE,
} from './ordinary-words';
import { MEASURES, QUALIFIERS } from './qualifiers';
import { countsDoses, endsInDose, qualifierAt } from './read-name';
import { uncertain, type Indexes } from './resolve';
import type { Salt } from './salts';
import { strengthIn } from './strength';
import type { NameInText, Resolver } from './types';
import { isNumber, wordsOf, type Word } from './words';

const SHORTEST_IMPORTED_NAME = 5;
const LONGEST_MISSPELLING = 40;
const LONGEST_STRENGTH = 40;
const MOST_DETAILS = 16;
const WITHIN_A_NAME = /^(?:[ ./#-]{0,2}| ?(?:[&+/]|and) ?)$/i;
const BESIDE = /^[ -]?$/;

/** Makers give over-the-counter products names like "Pain Relief", so of imported names only prescriptions count. */
const isDistinctive = (entry: NameEntry) =>
  entry.rank < IMPORTED_RANK ||
  (entry.kind !== 'family' &&
    entry.key.length >= SHORTEST_IMPORTED_NAME &&
    entry.presentations[0]?.type === 'rx');

/** A full stop ends a name, except in "St. John's wort" and "No. 3". */
const continuesName = (words: Word[], at: number) =>
  WITHIN_A_NAME.test(words[at]!.gap) && (!words[at]!.gap.includes('.') || words[at - 1]!.text.length <= 3);

/** The index after the last word of the longest name that begins at this word. */
function endOfName(words: Word[], at: number, indexes: Indexes): number | undefined {
  let end: number | undefined;
  let key = '';
  for (let next = at; next < words.length && (next === at || continuesName(words, next)); next++) {
    key += words[next]!.text;
    const entry = indexes[0].get(key) ?? indexes[1].get(key);
    if (
      entry &&
      isDistinctive(entry) &&
      !endsInDose(words, next) &&
      !countsDoses(words, next) &&
      meansMedicine(words, at, next + 1, key)
    )
      end = next + 1;
    if (!indexes[0].continues(key) && !indexes[1].continues(key)) break;
  }
  return end;
}

function meansMedicine(words: Word[], from: number, to: number, key: string): boolean {
  const hasStrength = isNumber(words[to]?.text ?? '') && MEASURES.has(words[to + 1]?.text ?? '');
  if (key.length < 3 || QUALIFIERS.has(key)) return false;
  if (RARELY_A_MEDICINE.has(key)) return false;
  if (A_MEDICINE_IF_CAPITALIZED.has(key))
    return hasStrength || (words[from]!.isCapitalized && from > 0 && !/[.!?]/.test(words[from]!.gap));
  if (hasStrength || !SOMETIMES_A_MEDICINE.has(key)) return true;
  const before = words[from]!.gap === ' ' ? words[from - 1]?.text : undefined;
  const after = BESIDE.test(words[to]?.gap ?? '') ? words[to]?.text : undefined;
  return !NOT_TAKEN_BEFORE.has(before ?? '') && !NOT_TAKEN_AFTER.has(after ?? '');
}

/** The index after a strength with a unit that begins at this word. */
function endOfStrength(text: string, words: Word[], at: number): number | undefined {
  const { text: word, start, gap } = words[at]!;
  if (!isNumber(word) || !/^[ -]?$|^ \.$/.test(gap)) return undefined;
  const strength = strengthIn(text.slice(start, start + LONGEST_STRENGTH));
  if (strength?.start !== 0 || !strength.hasUnit) return undefined;
  let end = at;
  while (end < words.length && words[end]!.end <= start + strength.end) end++;
  return end > at ? end : undefined;
}

/** The index after a salt, a release form or a dose form that begins at this word. */
function endOfDetail(words: Word[], at: number, salts: ReadonlyMap<string, Salt>): number | undefined {
  const { text, gap } = words[at]!;
  if (!BESIDE.test(gap.replace('%', ''))) return undefined;
  const { qualifier, wordCount = 0 } = qualifierAt(words, at) ?? {};
  const isRouteOfForm = qualifier?.routes && qualifierAt(words, at + wordCount)?.qualifier.form;
  if (qualifier?.release || qualifier?.form || isRouteOfForm) return at + wordCount;
  return salts.has(text) && text.length > 2 ? at + 1 : undefined;
}

/** The index after the salts, forms and strength that follow a name. */
function endOfDetails(text: string, words: Word[], from: number, salts: ReadonlyMap<string, Salt>): number {
  let end = from;
  while (end < Math.min(words.length, from + MOST_DETAILS)) {
    const next = endOfStrength(text, words, end) ?? endOfDetail(words, end, salts);
    if (next === undefined) break;
    end = next;
  }
  return end;
}

/** Every medicine named in running text, with the form and strength that stand beside its name. */
export function findNames(
  text: string,
  indexes: Indexes,
  salts: ReadonlyMap<string, Salt>,
  resolve: Resolver['resolve'],
  misspelledAs: (word: string) => string[],
): NameInText[] {
  const words = wordsOf(text);
  const found: NameInText[] = [];
  const read = (from: number, to: number) => {
    const { start } = words[from]!;
    const end = words[to - 1]!.end + Number(text[words[to - 1]!.end] === '%');
    return { start, end, resolution: resolve(text.slice(start, end)), to };
  };

  for (let at = 0; at < words.length;) {
    const nameEnd = endOfName(words, at, indexes);
    if (nameEnd === undefined) {
      const { start, end, text: word } = words[at]!;
      const resolution = uncertain(
        salts.has(word) || word.length > LONGEST_MISSPELLING ? [] : misspelledAs(word),
      );
      if (resolution.status === 'uncertain') found.push({ start, end, resolution });
      at += 1;
      continue;
    }
    const before = BESIDE.test(words[at]!.gap) ? QUALIFIERS.get(words[at - 1]?.text ?? '') : undefined;
    const isFree = (words[at - 1]?.start ?? 0) >= (found.at(-1)?.end ?? 0);
    const from =
      isFree &&
      (/^(?:childrens|infants)$/.test(before ? words[at - 1]!.text : '') ||
        (before?.namesRoute && !before.form && words[at - 1]!.text.length > 4))
        ? at - 1
        : at;

    const ends = [nameEnd, endOfDetails(text, words, nameEnd, salts)];
    for (let last = ends[1]!; ends.length < 6 && /^ ?\/ ?$|^-$/.test(words[last]?.gap ?? '');) {
      const partEnd = endOfName(words, last, indexes);
      if (partEnd === undefined) break;
      last = endOfDetails(text, words, partEnd, salts);
      ends.push(last);
    }
    let widest = read(from, ends.pop()!);
    while (widest.resolution.status !== 'recognised' && ends.length > 0) widest = read(from, ends.pop()!);
    const { start, end, resolution, to } = widest;
    if (resolution.status !== 'unknown') found.push({ start, end, resolution });
    at = to;
  }
  return found;
}
