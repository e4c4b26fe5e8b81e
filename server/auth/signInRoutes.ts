import {
  codeRequestSchema,
  refreshRequestSchema,
  signInRequestSchema,
  type Session,
  type TokenDelivery,
} from '@stemlark/domain/auth';
import cookieParser from 'cookie-parser';
import { Router, type CookieOptions, type Request, type Response } from 'express';
import { ApiError, parseRequest, signedOutError } from '../http/errors';
import type { Services } from '../services';
import { issueCode, redeemCode } from './codes';
import { createCodeMailer } from './mailer';
import { requestOptions, userOfPasskey } from './passkeys';
import { hourlyLimit } from './rateLimit';
import { endSession, refreshSession, startSession, type IssuedSession } from './sessions';

const COOKIE = 'stemlark_refresh';

const REFUSALS = {
  code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  passkey: 'That passkey wasn’t recognized. Sign in with an email code instead.',
};

function presentedToken(req: Request): { token: string; delivery: TokenDelivery } {
  const { refreshToken } = parseRequest(refreshRequestSchema, req.body ?? {});
  if (refreshToken) return { token: refreshToken, delivery: 'body' };
  const cookie: unknown = req.cookies[COOKIE];
  return { token: typeof cookie === 'string' ? cookie : '', delivery: 'cookie' };
}

/** The routes that need no session token. */
export function signInRoutes({ database: { db, pool }, settings, logger }: Services): Router {
  const secret = settings.AUTH_SECRET;
  const mailCode = createCodeMailer(settings, logger);
  const limitEmail = hourlyLimit(pool, 'email', settings.HOURLY_CODES_PER_EMAIL);
  const limitClient = hourlyLimit(pool, 'client', settings.HOURLY_SIGN_IN_CALLS_PER_CLIENT);
  const cookieOptions: CookieOptions = {
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  };

  function deliver(res: Response, session: IssuedSession, delivery: TokenDelivery): void {
    const inCookie = delivery === 'cookie';
    if (inCookie) {
      const expires = new Date(session.sessionEndsAt);
      res.cookie(COOKIE, session.refreshToken, { ...cookieOptions, expires });
    }
    res.json({
      ...session,
      refreshToken: inCookie ? null : session.refreshToken,
    } satisfies Session);
  }

  const router = Router();
  router.use('/auth', cookieParser());

  router.post(['/auth/code', '/auth/passkey-options', '/auth/signin'], async (req, _res, next) => {
    await limitClient(req.ip ?? '');
    next();
  });

  router.post('/auth/code', async (req, res) => {
    const { email } = parseRequest(codeRequestSchema, req.body);
    await limitEmail(email);
    await issueCode(db, secret, email, mailCode);
    res.sendStatus(204);
  });

  router.post('/auth/passkey-options', async (_req, res) => {
    res.json(await requestOptions(db, settings));
  });

  router.post('/auth/signin', async (req, res) => {
    const request = parseRequest(signInRequestSchema, req.body);
    const user =
      request.method === 'code'
        ? await redeemCode(db, secret, request.email, request.code)
        : await userOfPasskey(db, settings, request.credential);
    if (!user) throw new ApiError('sign_in_refused', REFUSALS[request.method]);
    deliver(res, await startSession(db, user), request.delivery);
  });

  router.post('/auth/refresh', async (req, res) => {
    const { token, delivery } = presentedToken(req);
    const session = await refreshSession(db, secret, token);
    if (!session) throw signedOutError();
    deliver(res, session, delivery);
  });

  router.post('/auth/signout', async (req, res) => {
    const { token, delivery } = presentedToken(req);
    await endSession(db, token);
    if (delivery === 'cookie') res.clearCookie(COOKIE, cookieOptions);
    res.sendStatus(204);
  });

  return router;
}
