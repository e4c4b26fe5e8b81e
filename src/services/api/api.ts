import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { toApiError, unreachable } from './errors';

export interface Api {
  /** Resolves with the reply's body, or rejects with an ApiError. */
  request<T>(config: AxiosRequestConfig): Promise<T>;
}

export function createHttp(baseURL: string, options: { cookies: boolean }): AxiosInstance {
  return create({ baseURL, timeout: 15_000, withCredentials: options.cookies });
}

/** Calls made without a session. */
export function openApi(http: AxiosInstance): Api {
  return {
    async request<T>(config: AxiosRequestConfig): Promise<T> {
      const askedAt = performance.now();
      const { data } = await http.request<T>(config).catch((error: unknown) => {
        throw isAxiosError(error) ? toApiError(error, performance.now() - askedAt) : error;
      });
      // Stemlark sends JSON, a picture or nothing. Text is a proxy's page, and acknowledges nothing.
      if (typeof data === 'string' && data !== '') throw unreachable();
      return data;
    },
  };
}
