import type { Finding, ListedThread, QuestionStatus } from '@medq/core';
import { AlertOctagon, Check, CheckCircle, Clock, Eye, UploadCloud, X } from 'react-native-feather';
import { pillOf, toneOf } from '@/app/components/findings/severity';
import type { PillProps } from '@/app/components/text/Pill';
import { isPending } from '@/data/outbox/slice';
import type { UnsentWrite } from '@/data/questions/writes';

const STATUSES: Record<QuestionStatus, PillProps> = {
  answered_auto: { label: 'Answered by the app', tone: 'tint', icon: Check },
  queued: { label: 'Queued for a pharmacist', tone: 'neutral', icon: Clock },
  claimed: { label: 'A pharmacist is on it', tone: 'tint', icon: Eye },
  answered_pharmacist: { label: 'Pharmacist replied', tone: 'lime', icon: CheckCircle },
  cancelled: { label: 'Canceled', tone: 'neutral', icon: X },
};

export const EMERGENCY_PILL: PillProps = { label: 'Emergency', tone: 'major', icon: AlertOctagon };
export const OVERDUE_PILL: PillProps = { label: 'Overdue', tone: 'major', icon: Clock };

export const isWaiting = ({ status }: Pick<ListedThread, 'status'>) =>
  status === 'queued' || status === 'claimed';

export const isSerious = (finding: Finding) => toneOf(finding) === 'major' && finding.kind !== 'food';

/** An allergy or a major finding shows beside the status, since its card may be far down a long answer. */
function warningPills({ warnings, messages }: ListedThread): PillProps[] {
  const answered = messages.flatMap(({ parts }) => (parts?.type === 'answer' ? parts.findings : []));
  const worst = [...warnings, ...answered].find(isSerious);
  if (!worst) return [];
  const pill = pillOf(worst);
  return [{ ...pill, label: `${pill.label} warning` }];
}

export const statusPills = (thread: ListedThread): PillProps[] => [
  ...(thread.emergency ? [EMERGENCY_PILL] : warningPills(thread)),
  STATUSES[thread.status],
  ...(thread.notices.some(({ code }) => code === 'overdue') ? [OVERDUE_PILL] : []),
];

export const unsentPill = (write: UnsentWrite): PillProps =>
  isPending(write)
    ? { label: 'Waiting to send', icon: UploadCloud }
    : { label: 'Not sent', tone: 'major', icon: AlertOctagon };
