import type { Pack } from '@medq/knowledge';
import type { Citation } from '../contracts/check';
import { TONES, type LabelEvidence, type Mention } from '../labels/evidence';
import { summaryCitation, summaryFor } from '../pack/summaries';
import type { Medicine } from './medicines';

/** What a passage must speak of to support a finding. */
export interface Claim {
  /** The ids that the rule went by, most telling first: the other drug, then its class or property. */
  subjects: readonly string[];
  /** Further ids that the other drug goes by. They count only in a passage that also holds a cue. */
  alsoKnownAs?: readonly string[];
  /** Words for the risk. With none, naming a subject is enough. */
  cues?: readonly string[];
}

export interface Support {
  citation: Citation;
  score: number;
}

export const quoteOf = (label: LabelEvidence, { section, excerpt }: Mention): Citation => ({
  setId: label.setId,
  section,
  excerpt,
  verbatim: true,
  drug: label.drug,
  labelDate: label.labelDate,
});

const cuePatterns = new WeakMap<readonly string[], RegExp>();

function holdsCue(passage: string, cues: readonly string[] | undefined): boolean {
  if (!cues) return true;
  if (!cuePatterns.has(cues)) cuePatterns.set(cues, new RegExp(`\\b(?:${cues.join('|')})`, 'i'));
  return cuePatterns.get(cues)!.test(passage);
}

const FORBIDS = TONES.indexOf('avoid');

/** Above zero when the passage supports the claim: it names the subject, and either the risk or a ban. */
function scoreOf(claim: Claim, id: string, passage: string, tone: number): number {
  const rank = claim.subjects.indexOf(id);
  const cued = holdsCue(passage, claim.cues);
  if (!cued && (rank < 0 || tone > FORBIDS)) return 0;
  const closeness = rank === 0 ? 4 : rank > 0 ? 3 : 1;
  return closeness + (cued ? 4 : 0) + (tone <= FORBIDS ? 1.5 : tone < TONES.length - 1 ? 1 : 0);
}

const idsOf = (claim: Claim) => [...claim.subjects, ...(claim.alsoKnownAs ?? [])];

function quoteFor(label: LabelEvidence, claim: Claim, aboutCombining: boolean): Support | undefined {
  let best: { mention: Mention; score: number } | undefined;
  for (const id of idsOf(claim)) {
    for (const mention of label.mentions.get(id) ?? []) {
      if (aboutCombining && !mention.aboutCombining) continue;
      const score = scoreOf(claim, id, mention.excerpt, TONES.indexOf(mention.tone));
      if (score > (best?.score ?? 0)) best = { mention, score };
    }
  }
  return best && { citation: quoteOf(label, best.mention), score: best.score };
}

function summaryNoteFor(pack: Pack, medicine: Medicine, claim: Claim): Support | undefined {
  const summary = summaryFor(pack, medicine.product)?.summary;
  if (!summary?.cautions) return undefined;
  for (const id of idsOf(claim)) {
    const note = summary.cautions.find(
      ({ about, text }) => about.includes(id) && (claim.subjects.includes(id) || holdsCue(text, claim.cues)),
    );
    // Below every quote, so that the label's own words come first.
    if (note)
      return {
        citation: summaryCitation(summary, note),
        score: holdsCue(note.text, claim.cues) ? 0.5 : 0.25,
      };
  }
  return undefined;
}

/** The passage of this medicine's label that best supports the claim, or our summary of it if no label is imported. */
export function supportIn(
  pack: Pack,
  medicine: Medicine,
  claim: Claim,
  aboutCombining = true,
): Support | undefined {
  return medicine.label
    ? quoteFor(medicine.label, claim, aboutCombining)
    : summaryNoteFor(pack, medicine, claim);
}

export const bestFirst = (...supports: (Support | undefined)[]): Citation[] =>
  supports
    .filter((support) => support !== undefined)
    .sort((x, y) => y.score - x.score)
    .map(({ citation }) => citation);
