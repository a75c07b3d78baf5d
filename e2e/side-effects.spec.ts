import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, openTool, shown, signIn, test } from './support';

async function check(page: Page, medicine: string, symptom: string) {
  await field(page, 'Medicine').fill(medicine);
  await field(page, 'Symptom').fill(symptom);
  await button(page, 'Check').click();
}

const banner = (page: Page) => page.getByRole('alert').filter({ hasText: 'Get emergency help now' });

test('acceptance 12: chest pain and trouble breathing is urgent, with the emergency banner', async ({
  page,
  patient,
}) => {
  await patient.addProfile({ medications: ['lisinopril'] });
  await signIn(page, patient);
  await openTool(page, 'Side effect check');
  await check(page, 'lisinopril', 'chest pain and trouble breathing');

  await expect(shown(page, /^Urgent$/)).toBeVisible();
  await expect(banner(page).getByRole('button', { name: 'Call 911' })).toBeInViewport();
  await expect(shown(page, /cannot diagnose or treat/)).toBeVisible();
  await expectAccessible(page);
});

test('offline, a symptom is still judged by the whole record', async ({ page, context, patient }) => {
  await patient.addProfile({ medications: ['apixaban', 'lisinopril'] });
  await signIn(page, patient);
  await openTool(page, 'Side effect check');
  await expect(button(page, 'Use apixaban')).toBeVisible();
  await context.setOffline(true);

  await check(page, 'iron', 'black stools');
  await expect(banner(page)).toContainText('blood thinner');

  await button(page, 'Change or check another').click();
  await check(page, 'lisinopril', 'a slight dry cough, no chest pain');
  await expect(shown(page, /^Expected$/)).toBeVisible();
  await expect(shown(page, 'Our summary of the label')).toBeVisible();
  await expect(shown(page, /checked on this device/)).toBeVisible();
});

test('an allergy match shows beside the result', async ({ page, patient }) => {
  await patient.addProfile({ allergies: ['penicillin'] });
  await signIn(page, patient);
  await openTool(page, 'Side effect check');
  await check(page, 'amoxicillin', 'mild nausea');

  await expect(shown(page, /^Worth a call$/)).toBeVisible();
  await expect(page.getByRole('article', { name: /allergy: amoxicillin/ })).toBeVisible();
  await expectAccessible(page);
});

test('an emergency shows even when no medicine is named', async ({ page, patient }) => {
  await patient.addProfile();
  await signIn(page, patient);
  await openTool(page, 'Side effect check');
  await check(page, '', 'my throat is closing');

  await expect(banner(page)).toBeVisible();
  await expect(shown(page, 'Enter the name of the medicine.')).toBeVisible();
});
