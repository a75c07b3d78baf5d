import { randomUUID } from 'node:crypto';
import type { CredentialInput, NewAllergy, NewMedication, NewProfile, Profile, SignIn } from '@medq/core';
import type { TestServer } from './server';

export interface Credentials {
  email: string;
  password: string;
}

export interface ProfileSeed extends Partial<NewProfile> {
  medications?: (string | NewMedication)[];
  allergies?: (string | NewAllergy)[];
  conditions?: string[];
}

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.com`,
  password: randomUUID(),
});

async function call<Result>(server: TestServer, token: string, method: string, path: string, body?: object) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return (response.status === 204 ? undefined : await response.json()) as Result;
}

/** An account driven through the API, with the disclaimer accepted. */
async function openAccount(server: TestServer, path: string, credentials: Credentials, extra?: object) {
  const { token, user } = await call<SignIn>(server, '', 'POST', path, { ...credentials, ...extra });
  const api = <Result = any>(method: string, route: string, body?: object) =>
    call<Result>(server, token, method, route, body);
  await api('POST', '/account/disclaimer', {});

  async function addProfile({
    medications = [],
    allergies = [],
    conditions = [],
    ...fields
  }: ProfileSeed = {}) {
    const profile = await api<Profile>('POST', '/profiles', { name: 'Alex', dob: '1980-05-14', ...fields });
    const add = (list: string, key: string, entry: string | object) =>
      api('POST', `/profiles/${profile.id}/${list}`, typeof entry === 'string' ? { [key]: entry } : entry);
    for (const medication of medications) await add('medications', 'name', medication);
    for (const allergy of allergies) await add('allergies', 'substance', allergy);
    for (const condition of conditions) await add('conditions', 'name', condition);
    return profile;
  }
  return { ...credentials, user, api, addProfile };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;

export const newPatient = (server: TestServer) => openAccount(server, '/auth/register', newCredentials());

export const theAdmin = (server: TestServer) => openAccount(server, '/auth/login', server.admin);

export async function newPharmacist(
  server: TestServer,
  credential: CredentialInput,
  { verified }: { verified: boolean },
) {
  const pharmacist = await openAccount(server, '/auth/register', newCredentials(), { credential });
  if (verified)
    await (await theAdmin(server)).api('POST', `/admin/pharmacists/${pharmacist.user.id}/verify`, {});
  return pharmacist;
}
