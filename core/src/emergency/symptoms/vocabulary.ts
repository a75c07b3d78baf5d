import type { Pack } from '@medq/knowledge';
import { perPack } from '../../pack/per-pack';
import { createSpeller } from './spelling';
import { rewrittenWords, spellOut, stemsOf, wordGroup } from './words';

/** A term is one or more stems in a row, joined by spaces. */
export type Terms = ReadonlySet<string>;

export interface Phrase {
  symptom: string;
  parts: Terms[];
  unless?: Terms;
}

export interface Vocabulary {
  /** Phrases by each term of their first part. */
  phrasesByTerm: ReadonlyMap<string, Phrase[]>;
  groups: ReadonlyMap<string, Terms>;
  terms: Terms;
  /** Every term's first word, first two words and so on, so that a scan knows when to give up. */
  beginnings: Terms;
  stems: ReadonlySet<string>;
  correct: (word: string) => string[] | undefined;
}

const SETTINGS_GROUPS = ['rewrites', 'exact'];

function buildVocabulary(pack: Pack): Vocabulary {
  const stemsByWord = new Map<string, string>();
  const terms = new Set<string>();
  const stem = (word: string) => {
    if (!stemsByWord.has(word)) stemsByWord.set(word, stemsOf(pack, word).join(' '));
    return stemsByWord.get(word)!;
  };
  const termsByWording = new Map<string, string[]>();
  const termsFor = (wording: string) => {
    if (!termsByWording.has(wording)) {
      const found = spellOut(pack, wording).map((words) => words.split(' ').map(stem).join(' '));
      for (const term of found) terms.add(term);
      termsByWording.set(wording, found);
    }
    return termsByWording.get(wording)!;
  };
  const termsOf = (wordings: readonly string[]): Terms =>
    new Set(wordings.flatMap((one) => termsFor(one.trim())));

  const phrasesByTerm = new Map<string, Phrase[]>();
  for (const [symptom, entry] of Object.entries(pack.symptoms)) {
    const unless = entry.unless && termsOf(entry.unless);
    for (const wording of [...(entry.label ?? []), ...(entry.says ?? [])]) {
      const phrase = { symptom, unless, parts: wording.split('+').map((part) => termsOf(part.split('|'))) };
      for (const term of phrase.parts[0] ?? [])
        phrasesByTerm.set(term, [...(phrasesByTerm.get(term) ?? []), phrase]);
    }
  }
  const groups = new Map(
    Object.keys(pack.symptomWords)
      .filter((name) => !SETTINGS_GROUPS.includes(name))
      .map((name) => [name, termsOf(wordGroup(pack, name))]),
  );
  for (const word of [...rewrittenWords(pack), ...wordGroup(pack, 'exact')]) stem(word);

  return {
    phrasesByTerm,
    groups,
    terms,
    beginnings: new Set(
      [...terms].flatMap((term) => term.split(' ').map((_, index, all) => all.slice(0, index + 1).join(' '))),
    ),
    stems: new Set([...stemsByWord.values()].flatMap((stems) => stems.split(' '))),
    correct: createSpeller([...stemsByWord.keys()]),
  };
}

export const vocabularyOf = perPack(buildVocabulary);
