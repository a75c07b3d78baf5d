import type { LabelPlace } from '@medq/knowledge';
import type { Finding } from '../../contracts/check';
import { genericNameOf } from '../../names/describe-product';
import { capitalise } from '../../wording';
import { anyTerm, labelPattern } from '../patterns';
import { findQuotes } from '../quotes';
import { sameIngredients } from '../reading/medicines';
import { perLabel } from '../sources';
import type { Ailment, AskedMedicine, Reply, Setting } from '../types';
import { listedUseReply, noteNames } from './effect';
import { findingsReply } from './interaction';
import { fromNote, paragraphs, quoting, topicNamed, topicReply } from './topic';

const CAUTIONS: LabelPlace = {
  // prettier-ignore
  sections: [
    'contraindications', 'do_not_use', 'ask_doctor', 'boxed_warning', 'warnings_and_cautions', 'warnings', 'precautions',
    'use_in_specific_populations',
  ],
  prefer: [
    'patients with|history of|you have',
    'avoid|caution|contraindicated|not recommended|monitor|adjust',
  ],
};

const cautionQuotes = perLabel((label, pattern: string) =>
  findQuotes(
    label,
    { ...CAUTIONS, says: pattern },
    {
      also: (text) => /patients|history|you have|ask a doctor|^.{0,60}$/i.test(text),
      focus: labelPattern(pattern),
    },
  ),
);

function conditionReply(setting: Setting, medicine: AskedMedicine, ailment: Ailment): Reply | undefined {
  const { pack } = setting.knowledge;
  const { summary, imported } = setting.sourceOf(medicine);
  const condition = pack.conditions[ailment.conditionId ?? ''];
  const { cautions = [], topics } = summary?.summary ?? {};
  const note =
    cautions.find(({ about }) => about.includes(ailment.conditionId ?? '')) ??
    [topics?.whoShouldNot].find((one) => one && noteNames(pack, one, ailment));
  if (summary && note) return fromNote(summary, note);
  const quotes =
    imported && condition
      ? cautionQuotes(imported.label, anyTerm([...ailment.terms, ...(condition.labelWords ?? [])]))
      : [];
  return quoting(`On ${ailment.name}, the label for ${medicine.name} says:`, quotes);
}

const matters = ({ kind, severity }: Finding) =>
  kind !== 'food' && (severity !== 'minor' || kind === 'allergy');

/** "Can I take it?": what the check finds for this person, or else what the label says about who should not. */
export function suitabilityReply(setting: Setting, medicine: AskedMedicine): Reply | undefined {
  const { pack } = setting.knowledge;
  const { ailments } = setting.question;
  const whoShouldNot = topicReply(setting, topicNamed(pack, 'who should not'), medicine);
  const findings = setting.findingsOf(medicine).filter(matters);
  if (findings.length > 0) {
    const isAllergy = findings[0]!.kind === 'allergy';
    const aboutAllergy =
      whoShouldNot?.citations.filter(({ excerpt }) => /allerg|hypersensitiv/i.test(excerpt)) ?? [];
    const [worst, ...rest] = findings as [Finding, ...Finding[]];
    const cited = isAllergy && worst.citations.length === 0 ? { ...worst, citations: aboutAllergy } : worst;
    const reply = findingsReply(setting, [cited, ...rest], medicine);
    return reply && { ...reply, told: findings.slice(0, reply.told?.length), tool: undefined };
  }
  if (ailments.length === 0) return whoShouldNot;
  const replies = ailments.map(
    (one) => listedUseReply(setting, medicine, one) ?? conditionReply(setting, medicine, one),
  );
  if (!replies.every((reply) => reply !== undefined)) return undefined;
  return {
    text: paragraphs(...new Set(replies.map(({ text }) => text))),
    citations: replies.flatMap(({ citations }) => citations),
    confidence: Math.min(...replies.map(({ confidence }) => confidence)),
  };
}

/** Whether two names are the same medicine. How two different ones compare is for a pharmacist. */
export function samenessReply(setting: Setting, [first, second]: AskedMedicine[]): Reply | undefined {
  if (!first || !second || !sameIngredients(first.product, second.product)) return undefined;
  const uses = topicReply(setting, topicNamed(setting.knowledge.pack, 'uses'), first);
  const opening = `${capitalise(first.name)} and ${second.name} have the same active ingredient: ${genericNameOf(first.product)}. Strengths, forms and directions can differ. Do not take both.`;
  return uses && { ...uses, text: paragraphs(opening, uses.text) };
}
