import { z } from 'zod';
import { noiseReasonOf, type NoiseReason } from './noise';
import { presentationOfLabel, type LabelPresentation } from './presentation';
import {
  isLabelRecord,
  openingOf,
  singleSpaced,
  stringsOf,
  type LabelRecord,
  type LabelText,
} from './record';

/** What a label says of its own product, before the pack is asked what the names mean. */
export interface LabelFacts extends LabelPresentation {
  brandNames: string[];
  genericName?: string;
  substances: string[];
  /** The start of `spl_product_data_elements`, kept only where the `openfda` block gives no name. */
  elements?: string;
  overTheCounter: boolean;
  forChildren: boolean;
}

export interface LabelEdition {
  setId: string;
  rank: string;
  facts: LabelFacts;
}

export type LabelSkipReason = NoiseReason | 'no set id' | 'no text';

const MAX_NAMES = 40;
const MAX_NAME_LENGTH = 200;
const FOR_CHILDREN = /\b(child(ren)?|infant|kid|toddler|junior|jr|pediatric|baby)('?s'?|’s|s’)?\b/i;
const setIdSchema = z.guid();
const dateSchema = z.iso.date();

const digitsOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

function dateOf(record: LabelRecord): string | undefined {
  const date = /^(\d{4})(\d\d)(\d\d)/.exec(digitsOf(record.effective_time))?.slice(1).join('-');
  return dateSchema.safeParse(date).success ? date : undefined;
}

const padded = (value: number, width: number) =>
  String(Math.min(value, 10 ** width - 1)).padStart(width, '0');
const NO_DATE = '00000000';

/**
 * Digits that sort from the worst label to the best: complete, then newer, then the higher version. Of two copies of
 * one version, openFDA's own text beats our conversion of the XML, and then the longer wins.
 */
function rankOf(record: LabelRecord, text: LabelText): string {
  const length = Object.values(text).reduce(
    (sum, texts) => texts.reduce((all, one) => all + one.length, sum),
    0,
  );
  return [
    record.x_partial === true ? 0 : 1,
    dateOf(record)?.replaceAll('-', '') ?? NO_DATE,
    padded(Number(/^\d{1,9}/.exec(digitsOf(record.version))?.[0] ?? 0), 6),
    record.x_from_spl === true ? 0 : 1,
    padded(length, 8),
  ].join('');
}

export function readLabelRank(rank: string): { complete: boolean; labelDate?: string } {
  const date = rank.slice(1, 9);
  return {
    complete: rank.startsWith('1'),
    labelDate: date === NO_DATE ? undefined : `${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6)}`,
  };
}

function factsOf(record: LabelRecord): LabelFacts {
  // PostgreSQL cannot store a NUL, and no name has one.
  const tidy = (name: string) => singleSpaced(name.replaceAll('\0', ' '));
  const names = (field: string, length = MAX_NAME_LENGTH) =>
    [...new Set(stringsOf(record.openfda, field).map((name) => tidy(name.slice(0, length))))].slice(
      0,
      MAX_NAMES,
    );
  const brandNames = names('brand_name');
  const [genericName] = names('generic_name', 1000);
  const substances = names('substance_name');
  const elements =
    genericName || substances.length ? undefined : tidy(openingOf(record, 'spl_product_data_elements', 600));
  const [type] = names('product_type');
  const overTheCounter = type
    ? /OTC/i.test(type)
    : 'purpose' in record || 'keep_out_of_reach_of_children' in record;
  const ownName = brandNames[0] ?? elements?.split(' ', 5).join(' ') ?? '';
  return {
    ...presentationOfLabel(record, brandNames[0] ?? ''),
    brandNames,
    genericName,
    substances,
    elements,
    overTheCounter,
    forChildren: FOR_CHILDREN.test(ownName),
  };
}

/** Reads which label a record is and what it is for, or says why it is not kept. */
export function readLabelEdition(record: unknown, text: LabelText): LabelEdition | LabelSkipReason {
  if (!isLabelRecord(record)) return 'no set id';
  const setId = (stringsOf(record, 'set_id')[0] ?? stringsOf(record.openfda, 'spl_set_id')[0])
    ?.trim()
    .toLowerCase();
  if (!setId || !setIdSchema.safeParse(setId).success) return 'no set id';
  const noise = noiseReasonOf(record);
  if (noise) return noise;
  if (Object.keys(text).length === 0) return 'no text';
  return { setId, rank: rankOf(record, text), facts: factsOf(record) };
}
