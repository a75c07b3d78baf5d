import { SignOutButton } from '@/app/components/buttons/SignOutButton';
import { Screen } from '@/app/components/layout/Screen';
import { useUser } from '@/data/hooks';

export function Settings() {
  return (
    <Screen title="Settings" subtitle={useUser()?.email} back={false}>
      <SignOutButton />
    </Screen>
  );
}
