import type { LabelPlace } from '@medq/knowledge';
import type { Citation } from '../contracts/check';
import type { LabelPassage } from '../labels/contract';
import type { Label } from '../labels/label';
import { statementsIn, type Span } from '../labels/statements';
import { labelPattern } from './patterns';
import { perLabel } from './sources';

export interface Quote {
  /** The sentences that answer, with their heading where it says what they apply to. */
  text: string;
  /** The whole passage that they stand in. */
  citation: Citation;
}

interface Sentence extends Span {
  text: string;
  passage: LabelPassage;
  /** Where the list that it is an item of begins and ends. */
  list?: Span;
}

const USUAL_QUOTE = 320;
const LONGEST_QUOTE = 650;
const LONGEST_REPLY = 900;
const BOILERPLATE =
  /report SUSPECTED|FDA-1088|widely varying|^see |discussed (in|elsewhere)|described (below|elsewhere)|full prescribing|\?$/i;

const sentencesOf = perLabel((label, section: string) =>
  label.passages(section).flatMap((passage): Sentence[] => {
    const statements = statementsIn(passage.text, { start: 0, end: passage.text.length });
    return statements.map((statement) => {
      const { start, end, leadIn = statement } = statement;
      const last = statements.filter((other) => other.leadIn?.start === leadIn.start).at(-1);
      const list = last && { start: leadIn.start, end: last.end };
      return { start, end, passage, list, text: passage.text.slice(start, end) };
    });
  }),
);

/** The sentence with its list and what follows it, as far as that stays short. A long list is cut around `focus`. */
function wordsAround(label: Label, sentence: Sentence, focus?: RegExp): string {
  const { passage, list } = sentence;
  let { start, end } = list && list.end - list.start <= LONGEST_QUOTE ? list : sentence;
  for (const next of sentencesOf(label, passage.section)) {
    const follows = next.passage === passage && next.start >= end;
    if (
      follows &&
      (next.end - start <= USUAL_QUOTE || passage.text[end - 1] === ':') &&
      !BOILERPLATE.test(next.text)
    )
      end = next.end;
    else if (follows) break;
  }
  if (end - start <= (focus ? USUAL_QUOTE : LONGEST_QUOTE)) return passage.text.slice(start, end);
  const at = sentence.start + Math.max(0, focus ? sentence.text.search(focus) : 0);
  const from = at - start > USUAL_QUOTE / 2 ? passage.text.indexOf(' ', at - USUAL_QUOTE / 2) + 1 : start;
  const limit = from + (focus ? USUAL_QUOTE : LONGEST_QUOTE);
  const to = end > limit ? passage.text.lastIndexOf(' ', limit) : end;
  return `${from > start ? '… ' : ''}${passage.text.slice(from, to)}${to < end ? ' …' : ''}`;
}

function scoreOf({ text, passage }: Sentence, place: LabelPlace, order: number): number {
  const preferred = (place.prefer ?? []).filter((pattern) => labelPattern(pattern).test(text)).length;
  const isCluttered = passage.table || text.length > LONGEST_QUOTE || (text.match(/\d+/g)?.length ?? 0) > 25;
  const later = place.sections.indexOf(passage.section) * 0.4 + Math.min(order, 50) * 0.01;
  return (
    preferred + (passage.highlights ? 0.6 : 0) - (isCluttered ? 2 : 0) - (text.length < 25 ? 1 : 0) - later
  );
}

function rank(label: Label, place: LabelPlace, also?: (text: string) => boolean): Sentence[] {
  const [says, unless] = [place.says, place.unless].map((pattern) =>
    pattern ? labelPattern(pattern) : undefined,
  );
  return place.sections
    .flatMap((section) =>
      sentencesOf(label, section)
        .filter(({ text, passage }) => {
          const headed = `${passage.heading ?? ''} ${text}`;
          return (
            (!says || says.test(text)) &&
            !unless?.test(headed) &&
            !BOILERPLATE.test(text) &&
            (!also || also(headed))
          );
        })
        .map((sentence, order) => ({ sentence, score: scoreOf(sentence, place, order) })),
    )
    .sort((a, b) => b.score - a.score)
    .map(({ sentence }) => sentence);
}

export interface QuoteOptions {
  /** A further test of each sentence. */
  also?: (text: string) => boolean;
  /** What a long list is cut down to. */
  focus?: RegExp;
}

/** The best sentences of one place in a label, each from a passage of its own. */
export function findQuotes(label: Label, place: LabelPlace, { also, focus }: QuoteOptions = {}): Quote[] {
  const ranked = rank(label, place, also);
  const quotes: Quote[] = [];
  for (const sentence of ranked) {
    const { passage } = sentence;
    if (quotes.length === (place.quotes ?? 1)) break;
    // The Highlights and the full section say the same thing twice.
    if (passage.highlights !== ranked[0]!.passage.highlights) continue;
    if (quotes.some(({ citation }) => citation.excerpt === passage.text)) continue;
    const words = `“${wordsAround(label, sentence, focus)}”`;
    const isHeaded = passage.heading && passage.section === 'dosage_and_administration';
    const text = isHeaded ? `${passage.heading}: ${words}` : words;
    if (
      quotes.reduce((length, quote) => length + quote.text.length, text.length) > LONGEST_REPLY &&
      quotes.length > 0
    )
      break;
    quotes.push({ text, citation: label.cite(passage) });
  }
  return quotes;
}

/** The quotes of the first place that has any. `places` must be the pack's own list, by which the result is kept. */
export const quotesAt = perLabel((label, places: readonly LabelPlace[]) => {
  for (const place of places) {
    const quotes = findQuotes(label, place);
    if (quotes.length > 0) return quotes;
  }
  return [];
});

const wholeText = perLabel((label) => label.sections.map((section) => label.text(section)).join(' '));

/** True only of a complete label, in no section of which the pattern stands. */
export const neverSays = perLabel(
  (label, pattern: string) => label.info.complete && !labelPattern(pattern).test(wholeText(label, undefined)),
);
