import type { Pack } from '@medq/knowledge';
import { perPack } from '../pack/per-pack';
import { catalogueOf } from './catalogue';
import { keyOf, textsOf } from './words';

export interface Salt {
  name: string;
  of?: string[];
}

export const saltsOf = perPack(
  (pack): ReadonlyMap<string, Salt> =>
    new Map(
      Object.entries(pack.salts).flatMap(([name, { abbreviations = [], of }]) =>
        [name, ...abbreviations].map((word) => [keyOf(word), { name, of }] as const),
      ),
    ),
);

/**
 * The ingredient that a label's substance name stands for: "METOPROLOL SUCCINATE" is `metoprolol`, and "POTASSIUM
 * CHLORIDE" stays whole. One that the pack lacks comes back in lower case without its salt.
 */
export function ingredientIdOf(pack: Pack, substanceName: string): string {
  const salts = saltsOf(pack);
  const idOf = (words: string[]) => {
    const entry = catalogueOf(pack).get(keyOf(words.join(' ')));
    return entry && entry.kind !== 'family' && entry.ingredients.length === 1
      ? entry.ingredients[0]
      : undefined;
  };
  const isSalt = (word = '') => salts.has(textsOf(word).join(''));
  const isMineral = (word = '') => word === 'sodium' || salts.get(word)?.of !== undefined;

  const words = substanceName
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
  for (;;) {
    const id =
      idOf(words) ??
      (isMineral(words[0]) && !words.slice(1).every(isSalt) ? idOf(words.slice(1)) : undefined);
    if (id) return id;
    const wouldLeaveBareMineral = words.length === 2 && isMineral(words[0]);
    if (words.length < 2 || wouldLeaveBareMineral || !isSalt(words.at(-1))) return words.join(' ');
    words.pop();
  }
}
