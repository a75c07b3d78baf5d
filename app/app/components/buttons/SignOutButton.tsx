import { useState } from 'react';
import { LogOut } from 'react-native-feather';
import { useAppDispatch, useAppSelector } from '@/data/hooks';
import { selectOutbox } from '@/data/outbox/slice';
import { signOut } from '@/data/session/actions';
import { countOf } from '../../wording';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Button, type ButtonProps } from './Button';

const NAMED_AT_MOST = 5;

/** Signs out and clears this device, after a warning if anything is unsent. */
export function SignOutButton({ variant = 'secondary' }: Pick<ButtonProps, 'variant'>) {
  const dispatch = useAppDispatch();
  const unsent = useAppSelector(selectOutbox);
  const [isWarning, setWarning] = useState(false);
  const leave = () => dispatch(signOut());
  const labels = unsent.slice(0, NAMED_AT_MOST).map(({ label }) => `• ${label}`);

  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant={variant}
        small={variant === 'plain'}
        onPress={unsent.length > 0 ? () => setWarning(true) : leave}
      />
      {isWarning && (
        <ConfirmDialog
          title={`${countOf(unsent.length, 'item')} not sent`}
          message={[
            'Signing out clears this device, so what has not reached the server will be lost.',
            ...labels,
          ].join('\n')}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          destructive
          onConfirm={leave}
          onCancel={() => setWarning(false)}
        />
      )}
    </>
  );
}
