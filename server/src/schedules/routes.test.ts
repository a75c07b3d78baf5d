import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';

let server: TestServer;
let patient: Account;

beforeAll(async () => {
  server = await startTestServer();
  patient = await server.register();
});
afterAll(() => server.close());

const DAY = { wake: '07:00', meals: ['08:00', '12:30', '18:30'], sleep: '22:30' };

describe('POST /schedules', () => {
  it('gives each dose a slot, and a repeated id the same schedule', async () => {
    const { id: profileId } = await patient.addProfile({
      medications: [{ name: 'lisinopril', frequencyPerDay: 2, foodRule: 'with_food' }],
    });
    const [{ id: medicationId }] = (await patient.get(`/profiles/${profileId}/medications`)).body;
    const schedule = await patient.create('/schedules', { profileId, ...DAY });
    expect(schedule).toMatchObject({
      ...DAY,
      profileId,
      conflicts: [],
      calendarEventIds: [],
      slots: ['08:00', '18:30'].map((time) => ({
        medicationId,
        time,
        note: expect.stringContaining('With a meal'),
      })),
    });
    expect(await patient.create('/schedules', { id: schedule.id, profileId, ...DAY, wake: '06:00' })).toEqual(
      schedule,
    );
  });

  it('refuses a time that is no time, a meal during sleep, and another account’s profile', async () => {
    const { id: profileId } = await patient.addProfile();
    expect(await patient.post('/schedules', { profileId, ...DAY, wake: '25:00' })).toMatchObject({
      status: 400,
      body: { field: 'wake' },
    });
    expect(await patient.post('/schedules', { profileId, ...DAY, meals: ['03:00'] })).toMatchObject({
      status: 400,
      body: { field: 'meals.0' },
    });
    expect((await (await server.register()).post('/schedules', { profileId, ...DAY })).status).toBe(404);
  });
});
