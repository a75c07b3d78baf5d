import type { Emergency } from '@medq/core';
import { EmergencyBanner } from '@/app/components/feedback/EmergencyBanner';
import { callsOf } from '../../side-effects/TriageResult';

export function EmergencyAlert({ emergency: { kind, message, phones } }: { emergency: Emergency }) {
  return (
    <EmergencyBanner
      title={kind === 'self-harm' ? 'Talk to someone now' : undefined}
      message={message}
      calls={callsOf(phones)}
    />
  );
}
