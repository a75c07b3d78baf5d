import { TONES, type Tone } from './evidence';

const CROSS_REFERENCE = /\[ ?see [^\]]{0,300}\]|\( ?see [^)]{0,200}\)|\bsee (?:also )?contraindications/g;

/** A statement as the patterns here read it: in lower case, and without "[see Contraindications]". */
export const forJudging = (words: string): string =>
  words.toLowerCase().replace(CROSS_REFERENCE, (reference) => ' '.repeat(reference.length));

const CONTRAINDICATED =
  /(?<!not |not a |unless |otherwise )\bcontraindicated|\bmust not be (used|given|taken|(co-?)?administered)/;
const AVOID =
  /(?<!to |cannot be |can't be )\bavoid(ed)?\b|\bnot (generally |usually )?(recommended|advised|advisable)|\b(should|must) (generally |ordinarily )?(not|never) (ordinarily )?(be )?(use|take|give|receive|(co-?)?administer|combine|start|initiate|prescribe)|\bdo not (use|take|give|(co-?)?administer|start|initiate|combine|drink)|\b(advise|instruct|warn|recommend)\w* (\w+ ){0,4}(to avoid|not to|against)/;
export const ADVICE =
  /\b(monitor|caution|careful|adjust|titrat|consider\b|separate|observe|closely|do not exceed|limit\b|ask a (doctor|health)|hours? (before|after|apart)|(reduc|lower|decreas|increas)\w* (the |in |of )?([\w-]+ ){0,2}dos|dos(e|age) (reduction|modification|increase|should)|discontinu)/;
export const EFFECT =
  /\b(increas|decreas|reduc|rais|elevat|enhanc|potentiat|prolong|diminish|impair|interfer|antagoni[sz]e|blunt|attenuat|exacerbat|worsen|precipitat|aggravat|additive|risk|toxicit|fatal|death|harm|(may|can|could) (cause|result|lead|produce|occur|mask|alter|affect)|been (reported|associated)|higher|lower)|[↑↓]/;

const REASSURING = new RegExp(
  [
    '\\b(no|not|without|neither|nor) (\\w+ ){0,4}(clinically|clinical) (\\w+ )?(significan|relevan|meaningful|importan)',
    '\\bno (\\w+ ){0,3}(effects?|changes?|interactions?|differences?|impact|influence|alterations?|increase|evidence)\\b',
    '\\b(did|does|do|was|were|is|are|will|would|has|have|should) not (\\w+ly |appear to |seem to |been shown to |been |be |found to |expected to |likely to |known to )?(affect|alter|chang|influenc|interfer|interact|modif|potentiat|increas|inhibit|induc|impact|result in|have an?y? |show|reveal|prolong|impair|enhanc|displac|associated)(?!e the dos)',
    '\\bno (\\w+ ){0,2}(dos(e|age|ing) )?(adjustments?|modifications?)\\b',
    '\\badjustments? (\\w+ ){0,6}(is|are) not (\\w+ )?(necessary|needed|required|recommended|warranted)',
    '\\bnot (require|necessitate|warrant|need) (\\w+ ){0,3}(adjust|modif)',
    '\\bwithout (\\w+ ){0,2}(adjustment|evidence of|affecting|interaction)',
    '\\b(unlikely|unaffected|unchanged|not expected|not anticipated|little or no|well tolerated|negligible|minimal(ly)? (effect|affect|impact))',
    '\\b(can|may) be (safely |given |used |taken |(co-?)?administered ){1,2}(with|concomitantly|together|concurrently)',
    '\\b(is|are) (not|neither) an? (\\w+ ){0,2}(substrate|inhibitor|inducer)',
  ].join('|'),
);
const TURN = /\b(however|but|although|whereas|nevertheless|while)\b|;/g;

/** Whether the clause that holds this place says that nothing happens, and the sentence adds no advice. */
export function reassures(words: string, at = 0): boolean {
  if (!REASSURING.test(words)) return false;
  const turns = [...words.matchAll(TURN)].map((turn) => turn.index);
  const clause = words.slice(
    turns.filter((turn) => turn <= at).at(-1) ?? 0,
    turns.find((turn) => turn > at),
  );
  const warns = (part: string) =>
    !REASSURING.test(part) && (ADVICE.test(part) || AVOID.test(part) || CONTRAINDICATED.test(part));
  if (!REASSURING.test(clause)) return !EFFECT.test(clause) && !warns(clause);
  return !turns.some(
    (turn, index) =>
      turn > at &&
      /^(however|but|never)/.test(words.slice(turn)) &&
      warns(words.slice(turn, turns[index + 1])),
  );
}

export function toneOf(words: string): Tone {
  if (CONTRAINDICATED.test(words)) return 'contraindicated';
  if (AVOID.test(words)) return 'avoid';
  return ADVICE.test(words) || EFFECT.test(words) ? 'caution' : 'mention';
}

export const strongerTone = (a: Tone, b: Tone): Tone => (TONES.indexOf(a) <= TONES.indexOf(b) ? a : b);
