import type { Pack } from '@medq/knowledge';
import { stemmer } from 'stemmer';
import { perPack } from '../../pack/per-pack';

/** The entries of a group in `symptom-words`, with every `$name` in them spelled out. */
export const wordGroup = (pack: Pack, name: string): string[] => {
  const entries = pack.symptomWords[name];
  if (!entries) throw new Error(`symptom-words has no group "${name}"`);
  return entries.flatMap((entry) => spellOut(pack, entry));
};

/** Every wording that "left $limb" stands for. */
export const spellOut = (pack: Pack, wording: string): string[] =>
  wording
    .trim()
    .split(' ')
    .map((word) => (word.startsWith('$') ? wordGroup(pack, word.slice(1)) : [word]))
    .reduce((starts, words) => starts.flatMap((start) => words.map((word) => `${start} ${word}`)));

const formsOf = perPack((pack) => ({
  exact: new Set(wordGroup(pack, 'exact')),
  rewrites: new Map(
    wordGroup(pack, 'rewrites').map((entry) => {
      const [typed = '', readAs = ''] = entry.split(' > ');
      return [typed, readAs.split(' ')];
    }),
  ),
}));

/** The stemmer turns "puffing" into "puf" but leaves "puff". */
const stemOf = (word: string) => stemmer(word).replace(/(?<=\w\w)ff$/, 'f');

export const rewrittenWords = (pack: Pack): string[] => [...formsOf(pack).rewrites.keys()];

/** The stems that one lower-case word is compared by: "havent" gives "have" and "not". */
export function stemsOf(pack: Pack, word: string): string[] {
  const { exact, rewrites } = formsOf(pack);
  return (rewrites.get(word) ?? [word]).map((form) => (exact.has(form) ? form : stemOf(form)));
}
