import { ERROR_STATUS, type ErrorReply } from '@stemlark/domain/auth';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { driverError, isOutage, isOwnerGone } from '../db/failures';
import { ApiError, signedOutError } from './errors';

function asRefusal(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isOwnerGone(error)) return signedOutError();
  // Express and its body parser mark what the client got wrong with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large', 'The request is too large.');
  if (status < 500) return new ApiError('invalid_request', 'The request could not be read.');
  return isOutage(error)
    ? new ApiError('unavailable', 'Stemlark is briefly unavailable. Try again.', { cause: error })
    : new ApiError('internal', 'Something went wrong on our side. Try again.', { cause: error });
}

export function errorReplies(logger: Logger): ErrorRequestHandler {
  return (error, req, res, next) => {
    if (res.headersSent) return next(error);
    const { code, message, cause } = asRefusal(error);
    if (cause) logger.error({ path: req.path, stack: driverError(cause).stack }, message);
    res.status(ERROR_STATUS[code]).json({ error: { code, message } } satisfies ErrorReply);
  };
}
