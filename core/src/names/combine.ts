import type { MedicineName, NameIndex } from './name-index';
import type { NameMatch } from './read-name';

const JOINS_TWO_MEDICINES = /\band\b|[&+;]/i;
const WITH = /\bw(ith)?\b/i;

/**
 * The one product that several names make up: a brand beside its generic name, or the parts of a combination that is
 * sold. Any other two names are two medicines, and reading them as one would hide what they do to each other.
 */
export function combine(
  text: string,
  matches: NameMatch[],
  indexes: readonly NameIndex[],
): MedicineName | undefined {
  const names = matches.flatMap(({ entry }) => (entry.kind === 'family' ? [] : [entry]));
  const [first] = names;
  if (!first) return undefined;
  if (matches.length === 1) return first;
  if (names.length < matches.length) return undefined;

  const ingredients = [...new Set(names.flatMap((name) => name.ingredients))];
  const brands = names.filter((name) => name.kind === 'brand');
  const afterFirst = text.slice(matches[0]!.end, matches[1]!.start);
  const whole = [...brands, ...names].find((name) => name.ingredients.length === ingredients.length);
  if (whole) {
    const isOneProduct = brands.every((brand) => brand.ingredients.length === ingredients.length);
    return isOneProduct && !JOINS_TWO_MEDICINES.test(afterFirst) ? whole : undefined;
  }

  const isBrandWithGeneric = brands.length === 1 && first.kind === 'brand' && WITH.test(afterFirst);
  if (brands.length > 0 && !isBrandWithGeneric) return undefined;
  const presentations = indexes
    .flatMap((index) => index.combinationsOf(ingredients))
    .flatMap((entry) => entry.presentations);
  if (presentations.length === 0) return undefined;
  const name = ingredients.join(' / ');
  return {
    ...first,
    kind: 'generic',
    name,
    displayName: name,
    ingredients,
    presentations,
    namedProduct: undefined,
  };
}
