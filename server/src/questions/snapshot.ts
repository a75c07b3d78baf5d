import { calendarDate, checkSafety } from '@medq/core';
import type { CheckResult, ContextSnapshot, Finding, Knowledge, ProfileRecord } from '@medq/core';

const checks = new WeakMap<ProfileRecord, { knowledge: Knowledge; day: string; check: CheckResult }>();

/** The result holds until the record, the labels or the date changes. */
export function checkRecord(knowledge: Knowledge, record: ProfileRecord, now: Date): CheckResult {
  const day = calendarDate(now);
  const kept = checks.get(record);
  if (kept?.knowledge === knowledge && kept.day === day) return kept.check;
  const check = checkSafety(knowledge, record, now);
  checks.set(record, { knowledge, day, check });
  return check;
}

const identityOf = ({ kind, title, involves, concerns }: Finding) =>
  JSON.stringify([kind, title, [...involves].sort(), concerns]);

export function takeSnapshot(
  record: ProfileRecord,
  check: CheckResult,
  asked: Finding[],
  now: Date,
): ContextSnapshot {
  const findings = new Map([...asked, ...check.findings].map((finding) => [identityOf(finding), finding]));
  const snapshot: ContextSnapshot & { ownerId?: string } = {
    ...record,
    ownerId: undefined,
    takenAt: now.toISOString(),
    findings: [...findings.values()],
    notChecked: [
      ...check.items.filter(({ coverage }) => coverage !== 'rules').map(({ name }) => name),
      ...check.unchecked.allergies,
      ...check.unchecked.conditions,
    ],
  };
  return snapshot;
}
