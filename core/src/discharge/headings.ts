import { wordAgainstEnding, wordAgainstTaking } from './unread-words';

const MEDICINES = '(?:medications?|medicines?|meds|drugs|prescriptions?)';
const THESE = `(?: (?:how you take|taking|using))?(?: (?:these|this|the following|your))?(?: home)?(?: ${MEDICINES})?(?: (?:which|that) have(?: not)? changed| at home| now| immediately)?`;
const list = (adjectives: string) => `(?:${adjectives})(?: home| discharge)? ${MEDICINES}(?: .{0,30})?`;

/** The first that fits a whole heading, in lower case and without punctuation, is its section. */
const HEADINGS = {
  allergies:
    '(?:known |drug |medication |your )*(?:allerg(?:y|ies)|adverse (?:drug )?reactions|intolerances)(?: .{0,40})?|allergic to',
  // "D/C" stands for discharge and for discontinue.
  askMedicines: `ask(?: your (?:doctor|nurse|provider|care team))?(?: about| how to take)${THESE}|d ?c ${MEDICINES}`,
  changedMedicines: `(?:change|changed|increased?|decreased?|reduced?)${THESE}|continue these ${MEDICINES} (?:which|that) have changed|${list('changed|modified|adjusted')}|${MEDICINES} (?:that (?:have )?changed|changed(?: this admission)?|with changes)|dose change[sd]?`,
  stoppedMedicines: `what (?:to stop|not to take)(?: taking)?|(?:stop|stopped|ceased|discontinue|discontinued|do not take|don t take|no longer take)${THESE}(?: this admission)?|${list('stopped|discontinued')}|${MEDICINES} (?:to stop|to discontinue|stopped|discontinued|you should stop|not to take|to avoid|(?:that )?(?:you )?(?:should not|must not|no longer|do not) (?:take|need))(?: .{0,30})?`,
  heldMedicines: `(?:hold|held|pause|paused|on hold)${THESE}|${list('held|paused')}|${MEDICINES} (?:on hold|to hold|held|to pause)`,
  newMedicines: `(?:start|started|begin|new)${THESE}|${list('new')}|${MEDICINES} (?:to start|started(?: at discharge| this admission)?)(?: taking)?`,
  continuedMedicines: `(?:continue|continued|keep|resume|unchanged)${THESE}|same as before|what (?:stays the same|to continue|to keep taking)|${list('continued|unchanged')}|(?:home )?${MEDICINES} (?:to continue|continued|resumed|with no changes?|unchanged)(?: .{0,30})?`,
  hospitalMedicines: `(?:inpatient|hospital|in hospital|administered) ${MEDICINES}(?: .{0,30})?|${MEDICINES} (?:(?:you )?(?:were )?(?:given|administered|received)|during|in (?:the )?hospital)(?: .{0,40})?|(?:given|treatments?)(?: given)? in (?:the )?(?:hospital|ed|er)`,
  dischargeMedicines: `(?:hospital |your )?(?:discharge|take home|tto|tta) ${MEDICINES}(?: .{0,30})?|${MEDICINES} (?:at|on|upon|for|after) discharge|${MEDICINES} to take(?: at home)?|take these ${MEDICINES}|your ${MEDICINES}(?: list)?|medication (?:changes|list)|prescriptions?|rx`,
  homeMedicines: `(?:home|admission|preadmission|pre admission|prior to admission|outpatient|previous|prior) ${MEDICINES}(?: .{0,30})?|${MEDICINES} (?:on|at|prior to|before) (?:admission|arrival|home)`,
  medicines: `(?:current |active |where to (?:get|pick up) your )?${MEDICINES}`,
  diagnoses:
    '(?:(?:hospital|discharge|final|principal|primary|secondary|additional|other|your|main) )*(?:diagnos[ie]s|dx)(?: .{0,30})?|impression',
  admission:
    '(?:hospital )?(?:admission|admitting) (?:diagnos[ie]s|dx)|reason for (?:admission|visit|hospitalization|your (?:stay|visit))(?: .{0,20})?|chief complaint|why you were (?:here|admitted|in the hospital)',
  procedures: '(?:principal |major |surgical )?(?:procedures?|operations?|surgery|surgeries)(?: .{0,30})?',
  warnings:
    'warning signs?(?: .{0,30})?|return precautions|red flags|(?:when|reasons) to (?:call|seek|return|get|go)(?: .{0,40})?|(?:signs|symptoms|what) to watch for',
  followUps:
    '(?:your )?follow ?ups?(?: (?:appointments?|care|instructions|plans?|visits?|information))?|(?:your |upcoming |future |scheduled )*appointments?|pending (?:tests|results|labs)|what ?s next|planned (?:care|activity)',
  instructions:
    '(?:(?:hospital|discharge|patient|home|care|other|special) )*instructions|(?:discharge |treatment |assessment and )?plan(?: of care)?|diet|activity|wound care|disposition|recommendations',
  course: '.{0,20}hospital (?:course|summary|stay).{0,20}|summary|assessments?|what happened.{0,25}',
  background:
    '.{0,30}(?:history|hx)(?: of present illness)?|hpi|pmhx?|[fs]hx|ros|heent|(?:pertinent |significant )?(?:labs?|laborator(?:y|ies)|results|imaging|studies)(?: .{0,20})?|(?:discharge )?(?:physical )?exam(?:ination)?|vital signs|vitals|immunizations?|vaccin(?:es|ations)|review of systems|problems?(?: list)?',
};

export type Section = keyof typeof HEADINGS | 'other';

const MATCHERS = Object.entries(HEADINGS).map(
  ([section, pattern]) => [section as Section, new RegExp(`^(?:${pattern})$`)] as const,
);

export const MAX_HEADING_LENGTH = 80;

/** A scan reads O as 0 and I as l or 1, and a heading that is missed leaves its list under the one before. */
const withLettersMended = (heading: string) =>
  heading.replace(/(?<=[A-Z])[01l](?=[A-Z])/g, (misread) => (misread === '0' ? 'O' : 'I'));

/** How many the list holds: "Stopped medications (2)", "these 2 medications". */
const COUNT = /\(\d{1,2}\)|(?<=these) \d{1,2}\b/i;

export const isEndingList = (section: Section): boolean =>
  section === 'stoppedMedicines' || section === 'heldMedicines';
/** A list whose heading says what became of its medicines. */
export const isStatusList = (section: Section): boolean =>
  /^(?:new|changed|continued|stopped|held)Medicines$/.test(section);

const OFFERS_A_CHOICE = /\b(?:or|and|vs) (?:to )?(?:start|continue|change|new)/i;

/** "Discharge medications on hold" opens no list to take, and "Medicines to stop or continue" no list of stops. */
function unlessContradicted(section: Section | undefined, heading: string): Section | undefined {
  if (!section || !isMedicineList(section) || section === 'hospitalMedicines') return section;
  const isContradicted = isEndingList(section)
    ? wordAgainstEnding(heading) || OFFERS_A_CHOICE.test(heading)
    : wordAgainstTaking(heading);
  return isContradicted ? 'askMedicines' : section;
}

const PLAIN_SUBHEADING = new RegExp(
  `^(?:(?:${MEDICINES}|other|printed|electronic|scheduled|regular|routine|prn|as needed|over the counter|morning|noon|evening|bedtime|drug|name|dose|dosage|strength|route|frequency|directions|instructions|details|sig|status|action|comments?|notes|reason|indication|quantity|refills|(?:start|stop|end) date|next|last|due|and)(?:\\W+|$))+$`,
  'i',
);

/** Divides a list or names its columns, and says nothing about taking or stopping. */
export const isPlainSubheading = (line: string): boolean =>
  line.length <= MAX_HEADING_LENGTH && PLAIN_SUBHEADING.test(line);

export function sectionOfHeading(scanned: string): Section | undefined {
  const heading = withLettersMended(scanned).replace(COUNT, '');
  if (heading.length > MAX_HEADING_LENGTH || /\d/.test(heading)) return undefined;
  const words = heading
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim()
    .replace(/^(?:please|you should) /, '');
  return unlessContradicted(MATCHERS.find(([, matcher]) => matcher.test(words))?.[0], words);
}

const LEAD_INS: [Section, RegExp][] = [
  ['askMedicines', /\b(?:ask|talk|check|discuss|except)\b/i],
  ['heldMedicines', /\b(?:hold|pause|temporarily)\b/i],
  [
    'stoppedMedicines',
    /\b(?:stop(?:ped)?|discontinued?|(?:not|never|don.t)(?: to| be)? (?:take|taken|use|need|continue|resume)|no longer|avoid|quit|removed)\b/i,
  ],
  ['changedMedicines', /\b(?:changed?|increased|decreased|adjusted)\b/i],
  ['continuedMedicines', /\b(?:continued?|resume|keep taking|the same|unchanged)\b/i],
  ['newMedicines', /\b(?:start(?:ed)?|begin|new)\b/i],
  ['dischargeMedicines', /\b(?:discharged?|home with|take)\b/i],
];

const ABOUT_MEDICINES = new RegExp(`\\b(?:${MEDICINES}|the following)\\b`, 'i');
/** These label a line about the entry above them, and open no list. */
const FIELD_OF_AN_ENTRY = /\b(?:date|time|what changed|reason|dose|for|on|after|how|when)\b|^take:$/i;

export const isAboutMedicines = (sentence: string): boolean => ABOUT_MEDICINES.test(sentence);

/**
 * The list that a sentence such as "Please stop taking the following medicines:" opens. After a list of medicines it
 * need not say that it is about them: "No longer taking:".
 */
export function sectionOfLeadIn(sentence: string, current: Section): Section | undefined {
  const followsList = isMedicineList(current) && !FIELD_OF_AN_ENTRY.test(sentence);
  if (!(followsList || isAboutMedicines(sentence)) || /\b(?:if|call|symptoms)\b/i.test(sentence))
    return undefined;
  if (/\b(?:not|never|no) (?:stop|change)/i.test(sentence)) return 'continuedMedicines';
  if (/\b(?:during|in the hospital|received|were given)\b/i.test(sentence)) return 'hospitalMedicines';
  return unlessContradicted(LEAD_INS.find(([, cue]) => cue.test(sentence))?.[0], sentence);
}

/** A line that points ahead to a list without a colon: "These medicines are no longer needed". */
export const pointsToList = (line: string): boolean =>
  line.length <= MAX_HEADING_LENGTH &&
  new RegExp(
    `\\b(?:these|the following|below)(?: \\w+)? ${MEDICINES}\\b|\\b${MEDICINES} (?:listed )?below\\b`,
    'i',
  ).test(line) &&
  !/\b(?:with|without|together|at the same)\b/i.test(line);

export const isMedicineList = (section: Section): boolean => /medicines$/i.test(section);
