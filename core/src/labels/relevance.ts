import { ADVICE, toneOf } from './tone';
import type { TermKind } from './vocabulary';

/** A name in its sentence, all in lower case. For a list item, `before` starts with the list's lead-in. */
export interface Naming {
  kind: TermKind;
  section: string;
  before: string;
  name: string;
  after: string;
  /** It is the label's own ingredient, or one of that ingredient's classes. */
  isOwn: boolean;
  /** It stands in a table's row, or under a heading, that is about interactions. */
  inInteractions: boolean;
}

const COMBINING =
  /\b(concomitant|concurrent|co-?administ|co-?prescri|co-?medic|simultaneous|combin(ation|ed|ing)|together|interact|in conjunction|at the same time|added to|addition of|within \d+ (days|weeks|hours)|(use|used|using|take|taken|taking|given?|administered|administration)( [\w-]+){0,3} with\b)/;
const TAKING =
  /\b(taking|take|takes|receiving|receive|using|(patients|those|are|while) on|maintained on|being treated with|(drugs|medications|medicines|agents|products) (that|which|known|such|associated|with)|avoid)\b[^.;]{0,160}$/;
const OTHER = /\b(other|another|additional|more than one|second)\b[^.;]{0,70}$/;
const LIKE_OTHERS =
  /\b(as with|like|similar to|as for|in common with|(reported|observed|seen|occurred|associated)( \w+){0,4} with) (all |some |many |most )?other\b[^.;]{0,50}$/;
const ALLERGY = /hypersensitiv|allerg|cross-?(sensitiv|react)|anaphyla|sensitivity to/;
const COMPARISON =
  /\b(compared (to|with)|comparison (to|with)|versus|vs\.?|than( with| for| in)?|similar to|relative to|as with|unlike|instead of|equivalent to|(switch|convert|conver|transferr?|chang|transition)\w* (\w+ ){0,2}(from|to)|randomi[sz]ed to|related to|(such as|including|e\.g\.,?) non-?\w+)( [\w/.-]+){0,3} $/;
const TRIAL_ARM =
  /^[- ](treated|arm|group|controlled|naive|naïve|resistant|refractory|experienced|equivalent)/;
const TRIAL = /\d ?%|\bplacebo\b|\b(trials?|study|studies)\b|\bn ?= ?\d/;
const TREATMENT =
  /\b(premedicat\w*|pre-?treat\w*|prophyla\w+|antidote|revers(e|ed|al)|manage(d|ment)?|responds?|responded|resolved?|resuscitat\w+|supportive|rescue|(may|often|usually|sometimes) require|requir(ed|ing)|treat|(be|were|was) treated|(consider|initiate|institute|administer|start|give|prescribe)(?! [\w-]+ (with|at least)))\b[^.;]{0,70}$/;
const TREATMENT_AFTER =
  /^[^.;]{0,50}\b((should|may|must|can) be (\w+ )?(available|considered|instituted|useful|helpful|indicated|used to)|to (treat|reverse|prevent|manage|control)|for (the )?(emergency )?(treatment|prophylaxis))/;
const BODY_SUBSTANCE =
  /^(potassium|calcium|magnesium|sodium|glucose|dextrose|insulin|iron|zinc|phosph\w+|testosterone|estrogens?|estradiol|progesterone|androgens?|(nor)?epinephrine|dopamine|histamine|catecholamines?|thyroid( hormones?)?|thyroxine|folate|folic acid|vitamin \w+|albumin|oxygen|urea|creatine|copper|glucagon|vasopressin|adenosine|melatonin|growth hormone|nitric oxide|acetylcholine|bicarbonate|selenium|carnitine|glutathione|prostacyclin|interferon|corticotropin)$/;
const AS_MEASURE_BEFORE =
  /\b(serum|plasma|blood|urinary|urine|endogenous|circulating|dietary|total|free|fasting|low|elevated|(levels?|concentrations?|loss|excretion|secretion|release|reuptake|deficiency|retention|metabolism|synthesis) of) (\w+,? (and |or )?)?$/;
const AS_MEASURE_AFTER =
  /^[- ](\w+ )?(levels?|concentrations?|excretion|secretion|release|reuptake|deficiency|resistance|sensitivity|loss|retention|balance|metabolism|receptors?|channels?|stores|function|sparing|depleting|wasting|lowering|control|tolerance|values?|tests?|homeostasis|production)\b/;
const AS_PRODUCT =
  /^[- ,]*(\w+ )?(supplement|containing|salts?|preparations?|products?|therapy)|^[^.;]{0,40}\b(supplements|antacids)/;
const SELF_DESCRIPTION =
  /\b(is|are|as|being) (also )?(an?|both an?|primarily|mainly|extensively|predominantly) (\w+[ -]){0,3}$|\b(is|are) $|, an? (\w+ ){0,2}$/;
const NOT_IN_PEOPLE = /\b(in vitro|rats?|mice|rabbits?|dogs?|monkeys?|animals?)\b/;
const NOT_KNOWN =
  /\b(not|never) been (\w+ly )?(studied|evaluated|established|investigated|determined|conducted|assessed)|\bno (\w+ ){0,3}(data|studies|information|experience)\b|\b(is|are) (unknown|not known)/;
const LABORATORY =
  /\b(false(ly)?[- ](positive|negative|elevat\w+)|assays?|urine (drug )?(screen|test)|screening tests?|(in)?compatib\w+|same (syringe|line|iv))/;
const EXCEPTED =
  /\b(except|other than|excluding|without|not (taking|receiving|on)|absence of)( [\w-]+){0,2} $/;
const DRUGS = /\b(drugs?|agents?|medications?|medicines?|products?|therap(y|ies)|treatments?|substances?)\b/;
/** Property words that name an effect ("myopathy") rather than the drugs that have it ("CYP3A inhibitor"). */
const NAMES_DRUGS =
  /inhibit|induc|substrate|metaboli[sz]ed|drug|agent|ants?$|ics?$|ives?$|ists?$|ers?$|ors?$|ing$|cation|supplement|vitamin/;

const LISTS_DRUGS = ['contraindications', 'do_not_use', 'ask_doctor_or_pharmacist'];

/** Whether the sentence warns about taking the label's drug together with the drug, class or property named. */
export function isAboutCombining({
  kind,
  section,
  before,
  name,
  after,
  isOwn,
  inInteractions,
}: Naming): boolean {
  const words = before + name + after;
  const near = before.slice(-200);
  const combines = COMBINING.test(words);
  const advises = ADVICE.test(words) || !['mention', 'caution'].includes(toneOf(words));

  if (COMPARISON.test(near) || TRIAL_ARM.test(after) || EXCEPTED.test(near) || LIKE_OTHERS.test(near))
    return false;
  if (ALLERGY.test(words) && (!combines || ALLERGY.test(near.slice(-60)))) return false;
  if (LABORATORY.test(words) || (!advises && (NOT_IN_PEOPLE.test(words) || NOT_KNOWN.test(words))))
    return false;
  if (BODY_SUBSTANCE.test(name) && !AS_PRODUCT.test(after)) {
    if (AS_MEASURE_BEFORE.test(near) || AS_MEASURE_AFTER.test(after) || !(combines || inInteractions))
      return false;
  }
  if (isOwn && !OTHER.test(near)) return false;
  if (kind === 'property') {
    if (SELF_DESCRIPTION.test(near) && !(combines && /, an? (\w+ ){0,2}$/.test(near))) return false;
    if (!NAMES_DRUGS.test(name) && !(DRUGS.test(words) && (combines || inInteractions || OTHER.test(near))))
      return false;
  }
  if (inInteractions) return true;
  if (LISTS_DRUGS.includes(section)) return combines || TAKING.test(near) || words.length < 120;

  const isTreatment = TREATMENT.test(near) || TREATMENT_AFTER.test(after);
  if (isTreatment && !COMBINING.test(near.slice(-60))) return false;
  if (TRIAL.test(words) && !advises) return false;
  return combines || TAKING.test(near);
}

const HAVING =
  /\b((patients?|people|persons?|individuals?|those|women|men|adults?|children|subjects?|infants?|anyone)( [\w-]+){0,3} (with|who (have|are|had)|having|suffering from)|history of|pre-?existing|underlying|(presence|setting) of|if you( have| are| had)?|you have|known or suspected|risk factors?( \w+){0,4} (include|such as|are))\b[^.;]{0,170}$/;
const RESULT =
  /\b(may|can|could|risk of|risk for|causes?|caused|develop\w*|result\w*|lead\w*|reported|occur\w*|signs?|symptoms?|monitor\w*|because|due to|experienc\w+)\b/;
const HAVING_OR_LIST = /\b(with|have|had|having|history of|existing|underlying|include|such as)\b/g;
const MOTHERHOOD = /pregnan|breast|nursing|lactat/;
const LISTS_CONDITIONS = ['contraindications', 'do_not_use', 'ask_doctor'];

/** Whether the sentence is about people who already have the condition, rather than about getting it from the drug. */
export function isAboutHaving({ section, before, name, after }: Naming): boolean {
  const near = before.slice(-220);
  if (EXCEPTED.test(near)) return false;
  if (MOTHERHOOD.test(name) && !name.includes('cancer')) {
    const words = before + name + after;
    return (
      !NOT_IN_PEOPLE.test(words.slice(0, 60)) &&
      !/registry|background risk|pregnancy test|outcomes in/.test(words)
    );
  }
  const lastCue = [...near.matchAll(HAVING_OR_LIST)].at(-1)?.index ?? 0;
  const sinceCue = near.slice(lastCue);
  if (RESULT.test(sinceCue) || ALLERGY.test(sinceCue)) return false;
  if (LISTS_CONDITIONS.includes(section)) return true;
  if (/^ (patients|subjects)\b/.test(after)) return true;
  const words = before + name + after;
  return HAVING.test(near) && !(TRIAL.test(words) && !ADVICE.test(words));
}

/** Whether the sentence warns people who are allergic to the inactive ingredient named. */
export const warnsOfAllergen = ({ before, after }: Naming): boolean =>
  /hypersensitiv|allerg|anaphyla|\bsensitiv/.test(before + after) &&
  !/^[- ]free/.test(after) &&
  !/\b(not (made with|contain)|contains no|free of|without)\b[^.;]{0,40}$/.test(before);
