import { z } from 'zod';
import type { Knowledge, MedicineEntry } from '../check';
import { checkedItemSchema, findingSchema } from '../contracts/check';
import type { Product } from '../contracts/product';
import { isGrammarWord } from '../directions/grammar/rule';
import { grammarWordOf } from '../directions/vocabulary';
import type { Resolution } from '../names';

export const scannedMedicineSchema = z.object({
  /** As printed, with its strength. */
  name: z.string(),
  /** A name that is not recognised is never replaced by a suggestion, and is not checked. */
  status: checkedItemSchema.shape.status,
  ingredients: z.array(z.string()),
  suggestions: z.array(z.string()),
  doseText: z.string(),
  /** A weekly drug given daily, or a dose above the usual maximum. */
  doseWarnings: z.array(z.string()),
  /** The safety check's findings for this person. */
  findings: z.array(findingSchema),
});
export type ScannedMedicine = z.infer<typeof scannedMedicineSchema>;

export interface PrintedName {
  name: string;
  start: number;
  end: number;
  resolution: Resolution;
}

const NAME_WITH_STRENGTH =
  /^([a-z][a-z-]{4,30})(?: [a-z][a-z-]{1,20})? ?\d[\d.,/-]{0,12} ?(?:mg|mcg|g|meq|units?|%)(?: ?\/ ?[\d.]{0,5} ?ml)?(?![a-z])/i;
const NOT_A_NAME =
  /^(?:contains?|strength|dosage|equivalent|generic|active|ingredients?|usual|adults?|children|total)$/i;

/** A word that can stand in dosing directions. */
export const isDirectionsWord = (word: string): boolean => isGrammarWord(grammarWordOf(word.toLowerCase()));

/**
 * The medicines that a line names. A name that we do not know counts only where it opens the line and has a strength,
 * since any other word could be a person or a street.
 */
export function namesIn({ resolver }: Knowledge, line: string): PrintedName[] {
  const known = resolver
    .findIn(line, { misspellings: false })
    .map((found) => ({ ...found, name: line.slice(found.start, found.end) }));
  const [name, word = ''] = NAME_WITH_STRENGTH.exec(line) ?? [];
  if (
    !name ||
    isDirectionsWord(word) ||
    NOT_A_NAME.test(word) ||
    known.some(({ start }) => start < name.length)
  )
    return known;
  return [{ name, start: 0, end: name.length, resolution: resolver.resolve(name) }, ...known];
}

/** Equal for two names of the same medicine, whatever their brand or strength. */
export const identityOf = (name: string, product: Product | undefined): string =>
  product
    ? `${[...product.ingredients].sort().join('+')}|${product.route}`
    : name.toLowerCase().split(' ')[0]!;

export const identityOfName = ({ name, resolution }: Pick<PrintedName, 'name' | 'resolution'>): string =>
  identityOf(name, resolution.status === 'recognised' ? resolution.product : undefined);

export const strengthOf = ({ resolution }: Pick<PrintedName, 'resolution'>): string | undefined =>
  resolution.status === 'recognised' ? resolution.strength : undefined;

export const readingOfName = ({ name, resolution }: Pick<PrintedName, 'name' | 'resolution'>) => ({
  name,
  status: resolution.status,
  ingredients: resolution.status === 'recognised' ? resolution.product.ingredients : [],
  suggestions: resolution.status === 'uncertain' ? resolution.suggestions : [],
});

export const entryOfName = (
  printed: Pick<PrintedName, 'name' | 'resolution'>,
  doseText: string,
): MedicineEntry => ({
  name: printed.name,
  strength: strengthOf(printed),
  doseText,
});
