import { zodResolver } from '@hookform/resolvers/zod';
import { loginRequestSchema } from '@medq/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/app/components/buttons/Button';
import { Notice } from '@/app/components/feedback/Notice';
import { ErrorState } from '@/app/components/feedback/States';
import { TextField } from '@/app/components/inputs/Fields';
import { PasswordField } from '@/app/components/inputs/PasswordField';
import { Body } from '@/app/components/layout/Body';
import { Frame } from '@/app/components/layout/Screen';
import { Text } from '@/app/components/text/Text';
import { Wordmark } from '@/app/components/text/Wordmark';
import { useAppNavigation } from '@/app/hooks/navigation';
import { type ApiError, apiErrorOf } from '@/data/api-error';
import { useAppDispatch, useAppSelector } from '@/data/hooks';
import { signIn } from '@/data/session/actions';
import { EMAIL_INPUT } from './email-input';

export function SignIn() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasExpired = useAppSelector(
    ({ session }) => session.status === 'signedOut' && session.reason === 'expired',
  );
  const [failure, setFailure] = useState<ApiError>();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(loginRequestSchema),
    defaultValues: { email: '', password: '' },
  });

  const submit = handleSubmit(async (request) => {
    setFailure(undefined);
    await dispatch(signIn(request)).catch((cause) => {
      const error = apiErrorOf(cause);
      if (error.code === 'wrong_password') setError('password', { message: error.message });
      else setFailure(error);
    });
  });

  return (
    <Frame>
      <Body
        footer={
          <>
            {failure && (
              <ErrorState error={failure} onRetry={failure.kind === 'refused' ? undefined : submit} />
            )}
            <Button label="Sign in" onPress={submit} busy={formState.isSubmitting} />
          </>
        }
      >
        <View className="grow justify-center gap-gutter py-section">
          <Wordmark large />
          <Text variant="title" heading={1} className="text-center">
            Plain answers about your medicines
          </Text>
        </View>
        {hasExpired && (
          <Notice message="Your session has ended. Sign in again, and anything you had not sent will be sent." />
        )}
        <TextField control={control} name="email" {...EMAIL_INPUT} />
        <PasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          onSubmitEditing={() => submit()}
        />
        <Button
          label="Create an account"
          variant="plain"
          small
          onPress={() => navigation.navigate('Register')}
        />
      </Body>
    </Frame>
  );
}
