import { describeMinutes, type SpacingRule } from '@medq/core';
import { Fact } from '@/app/components/text/Fact';

export const describeSpacing = ({ hours, from }: SpacingRule) =>
  `${describeMinutes(hours * 60)} from ${from}`;

export function Spacing({ rules }: { rules: readonly SpacingRule[] }) {
  return rules.length > 0 && <Fact label="Keep it apart">{rules.map(describeSpacing).join('\n')}</Fact>;
}
