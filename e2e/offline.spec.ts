import type { Page } from '@playwright/test';
import { answeredCount, responseTo } from '@stemlark/domain/sets';
import { formatClock } from '@stemlark/domain/timing';
import { pullSet } from '../test/server/work';
import { setRow, tab } from './support/controls';
import { profileFor, setOffline, signIn } from './support/devices';
import { download } from './support/downloads';
import { choice, choose, endSet, expectQuestion, press } from './support/player';
import { expect, test } from './support/test';

const PICKS = [2, 0, 3, 1, 2];

async function expectPicks(page: Page) {
  for (const [index, pick] of [...PICKS.entries()].reverse()) {
    await expectQuestion(page, index + 1);
    await expect(choice(page, pick)).toBeChecked();
    if (index > 0) await press(page, 'Previous');
  }
}

/** What the phone's file store really holds. */
function storedFigureBytes(page: Page) {
  return page.evaluate(async () => {
    const files = await (await caches.open('stemlark.dev.figures')).matchAll();
    return (await Promise.all(files.map((file) => file.blob()))).reduce(
      (sum, { size }) => sum + size,
      0,
    );
  });
}

test('acceptance 5: answers given offline outlive closing the app, and reach the desktop', async ({
  playwright,
  launchOptions,
  server,
  desktop,
  student,
  createSet,
}, testInfo) => {
  /** A browser of its own on a profile that stays on disk, so that closing it ends the process. */
  async function launchPhone(offline: boolean) {
    const { storageState, ...device } = profileFor('mobile', server.url);
    const browser = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('phone'),
      { ...launchOptions, ...device },
    );
    const page = await browser.newPage();
    await setOffline(page, offline);
    await page.goto('/');
    return page;
  }

  test.slow();
  const set = await createSet({ count: 8, name: 'For the flight' });
  const phone = await launchPhone(false);
  await signIn(phone, server, student.user.email);
  await download(phone, set.name);
  await setOffline(phone, true);
  await setRow(phone, set.name).getByText(set.name).click();
  for (const [index, pick] of PICKS.entries()) {
    if (index > 0) await press(phone, 'Next');
    await expectQuestion(phone, index + 1);
    await choose(phone, pick);
  }
  await expect(phone.getByText('Saved offline — will sync.')).toBeVisible();
  // Chromium lifts its airplane mode while a page closes, which would let a last sync through.
  await phone.goto('about:blank');
  await phone.context().close();

  const reopened = await launchPhone(true);
  await expect(reopened.getByText('Saved offline — will sync.')).toBeVisible();
  await press(reopened, 'Resume set');
  await expectPicks(reopened);
  expect(answeredCount((await pullSet(student, set.id))!)).toBe(0);
  for (let number = 2; number <= 5; number++) {
    await press(reopened, 'Next');
    await expectQuestion(reopened, number);
  }

  await setOffline(reopened, false);
  // Long enough for the backoff, in case the reopened page gets no online event.
  await expect(reopened.getByText('Saved offline — will sync.')).toBeHidden({ timeout: 60_000 });
  await expect.poll(async () => (await pullSet(student, set.id))?.currentIndex).toBe(4);
  await desktop.goto(`/app/sets/${set.id}`);
  await expectPicks(desktop);
  await reopened.context().close();
});

test('acceptance 6: a set left on desktop at question 7 resumes there on the phone, with its time', async ({
  phone,
  desktop,
  student,
  createSet,
}) => {
  const set = await createSet({ count: 10, timing: 'x1', createdOn: 'desktop' });
  await desktop.clock.install();
  await desktop.goto(`/app/sets/${set.id}`);
  for (let number = 1; number < 7; number++) {
    await expectQuestion(desktop, number);
    await desktop.clock.fastForward(20_000);
    await choose(desktop, 0);
    await press(desktop, 'Next');
  }
  await expectQuestion(desktop, 7);
  await press(desktop, 'Save and leave');
  await tab(desktop, 'Settings').click();
  await expect(desktop.getByText('Up to date')).toBeVisible();
  const { elapsedSec } = (await pullSet(student, set.id))!;
  expect(elapsedSec).toBeGreaterThanOrEqual(120);

  await phone.clock.install();
  await phone.reload();
  const left = formatClock(970 - elapsedSec);
  await expect(phone.getByText(`Question 7 of 10 · Exam · ${left} left`)).toBeVisible();
  await expect(phone.getByText('Started on desktop')).toBeVisible();
  await phone.clock.pauseAt(Date.now() + 30_000);
  await press(phone, 'Resume set');
  await expectQuestion(phone, 7);
  await expect(phone.getByRole('timer')).toContainText(left);
});

test('acceptance 12: deleting a downloaded set frees exactly its size', async ({
  phone,
  student,
  createSet,
}) => {
  const kept = await createSet({ name: 'Kept', section: 'ChemPhys' });
  const gone = await createSet({ name: 'Gone' });
  const sizes = await Promise.all(
    [kept, gone].map(async ({ id }) => {
      const { body } = await student.call<{ images: { bytes: number }[] }>(
        'GET',
        `/downloads/${id}`,
      );
      const figures = body.images.reduce((sum, { bytes }) => sum + bytes, 0);
      return { figures, all: figures + Buffer.byteLength(JSON.stringify(body)) };
    }),
  );
  async function expectStorage(held: typeof sizes) {
    const total = (part: 'figures' | 'all') => held.reduce((sum, size) => sum + size[part], 0);
    await tab(phone, 'Settings').click();
    await expect(phone.getByText(`${Math.ceil(total('all') / 1000)} KB used`)).toBeVisible();
    await expect.poll(() => storedFigureBytes(phone)).toBe(total('figures'));
  }
  await download(phone, 'Kept');
  await download(phone, 'Gone');
  await expectStorage(sizes);

  await tab(phone, 'Sets').click();
  await press(phone, 'More for Gone');
  await phone.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await press(phone, 'Delete set');
  await expect(setRow(phone, 'Gone')).toBeHidden();
  await expectStorage(sizes.slice(0, 1));
});

test('a timed set is taken, scored and explained in airplane mode, and arrives whole', async ({
  phone,
  student,
  createSet,
}) => {
  const set = await createSet({ count: 2, timing: 'x1' });
  const key = set.questions[0]!.correctIndex;
  await download(phone, set.name);
  await setOffline(phone, true);
  await phone.goto(`/app/sets/${set.id}`);
  await choose(phone, key);
  await press(phone, 'Flag');

  const banner = (await phone.getByText('Saved offline — will sync.').boundingBox())!;
  const topControl = (await phone.getByRole('button', { name: 'Save and leave' }).boundingBox())!;
  expect(banner.y + banner.height).toBeLessThanOrEqual(topControl.y);

  await endSet(phone);
  await expect(phone.getByText('1 of 2 correct', { exact: true })).toBeVisible();
  await expect(phone.getByText('Not enough peer data yet.')).toBeVisible();
  await press(phone, 'Review');
  const figure = phone.getByRole('region', { name: 'Question' }).locator('img').first();
  await expect
    .poll(() => figure.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);

  await setOffline(phone, false);
  await phone.reload();
  await expect.poll(async () => (await pullSet(student, set.id))?.status).toBe('completed');
  expect(responseTo((await pullSet(student, set.id))!, set.questionIds[0]!)).toMatchObject({
    chosenIndex: key,
    isCorrect: true,
    flagged: true,
  });
});

test('a set built offline is saved, and opens by itself once it can be fetched', async ({
  phone,
}) => {
  await expect(phone.getByText('Recommended for you')).toBeVisible();
  await setOffline(phone, true);
  await press(phone, 'New set');
  await press(phone, 'Create');
  await expect(phone.getByText('Download needed')).toBeVisible();
  await setOffline(phone, false);
  await expectQuestion(phone, 1);
});

test('a download with no room says so, and works on a retry once there is some', async ({
  phone,
  createSet,
}) => {
  const { name } = await createSet();
  await phone.goto('/app/sets');
  await press(phone, `More for ${name}`);
  await phone.evaluate(
    () => (navigator.storage.estimate = async () => ({ quota: 1_000_000, usage: 990_000 })),
  );
  await press(phone, 'Download');
  await expect(phone.getByText('Not enough space.')).toBeVisible();
  expect(await storedFigureBytes(phone)).toBe(0);

  await phone.reload();
  await press(phone, 'Retry download');
  await expect(setRow(phone, name).getByText('Downloaded')).toBeVisible();
});

test('a second tab takes over, and the first offers "Use here"', async ({ desktop, createSet }) => {
  const set = await createSet();
  await desktop.goto(`/app/sets/${set.id}`);
  await choose(desktop, 1);

  const second = await desktop.context().newPage();
  await second.goto(`/app/sets/${set.id}`);
  await expect(choice(second, 1)).toBeChecked();
  await choose(second, 3);

  await press(desktop, 'Use here');
  await expect(choice(desktop, 3)).toBeChecked();
  await expect(second.getByRole('button', { name: 'Use here' })).toBeVisible();
});
