import { MAX_THREAD_MESSAGES, type Message } from '@medq/core';
import { limitsAreOn, type Config } from '../config';
import type { Database, QuestionRow } from '../db/tables';
import { limitReached } from '../http/errors';
import { waitingQuestions } from './rows';

export const MAX_WAITING_QUESTIONS = 200;

/** Called before a question is queued, so that one account cannot bury everybody else's. Not for an emergency. */
export async function refuseIfFlooding(config: Config, trx: Database, { id, owner_id }: QuestionRow) {
  if (!limitsAreOn(config)) return;
  const others = await waitingQuestions(trx)
    .select('id')
    .where('owner_id', '=', owner_id)
    .where('id', '!=', id)
    .execute();
  if (others.length >= MAX_WAITING_QUESTIONS) {
    throw limitReached(
      `At most ${MAX_WAITING_QUESTIONS} questions can wait for a pharmacist. Cancel one first.`,
    );
  }
}

export function refuseIfFull(messages: Message[]): void {
  if (messages.length >= MAX_THREAD_MESSAGES) {
    throw limitReached(
      `A thread can have at most ${MAX_THREAD_MESSAGES} messages. Ask a new question, or in an emergency call 911.`,
    );
  }
}
