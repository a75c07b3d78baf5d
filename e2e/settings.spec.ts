import { button, expect, expectAccessible, field, openTab, openTool, shown, signIn, test } from './support';

test('language and units are saved, with no signal too, and the language is the translation’s default', async ({
  page,
  patient,
  context,
}) => {
  await patient.addProfile();
  await signIn(page, patient);
  await openTab(page, 'Settings');
  await field(page, 'Language').selectOption({ label: 'English' });
  await expect.poll(() => patient.api('GET', '/account')).toMatchObject({ locale: 'en-US' });
  await expectAccessible(page);

  await context.setOffline(true);
  await field(page, 'Language').selectOption('es');
  await page.getByRole('radio', { name: 'Kilograms' }).click();
  await page.getByRole('radio', { name: 'Pounds' }).click();
  await expect(page.getByRole('radio', { name: 'Pounds' })).toBeChecked();
  await context.setOffline(false);
  await expect.poll(() => patient.api('GET', '/account')).toMatchObject({ locale: 'es', units: 'lb' });

  await button(page, 'About and disclaimer').click();
  await expect(shown(page, /written by an AI model/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go back').click();
  await openTool(page, 'Label translation');
  await button(page, 'Type the text instead').click();
  await expect(page.getByRole('combobox')).toHaveValue('es');
});

test('changing the password needs the current one, and signs other devices out at once', async ({
  page,
  browser,
  patient,
}) => {
  const otherDevice = await browser.newPage();
  await signIn(otherDevice, patient);
  await signIn(page, patient);
  await openTab(page, 'Settings');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toHaveText('That is not your current password.');

  await field(page, 'Current password').fill(patient.password);
  await button(page, 'Save password').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await expect(shown(otherDevice, /Your session has ended/)).toBeVisible();
  await signIn(otherDevice, { email: patient.email, password: 'a brand new password' });
  await otherDevice.close();
});

test('deleting the account asks first, needs a connection, and leaves nothing on the device', async ({
  page,
  patient,
  context,
}) => {
  await patient.addProfile({ medications: ['warfarin'] });
  await signIn(page, patient);
  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toContainText('within 30 days');
  await expectAccessible(page);
  await button(page, 'Keep my account').click();
  expect(await patient.api('GET', '/profiles')).toHaveLength(1);

  await button(page, 'Delete account').click();
  await context.setOffline(true);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await context.setOffline(false);
  await button(page, 'Delete my account').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(shown(page, /Your session has ended/)).toHaveCount(0);
  await expect.poll(() => page.evaluate('localStorage.length')).toBe(0);
  await expect(patient.api('GET', '/profiles')).rejects.toThrow('401');
});
