import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { Credentials } from './accounts';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Text on the screen that is showing; the screens behind it stay in the document. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function openTab(page: Page, name: string) {
  const tab = page.getByRole('tab', { name });
  await tab.click();
  // A top tab fades its plain label out and its bold one in, and axe would judge the blend.
  const opacities = () =>
    tab
      .locator('[style*="opacity"]')
      .evaluateAll((layers) => layers.map(({ style }) => style.opacity).join());
  await expect.poll(opacities).toMatch(/^(0,1)?$/);
}

export async function signIn(page: Page, { email, password }: Credentials, url = '/') {
  await page.goto(url);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

/** Turns Home's carousel to the tool with this title, and opens it. */
export async function openTool(page: Page, title: string) {
  await openTab(page, 'Home');
  const card = page.getByRole('button', { name: `Open ${title}` });
  await expect(button(page, 'Next tool')).toBeVisible();
  for (let turns = 0; turns < 8 && !(await card.isVisible()); turns++)
    await button(page, 'Next tool').click();
  await card.click();
  await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => ({ id, at: nodes.map(({ html }) => html.slice(0, 200)) }))).toEqual(
    [],
  );
}
