import type { Thread } from '@medq/core';
import {
  button,
  expect,
  expectAccessible,
  field,
  newPharmacist,
  openTab,
  shown,
  signIn,
  test,
  theAdmin,
} from './support';
import { newLicense, queuedQuestion, rowWith } from './support/questions';

test('the admin verifies a license, which opens the queue, sees the look in the log, and revokes it', async ({
  page,
  browser,
  patient,
  server,
}) => {
  const { id: profileId } = await patient.addProfile();
  const { id, text } = await patient.api<Thread>('POST', '/questions', { profileId, text: queuedQuestion() });
  const license = newLicense();
  const pharmacist = await newPharmacist(server, license, { verified: false });
  const desk = await browser.newPage();
  await signIn(desk, pharmacist);
  await signIn(page, await theAdmin(server));

  await expect(shown(page, `License ${license.licenseNumber} · Ohio`)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Verify ${license.displayName}`).click();
  await button(page, 'Verify license').click();
  await rowWith(desk, text).click();
  await expect(button(desk, 'Claim and reply')).toBeVisible();

  await button(page, 'Access log').click();
  await expect(
    shown(page, `Read question ${id.slice(0, 8)}`)
      .first()
      .locator('..'),
  ).toContainText(pharmacist.email);
  await expectAccessible(page);
  await button(page, 'Go back').click();

  await button(page, `Revoke ${license.displayName}`).click();
  await button(page, 'Revoke license').click();
  await expect(button(page, `Verify ${license.displayName}`)).toBeVisible();
  await expect(shown(desk, 'Sending replies is blocked')).toBeVisible();
  await desk.close();
});

test('the collaboration page starts empty, shows only what is published, and its requests reach the admin', async ({
  page,
  browser,
  context,
  patient,
  server,
}) => {
  const office = await browser.newPage();
  await signIn(office, await theAdmin(server));
  await button(office, 'Collaboration entries').click();
  await button(office, 'Add entry').click();
  await field(office, 'Title').fill('Riverside <Clinic> & Pharmacy');
  await button(office, 'Save').click();
  await expect(office.getByRole('alert')).toHaveText('Enter the text of the entry.');
  await field(office, 'Text').fill('Medicine reviews on weekdays.');
  await button(office, 'Save').click();
  await expect(button(office, /^Riverside.*Draft$/)).toBeVisible();

  await signIn(page, patient);
  await openTab(page, 'Settings');
  await button(page, 'Collaboration').click();
  await expect(shown(page, 'No partners listed yet')).toBeVisible();
  await button(page, 'Go back').click();

  await rowWith(office, 'Riverside').click();
  await office.getByRole('checkbox', { name: /^Publish/ }).click();
  await button(office, 'Save').click();
  await expect(button(office, /^Riverside.*Published$/)).toBeVisible();
  await button(page, 'Collaboration').click();
  await expect(page.getByRole('heading', { name: 'Riverside <Clinic> & Pharmacy' })).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await field(page, 'Your message').fill('Our clinic would like to join.');
  await button(page, 'Send request').click();
  await expect(shown(page, "You're offline – saved to send later")).toBeVisible();
  await context.setOffline(false);
  await expect(shown(page, 'Request sent')).toBeVisible();

  await rowWith(office, 'Riverside').click();
  await button(office, 'Delete entry').click();
  await button(office, 'Delete').click();
  await expect(shown(office, 'No entries yet')).toBeVisible();
  await button(office, 'Go back').click();
  await button(office, 'Collaboration requests').click();
  await expect(shown(office, 'Our clinic would like to join.')).toHaveCount(1);
  await expect(shown(office, patient.email)).toBeVisible();
  await office.close();
});
