import type { Pack } from '@medq/knowledge';
import type { Product } from '../contracts/product';
import { entryOf } from '../pack/traits';
import { numberAt } from './symptoms/readings';
import { groupAt, groupIn, type TextSpan, type Token } from './symptoms/tokens';

/** A medicine that the text is about. One that is not named in it has no place. */
export interface MedicineMeant {
  product: Product;
  /** Of one pill, as typed: "500 mg". */
  strength?: string | null;
  place?: TextSpan;
}

const SEVERAL_PILLS = 4;
const TOO_MANY_PILLS = 10;
const VERB_REACH = 12;
/** "Had" means "took" only just before the number: not in "I had surgery and got 30 tablets". */
const HAD_REACH = 3;
const MILLIGRAMS_IN = new Map([
  ['mcg', 0.001],
  ['microgram', 0.001],
  ['mg', 1],
  ['milligram', 1],
  ['g', 1000],
  ['gram', 1000],
]);

function milligramsOf(amount: string | null | undefined): number | undefined {
  const [, value, unit = ''] = /^(\d+(?:\.\d+)?) ?(mcg|mg|g)$/.exec(amount ?? '') ?? [];
  return value ? Number(value) * MILLIGRAMS_IN.get(unit)! : undefined;
}

/** The highest daily maximum of any form by this route: a prescription may allow more than the shelf label. */
function maxDailyMilligrams(pack: Pack, { ingredients, route }: Product): number | undefined {
  const ingredient = ingredients.length === 1 ? entryOf(pack.ingredients, ingredients[0]!) : undefined;
  const maximums = [ingredient, ...(ingredient?.variants ?? [])]
    .filter((form) => (form?.route ?? ingredient?.route ?? 'oral') === route)
    .flatMap((form) => milligramsOf(form?.maxDaily) ?? []);
  return maximums.length > 0 ? Math.max(...maximums) : undefined;
}

/**
 * The signs that a stated count or amount gives: `overdose` above the medicine's daily maximum or, where the total is
 * not known, from ten pills; and `several-pills` from four.
 */
export function signsInAmounts(
  pack: Pack,
  text: string,
  tokens: readonly Token[],
  medicines: readonly MedicineMeant[],
  recordedStrength: (medicine: MedicineMeant) => string | undefined,
): string[] {
  const spreadOut = new Set(
    groupIn(pack, tokens, 'not-taken-at-once').map(({ first }) => tokens[first]!.segment),
  );
  const verbs = groupIn(pack, tokens, 'took').filter(({ first }) => !spreadOut.has(tokens[first]!.segment));
  const milligramsAt = (index: number) => {
    const [value, factor] = [numberAt(text, tokens[index]), MILLIGRAMS_IN.get(tokens[index + 1]?.stem ?? '')];
    return value && factor && value * factor;
  };
  const isNamedAt = (token?: Token) =>
    token && medicines.some(({ place }) => place && place.start <= token.start && token.end <= place.end);

  function countsPills(index: number): boolean {
    if (groupAt(pack, tokens[index - 1], 'before-a-time')) return false;
    for (let next = index + 1; tokens[next]?.segment === tokens[index]!.segment;) {
      if (groupAt(pack, tokens[next], 'countable') || isNamedAt(tokens[next]) || milligramsAt(next))
        return true;
      const skipped = groupAt(pack, tokens[next], 'before-what-was-taken');
      if (!skipped) return false;
      next = skipped.last + 1;
    }
    return verbs.some(({ last }) => last === index - 1);
  }

  return tokens.flatMap((token, index) => {
    const value = verbs.length > 0 ? numberAt(text, token) : undefined;
    if (value === undefined || spreadOut.has(token.segment)) return [];
    if (
      !verbs.some(
        ({ term, last }) =>
          last < index &&
          index - last <= (term.endsWith('had') ? HAD_REACH : VERB_REACH) &&
          tokens[last]!.sentence === token.sentence,
      )
    )
      return [];
    const amount = milligramsAt(index);
    const count = amount || isNamedAt(token) || !countsPills(index) ? undefined : value;
    if (!amount && !count) return [];

    const segmentEnd = tokens.filter(({ segment }) => segment === token.segment).at(-1)!.end;
    const medicine =
      medicines.find(({ place }) => place && place.end > token.start && place.start < segmentEnd) ??
      medicines.filter(({ place }) => (place?.start ?? 0) < token.start).at(-1) ??
      medicines[0];
    const each =
      milligramsAt(index + 1) ||
      milligramsAt(index + 2) ||
      milligramsOf(medicine && (medicine.strength || recordedStrength(medicine)));
    const total = amount || (count && each && count * each);
    const maximum = medicine && maxDailyMilligrams(pack, medicine.product);
    if (total && maximum ? total > maximum : (count ?? 0) >= TOO_MANY_PILLS) return ['overdose'];
    return (count ?? 0) >= SEVERAL_PILLS ? ['several-pills'] : [];
  });
}
