import type { PharmacistCredential } from '@medq/core';
import { useEffect } from 'react';
import { Lock, RefreshCw } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Card } from '@/app/components/cards/Card';
import { EmptyState, OfflineNotice } from '@/app/components/feedback/States';
import { Screen } from '@/app/components/layout/Screen';
import { Fact } from '@/app/components/text/Fact';
import { Pill } from '@/app/components/text/Pill';
import { useAttempt } from '@/app/hooks/useAttempt';
import { PlacePicture } from '@/assets/PlacePicture';
import { refreshAccount } from '@/data/account/account';
import { apiErrorOf } from '@/data/api-error';
import { useAppDispatch, useUser } from '@/data/hooks';
import { reviewApi } from '@/data/review/queries';

/** No event tells a pharmacist that their license was verified or revoked. */
const RECHECK_MS = 10_000;

export function WatchLicense() {
  const dispatch = useAppDispatch();
  const isPharmacist = useUser()?.role === 'pharmacist';
  useEffect(() => {
    if (!isPharmacist) return;
    const timer = setInterval(() => dispatch(refreshAccount()), RECHECK_MS);
    return () => clearInterval(timer);
  }, [dispatch, isPharmacist]);
  return null;
}

export const useIsVerified = () => useUser()?.credential?.verified ?? false;

/** The server's refusal can come before this device hears that the license was revoked. */
export const isUnverifiedError = (error: unknown) => apiErrorOf(error).code === 'not_verified';

function License({ credential }: { credential: PharmacistCredential }) {
  return (
    <Card>
      <Pill label="Not verified" tone="moderate" icon={Lock} />
      <Fact label="Name">{`${credential.displayName}, ${credential.credentials}`}</Fact>
      <Fact label="License">{`${credential.licenseNumber} · ${credential.licenseState}`}</Fact>
    </Card>
  );
}

/** Stands in for any screen that would show patients' data. */
export function LicenseGate({ title, back }: { title: string; back: boolean }) {
  const dispatch = useAppDispatch();
  const credential = useUser()?.credential;
  const { attempt, isBusy } = useAttempt();
  const recheck = () =>
    attempt(async () => {
      await dispatch(refreshAccount());
      dispatch(reviewApi.util.invalidateTags(['Queue', 'Review']));
    });
  return (
    <Screen
      title={title}
      back={back}
      footer={
        <Button label="Check again" icon={RefreshCw} variant="secondary" busy={isBusy} onPress={recheck} />
      }
    >
      <OfflineNotice message="You're offline, so your license may have been verified since." />
      <EmptyState
        picture={<PlacePicture place="license" />}
        title="Sending replies is blocked"
        message="An admin has to verify your license before you can read or answer patients’ questions. The queue opens here once they have."
      />
      {credential && <License credential={credential} />}
    </Screen>
  );
}
