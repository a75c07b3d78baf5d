import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { setIdFor, SPL } from '../labels/testing/files';
import { startTestServer, type TestServer } from '../testing';
import { confirmCitation } from './citations';

const LABELS_DIR = mkdtempSync(join(tmpdir(), 'medq-labels-'));
let server: TestServer;
beforeAll(async () => {
  writeFileSync(join(LABELS_DIR, 'quuxal.xml'), SPL);
  server = await startTestServer({ LABELS_DIR });
});
afterAll(async () => {
  await server.close();
  rmSync(LABELS_DIR, { recursive: true });
});

const QUOTE = { setId: setIdFor('Quuxal'), section: 'drug_interactions', excerpt: 'Avoid use with warfarin' };
const confirm = (changes: object) => confirmCitation(server.context.labels, { ...QUOTE, ...changes });

it('confirms a quote, and takes the drug and the date from the label', async () => {
  expect(await confirm({ drug: 'Something else', labelDate: '2099-01-01' })).toEqual({
    ...QUOTE,
    verbatim: true,
    drug: expect.stringMatching(/quuxa/i),
    labelDate: '2023-03-02',
  });
});

it('refuses an altered quote, and a section that the label lacks', async () => {
  await expect(confirm({ excerpt: 'Safe to use with warfarin', verbatim: true })).rejects.toThrow(
    'not found',
  );
  await expect(confirm({ section: 'boxed_warning' })).rejects.toThrow('does not have');
});
