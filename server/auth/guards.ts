import type { User } from '@stemlark/domain/auth';
import type { RequestHandler, Response } from 'express';
import type { Db } from '../db/connection';
import { ApiError, signedOutError } from '../http/errors';
import { userOfToken } from './sessions';

export function requireUser(db: Db): RequestHandler {
  return async (req, res, next) => {
    const token = /^Bearer (\S+)$/i.exec(req.get('authorization') ?? '')?.[1];
    const user = token ? await userOfToken(db, token) : null;
    if (!user) throw signedOutError();
    res.locals.user = user;
    next();
  };
}

/** The student whom `requireUser` found. No route takes a user from anywhere else. */
export function currentUser(res: Response): User {
  return res.locals.user as User;
}

export const requirePlan: RequestHandler = (_req, res, next) => {
  if (!currentUser(res).subscriptionActive) {
    throw new ApiError('plan_required', 'Your plan is not active. Your work is saved.');
  }
  next();
};
