import { zodResolver } from '@hookform/resolvers/zod';
import { describeMinutes, medicationDefaults, type SpacingRule, spacingRuleSchema } from '@medq/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Plus } from 'react-native-feather';
import { Button } from '@/app/components/buttons/Button';
import { Chip, Wrap } from '@/app/components/buttons/Chip';
import { Notice } from '@/app/components/feedback/Notice';
import { ChoiceField, TextField } from '@/app/components/inputs/Fields';
import { Section } from '@/app/components/layout/Section';
import { Sheet } from '@/app/components/layout/Sheet';
import { Text } from '@/app/components/text/Text';
import { useKnowledge } from '@/data/knowledge';
import { describeSpacing } from './Spacing';
import type { MedicationDraft } from './useMedicationDraft';

const HOURS = [0.5, 1, 2, 3, 4, 6].map((value) => ({ value, label: describeMinutes(value * 60) }));

const isSame = (one: SpacingRule, other: SpacingRule) => one.from === other.from && one.hours === other.hours;

function NewRule({ onAdd, onClose }: { onAdd: (rule: SpacingRule) => void; onClose: () => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(spacingRuleSchema),
    defaultValues: { from: '', hours: 2 },
  });
  return (
    <Sheet title="Add a spacing rule" onClose={onClose}>
      <TextField
        control={control}
        name="from"
        label="Keep it apart from"
        hint="A medicine as it is named in the record, a kind such as antacids, or “other medicines”."
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChoiceField control={control} name="hours" label="By at least" options={HOURS} />
      <Button label="Add rule" onPress={handleSubmit(onAdd)} />
    </Sheet>
  );
}

/** The catalog's rules cannot be removed, since the schedule keeps them whatever the entry says. */
export function SpacingEditor({ editor: { draft, enter, form } }: { editor: MedicationDraft }) {
  const [isAdding, setAdding] = useState(false);
  const usual = medicationDefaults(useKnowledge(), draft).spacingRules;
  const rules = draft.spacingRules;
  const own = rules.filter((rule) => !usual.some((other) => isSame(rule, other)));
  const without = (rule: SpacingRule) => rules.filter((other) => !isSame(rule, other));
  const error = form.formState.errors.spacingRules?.message;

  function add(rule: SpacingRule) {
    enter({ spacingRules: [...without(rule), rule] });
    setAdding(false);
  }

  return (
    <Section title="Keep it apart">
      {usual.map((rule) => (
        <Text key={describeSpacing(rule)}>{describeSpacing(rule)}</Text>
      ))}
      {own.length > 0 && (
        <Wrap>
          {own.map((rule) => (
            <Chip
              key={describeSpacing(rule)}
              label={describeSpacing(rule)}
              action="remove"
              onPress={() => enter({ spacingRules: without(rule) })}
            />
          ))}
        </Wrap>
      )}
      <Text variant="caption" tone="muted">
        The dosing schedule keeps the gaps that we know of. Add any that the pharmacist or the label gives.
      </Text>
      {error ? <Notice tone="major" message={error} /> : null}
      <Button
        label="Add a spacing rule"
        icon={Plus}
        variant="secondary"
        small
        onPress={() => setAdding(true)}
      />
      {isAdding && <NewRule onAdd={add} onClose={() => setAdding(false)} />}
    </Section>
  );
}
