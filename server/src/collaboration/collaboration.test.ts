import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type Account, type TestServer } from '../testing';

let server: TestServer;
let user: Account, admin: Account;
beforeAll(async () => {
  server = await startTestServer();
  [user, admin] = await Promise.all([server.register(), server.signInAdmin()]);
});
afterAll(() => server.close());

it('shows an entry only while it is published', async () => {
  const published = async () => (await user.get('/collab-entries')).body;
  const { id } = await admin.create('/admin/collab-entries', {
    title: 'A clinic',
    body: 'Open to partners.',
  });
  expect(await published()).toEqual([]);
  expect((await admin.get('/admin/collab-entries')).body).toMatchObject([{ id, published: false }]);
  await admin.patch(`/admin/collab-entries/${id}`, { published: true });
  await admin.patch(`/admin/collab-entries/${id}`, { title: 'The clinic' });
  expect(await published()).toMatchObject([{ title: 'The clinic', body: 'Open to partners.' }]);
  await admin.delete(`/admin/collab-entries/${id}`);
  expect(await published()).toEqual([]);
});

it('stores a request once, and records that the admin read it', async () => {
  const request = { id: randomUUID(), message: 'We would like to help.' };
  expect(await user.create('/collab-requests', request)).toEqual(
    await user.create('/collab-requests', request),
  );
  expect((await admin.post('/collab-requests', request)).status).toBe(404);
  expect((await admin.get('/admin/collab-requests')).body).toMatchObject([
    { ...request, email: user.user.email },
  ]);
  expect((await admin.get('/admin/access-log')).body).toMatchObject([
    { action: 'list_requests', subjectIds: [request.id] },
  ]);
});

it('lists unverified pharmacists first', async () => {
  const waiting = await server.registerPharmacist({ verified: false });
  await server.registerPharmacist();
  expect((await admin.get('/admin/pharmacists')).body).toMatchObject([
    { userId: waiting.user.id, email: waiting.user.email, verified: false },
    { verified: true, verifiedAt: expect.any(String) },
  ]);
  expect((await admin.post(`/admin/pharmacists/${user.user.id}/verify`)).status).toBe(404);
});
