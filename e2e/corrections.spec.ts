import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { loadCatalog } from '../server/bank/queries';
import { setOffline } from './support/devices';
import { tab } from './support/controls';
import { download } from './support/downloads';
import { choice, choose, endSet, press } from './support/player';
import { expect, test } from './support/test';

test('a corrected key keeps the answer, regrades the score and refreshes the download', async ({
  phone,
  server,
  createSet,
}, testInfo) => {
  const bank = (...args: string[]) =>
    promisify(execFile)('npm', ['run', '-s', 'bank', '--', ...args], {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    });
  async function importWith(key: string, explanation: string) {
    const sheet = testInfo.outputPath('sheet.csv');
    await writeFile(
      sheet,
      `id,question,A,B,C,D,answer,explanation\n1,Which organelle makes most ATP?,Nucleus,Mitochondrion,Lysosome,Ribosome,${key},${explanation}\n`,
    );
    await bank('import', sheet, '--topic', '2A', '--skill', '1');
  }

  await importWith('A', 'The first explanation.');
  const set = await createSet({ questionIds: [(await loadCatalog(server.db)).entries.at(-1)!.id] });
  await download(phone, set.name);
  await phone.goto(`/app/sets/${set.id}`);
  await choose(phone, 1);
  await setOffline(phone, true);
  await endSet(phone);
  await expect(phone.getByText('0 of 1 correct', { exact: true })).toBeVisible();

  await press(phone, 'Review');
  await press(phone, 'Report a problem');
  await phone.getByRole('textbox', { name: 'What is wrong?' }).fill('The key should be B.');
  await press(phone, 'Send report');
  await expect(phone.getByText('Thanks.')).toBeVisible();
  await setOffline(phone, false);
  await expect
    .poll(async () => (await bank('reports')).stdout, { timeout: 60_000 })
    .toContain('The key should be B.');

  await importWith('B', `The corrected explanation.${' It is much longer.'.repeat(200)}`);
  await phone.goto('/app/home');
  await expect(phone.getByRole('dialog')).toContainText('is now 1 of 1, from 0');
  await press(phone, 'OK');
  await tab(phone, 'Settings').click();
  await expect(phone.getByText('5 KB used')).toBeVisible();

  await setOffline(phone, true);
  await phone.goto(`/app/sets/${set.id}/review`);
  await expect(choice(phone, 1)).toBeChecked();
  await expect(phone.getByText('The corrected explanation.')).toBeVisible();
  await expect(phone.getByText(/key.*corrected/i)).toBeVisible();
});
