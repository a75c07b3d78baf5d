/** A run of letters or a number, with its place in the text. */
export interface Word {
  /** Lower case, without accents or apostrophes. */
  text: string;
  start: number;
  end: number;
  /** What stands between the word before and this one. */
  gap: string;
  isCapitalized: boolean;
}

const WORD = /[a-zà-öø-ɏͰ-ӿ぀-힣µ]+(?:['’`][a-z]+)?|\d+(?:[.,]\d+)*|[½¼¾]/gi;
const PLAIN = /^[a-z\d.,]+$/;

const fold = (lower: string) =>
  PLAIN.test(lower) ? lower : lower.normalize('NFD').replace(/[\u0300-\u036f'’`]/g, '');

/** The words of a text. "And" is left out like "&" and "+", so that every way of joining two words reads alike. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const lower = match[0].toLowerCase();
    const folded = fold(lower);
    if (folded === 'and') continue;
    const gap = text.slice(words.at(-1)?.end ?? 0, match.index);
    words.push({
      text: folded,
      start: match.index,
      end: WORD.lastIndex,
      gap,
      isCapitalized: match[0][0] !== lower[0],
    });
  }
  return words;
}

export const textsOf = (text: string): string[] => wordsOf(text).map((word) => word.text);

/** What all spellings of one name share: "St. John's wort" and "st johns wort", "B-12" and "b12". */
export const keyOf = (name: string): string => textsOf(name).join('');

export const isNumber = (word: string): boolean => /^[\d½¼¾]/.test(word);

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));
