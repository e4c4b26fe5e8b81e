import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler, type Router } from 'express';
import helmet from 'helmet';
import { accountRoutes } from './auth/accountRoutes';
import { associationRoutes } from './auth/associationRoutes';
import { requirePlan, requireUser } from './auth/guards';
import { signInRoutes } from './auth/signInRoutes';
import { bankRoutes } from './bank/routes';
import { errorReplies } from './http/errorReplies';
import { ApiError } from './http/errors';
import { jsonBody } from './http/jsonBody';
import { requestLog } from './http/requestLog';
import { peerRoutes } from './peers/routes';
import type { Services } from './services';
import { webOrigins, type Settings } from './settings';
import { syncRoutes } from './sync/routes';
import { tutorRoutes } from './tutor/routes';

const BODY_LIMIT = '256kb';
/** Fits a full batch of the longest highlights. */
const BATCH_LIMIT = '4mb';
const PREFLIGHT_CACHE_SECONDS = 7200;

/** Elsewhere, a body is read only once its sender is known. */
const OPEN_PATHS = ['/auth', '/healthz', '/.well-known'];
/** A student's own work stays within reach after a plan lapses; these don't. */
const PAID_PATHS = ['/questions', '/passages', '/figures', '/downloads', '/tutor'];

function securityHeaders(settings: Settings): RequestHandler {
  const directives = {
    // The client's SQLite is WebAssembly, and its figures are fetched with a token into blobs.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
  };
  return helmet({ contentSecurityPolicy: { directives } });
}

/** The API, after `siteRoutes`: whatever else the entry point serves without a sign-in. */
export function createApp(services: Services, siteRoutes: readonly Router[]): Express {
  const { settings, logger, database } = services;
  const { db } = database;
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.use(
    requestLog(logger),
    securityHeaders(settings),
    cors({ origin: webOrigins(settings), credentials: true, maxAge: PREFLIGHT_CACHE_SECONDS }),
    compression(),
  );

  app.use(OPEN_PATHS, jsonBody(BODY_LIMIT));
  app.use(associationRoutes(settings), ...siteRoutes);
  app.use((_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/healthz', async (_req, res) => {
    await db.execute('select 1');
    res.sendStatus(204);
  });
  app.use(signInRoutes(services));

  app.use(requireUser(db));
  app.use(PAID_PATHS, requirePlan);
  app.put('/responses', jsonBody(BATCH_LIMIT));
  app.use(jsonBody(BODY_LIMIT));
  app.use(
    accountRoutes(services),
    bankRoutes(db),
    syncRoutes(db),
    peerRoutes(db),
    tutorRoutes(services),
  );

  app.use(() => {
    throw new ApiError('not_found', 'There is nothing at this address.');
  });
  app.use(errorReplies(logger));
  return app;
}
