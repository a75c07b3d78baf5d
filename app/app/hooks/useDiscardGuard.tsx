import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ConfirmDialog } from '../components/feedback/ConfirmDialog';

/** Asks before typed text is lost. Render `dialog`, and call `release` before leaving after a save. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  return {
    release: () => {
      released.current = true;
    },
    dialog: leaving && (
      <ConfirmDialog
        title="Discard your changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={() => navigation.dispatch(leaving)}
        onCancel={() => setLeaving(undefined)}
      />
    ),
  };
}
