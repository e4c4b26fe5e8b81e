import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. Headers, queries and bodies, where secrets travel, are left out. */
export function requestLog(logger: Logger): RequestHandler {
  return (req, res, next) => {
    const { method, path } = req;
    const start = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      logger.info({ method, path, status: res.statusCode, ms }, 'request');
    });
    next();
  };
}
