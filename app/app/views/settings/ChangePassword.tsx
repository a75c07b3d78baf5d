import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@medq/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/app/components/buttons/Button';
import { Notice } from '@/app/components/feedback/Notice';
import { ErrorState } from '@/app/components/feedback/States';
import { PasswordField } from '@/app/components/inputs/PasswordField';
import { Screen } from '@/app/components/layout/Screen';
import { useAppNavigation } from '@/app/hooks/navigation';
import { useAttempt } from '@/app/hooks/useAttempt';
import { changePassword } from '@/data/account/account';
import { apiErrorOf } from '@/data/api-error';
import { useAppDispatch } from '@/data/hooks';

export function ChangePassword() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { attempt, isBusy, error } = useAttempt();
  const [isChanged, setChanged] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const save = handleSubmit((change) =>
    attempt(async () => {
      try {
        await dispatch(changePassword(change));
        setChanged(true);
      } catch (cause) {
        const { field, message } = apiErrorOf(cause);
        if (field !== 'currentPassword') throw cause;
        setError(field, { message }, { shouldFocus: true });
      }
    }),
  );

  if (isChanged) {
    return (
      <Screen title="Change password" footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Notice tone="success" title="Password changed" message="Your other devices were signed out." />
      </Screen>
    );
  }
  return (
    <Screen
      title="Change password"
      footer={
        <>
          {error && <ErrorState error={error} />}
          <Button label="Save password" busy={isBusy} onPress={save} />
        </>
      }
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
        autoComplete="new-password"
        onSubmitEditing={() => save()}
      />
    </Screen>
  );
}
