import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { toApiError } from './errors';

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
      try {
        return (await http.request<T>(config)).data;
      } catch (error) {
        throw isAxiosError(error) ? toApiError(error) : error;
      }
    },
  };
}
