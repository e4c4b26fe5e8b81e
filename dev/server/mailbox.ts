import { CODE_LENGTH } from '@stemlark/domain/auth';
import PostalMime from 'postal-mime';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { listen } from '../../server/http/listen';

const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

type Command = 'MAIL' | 'RCPT' | 'DATA';

interface MailedCode {
  to: string;
  code: string;
}

export interface Mailbox {
  url: string;
  /** The latest code mailed to this address, or to anyone. */
  latest(to?: string): MailedCode | null;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps the codes it is sent and delivers nothing. */
export async function openMailbox(refuses?: (command: Command) => boolean): Promise<Mailbox> {
  const received: MailedCode[] = [];
  const verdict = (command: Command): Error | null =>
    refuses?.(command) ? Object.assign(new Error('Refused'), { responseCode: 554 }) : null;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, done) => done(verdict('MAIL')),
    onRcptTo: (_address, _session, done) => done(verdict('RCPT')),
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ text }) => {
          const code = text?.match(CODE)?.[0];
          if (code) received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, code })));
          done(verdict('DATA'));
        }, done);
    },
  });
  const port = await listen(smtp.server, '127.0.0.1', 0);
  return {
    url: `smtp://127.0.0.1:${port}`,
    latest: (to) => received.findLast((mail) => !to || mail.to === to) ?? null,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
