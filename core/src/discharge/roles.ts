import { isOrder, type Cue } from './cues';
import type { Section } from './headings';
import type { Statement } from './statements';
import { wordAgainstTaking } from './unread-words';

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
const AT_ADMISSION = /^(?:on|at|before|prior to) admission\b/i;
const IN_HOSPITAL =
  /\b(?:in (?:the )?(?:hospital|ed|er|icu|emergency)|during (?:your|the|this|his|her) (?:stay|admission|hospital\w*|procedure|surgery)|while (?:here|admitted|inpatient)|inpatient only)\b/i;

interface Reading {
  cue: Cue | undefined;
  /** Nothing but list punctuation leads up to the name. */
  isBare: boolean;
  isFirst: boolean;
  isUnderUnreadHeading: boolean;
  hasDose: boolean;
  /** An earlier sentence of the hospital course said that the patient went home. */
  hasLeft: boolean;
}

function roleInList(
  listRole: Role,
  text: string,
  said: Role | undefined,
  { isBare, isFirst }: Reading,
): Role | undefined {
  if (listRole === 'hospital') return listRole;
  if (listRole !== 'stop' && listRole !== 'hold')
    return said ?? (listRole === 'somewhere' && AT_ADMISSION.test(text) ? 'before' : listRole);
  // A list of stops also names what to take instead, and what a medicine interacts with.
  if (!isBare) return said ?? (/\b(?:take|use)\b/i.test(text) ? 'listed' : isFirst ? 'doubt' : undefined);
  if (said === 'start') return 'doubt';
  if (said === 'continue') return listRole === 'hold' ? listRole : 'doubt';
  return said === 'hold' || said === 'doubt' ? said : listRole;
}

export function roleOf({ section, text }: Statement, reading: Reading): Role | undefined {
  const { cue, hasDose, hasLeft } = reading;
  if (cue === 'allergy' || section === 'allergies') return 'allergy';
  if (cue === 'aside' || section === 'background' || (section === 'warnings' && !isOrder(text)))
    return undefined;
  const isForHome = GOING_HOME.test(text) || isOrder(text);
  const listRole = ROLE_OF_LIST[section];
  if (IN_HOSPITAL.test(text) && !isForHome && !(listRole && cue !== 'given')) return 'hospital';
  const said = cue === 'given' ? (isForHome ? 'listed' : 'hospital') : cue;
  if (listRole === 'hospital' && reading.isUnderUnreadHeading) return 'doubt';
  if (listRole) return roleInList(listRole, text, said, reading);
  if (isForHome) return said ?? 'listed';
  if (section === 'instructions') return said ?? (hasDose || wordAgainstTaking(text) ? 'listed' : undefined);
  // A daily medicine that was added or adjusted during the stay is usually meant to go on.
  const mayGoOn = hasLeft || cue === 'change' || /\badded\b/i.test(text);
  if (section === 'course' || section === 'procedures') return mayGoOn && hasDose ? 'doubt' : 'hospital';
  return section === 'other'
    ? (said ?? (hasDose || wordAgainstTaking(text) ? 'doubt' : undefined))
    : undefined;
}
