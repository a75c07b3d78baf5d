import { Button } from '../buttons/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../text/Text';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog({ cancelLabel = 'Cancel', ...props }: ConfirmDialogProps) {
  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <Text>{props.message}</Text>
      {props.error ? <Notice tone="major" message={props.error} /> : null}
      <Button
        label={props.confirmLabel}
        variant={props.destructive ? 'danger' : 'primary'}
        busy={props.busy}
        onPress={props.onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={props.onCancel} />
    </Sheet>
  );
}
