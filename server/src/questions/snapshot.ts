import type { CheckResult, ContextSnapshot, Finding, ProfileRecord } from '@medq/core';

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
