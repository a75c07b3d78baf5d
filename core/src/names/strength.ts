const NUMBER = String.raw`(?:\d{1,2}\s000(?!\d)|\d{1,7}(?:[.,]\d{1,4}){0,2}|\.\d{1,4})`;
const UNIT = String.raw`(?:(?:mcg|mgs?|[uµμ]g|gm?|grams?|milligrams?|micrograms?|meq|iu|units?|ml)(?![a-z])|%)`;
const PER = String.raw`(?:\s?[/-]\s?(?:ml|hr?|act|actuation|spray|dose|day|mcg|mg)\b)`;
const PART = `${NUMBER}(?:\\s{0,2}${UNIT})?`;
const INSULIN = String.raw`\bu-?[1-5]00\b`;
const STRENGTH = new RegExp(`${INSULIN}|${PART}(?:(?:\\s?/\\s?|[–-]|\\sper\\s)${PART}){0,4}${PER}?`, 'gi');

const TIDYING: [RegExp, string][] = [
  [/^u-?(\d+)$/, '$1units/ml'],
  [/[–-]|\sper\s/g, '/'],
  [/\s/g, ''],
  [/(^|\/)\./g, '$10.'],
  // Pharmacies print the two units of a combination after both numbers: "1-20 mg-mcg".
  [/^([\d.]+)\/([\d.]+)(mg|mcg)\/(mg|mcg)$/, '$1$3/$2$4'],
  [/(\d)([a-zµμ])/g, '$1 $2'],
  [/[uµμ]g|micrograms?/g, 'mcg'],
  [/mgs|milligrams?/g, 'mg'],
  [/grams?|gm/g, 'g'],
  [/meq/g, 'mEq'],
  [/iu/g, 'IU'],
  [/ml/g, 'mL'],
];

export interface StrengthInText {
  /** Tidied: "5-325mg" is "5/325 mg". */
  text: string;
  hasUnit: boolean;
  start: number;
  end: number;
}

/** The first strength in a text. One with a unit is preferred to a bare number. */
export function strengthIn(text: string): StrengthInText | undefined {
  const found = [...text.matchAll(STRENGTH)].map(({ 0: typed, index }) => ({
    text: TIDYING.reduce((tidied, [from, to]) => tidied.replace(from, to), typed.toLowerCase()),
    hasUnit: /[a-z%]/i.test(typed),
    start: index,
    end: index + typed.length,
  }));
  return found.find(({ hasUnit }) => hasUnit) ?? found[0];
}
