import { dischargeEntry, type DischargeMedication, type ProfileRecord } from '@medq/core';
import { newId } from '@/data/outbox/kind';
import type { RecordChange } from '@/data/record/change';

export type DischargeAction = NonNullable<DischargeMedication['action']>;

export const ACTION_LABELS: Record<DischargeAction, string> = {
  add: 'Add to the record',
  replace: 'Replace in the record',
  stop: 'Mark as stopped',
  pause: 'Mark as paused',
  resume: 'Mark as taken again',
};

const STATUS_AFTER = { stop: 'stopped', pause: 'paused', resume: 'active' } as const;

/** What confirming would do now. The entry that the paper was compared with may have been deleted since. */
export function actionNow(
  { action, recordedId }: DischargeMedication,
  record: ProfileRecord,
): DischargeAction | undefined {
  if (!recordedId || record.medications.some(({ id }) => id === recordedId)) return action;
  return action === 'replace' || action === 'resume' ? 'add' : undefined;
}

export function recordChangeFor(
  medication: DischargeMedication,
  action: DischargeAction,
  profileId: string,
): RecordChange {
  const list = { list: 'medications', profileId } as const;
  const entry = dischargeEntry(medication);
  if (action === 'add') return { ...list, action: 'add', id: newId(), fields: entry };
  const edit = { ...list, action: 'edit', id: medication.recordedId! } as const;
  if (action !== 'replace') return { ...edit, fields: { status: STATUS_AFTER[action] } };
  // Nothing of the old dose may stay: its strength or count would give the new one another meaning.
  return {
    ...edit,
    fields: { ...entry, strength: entry.strength ?? null, frequencyPerDay: null, status: 'active' },
  };
}
