import { isDirectionsWord, strengthOf, type PrintedName } from '../scans/scanned-medicine';
import { cueOf, isOrder, onlyLists, type Cue } from './cues';
import { isMedicineList, type Section } from './headings';
import type { Statement } from './statements';

/**
 * What one place in the paper says about a medicine. `listed` is on the list to take home with no word on what changed,
 * `before` was taken before the stay, `somewhere` stands in a list or a sentence that does not say which it is.
 */
export type Role =
  | 'start'
  | 'change'
  | 'continue'
  | 'listed'
  | 'stop'
  | 'hold'
  | 'doubt'
  | 'before'
  | 'somewhere'
  | 'hospital'
  | 'allergy';

export interface Mention extends Pick<PrintedName, 'name' | 'resolution'> {
  role: Role;
  cue: Cue | undefined;
  /** The words between this name and the next, with the lines under it in a list. */
  rest: string;
  source: string;
  line: number;
  inList: boolean;
}

const ROLE_OF_LIST: Partial<Record<Section, Role>> = {
  newMedicines: 'start',
  changedMedicines: 'change',
  continuedMedicines: 'continue',
  stoppedMedicines: 'stop',
  heldMedicines: 'hold',
  askMedicines: 'doubt',
  dischargeMedicines: 'listed',
  homeMedicines: 'before',
  hospitalMedicines: 'hospital',
  medicines: 'somewhere',
};

/** In characters: how far before a name a cue can stand, and how much after it is read. */
const NEARBY = 200;
const MAX_REST = 1000;
const MAX_DETAILS = 10;

const GOING_HOME =
  /\b(?:discharged?(?: [a-z]+){0,6} (?:with|on)|(?:at|on|upon|after) discharge|(?:go|going|sent|went) home|to be going with|prescriptions?|scripts?|(?:will|should|is to|instructed to|advised to|told to) (?:continue|take|start|stop|resume|hold|finish|complete))\b/i;
const AT_ADMISSION = /^(?:on|at|before|prior to) admission\b/i;
const IN_HOSPITAL =
  /\b(?:in (?:the )?(?:hospital|ed|er|icu|emergency)|during (?:your|the|this|his|her) (?:stay|admission|hospital\w*|procedure|surgery)|while (?:here|admitted|inpatient)|inpatient only)\b/i;
const NOT_DIRECTIONS = /^(?:the patient|he|she|they|total|follow[ -]?up|f\/u|call|return|see|go to|seek)\b/i;
const DOSE = /\d|\b(?:daily|nightly|bid|tid|prn|twice|bedtime|as needed)\b/i;
const STATUS = /^(?:status: ?\w+|\(?(?:discontinued|stopped|held|on hold)\)?\.?$)/i;
const OTHER_NAME = /^(?:commonly known as|also known as|generic (?:name|for)|brand name)\b/i;
const TEST_OR_FOOD = /^ ?(?:levels?|diet|intake|restrict\w+|deficiency|rich|(?:was|is|of) \d)\b/i;
/** "Potassium 3.2" is a blood level: a number that has neither a dose's unit nor directions after it. */
const BLOOD_LEVEL =
  /^(?:potassium|magnesium|calcium|sodium|iron|phosphorus|glucose|albumin):? \d[\d.]*(?: ?(?:meq|mmol|mg)\/d?l)?(?:[,;)]|\.?$|\. | on | at discharge)/i;
const NOT_AN_ENTRY =
  /^(?:no|none|see|all|these|those|resume|continue|as|same|please|total|bring|talk|ask|call|what)$/i;

/** A bulleted entry in a list of medicines is a medicine, even when we know no name in it. */
function unknownEntry({ text, opening, section, names }: Statement): PrintedName[] {
  const [name = ''] = /^[a-z][a-z-]{3,40}/i.exec(text) ?? [];
  if (names.length > 0 || opening !== 'marked' || !isMedicineList(section)) return [];
  if (!name || isDirectionsWord(name) || NOT_AN_ENTRY.test(name)) return [];
  return [{ name, start: 0, end: name.length, resolution: { status: 'unknown' } }];
}

interface Reading {
  cue: Cue | undefined;
  /** Nothing but list punctuation leads up to the name. */
  isBare: boolean;
  hasDose: boolean;
  /** An earlier sentence of the hospital course said that the patient went home. */
  hasLeft: boolean;
}

function roleInList(listRole: Role, text: string, said: Role | undefined, isBare: boolean): Role | undefined {
  if (listRole === 'hospital') return listRole;
  if (listRole !== 'stop' && listRole !== 'hold')
    return said ?? (listRole === 'somewhere' && AT_ADMISSION.test(text) ? 'before' : listRole);
  // A list of stops also names what to take instead, and what a medicine interacts with.
  if (!isBare) return said ?? (/\b(?:take|use)\b/i.test(text) ? 'listed' : undefined);
  if (said === 'continue') return listRole === 'hold' ? listRole : 'doubt';
  return said === 'hold' || said === 'doubt' ? said : listRole;
}

function roleOf({ section, text }: Statement, { cue, isBare, hasDose, hasLeft }: Reading): Role | undefined {
  if (cue === 'allergy' || section === 'allergies') return 'allergy';
  if (cue === 'aside' || section === 'background' || (section === 'warnings' && !isOrder(text)))
    return undefined;
  const isForHome = GOING_HOME.test(text) || isOrder(text);
  const listRole = ROLE_OF_LIST[section];
  if (IN_HOSPITAL.test(text) && !isForHome && !(listRole && cue !== 'given')) return 'hospital';
  const said = cue === 'given' ? (isForHome ? 'listed' : 'hospital') : cue;
  if (listRole) return roleInList(listRole, text, said, isBare);
  if (isForHome) return said ?? 'listed';
  if (section === 'instructions') return said ?? (hasDose ? 'listed' : undefined);
  // A daily medicine that was added or adjusted during the stay is usually meant to go on.
  const mayGoOn = hasLeft || cue === 'change' || /\badded\b/i.test(text);
  if (section === 'course' || section === 'procedures') return mayGoOn && hasDose ? 'doubt' : 'hospital';
  return section === 'other' ? (said ?? (hasDose ? 'somewhere' : undefined)) : undefined;
}

/** The sentences under an entry of a list that say more about the same medicine. */
function detailsUnder(statements: readonly Statement[], index: number): string[] {
  const { section } = statements[index]!;
  const details: string[] = [];
  for (const below of isMedicineList(section) ? statements.slice(index + 1, index + 1 + MAX_DETAILS) : []) {
    if (below.section !== section || below.opening === 'marked') break;
    if (OTHER_NAME.test(below.text)) continue;
    if (STATUS.test(below.text) && below.names.length === 0) {
      details.push(below.text);
      continue;
    }
    if (
      below.names.length > 0 ||
      NOT_DIRECTIONS.test(below.text) ||
      !below.text.split(/\W+/).some(isDirectionsWord)
    )
      break;
    details.push(below.text);
  }
  return details;
}

/** Of the words between two names, those after the last comma or "and" lead up to the second. */
const lastClauseOf = (between: string) => between.split(/[,;)]|\b(?:and|but)\b/i).at(-1)!;

/** In "aspirin daily; stop warfarin" the stop is not aspirin's. */
function withoutLastClause(between: string): string {
  const { length } = lastClauseOf(between);
  return length < between.length ? between.slice(0, between.length - length) : between;
}

function mentionsIn(statement: Statement, details: string[], hasLeft: boolean): Mention[] {
  const { text, line, section } = statement;
  const known = statement.names.filter(
    ({ start, end }) =>
      !TEST_OR_FOOD.test(text.slice(end, end + NEARBY)) && !BLOOD_LEVEL.test(text.slice(start, end + NEARBY)),
  );
  let inherited: Cue | undefined;
  return [...known, ...unknownEntry(statement)].flatMap(
    ({ name, resolution, start, end }, position, names) => {
      const under = position === names.length - 1 ? details : [];
      const between = text.slice(Math.max(names[position - 1]?.end ?? 0, start - NEARBY), start);
      const before = position > 0 ? lastClauseOf(between) : between;
      const next = names[position + 1];
      const own = next ? withoutLastClause(text.slice(end, next.start)) : text.slice(end);
      const rest = [own, ...under].join(' | ').slice(0, MAX_REST);
      const { cue, leading } = cueOf(text, before, rest, inherited);
      inherited = leading;
      const hasDose = strengthOf({ resolution }) !== undefined || DOSE.test(rest);
      const role = roleOf(statement, { cue, isBare: onlyLists(before), hasDose, hasLeft });
      const source = [text, ...under].join('\n');
      return role
        ? [{ name, resolution, role, cue, rest, source, line, inList: isMedicineList(section) }]
        : [];
    },
  );
}

/** Every place where the paper names a medicine, and what it says there. */
export function readMentions(statements: readonly Statement[]): Mention[] {
  let hasLeft = false;
  return statements.flatMap((statement, index) => {
    const mentions = OTHER_NAME.test(statement.text)
      ? []
      : mentionsIn(statement, detailsUnder(statements, index), hasLeft);
    hasLeft = statement.section === 'course' && (hasLeft || /\bdischarged\b/i.test(statement.text));
    return mentions;
  });
}
