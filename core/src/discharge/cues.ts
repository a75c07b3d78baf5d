/** What the words around a medicine's name say to do with it. */
export type Cue = 'start' | 'change' | 'continue' | 'stop' | 'hold' | 'allergy' | 'given' | 'aside' | 'doubt';

const words = (pattern: string) => new RegExp(`\\b(?:${pattern})(?![a-z])`, 'gi');
const NOT = "(?:do not|don['’]t|never|should not|must not|not to|not)";

/** Before the name. Of several, the one that ends nearest to it counts, and then the first listed. */
const BEFORE: [Cue, RegExp][] = [
  [
    'allergy',
    words(
      'allerg(?:y|ies|ic)(?: reaction)?(?: to)?|intoleran(?:t|ce) (?:of|to)|reaction to|anaphylaxis (?:to|with)',
    ),
  ],
  [
    'continue',
    words(`${NOT} (?:stop|discontinue|skip|miss|hold|change)(?: taking)?|no changes?(?: (?:was|were) made)?`),
  ],
  [
    'aside',
    words(
      `${NOT} (?:take more than|exceed|combine|mix)|(?:sensitive|resistant) to|while (?:on|taking)|contains?|containing|(?:interacts?|interaction) with|because of|due to|apart from|(?:before|after) (?:taking|your)|hours? (?:before|after)`,
    ),
  ],
  ['hold', words(`${NOT} (?:restart|resume)|hold(?:ing)?|held|pause|withhold|temporarily stop`)],
  [
    'stop',
    words(
      `${NOT} (?:take|use|continue|start|give|be taking|be using)|stop(?:ped)?|discontinued?|d/c(?:['’]?d)?|avoid|(?:no longer|${NOT}) need(?: to (?:take|use))?|no longer (?:take|taking|use|needs)|not taking|no more|quit|cease|instead of|rather than|in (?:place|lieu) of|replaces?|replacing|(?:switch|chang|transition)(?:e|ed|ing)?(?: (?:you|him|her|over))? from|(?:taken|took you|come|stay) off`,
    ),
  ],
  [
    'doubt',
    words(
      '(?:consider(?:ing)?|may need to|might|whether to)(?: (?:start|add|stopp?|restart|increas)(?:e|ing)?)?|(?:may|could|plan to|plans to) (?:start|add|stop|restart|increase|decrease|change)|except(?: for)?|other than|with the exception of|may need|possibly|discuss|ask (?:\\w+ ){0,3}(?:about|before|whether)|whether',
    ),
  ],
  ['given', words('received|treated with|(?:was|were) given|completed|finished')],
  [
    'start',
    words(
      'start(?:ed|ing)?(?: on)?|begin|began|new|add(?:ed)?|prescribed|(?:prescriptions?|scripts?|rx)(?: [a-z]+){0,4} for|(?:switched|changed|transitioned)(?: over)? to|replaced (?:by|with)',
    ),
  ],
  [
    'change',
    words(
      '(?:increase|decrease|reduce|change|double|halve)d?|lower(?:ed)?|raised?|adjust(?:ed)?|cut|take (?:more|less|half) of|(?:taper|wean) off',
    ),
  ],
  ['continue', words('continued?|cont|resume|restart|keep taking|remain on|stay on')],
];

const WAS = '(?:(?:was|were|is|are|has been|have been|will be|should be|to be|being|dose|now) )*';
/** A status column whose rule the scan lost: "lisinopril 10 mg daily STOP". "5 days then stop" is a course. */
const BARE_STATUS = ' (?<!\\b(?:then|and|to|not|until|or|when|if) )(?=(?:[a-z]+|do not take)\\.?(?: \\||$))';
/** Straight after the name, or set apart at the end of its entry: "warfarin was held", "aspirin 81 mg daily - STOP". */
const after = (pattern: string) =>
  new RegExp(
    `(?:^[ ,]*|[-–—:(|;,.] ?|\\b(?:was|were|been|be|is) |${BARE_STATUS})${WAS}(?:${pattern})(?![a-z])`,
    'i',
  );
/** "Stop" with an object of its own ("stop smoking") is about that. */
const NO_OBJECT =
  '(?= ?(?:$|[^a-z\\d :]|: ?[a-z]|(?:taking )?(?:it|this)\\b|taking\\W*$|(?:until|till|for|due|because|by|per|as|at|during|while|now|and|since|given|today)\\b))';
const AFTER: [Cue, RegExp][] = [
  ['allergy', /^[ (:-]*allerg/i],
  [
    'continue',
    after(
      `${NOT} (?:stop|skip|miss|stopped|discontinued|changed)|(?:resume|restart) (?:now|today|at home)|(?<!not (?:be |been )?)(?:resumed|restarted)`,
    ),
  ],
  [
    'hold',
    after(
      `(?:with)?held|on hold|paused|suspended|(?:hold|pause)${NO_OBJECT}|${NOT} (?:be )?(?:restart|resume)(?:e?d)?|(?:resume|restart) (?:on|in|after|when)`,
    ),
  ],
  [
    'stop',
    after(
      `(?:stop|discontinue|avoid)${NO_OBJECT}|(?:stopped|discontinued)(?! (?:after|when))|d/c['’]?d|${NOT} (?:take|use)(?= ?(?:$|[.)]|it\\b|this\\b|any ?more|until))|no longer (?:needed|required|taking)|${NOT} be (?:taken|used)(?= ?(?:$|[.)]|any ?more|until))|ceased|cancell?ed|withdrawn|(?:switched|changed) to(?= ?$)|replaced (?:by|with)`,
    ),
  ],
  ['given', after('given (?:in|during|once)|administered|completed|course complete')],
  [
    'change',
    /\b(?:(?<!\bto )(?:increased?|decreased?|reduced?)|changed|lowered|raised|doubled|halved|dose is now|new dose|dose change)\b|\((?:was|previously) |->|→/i,
  ],
  ['start', after('new|started(?! ?\\d| [a-z]{3,9} \\d)|start|added|prescribed')],
  ['continue', after('continued?|unchanged|no changes?|resumed?|home med(?:ication)?')],
];

/** "Stop it if a rash appears" and "hold for a pulse under 60" are not orders to stop now. */
const CONDITIONAL = /\b(?:if|unless|in case)\b|\bhold for (?!\d|a |one|two|three|now|the next)/i;
/** "Stop aspirin after 30 days" is neither an order to stop now nor one to go on for good. */
const LATER =
  /\b(?:(?:after|in) (?:\w+ ){1,2}(?:days?|weeks?|months?|years?|doses)|\w+ (?:hours|days?|weeks?) (?:before|prior)|when|once (?:the|your?))\b/i;
/** A form with boxes prints every choice, and a scan cannot be trusted to show which is ticked. */
const CHECKBOX = /[[(] ?[x✓✔]? ?[\])]|[☐☑☒□■○◉✗✘]/i;
const COMBINED = /^ ?(?:[a-z]+ )?(?:with|together|within|at the same time|on an empty|more than)\b/i;
const FOR_A_TIME =
  /\b(?:until|till|temporarily|for now|for (?:the next )?\w+ (?:days?|weeks?|hours)|(?:resume|restart))\b/i;

const RESUMES = /\b(?:resume|restart|until|stopped|discontinued)\b/i;
const OPENS_WITH_CONDITION = /^(?:if|unless|should you)\b/i;

const ends = (cue?: Cue) => cue === 'stop' || cue === 'hold';
const TAKE = /\b(?:take|use|give)\b/i;
/** All that may stand between "stop" and the name that it is about. */
const POINTS_AT_NAME =
  /^(?:.*\b(?:such as|including|like|e\.g))?(?:\W|taking|using|your|his|her|the|home|old|all|any|more|oral|of|or|for now)*$/i;
/** What the medicine is, ahead of its name: "stop your blood pressure medicine, lisinopril". */
const DESCRIPTION =
  /\b(?:your|the) (?:[a-z]+ ){0,2}(?:medicines?|medications?|pills?|antibiotic|thinner)\W*$/i;
const SWAP = /\b(?:switch|replac|chang)/i;

/** Whether the words before a name only list it, as "and" or a bullet does. */
export const onlyLists = (before: string): boolean => before.length < 80 && POINTS_AT_NAME.test(before);

function cueBefore(before: string): Cue | undefined {
  let nearest: { cue: Cue; end: number } | undefined;
  for (const [cue, pattern] of BEFORE) {
    const last = [...before.matchAll(pattern)].at(-1);
    const end = last ? last.index + last[0].length : -1;
    if (end > (nearest?.end ?? -1)) nearest = { cue, end };
  }
  if (!nearest || !ends(nearest.cue)) return nearest?.cue;
  // "Stop smoking and take varenicline", "avoid grapefruit with simvastatin".
  const between = before.slice(nearest.end).replace(DESCRIPTION, '');
  return onlyLists(between) ? nearest.cue : TAKE.test(between) ? undefined : 'aside';
}

/** What the previous name's cue means for this one. A stop passes along a bare list and no further. */
function passedOn(inherited: Cue | undefined, before: string, sentence: string): Cue | undefined {
  if (TAKE.test(before)) return undefined;
  if (inherited === 'stop' && SWAP.test(sentence) && /\b(?:to|with|by) $/i.test(before)) return 'start';
  if (onlyLists(before) || inherited === 'start' || inherited === 'continue') return inherited;
  if (/\b(?:discharged|home)\b/i.test(before)) return undefined;
  return ends(inherited) ? 'aside' : inherited;
}

/**
 * `before` runs from the previous name or the start of the `sentence`, and `rest` to the next name or the end of the
 * entry. `inherited` is the `leading` cue of the previous name.
 */
export function cueOf(sentence: string, before: string, rest: string, inherited: Cue | undefined) {
  if (CHECKBOX.test(sentence)) return { cue: 'doubt', leading: 'doubt' } as const;
  const own = cueBefore(before);
  const leading = own ?? passedOn(inherited, before, sentence);
  const trailing = AFTER.find(([, pattern]) => pattern.test(rest));
  const trailingCounts = trailing && !(ends(trailing[0]) && CONDITIONAL.test(rest));
  let cue = trailingCounts && (!own || own === 'continue') ? trailing[0] : leading;

  if (ends(cue) && cue === leading) {
    if (CONDITIONAL.test(before) || CONDITIONAL.test(rest.split(/[.;]/)[0]!) || COMBINED.test(rest))
      cue = 'aside';
  }
  const [clause = ''] = rest.split(/[.;](?!\d)/);
  if (ends(cue) && own === cue && LATER.test(clause) && !RESUMES.test(clause)) cue = 'doubt';
  if ((cue === 'start' || cue === 'change') && OPENS_WITH_CONDITION.test(before)) cue = 'doubt';
  if (cue === 'stop' && FOR_A_TIME.test(`${before} ${rest}`)) cue = 'hold';
  // "Restart warfarin on Friday" means that it is not taken until then.
  if (
    cue === 'continue' &&
    /\b(?:resume|restart)\b/i.test(before) &&
    /\b(?:on \w+day|on \d|(?:in|after) [\w-]+ (?:hour|day|week)|tomorrow|when|once your)/i.test(rest)
  )
    cue = 'hold';
  return { cue, leading: cue === 'aside' ? cue : leading };
}

const ORDER =
  /^(?:please |you (?:should|may|can|must) )?(?:take|start|begin|stop|discontinue|hold|continue|resume|restart|increase|decrease|reduce|switch|use|do not|don.t|avoid|finish|keep|quit|cease|cut|double|lower|raise|taper)\b/i;

/** A sentence that tells the reader to do something. */
export const isOrder = (sentence: string): boolean => ORDER.test(sentence);
