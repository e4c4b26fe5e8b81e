import { createServer } from 'node:http';
import type { Express, Router } from 'express';
import { pino } from 'pino';
import { createApp } from '../../server/app';
import type { Database } from '../../server/db/connection';
import { drain, listen } from '../../server/http/listen';
import { configuredTutor, type Services } from '../../server/services';
import { readSettings } from '../../server/settings';
import { openMailbox, type Mailbox } from './mailbox';
import { devRoutes } from './routes';

export interface DevApiOptions {
  database: Database & { url: string };
  /** Answers unless the settings name a real model. */
  tutorModel: Services['tutorModel'];
  host?: string;
  port?: number;
  /** Settings in place of the local ones. */
  env?: Record<string, string | undefined>;
  siteRoutes?: Router[];
}

export interface DevApi {
  url: string;
  app: Express;
  mailbox: Mailbox;
  stop(): Promise<void>;
}

/** The real server, pointed at a local mailbox and given the dev routes. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { database, host = '127.0.0.1', port = 0, env, siteRoutes = [] } = options;
  const server = createServer();
  // Passkeys refuse an IP address, hence the name.
  const url = `http://localhost:${await listen(server, host, port, 'API_PORT')}`;
  const mailbox = await openMailbox();
  const settings = readSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Stemlark <sign-in@stemlark.test>',
    AUTH_SECRET: 'for development, where nothing is secret',
    HOURLY_CODES_PER_EMAIL: '1000',
    LOG_LEVEL: 'warn',
    ...env,
  });
  const logger = pino({ level: settings.LOG_LEVEL });
  const tutorModel = configuredTutor(settings) ?? options.tutorModel;
  const app = createApp({ settings, database, logger, tutorModel }, [
    devRoutes(database.db, mailbox),
    ...siteRoutes,
  ]);
  server.on('request', app);

  const stop = async (): Promise<void> => {
    await drain(server);
    await mailbox.close();
  };
  return { url, app, mailbox, stop };
}
