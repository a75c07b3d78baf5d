import { type CheckResult, type Finding, findingKey, headline, type ScannedMedicine } from '@medq/core';
import { Notice } from '@/app/components/feedback/Notice';
import { FindingList } from '@/app/components/findings/FindingCard';
import { NotCheckedNotice } from '@/app/components/findings/NotCheckedNotice';

/** The check is run again on the phone, since the record may have changed. Only the server has labels to quote. */
export function withLabelEvidence(check: CheckResult, fromServer: readonly Finding[]): CheckResult {
  const cited = new Map(fromServer.map((finding) => [findingKey(finding), finding]));
  const findings = check.findings.map((finding) => cited.get(findingKey(finding)) ?? finding);
  const onlyInLabels = fromServer.filter((finding) => finding.fromLabel && !findings.includes(finding));
  return { ...check, findings: [...findings, ...onlyInLabels] };
}

export const DoseWarnings = ({ medicine }: { medicine: ScannedMedicine }) =>
  medicine.doseWarnings.map((message) => (
    <Notice key={message} tone="major" title="Check this dose" message={message} />
  ));

/** What the safety check says about a scanned medicine. */
export function ScanFindings({ check }: { check: CheckResult }) {
  const { level, text } = headline(check);
  return (
    <>
      <NotCheckedNotice result={check} />
      {level === 'clear' && <Notice message={text} />}
      <FindingList findings={check.findings} brief />
    </>
  );
}
