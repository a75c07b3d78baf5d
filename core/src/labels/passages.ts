import { blocksOf, type Block } from './blocks';
import type { LabelPassage } from './contract';
import { singleSpaced, type LabelText } from './record';
import { SUBSECTIONS } from './sections';
import type { Statement } from './statements';

const USUAL_LENGTH = 450;
const LIST_LENGTH = 1000;
const MAX_SENTENCES = 4;
/** "Cimetidine: In a study ...", "Lithium – Levels rise ..." and "Stomach bleeding warning: ..." open a new subject. */
const RUN_IN_HEADING = /^[A-Z][^.:]{2,70}(?::| ?[–—] ?| - ) ?[A-Z]/;
const DRUG_FACTS_HEADING =
  /^(Ask a doctor|When using this|Stop use and|If pregnant or|Keep out of reach|Do not use [a-z]+ you)/;
const LEANS_BACK =
  /^(Therefore|Thus|However|Accordingly|Consequently|This|These|Such|If so|It|They|Because of this)\b/;

export const opensSubject = (words: string): boolean =>
  RUN_IN_HEADING.test(words) &&
  !/^(Intervention|Examples?|Clinical Impact|Prevention or Management)/i.test(words);

function belongsWith(block: Block, group: readonly Statement[], next: Statement): boolean {
  const last = group.at(-1)!;
  const length = next.end - group[0]!.start;
  if (length > LIST_LENGTH) return false;
  if (block.isRow) return true;
  if (next.leadIn)
    return next.leadIn === last || (next.leadIn === last.leadIn && (!next.highlights || !!last.highlights));
  const words = block.text.slice(next.start, next.end);
  if (last.highlights || opensSubject(words) || DRUG_FACTS_HEADING.test(words)) return false;
  const isFragment = last.end - group[0]!.start < 40 || block.text[last.end - 1] === ':';
  return isFragment || (group.length < MAX_SENTENCES && (length <= USUAL_LENGTH || LEANS_BACK.test(words)));
}

function passagesIn(block: Block, section: string): LabelPassage[] {
  const groups: Statement[][] = [];
  for (const statement of block.statements) {
    const group = groups.at(-1);
    if (group && belongsWith(block, group, statement)) group.push(statement);
    else groups.push([statement]);
  }
  const heading = block.heading && block.text.slice(block.heading.start, block.heading.end);
  return groups.map((group) => ({
    section,
    text: block.text.slice(group[0]!.start, group.at(-1)!.end),
    ...(heading && { heading }),
    ...(group.at(-1)!.highlights && { highlights: true }),
    ...(block.isRow && { table: true }),
  }));
}

export const sectionTextOf = (label: LabelText, section: string): string =>
  (label[section] ?? []).map(singleSpaced).join(' ');

/** A section as passages that read well alone, in order and each once. */
export function passagesOf(label: LabelText, section: string): LabelPassage[] {
  const narrower = (SUBSECTIONS.get(section) ?? []).map((name) => sectionTextOf(label, name));
  const seen = new Set<string>();
  return blocksOf(label, section)
    .flatMap((block) => passagesIn(block, section))
    .filter(({ text }) => !seen.has(text) && seen.add(text))
    .map((passage) =>
      narrower.some((text) => text.includes(passage.text)) ? { ...passage, repeated: true } : passage,
    );
}
