import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { SetupError } from '../settings';

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 100;

/** Resolves to the port, which is a free one if 0 was asked for. `setting` is where to change it. */
export async function listen(
  server: Server,
  host: string,
  port: number,
  setting = 'PORT',
): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set ${setting} to another port.`
        : `Can't listen on ${host}:${port}: ${message}`,
    );
  }
  return (server.address() as AddressInfo).port;
}

/** Takes no new requests, and gives those under way a few seconds to finish. */
export async function drain(server: HttpServer): Promise<void> {
  // Node keeps a connection alive after its last reply, even on a closing server.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
