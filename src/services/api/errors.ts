import type { ErrorCode, ErrorReply } from '@stemlark/domain/auth';
import { AxiosError } from 'axios';

/** A failed call, with a message that can be shown. `status` is 0 when nothing came back. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode | 'unreachable',
    message: string,
  ) {
    super(message);
  }
}

export function unreachable(): ApiError {
  return new ApiError(
    0,
    'unreachable',
    'Can’t reach Stemlark. Check your connection and try again.',
  );
}

export function toApiError(
  error: AxiosError<Partial<ErrorReply> | null>,
  waitedMs: number,
): ApiError {
  if (error.response) {
    const said = error.response.data?.error;
    const message = said?.message ?? 'Stemlark is having trouble. Try again in a moment.';
    return new ApiError(error.response.status, said?.code ?? 'internal', message);
  }
  // React Native on Android reports a timeout as a plain network error.
  const timedOut =
    error.code === AxiosError.ECONNABORTED || waitedMs >= (error.config?.timeout || Infinity);
  return timedOut
    ? new ApiError(0, 'timeout', 'Stemlark is taking too long to answer. Try again.')
    : unreachable();
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** The server gave no answer, or a proxy answered for it. */
export function isUnreachable(error: unknown): boolean {
  return [0, 502, 503, 504].some((status) => hasStatus(error, status));
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
