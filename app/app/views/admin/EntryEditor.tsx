import { zodResolver } from '@hookform/resolvers/zod';
import { newCollaborationEntrySchema } from '@medq/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Trash2 } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { ConfirmDialog } from '@/app/components/feedback/ConfirmDialog';
import { ErrorState } from '@/app/components/feedback/States';
import { CheckboxField, TextField } from '@/app/components/inputs/Fields';
import { Screen } from '@/app/components/layout/Screen';
import { useAppNavigation, useParams } from '@/app/hooks/navigation';
import { useAttempt } from '@/app/hooks/useAttempt';
import { useDiscardGuard } from '@/app/hooks/useDiscardGuard';
import { useWriteId } from '@/app/hooks/useWriteId';
import { useAddEntryMutation, useDeleteEntryMutation, useEditEntryMutation } from '@/data/admin/queries';

export function EntryEditor() {
  const { entry } = useParams<'EntryEditor'>();
  const navigation = useAppNavigation();
  const [addEntry] = useAddEntryMutation();
  const [editEntry] = useEditEntryMutation();
  const [deleteEntry] = useDeleteEntryMutation();
  const idFor = useWriteId();
  const saving = useAttempt();
  const deleting = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newCollaborationEntrySchema),
    defaultValues: {
      title: entry?.title ?? '',
      body: entry?.body ?? '',
      published: entry?.published ?? false,
    },
  });
  const guard = useDiscardGuard(formState.isDirty);

  const leave = () => {
    guard.release();
    if (navigation.isFocused()) navigation.goBack();
  };
  const save = handleSubmit((values) =>
    saving.attempt(() =>
      (entry ? editEntry({ ...values, id: entry.id }) : addEntry({ ...values, id: idFor(values) }))
        .unwrap()
        .then(leave),
    ),
  );

  return (
    <Screen
      title={entry ? 'Edit entry' : 'New entry'}
      footer={
        <>
          {saving.error && <ErrorState title="Not saved" error={saving.error} />}
          <Button label="Save" busy={saving.isBusy} onPress={save} />
        </>
      }
    >
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="body" label="Text" multiline />
      <CheckboxField control={control} name="published" label="Publish on the collaboration page" />
      {entry && (
        <Button label="Delete entry" icon={Trash2} variant="danger" small onPress={() => setAsking(true)} />
      )}
      {entry && isAsking && (
        <ConfirmDialog
          title="Delete this entry?"
          message="This cannot be undone. To hide it for now, stop publishing it instead."
          confirmLabel="Delete"
          destructive
          busy={deleting.isBusy}
          error={deleting.error?.message}
          onConfirm={() => deleting.attempt(() => deleteEntry(entry.id).unwrap().then(leave))}
          onCancel={() => setAsking(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
