import type { Pack } from '@medq/knowledge';
import type { PhraseMatch } from './phrase-matches';
import { groupIn, groupOf, indexesOf, type Token } from './tokens';

const LONGEST_LIST = 40;
const UNDOING_REACH = 4;

/**
 * Finds the matches that the text denies, each with the token that denies it. A wrongly denied symptom is a missed
 * emergency, so a negation reaches only what directly follows it, and the rest of a list that is joined by "or".
 */
export function deniedMatches(pack: Pack, tokens: readonly Token[], matches: readonly PhraseMatch[]) {
  const denied = new Map<PhraseMatch, number>();
  const cues = groupIn(pack, tokens, 'negation');
  if (cues.length === 0) return denied;
  const passable = new Set(groupIn(pack, tokens, 'negation-reaches-over').flatMap(indexesOf));
  const undoings = groupIn(pack, tokens, 'negation-undone-by');
  const restarts = groupOf(pack, 'restarts');

  for (const { first: cue } of cues) {
    const { clause, segment, sentence } = tokens[cue]!;
    const near = matches.filter(({ first, last }) => last >= cue && first <= cue + LONGEST_LIST);
    // In "no appetite" and "not breathing" the negation is the symptom.
    if (near.some(({ indexes }) => indexes.includes(cue))) continue;

    const beginsMatch = (index: number) => near.some(({ indexes }) => indexes.includes(index));
    let head = cue + 1;
    while (passable.has(head) && !beginsMatch(head)) head++;
    if (tokens[head]?.segment !== segment) continue;

    const heads = beginsMatch(head) ? [head] : [];
    let items: number[] = [];
    const opensList = heads.length > 0 || tokens[head + 1]?.stem === 'or';
    for (
      let index = head + 1;
      opensList && index < cue + LONGEST_LIST && tokens[index]?.clause === clause;
      index++
    ) {
      const { stem } = tokens[index]!;
      if (restarts.has(stem) && !beginsMatch(index)) break;
      if (tokens[index]!.segment !== tokens[index - 1]!.segment) items.push(index);
      if (stem !== 'or' && stem !== 'nor') continue;
      let next = index + 1;
      while (passable.has(next) && !beginsMatch(next)) next++;
      heads.push(...items, next);
      items = [];
    }

    for (const match of near) {
      const isUndone = undoings.some(
        ({ first }) =>
          first > match.first && first <= match.last + UNDOING_REACH && tokens[first]!.sentence === sentence,
      );
      if (!isUndone && heads.some((index) => match.indexes.includes(index))) denied.set(match, cue);
    }
  }
  // In "no chest pain or trouble breathing", "pain" and "breathing" are each denied, and so is the pair.
  const deniedWords = new Map(
    [...denied].flatMap(([{ indexes }, cue]) => indexes.map((index) => [index, cue] as const)),
  );
  for (const match of matches) {
    const cues = match.indexes.map((index) => deniedWords.get(index));
    const isPair = match.indexes.length > 1 && cues.every((cue) => cue !== undefined && cue < match.first);
    if (isPair && !denied.has(match)) denied.set(match, cues[0]!);
  }
  return denied;
}
