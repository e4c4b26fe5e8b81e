import { buildHistory } from '@stemlark/domain/history';
import { recommend } from '@stemlark/domain/recommend';
import { Router } from 'express';
import { currentUser } from '../auth/guards';
import { loadCatalog } from '../bank/queries';
import type { Db } from '../db/connection';
import { requestedIds } from '../http/ids';
import { loadHistorySets } from '../sync/setStore';
import { loadOverall, loadPeers } from './queries';

export function peerRoutes(db: Db): Router {
  const router = Router();

  router.get('/peerstats', async (req, res) => {
    res.json(await loadPeers(db, currentUser(res).id, requestedIds(req)));
  });

  router.get('/peerstats/overall', async (_req, res) => {
    res.json(await loadOverall(db, currentUser(res).id));
  });

  router.get('/recommendations', async (_req, res) => {
    const userId = currentUser(res).id;
    const [catalog, sets] = await Promise.all([loadCatalog(db), loadHistorySets(db, userId)]);
    const generatedAt = new Date().toISOString();
    const chosen = recommend(catalog.entries, buildHistory(sets));
    res.json({ recommendations: chosen.map((each) => ({ ...each, userId, generatedAt })) });
  });

  return router;
}
