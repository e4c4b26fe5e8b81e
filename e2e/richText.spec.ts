import type { Locator, Page } from '@playwright/test';
import { importBank } from '../server/import/importBank';
import { pullSet } from '../test/server/work';
import { button, expectAccessible, radio } from './support/controls';
import { choice, choose, expectFigure, press, region, showQuestion } from './support/player';
import { expect, test as base } from './support/test';

const YELLOW = 'rgb(255, 224, 102)';

const test = base.extend<{ notation: { url: string; marks(): Promise<string[]> } }>({
  notation: async ({ server, student, createSet }, provide) => {
    expect((await importBank(server.db, ['test/fixtures/tricky'], {})).written).toBe(true);
    const set = await createSet({ mode: 'tutor', questionIds: ['notation-1'] });
    async function marks() {
      const { highlights } = (await pullSet(student, set.id))!;
      return highlights
        .sort((a, b) => a.start - b.start)
        .map(({ color, quote }) => `${color}: ${quote}`);
    }
    await provide({ url: `/app/sets/${set.id}`, marks });
  },
});

const word = (page: Page, text: string) =>
  region(page, 'Passage').getByText(text, { exact: true }).first();
const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

async function drag(page: Page, from: string, to: string) {
  const [first, last] = [await boxOf(word(page, from)), await boxOf(word(page, to))];
  await page.mouse.move(first.x + 1, first.y + first.height / 2);
  await page.mouse.down();
  await page.mouse.move(last.x + last.width - 1, last.y + last.height / 2, { steps: 5 });
  await page.mouse.up();
}

test('scientific notation reaches the screen unharmed', async ({ notation, phone }) => {
  await phone.goto(notation.url);
  const passage = region(phone, 'Passage');
  for (const text of ['(R)-2-butanol', "5'-ATG-3'", '[S](mM)', 'pH<7', 'Ca²⁺', 'SO₄²⁻']) {
    await expect(passage).toContainText(text);
  }
  for (const name of [
    'k sub cat',
    'the square root of the fraction',
    'is in equilibrium with, carbonic anhydrase',
  ]) {
    await expect(passage.getByRole('img', { name }).locator('path').first()).toBeVisible();
  }
  await expect(passage.getByRole('columnheader')).toHaveCount(6);
  await word(phone, 'Efficiency').scrollIntoViewIfNeeded();
  await expect(word(phone, 'Efficiency')).toBeInViewport();
  expect(await passage.evaluate((pane) => pane.scrollWidth - pane.clientWidth)).toBe(0);
  await expectAccessible(phone);

  await showQuestion(phone);
  await expect(choice(phone, 0)).toContainText('> 5 mM');
  await expect(choice(phone, 1)).toContainText('- 3');
  await expectFigure(choice(phone, 3));
  await choose(phone, 2);
  await press(phone, 'Check answer');
  await expect(region(phone, 'Explanation')).toContainText('(C) is wrong');
  await expectAccessible(phone);
});

test('the explanation lights up its evidence, and leads to the skill’s guide and practice', async ({
  notation,
  phone,
}) => {
  await phone.goto(notation.url);
  await choose(phone, 2);
  await press(phone, 'Check answer');
  await press(phone, 'Show the evidence');
  await expect(word(phone, 'restored full activity')).toBeInViewport();
  await expect(word(phone, 'restored full activity')).toHaveCSS(
    'text-decoration-line',
    'underline',
  );

  await phone.getByRole('tab', { name: 'Question' }).click();
  await press(phone, 'Skill guide');
  await press(phone.getByRole('dialog', { name: 'Data and statistics' }), 'Close');
  await press(phone, 'Practice this skill');
  await expect(phone).toHaveURL(/\/app\/new\?.*skills=sci4/);
});

test('touch highlights, recolors and erases, and the same words are marked on desktop', async ({
  notation,
  phone,
  desktop,
}) => {
  await phone.goto(notation.url);
  await press(phone, 'Highlighter');
  await word(phone, 'Researchers').tap();
  await word(phone, 'enzyme').tap();
  await expect
    .poll(notation.marks)
    .toEqual(['yellow: Researchers oxidized (R)-2-butanol with an enzyme']);

  await radio(phone, 'Pink').tap();
  await word(phone, 'with').tap();
  await word(phone, 'an').tap();
  await expect
    .poll(notation.marks)
    .toEqual(['yellow: Researchers oxidized (R)-2-butanol', 'pink: with an', 'yellow: enzyme']);

  await radio(phone, 'Erase').tap();
  await word(phone, 'an').tap();
  await expect
    .poll(notation.marks)
    .toEqual(['yellow: Researchers oxidized (R)-2-butanol', 'yellow: enzyme']);

  await desktop.goto(notation.url);
  await expect(word(desktop, 'Researchers oxidized (R)-2-butanol')).toHaveCSS(
    'background-color',
    YELLOW,
  );
});

test('the mouse highlights across bold text and formulas, and a double click takes one word', async ({
  notation,
  desktop,
}) => {
  await desktop.goto(notation.url);
  await press(desktop, 'Highlighter');
  await word(desktop, 'oxidized').dblclick();
  await drag(desktop, 'plotted', 'against');
  await radio(desktop, 'Blue').click();
  await drag(desktop, 'turnover', 'doubled,');
  await expect
    .poll(notation.marks)
    .toEqual([
      'yellow: oxidized',
      'yellow: plotted the initial rate against',
      'blue: turnover number (\uFFFC) doubled,',
    ]);
  await expect(word(desktop, 'oxidized')).toHaveCSS('background-color', YELLOW);
});

test('the figure viewer zooms by button, double tap and pinch', async ({ notation, phone }) => {
  await phone.goto(notation.url);
  await press(phone, 'Enlarge figure');
  const viewer = phone.getByRole('dialog', { name: 'Figure' });
  await expectFigure(viewer);
  const fitted = await boxOf(viewer.locator('img'));
  const zoom = async () => (await boxOf(viewer.locator('img'))).width / fitted.width;
  const [x, y] = [fitted.x + fitted.width / 2, fitted.y + fitted.height / 2];

  await press(viewer, 'Zoom in');
  await expect.poll(zoom).toBeCloseTo(1.6);
  await press(viewer, 'Zoom out');
  await expect.poll(zoom).toBeCloseTo(1);

  const touch = await phone.context().newCDPSession(phone);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', xs: number[]) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((at, id) => ({ x: at, y, id })),
    });
  await Promise.all([0, 1].flatMap(() => [send('touchStart', [x]), send('touchEnd', [])]));
  await expect.poll(zoom).toBeCloseTo(4);

  await send('touchStart', [x - 150, x + 150]);
  for (let reach = 140; reach >= 60; reach -= 10) await send('touchMove', [x - reach, x + reach]);
  await send('touchEnd', []);
  await expect.poll(zoom).toBeLessThan(3);

  await press(viewer, 'Close');
  await expect(viewer).toBeHidden();
});

test('a figure that fails is described, and loads on a retry', async ({ notation, phone }) => {
  await phone.route('**/figures/*', (route) => route.abort());
  await phone.goto(notation.url);
  const passage = region(phone, 'Passage');
  await expect(passage.getByText('A four-carbon chain with a hydroxyl group')).toBeVisible();
  await phone.unroute('**/figures/*');
  await button(passage, 'Try again').click();
  await expectFigure(passage);
});
