import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Allergy,
  findingsAddedBy,
  newAllergySchema,
  type ProfileRecord,
  searchAllergens,
} from '@medq/core';
import { useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Chip, Wrap } from '@/app/components/buttons/Chip';
import { Card } from '@/app/components/cards/Card';
import { optionsOf } from '@/app/components/inputs/Choices';
import { ChoiceField, TextField } from '@/app/components/inputs/Fields';
import { Text } from '@/app/components/text/Text';
import { useParams } from '@/app/hooks/navigation';
import { useAppDispatch } from '@/data/hooks';
import { useKnowledge } from '@/data/knowledge';
import { newId } from '@/data/outbox/kind';
import { changeRecord, useRecord } from '@/data/record/records';
import { changedFields, isEmpty } from '../changed-fields';
import { Gone } from '../Gone';
import { ListEditor } from './ListEditor';

const COMMON = ['Penicillin', 'Sulfa drugs', 'NSAIDs', 'Aspirin', 'Codeine', 'Latex', 'Peanut', 'Shellfish'];
const KINDS = { drug: 'Medicine', class: 'Group of medicines', other: 'Food or other substance' };
const SEVERITIES = [
  ...optionsOf({ mild: 'Mild', moderate: 'Moderate', severe: 'Severe' }),
  { value: null, label: 'Not sure' },
];
const formSchema = z.object({ allergies: z.array(newAllergySchema.omit({ id: true })) });

function AllergyForm({ record, ...props }: { record: ProfileRecord; saved?: Allergy }) {
  const [saved] = useState(props.saved && { ...props.saved, reaction: props.saved.reaction ?? '' });
  const dispatch = useAppDispatch();
  const knowledge = useKnowledge();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { allergies: saved ? [saved] : [] },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'allergies' });
  const allergies = useWatch({ control, name: 'allergies' });
  const others = record.allergies.filter(({ id }) => id !== saved?.id);

  const save = (done: () => void) =>
    handleSubmit(async (entered) => {
      const target = { list: 'allergies', profileId: record.id } as const;
      for (const allergy of entered.allergies) {
        const changes = saved && changedFields(saved, allergy);
        const name = `the allergy to ${allergy.substance}`;
        if (!changes)
          await dispatch(
            changeRecord({ ...target, id: newId(), action: 'add', fields: allergy }, `Add ${name}`),
          );
        else if (!isEmpty(changes))
          await dispatch(
            changeRecord({ ...target, id: saved.id, action: 'edit', fields: changes }, `Edit ${name}`),
          );
      }
      done();
    })();

  return (
    <ListEditor
      record={record}
      list="allergies"
      noun="allergy"
      saved={saved && { id: saved.id, name: saved.substance }}
      nameSchema={newAllergySchema.shape.substance}
      search={(query) =>
        searchAllergens(knowledge, query).map(({ name, kind }) => ({ name, detail: KINDS[kind] }))
      }
      common={COMMON}
      recorded={others.map(({ substance }) => substance)}
      chosen={allergies.map(({ substance }) => substance)}
      onPick={(substance) =>
        saved
          ? setValue('allergies.0.substance', substance, { shouldDirty: true })
          : append({ substance, reaction: '', severity: null }, { shouldFocus: false })
      }
      added={findingsAddedBy(knowledge, { ...record, allergies: others }, { allergies }, new Date())}
      isDirty={formState.isDirty}
      isSaving={formState.isSubmitting}
      onSave={save}
    >
      {fields.map((field, index) => (
        <Card key={field.id}>
          {saved ? (
            <Text variant="subtitle">{allergies[index]?.substance}</Text>
          ) : (
            <Wrap>
              <Chip label={field.substance} action="remove" onPress={() => remove(index)} />
            </Wrap>
          )}
          <TextField
            control={control}
            name={`allergies.${index}.reaction`}
            label="Reaction"
            placeholder="Such as hives or swelling"
          />
          <ChoiceField
            control={control}
            name={`allergies.${index}.severity`}
            label="How bad was it?"
            options={SEVERITIES}
          />
        </Card>
      ))}
    </ListEditor>
  );
}

export function AllergyEditor() {
  const { profileId, entryId } = useParams<'AllergyEditor'>();
  const record = useRecord(profileId);
  const saved = record?.allergies.find(({ id }) => id === entryId);
  return !record || (entryId && !saved) ? (
    <Gone />
  ) : (
    <AllergyForm key={entryId ?? profileId} record={record} saved={saved} />
  );
}
