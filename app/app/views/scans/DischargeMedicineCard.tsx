import { checkDischargeMedication, type DischargeMedication, listOf, type ProfileRecord } from '@medq/core';
import { useMemo, useState } from 'react';
import { Check } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Wrap } from '@/app/components/buttons/Chip';
import { Card, Rail } from '@/app/components/cards/Card';
import { Notice } from '@/app/components/feedback/Notice';
import { pillOf } from '@/app/components/findings/severity';
import { Sheet } from '@/app/components/layout/Sheet';
import { Pill } from '@/app/components/text/Pill';
import { Text } from '@/app/components/text/Text';
import { useKnowledge } from '@/data/knowledge';
import { ACTION_LABELS, actionNow, type DischargeAction } from './discharge-change';
import { DoseWarnings, ScanFindings, withLabelEvidence } from './ScanFindings';
import { SourceLine } from './SourceLine';

interface DischargeMedicineCardProps {
  medication: DischargeMedication;
  /** The paper's medicines that are not confirmed yet. */
  unconfirmed: readonly DischargeMedication[];
  record: ProfileRecord;
  onConfirm: (action: DischargeAction) => void;
}

function Details({ medication }: { medication: DischargeMedication }) {
  const { directions, doseText, notes, suggestions, change } = medication;
  const isUnread = !directions && doseText !== '' && change !== 'unclear';
  return (
    <>
      {directions && change !== 'unclear' ? <Text>{directions}</Text> : null}
      {isUnread && (
        <Text tone="moderate">We did not understand all of its directions. Read them on the paper.</Text>
      )}
      {notes.map((note) => (
        <Text key={note} tone={change === 'unclear' ? 'moderate' : 'ink'}>
          {note}
        </Text>
      ))}
      {suggestions.length > 0 && (
        <Text tone="moderate">
          Could it be {listOf(suggestions.slice(0, 3), 'or')}? If so, edit the text.
        </Text>
      )}
      <DoseWarnings medicine={medication} />
      <Rail tone="neutral">
        <SourceLine line={medication.line} source={medication.source} />
      </Rail>
    </>
  );
}

export function DischargeMedicineCard({
  medication,
  unconfirmed,
  record,
  onConfirm,
}: DischargeMedicineCardProps) {
  const knowledge = useKnowledge();
  const [isReviewing, setReviewing] = useState(false);
  const isConfirmed = !unconfirmed.includes(medication);
  const action = isConfirmed ? undefined : actionNow(medication, record);
  const { name, strength, change } = medication;
  const title = strength && !/\d/.test(name) ? `${name} ${strength}` : name;

  const check = useMemo(() => {
    if (change === 'stopped') return undefined;
    const live = checkDischargeMedication(knowledge, record, medication, unconfirmed, new Date());
    return withLabelEvidence(live, medication.findings);
  }, [change, knowledge, medication, record, unconfirmed]);
  const worst = check?.findings.find(({ kind, severity }) => kind !== 'food' || severity === 'major');

  function confirm(chosen: DischargeAction) {
    setReviewing(false);
    onConfirm(chosen);
  }

  return (
    <Card>
      <Text variant="section" heading={3}>
        {title}
      </Text>
      {(worst || isConfirmed) && (
        <Wrap>
          {worst && <Pill {...pillOf(worst)} />}
          {isConfirmed && <Pill label="Saved to the record" tone="tint" icon={Check} />}
        </Wrap>
      )}
      <Details medication={medication} />
      {(action || worst) && (
        <Button
          label={action ? 'Review' : 'See findings'}
          spokenLabel={`${action ? 'Review' : 'See findings for'} ${title}`}
          variant="secondary"
          small
          onPress={() => setReviewing(true)}
        />
      )}
      {isReviewing && (
        <Sheet title={title} onClose={() => setReviewing(false)}>
          <Details medication={medication} />
          {check ? (
            <ScanFindings check={check} />
          ) : (
            <Notice message={`It stays in ${record.name}’s history, with today’s date.`} />
          )}
          {action && <Button label={ACTION_LABELS[action]} onPress={() => confirm(action)} />}
          {action && <Button label="Not now" variant="secondary" onPress={() => setReviewing(false)} />}
        </Sheet>
      )}
    </Card>
  );
}
