import { type Headline, headline, notFullyChecked } from '@medq/core';
import { useState } from 'react';
import { MessageCircle } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Notice, type NoticeTone } from '@/app/components/feedback/Notice';
import { UnsavedNotice } from '@/app/components/feedback/OutboxNotice';
import { EmptyState } from '@/app/components/feedback/States';
import { LabelSearchNotice } from '@/app/components/findings/LabelSearchNotice';
import { NotCheckedNotice } from '@/app/components/findings/NotCheckedNotice';
import { Body } from '@/app/components/layout/Body';
import { DoseWarnings } from '@/app/components/medicines/DoseNotes';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation } from '@/app/hooks/navigation';
import { questionAbout } from '@/app/hooks/useAskPharmacist';
import { ToolPicture } from '@/assets/ToolPicture';
import { type ExtraItems, useCheck } from '@/data/check/use-check';
import type { ToolProps } from '@/types/area';
import { CheckedItems } from './CheckedItems';
import { FindingGroups } from './FindingGroups';
import { InteractionMap } from './InteractionMap';

const LEAD_TONES: Record<Headline['level'], NoticeTone> = {
  allergy: 'major',
  major: 'major',
  moderate: 'moderate',
  incomplete: 'moderate',
  clear: 'success',
};

export function InteractionCheck({ record, params: { medicine } }: ToolProps) {
  const navigation = useAppNavigation();
  const isRecorded = record.medications.some(
    ({ name, active }) => active && name.toLowerCase() === medicine?.toLowerCase(),
  );
  const [extras, setExtras] = useState<ExtraItems>(medicine && !isRecorded ? [{ name: medicine }] : []);
  const check = useCheck(record, extras);
  const { result, labels } = check;
  const lead = headline(result);
  const hasItems = result.items.length > 0;
  const isIncomplete = labels.status === 'offline' || labels.status === 'failed';

  function askPharmacist() {
    const serious = result.findings.filter(
      ({ kind, severity }) => severity === 'major' || (severity === 'moderate' && kind !== 'food'),
    );
    const tried = extras.map(({ name }) => `I am thinking of adding ${name}. `).join('');
    navigation.navigate('Ask', {
      text: questionAbout(serious, notFullyChecked(result), tried),
      requestPharmacist: true,
    });
  }

  return (
    <Body
      footer={hasItems && <Button label="Ask a pharmacist" icon={MessageCircle} onPress={askPharmacist} />}
    >
      {/* "Nothing found" is only green once the labels have had their say. */}
      {hasItems && (
        <Notice
          tone={lead.level === 'clear' && labels.status !== 'done' ? 'neutral' : LEAD_TONES[lead.level]}
          title={lead.text}
        />
      )}
      <UnsavedNotice profileId={record.id} />
      {hasItems && <NotCheckedNotice result={result} />}
      {hasItems && isIncomplete && <LabelSearchNotice {...check} />}
      {[...record.medications.filter(({ active }) => active), ...extras].map((entry, index) => (
        <DoseWarnings key={index} entry={entry} />
      ))}
      <CheckedItems record={record} extras={extras} onChange={setExtras} result={result} />
      {hasItems ? (
        <>
          <InteractionMap result={result} />
          <FindingGroups findings={result.findings} />
          {result.items.map(
            ({ name, note }, index) =>
              note && (
                <Text key={index} variant="caption" tone="muted">
                  {name}: {note}
                </Text>
              ),
          )}
          {!isIncomplete && <LabelSearchNotice {...check} />}
          <Text variant="caption" tone="muted">
            Our rules are model-written, and no clinician has reviewed them. Do not stop a prescription on
            your own.
          </Text>
        </>
      ) : (
        <EmptyState
          picture={<ToolPicture tool="interactions" />}
          message={`Search above to try any medicine, supplement or herb. What ${record.name} takes is checked here once it is in the record.`}
        >
          <Button
            label="Add to the record"
            variant="secondary"
            small
            onPress={() => navigation.navigate('MedicationEditor', { profileId: record.id })}
          />
        </EmptyState>
      )}
    </Body>
  );
}
