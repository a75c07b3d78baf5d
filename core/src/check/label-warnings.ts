import type { Pack, Severity } from '@medq/knowledge';
import type { Mention, Tone } from '../labels/evidence';
import { quoteOf } from './cite';
import { classesIn } from './claims';
import type { Concern } from './concern';
import type { Medicine } from './medicines';

const READING: Record<Tone, { severity: Severity; title: string; verb: string }> = {
  contraindicated: {
    severity: 'major',
    title: 'The label says not to combine',
    verb: 'says not to take it with',
  },
  boxed: { severity: 'major', title: 'Named in a boxed warning', verb: 'has a boxed warning that names' },
  avoid: {
    severity: 'moderate',
    title: 'The label advises against it',
    verb: 'advises against taking it with',
  },
  caution: { severity: 'moderate', title: 'The label warns of it', verb: 'warns about taking it with' },
  mention: { severity: 'minor', title: 'Named in the label', verb: 'names, among its warnings,' },
};

const outranksRules = ({ tone }: Mention) => tone === 'contraindicated' || tone === 'boxed';

/** The gravest passage that is about taking the label's drug with this one. */
function gravest(mentions: readonly Mention[] | undefined): Mention | undefined {
  const warnings = mentions?.filter(({ aboutCombining }) => aboutCombining);
  return warnings?.find(outranksRules) ?? warnings?.[0];
}

/**
 * What one medicine's label says of another. Once a rule has spoken, only a contraindication or a boxed warning that
 * names the drug is added. A mention of its class alone is minor, since most of those do not apply to the member.
 */
export function labelConcerns(pack: Pack, subject: Medicine, other: Medicine, ruleSpoke: boolean): Concern[] {
  const { label } = subject;
  if (!label) return [];
  const concernFrom = (mention: Mention, named: string, severity: Severity): Concern => ({
    severity,
    title: READING[mention.tone].title,
    why: `The label for ${subject.name} ${READING[mention.tone].verb} ${named}.`,
    source: `The label for ${label.drug}`,
    citations: [quoteOf(label, mention)],
    fromLabel: true,
  });

  return other.parts.flatMap((part) => {
    if (subject.product.ingredients.includes(part.id)) return [];
    // A label that names ketoconazole does not mean the shampoo.
    const named = part.traits.has(part.id) ? gravest(label.mentions.get(part.id)) : undefined;
    if (named && (!ruleSpoke || outranksRules(named))) {
      return [concernFrom(named, part.phrase, READING[named.tone].severity)];
    }
    if (ruleSpoke) return [];
    for (const classId of classesIn(pack, part.traits)) {
      const mention = gravest(label.mentions.get(classId));
      if (!mention || mention.tone === 'mention' || mention.tone === 'caution') continue;
      const group = `${pack.classes[classId]!.name}, the group that ${part.phrase} belongs to`;
      return [{ ...concernFrom(mention, group, 'minor'), title: READING.mention.title }];
    }
    return [];
  });
}
