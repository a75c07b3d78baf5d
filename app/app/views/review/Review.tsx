import { zodResolver } from '@hookform/resolvers/zod';
import { HOURS_A_CLAIM_LASTS, type ReplyRequest, replyRequestSchema, type Thread } from '@medq/core';
import { addHours } from 'date-fns';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Lock, Send } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Card } from '@/app/components/cards/Card';
import { Loaded } from '@/app/components/feedback/Loaded';
import { Notice } from '@/app/components/feedback/Notice';
import { ErrorState } from '@/app/components/feedback/States';
import { FindingList } from '@/app/components/findings/FindingCard';
import { Screen } from '@/app/components/layout/Screen';
import { Fact } from '@/app/components/text/Fact';
import { useAppNavigation, useParams } from '@/app/hooks/navigation';
import { useAttempt } from '@/app/hooks/useAttempt';
import { useDiscardGuard } from '@/app/hooks/useDiscardGuard';
import { useNow } from '@/app/hooks/useNow';
import { type Reveal, useReveal } from '@/app/hooks/useReveal';
import { useWriteId } from '@/app/hooks/useWriteId';
import { shownGap } from '@/app/times';
import { apiErrorOf } from '@/data/api-error';
import { useUser } from '@/data/hooks';
import { useChangeClaimMutation, useReplyMutation, useReviewQuery } from '@/data/review/queries';
import { EMERGENCY_PILL, isWaiting, OVERDUE_PILL } from '../questions/status';
import { QuestionHeading } from '../questions/thread/QuestionHeading';
import { Timeline } from '../questions/thread/Timeline';
import { Reasons } from '../questions/thread/Waiting';
import { Context } from './Context';
import { isPast, timeToDue } from './due';
import { isUnverifiedError, LicenseGate, useIsVerified } from './license';
import { ReplyFields } from './ReplyFields';

function Case({ thread, now, reveal }: { thread: Thread; now: Date; reveal: Reveal }) {
  const followUp = thread.messages.slice(1).findLast(({ authorRole }) => authorRole === 'user');
  const isOverdue = isWaiting(thread) && thread.dueAt !== null && isPast(thread.dueAt, now);
  const pills = [...(thread.emergency ? [EMERGENCY_PILL] : []), ...(isOverdue ? [OVERDUE_PILL] : [])];
  return (
    <>
      <QuestionHeading text={thread.text} createdAt={thread.createdAt} pills={pills} />
      {followUp && isWaiting(thread) && (
        <Card current>
          <Fact label="Latest follow-up">{followUp.body}</Fact>
        </Card>
      )}
      <Reasons reasons={thread.reasons} />
      {thread.suggestedProfile && (
        <Notice
          tone="moderate"
          message={`The question says “${thread.suggestedProfile.who}”, so the record below may be someone else’s.`}
        />
      )}
      <Context snapshot={thread.contextSnapshot} />
      <FindingList findings={thread.warnings} brief />
      <Timeline
        messages={thread.messages.slice(1)}
        asker="The patient"
        reveal={isWaiting(thread) ? undefined : reveal}
      />
    </>
  );
}

function subtitleOf({ dueAt, claimedAt }: Thread, isMine: boolean, now: Date) {
  const claimEnds = isMine && claimedAt && addHours(claimedAt, HOURS_A_CLAIM_LASTS).toISOString();
  return [dueAt && timeToDue(dueAt, now), claimEnds && `yours for ${shownGap(claimEnds, now)}`]
    .filter(Boolean)
    .join(' · ');
}

export function Review() {
  const { id: questionId } = useParams<'Review'>();
  const navigation = useAppNavigation();
  const userId = useUser()?.id;
  const isVerified = useIsVerified();
  const now = useNow();
  const query = useReviewQuery(questionId, { skip: !isVerified });
  const [changeClaim] = useChangeClaimMutation();
  const [reply] = useReplyMutation();
  const { attempt, isBusy, error } = useAttempt();
  const { scrollRef, reveal } = useReveal();
  const idFor = useWriteId();
  const { control, handleSubmit, formState, reset } = useForm<ReplyRequest>({
    resolver: zodResolver(replyRequestSchema),
    defaultValues: { body: '', citations: [] },
  });
  const isBlocked = !isVerified || isUnverifiedError(query.error);
  const isGone = apiErrorOf(query.error).status === 404;
  const thread = query.data;
  const isOpen = thread !== undefined && isWaiting(thread);
  const guard = useDiscardGuard(formState.isDirty && isOpen && !isBlocked && !isGone);

  if (isBlocked) return <LicenseGate title="Review" back />;
  if (isGone) {
    return (
      <Screen title="Review">
        <Notice
          title="This question has left the queue"
          message="The patient canceled it, or another pharmacist answered it."
        />
      </Screen>
    );
  }

  const isMine = thread?.status === 'claimed' && thread.claimedBy === userId;
  const act = (action: 'claim' | 'release') => attempt(() => changeClaim({ questionId, action }).unwrap());
  const send = handleSubmit((values) =>
    attempt(async () => {
      await reply({ ...values, id: idFor(values), questionId }).unwrap();
      reset();
    }),
  );

  const footer = thread && (
    <>
      {error && isOpen && error.code !== 'already_claimed' && <ErrorState error={error} />}
      {thread.status === 'queued' && (
        <Button label="Claim and reply" busy={isBusy} onPress={() => act('claim')} />
      )}
      {isMine && <Button label="Send reply" icon={Send} busy={isBusy} onPress={send} />}
      {thread.status === 'claimed' && !isMine && (
        <Notice icon={Lock} message="Another pharmacist has claimed this question." />
      )}
      {!isOpen && (
        <>
          <Notice tone="success" message="Your reply was sent." />
          <Button label="Back to the queue" onPress={navigation.goBack} />
        </>
      )}
    </>
  );

  return (
    <Screen
      title="Review"
      subtitle={isOpen ? subtitleOf(thread, isMine, now) : undefined}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Loaded query={query} what="this question">
        {(loaded) => <Case thread={loaded} now={now} reveal={reveal} />}
      </Loaded>
      {/* A draft outlives a claim that lapsed or was released. */}
      {isOpen && (isMine || formState.isDirty) && (
        <View onLayout={reveal('reply')}>
          <ReplyFields control={control} thread={thread} />
        </View>
      )}
      {isMine && (
        <Button
          label="Release to the queue"
          variant="plain"
          small
          disabled={isBusy}
          onPress={() => act('release')}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
