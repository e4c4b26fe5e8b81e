/** `npm run dev`: the database, the bank, the API with its mailbox, and Expo, until Ctrl-C. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { exitWithError, stopSignal } from '../../server/cli/exit';
import { openDatabase, type Db } from '../../server/db/connection';
import { listen } from '../../server/http/listen';
import { showProgress } from '../../server/import/commandLine';
import { importBank } from '../../server/import/importBank';
import { describeProblem } from '../../server/import/problems';
import { SetupError } from '../../server/settings';
import { startDevApi } from './api';
import { claimDatabase } from './claimDatabase';
import { relayTo, runExpo } from './expo';
import { localDatabaseUrl } from './postgres';
import { seedLogins } from './seedLogins';
import { standInTutor } from './standInTutor';

const LOOPBACK = '127.0.0.1';

/** Checked before the slow steps, and because Expo would answer a taken port with a question. */
async function freePort(setting: string, usual: number): Promise<number> {
  const probe = createServer();
  const port = await listen(probe, LOOPBACK, Number(process.env[setting] || usual), setting);
  await once(probe.close(), 'close');
  return port;
}

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found)
    throw new SetupError(
      'This computer is on no network. Join the phone’s Wi-Fi, or leave out --lan.',
    );
  return found.address;
}

async function loadBank(db: Db, folder: string): Promise<void> {
  console.log(`Importing ${folder}. The first run draws every figure, which takes a while.`);
  const { problems, added, changed, unchanged } = await importBank(db, [folder], {
    skipInvalid: true,
    onProgress: showProgress,
  });
  for (const problem of problems) console.warn(describeProblem(problem));
  console.log(`${added} questions added, ${changed} changed, ${unchanged} unchanged.`);
}

async function untilAnswering(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250);
}

async function launch(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lan = values.lan ? networkAddress() : null;
  const apiPort = await freePort('API_PORT', 8080);
  const phonePort = await freePort('PHONE_PORT', 8081);
  const desktopPort = await listen(
    relayTo(phonePort),
    LOOPBACK,
    await freePort('DESKTOP_PORT', 8082),
  );
  const phoneUrl = `http://localhost:${phonePort}`;
  const desktopUrl = `http://localhost:${desktopPort}`;

  const url = localDatabaseUrl();
  await claimDatabase(url);
  const database = await openDatabase(url);
  await loadBank(database.db, process.env.CONTENT_FOLDER || 'content');
  await seedLogins(database.db);

  const tutorSettings = Object.entries(process.env).filter(([name]) => name.startsWith('TUTOR_'));
  const api = await startDevApi({
    database: { ...database, url },
    tutorModel: standInTutor,
    host: lan ? '0.0.0.0' : LOOPBACK,
    port: apiPort,
    env: { OTHER_ORIGINS: `${phoneUrl} ${desktopUrl}`, ...Object.fromEntries(tutorSettings) },
  });
  const expo = runExpo(
    ['start', '--web', lan ? '--lan' : '--localhost', '--port', `${phonePort}`],
    {
      EXPO_PUBLIC_API_URL: api.url,
      EXPO_PUBLIC_LAN_API_URL: lan ? `http://${lan}:${apiPort}` : api.url,
      EXPO_PUBLIC_DESKTOP_PORT: `${desktopPort}`,
    },
  );

  void untilAnswering(`${phoneUrl}/status`).then(() => {
    const realPhone = lan ? `open exp://${lan}:${phonePort} in Expo Go` : 'npm run dev -- --lan';
    console.log(`
Stemlark is running. The first page takes a minute to bundle.

  Phone app in a browser   ${phoneUrl}
  Desktop client           ${desktopUrl}
  On a real phone          ${realPhone}

Sign-in shows the test logins and each mailed code. Ctrl-C stops everything.
`);
  });

  await Promise.race([stopSignal(), once(expo, 'exit')]);
  await api.stop();
  await database.close();
  process.exit(expo.exitCode ?? 0);
}

launch().catch(exitWithError);
