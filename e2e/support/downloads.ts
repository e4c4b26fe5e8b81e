import { expect, type Page } from '@playwright/test';
import { pickFromSetMenu, setRow } from './controls';

/** Downloads a set from its menu, and leaves the phone on Sets. */
export async function download(page: Page, name: string): Promise<void> {
  await page.goto('/app/sets');
  await pickFromSetMenu(page, name, 'Download');
  await expect(setRow(page, name).getByText('Downloaded')).toBeVisible();
}
