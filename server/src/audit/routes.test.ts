import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';

let server: TestServer;
let patient: Account;

beforeAll(async () => {
  server = await startTestServer();
  patient = await server.register();
});
afterAll(() => server.close());

describe('GET /profiles/:id/audit', () => {
  it('is disabled under 65, with the reason', async () => {
    const { id } = await patient.addProfile({
      dob: `${new Date().getFullYear() - 50}-01-01`,
      medications: ['Benadryl'],
    });
    expect((await patient.get(`/profiles/${id}/audit`)).body).toMatchObject({
      enabled: false,
      reason: expect.stringContaining('65'),
      flags: [],
    });
  });

  it('flags by criterion from 65, for the owner only', async () => {
    const { id } = await patient.addProfile({
      dob: '1945-01-01',
      medications: ['Benadryl'],
      conditions: ['insomnia', 'AFib'],
    });
    expect((await patient.get(`/profiles/${id}/audit`)).body.flags).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ criterion: 'Beers', involves: ['Benadryl'] }),
        expect.objectContaining({ criterion: 'STOPP', id: 'STOPP-D25' }),
        expect.objectContaining({ criterion: 'START', id: 'START-C1' }),
      ]),
    );
    expect((await (await server.register()).get(`/profiles/${id}/audit`)).status).toBe(404);
  });
});
