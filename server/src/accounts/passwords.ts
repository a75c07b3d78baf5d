import { randomBytes } from 'node:crypto';
import argon2 from 'argon2';

/** The same password typed on two keyboards can differ in its Unicode form. */
const normal = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => argon2.hash(normal(password));

/** With no hash it takes as long as a wrong password does, so the time does not tell which accounts exist. */
export async function passwordMatches(hash: string | undefined, password: string): Promise<boolean> {
  if (hash) return argon2.verify(hash, normal(password));
  await hashPassword(password);
  return false;
}

export const randomPassword = (): string => randomBytes(12).toString('base64url');
