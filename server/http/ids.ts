import type { Request } from 'express';
import { z } from 'zod';
import { parseRequest } from './errors';

const MAX_IDS = 200;

const id = z.string().regex(/^[^\0]{1,200}$/, 'That is not an id.');
const idParams = z.object({ id });
const idsQuery = z.object({
  ids: z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(id).max(MAX_IDS)),
});

/** A route's `:id`. */
export function requestedId(req: Request): string {
  return parseRequest(idParams, req.params).id;
}

/** The list in `?ids=a,b`. */
export function requestedIds(req: Request): string[] {
  return parseRequest(idsQuery, req.query).ids;
}
