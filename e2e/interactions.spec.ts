import { button, expect, expectAccessible, field, findings, openTool, shown, signIn, test } from './support';

test('acceptance 2: warfarin with ibuprofen gives one major interaction, cited to a label section', async ({
  page,
  patient,
  server,
}) => {
  await patient.addProfile({ medications: ['warfarin', 'ibuprofen'] });
  await signIn(page, patient);
  await openTool(page, 'Interaction check');

  await expect(shown(page, /about ibuprofen and warfarin before the next dose/)).toBeVisible();
  await expect(findings(page, 'Major, interaction')).toHaveCount(1);
  await expect(
    page.getByRole('img', { name: 'Map of the findings: ibuprofen with warfarin, major' }),
  ).toBeVisible();
  const citation = findings(page, 'Major, interaction').getByRole('group', { name: 'Citation' }).first();
  await expect(citation).toContainText(/interactions|warning|precaution/i);
  await expect(citation.getByRole('link', { name: 'Full label on DailyMed' })).toBeVisible();
  await expectAccessible(page);

  if (!server.hasLabels) {
    await expect(citation).toContainText('Our summary of the label');
    await expect(citation).not.toContainText('“');
    return;
  }
  await expect(citation).toContainText('From the label');
  const quote = /“(.*)”/s.exec(await citation.innerText())![1]!;
  await citation.getByRole('button').click();
  await expect(page.getByRole('note', { name: 'The cited passage' })).toContainText(quote);
  await expect(page.getByRole('note', { name: 'The cited passage' })).toBeInViewport();
  await expectAccessible(page);
});

test('extra items are checked without being saved, and an unknown one is never an all-clear', async ({
  page,
  patient,
}) => {
  const { id } = await patient.addProfile({ medications: ['lisinopril', 'atorvastatin', 'metformin'] });
  await signIn(page, patient);
  await openTool(page, 'Interaction check');
  await expect(shown(page, /found nothing that calls for a change/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  async function tryItem(name: string) {
    await field(page, 'Add an item to check').fill(name);
    await field(page, 'Add an item to check').press('Enter');
  }

  await tryItem('Qwxyzzy');
  await expect(shown(page, /Qwxyzzy: not checked/)).toBeVisible();
  await expect(shown(page, /found nothing/)).toHaveCount(0);

  await tryItem('clarithromycin');
  await expect(
    findings(page, '(Major|Moderate), interaction: atorvastatin \\+ clarithromycin'),
  ).toBeVisible();
  await button(page, 'Remove clarithromycin').click();
  await expect(findings(page, '.*clarithromycin')).toHaveCount(0);
  expect(await patient.api('GET', `/profiles/${id}/medications`)).toHaveLength(3);
});

test('a failed request is shown as one, beside what the phone found', async ({ page, patient }) => {
  await patient.addProfile({ medications: ['warfarin', 'ibuprofen'] });
  await page.route('**/interactions/check', (route) => route.fulfill({ status: 503, body: 'Unavailable' }));
  await signIn(page, patient);
  await openTool(page, 'Interaction check');
  await expect(shown(page, 'Labels were not searched')).toBeVisible();
  await expect(findings(page, 'Major, interaction')).toHaveCount(1);

  await page.unroute('**/interactions/check');
  await button(page, 'Try again').click();
  await expect(shown(page, /this server holds/)).toBeVisible();
});

test('"Ask a pharmacist" carries the finding into a question', async ({ page, patient }) => {
  await patient.addProfile({ medications: ['warfarin', 'ibuprofen'] });
  await signIn(page, patient);
  await openTool(page, 'Interaction check');
  await button(page, 'Ask a pharmacist about ibuprofen + warfarin').click();
  await expect(page.getByRole('textbox').filter({ visible: true })).toHaveValue(
    /ibuprofen \+ warfarin as major/,
  );
});
