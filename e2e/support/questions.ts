import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, field, openTab } from './pages';

/** A license that no other test shares. */
export function newLicense() {
  const mark = randomUUID().slice(0, 6).toUpperCase();
  return {
    displayName: `Pharmacist ${mark}`,
    credentials: 'PharmD',
    licenseNumber: `RPH-${mark}`,
    licenseState: 'Ohio',
  };
}

/** A question that always goes to the queue, which all tests share, and that can be told from the others there. */
export const queuedQuestion = () => `How much does lisinopril cost? (${randomUUID().slice(0, 6)})`;

export async function ask(page: Page, text: string) {
  await openTab(page, 'Home');
  await button(page, 'Ask about a medicine').click();
  await field(page, 'Your question').fill(text);
  await button(page, 'Ask').click();
}

/** The row or card that holds this text. */
export const rowWith = (page: Page, text: string) => page.getByRole('button', { name: text });
