import { zodResolver } from '@hookform/resolvers/zod';
import { newCollabRequestSchema } from '@medq/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Send, UploadCloud } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Notice } from '@/app/components/feedback/Notice';
import { UnsavedNotice } from '@/app/components/feedback/OutboxNotice';
import { ErrorState, SAVED_FOR_LATER } from '@/app/components/feedback/States';
import { TextField } from '@/app/components/inputs/Fields';
import { Section } from '@/app/components/layout/Section';
import { useAttempt } from '@/app/hooks/useAttempt';
import { useDiscardGuard } from '@/app/hooks/useDiscardGuard';
import { useWriteId } from '@/app/hooks/useWriteId';
import { selectUnsentRequests, sendCollabRequest } from '@/data/collaboration/queries';
import { useAppDispatch, useAppSelector, useUser } from '@/data/hooks';
import { isPending } from '@/data/outbox/slice';

export function ContactForm() {
  const dispatch = useAppDispatch();
  const email = useUser()?.email;
  const unsent = useAppSelector(selectUnsentRequests);
  const idFor = useWriteId();
  const { attempt, isBusy, error } = useAttempt();
  const [hasSubmitted, setSubmitted] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(newCollabRequestSchema),
    defaultValues: { message: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);

  const send = handleSubmit(({ message }) =>
    attempt(async () => {
      await dispatch(sendCollabRequest({ id: idFor(message), message }));
      reset();
      setSubmitted(true);
    }),
  );

  return (
    <Section title="Work with us">
      <TextField
        control={control}
        name="message"
        label="Your message"
        hint="The admin reads this, with your email address. Questions about medicines belong in Ask."
        multiline
      />
      {error && <ErrorState title="Not sent" error={error} />}
      {unsent.some(isPending) && <Notice icon={UploadCloud} title={SAVED_FOR_LATER} />}
      <UnsavedNotice />
      {hasSubmitted && unsent.length === 0 && !formState.isDirty && (
        <Notice tone="success" title="Request sent" message={`Any answer goes to ${email}.`} />
      )}
      <Button label="Send request" icon={Send} busy={isBusy} onPress={send} />
      {guard.dialog}
    </Section>
  );
}
