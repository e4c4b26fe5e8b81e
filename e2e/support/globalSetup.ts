import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createDatabase } from '../../dev/server/claimDatabase';
import { runExpo } from '../../dev/server/expo';
import { scratchDatabase } from '../../test/server/database';

async function exportApp(folder: string): Promise<void> {
  if (existsSync(path.join(folder, 'index.html'))) return;
  const [status] = await once(
    runExpo(['export', '--platform', 'web', '--output-dir', folder]),
    'exit',
  );
  if (status !== 0) throw new Error('The dev app could not be exported.');
}

async function importFixedBank(url: string): Promise<void> {
  const command = ['--import', 'tsx', 'server/cli/bank.ts', 'import', 'test/fixtures/bank'];
  await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, DATABASE_URL: url },
  });
}

/**
 * Builds the dev app for the web, and a database with the fixed bank for each test to copy.
 * E2E_EXPORT names a folder under dev/ in which to keep the build, and to find it next time.
 */
export default async function globalSetup(): Promise<() => Promise<void>> {
  const kept = process.env.E2E_EXPORT;
  const folder = path.resolve(kept ?? `dev/dist/run-${process.pid}`);
  const template = scratchDatabase();
  const cleanUp = async (): Promise<void> => {
    await template.drop();
    if (!kept) await rm(folder, { recursive: true, force: true });
  };

  await createDatabase(template.url);
  await Promise.all([exportApp(folder), importFixedBank(template.url)]).catch(async (error) => {
    await cleanUp();
    throw error;
  });
  process.env.E2E_EXPORT = folder;
  process.env.E2E_TEMPLATE = template.name;
  return cleanUp;
}
