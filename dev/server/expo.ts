import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_APP = fileURLToPath(new URL('..', import.meta.url));

/** Runs Expo's command line on the dev app, with no use of the internet. */
export function runExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_APP,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without it, `expo start` downloads a debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return child;
}

/** Passes every connection on to Expo. A second port is a second origin, and so a second device. */
export function relayTo(port: number): Server {
  return createServer((socket) => {
    pipeline(socket, connect(port, 'localhost'), socket, () => socket.destroy());
  });
}
