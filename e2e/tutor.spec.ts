import type { Page } from '@playwright/test';
import { button, expectAccessible } from './support/controls';
import { setOffline } from './support/devices';
import { choose } from './support/player';
import { expect, test } from './support/test';

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const openTab = (page: Page) => page.getByRole('tab', { name: 'Tutor' }).click();

async function send(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

test('acceptance 10: offline, the tutor’s input is disabled and the notice shows', async ({
  phone,
}) => {
  await setOffline(phone, true);
  await openTab(phone);
  await expect(phone.getByText('Tutor needs a connection.')).toBeVisible();
  await expect(field(phone)).toBeDisabled();
  await expect(button(phone, 'Deep dive')).toBeDisabled();

  await setOffline(phone, false);
  await expect(field(phone)).toBeEditable();
  await expect(phone.getByText('100 messages left today')).toBeVisible();
});

test('"Ask tutor" attaches the question, marks a quick check and returns to the same place', async ({
  phone,
  createSet,
}) => {
  const set = await createSet({ mode: 'tutor', count: 2 });
  await phone.goto(`/app/sets/${set.id}`);
  await choose(phone, 0);
  await button(phone, 'Check answer').click();
  await button(phone, 'Practice this skill').scrollIntoViewIfNeeded();
  await button(phone, 'Ask tutor').click();
  await expect(phone.getByText('About this question')).toBeVisible();

  const request = phone.waitForRequest((sent) => sent.url().endsWith('/tutor'));
  await button(phone, 'Quick check').click();
  const { id, explanation } = set.questions[0]!;
  expect((await request).postDataJSON()).toEqual({
    questionId: id,
    explanation: explanation.reasoning,
    text: 'Quick check',
  });
  await expect(phone.getByRole('article')).toContainText('AI tutor');
  await send(phone, 'No idea');
  await expect(phone.getByRole('article').last()).toContainText('Not quite.');
  await expect(phone.getByText('98 messages left today')).toBeVisible();
  await expectAccessible(phone);

  await button(phone, 'Close').click();
  await expect(button(phone, 'Practice this skill')).toBeInViewport();
});

test('a thread follows the student to another device, and can be read there offline', async ({
  desktop,
  phone,
  createSet,
}) => {
  const set = await createSet({ mode: 'tutor', count: 1 });
  await desktop.goto(`/app/tutor/thread?questionId=${set.questionIds[0]}`);
  await field(desktop).fill('Why does that follow?');
  await field(desktop).press('Enter');
  await expect(desktop.getByRole('article')).toBeVisible();

  const openThread = async () => {
    await phone.getByRole('button', { name: 'Earlier threads' }).click();
    await phone.getByRole('button', { name: 'You: Why does that follow?' }).click();
    await expect(phone.getByRole('article')).toContainText('development stand-in');
  };
  await openTab(phone);
  await openThread();
  await setOffline(phone, true);
  await phone.goto('/app/tutor');
  await openThread();
  await expect(field(phone)).toBeDisabled();
});

test('an over-long message is held back, with the limit named', async ({ phone }) => {
  await openTab(phone);
  await field(phone).fill('x'.repeat(2001));
  await expect(phone.getByText('at most 2,000 characters')).toBeVisible();
  await expect(button(phone, 'Send')).toBeDisabled();
});

test('the hundredth message is the last of the day', async ({ phone, student }) => {
  await Promise.all(
    Array.from({ length: 99 }, () => student.call('POST', '/tutor', { text: 'Again' })),
  );
  await openTab(phone);
  await expect(phone.getByText('1 message left today')).toBeVisible();
  await send(phone, 'One more');
  await expect(phone.getByText(/used today’s 100 messages\. You get more at \d/)).toBeVisible();
  await expect(phone.getByText('One more')).toBeInViewport();
  await expect(field(phone)).toBeDisabled();
});

test.describe('with a model that the test answers for', () => {
  let pending: { resolve(text: string): void; reject(error: Error): void } | undefined;
  const reply = () => new Promise<string>((resolve, reject) => (pending = { resolve, reject }));
  test.use({ serverOptions: { tutorModel: { reply }, env: { LOG_LEVEL: 'silent' } } });

  async function nextCall() {
    await expect.poll(() => pending).toBeDefined();
    const call = pending!;
    pending = undefined;
    return call;
  }

  test('a timeout says that the tutor is busy, keeps the draft and costs nothing', async ({
    phone,
  }) => {
    await openTab(phone);
    await send(phone, 'What is a zwitterion?');
    await expect(phone.getByRole('status', { name: 'The tutor is typing' })).toBeVisible();
    (await nextCall()).reject(new Error('Timed out, as this test intends'));
    await expect(phone.getByText('Tutor is busy, try again')).toBeVisible();
    await expect(field(phone)).toHaveValue('What is a zwitterion?');

    await button(phone, 'Resend').click();
    (await nextCall()).resolve('It carries both charges.');
    await expect(phone.getByText('99 messages left today')).toBeVisible();
    await expect(field(phone)).toHaveValue('');
  });

  test('HTML, links, outside images and bad TeX in a reply are only text', async ({
    phone,
    server,
  }) => {
    const inert = [
      `<img src="${server.url}/a.png" onerror="alert(1)">`,
      `[notes](${server.url}/notes)`,
      `![chart](${server.url}/b.png)`,
    ];
    await openTab(phone);
    await send(phone, 'Explain');
    (await nextCall()).resolve(
      [...inert, String.raw`$\nope{x}$ but \(k_b\) and \[E = mc^2\]`].join('\n\n'),
    );

    const shown = phone.getByRole('article');
    for (const text of [...inert, String.raw`\nope{x}`]) await expect(shown).toContainText(text);
    await expect(shown.locator('a, img, script, [role=link]')).toHaveCount(0);
    await expect(shown.getByRole('img', { name: 'k sub b' })).toBeVisible();
    await expect(shown.getByRole('img', { name: 'E equals m c squared' })).toBeVisible();
  });
});

test.describe('with no model', () => {
  test.use({ serverOptions: { tutorModel: null } });

  test('the tutor says that it is not set up', async ({ phone }) => {
    await openTab(phone);
    await expect(phone.getByText('The tutor is not set up yet.')).toBeVisible();
    await expect(field(phone)).toBeDisabled();
  });
});
