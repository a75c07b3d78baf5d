import { expect, type Page } from '@playwright/test';
import { button, field, openTab } from './pages';

/** Goes through the editor's three steps, from the Record tab. */
export async function addMedication(page: Page, typed: string) {
  await openTab(page, 'Record');
  await button(page, 'Add medication').click();
  await field(page, 'Medicine name').fill(typed);
  await button(page, 'Next').click();
  await expect(field(page, 'Strength')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Add medication')).toBeVisible();
}

/** The cards of findings whose name starts so: "Major, interaction". */
export const findings = (page: Page, start: string) =>
  page.getByRole('article', { name: new RegExp(`^${start}`) });

export async function switchProfile(page: Page, name: string) {
  await button(page, /Switch profile$/).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
