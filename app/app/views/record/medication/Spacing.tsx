import type { SpacingRule } from '@medq/core';
import { Fact } from '@/app/components/text/Fact';
import { countOf } from '@/app/wording';

export function Spacing({ rules }: { rules: readonly SpacingRule[] }) {
  const lines = rules.map(({ hours, from }) => `${countOf(hours, 'hour')} from ${from}`);
  return lines.length > 0 && <Fact label="Keep it apart">{lines.join('\n')}</Fact>;
}
