import { LABEL_SECTIONS, SECTIONS_WITH_TABLES } from './sections';

/** One label in openFDA's shape. It comes from a file, so no field is trusted to have its documented type. */
export type LabelRecord = Readonly<Record<string, unknown>>;

/** The kept fields of a record, by openFDA's names. A field can hold several strings; `*_table` fields hold markup. */
export type LabelText = Readonly<Record<string, readonly string[]>>;

export const isLabelRecord = (value: unknown): value is LabelRecord =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const singleSpaced = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ').trim();

export function stringsOf(record: unknown, field: string): string[] {
  const value = isLabelRecord(record) ? record[field] : undefined;
  return (Array.isArray(value) ? value : [value]).filter(
    (entry): entry is string => typeof entry === 'string' && /\S/.test(entry),
  );
}

export const openingOf = (record: LabelRecord, field: string, length: number): string =>
  singleSpaced((stringsOf(record, field)[0] ?? '').slice(0, length));

const KEPT_FIELDS = [...LABEL_SECTIONS, ...SECTIONS_WITH_TABLES.map((section) => `${section}_table`)];

export const labelTextOf = (record: LabelRecord): LabelText =>
  Object.fromEntries(
    KEPT_FIELDS.map((field) => [field, stringsOf(record, field)] as const).filter(
      ([, texts]) => texts.length > 0,
    ),
  );
