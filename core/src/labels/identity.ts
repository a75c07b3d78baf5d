import type { DoseForm, MedicineType, Pack } from '@medq/knowledge';
import type { Product } from '../contracts/product';
import { presentationsOf, USUAL_FORM } from '../names/presentations';
import { ingredientIdOf } from '../names/salts';
import { entryOf } from '../pack/traits';
import type { LabelFacts } from './facts';

/** The product that a label is for, in the pack's terms. */
export interface LabelIdentity {
  product: Product;
  form: DoseForm;
  type: MedicineType;
  /** As the label gives them. The first is shown beside a quote. */
  names: string[];
  /** A prescription brand that the pack knows. Two brands of one drug can differ in use and dose. */
  brand?: string;
}

const MAX_INGREDIENTS = 40;
const JOINERS = /\s*(?:,\s*and\s|,|;|\/|\sand\s|\swith\s|&)\s*/i;
/** Known ingredients that, in the list of product data, are far likelier to be the first of the inactive ones. */
const FILLER =
  /^(magnesium|calcium|sodium|potassium|zinc|alcohol|glycerin|mannitol|polyethylene|mineral|citric|sorbitol)/;

const isKnown = (pack: Pack, id: string) => entryOf(pack.ingredients, id) !== undefined;

/** Drops what makes a maker's copy of a substance no other drug: "pegfilgrastim-jmdb", "USP", "(rDNA origin)". */
const tidied = (name: string) =>
  name
    .toLowerCase()
    .replace(/(mab|cept|stim|ase|alfa|beta|glargine|lispro|aspart)-[a-z]{4}\b/g, '$1')
    .replace(
      /\([^()]*\)|\b(usp|unspecified( form)?|(extended|delayed).release|tablets?|capsules?|injection|oral|kit)\b/g,
      ' ',
    )
    .replace(/^[\s,]+|[\s,]+$/g, '');

/** Old records join a combination's parts with no more than a space or a hyphen. */
function partsOf(pack: Pack, name: string): string[] {
  const whole = ingredientIdOf(pack, name);
  if (isKnown(pack, whole)) return [whole];
  const splits = [...name.slice(0, 80).matchAll(/[ -]/g)].map(({ index }) =>
    [name.slice(0, index), name.slice(index + 1)].map((part) => ingredientIdOf(pack, part)),
  );
  return splits.find((parts) => parts.every((id) => isKnown(pack, id) && !FILLER.test(id))) ?? [whole];
}

const idsOf = (pack: Pack, names: readonly string[]) => [
  ...new Set(
    names
      .map(tidied)
      .filter(Boolean)
      .flatMap((name) => partsOf(pack, name)),
  ),
];

/** The longest run of words from `start` that names one known ingredient. */
function ingredientAt(pack: Pack, words: readonly string[], start: number) {
  for (let length = Math.min(3, words.length - start); length > 0; length--) {
    const phrase = words.slice(start, start + length);
    if (phrase.includes(',')) continue;
    const id = ingredientIdOf(pack, phrase.join(' '));
    if (isKnown(pack, id)) return { id, end: start + length };
  }
  return undefined;
}

/**
 * Product data run "brand, generic name, substances and fillers" with nothing between them. The generic name is the
 * longest list of ingredients near the start. A list that runs on into an unknown word names no product, since a
 * combination must never pass for one of its parts.
 */
function readElements(pack: Pack, elements: string): { ids: string[]; name: string } | undefined {
  const asWritten = elements
    .replace(/\s*(,|\/|&|\sand(?=\s))\s*/gi, ' , ')
    .replace(/( ,)+/g, ' ,')
    .split(' ');
  const words = asWritten.map((word) => word.toLowerCase());
  let best: { ids: string[]; start: number; end: number; isOpen: boolean } | undefined;
  for (let start = 0; start < Math.min(best ? best.start + 8 : 14, words.length); start++) {
    // "Anti-Itch with Aloe" names an extra, not the drug.
    if (!best && /^(with|plus)$/.test(words[start - 1] ?? '')) continue;
    const ids: string[] = [];
    let end = start;
    let isOpen = words[start - 1] === ',' && !best;
    for (;;) {
      const isJoined = ids.length > 0 && words[end] === ',';
      const next = ingredientAt(pack, words, isJoined ? end + 1 : end);
      if (
        !next ||
        ids.includes(next.id) ||
        (!isJoined && (ids.length > 0 || best) && FILLER.test(words[end]!))
      ) {
        isOpen ||= isJoined && !next;
        break;
      }
      ids.push(next.id);
      end = next.end;
    }
    const isFuller = !best || (ids.length > best.ids.length && ids.includes(best.ids[0]!));
    if (ids.length > 0 && isFuller) best = { ids, start, end, isOpen };
  }
  if (best) {
    const name = asWritten
      .slice(0, best.start || best.end)
      .join(' ')
      .replaceAll(' ,', ',');
    return best.isOpen ? undefined : { ids: best.ids, name };
  }
  // A drug that the pack lacks gives itself away by standing as generic name and then as substance.
  const at = words
    .slice(0, 8)
    .findIndex((word, index) => word.length > 5 && words.slice(index + 1, index + 3).includes(word));
  if (at < 0 || words.slice(0, at + 4).includes(',')) return undefined;
  return { ids: [words[at]!], name: asWritten.slice(0, at || 1).join(' ') };
}

function ingredientsOf(pack: Pack, { genericName = '', substances }: LabelFacts): string[] {
  const bySubstance = idsOf(pack, substances);
  const whole = ingredientIdOf(pack, tidied(genericName));
  const byName = isKnown(pack, whole) ? [whole] : idsOf(pack, genericName.split(JOINERS));
  const allKnown = (ids: string[]) => ids.length > 0 && ids.every((id) => isKnown(pack, id));
  const isSameSet = byName.length === bySubstance.length && byName.every((id) => bySubstance.includes(id));
  // The generic name has the order in which strengths are written, and all the parts of a kit.
  const nameIsBetter =
    allKnown(byName) && byName.length >= bySubstance.length + Number(allKnown(bySubstance));
  return bySubstance.length === 0 || isSameSet || nameIsBetter ? byName : bySubstance;
}

export function identifyLabel(pack: Pack, facts: LabelFacts): LabelIdentity | undefined {
  const fromElements = facts.elements ? readElements(pack, facts.elements) : undefined;
  const ingredients = fromElements?.ids ?? ingredientsOf(pack, facts);
  if (ingredients.length === 0 || ingredients.length > MAX_INGREDIENTS) return undefined;
  if (ingredients.some((id) => id.length > 200)) return undefined;

  const known = ingredients.length === 1 ? entryOf(pack.ingredients, ingredients[0]!) : undefined;
  const presentations = known ? presentationsOf(known) : [];
  const names =
    facts.brandNames.length > 0 ? facts.brandNames : [fromElements?.name ?? ingredients.join(' / ')];
  const isOwnBrand = (brand: string) => brand.toLowerCase() === names[0]!.toLowerCase();
  const branded = presentations.find((presentation) => presentation.brands?.some(isOwnBrand));
  // A gel that delivers its drug through the skin is filed as topical, and a pain patch as transdermal.
  const skinRoutes = ['topical', 'transdermal'];
  const onSkin = skinRoutes.includes(facts.route ?? '')
    ? presentations.filter(({ route }) => skinRoutes.includes(route))
    : [];
  const route =
    (onSkin.length === 1 ? onSkin[0]!.route : facts.route) ?? (branded ?? presentations[0])?.route ?? 'oral';

  const spelledOut = [facts.genericName, ...facts.substances, names[0], facts.elements?.slice(0, 60)]
    .join(' ')
    .toLowerCase();
  const saltIn = (salt?: string) => salt !== undefined && spelledOut.includes(salt.toLowerCase());
  const salt = presentations.find(
    (presentation) => presentation.route === route && saltIn(presentation.salt),
  )?.salt;
  // A few sections may never name the release form; the brand does.
  const release =
    facts.release === 'immediate' && branded?.route === route && !facts.form
      ? branded.release
      : facts.release;
  return {
    product: {
      ingredients,
      route,
      release,
      ...(salt && { salt }),
      ...(facts.forChildren && { forChildren: true }),
    },
    form: facts.form ?? USUAL_FORM[route],
    type: facts.overTheCounter ? 'otc' : 'rx',
    names,
    ...(branded && !facts.overTheCounter && { brand: names[0]!.toLowerCase() }),
  };
}

/** Labels of the same ingredients by the same route can stand in for each other; no others can. */
export const labelFamilyOf = ({ ingredients, route }: Product): string =>
  `${[...ingredients].sort().join('+')}|${route}`;

/** The store keeps one label for each of these. */
export const productKeyOf = ({ product, form, type, brand }: LabelIdentity): string =>
  [
    labelFamilyOf(product),
    product.salt,
    product.release,
    product.forChildren && 'child',
    form,
    type,
    brand,
  ].join('|');
