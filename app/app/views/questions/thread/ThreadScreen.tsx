import { type Emergency, type ProfileRecord, screenForEmergency } from '@medq/core';
import { useMemo } from 'react';
import { Plus } from 'react-native-feather';
import { IconButton } from '@/app/components/buttons/IconButton';
import { Card } from '@/app/components/cards/Card';
import { Loaded } from '@/app/components/feedback/Loaded';
import { Screen } from '@/app/components/layout/Screen';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation, useParams } from '@/app/hooks/navigation';
import { useReveal } from '@/app/hooks/useReveal';
import { useAppSelector } from '@/data/hooks';
import { useKnowledge } from '@/data/knowledge';
import { isPending } from '@/data/outbox/slice';
import { useThread } from '@/data/questions/queries';
import { selectUnsentWrites, type UnsentWrite } from '@/data/questions/writes';
import { useRecord } from '@/data/record/records';
import { isWaiting, unsentPill } from '../status';
import { Actions } from './Actions';
import { Conversation, standingAlarm } from './Conversation';
import { EmergencyAlert } from './EmergencyAlert';
import { Moment } from './Moment';
import { QuestionHeading } from './QuestionHeading';
import { UnsentNotice } from './UnsentNotice';

const textOf = ({ payload }: UnsentWrite) => ('text' in payload ? payload.text : '');

/** The server has not seen this text, so the phone screens it. */
function useEmergencyIn(text: string | undefined, record: ProfileRecord | undefined): Emergency | undefined {
  const knowledge = useKnowledge();
  return useMemo(
    () => (text && record ? screenForEmergency(knowledge, text, record, new Date()) : undefined),
    [knowledge, text, record],
  );
}

export function ThreadScreen() {
  const { id } = useParams<'Thread'>();
  const navigation = useAppNavigation();
  const { scrollRef, reveal } = useReveal();
  const writes = useAppSelector(selectUnsentWrites).filter(({ payload }) => payload.questionId === id);
  const query = useThread(id, { isUnsent: writes.some(({ payload }) => payload.action === 'ask') });
  const thread = query.data;
  // A write whose answer was lost is in the outbox and in the thread at once.
  const unsent = writes.filter((write) => !thread?.messages.some((message) => message.id === write.id));
  const question = unsent.find(({ payload }) => payload.action === 'ask');
  const latest = unsent.at(-1);
  const record = useRecord(thread?.profileId ?? question?.profileId);

  const alarm = thread && standingAlarm(thread)?.parts;
  const emergency =
    useEmergencyIn(latest && textOf(latest), record) ?? (alarm?.type === 'emergency' ? alarm : undefined);
  const revealUnlessAlarmed = emergency ? undefined : reveal;

  const actions = thread && !unsent.some(isPending) && <Actions thread={thread} />;
  // Canceling is not what a waiting user came for, so it is not pinned.
  const pinned = thread && !isWaiting(thread) && actions;
  const footer = thread && (latest || pinned) && (
    <>
      {latest && <UnsentNotice write={latest} />}
      {pinned}
    </>
  );

  return (
    <Screen
      title="Question"
      subtitle={record && `For ${record.name}`}
      action={
        <IconButton label="Ask another question" icon={Plus} onPress={() => navigation.replace('Ask')} />
      }
      scrollRef={scrollRef}
      footer={footer}
      // A new alarm starts the page again from its top.
      key={emergency?.message}
    >
      {emergency && <EmergencyAlert emergency={emergency} />}
      {question ? (
        <>
          <QuestionHeading
            text={textOf(question)}
            createdAt={question.createdAt}
            pills={[unsentPill(question)]}
          />
          <UnsentNotice write={question} />
        </>
      ) : (
        <Loaded query={query} what="this question" hasOfflineNotice={latest !== undefined}>
          {(loaded) => <Conversation thread={loaded} reveal={revealUnlessAlarmed} />}
        </Loaded>
      )}
      {unsent
        .filter(({ payload }) => payload.action === 'follow-up')
        .map((write) => (
          <Moment
            key={write.id}
            title="Your follow-up, not sent yet"
            when="coming"
            onLayout={revealUnlessAlarmed?.(write.id)}
          >
            <Card>
              <Text selectable>{textOf(write)}</Text>
            </Card>
          </Moment>
        ))}
      {!pinned && actions}
      {thread && (
        <Text variant="caption" tone="muted">
          This is information, not a diagnosis or a prescription. Talk to your doctor or pharmacist before you
          change a medicine.
        </Text>
      )}
    </Screen>
  );
}
