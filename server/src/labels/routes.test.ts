import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { labelSearchHitSchema } from '@medq/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';
import { download, inventLabel, setIdFor } from './testing/files';

const setId = setIdFor('Zorbex');
const folder = mkdtempSync(join(tmpdir(), 'medq-labels-'));
let server: TestServer;
let patient: Account;

beforeAll(async () => {
  const adverse_reactions = ['6 ADVERSE REACTIONS Some felt\n dizzy at dusk.'];
  writeFileSync(join(folder, 'a.json'), download(inventLabel({ brand: 'Zorbex', adverse_reactions })));
  server = await startTestServer({ LABELS_DIR: folder });
  patient = await server.register();
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

describe('the label routes', () => {
  it('finds an imported name with its label, and a name of the pack without one', async () => {
    const [imported] = (await patient.get('/labels?q=zorbe')).body;
    expect(labelSearchHitSchema.parse(imported)).toMatchObject({
      setId,
      brandName: 'Zorbex',
      genericName: 'zorblatinib',
    });
    expect((await patient.get('/labels?q=warf')).body[0]).toMatchObject({
      setId: null,
      genericName: 'warfarin',
    });
  });

  it('gives a medicine’s label and sections, or says that there is none', async () => {
    const { body } = await patient.get('/labels/for?name=zorbex 10 mg');
    expect(body.label).toMatchObject({ setId, exact: true });
    expect(body.sections).toContainEqual({ section: 'adverse_reactions', title: 'Adverse reactions' });
    expect((await patient.get('/labels/for?name=warfarin')).body).toEqual({ label: null, sections: [] });
  });

  it('finds a passage by another form of its words, and shows it in its section', async () => {
    const [citation] = (await patient.get(`/labels/${setId}/passages?q=dizziness`)).body;
    expect(citation).toMatchObject({ setId, excerpt: 'Some felt dizzy at dusk.', verbatim: true });
    expect((await patient.get(`/labels/${setId}/sections/${citation.section}`)).body.text).toContain(
      citation.excerpt,
    );
  });

  it.each([
    [`/labels/${setIdFor('other')}/sections/warnings`, 404],
    [`/labels/${setId}/sections/constructor`, 404],
    ['/labels/nonsense/passages?q=a', 404],
    [`/labels?q=${'a'.repeat(201)}`, 400],
  ])('refuses %s', async (path, status) => {
    expect((await patient.get(path)).status).toBe(status);
  });

  it('needs a session', async () => {
    expect((await server.anonymous.get('/labels?q=zorb')).status).toBe(401);
  });
});
