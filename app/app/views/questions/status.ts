import type { ListedThread, QuestionStatus } from '@medq/core';
import { AlertOctagon, Check, CheckCircle, Clock, Eye, UploadCloud, X } from 'react-native-feather';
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

export const statusPills = ({ status, emergency, notices }: ListedThread): PillProps[] => [
  ...(emergency ? [EMERGENCY_PILL] : []),
  STATUSES[status],
  ...(notices.some(({ code }) => code === 'overdue') ? [OVERDUE_PILL] : []),
];

export const unsentPill = (write: UnsentWrite): PillProps =>
  isPending(write)
    ? { label: 'Waiting to send', icon: UploadCloud }
    : { label: 'Not sent', tone: 'major', icon: AlertOctagon };
