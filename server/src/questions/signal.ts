import type { LiveEvent } from '@medq/core';
import type { QuestionRow } from '../db/tables';
import type { Signal } from '../events/bus';

/** Thread events go to the asker and to the pharmacist who holds the question; `queue.updated` to the verified. */
export const questionSignal = (
  question: Pick<QuestionRow, 'id' | 'owner_id' | 'claimed_by'>,
  types: LiveEvent['type'][],
): Signal => ({
  about: 'question',
  questionId: question.id,
  types,
  userIds: question.claimed_by ? [question.owner_id, question.claimed_by] : [question.owner_id],
});
