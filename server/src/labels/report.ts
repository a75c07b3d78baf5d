import type { IntakeOutcome } from './intake';

type SkipReason = Exclude<IntakeOutcome, 'taken'> | 'outranked';

export interface ImportReport {
  filesRead: number;
  unchangedFiles: number;
  otherFiles: number;
  broken: { name: string; reason: string }[];
  added: number;
  updated: number;
  skipped: Partial<Record<SkipReason, number>>;
  /** How many labels the store now holds. */
  held: number;
}

const REASONS: Record<SkipReason, string> = {
  unchanged: 'already imported',
  'older version': 'an older or less complete version of a label',
  outranked: 'the same product has a newer or more complete label (the brand name is kept)',
  homeopathic: 'homeopathic',
  cosmetic: 'sunscreen, sanitizer, antiperspirant or toothpaste',
  animal: 'for animals',
  'not a drug': 'not a finished drug',
  'no ingredient': 'no active ingredient could be read',
  'no set id': 'no valid set id',
  'no text': 'no sections',
};

/** The report as lines for a person. */
export function describeImport(report: ImportReport): string[] {
  const { filesRead, unchangedFiles, otherFiles, broken, added, updated, held } = report;
  const skipped = (Object.keys(REASONS) as SkipReason[]).flatMap((reason) => {
    const count = report.skipped[reason];
    return count ? [{ count, why: REASONS[reason] }] : [];
  });
  const skippedInAll = skipped.reduce((sum, { count }) => sum + count, 0);
  return [
    `Files: ${filesRead} read, ${unchangedFiles} unchanged, ${otherFiles} of other kinds, ${broken.length} broken.`,
    // A name inside a zip is anyone's text, and must not steer the terminal.
    ...broken.map(({ name, reason }) => `  Broken and skipped: ${name} (${reason})`.replace(/\p{Cc}/gu, '?')),
    `Labels: ${added} added, ${updated} updated, ${skippedInAll} skipped. The store holds ${held}.`,
    ...skipped.map(({ count, why }) => `  ${count} skipped: ${why}`),
  ];
}
