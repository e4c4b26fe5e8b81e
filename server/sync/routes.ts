import { batchSchema, newSetSchema } from '@stemlark/domain/changes';
import { pushStatus, type PushReply } from '@stemlark/domain/sync';
import { Router } from 'express';
import { z } from 'zod';
import { currentUser } from '../auth/guards';
import type { Db } from '../db/connection';
import { parseRequest } from '../http/errors';
import { requestedId } from '../http/ids';
import { pullSets } from './pull';
import { pushBatch } from './push';
import { createSet, deleteSet } from './sets';

const pullQuery = z.object({ since: z.coerce.number().int().min(0).default(0) });

export function syncRoutes(db: Db): Router {
  const router = Router();

  router.get('/sets', async (req, res) => {
    res.json(await pullSets(db, currentUser(res), parseRequest(pullQuery, req.query).since));
  });

  router.post('/sets', async (req, res) => {
    const fields = parseRequest(newSetSchema, req.body);
    const { set, created } = await createSet(db, currentUser(res).id, fields);
    res.status(created ? 201 : 200).json(set);
  });

  router.delete('/sets/:id', async (req, res) => {
    await deleteSet(db, currentUser(res).id, requestedId(req));
    res.sendStatus(204);
  });

  router.put('/responses', async (req, res) => {
    const results = await pushBatch(db, currentUser(res).id, parseRequest(batchSchema, req.body));
    res.status(pushStatus(results)).json({ results } satisfies PushReply);
  });

  return router;
}
