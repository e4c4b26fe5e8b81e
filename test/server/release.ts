import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';

interface RunningRelease {
  url: string;
  process: ChildProcess;
}

/** The release entry point in a process of its own, on a free port. Nothing here sends mail. */
export function startRelease(
  databaseUrl: string,
  env: Record<string, string> = {},
): Promise<RunningRelease> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: 'http://localhost',
      AUTH_SECRET: 'a secret that only these tests ever use',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'sign-in@stemlark.test',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  return new Promise((resolve, reject) => {
    child.once('exit', (status) => reject(new Error(`The server ended with status ${status}.`)));
    createInterface(child.stdout).on('line', (line) => {
      if (!line.includes('"listening"')) return;
      const { port } = JSON.parse(line) as { port: number };
      resolve({ url: `http://127.0.0.1:${port}`, process: child });
    });
  });
}
