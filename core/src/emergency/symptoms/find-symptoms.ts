import type { Pack } from '@medq/knowledge';
import { deniedMatches } from './negation';
import { phraseMatches, withoutFragments, type PhraseMatch } from './phrase-matches';
import { readingMatches } from './readings';
import { tokenise, type TextSpan, type Token } from './tokens';

export interface SymptomInText extends TextSpan {
  /** The key in the pack's `symptoms`. */
  id: string;
  /** Its everyday name: "low blood pressure". */
  name: string;
  /** The lower-case terms by which labels name it: "hypotension". */
  labelTerms: readonly string[];
  /** The text says that it is absent. */
  negated: boolean;
}

export interface SymptomMatch extends PhraseMatch {
  /** The token that denies it. */
  deniedAt?: number;
}

export interface SymptomReading {
  tokens: Token[];
  /** Symptoms and circumstances: those in words in order, then those in numbers. */
  matches: SymptomMatch[];
}

export const symptomName = (id: string): string => id.replaceAll('-', ' ');

/** These symptoms and the wider ones that they imply. */
export const withImplied = (pack: Pack, ids: readonly string[]): string[] =>
  ids.flatMap((id) => [id, ...withImplied(pack, pack.symptoms[id]?.implies ?? [])]);

export function readSymptoms(pack: Pack, text: string, medicines?: readonly TextSpan[]): SymptomReading {
  const tokens = tokenise(pack, text, medicines);
  const found = phraseMatches(pack, tokens);
  const denied = deniedMatches(pack, tokens, found);
  const matches = withoutFragments(
    found.map((match) => ({ ...match, deniedAt: denied.get(match) })),
    (longer, fragment) => {
      // "The headache is not severe" still reports a headache.
      const deniesOnlyItself = fragment.deniedAt === undefined && (longer.deniedAt ?? -1) > longer.first;
      const isBackground = [longer, fragment].some(({ symptom }) => pack.symptoms[symptom]?.circumstance);
      return !deniesOnlyItself && !isBackground;
    },
  );
  return { tokens, matches: [...matches, ...readingMatches(pack, text, tokens)] };
}

/** The symptoms that a text names, each once, through misspellings, any word order and negation. */
export function findSymptoms(pack: Pack, text: string): SymptomInText[] {
  const { tokens, matches } = readSymptoms(pack, text);
  const found = new Map<string, SymptomInText>();
  for (const { symptom: id, first, last, deniedAt } of matches) {
    const { circumstance, unexplained, label = [] } = pack.symptoms[id]!;
    if (circumstance || unexplained || found.get(id)?.negated === false) continue;
    const span = { start: tokens[first]!.start, end: tokens[last]!.end };
    found.set(id, { id, name: symptomName(id), labelTerms: label, negated: deniedAt !== undefined, ...span });
  }
  return [...found.values()];
}
