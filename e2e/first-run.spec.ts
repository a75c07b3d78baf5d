import {
  addMedication,
  button,
  expect,
  expectAccessible,
  field,
  findings,
  newCredentials,
  openTab,
  openTool,
  shown,
  signIn,
  test,
} from './support';

test('a new user registers, adds two medicines and sees their interaction with its citation', async ({
  page,
  server,
}) => {
  const { email, password } = newCredentials();
  await page.goto('/');
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await expectAccessible(page);
  await button(page, 'Create account').click();

  await expect(shown(page, 'No clinician has reviewed it.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'I understand').click();

  await button(page, 'Create a profile').click();
  await field(page, 'Name').fill('Alex');
  await field(page, 'Date of birth').fill('1980-05-14');
  await button(page, 'Next').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Call 911')).toBeVisible();
  await expectAccessible(page);

  await addMedication(page, 'warfarin');
  await addMedication(page, 'ibuprofen 200 mg OTC');
  await openTool(page, 'Interaction check');
  await expect(findings(page, 'Major, interaction')).toHaveCount(1);
  const citation = findings(page, 'Major, interaction').getByRole('group', { name: 'Citation' }).first();
  await expect(citation).toContainText(server.hasLabels ? 'From the label' : 'Our summary of the label');
  await button(page, 'Go back').click();
});

test('sign-in explains a wrong password and an unreachable server, and keeps what was typed', async ({
  page,
  patient,
  context,
}) => {
  await page.goto('/');
  await field(page, 'Email').fill(patient.email);
  await field(page, 'Password').fill('not the password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await field(page, 'Password').fill(patient.password);
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(button(page, 'Create a profile')).toBeVisible();
});

test('tools turn one at a time by arrow, by swipe and by keyboard', async ({ page, patient, context }) => {
  await patient.addProfile();
  await signIn(page, patient);
  const touch = await context.newCDPSession(page);
  async function swipe(from: number, to: number, y: number) {
    const at = (share: number) => [{ x: from + (to - from) * share, y }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
    for (const share of [0.2, 0.4, 0.6, 0.8, 1])
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  const { y } = (await button(page, /^Open Interaction check/).boundingBox())!;
  await swipe(330, 60, y + 60);
  await expect(shown(page, /^2\/\d$/)).toBeVisible();
  await button(page, 'Previous tool').press('Enter');
  await expect(button(page, 'Previous tool')).toHaveCSS('outline-style', 'solid');

  await openTool(page, 'Interaction check');
  await field(page, 'Add an item to check').fill('asp');
  await swipe(330, 60, 700);
  await expect(shown(page, /^2\/\d$/)).toBeVisible();
  await expect(field(page, 'Add an item to check')).toHaveCount(0);
  await button(page, 'Previous tool').click();
  await expect(field(page, 'Add an item to check')).toHaveValue('asp');

  await button(page, 'Go back').click();
  await openTab(page, 'Record');
  await expect(button(page, 'Add medication')).toBeVisible();
});
