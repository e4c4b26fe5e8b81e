/** The release server: the API and the desktop client, in one process. */
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { createApp } from './app';
import { sweepExpired } from './auth/sweep';
import { exitWithError, stopSignal } from './cli/exit';
import { openDatabase } from './db/connection';
import { clientRoutes } from './http/clientRoutes';
import { drain, listen } from './http/listen';
import { configuredTutor } from './services';
import { readSettings } from './settings';

const CLIENT_FOLDER = fileURLToPath(new URL('../dist', import.meta.url));
const SWEEP_EVERY_MS = 15 * 60_000;

async function main(): Promise<void> {
  const settings = readSettings();
  const logger = pino({ level: settings.LOG_LEVEL });
  const database = await openDatabase(settings.DATABASE_URL);
  const tutorModel = configuredTutor(settings);
  if (!tutorModel) logger.warn('The tutor is off: TUTOR_BASE_URL is not set');

  const built = existsSync(CLIENT_FOLDER);
  if (!built) logger.warn('Serving the API alone: `npm run build` makes the desktop client');
  const site = built ? [clientRoutes(CLIENT_FOLDER)] : [];
  const server = createServer(createApp({ settings, database, logger, tutorModel }, site));
  const port = await listen(server, settings.HOST, settings.PORT);
  const stopped = stopSignal();
  logger.info({ host: settings.HOST, port }, 'listening');

  const sweeper = setInterval(() => {
    sweepExpired(database.db).catch(() => logger.warn('Could not remove expired sign-ins'));
  }, SWEEP_EVERY_MS);

  await stopped;
  clearInterval(sweeper);
  // The database stays open: a tutor's reply that outlasts this must still be stored or refunded.
  await drain(server);
  logger.info('stopped');
}

main().catch(exitWithError);
