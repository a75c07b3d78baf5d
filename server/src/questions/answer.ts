import { composeAnswer, readQuestion, screenForEmergency } from '@medq/core';
import type {
  ComplexityReason,
  ComposedAnswer,
  Emergency,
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
  /** The allergies and the moderate and major findings among them, when no answer is shown to carry them. */
  warnings: Finding[];
  /** The emergency message, the answer, or neither. */
  messages: MessageDraft[];
  suggestedTool?: SuggestedTool;
  suggestedProfile?: SuggestedProfile;
}

const alarmOf = (emergency: Emergency): MessageDraft => ({
  body: emergency.message,
  citations: [],
  triage: 'urgent',
  parts: { type: 'emergency', ...emergency },
});

const messageOf = ({ parts, citations }: NonNullable<ComposedAnswer['shown']>): MessageDraft => ({
  body: [parts.reply, ...parts.notes, `For you: ${parts.forYou}`].join('\n\n'),
  citations,
  triage: null,
  parts,
});

export async function answerQuestion(labels: LabelStore, asked: Asked): Promise<Answer> {
  const { text, record, now } = asked;
  const knowledge = labels.knowledge();
  const emergency = screenForEmergency(knowledge, text, record, now);
  let question = readQuestion(knowledge, text, record, now);
  if (question.mayNameSomeone)
    question = readQuestion(knowledge, text, record, now, await asked.loadProfiles());

  // Beside an emergency a label's facts would distract, and a dose could do harm, so nothing is answered.
  const answerable = emergency ? { ...question, asks: [] } : question;
  const { shown, reasons, ...answer } = await composeAnswer(knowledge, labels, answerable, record, now);
  return {
    ...answer,
    reasons: asked.requestPharmacist ? [...reasons, 'requested'] : reasons,
    emergency: emergency !== undefined,
    timeSensitive: question.timeSensitive,
    messages: emergency ? [alarmOf(emergency)] : shown ? [messageOf(shown)] : [],
    suggestedProfile: question.patient.someoneElse,
  };
}
