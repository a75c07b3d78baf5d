import type { Pack } from '@medq/knowledge';
import { perPack } from '../../pack/per-pack';
import { vocabularyOf, type Terms } from './vocabulary';
import { stemsOf } from './words';

export interface TextSpan {
  start: number;
  end: number;
}

/** A term of the vocabulary that stands at tokens `first` to `last`. */
export interface TermAt {
  term: string;
  first: number;
  last: number;
}

export interface Token extends TextSpan {
  stem: string;
  /** Sentences hold clauses, which "but" divides, and clauses hold segments, which commas and "and" divide. */
  sentence: number;
  clause: number;
  segment: number;
  /** The terms that begin here. */
  terms: TermAt[];
}

const PIECES = /\d+(?:[.,]\d+)*|[a-zà-ÿ]+(?:['’‘`´][a-z]+)*|[.!?;\n]|[,:()&+/—–]| - /gi;
const REMEMBERED_WORDS = 5000;

const readings = perPack(() => new Map<string, { stems: string[]; known: boolean }>());

function readWord(pack: Pack, typed: string) {
  const cache = readings(pack);
  let reading = cache.get(typed);
  if (!reading) {
    const vocabulary = vocabularyOf(pack);
    const word = typed
      .toLowerCase()
      .normalize('NFD')
      .replace(/[^a-z\d.]/g, '')
      .replace(/([a-z])\1{2,}/g, '$1$1');
    const stems = stemsOf(pack, word);
    const known = /\d/.test(word) || stems.every((stem) => vocabulary.stems.has(stem));
    const corrected = known ? undefined : vocabulary.correct(word);
    reading = { stems: corrected?.flatMap((part) => stemsOf(pack, part)) ?? stems, known };
    if (cache.size >= REMEMBERED_WORDS) cache.clear();
    cache.set(typed, reading);
  }
  return reading;
}

export const groupOf = (pack: Pack, name: string): Terms => vocabularyOf(pack).groups.get(name)!;

/** Every place where a term of the group stands. */
export function groupIn(pack: Pack, tokens: readonly Token[], name: string): TermAt[] {
  const group = groupOf(pack, name);
  return tokens.flatMap((token) => token.terms.filter(({ term }) => group.has(term)));
}

/** The longest term of the group that begins at this token. */
export const groupAt = (pack: Pack, token: Token | undefined, name: string): TermAt | undefined =>
  token?.terms.filter(({ term }) => groupOf(pack, name).has(term)).at(-1);

export const indexesOf = ({ first, last }: Omit<TermAt, 'term'>): number[] =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

function markTerms(pack: Pack, tokens: Token[]) {
  const { terms, beginnings } = vocabularyOf(pack);
  const passedOver = groupOf(pack, 'passed-over');
  tokens.forEach((token, first) => {
    let term = token.stem;
    for (let last = first; beginnings.has(term); term += ` ${tokens[last]?.stem}`) {
      const end = tokens[last]!;
      // "Pins and needles" spans two segments, but "no, breathing is fine" is not "no breathing".
      const joins = tokens.slice(first + 1, last + 1).filter(({ stem }) => stem === 'and').length;
      if (end.clause !== token.clause || end.segment - token.segment > joins) break;
      if (terms.has(term)) token.terms.push({ term, first, last });
      const next = tokens[++last]?.stem ?? '';
      if (passedOver.has(next) && !beginnings.has(`${term} ${next}`)) last++;
    }
  });
  for (const whole of groupIn(pack, tokens, 'compounds')) {
    const isFragment = ({ first, last }: TermAt) =>
      last <= whole.last && last - first < whole.last - whole.first;
    for (const index of indexesOf(whole))
      tokens[index]!.terms = tokens[index]!.terms.filter((at) => !isFragment(at));
  }
}

/** Splits text into corrected stems. A word that names one of `medicines` reads as "medicine". */
export function tokenise(pack: Pack, text: string, medicines: readonly TextSpan[] = []): Token[] {
  const clauseBreaks = groupOf(pack, 'clause-breaks');
  const tokens: Token[] = [];
  const place = { sentence: 0, clause: 0, segment: 0 };
  for (const { 0: piece, index: start } of text.matchAll(PIECES)) {
    const end = start + piece.length;
    if (/^[.!?;\n]/.test(piece)) {
      place.sentence++;
      place.clause++;
      place.segment++;
    } else if (piece === '/') {
      if (/[a-z]/i.test(text.charAt(end))) tokens.push({ stem: 'or', start, end, ...place, terms: [] });
    } else if (/^[,:()&+—– ]/.test(piece)) {
      place.segment++;
    } else {
      const { stems, known } = readWord(pack, piece);
      const isMedicine = !known && medicines.some((name) => name.start <= start && end <= name.end);
      for (const stem of isMedicine ? stemsOf(pack, 'medicine') : stems) {
        if (clauseBreaks.has(stem)) place.clause++;
        if (clauseBreaks.has(stem) || stem === 'and') place.segment++;
        tokens.push({ stem, start, end, ...place, terms: [] });
      }
    }
  }
  markTerms(pack, tokens);
  return tokens;
}
