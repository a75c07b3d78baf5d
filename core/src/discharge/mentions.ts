import { identityOfName, isDirectionsWord, strengthOf, type PrintedName } from '../scans/scanned-medicine';
import { cueOf, type Cue } from './cues';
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

const GOING_HOME =
  /\b(?:discharged?(?: [a-z]+){0,6} (?:with|on)|(?:at|on|upon|after) discharge|(?:go|going|sent|went) home|to be going with|prescriptions?|scripts?|(?:will|should|is to|instructed to|advised to|told to) (?:continue|take|start|stop|resume|hold|finish|complete))\b/i;
const AT_ADMISSION = /\b(?:on|at|before|prior to) admission\b/i;
const IN_HOSPITAL =
  /\b(?:in (?:the )?(?:hospital|ed|er|icu|emergency)|during (?:your|the|this|his|her) (?:stay|admission|hospital\w*|procedure|surgery)|while (?:here|admitted|inpatient)|inpatient only)\b/i;
const ORDER =
  /^(?:please |you (?:should|may|can|must) )?(?:take|start|begin|stop|discontinue|hold|continue|resume|restart|increase|decrease|reduce|use|do not|don.t|avoid|finish|keep)\b/i;
const OTHER_NAME = /^(?:commonly known as|also known as|generic (?:name|for)|brand name)\b/i;
const TEST_OR_FOOD = /^ ?(?:levels?|diet|intake|restrict\w+|deficiency|rich|(?:was|is|of) \d)\b/i;
const SAME_ENTRY = /^[ (),/]*(?:(?:aka|or|generic for|brand name|commonly known as):? ?)?$/i;
const NOT_AN_ENTRY =
  /^(?:no|none|see|all|these|those|resume|continue|as|same|please|total|bring|talk|ask|call|what)$/i;

/** "Lotensin (benazepril) 20 mg" is one medicine. */
function withoutSecondNames({ names, text }: Statement): PrintedName[] {
  const kept: PrintedName[] = [];
  for (const name of names) {
    const previous = kept.at(-1);
    const isSecond =
      previous &&
      identityOfName(previous) === identityOfName(name) &&
      SAME_ENTRY.test(text.slice(previous.end, name.start));
    if (!isSecond) kept.push(name);
    else
      kept[kept.length - 1] = {
        ...(strengthOf(name) ? name : previous),
        start: previous.start,
        end: name.end,
      };
  }
  return kept.filter(({ end }) => !TEST_OR_FOOD.test(text.slice(end)));
}

/** A bulleted entry in a list of medicines is a medicine, even when we know no name in it. */
function unknownEntry({ text, opening, section, names }: Statement): PrintedName[] {
  const [name = ''] = /^[a-z][a-z-]{3,40}/i.exec(text) ?? [];
  if (names.length > 0 || opening !== 'marked' || !isMedicineList(section)) return [];
  if (!name || isDirectionsWord(name) || NOT_AN_ENTRY.test(name)) return [];
  return [{ name, start: 0, end: name.length, resolution: { status: 'unknown' } }];
}

function roleOf(
  { section, text }: Statement,
  cue: Cue | undefined,
  rest: string,
  hasLeft: boolean,
): Role | undefined {
  if (cue === 'allergy' || section === 'allergies') return 'allergy';
  if (cue === 'aside' || section === 'warnings') return undefined;
  const isForHome = GOING_HOME.test(text) || ORDER.test(text);
  if (IN_HOSPITAL.test(text) && !isForHome && !(isMedicineList(section) && cue !== 'given'))
    return 'hospital';
  const said = cue === 'given' ? (isForHome ? 'listed' : 'hospital') : cue;
  const listRole = ROLE_OF_LIST[section];
  if (listRole === 'hospital') return listRole;
  if (listRole === 'stop' && (said === 'change' || said === 'continue'))
    return said === 'change' ? listRole : 'doubt';
  if (listRole) return said ?? (listRole === 'somewhere' && AT_ADMISSION.test(text) ? 'before' : listRole);
  if (section === 'instructions') return said ?? 'listed';
  if (section === 'background') return undefined;
  if (isForHome) return said ?? 'listed';
  const hasDose = /\d/.test(rest) || /\b(?:daily|nightly|bid|tid|prn|twice|bedtime)\b/i.test(rest);
  if (section === 'course' || section === 'procedures') return hasLeft && hasDose ? 'doubt' : 'hospital';
  if (section !== 'other') return undefined;
  return said ?? (hasDose ? 'somewhere' : undefined);
}

/** Every place where the paper names a medicine, and what it says there. */
export function readMentions(statements: readonly Statement[]): Mention[] {
  const mentions: Mention[] = [];
  let hasLeft = false;

  statements.forEach((statement, index) => {
    const { text, line, section } = statement;
    if (OTHER_NAME.test(text)) return;
    const names = [...withoutSecondNames(statement), ...unknownEntry(statement)];
    const details: string[] = [];
    for (let next = index + 1; names.length > 0 && isMedicineList(section); next++) {
      const below = statements[next];
      if (below?.section !== section || below.opening === 'marked') break;
      if (OTHER_NAME.test(below.text)) continue;
      if (below.names.length > 0 || /^(?:the patient|he|she|they|total)\b/i.test(below.text)) break;
      details.push(below.text);
    }

    let inherited: Cue | undefined;
    names.forEach((name, position) => {
      const isLast = position === names.length - 1;
      const before = text.slice(names[position - 1]?.end ?? 0, name.start);
      const rest = [text.slice(name.end, names[position + 1]?.start), ...(isLast ? details : [])].join(' | ');
      const { cue, leading } = cueOf(position > 0 ? lastClauseOf(before) : before, rest, inherited);
      inherited = leading;
      const role = roleOf(statement, cue, `${strengthOf(name) ?? ''} ${rest}`, hasLeft);
      const source = [text, ...(isLast ? details : [])].join(' ');
      const { resolution } = name;
      if (role)
        mentions.push({
          name: name.name,
          resolution,
          role,
          cue,
          rest,
          source,
          line,
          inList: isMedicineList(section),
        });
    });
    hasLeft = section === 'course' && (hasLeft || /\bdischarged\b/i.test(text));
  });
  return mentions;
}

/** Of the words between two names, those after the last comma or "and" lead up to the second. */
function lastClauseOf(between: string): string {
  return between.split(/[,;)]|\b(?:and|but)\b/i).at(-1)!;
}
