import type { Pack, QuestionTopic, SummaryNote } from '@medq/knowledge';
import { stemmer } from 'stemmer';
import type { Label } from '../../labels/label';
import { labelPattern } from '../patterns';
import { findQuotes, quotesAt, type Quote } from '../quotes';
import { citeNote, otherFormNote } from '../sources';
import type { AskedMedicine, Reply, Setting, Source } from '../types';

/** How far each kind of reply is trusted, before doubts about the question's wording. */
export const CONFIDENCE = { summary: 0.95, check: 0.95, quote: 0.85, absence: 0.8 };

export const paragraphs = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n\n');

export const topicNamed = (pack: Pack, name: string): QuestionTopic => pack.questionTopics[name]!;

export function quoting(lead: string, quotes: readonly Quote[]): Reply | undefined {
  if (quotes.length === 0) return undefined;
  return {
    text: paragraphs(lead, ...quotes.map(({ text }) => text)),
    citations: quotes.map(({ citation }) => citation),
    confidence: CONFIDENCE.quote,
  };
}

export function fromNote(summary: NonNullable<Source['summary']>, note: SummaryNote): Reply {
  return { text: note.text, citations: [citeNote(summary, note)], confidence: CONFIDENCE.summary };
}

/** The label's own name for the product, with the strength that over-the-counter directions count in. */
function productOf(label: Label, medicine: AskedMedicine, { dosing }: QuestionTopic): string {
  const { drug, type, form } = label.info;
  const name = drug.toLowerCase() === medicine.name.toLowerCase() ? medicine.name : drug;
  const strengths = label.text('active_ingredient').match(/\d[\d.,]* ?(?:mg|mcg|%)/g);
  return dosing && type === 'otc' && strengths?.length === 1 ? `${name} (${strengths[0]} ${form})` : name;
}

const leadOf = (topic: QuestionTopic, label: Label, medicine: AskedMedicine) =>
  (topic.lead ?? 'The label for {drug} says:').replace('{drug}', () => productOf(label, medicine, topic));

function fromSummary({ summary }: Source, topic: QuestionTopic, medicine: AskedMedicine): Reply | undefined {
  if (!summary || (topic.exact && !summary.exact)) return undefined;
  const note = (topic.notes ?? [])
    .flatMap((name) => summary.summary.topics[name] ?? [])
    .find(({ text }) => !topic.noteSays || labelPattern(topic.noteSays).test(text));
  const notes = summary.exact ? [] : [otherFormNote(medicine, summary.summary.label.name)];
  return note && { ...fromNote(summary, note), notes };
}

function fromLabel({ imported }: Source, topic: QuestionTopic, medicine: AskedMedicine): Reply | undefined {
  if (!imported || !topic.places || (topic.exact && !imported.exact)) return undefined;
  const { label, exact } = imported;
  const reply = quoting(leadOf(topic, label, medicine), quotesAt(label, topic.places));
  return reply && { ...reply, notes: exact ? [] : [otherFormNote(medicine, label.info.drug)] };
}

const closed = (reply: Reply | undefined, { closing, tool }: QuestionTopic): Reply | undefined =>
  reply && { ...reply, text: paragraphs(reply.text, closing), tool };

/** A topic in our plain words where the summary covers it, and otherwise in the label's own. */
export function topicReply(
  setting: Setting,
  topic: QuestionTopic,
  medicine: AskedMedicine,
): Reply | undefined {
  const source = setting.sourceOf(medicine);
  const attempts =
    source.imported?.exact && !source.summary?.exact ? [fromLabel, fromSummary] : [fromSummary, fromLabel];
  const reply = attempts[0]!(source, topic, medicine) ?? attempts[1]!(source, topic, medicine);
  if (reply || !topic.otherwise) return closed(reply, topic);
  const wider = topicReply(setting, topicNamed(setting.knowledge.pack, topic.otherwise), medicine);
  return wider && { ...wider, confidence: wider.confidence - 0.05 };
}

/** A test for text that holds every one of the words, whatever their endings. */
export function holdsAll(words: readonly string[]): (text: string) => boolean {
  const roots = words.map((word) => (word.startsWith(stemmer(word)) ? stemmer(word) : word.slice(0, -1)));
  const patterns = roots.map(
    (root) => new RegExp(`\\b${root}${root.length < 5 ? '(?:e?s|e?d|e|ing)?\\b' : ''}`, 'i'),
  );
  return (text) => patterns.every((pattern) => pattern.test(text));
}

/** A passage on the topic that also holds the question's own words: "does it contain lactose". */
export function specificReply(
  setting: Setting,
  topic: QuestionTopic,
  medicine: AskedMedicine,
  words: readonly string[],
) {
  const { imported } = setting.sourceOf(medicine);
  if (!imported?.exact) return undefined;
  const quotes = (topic.places ?? []).flatMap((place) =>
    findQuotes(imported.label, { ...place, quotes: 1 }, { also: holdsAll(words) }),
  );
  return closed(quoting(leadOf(topic, imported.label, medicine), quotes.slice(0, 1)), topic);
}
