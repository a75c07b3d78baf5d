import type { Finding } from '@medq/core';
import { Section } from '../layout/Section';
import { Text } from '../text/Text';
import { FindingList } from './FindingCard';

interface AddedFindingsProps {
  findings: readonly Finding[];
  /** The new entries or the ones they were compared with were not all checked, so finding nothing means little. */
  hasGaps: boolean;
}

/** What saving would add to this person's findings. */
export function AddedFindings({ findings, hasGaps }: AddedFindingsProps) {
  return (
    <Section title="What this would add">
      <FindingList findings={findings} brief />
      {findings.length === 0 && (
        <Text tone="muted">
          Our rules found nothing new{hasGaps ? ' among what could be checked' : ''}. That is not an
          all-clear: after saving, the interaction check also searches the official labels.
        </Text>
      )}
    </Section>
  );
}
