const REMOVED = '[removed]';
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
/** Scripts that put no spaces around a name. */
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';

const IDENTIFIERS = [
  /[^\s@]{1,64}@[^\s@]{1,255}/g,
  /\b\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}\b/g,
  new RegExp(`\\b(?:${MONTH} ${DAY}|${DAY} ${MONTH})(?:,? \\d{4})?\\b`, 'gi'),
  // Phone, prescription and insurance numbers.
  /\+?\(?\d(?:[ ().-]{0,2}\d){6,15}/g,
  /\b(?:Mrs?|Ms|Miss|Mx|Dr)\.? \p{Lu}[\p{L}'’-]{0,40}/gu,
  /(?<=\b(?:Hi|Hello|Dear|Hey) )\p{Lu}[\p{L}'’-]{0,40}(?: \p{Lu}[\p{L}'’-]{0,40})?/gu,
  /\b\d{1,5}(?: \p{Lu}\p{L}{0,30}){1,3} (?:St|Street|Ave|Avenue|Rd|Road|Drive|Lane|Blvd|Way)\b/gu,
];

const fold = (word: string) => word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** Takes these names out of a text, with whoever it greets and any email, street address, date or long number. */
export function anonymiser(names: string[]): (text: string) => string {
  const nameWords = new Set(names.flatMap((name) => name.match(WORD) ?? []).map(fold));
  const unspaced = [...nameWords].filter((word) => UNSPACED.test(word));
  const isName = (word: string) => nameWords.has(word) || unspaced.some((name) => word.includes(name));
  return (text) =>
    IDENTIFIERS.reduce((rest, pattern) => rest.replace(pattern, REMOVED), text).replace(WORD, (word) =>
      isName(fold(word)) ? REMOVED : word,
    );
}
