import type { Bundle } from '@stemlark/domain/sync';
import { Router } from 'express';
import { currentUser } from '../auth/guards';
import type { Db } from '../db/connection';
import { ApiError } from '../http/errors';
import { requestedId, requestedIds } from '../http/ids';
import { loadPeers } from '../peers/queries';
import { requireSet } from '../sync/sets';
import { loadCatalog, loadContent, loadFigure, loadPassages, loadQuestions } from './queries';

export function bankRoutes(db: Db): Router {
  const router = Router();

  router.get('/catalog', async (_req, res) => {
    res.json(await loadCatalog(db));
  });

  router.get('/questions', async (req, res) => {
    res.json({ questions: await loadQuestions(db, requestedIds(req)) });
  });

  router.get('/passages', async (req, res) => {
    res.json({ passages: await loadPassages(db, requestedIds(req)) });
  });

  router.get('/figures/:id', async (req, res) => {
    const bytes = await loadFigure(db, requestedId(req));
    if (!bytes) throw new ApiError('not_found', 'That figure does not exist.');
    // Its address is a hash of its bytes. "private" keeps paid content out of shared caches.
    res.type('webp').set('Cache-Control', 'private, max-age=31536000, immutable').send(bytes);
  });

  router.get('/downloads/:id', async (req, res) => {
    const userId = currentUser(res).id;
    const { questionIds } = await requireSet(db, userId, requestedId(req));
    const [content, peers] = await Promise.all([
      loadContent(db, questionIds),
      loadPeers(db, userId, questionIds),
    ]);
    res.json({ ...content, peers } satisfies Bundle);
  });

  return router;
}
