import { CODE_LIFETIME_MINUTES } from '@stemlark/domain/auth';
import nodemailer from 'nodemailer';
import type { Logger } from 'pino';
import { ApiError } from '../http/errors';
import type { Settings } from '../settings';

const TIMEOUT_MS = 8000;
const USE = `Enter this code in Stemlark to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const IGNORE = 'If you didn’t ask for it, you can ignore this email. Never share it with anyone.';

/** Mail clients drop style sheets, so the styles are inline. */
function codeEmail(code: string): { subject: string; text: string; html: string } {
  return {
    subject: `${code} is your Stemlark sign-in code`,
    text: `${code}\n\n${USE}\n\n${IGNORE}\n`,
    html: `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:32px 16px;background:#F6F5FB;color:#16161F;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <div style="max-width:400px;margin:0 auto;padding:32px;background:#FFFFFF;border:1px solid #E9E8F3;border-radius:16px">
    <p style="margin:0;font-size:18px;font-weight:700;color:#4F46D6">Stemlark</p>
    <h1 style="margin:20px 0 8px;font-size:22px">Your sign-in code</h1>
    <p style="margin:0">${USE}</p>
    <p style="margin:24px 0;padding:16px 0 16px 8px;background:#E8E6FF;border-radius:12px;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
    <p style="margin:0;font-size:14px;color:#5E5E7A">${IGNORE}</p>
  </div>
</body>
</html>`,
  };
}

function mailIsDown(cause?: unknown): ApiError {
  const message = 'We can’t send email right now. Try again in a few minutes.';
  return new ApiError('unavailable', message, { cause });
}

/** Mails a code. For an address without an account, the code is null and nothing is sent. */
export type MailCode = (to: string, code: string | null) => Promise<void>;

export function createCodeMailer(settings: Settings, logger: Logger): MailCode {
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  let lastSendFailed = false;

  async function send(to: string, code: string): Promise<void> {
    try {
      await transport.sendMail({ from: settings.MAIL_FROM, to, ...codeEmail(code) });
      lastSendFailed = false;
    } catch (cause) {
      const { command, responseCode } = cause as { command?: string; responseCode?: number };
      // To say that one address was refused would be to say that it has an account.
      if (command === 'RCPT TO')
        return logger.error({ responseCode }, 'The mail server refused a student’s address');
      lastSendFailed = true;
      throw mailIsDown(cause);
    }
  }

  /** Fares as a real message would, so that trouble with mail doesn't single out real accounts. */
  async function sendNothing(): Promise<void> {
    await transport.verify().catch((cause: unknown) => {
      throw mailIsDown(cause);
    });
    if (lastSendFailed) throw mailIsDown();
  }

  return (to, code) => (code === null ? sendNothing() : send(to, code));
}
