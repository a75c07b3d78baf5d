const NUMBER = String.raw`(?:\d{1,7}(?:[.,]\d{1,4}){0,2}|\.\d{1,4})`;
const UNIT = String.raw`(?:(?:mcg|mgs?|[uµμ]g|gm?|grams?|milligrams?|micrograms?|meq|iu|units?|ml)(?![a-z])|%)`;
const PER = String.raw`(?:\s?/\s?(?:ml|hr?|act|actuation|spray|dose|day)\b)`;
const PART = `${NUMBER}(?:\\s{0,2}${UNIT})?`;
const STRENGTH = new RegExp(`(?<![\\d.,])${PART}(?:\\s?[/–-]\\s?${PART}){0,4}${PER}?`, 'gi');

const UNIT_SPELLINGS: [RegExp, string][] = [
  [/[uµμ]g|micrograms?/g, 'mcg'],
  [/mgs|milligrams?/g, 'mg'],
  [/grams?|gm/g, 'g'],
  [/meq/g, 'mEq'],
  [/iu/g, 'IU'],
  [/ml/g, 'mL'],
];

function tidy(typed: string): string {
  const spaced = typed
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[–-]/g, '/')
    .replace(/(^|\/)\./g, '$10.')
    .replace(/(\d)([a-zµμ])/g, '$1 $2');
  return UNIT_SPELLINGS.reduce((text, [spelling, unit]) => text.replace(spelling, unit), spaced);
}

/** The first strength in a text, tidied: "5-325mg" is "5/325 mg". One with a unit is preferred to a bare number. */
export function strengthIn(text: string): string | undefined {
  const found = (text.match(STRENGTH) ?? []).map(tidy);
  return found.find((strength) => /[a-z%]/i.test(strength)) ?? found[0];
}
