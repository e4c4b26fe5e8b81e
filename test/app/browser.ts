import type { Session } from '@stemlark/domain/auth';
import { createDevice } from './device';
import type { Reply, Request, Transport } from './transport';

/** The desktop client for tests: its refresh token is in a cookie that only replies can change. */
export function createBrowser(transport: Transport) {
  const cookie: Pick<Session, 'refreshToken'> = { refreshToken: null };

  async function withCookie(request: Request): Promise<Reply> {
    if (!request.url.startsWith('/auth/')) return transport(request);
    const reply = await transport({ ...request, body: { ...request.body!, ...cookie } });
    if (request.url === '/auth/signout') cookie.refreshToken = null;
    const session = reply.body as Session | undefined;
    if (!session?.refreshToken) return reply;
    cookie.refreshToken = session.refreshToken;
    return { ...reply, body: { ...session, refreshToken: null } };
  }

  const device = createDevice(withCookie, {
    surface: 'desktop',
    tokens: { delivery: 'cookie', load: async () => null, save: async () => undefined },
    files: null,
  });
  return { device, cookie };
}
