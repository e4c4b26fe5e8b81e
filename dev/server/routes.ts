import { addYears } from 'date-fns';
import { Router } from 'express';
import { currentUser, requireUser } from '../../server/auth/guards';
import { setPlanEnd } from '../../server/auth/users';
import type { Db } from '../../server/db/connection';
import { LOGINS } from './logins';
import type { Mailbox } from './mailbox';

/** What the dev app's sign-in panel and its `Billing` call. */
export function devRoutes(db: Db, mailbox: Mailbox): Router {
  const router = Router();

  router.get('/dev/logins', (_req, res) => {
    res.json({ logins: LOGINS.map(({ email, label }) => ({ email, label })) });
  });

  router.get('/dev/mailbox', ({ query: { to } }, res) => {
    res.json({ latest: mailbox.latest(typeof to === 'string' ? to.trim().toLowerCase() : '') });
  });

  // The pretend store takes no payment, and always has a purchase to restore.
  router.post(['/dev/purchase', '/dev/restore'], requireUser(db), async (_req, res) => {
    const expiresAt = addYears(new Date(), 1);
    await setPlanEnd(db, [currentUser(res).email], expiresAt);
    res.json({ active: true, expiresAt });
  });

  return router;
}
