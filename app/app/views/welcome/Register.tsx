import { zodResolver } from '@hookform/resolvers/zod';
import { type CredentialInput, MIN_PASSWORD_LENGTH, registerRequestSchema } from '@medq/core';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/app/components/buttons/Button';
import { Notice } from '@/app/components/feedback/Notice';
import { ErrorState } from '@/app/components/feedback/States';
import { Choices, optionsOf } from '@/app/components/inputs/Choices';
import { TextField } from '@/app/components/inputs/Fields';
import { PasswordField } from '@/app/components/inputs/PasswordField';
import { Screen } from '@/app/components/layout/Screen';
import { type ApiError, apiErrorOf } from '@/data/api-error';
import { useAppDispatch } from '@/data/hooks';
import { register } from '@/data/session/actions';
import { EMAIL_INPUT } from './email-input';

const ROLES = optionsOf({ patient: 'Patient or caregiver', pharmacist: 'Pharmacist' });
const NO_CREDENTIAL: CredentialInput = {
  displayName: '',
  credentials: '',
  licenseNumber: '',
  licenseState: '',
};

/** A device may report a tag that the contract refuses, such as "en-US@posix". The server then picks one. */
const deviceLocale = () => registerRequestSchema.shape.locale.safeParse(getLocales()[0].languageTag).data;

export function Register() {
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<ApiError>();
  const { control, handleSubmit, setError, setValue, formState } = useForm({
    resolver: zodResolver(registerRequestSchema),
    defaultValues: { email: '', password: '', credential: null },
  });
  const role = useWatch({ control, name: 'credential' }) ? 'pharmacist' : 'patient';

  const submit = handleSubmit(async (request) => {
    setFailure(undefined);
    await dispatch(register({ ...request, locale: deviceLocale() })).catch((cause) => {
      const error = apiErrorOf(cause);
      if (error.status === 409) setError('email', { message: error.message }, { shouldFocus: true });
      else setFailure(error);
    });
  });

  return (
    <Screen
      title="Create an account"
      footer={
        <>
          {failure && (
            <ErrorState error={failure} onRetry={failure.kind === 'refused' ? undefined : submit} />
          )}
          <Button label="Create account" onPress={submit} busy={formState.isSubmitting} />
        </>
      }
    >
      <Choices
        label="I am a"
        options={ROLES}
        value={role}
        onChange={(chosen) =>
          chosen !== role && setValue('credential', chosen === 'pharmacist' ? NO_CREDENTIAL : null)
        }
      />
      <TextField control={control} name="email" {...EMAIL_INPUT} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {role === 'pharmacist' && (
        <>
          <TextField
            control={control}
            name="credential.displayName"
            label="Name as patients will see it"
            autoComplete="name"
          />
          <TextField
            control={control}
            name="credential.credentials"
            label="Credentials"
            hint="Such as PharmD or RPh."
          />
          <TextField
            control={control}
            name="credential.licenseNumber"
            label="License number"
            autoCapitalize="characters"
          />
          <TextField control={control} name="credential.licenseState" label="License state" />
          <Notice message="An admin checks your license before you can read or answer questions." />
        </>
      )}
    </Screen>
  );
}
