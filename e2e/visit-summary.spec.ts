import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, openTool, type ProfileSeed, signIn, test } from './support';

const preview = (page: Page) => page.getByRole('article', { name: 'Preview' });

/** Prints the page that the app hands to the browser, and reads the PDF back with Poppler. */
async function exportedPdf(page: Page) {
  await button(page, 'Export PDF').click();
  const html = await page.locator('iframe#printed-page').getAttribute('srcdoc');
  const printer = await page.context().newPage();
  await printer.setContent(html!);
  const path = test.info().outputPath('summary.pdf');
  await printer.pdf({ path, preferCSSPageSize: true });
  await printer.close();
  const text = execFileSync('pdftotext', ['-raw', path, '-']).toString();
  return { pages: text.split('\f').length - 1, text: text.replace(/\s+/g, ' ') };
}

const MEDICINES =
  `lisinopril,Eliquis,metformin,atorvastatin,amlodipine,levothyroxine,omeprazole,sertraline,gabapentin,furosemide,
Toprol-XL,tamsulosin,montelukast,allopurinol,Advair Diskus,albuterol,insulin glargine,vitamin D,fish oil,Tylenol PM,
amoxicillin,latanoprost,Tisane d’été <forte> & miel,六味地黄丸,حبة البركة`.split(/,\s*/);

const longRecord = (count: number): ProfileSeed => ({
  name: 'Zoë Ñúñez-O’Brien 李',
  weightKg: 68,
  medications: Array.from({ length: count }, (_, index) => ({
    name: MEDICINES[index % MEDICINES.length]!,
    strength: `${101 + index} mg`,
    doseText:
      index % 3
        ? 'Take 1 twice a day'
        : 'Take one tablet by mouth every morning with food and a full glass of water',
  })),
  allergies: [
    { substance: 'penicillin', reaction: 'Hives & swelling', severity: 'severe' },
    'latex',
    'sulfa drugs',
  ],
  conditions: ['High blood pressure', 'Type 2 diabetes', 'Atrial fibrillation', 'COPD', 'Gout', 'Glaucoma'],
});

test('acceptance 1: a medication in the record is on the visit summary, offline too', async ({
  page,
  context,
  patient,
}) => {
  const profile = await patient.addProfile({ medications: ['ibuprofen 200 mg OTC'] });
  await patient.api('POST', '/questions', { profileId: profile.id, text: 'Should I take it with food?' });
  await signIn(page, patient);
  await openTool(page, 'Visit summary');
  await expect(preview(page)).toContainText('ibuprofen 200 mg OTC');
  await expect(preview(page)).toContainText('Should I take it with food?');
  await expectAccessible(page);

  await context.setOffline(true);
  const { pages, text } = await exportedPdf(page);
  expect(pages).toBe(1);
  expect(text).toMatch(/Allergies None recorded.*ibuprofen 200 mg OTC.*Should I take it with food\?/);
});

for (const count of [0, 12, 25, 40]) {
  test(`the PDF is one page with ${count} medicines and ten long questions`, async ({ page, patient }) => {
    const { id } = await patient.addProfile(longRecord(count));
    for (let number = 1; number <= 11; number++) {
      const text = `Question ${number}: ${'is it all right to take these together in the evening? '.repeat(12)}`;
      await patient.api('POST', '/questions', { profileId: id, text });
    }
    await signIn(page, patient);
    await openTool(page, 'Visit summary');
    await expect(preview(page)).toContainText('Question 11:');

    const { pages, text } = await exportedPdf(page);
    expect(pages).toBe(1);
    expect(text.match(/Question \d+:/g)).toHaveLength(10);
    expect(text).toContain('Zoë Ñúñez-O’Brien');
    expect(text).toMatch(/Hives & swelling.*latex.*sulfa drugs/);
    for (let index = 0; index < count; index++) expect(text).toContain(String(101 + index));
    if (count >= MEDICINES.length)
      expect(text).toMatch(/Allergy warning: penicillin.*<forte> & miel.*六味地黄丸/);
  });
}
