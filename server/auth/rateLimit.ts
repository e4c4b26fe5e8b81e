import { formatDistanceStrict } from 'date-fns';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors';
import { digest } from './secrets';

/** Returns a function that counts one call against a key, and refuses past `points` in an hour. */
export function hourlyLimit(
  pool: Pool,
  name: string,
  points: number,
): (key: string) => Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: 3600,
  });

  return async (key) => {
    try {
      await limiter.consume(digest(key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const wait = formatDistanceStrict(0, refusal.msBeforeNext, { roundingMethod: 'ceil' });
      throw new ApiError('rate_limited', `Too many sign-in attempts. Try again in ${wait}.`);
    }
  };
}
