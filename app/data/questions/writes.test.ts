import { fakeServer, launch, settle, signInAs } from '@/testing/fake-server';
import { flushOutbox } from '../outbox/flush';
import { newId } from '../outbox/kind';
import { selectOutbox } from '../outbox/slice';
import { changeRecord } from '../record/records';
import { signOut } from '../session/actions';
import type { AppStore } from '../store';
import { loadThread, selectThread } from './cache';
import { writeToThread } from './writes';

const [profileId, id] = [newId(), newId()];
const question = {
  action: 'ask',
  id,
  questionId: id,
  profileId,
  text: 'Why?',
  requestPharmacist: false,
} as const;
const threadIn = (status: string): [number, unknown] => [
  200,
  { id, profileId, status, createdAt: '2026-01-01T00:00:00.000Z' },
];
const statusKept = () => selectThread(store.getState(), id)?.status;

let server: Awaited<ReturnType<typeof fakeServer>>;
let store: AppStore;

/** Holds back the answer to the next request until the function that it returns is called. */
function holdNext(status: string) {
  const then = server.fault;
  let release = () => {};
  const answer = new Promise<[number, unknown]>((resolve) => (release = () => resolve(threadIn(status))));
  server.fault = () => {
    server.fault = then;
    return answer;
  };
  return release;
}

beforeEach(async () => {
  server = await fakeServer();
  store = await launch();
  await signInAs(store, 'ana@example.com');
  const fields = { name: 'Ana', dob: '1980-05-14' };
  await store.dispatch(
    changeRecord({ list: 'profiles', action: 'add', profileId, id: profileId, fields }, 'Add Ana'),
  );
  await settle(store);
});

it('sends a question whose answer was lost again under the same id', async () => {
  const ids: string[] = [];
  server.fault = ({ body }) => (ids.push(body.id) === 1 ? 'lost' : threadIn('queued'));
  expect(await store.dispatch(writeToThread(question))).toBe('saved');
  await store.dispatch(flushOutbox());
  expect(ids).toEqual([id, id]);
  expect(statusKept()).toBe('queued');
  expect(selectOutbox(store.getState())).toEqual([]);
});

it('does not ask while an allergy has yet to reach the server', async () => {
  const urls = new Set<string>();
  server.fault = ({ url }) => {
    urls.add(url);
    return [503, {}];
  };
  const fields = { substance: 'penicillin' };
  await store.dispatch(
    changeRecord({ list: 'allergies', action: 'add', profileId, id: newId(), fields }, 'Add penicillin'),
  );
  await expect(store.dispatch(writeToThread(question))).rejects.toMatchObject({
    message: expect.stringContaining('latest changes'),
  });
  expect([...urls]).toEqual([`/profiles/${profileId}/allergies`]);
});

it.each([
  ['cancelled', 'sent'],
  ['claimed', 'refused'],
])('takes a cancel of a question that is already %s as %s', async (status, outcome) => {
  server.fault = ({ method }) =>
    method === 'POST' ? [409, { code: 'not_queued', message: 'No.' }] : threadIn(status);
  const cancel = writeToThread({ action: 'cancel', id: newId(), questionId: id, profileId });
  expect(await store.dispatch(cancel).catch(({ kind }) => kind)).toBe(outcome);
  expect(statusKept()).toBe(status);
});

it('keeps the newer thread when two answers cross', async () => {
  server.fault = () => threadIn('answered_pharmacist');
  const release = holdNext('claimed');
  const slow = store.dispatch(loadThread(id));
  await store.dispatch(loadThread(id));
  release();
  await slow;
  expect(statusKept()).toBe('answered_pharmacist');
});

it('keeps nothing of an answer that arrives after signing out', async () => {
  const release = holdNext('queued');
  const slow = store.dispatch(loadThread(id));
  await store.dispatch(signOut());
  release();
  await slow;
  expect(store.getState().cache).toEqual({});
});
