import { termsIn, type LabelVocabulary, type TermInText } from './vocabulary';

const ENZYME = '\\b(?:CYP ?(?:450)? ?)?[123][A-E]\\d{0,2}(?:/5)?\\b|P-gp|P-glycoprotein|BCRP|OATP ?1B[13]';
const NAMED_ENZYME = `(?:(?:the|both|strong|moderate|weak|potent|cytochrome|P-?450|\\(CYP\\)) ?){0,5}\\(?(?:${ENZYME})\\)?`;
const ROLE = '(?:inhibitor|inducer|substrate)s?';
const AND = '(?:,? (?:and/or|and|or) |, | ?/ ?| )';
const ENZYMES = `${NAMED_ENZYME}(?:${AND}${NAMED_ENZYME}){0,6}`;
const ROLES = `${ROLE}(?:${AND}(?:strong |moderate )?${ROLE}){0,2}`;
const PHRASE = new RegExp(
  `${ROLES} of ${ENZYMES}|(?:${ENZYME})\\)?(?:${AND}${NAMED_ENZYME}){0,6} (?:enzyme )?${ROLES}`,
  'gi',
);
const MAY_HOLD_ONE = /CYP|450|P-g|BCRP|OATP/;
const EACH_ENZYME = new RegExp(ENZYME, 'gi');
const EACH_ROLE = new RegExp(ROLE, 'gi');

/** "Inhibitors and inducers of CYP2C9, 1A2, or 3A4" names six properties, and no list of label words holds them all. */
export function enzymeTermsIn(vocabulary: LabelVocabulary, text: string): TermInText[] {
  if (!MAY_HOLD_ONE.test(text)) return [];
  return [...text.matchAll(PHRASE)].flatMap(({ 0: phrase, index }) => {
    const enzymes = phrase
      .match(EACH_ENZYME)!
      .map((name) => name.replace(/^(?:CYP ?(?:450)? ?)?(?=\d)/i, 'CYP'));
    const spelledOut = enzymes.flatMap((enzyme) =>
      phrase.match(EACH_ROLE)!.map((role) => `${enzyme} ${role}`),
    );
    return termsIn(vocabulary, spelledOut.join(', ')).map(({ id, kind }) => ({
      id,
      kind,
      start: index,
      end: index + phrase.length,
    }));
  });
}
