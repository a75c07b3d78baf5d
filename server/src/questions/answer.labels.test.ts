import type { LabelSection, Thread } from '@medq/core';
import pack from '@medq/knowledge/pack';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';

const folder = process.env.REAL_LABELS_DIR;
const commonest = Object.values(pack.popularity).flatMap(({ tier, ingredients }) =>
  tier === 1 ? ingredients : [],
);

let server: TestServer;
let patient: Account;

beforeAll(async () => {
  if (!folder)
    throw new Error('Set REAL_LABELS_DIR to a folder of official label files; see docs/labels.md.');
  server = await startTestServer({ LABELS_DIR: folder, RATE_LIMIT_PER_MINUTE: '0' });
  patient = await server.register();
});
afterAll(() => server?.close());

async function answersTo(templates: string[], dob: string) {
  const { id: profileId } = await patient.addProfile({ dob });
  const answers = [];
  for (const drug of commonest) {
    for (const text of templates.map((template) => template.replace('{}', drug))) {
      const [, message] = (await patient.create<Thread>('/questions', { profileId, text })).messages;
      if (message) answers.push({ drug, text, message });
    }
  }
  return answers;
}

describe('answers about the commonest medicines, from the real labels', () => {
  it('cite that medicine’s own label, word for word where they say so', async () => {
    const templates = [
      'What is {} for?',
      'usual dose of {}',
      '{} side effects',
      'what interacts with {}',
      'does {} cause dizziness',
    ];
    const answers = await answersTo(templates, '1980-05-17');
    expect(answers.length).toBeGreaterThan(commonest.length * templates.length * 0.7);
    for (const { drug, text, message } of answers) {
      expect(message.citations, text).not.toEqual([]);
      for (const { setId, section, excerpt, verbatim } of message.citations) {
        const { body } = await patient.get<LabelSection>(`/labels/${setId}/sections/${section}`);
        expect(body.label.product.ingredients, text).toEqual([drug]);
        if (verbatim) expect(body.text, text).toContain(excerpt);
      }
    }
  });

  it('hold no amount when they are for a child', async () => {
    const templates = [
      'how much {} should I give',
      'how often is {} taken',
      'when to take {}',
      'can I take {}',
      'missed a dose of {}',
    ];
    const answers = await answersTo(templates, `${new Date().getFullYear() - 7}-01-01`);
    expect(answers).not.toEqual([]);
    for (const { text, message } of answers) {
      expect([message.body, ...message.citations.map(({ excerpt }) => excerpt)].join(' '), text).not.toMatch(
        /\d ?(mg|mcg|mL|tablets?)\b/,
      );
    }
  });
});
