import path from 'node:path';
import express, { Router } from 'express';

/** The desktop client. Its screens live under `/app`, clear of API paths such as `/sets`. */
export function clientRoutes(folder: string): Router {
  const router = Router();
  // These files carry a hash of their content in their names.
  for (const hashed of ['_expo', 'assets']) {
    router.use(
      `/${hashed}`,
      express.static(path.join(folder, hashed), { immutable: true, maxAge: '1y' }),
    );
  }
  router.use(express.static(folder));
  router.get('/app{/*screen}', (_req, res) => {
    res.sendFile('index.html', { root: folder });
  });
  return router;
}
