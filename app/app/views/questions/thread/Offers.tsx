import type { ListedThread, SuggestedTool } from '@medq/core';
import { Users } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Row, RowGroup } from '@/app/components/cards/Row';
import { Notice } from '@/app/components/feedback/Notice';
import { useAppNavigation } from '@/app/hooks/navigation';
import { ToolPicture } from '@/assets/ToolPicture';
import { useAppDispatch } from '@/data/hooks';
import { activeProfileChosen, useRecord } from '@/data/record/records';

const TOOL_OFFERS: Record<SuggestedTool['tool'], string> = {
  paediatric: 'Work out a child’s dose',
  interactions: 'Open the interaction check',
  'side-effects': 'Check a symptom',
  schedule: 'Plan the day’s doses',
};

export function ToolOffer({
  thread: { suggestedTool, suggestedProfile, profileId },
}: {
  thread: ListedThread;
}) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const other = useRecord(suggestedProfile?.profileId ?? undefined);
  if (!suggestedTool) return null;
  const { tool, drug } = suggestedTool;

  const open = () => {
    dispatch(activeProfileChosen(other?.id ?? profileId));
    navigation.push('Tool', { id: tool, params: { medicine: drug } });
  };
  return (
    <RowGroup>
      <Row
        leading={<ToolPicture tool={tool} size={48} />}
        title={TOOL_OFFERS[tool]}
        detail={[drug, other && `for ${other.name}`].filter(Boolean).join(', ')}
        onPress={open}
      />
    </RowGroup>
  );
}

/** For a question that is worded about someone other than the profile that it was asked under. */
export function ProfileOffer({ thread: { suggestedProfile, profileId, text } }: { thread: ListedThread }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const askedFor = useRecord(profileId);
  const other = useRecord(suggestedProfile?.profileId ?? undefined);
  if (!suggestedProfile) return null;

  const askAgain = (id: string) => {
    dispatch(activeProfileChosen(id));
    navigation.push('Ask', { text });
  };
  return (
    <Notice
      tone="moderate"
      icon={Users}
      title={`Is this about ${other?.name ?? suggestedProfile.who.replace(/^my /i, 'your ')}?`}
      message={`It was asked for ${askedFor?.name ?? 'someone else'}, so their own record was not checked.`}
    >
      {other ? (
        <Button
          label={`Switch to ${other.name} and ask`}
          variant="outline"
          small
          onPress={() => askAgain(other.id)}
        />
      ) : (
        <Button
          label="Add a profile for them"
          variant="outline"
          small
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      )}
    </Notice>
  );
}
