import { screenForEmergency } from '@medq/core';
import type {
  CheckResult,
  ComplexityReason,
  Finding,
  Message,
  Profile,
  ProfileRecord,
  QuestionKind,
  SuggestedProfile,
  SuggestedTool,
} from '@medq/core';
import type { LabelStore } from '../labels/store';

export interface Asked {
  text: string;
  record: ProfileRecord;
  /** The safety check of the record alone. */
  check: CheckResult;
  requestPharmacist: boolean;
  now: Date;
  /** The account's profiles. It costs a query, so call it only when the wording is about someone else. */
  loadProfiles(): Promise<Profile[]>;
}

export type MessageDraft = Pick<Message, 'body' | 'citations' | 'triage' | 'parts'>;

export interface Answer {
  kind: QuestionKind;
  /** Every rule that makes the question complex. With any, it is queued. */
  reasons: ComplexityReason[];
  confidence: number;
  emergency: boolean;
  /** About a missed, doubled or imminent dose, which cannot wait for the queue. */
  timeSensitive: boolean;
  /** Between the medicines that the question names and the record. The pharmacist sees them. */
  findings: Finding[];
  /** The app's messages: the emergency message, the answer, both or neither. A follow-up keeps only the first. */
  messages: MessageDraft[];
  suggestedTool?: SuggestedTool;
  suggestedProfile?: SuggestedProfile;
}

export async function answerQuestion(labels: LabelStore, asked: Asked): Promise<Answer> {
  const { text, record, requestPharmacist, now } = asked;
  const emergency = screenForEmergency(labels.knowledge(), text, record, now);
  return {
    kind: 'general',
    reasons: requestPharmacist ? ['no_citation', 'requested'] : ['no_citation'],
    confidence: 0,
    emergency: emergency !== undefined,
    timeSensitive: false,
    findings: [],
    messages: emergency
      ? [
          {
            body: emergency.message,
            citations: [],
            triage: 'urgent',
            parts: { type: 'emergency', ...emergency },
          },
        ]
      : [],
  };
}
