import { AxiosError, create, type AxiosInstance } from 'axios';

export interface Request {
  method: string;
  url: string;
  token?: string;
  body?: unknown;
}

export interface Reply {
  status: number;
  body: unknown;
}

/** Rejects when the network loses the request or its reply. */
export type Transport = (request: Request) => Promise<Reply>;

/** The app's HTTP client, with a function where the network would be. */
export function httpOver(transport: Transport): AxiosInstance {
  const http = create({
    async adapter(config) {
      const reply = await transport({
        method: config.method!.toUpperCase(),
        url: http.getUri(config),
        token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
        body: config.data && JSON.parse(config.data),
      }).catch(() =>
        Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
      );

      const response = {
        status: reply.status,
        data: reply.body,
        statusText: '',
        headers: {},
        config,
      };
      if (config.validateStatus!(reply.status)) return response;
      throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    },
  });
  return http;
}
