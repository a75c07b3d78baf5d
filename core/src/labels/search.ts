import { stemmer } from 'stemmer';
import type { LabelPassage } from './contract';
import type { Label } from './label';

const MAX_WORDS = 12;
const SMALL_WORDS = new Set('a an and are for in is of on or the to with'.split(' '));

/** The start that a word shares with its stem, so that "dizziness" finds "dizzy" and "bleeds" finds "bleeding". */
function rootOf(word: string): string {
  const stem = stemmer(word);
  return word.startsWith(stem) && !stem.endsWith('i') ? stem : stem.slice(0, Math.max(3, stem.length - 1));
}

/** A plain word search within one label. Rare words count for more, and ties stay in reading order. */
export function searchLabel(label: Label, query: string): LabelPassage[] {
  const words = (query.toLowerCase().match(/[a-z\d]+/g) ?? []).filter((word) => !SMALL_WORDS.has(word));
  const scored = label.passages().map((passage) => ({ passage, score: 0 }));
  for (const root of new Set(words.slice(0, MAX_WORDS).map(rootOf))) {
    const pattern = new RegExp(`\\b${root}`, 'i');
    const holders = scored.filter(
      ({ passage }) => pattern.test(passage.text) || pattern.test(passage.heading ?? ''),
    );
    const weight = Math.log(1 + scored.length / holders.length);
    for (const holder of holders) holder.score += pattern.test(holder.passage.text) ? weight : weight / 2;
  }
  return scored
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .map(({ passage }) => passage);
}
