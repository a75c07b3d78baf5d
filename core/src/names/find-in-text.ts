import { IMPORTED_RANK } from './catalogue';
import type { NameEntry } from './name-index';
import {
  NEAR_A_NAME,
  NOT_TAKEN_AFTER,
  NOT_TAKEN_BEFORE,
  RARELY_A_MEDICINE,
  SOMETIMES_A_MEDICINE,
} from './ordinary-words';
import { COUNTED, MEASURES, QUALIFIERS } from './qualifiers';
import { endsInDose, qualifierAt } from './read-name';
import { uncertain, type Indexes } from './resolve';
import type { Salt } from './salts';
import { closestNames, offersFor } from './suggestions';
import type { FindOptions, NameInText, Resolution, Resolver } from './types';
import { isNumber, wordsOf, type Word } from './words';

const SHORTEST_MISSPELLING = 6;
const SHORTEST_IMPORTED_NAME = 5;
const WITHIN_A_NAME = /^(?:[ ./#-]{0,2}| ?(?:[&+/]|and) ?)$/i;
const BESIDE = /^[ -]?$/;

/** Makers give over-the-counter products names like "Pain Relief", so of imported names only prescriptions count. */
const isDistinctive = (entry: NameEntry) =>
  entry.rank < IMPORTED_RANK ||
  (entry.kind !== 'family' &&
    entry.key.length >= SHORTEST_IMPORTED_NAME &&
    entry.presentations[0]?.type === 'rx');

/** The index after the last word of the longest name that begins at this word. */
function endOfName(words: Word[], at: number, indexes: Indexes): number | undefined {
  let end: number | undefined;
  let key = '';
  for (let next = at; next < words.length && (next === at || WITHIN_A_NAME.test(words[next]!.gap)); next++) {
    key += words[next]!.text;
    const entry = indexes[0].get(key) ?? indexes[1].get(key);
    const countsDoses =
      next > at &&
      isNumber(words[next]!.text) &&
      words[next]!.gap === ' ' &&
      COUNTED.has(words[next + 1]?.text ?? '');
    if (
      entry &&
      isDistinctive(entry) &&
      !endsInDose(words, next) &&
      !countsDoses &&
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
  if (hasStrength || !SOMETIMES_A_MEDICINE.has(key)) return true;
  return !NOT_TAKEN_BEFORE.has(words[from - 1]?.text ?? '') && !NOT_TAKEN_AFTER.has(words[to]?.text ?? '');
}

/** The index after the salts, forms and strength that follow a name. */
function endOfDetails(words: Word[], from: number, salts: ReadonlyMap<string, Salt>): number {
  let end = from;
  while (end < words.length && BESIDE.test(words[end]!.gap)) {
    let afterNumbers = end;
    while (afterNumbers < end + 4 && isNumber(words[afterNumbers]?.text ?? '')) afterNumbers++;
    const unit = words[afterNumbers];
    const { qualifier, wordCount = 0 } = qualifierAt(words, end) ?? {};
    if (afterNumbers > end && unit && MEASURES.has(unit.text) && !COUNTED.has(unit.text))
      end = afterNumbers + 1;
    else if (
      afterNumbers > end &&
      unit?.gap.startsWith('%') &&
      qualifierAt(words, afterNumbers)?.qualifier.routes
    )
      end = afterNumbers;
    else if (qualifier?.release || qualifier?.form) end += wordCount;
    else if (qualifier?.routes && qualifierAt(words, end + wordCount)?.qualifier.form) end += wordCount;
    else if (salts.has(words[end]!.text) && words[end]!.text.length > 2) end += 1;
    else return end;
    if (words[end]?.gap.startsWith('%')) end += qualifierAt(words, end)?.wordCount ?? 0;
  }
  return end;
}

/** Ordinary words are many, so a word counts as a misspelling only when it is very close for its length. */
function misspelling({ text }: Word, [known]: Indexes): Resolution {
  if (
    text.length < SHORTEST_MISSPELLING ||
    isNumber(text) ||
    NEAR_A_NAME.has(text) ||
    known.get(text) ||
    QUALIFIERS.has(text)
  )
    return { status: 'unknown' };
  const near = closestNames(text, known.bySpelling.startingWith(text[0]!)).filter(
    ({ entry, slips, soundsAlike }) =>
      !RARELY_A_MEDICINE.has(entry.key) &&
      (slips === 1
        ? text.length >= 7 || entry.rank < 4
        : entry.rank < 4 && text.length >= 9 && slips <= (soundsAlike ? 3 : 2)),
  );
  return uncertain(near.flatMap(({ entry }) => offersFor(entry)));
}

/** Every medicine named in running text, with the form and strength that stand beside its name. */
export function findNames(
  text: string,
  indexes: Indexes,
  salts: ReadonlyMap<string, Salt>,
  resolve: Resolver['resolve'],
  { misspellings = true }: FindOptions,
): NameInText[] {
  const words = wordsOf(text);
  const found: NameInText[] = [];
  const read = (from: number, to: number) => {
    const [start, end] = [words[from]!.start, words[to - 1]!.end];
    return { start, end, resolution: resolve(text.slice(start, end)), to };
  };

  for (let at = 0; at < words.length;) {
    const nameEnd = endOfName(words, at, indexes);
    if (nameEnd === undefined) {
      const { start, end } = words[at]!;
      const resolution =
        misspellings && !salts.has(words[at]!.text) ? misspelling(words[at]!, indexes) : undefined;
      if (resolution?.status === 'uncertain') found.push({ start, end, resolution });
      at += 1;
      continue;
    }
    const before = BESIDE.test(words[at]!.gap) ? QUALIFIERS.get(words[at - 1]?.text ?? '') : undefined;
    const isFree = (words[at - 1]?.start ?? 0) >= (found.at(-1)?.end ?? 0);
    const from =
      isFree &&
      (before?.forChildren || (before?.namesRoute && !before.form && words[at - 1]!.text.length > 4))
        ? at - 1
        : at;

    const ends = [nameEnd, endOfDetails(words, nameEnd, salts)];
    for (let last = ends[1]!; ends.length < 6 && /^ ?\/ ?$|^-$/.test(words[last]?.gap ?? '');) {
      const partEnd = endOfName(words, last, indexes);
      if (partEnd === undefined) break;
      last = endOfDetails(words, partEnd, salts);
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
