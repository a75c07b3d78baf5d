import type { Section } from './headings';
import type { Statement } from './statements';

const FOLLOW_UP =
  /\b(?:follow(?:[ -]?up|ed by dr)|f\/u|(?:re-?)?appoint(?:ment)?s?|appt|rtc|return (?:to (?:see|(?:the )?(?:clinic|office))|in|visit)|see (?:dr|your)|recheck|repeat \w+ (?:\w+ )?(?:in|on)|(?:labs?|inr|bmp|cbc|blood (?:work|tests?))(?: \w+)? (?:in|on) (?:\d|\w+day)|will need an? \w+ (?:study|test|scan))\b/i;
const GET_HELP =
  /\b(?:call|return|seek|go to|come back|contact|notify|report|get (?:medical |emergency )?help|watch for|911)\b/i;
const CIRCUMSTANCE =
  /\b(?:if|should you|in case|watch for|for (?:any|new|worsening|increas\w+|fever|signs|temp\w*|chest|severe|shortness)|with (?:any|worsening))\b|\bfor ?:$/i;
/** Clinicians' shorthand names the signs straight after "for": "Return to ED for SOB". */
const COME_BACK_FOR = /\b(?:(?:ed|er|emergency(?: room| department)?|911) (?:for|with)|rtc if)\b/i;
const ABOUT_QUESTIONS = /\bquestions\b/i;
const NEW_INSTRUCTION =
  /^(?:do not|don.t|take|avoid|keep|follow|schedule|make|resume|continue|you may|no (?:heavy|driving|lifting))\b/i;
const EMPTY = /^(?:none\b|no (?:known|information|reason)|n\/a|as follows|see (?:above|below|history))/i;

const OF_THE_PAST: Section[] = ['background', 'allergies', 'admission', 'procedures', 'hospitalMedicines'];

export interface Aftercare {
  followUps: Statement[];
  warningSigns: Statement[];
  instructions: Statement[];
}

export const saysSomething = ({ text }: Statement): boolean => !EMPTY.test(text);

function isWarning({ text }: Statement): boolean {
  if (COME_BACK_FOR.test(text) && /^(?:please )?(?:return|go|come|call)\b|\brtc\b/i.test(text)) return true;
  if (!GET_HELP.test(text) || ABOUT_QUESTIONS.test(text)) return false;
  return CIRCUMSTANCE.test(text) || (text.endsWith(':') && !FOLLOW_UP.test(text));
}

/** Sorts what the paper says about the time after the stay. A line that ends in a colon takes the list under it. */
export function readAftercare(statements: readonly Statement[]): Aftercare {
  const aftercare: Aftercare = { followUps: [], warningSigns: [], instructions: [] };
  let leadIn: { section: Section; list: Statement[] } | undefined;

  for (const statement of statements.filter(saysSomething)) {
    const { text, section, names } = statement;
    if (leadIn && (leadIn.section !== section || NEW_INSTRUCTION.test(text) || FOLLOW_UP.test(text)))
      leadIn = undefined;
    if (OF_THE_PAST.includes(section)) continue;
    const lists: Statement[][] = [];
    if (isWarning(statement) || (section === 'warnings' && !FOLLOW_UP.test(text)))
      lists.push(aftercare.warningSigns);
    if (FOLLOW_UP.test(text) || (section === 'followUps' && lists.length === 0 && !leadIn))
      lists.push(aftercare.followUps);
    if (lists.length === 0 && leadIn) lists.push(leadIn.list);
    if (lists.length === 0 && names.length === 0 && section === 'instructions')
      lists.push(aftercare.instructions);
    for (const list of lists) list.push(statement);
    if (text.endsWith(':') && lists[0]) leadIn = { section, list: lists[0] };
  }
  return aftercare;
}
