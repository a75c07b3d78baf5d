import type { Pack } from '@medq/knowledge';
import { traitsOf } from '../pack/traits';
import { blocksOf, type Block } from './blocks';
import { summariesBySetId } from './cited';
import type { LabelInfo } from './contract';
import { TONES, type Mention, type Tone } from './evidence';
import { excerptAround, type JudgedStatement } from './excerpts';
import { createLabel } from './label';
import type { LabelText } from './record';
import { isAboutCombining, isAboutHaving, warnsOfAllergen, type Naming } from './relevance';
import { ADVICE, EFFECT, forJudging, reassures, strongerTone, toneOf } from './tone';
import { termsIn, type LabelVocabulary, type TermInText } from './vocabulary';

/** The sections that are searched, with how well each tends to explain. A subsection comes before its parent. */
// prettier-ignore
const SECTION_WEIGHTS = new Map(Object.entries({
  contraindications: 3, do_not_use: 3, boxed_warning: 2, drug_interactions: 3, ask_doctor_or_pharmacist: 2,
  ask_doctor: 2, when_using: 1, pregnancy_or_breast_feeding: 2, warnings_and_cautions: 1, warnings: 1, pregnancy: 1,
  lactation: 1, nursing_mothers: 1, precautions: 0, general_precautions: 0, use_in_specific_populations: 0,
  pediatric_use: -1, geriatric_use: -1,
}));
const FOR_CONDITIONS_ONLY = /^(pregnancy|lactation|nursing|use_in|pediatric|geriatric)/;
const SECTION_TONES: Record<string, Tone> = {
  contraindications: 'contraindicated',
  do_not_use: 'contraindicated',
  boxed_warning: 'boxed',
  ask_doctor: 'caution',
  ask_doctor_or_pharmacist: 'caution',
};
const TONE_WEIGHTS: Record<Tone, number> = { contraindicated: 7, boxed: 6, avoid: 5, caution: 3, mention: 0 };
const HARMLESS_HEADING = /\b(no|without|not)\b[^.]{0,30}\b(clinically|interactions?|adjustments?)/i;
const KEPT_FOR_EACH = 3;

export interface FoundEvidence {
  mentions: [id: string, mentions: Mention[]][];
  allergenWarnings: [id: string, mention: Mention][];
}

type Candidate = Mention & { score: number };

function scoreOf({ section, excerpt, tone, aboutCombining }: Mention, isBrief: boolean): number {
  const words = forJudging(excerpt);
  return (
    (aboutCombining ? 100 : 0) +
    SECTION_WEIGHTS.get(section)! +
    TONE_WEIGHTS[tone] +
    (EFFECT.test(words) ? 2.5 : 0) +
    (ADVICE.test(words) || TONE_WEIGHTS[tone] > TONE_WEIGHTS.caution ? 2 : 0) -
    (/^[A-Z]/.test(excerpt) ? 0 : 2) -
    (excerpt.length < 60 ? 2 : 0) -
    (/\b(auc|c ?max|subjects|volunteers)\b/.test(words) ? 1 : 0) -
    (isBrief ? 0.5 : 0) -
    Math.max(0, excerpt.length - 350) / 200
  );
}

/** The best few that do not repeat each other, with the strongest warning always among them. */
function bestOf(candidates: Candidate[]): Mention[] {
  const kept: Candidate[] = [];
  for (const next of candidates.sort((a, b) => b.score - a.score)) {
    const isStronger = kept.every(({ tone }) => TONES.indexOf(next.tone) < TONES.indexOf(tone));
    const repeats = kept.some(
      ({ excerpt }) => excerpt.includes(next.excerpt) || next.excerpt.includes(excerpt),
    );
    const hasRoom = kept.length < (next.aboutCombining ? KEPT_FOR_EACH : 1);
    if ((hasRoom && !repeats) || (isStronger && next.aboutCombining)) kept.push(next);
  }
  return kept.map(({ section, excerpt, tone, aboutCombining }) => ({
    section,
    excerpt,
    tone,
    aboutCombining,
  }));
}

/** A class word that only completes the one before it: "thiazide diuretics" is not about all diuretics. */
const withoutCompletions = (terms: TermInText[]) =>
  terms.filter(
    ({ kind, start }) =>
      kind !== 'class' || !terms.some((other) => other.kind === 'class' && other.end + 1 === start),
  );

/** Finds what a label's warnings say about each drug, class, property, condition and allergen that they name. */
export function findEvidence(
  pack: Pack,
  vocabulary: LabelVocabulary,
  info: LabelInfo,
  text: LabelText,
): FoundEvidence {
  const { product } = info;
  const own = new Set(
    product.ingredients.flatMap((id) => [id, ...traitsOf(pack, id, { ...product, route: 'oral' }).keys()]),
  );
  const isOwn = ({ id, kind }: TermInText) => kind !== 'property' && own.has(id);
  const candidates = new Map<string, Candidate[]>();
  const allergenWarnings = new Map<string, Mention>();
  const seen = new Set<string>();

  function judged(block: Block, section: string): JudgedStatement[] {
    return block.statements.map((statement, index) => {
      // "7.2 Warfarin Bleeding was seen ...": the heading may be the only place that names the drug.
      const { heading } = block;
      const withHeading =
        index === 0 && section === 'drug_interactions' && heading?.end === statement.start - 1;
      const start = withHeading ? heading.start : statement.start;
      const written = block.text.slice(start, statement.end);
      const isRepeat = written.length > 60 && seen.has(written);
      if (!block.isRow) seen.add(written);
      const terms = isRepeat && !block.isRow ? [] : withoutCompletions(termsIn(vocabulary, written));
      const others = terms.filter((term) => !isOwn(term) && ['ingredient', 'class'].includes(term.kind));
      return { ...statement, from: start, written, terms, others };
    });
  }

  function read(block: Block, section: string) {
    const title = `${block.heading ? block.text.slice(block.heading.start, block.heading.end) : ''} ${block.context ?? ''}`;
    if (HARMLESS_HEADING.test(title)) return;
    const inInteractions = section === 'drug_interactions' || (block.isRow && /interact/i.test(title));
    const statements = judged(block, section);
    statements.forEach((statement, index) => {
      let words: string | undefined;
      const done = new Set<string>();
      // From the end, so that a name in the sentence itself is preferred to the same name in its heading.
      for (const term of [...statement.terms].reverse()) {
        const { id, kind, start, end } = term;
        if (done.has(id) || (kind !== 'condition' && FOR_CONDITIONS_ONLY.test(section))) continue;
        if (isOwn(term) && kind === 'ingredient' && !/other/i.test(statement.written)) continue;
        words ??= forJudging(statement.written);
        const name = words.slice(start, end);
        if (!name.trim()) continue;
        const { leadIn } = statement;
        const lead =
          leadIn && leadIn.end <= statement.from
            ? `${forJudging(block.text.slice(leadIn.start, leadIn.end))} `
            : '';
        const before = lead + words.slice(0, start);
        const naming: Naming = {
          kind,
          section,
          before,
          name,
          after: words.slice(end),
          isOwn: isOwn(term),
          inInteractions,
        };
        const judge =
          { allergen: warnsOfAllergen, condition: isAboutHaving }[kind as string] ?? isAboutCombining;
        const aboutCombining = judge(naming);
        if (!aboutCombining && (kind === 'condition' || kind === 'allergen')) continue;
        if (!aboutCombining && candidates.has(id) && kind !== 'property') continue;
        if (SECTION_TONES[section] !== 'contraindicated' && reassures(lead + words, before.length)) continue;

        const found = excerptAround(block, statements, index, term);
        if (!found) continue;
        const tone = strongerTone(found.tone, SECTION_TONES[section] ?? 'mention');
        const mention = { section, excerpt: found.excerpt, tone, aboutCombining };
        if (aboutCombining) done.add(id);
        if (kind === 'allergen') {
          if (!allergenWarnings.has(id)) allergenWarnings.set(id, mention);
          continue;
        }
        if (!candidates.has(id)) candidates.set(id, []);
        candidates.get(id)!.push({ ...mention, score: scoreOf(mention, statement.highlights === true) });
      }
    });
  }

  for (const section of SECTION_WEIGHTS.keys())
    for (const block of blocksOf(text, section)) read(block, section);
  const mentions = new Map([...candidates].map(([id, found]) => [id, bestOf(found)]));
  addSummaryCautions(pack, info, text, mentions);
  return { mentions: [...mentions], allergenWarnings: [...allergenWarnings] };
}

/** A passage that a summary points to was picked by reading, so it goes before those found by their words. */
function addSummaryCautions(pack: Pack, info: LabelInfo, text: LabelText, mentions: Map<string, Mention[]>) {
  const label = createLabel(info, text);
  for (const { section, find, about } of [
    ...(summariesBySetId(pack).get(info.setId)?.cautions ?? []),
  ].reverse()) {
    const excerpt = label.locate(section, find)?.text;
    if (!excerpt) continue;
    for (const id of about) {
      const found = mentions.get(id) ?? [];
      // A passage can hold several warnings, so its strongest words count only where they were tied to this name.
      const same = found.find(
        (one) => one.aboutCombining && (excerpt.includes(one.excerpt) || one.excerpt.includes(excerpt)),
      );
      const worded = toneOf(forJudging(excerpt));
      const tone = strongerTone(
        same?.tone ?? (about.length === 1 ? worded : 'caution'),
        SECTION_TONES[section] ?? 'caution',
      );
      mentions.set(id, [
        { section, excerpt, tone, aboutCombining: true },
        ...found.filter((one) => one !== same),
      ]);
    }
  }
}
