import { distance } from 'fastest-levenshtein';

const SOUND_ALIKES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/^x|z|c(?=[eiy])/g, 's'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/^[aeiouy]/, '*'],
  [/[aeiouyh]/g, ''],
  [/(.)\1+/g, '$1'],
];

/** A name's consonants as they are spoken, which most misspellings keep: "zanax" and "Xanax" share theirs. */
export const soundOf = (key: string): string =>
  SOUND_ALIKES.reduce((sound, [letters, spoken]) => sound.replace(letters, spoken), key);

/** One bit for each letter that a key holds. */
export function lettersOf(key: string): number {
  let letters = 0;
  for (let at = 0; at < key.length; at++) letters |= 1 << (key.charCodeAt(at) & 31);
  return letters;
}

/** Whether more than this many of one key's letters are missing from the other: a quick way to rule a name out. */
export function lacksMoreThan(count: number, letters: number, others: number): boolean {
  let missing = letters & ~others;
  for (let cleared = 0; cleared < count; cleared++) missing &= missing - 1;
  return missing !== 0;
}

function isOneSwap(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/** The slips between two spellings, where two letters swapped count as one. */
export function slipsBetween(a: string, b: string): number {
  const edits = distance(a, b);
  return edits === 2 && isOneSwap(a, b) ? 1 : edits;
}
