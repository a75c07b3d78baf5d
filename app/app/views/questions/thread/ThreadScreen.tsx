import { type Emergency, type ProfileRecord, screenForEmergency } from '@medq/core';
import { useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Plus } from 'react-native-feather';
import { IconButton } from '@/app/components/buttons/IconButton';
import { Card } from '@/app/components/cards/Card';
import { Loaded } from '@/app/components/feedback/Loaded';
import { Screen } from '@/app/components/layout/Screen';
import { Text } from '@/app/components/text/Text';
import { useAppNavigation, useParams } from '@/app/hooks/navigation';
import { useAppSelector } from '@/data/hooks';
import { useKnowledge } from '@/data/knowledge';
import { isPending } from '@/data/outbox/slice';
import { useThread } from '@/data/questions/queries';
import { selectUnsentWrites, type UnsentWrite } from '@/data/questions/writes';
import { useRecord } from '@/data/record/records';
import { unsentPill } from '../status';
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
  const scrollRef = useRef<ScrollView>(null);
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

  return (
    <Screen
      title="Question"
      subtitle={record && `For ${record.name}`}
      action={
        <IconButton label="Ask another question" icon={Plus} onPress={() => navigation.replace('Ask')} />
      }
      scrollRef={scrollRef}
      footer={
        thread && (
          <>
            {latest && <UnsentNotice write={latest} />}
            {!unsent.some(isPending) && <Actions thread={thread} />}
          </>
        )
      }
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
          {(loaded) => (
            <Conversation
              thread={loaded}
              scrollTo={emergency ? undefined : (y) => scrollRef.current?.scrollTo({ y, animated: false })}
            />
          )}
        </Loaded>
      )}
      {unsent
        .filter(({ payload }) => payload.action === 'follow-up')
        .map((write) => (
          <Moment key={write.id} title="Your follow-up, not sent yet" when="coming">
            <Card>
              <Text selectable>{textOf(write)}</Text>
            </Card>
          </Moment>
        ))}
    </Screen>
  );
}
