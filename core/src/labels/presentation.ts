import type { DoseForm, Release, Route } from '@medq/knowledge';
import { openingOf, stringsOf, type LabelRecord } from './record';

/** openFDA has no field for the dose form or the release type, and often none for the route: the text must tell. */
export interface LabelPresentation {
  route?: Route;
  form?: DoseForm;
  release: Release;
}

const ROUTE_NAMES: [RegExp, Route][] = [
  [/^(ORAL|ENTERAL|NASOGASTRIC|INTRAGASTRIC)/, 'oral'],
  [/SUBLINGUAL|BUCCAL|TRANSMUCOSAL/, 'sublingual'],
  [/TRANSDERMAL/, 'transdermal'],
  [/RECTAL/, 'rectal'],
  [/INHALATION|ENDOTRACHEAL/, 'inhaled'],
  [/NASAL/, 'nasal'],
  [/OPHTHALMIC|OCULAR|VITREAL|CAMERAL|CONJUNCTIVAL/, 'ophthalmic'],
  [/OTIC|TYMPANIC/, 'otic'],
  [/VAGINAL/, 'vaginal'],
  [/INTRAUTERINE|SUBDERMAL/, 'implant'],
  [/DENTAL|DONTAL|OROPHARYNGEAL|GINGIVAL/, 'mouth'],
  [/^(TOPICAL|CUTANEOUS|PERCUTANEOUS|IRRIGATION)/, 'topical'],
  [/^(INTRA|SUB|EPIDURAL|PARENTERAL|INFILTRATION|PERI|SOFT TISSUE)/, 'injection'],
];

/** The words for a form, the form, and the routes that it can have, the likeliest first. */
const FORM_WORDS: [string, DoseForm, Route[]][] = [
  ['sublingual tablets?|buccal tablets?', 'tablet', ['sublingual']],
  ['(?:sublingual|buccal|oral) films?', 'film', ['sublingual', 'oral']],
  ['(?:trans)?lingual (?:spray|aerosol)|sublingual spray', 'spray', ['sublingual']],
  ['chewables?|chews|gumm(?:y|ies)|gum', 'chewable', ['oral', 'sublingual']],
  ['vaginal (?:inserts?|tablets?|rings?|systems?|suppositor\\w+)', 'insert', ['vaginal']],
  ['vaginal cream', 'cream', ['vaginal']],
  ['vaginal gel', 'gel', ['vaginal']],
  ['tablets?|caplets?|tabs', 'tablet', ['oral', 'sublingual']],
  ['capsules?|soft ?gels?|liqui-?gels?|gelcaps?', 'capsule', ['oral']],
  ['lozenges?|troches?', 'lozenge', ['mouth', 'oral', 'sublingual']],
  ['oral rinse|mouthwash', 'liquid', ['mouth']],
  ['ophthalmic ointment', 'ointment', ['ophthalmic']],
  ['intravitreal(?: injection)?', 'injection', ['ophthalmic']],
  ['ophthalmic|eye drops', 'drops', ['ophthalmic']],
  ['otic|ear drops', 'drops', ['otic']],
  ['nasal (?:spray|solution|aerosol|mist)', 'spray', ['nasal']],
  ['inhalation (?:solution|suspension)', 'liquid', ['inhaled']],
  ['inhalers?|inhalations?', 'inhaler', ['inhaled']],
  ['transdermal|patch(?:es)?|topical system', 'patch', ['transdermal', 'topical']],
  ['implants?|intrauterine', 'insert', ['implant']],
  [
    'inject(?:ions?|able)|intravenous(?:ly)?|subcutaneous(?:ly)?|intramuscular(?:ly)?',
    'injection',
    ['injection'],
  ],
  ['suppositor(?:y|ies)', 'suppository', ['rectal', 'vaginal']],
  ['enemas?|rectal suspension', 'liquid', ['rectal']],
  ['shampoo', 'shampoo', ['topical']],
  ['cream|lotion|foam', 'cream', ['topical', 'vaginal', 'rectal']],
  ['ointment', 'ointment', ['topical', 'ophthalmic', 'rectal']],
  ['gel', 'gel', ['topical', 'transdermal', 'vaginal', 'rectal', 'mouth']],
  ['topical powder', 'powder', ['topical']],
  ['topical (?:solution|suspension)', 'liquid', ['topical']],
  ['external use|affected areas?|apply', 'cream', ['topical']],
  [
    'oral (?:solution|suspension|liquid|concentrate)|syrup|elixir|teaspoon\\w*|each \\d+ ?ml',
    'liquid',
    ['oral'],
  ],
  ['granules|oral powder|packets?', 'powder', ['oral']],
];
const FORM_PATTERN = new RegExp(`\\b(?:${FORM_WORDS.map(([words]) => `(${words})`).join('|')})\\b`, 'g');

/** Where a label names its own form, the surest first, and how far in to look. */
const FORM_FIELDS: [string, number][] = [
  ['dosage_forms_and_strengths', 300],
  ['x_dosage_form', 100],
  ['package_label_principal_display_panel', 500],
  ['active_ingredient', 100],
  ['how_supplied', 300],
  ['description', 900],
  ['indications_and_usage', 300],
  ['contraindications', 300],
  ['dosage_and_administration', 2500],
];

const EXTENDED = /\b(extended|sustained|controlled|prolonged)\W{1,3}release|\b(er|xr|xl|sr|cr|la|cd)\b/;
const DELAYED = /\bdelayed\W{1,3}release|\b(enteric|safety)\W{1,3}coated|\b(dr|ec)\b(?!\.)/;

function releaseIn(text: string): Release | undefined {
  if (EXTENDED.test(text)) return 'extended';
  return DELAYED.test(text) ? 'delayed' : undefined;
}

/** Widened to the ends of its words, since "label" cut short reads as "LA". */
function wholeWordsOf(text: string, from: number, to: number): string {
  const end = text.indexOf(' ', to);
  return text.slice(text.lastIndexOf(' ', from) + 1, end < 0 ? undefined : end);
}

function formIn(text: string, routes: readonly Route[]) {
  for (const match of text.matchAll(FORM_PATTERN)) {
    const [, form, possible] = FORM_WORDS[match.findIndex((group, index) => index > 0 && group) - 1]!;
    // Inhalers, rinses and tablets for under the tongue are often filed as oral, and gels for the blood as topical.
    const isMisfiled = routes.includes('oral') && ['inhaled', 'sublingual', 'mouth'].includes(possible[0]!);
    const route = possible.find((candidate) => !routes.length || routes.includes(candidate) || isMisfiled);
    if (!route) continue;
    const nearby = wholeWordsOf(text, Math.max(0, match.index - 45), match.index + match[0].length + 35);
    return { form, route, release: releaseIn(nearby) };
  }
  return undefined;
}

export function presentationOfLabel(record: LabelRecord, brandName: string): LabelPresentation {
  const routes = stringsOf(record.openfda, 'route').flatMap(
    (name) => ROUTE_NAMES.find(([pattern]) => pattern.test(name.toUpperCase()))?.[1] ?? [],
  );
  const name = brandName.toLowerCase();
  const found: NonNullable<ReturnType<typeof formIn>>[] = [];
  for (const [field, length] of FORM_FIELDS) {
    const form = formIn(openingOf(record, field, length).toLowerCase(), routes);
    // Dosing text also speaks of other products ("when switching from ..."), so it is no second opinion.
    if (form && (found.length === 0 || field !== 'dosage_and_administration')) found.push(form);
    if (found.length === 2) break;
  }
  const first = found[0] ?? formIn(name, routes);
  const route = first?.route ?? routes[0];
  const release = found.find((form) => form.release)?.release ?? releaseIn(name) ?? 'immediate';
  const hasReleaseForms = route === undefined || route === 'oral' || route === 'injection';
  return { route, form: first?.form, release: hasReleaseForms ? release : 'immediate' };
}
