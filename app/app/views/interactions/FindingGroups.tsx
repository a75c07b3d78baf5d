import type { CheckResult, Finding } from '@medq/core';
import type { Severity } from '@medq/knowledge';
import { useState } from 'react';
import { Button } from '@/app/components/buttons/Button';
import { FindingList } from '@/app/components/findings/FindingCard';
import { SEVERITIES } from '@/app/components/findings/severity';
import { Section } from '@/app/components/layout/Section';
import { Text } from '@/app/components/text/Text';
import { useAskPharmacist } from '@/app/hooks/useAskPharmacist';
import { InteractionMap } from './InteractionMap';

/** Beyond this many, even serious findings start folded, so that all of them can be taken in. */
const MOST_UNFOLDED = 2;

function Group({ title, meaning, findings }: { title: string; meaning: string; findings: Finding[] }) {
  const askPharmacist = useAskPharmacist();
  if (findings.length === 0) return null;
  return (
    <Section title={`${title} (${findings.length})`}>
      <Text variant="caption" tone="muted" className="-mt-2">
        {meaning}
      </Text>
      <FindingList
        findings={findings}
        brief={findings.length > MOST_UNFOLDED}
        onAskPharmacist={askPharmacist}
      />
    </Section>
  );
}

/** Kept quiet: one line, unless something in it is major. */
function FoodGroup({ findings }: { findings: Finding[] }) {
  const askPharmacist = useAskPharmacist();
  const [isOpen, setOpen] = useState(false);
  if (findings.length === 0) return null;
  const shown = findings.filter(({ severity }) => isOpen || severity === 'major');
  const foods = [...new Set(findings.flatMap(({ concerns = [] }) => concerns))];
  return (
    <Section title={`Food and alcohol (${findings.length})`}>
      <Text variant="caption" tone="muted" className="-mt-2">
        Notes on {foods.join(', ')}.
      </Text>
      <FindingList findings={shown} onAskPharmacist={askPharmacist} />
      {shown.length < findings.length && (
        <Button label="Show the food notes" variant="outline" small onPress={() => setOpen(true)} />
      )}
    </Section>
  );
}

export function FindingGroups({ result }: { result: CheckResult }) {
  const { findings } = result;
  const ofKind = (kind: Finding['kind']) => findings.filter((finding) => finding.kind === kind);
  const others = findings.filter(({ kind }) => kind !== 'allergy' && kind !== 'food');
  const groupOf = (severity: Severity) => (
    <Group
      title={SEVERITIES[severity].word}
      meaning={SEVERITIES[severity].meaning}
      findings={others.filter((finding) => finding.severity === severity)}
    />
  );
  return (
    <>
      <Group
        title="Allergies"
        meaning="These match, or are related to, a recorded allergy."
        findings={ofKind('allergy')}
      />
      {groupOf('major')}
      {/* With a long list the map fills a screen, which must not stand before what is urgent. */}
      <InteractionMap result={result} />
      {groupOf('moderate')}
      {groupOf('minor')}
      <FoodGroup findings={ofKind('food')} />
    </>
  );
}
