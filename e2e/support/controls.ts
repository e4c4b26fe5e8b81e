import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

const byExactName =
  (role: Role) =>
  (within: Page | Locator, name: string | RegExp): Locator =>
    within.getByRole(role, { name, exact: true });

export const button = byExactName('button');
export const checkbox = byExactName('checkbox');
export const radio = byExactName('radio');
export const tab = byExactName('tab');
export const textbox = byExactName('textbox');

export function setRow(page: Page, name: string): Locator {
  return page.getByRole('listitem').filter({ has: button(page, `More for ${name}`) });
}

/** On the Sets tab. */
export async function pickFromSetMenu(
  page: Page,
  name: string,
  item: string | RegExp,
): Promise<void> {
  await button(page, `More for ${name}`).click();
  await button(page.getByRole('dialog'), item).click();
}

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
}
