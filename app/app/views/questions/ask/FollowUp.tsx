import { HOURS_TO_REPLY } from '@medq/core';
import { Rail } from '@/app/components/cards/Card';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation, useParams } from '@/app/hooks/navigation';
import { useWriteId } from '@/app/hooks/useWriteId';
import { useAppDispatch } from '@/data/hooks';
import { writeToThread } from '@/data/questions/writes';
import { useRecord } from '@/data/record/records';
import { Gone } from '../../record/Gone';
import { Composer } from './Composer';

export function FollowUp() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const idFor = useWriteId();
  const { questionId, profileId, reply } = useParams<'FollowUp'>();
  const record = useRecord(profileId);
  if (!record) return <Gone />;

  async function send(text: string) {
    await dispatch(writeToThread({ action: 'follow-up', id: idFor(text), questionId, profileId, text }));
    return () => navigation.isFocused() && navigation.goBack();
  }

  return (
    <Composer
      title="Follow up"
      subtitle={`For ${record.name}`}
      record={record}
      draftName={`follow-up-draft/${questionId}`}
      label="Your follow-up"
      placeholder="What would you like to know?"
      sendLabel="Send follow-up"
      onSend={send}
      header={
        <Rail>
          <Text tone="muted" numberOfLines={4}>
            {reply}
          </Text>
        </Rail>
      }
    >
      {() => (
        <Text variant="caption" tone="muted">
          It goes back to the pharmacists, who usually reply within {HOURS_TO_REPLY} hours.
        </Text>
      )}
    </Composer>
  );
}
