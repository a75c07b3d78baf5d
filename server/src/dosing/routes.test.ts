import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';

let server: TestServer;
let patient: Account;

beforeAll(async () => {
  server = await startTestServer();
  patient = await server.register();
});
afterAll(() => server.close());

const ask = (change: object, account = patient) =>
  account.post('/dosing/paediatric', {
    drug: 'acetaminophen',
    weight: 10,
    unit: 'kg',
    ageMonths: 12,
    ...change,
  });

describe('POST /dosing/paediatric', () => {
  it('gives 150 mg at 10 kg, with the maximums and a citation', async () => {
    expect((await ask({})).body).toMatchObject({
      mgPerKg: 15,
      doseMg: 150,
      maxSingleMg: 1000,
      maxDailyMg: 4000,
      capped: false,
      citations: [{ section: 'dosage_and_administration', verbatim: false }],
    });
  });

  it.each([12, 120, 204, 360])(
    'caps 90 kg at 1000 mg at %i months, doubting the weight of a young child',
    async (ageMonths) => {
      const { status, body } = await ask({ weight: 90, ageMonths });
      expect([status, body.doseMg, body.capped, 'warning' in body]).toEqual([
        200,
        1000,
        true,
        ageMonths <= 120,
      ]);
    },
  );

  it.each([
    [{ weight: -1 }, 422, 'weight'],
    [{ weight: 151 }, 422, 'weight'],
    [{ drug: 'aspirin' }, 422, 'drug'],
    [{ ageMonths: 2, weight: 5 }, 422, 'ageMonths'],
    [{ weight: '10' }, 400, 'weight'],
  ])('refuses %j with %i', async (change, status, field) => {
    expect(await ask(change)).toMatchObject({ status, body: { field } });
  });

  it('checks the profile’s allergies, and refuses another account’s profile', async () => {
    const { id: profileId } = await patient.addProfile({ allergies: ['Tylenol'] });
    expect((await ask({ profileId })).body.findings).toMatchObject([{ kind: 'allergy' }]);
    expect((await ask({ profileId }, await server.register())).status).toBe(404);
  });
});
