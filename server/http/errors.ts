import type { ErrorCode } from '@stemlark/domain/auth';
import type { z } from 'zod';

/** A refusal. Thrown from any route, it becomes the API's one error shape. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function signedOutError(): ApiError {
  return new ApiError('unauthorized', 'Your sign-in has ended. Sign in again to continue.');
}

export function describeMismatch({ issues: [first] }: z.ZodError): string {
  return [first?.path.join('.'), first?.message].filter(Boolean).join(': ');
}

/** A request's body, query or parameters, or a 400 that names the first thing wrong with them. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError('invalid_request', describeMismatch(result.error));
}
