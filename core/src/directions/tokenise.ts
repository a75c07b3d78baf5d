import { AMOUNT_PATTERN, parseAmount } from './amount';
import { grammarWordOf } from './vocabulary';

export interface Token {
  /** A word of the grammar, a number as "#1.5", or whatever else was typed. */
  word: string;
  start: number;
  end: number;
  /** Why it cannot be read, for a number that is ambiguous. */
  problem?: string;
}

export interface TextSpan {
  start: number;
  end: number;
}

/** No typed word can equal it, since words are lower-cased. */
export const MEDICINE_WORD = 'NAME';

const TOKEN = new RegExp(
  [
    '(\\d{1,2}:\\d\\d|\\d{1,2}\\.[0-5]\\d(?= ?[ap]\\.?m\\b))',
    '(q\\.(?=\\d)|(?:[a-z]\\.)+[a-z](?![a-z])\\.?|w/o\\b|w/)',
    '(\\d+)(?:st|nd|rd|th)\\b',
    `(${AMOUNT_PATTERN})`,
    "([a-zµμ]+(?:['’][a-z]+)?)(?:\\(e?s\\))?",
    '[^\\s()[\\]:*"“”]',
  ].join('|'),
  'gi',
);

function numberToken(typed: string, before: string): Pick<Token, 'word' | 'problem'> {
  if (typed.startsWith('.') && /[a-z]/i.test(before))
    return {
      word: typed,
      problem: `"${typed}" could be 0${typed} or ${typed.slice(1)}. Write the one you mean.`,
    };
  const amount = parseAmount(typed);
  return amount.ok ? { word: `#${amount.value}` } : { word: typed, problem: amount.message };
}

function wordOf(match: RegExpMatchArray, text: string): Pick<Token, 'word' | 'problem'> {
  const [all, clock, dotted, ordinal, number, letters] = match;
  if (clock) return { word: clock.replace('.', ':') };
  if (dotted) return { word: grammarWordOf(dotted.toLowerCase().replace(/[./]/g, '')) };
  if (ordinal) return { word: `${Number(ordinal)}th` };
  if (number) return numberToken(number, text.charAt(match.index! - 1));
  return { word: grammarWordOf((letters ?? all).toLowerCase()) };
}

const BEFORE_A_COUNT = /^(?:tablet|capsule|ml|mg|mcg|puff|drop|spray|unit|every|for)$/;

/**
 * Pharmacies write a number twice: "2 (two) times". Without its brackets "2 two times" could be a dose and a count, so
 * it is one number only where the dose has been given.
 */
function repeatsNumber(token: Token, earlier: Token[], text: string): boolean {
  const previous = earlier.at(-1);
  if (!token.word.startsWith('#') || token.word !== previous?.word) return false;
  if (text[token.start - 1] === '(' && text[token.end] === ')') return true;
  const isSpelled = ({ start }: Token) => /[a-z]/i.test(text[start]!);
  return isSpelled(token) !== isSpelled(previous) && earlier.some(({ word }) => BEFORE_A_COUNT.test(word));
}

/** Splits text whose white space is single spaces. Each of the `medicines` becomes one token. */
export function tokenise(text: string, medicines: readonly TextSpan[]): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN)) {
    const token = { ...wordOf(match, text), start: match.index, end: match.index + match[0].length };
    const previous = tokens.at(-1);
    const medicine = medicines.find(({ start, end }) => token.start >= start && token.end <= end);
    if (medicine) {
      if (previous?.start !== medicine.start) tokens.push({ word: MEDICINE_WORD, ...medicine });
    } else if (!repeatsNumber(token, tokens, text)) tokens.push(token);
  }
  return tokens;
}
