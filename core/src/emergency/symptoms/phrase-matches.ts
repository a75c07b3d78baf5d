import type { Pack } from '@medq/knowledge';
import { groupOf, indexesOf, type TermAt, type Token } from './tokens';
import { vocabularyOf, type Phrase } from './vocabulary';

export interface PhraseMatch {
  symptom: string;
  /** The tokens that the phrase's parts stand at, ascending. Other words may lie between them. */
  indexes: number[];
  first: number;
  last: number;
}

/** How many tokens away a part may stand, and how many of those between the parts may carry meaning. */
const REACH = 12;
const MOST_WORDS_BETWEEN = 4;
const MOST_SEGMENTS = 2;

function nearestPart(
  tokens: readonly Token[],
  part: Phrase['parts'][number],
  anchor: TermAt,
  taken: number[],
) {
  const { clause, segment } = tokens[anchor.first]!;
  let best: { at: TermAt; cost: number } | undefined;
  for (const token of tokens.slice(Math.max(0, anchor.first - REACH), anchor.last + REACH)) {
    if (token.clause !== clause) continue;
    for (const at of token.terms) {
      if (!part.has(at.term) || taken.some((index) => index >= at.first && index <= at.last)) continue;
      const apart = Math.max(at.first - anchor.last, anchor.first - at.last);
      const cost = apart + (token.segment === segment ? 0 : REACH) - (at.last - at.first) / REACH;
      if (cost < (best?.cost ?? Infinity)) best = { at, cost };
    }
  }
  return best?.at;
}

function matchAt(pack: Pack, tokens: readonly Token[], phrase: Phrase, anchor: TermAt) {
  const indexes = indexesOf(anchor);
  const segments = new Set([tokens[anchor.first]!.segment]);
  for (const part of phrase.parts.slice(1)) {
    const at = nearestPart(tokens, part, anchor, indexes);
    if (!at) return undefined;
    indexes.push(...indexesOf(at));
    // A term such as "arms and legs" ends in the next segment.
    if (tokens[at.first]!.segment !== tokens[anchor.last]!.segment) segments.add(tokens[at.first]!.segment);
  }
  indexes.sort((a, b) => a - b);
  const span = { first: indexes[0]!, last: indexes.at(-1)! };
  const filler = groupOf(pack, 'filler');
  const between = indexesOf(span).filter(
    (index) =>
      !indexes.includes(index) && !filler.has(tokens[index]!.stem) && !/^\d/.test(tokens[index]!.stem),
  );
  // Broad words would meet by chance across a comma.
  const mostSegments = pack.symptoms[phrase.symptom]?.guess ? 1 : MOST_SEGMENTS;
  if (between.length > MOST_WORDS_BETWEEN || segments.size > mostSegments) return undefined;
  const meansOther =
    phrase.unless &&
    tokens
      .slice(Math.max(0, span.first - REACH), span.last + REACH)
      .some(
        (token) => segments.has(token.segment) && token.terms.some(({ term }) => phrase.unless?.has(term)),
      );
  return meansOther ? undefined : { symptom: phrase.symptom, indexes, ...span, segments: [...segments] };
}

/** Every phrase of the vocabulary that stands in the tokens, in order, overlapping ones included. */
export function phraseMatches(pack: Pack, tokens: readonly Token[]): PhraseMatch[] {
  const { phrasesByTerm } = vocabularyOf(pack);
  const matches = tokens.flatMap((token) =>
    token.terms.flatMap((anchor) =>
      (phrasesByTerm.get(anchor.term) ?? []).flatMap((phrase) => matchAt(pack, tokens, phrase, anchor) ?? []),
    ),
  );
  // "Lips and tongue swollen" and "pain in jaw and left arm" share a word across "and". In "chest rash and back pain"
  // each side is complete.
  const whole = matches.filter(
    ({ segments, symptom }) => segments.length === 1 && !pack.symptoms[symptom]?.guess,
  );
  const complete = new Set(whole.flatMap(({ segments }) => segments));
  const used = new Set(whole.flatMap(({ indexes }) => indexes));
  return matches
    .filter(
      ({ segments, last }) =>
        segments.length === 1 || !used.has(last) || segments.some((one) => !complete.has(one)),
    )
    .sort((a, b) => a.first - b.first || b.indexes.length - a.indexes.length);
}

/** Drops a match whose words are all part of a longer one: "feel faint" is not a faint. */
export function withoutFragments<Match extends PhraseMatch>(
  matches: readonly Match[],
  canAbsorb: (longer: Match, fragment: Match) => boolean,
): Match[] {
  const byIndex = new Map<number, Match[]>();
  for (const match of matches)
    for (const index of match.indexes) byIndex.set(index, [...(byIndex.get(index) ?? []), match]);
  return matches.filter(
    (match) =>
      !byIndex
        .get(match.first)!
        .some(
          (other) =>
            other.indexes.length > match.indexes.length &&
            match.indexes.every((index) => other.indexes.includes(index)) &&
            canAbsorb(other, match),
        ),
  );
}
