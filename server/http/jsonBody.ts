import express, { type RequestHandler } from 'express';
import { ApiError } from './errors';

/** Far more than any request needs, and too little to overflow the stack of what reads it. */
const MAX_DEPTH = 16;

function isDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((part) => isDeeperThan(depth - 1, part));
}

const refuseDeepNesting: RequestHandler = (req, _res, next) => {
  if (isDeeperThan(MAX_DEPTH, req.body))
    throw new ApiError('invalid_request', 'The request is nested too deeply.');
  next();
};

export function jsonBody(limit: string): RequestHandler[] {
  return [express.json({ limit }), refuseDeepNesting];
}
