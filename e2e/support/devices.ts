import { statSync } from 'node:fs';
import path from 'node:path';
import { expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Surface } from '@stemlark/domain/sets';
import type { TestServer } from '../../test/server/testServer';

export const APP_FOLDER = process.env.E2E_EXPORT ?? '';

/** A browser profile of its own, which the dev app takes for a phone or for a desktop. */
export function profileFor(surface: Surface, url: string): BrowserContextOptions {
  const localStorage = [{ name: 'stemlark.dev.surface', value: surface }];
  return {
    baseURL: url,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    hasTouch: surface === 'mobile',
    viewport: surface === 'mobile' ? { width: 390, height: 844 } : { width: 1440, height: 900 },
  };
}

/** From the Sign-in screen, with the code that really went through SMTP. */
export async function signIn(page: Page, { mailbox }: TestServer, email: string): Promise<void> {
  const earlier = mailbox.latest(email);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(() => mailbox.latest(email)).not.toBe(earlier);
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.fill(mailbox.latest(email)?.code ?? '');
  await expect(field).toBeHidden();
}

function appFileFor({ pathname }: URL): string | null {
  const file = path.join(
    APP_FOLDER,
    /^\/(app(\/|$)|$)/.test(pathname) ? 'index.html' : decodeURIComponent(pathname),
  );
  return statSync(file, { throwIfNoEntry: false })?.isFile() ? file : null;
}

/** Airplane mode. The app's own files still load, as an installed app's do, so it can be reopened. */
export async function setOffline(page: Page, offline: boolean): Promise<void> {
  const context = page.context();
  await context.route(
    (url) => appFileFor(url) !== null,
    (route) => route.fulfill({ path: appFileFor(new URL(route.request().url())) ?? '' }),
  );
  await context.setOffline(offline);
}
