import { expect, type Locator, type Page } from '@playwright/test';
import type { Question } from '@stemlark/domain/content';
import { button, radio } from './controls';

export const press = (within: Page | Locator, name: string): Promise<void> =>
  button(within, name).click();

export const region = (page: Page, name: 'Passage' | 'Question' | 'Explanation'): Locator =>
  page.getByRole('region', { name, exact: true });

export const choice = (page: Page, index: number): Locator =>
  page.getByRole('radiogroup', { name: 'Choices' }).getByRole('radio').nth(index);

export const scrollTop = (pane: Locator): Promise<number> =>
  pane.evaluate((node) => node.scrollTop);

export const missOf = ({ correctIndex }: Question): number => (correctIndex + 1) % 4;

export async function expectQuestion(page: Page, number: number): Promise<void> {
  await expect(page.getByRole('button', { name: `Question ${number} of ` })).toBeVisible();
}

/** Turns from the passage to the question, where the two are tabs. */
export async function showQuestion(page: Page): Promise<void> {
  await expect(button(page, 'Go to question').or(choice(page, 0))).toBeVisible();
  if (await button(page, 'Go to question').isVisible()) await press(page, 'Go to question');
}

export async function choose(page: Page, index: number): Promise<void> {
  await showQuestion(page);
  await choice(page, index).click();
  await expect(choice(page, index)).toBeChecked();
}

export async function setFontStep(page: Page, step: number): Promise<void> {
  await press(page, 'More');
  await press(page, 'Text size and theme');
  await radio(page, `Size ${step}`).click();
  await press(page, 'Close');
}

export async function endSet(page: Page): Promise<void> {
  await press(page, 'More');
  await press(page.getByRole('dialog'), 'End set');
  await press(page.getByRole('dialog', { name: 'End this set?' }), 'End set');
  await expect(page.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
}

/** The browser has really decoded a figure here. */
export async function expectFigure(within: Locator): Promise<void> {
  const image = within.locator('img').first();
  await expect
    .poll(() => image.evaluate((img: HTMLImageElement) => img.naturalWidth))
    .toBeGreaterThan(100);
}
