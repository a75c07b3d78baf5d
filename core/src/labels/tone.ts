import { TONES, type Tone } from './evidence';

const CROSS_REFERENCE = /\[ ?see [^\]]{0,300}\]|\( ?see [^)]{0,200}\)|\bsee (?:also )?contraindications/g;

const CONTRAINDICATED =
  /contraindicated(?<!(?:not|not a|unless|otherwise) contraindicated)|must not be (used|given|taken|(co-?)?administered)/;
const AVOID =
  /avoid(ed)?\b(?<!(?:to|cannot be|can't be) avoid(?:ed)?)|not (generally |usually )?(recommended|advised|advisable)|(should|must) (generally |ordinarily )?(not|never) (ordinarily )?(be )?(use|take|give|receive|(co-?)?administer|combine|start|initiate|prescribe)|do not (use|take|give|(co-?)?administer|start|initiate|combine|drink)|(advise|instruct|warn|recommend)\w* (\w+ ){0,4}(to avoid|not to (take|use|drink|consume)|against)/;
const ADVICE =
  /\b(monitor|caut|careful|adjust|titrat|consider\b|separate|observe\b|closely|do not exceed|limit\b|ask a (doctor|health)|hours? (before|after|apart|prior)|(reduc|lower|decreas|increas)\w* (the |in |of )?([\w-]+ ){0,2}dos|dos(e|age) (reduction|modification|increase|should)|discontinue)/;
const EFFECT =
  /\b(increas|decreas|reduc|rais|elevat|enhanc|potentiat|prolong|diminish|impair(?!ment)|interfer|antagoni[sz]e|blunt|attenuat|exacerbat|worsen|precipitat|aggravat|additive|risk|toxicit|fatal|death|harm|(may|can|could) (cause|result|lead|produce|occur|mask|alter|affect|add)|been (reported|associated)|higher|lower|doubl)|[↑↓]/;

const NEGATION = /\b(no|not|without|neither|nor|un[a-z]{6,8}|well|negligible|minimal(ly)?|(can|may) be)\b/;
const REASSURING = new RegExp(
  [
    '\\b(no|not|without|neither|nor) (\\w+ ){0,4}(clinically|clinical) (\\w+ )?(significan|relevan|meaningful|importan)',
    '\\bno (\\w+ ){0,3}(effects?|changes?|interactions?|differences?|impact|influence|alterations?|increase|evidence)\\b',
    '\\b(did|does|do|was|were|is|are|will|would|has|have|should) not (\\w+ly |appear to |seem to |been shown to |been |be |found to |expected to |likely to |known to )?(affect|alter|chang|influenc|interfer|interact|modif|potentiat|increas|inhibit|induc|impact|result in|have an?y? |show|reveal|prolong|impair|enhanc|displac|associated|reported)(?!e the dos)',
    '\\bno (\\w+ ){0,3}(adjustments?|modifications?)\\b',
    '\\badjustments? (\\w+ ){0,7}not (\\w+ )?(necessary|needed|required|recommended|warranted)',
    '\\bnot (require|necessitate|warrant|need) (\\w+ ){0,3}(adjust|modif)',
    '\\bwithout (\\w+ ){0,2}(adjustment|evidence of|affecting|altering|interaction)',
    '\\b(unlikely|unaffected|unchanged|not expected|not anticipated|little or no|well tolerated|negligible|minimal(ly)? (effect|affect|impact))',
    '\\b(can|may) be (safely |given |used |taken |(co-?)?administered ){1,2}(with(?! caution)|concomitantly|together|concurrently)',
    '\\b(is|are) (not|neither) an? (\\w+ ){0,2}(substrate|inhibitor|inducer)',
  ].join('|'),
);
const TURN = /\b(however|but|although|whereas|nevertheless|while)\b|;/g;
const CONCLUSION = /\b(auc|exposure|extent|clinical\w*|adjust\w*)\b/;
const GRAVE = /\b(risk|toxicit|fatal|death|serious|severe|fold)/;
/** Changes of a quarter or less are within what regulators count as the same exposure. */
const SLIGHT_PERCENT = 25;

/** Some words of a label, in lower case and without "[see Contraindications]". Each question is answered once. */
export class Wording {
  readonly words: string;
  private readonly answers = new Map<RegExp, boolean>();

  constructor(written: string) {
    const words = written.replaceAll('İ', 'I').toLowerCase();
    this.words = words.includes('see ')
      ? words.replace(CROSS_REFERENCE, (found) => ' '.repeat(found.length))
      : words;
  }

  has(pattern: RegExp): boolean {
    let answer = this.answers.get(pattern);
    if (answer === undefined) this.answers.set(pattern, (answer = pattern.test(this.words)));
    return answer;
  }

  get statesEffect(): boolean {
    return this.has(EFFECT);
  }

  get advises(): boolean {
    return this.has(ADVICE) || this.has(AVOID) || this.has(CONTRAINDICATED);
  }

  get tone(): Tone {
    if (this.has(CONTRAINDICATED)) return 'contraindicated';
    if (this.has(AVOID)) return 'avoid';
    return this.has(ADVICE) || (this.statesEffect && !this.isSlight) ? 'caution' : 'mention';
  }

  /** Whether the clause that holds this place says that nothing happens, or the sentence ends by saying so. */
  reassures(at = 0): boolean {
    if (!this.has(NEGATION) || !this.has(REASSURING)) return false;
    const starts = [0, ...[...this.words.matchAll(TURN)].map((turn) => turn.index)];
    const clauses = starts.map((start, index) => new Wording(this.words.slice(start, starts[index + 1])));
    const position = starts.filter((start) => start <= at).length - 1;
    const [own, ...later] = clauses.slice(position);
    const warns = (clause: Wording) => !clause.has(REASSURING) && clause.advises;
    if (own!.has(REASSURING))
      return !later.some((clause) => /^(however|but|never)/.test(clause.words) && warns(clause));
    if (clauses.some(warns)) return false;
    return !own!.statesEffect || later.some((clause) => clause.has(REASSURING) && clause.has(CONCLUSION));
  }

  private get isSlight(): boolean {
    if (
      !this.words.includes('%') ||
      this.has(GRAVE) ||
      !this.has(/\b(auc|c ?max|exposure|concentrations?|clearance)\b/)
    )
      return false;
    return [...this.words.matchAll(/([\d.]{1,6}) ?%/g)].every(
      ([, percent]) => Number(percent) <= SLIGHT_PERCENT,
    );
  }
}

export const strongerTone = (a: Tone, b: Tone): Tone => (TONES.indexOf(a) <= TONES.indexOf(b) ? a : b);
