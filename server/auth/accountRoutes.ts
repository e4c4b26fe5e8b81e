import {
  addPasskeyRequestSchema,
  passkeyIdSchema,
  profileRequestSchema,
  type User,
} from '@stemlark/domain/auth';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { users } from '../db/schema/accounts';
import { ApiError, parseRequest } from '../http/errors';
import type { Services } from '../services';
import { eraseStudent } from '../sync/erase';
import { currentUser } from './guards';
import { addPasskey, creationOptions, listPasskeys, removePasskey } from './passkeys';

export function accountRoutes({ database: { db }, settings }: Services): Router {
  const router = Router();

  router.get('/me', (_req, res) => {
    res.json(currentUser(res));
  });

  router.patch('/me', async (req, res) => {
    const profile = parseRequest(profileRequestSchema, req.body);
    const user = currentUser(res);
    await db.update(users).set(profile).where(eq(users.id, user.id));
    res.json({ ...user, ...profile } satisfies User);
  });

  router.delete('/me', async (_req, res) => {
    await eraseStudent(db, currentUser(res).id);
    res.sendStatus(204);
  });

  router.get('/passkeys', async (_req, res) => {
    res.json({ passkeys: await listPasskeys(db, currentUser(res).id) });
  });

  router.post('/passkeys/options', async (_req, res) => {
    res.json(await creationOptions(db, settings, currentUser(res)));
  });

  router.post('/passkeys', async (req, res) => {
    const request = parseRequest(addPasskeyRequestSchema, req.body);
    const passkey = await addPasskey(db, settings, currentUser(res).id, request);
    if (!passkey)
      throw new ApiError('invalid_request', 'The passkey couldn’t be added. Try again.');
    res.status(201).json(passkey);
  });

  router.delete('/passkeys/:id', async (req, res) => {
    await removePasskey(db, currentUser(res).id, parseRequest(passkeyIdSchema, req.params.id));
    res.sendStatus(204);
  });

  return router;
}
