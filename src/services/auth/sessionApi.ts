import type { Session } from '@stemlark/domain/auth';
import type { AxiosRequestConfig } from 'axios';
import type { Api } from '../api/api';
import { ApiError, hasStatus } from '../api/errors';
import type { Tokens } from '../services';

interface SessionEvents {
  onRefreshed(session: Session): Promise<void>;
  onEnded(): Promise<void>;
  onPlanRequired(): Promise<void>;
}

export interface SessionApi extends Api {
  /** Stops all further calls, so that nothing of this student's goes out in another's name. */
  close(): void;
}

const signedOut = (): ApiError => new ApiError(401, 'unauthorized', 'Sign in again to continue.');

/** One student's calls: adds the bearer token, and answers a 401 with a single refresh. */
export function sessionApi(
  open: Api,
  userId: string,
  stored: Tokens | null,
  events: SessionEvents,
): SessionApi {
  let tokens = stored;
  let refreshing: Promise<void> | null = null;
  let closed = false;

  async function send<T>(config: AxiosRequestConfig): Promise<T> {
    if (closed) throw signedOut();
    const bearer = tokens && { Authorization: `Bearer ${tokens.sessionToken}` };
    const reply = await open.request<T>({ ...config, headers: { ...config.headers, ...bearer } });
    if (closed) throw signedOut();
    return reply;
  }

  async function renew(): Promise<void> {
    try {
      const session = await send<Session>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken: tokens?.refreshToken },
      });
      if (session.user.id !== userId) throw signedOut();
      await events.onRefreshed(session);
      tokens = session;
    } catch (error) {
      if (hasStatus(error, 401) && !closed) await events.onEnded();
      throw error;
    }
  }

  function refresh(): Promise<void> {
    refreshing ??= renew().finally(() => {
      refreshing = null;
    });
    return refreshing;
  }

  async function sendSignedIn<T>(config: AxiosRequestConfig): Promise<T> {
    if (!tokens) await refresh();
    const used = tokens;
    try {
      return await send<T>(config);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (tokens === used) await refresh();
      return send<T>(config);
    }
  }

  return {
    async request<T>(config: AxiosRequestConfig): Promise<T> {
      try {
        return await sendSignedIn<T>(config);
      } catch (error) {
        if (hasStatus(error, 402) && !closed) await events.onPlanRequired();
        throw error;
      }
    },
    close() {
      closed = true;
    },
  };
}
