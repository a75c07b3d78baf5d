export type ParsedAmount =
  { ok: true; value: number } | { ok: false; reason: 'ambiguous' | 'not_a_number'; message: string };

const MAX_AMOUNT_LENGTH = 40;

// prettier-ignore
const SMALL_NUMBERS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve',
  'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
];
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const WHOLE_WORDS = `(?:${TENS.join('|')})(?:[ -](?:${SMALL_NUMBERS.slice(1, 10).join('|')})\\b)?|${[...SMALL_NUMBERS].reverse().join('|')}`;
const PART_WORDS = '(?:(?:a|one)[ -])?(?:half|quarter)|three[ -]quarters';
const GLYPHS: Record<string, number> = {
  '½': 1 / 2,
  '¼': 1 / 4,
  '¾': 3 / 4,
  '⅓': 1 / 3,
  '⅔': 2 / 3,
  '⅛': 1 / 8,
};
const GLYPH = `[${Object.keys(GLYPHS).join('')}]`;
const PART_DIGITS = `(?:1 ?[/⁄] ?[2348]|2[/⁄]3|3[/⁄]4)(?![\\d.,/]?\\d)`;

/** Matches the longest number at a place in lower-case text, for `parseAmount` to read. */
export const AMOUNT_PATTERN = [
  `(?:\\d+|${WHOLE_WORDS}) (?:and|&) (?:(?:${PART_WORDS})\\b|${PART_DIGITS}|${GLYPH})`,
  `\\d+[ -]?${GLYPH}`,
  `\\d+[ -]${PART_DIGITS}`,
  '\\d+[/⁄]\\d+(?:\\.\\d+)?',
  PART_DIGITS,
  GLYPH,
  '\\d+(?:[.,]\\d+)*',
  '\\.\\d+',
  `(?:${PART_WORDS}|${WHOLE_WORDS})\\b`,
].join('|');

const MIXED = new RegExp(
  `^(\\d+|${WHOLE_WORDS})(?: (?:and|&) (${PART_WORDS}|${PART_DIGITS}|${GLYPH})|[ -](${PART_DIGITS})|[ -]?(${GLYPH}))$`,
);
const PART = new RegExp(`^(?:${PART_WORDS}|${PART_DIGITS}|${GLYPH})$`);
const WHOLE = new RegExp(`^(?:\\d+|${WHOLE_WORDS})$`);

function wholeValue(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const valueOf = (word: string) =>
    TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : SMALL_NUMBERS.indexOf(word);
  return text.split(/[ -]/).reduce((sum, word) => sum + valueOf(word), 0);
}

function partValue(text: string): number {
  if (text.endsWith('half')) return 1 / 2;
  if (text.includes('quarter')) return text.startsWith('three') ? 3 / 4 : 1 / 4;
  const [above, below] = text.split(/[/⁄]/);
  return GLYPHS[text] ?? Number(above) / Number(below);
}

function digitsValue(text: string): number | undefined {
  if (/^(\d+\.?\d*|\.\d+)$/.test(text)) return Number(text);
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(text)) return Number(text.replace(/,/g, ''));
  if (/^(0?,\d+|\d+,\d{1,2})$/.test(text)) return Number(text.replace(',', '.'));
  return undefined;
}

function ambiguityOf(text: string): string | undefined {
  if (/^[1-9]\d{0,2}\.000$/.test(text))
    return `"${text}" could be ${Number(text)} or ${text.replace('.', '')}. Write the one you mean.`;
  if (/^0\d+$/.test(text))
    return `"${text}" could be ${Number(text)} or 0.${text.slice(1)}. Write the one you mean.`;
  if (/^\d+[/⁄][\d.]+$/.test(text) && !PART.test(text))
    return `"${text}" is not a usual fraction. Write it with a decimal point, such as 1.5.`;
  if (/^\d[\d.,]*\d$/.test(text) && digitsValue(text) === undefined)
    return `"${text}" can be read in more than one way. Write it with a decimal point and no commas.`;
  return undefined;
}

/**
 * The one reader of typed numbers: ".5", "0,5", "1/2", "½", "1 1/2", "one and a half". A comma before exactly three
 * digits separates thousands ("1,000") unless the number starts with zero ("0,125"); any other is a decimal comma.
 */
export function parseAmount(typed: string): ParsedAmount {
  const text = typed.length > MAX_AMOUNT_LENGTH ? '' : typed.trim().toLowerCase().replace(/\s+/g, ' ');
  const ambiguity = ambiguityOf(text);
  if (ambiguity) return { ok: false, reason: 'ambiguous', message: ambiguity };
  if (PART.test(text)) return { ok: true, value: partValue(text) };
  if (WHOLE.test(text)) return { ok: true, value: wholeValue(text) };
  const mixed = MIXED.exec(text);
  const value = mixed
    ? wholeValue(mixed[1]!) + partValue((mixed[2] ?? mixed[3] ?? mixed[4])!)
    : digitsValue(text);
  return value === undefined
    ? { ok: false, reason: 'not_a_number', message: 'Enter a number, such as 12.5.' }
    : { ok: true, value };
}
