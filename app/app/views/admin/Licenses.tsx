import type { ListedPharmacist } from '@medq/core';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { CheckCircle, Clock } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Card } from '@/app/components/cards/Card';
import { ConfirmDialog } from '@/app/components/feedback/ConfirmDialog';
import { Loaded } from '@/app/components/feedback/Loaded';
import { EmptyState } from '@/app/components/feedback/States';
import { Section } from '@/app/components/layout/Section';
import { Pill } from '@/app/components/text/Pill';
import { Text } from '@/app/components/text/Text';
import { useAttempt } from '@/app/hooks/useAttempt';
import { shownDate } from '@/app/wording';
import { PlacePicture } from '@/assets/PlacePicture';
import { useChangeLicenseMutation, usePharmacistsQuery } from '@/data/admin/queries';

/** No event tells an admin that a pharmacist has registered. */
const RECHECK_MS = 30_000;

function Confirmation({ pharmacist, onDone }: { pharmacist: ListedPharmacist; onDone: () => void }) {
  const { userId, displayName, licenseNumber, licenseState, verified } = pharmacist;
  const [changeLicense] = useChangeLicenseMutation();
  const { attempt, isBusy, error } = useAttempt();
  const wording = verified
    ? {
        title: `Revoke ${displayName}?`,
        message:
          'They lose the queue at once, and their claims go back to it. Replies that they sent keep their signature.',
        confirmLabel: 'Revoke license',
      }
    : {
        title: `Verify ${displayName}?`,
        message: `Check license ${licenseNumber} with the state board (${licenseState}) first: the app does not. They will be able to read patients’ questions and records.`,
        confirmLabel: 'Verify license',
      };
  const confirm = () =>
    attempt(() =>
      changeLicense({ userId, action: verified ? 'revoke' : 'verify' })
        .unwrap()
        .then(onDone),
    );
  return (
    <ConfirmDialog
      {...wording}
      destructive={verified}
      busy={isBusy}
      error={error?.message}
      onConfirm={confirm}
      onCancel={onDone}
    />
  );
}

function LicenseCard({ pharmacist, onChange }: { pharmacist: ListedPharmacist; onChange: () => void }) {
  const { displayName, credentials, licenseNumber, licenseState, email, verifiedAt } = pharmacist;
  const action = verifiedAt ? 'Revoke' : 'Verify';
  return (
    <Card>
      <View>
        <Text variant="strong">{`${displayName}, ${credentials}`}</Text>
        <Text selectable>{`License ${licenseNumber} · ${licenseState}`}</Text>
        <Text variant="caption" tone="muted" selectable>
          {email}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-item">
        <View>
          {verifiedAt ? (
            <Pill label={`Verified ${shownDate(verifiedAt)}`} tone="tint" icon={CheckCircle} />
          ) : (
            <Pill label="Not verified" tone="moderate" icon={Clock} />
          )}
        </View>
        <Button
          label={action}
          spokenLabel={`${action} ${displayName}`}
          variant={verifiedAt ? 'outline' : 'primary'}
          small
          onPress={onChange}
        />
      </View>
    </Card>
  );
}

export function Licenses() {
  const query = usePharmacistsQuery(undefined, { pollingInterval: useIsFocused() ? RECHECK_MS : 0 });
  const [chosen, setChosen] = useState<ListedPharmacist>();
  return (
    <Section title="Pharmacists">
      <Loaded query={query} what="the pharmacists">
        {(pharmacists) =>
          pharmacists.length > 0 ? (
            pharmacists.map((pharmacist) => (
              <LicenseCard
                key={pharmacist.userId}
                pharmacist={pharmacist}
                onChange={() => setChosen(pharmacist)}
              />
            ))
          ) : (
            <EmptyState
              picture={<PlacePicture place="license" size={96} />}
              message="No pharmacist has registered. Until one is verified, queued questions get no reply."
            />
          )
        }
      </Loaded>
      {chosen && <Confirmation pharmacist={chosen} onDone={() => setChosen(undefined)} />}
    </Section>
  );
}
