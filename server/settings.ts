import { existsSync } from 'node:fs';
import { z } from 'zod';

/** A problem that the operator can fix; its message is printed without a stack. */
export class SetupError extends Error {}

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));
const whole = z.coerce.number().int().min(0);
const webUrl = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const origin = webUrl.transform((url) => new URL(url).origin);

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }),
});

const settingsSchema = databaseSchema
  .extend({
    PUBLIC_URL: origin,
    AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
    MAIL_FROM: z.string().includes('@', 'must hold an email address'),
    HOST: z.string().default('127.0.0.1'),
    PORT: whole.max(65_535).default(8080),
    TRUSTED_PROXIES: whole.default(0),
    OTHER_ORIGINS: list.pipe(z.array(origin)),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    HOURLY_CODES_PER_EMAIL: whole.min(1).default(10),
    HOURLY_SIGN_IN_CALLS_PER_CLIENT: whole.min(1).default(3000),
    IOS_APP_IDS: list,
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: list.pipe(
      z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/i, 'must be SHA-256, as AB:CD:…')),
    ),
    TUTOR_BASE_URL: webUrl.optional(),
    TUTOR_MODEL: z.string().optional(),
    TUTOR_API_KEY: z.string().optional(),
  })
  .superRefine((settings, context) => {
    const pairs = [
      ['TUTOR_BASE_URL', 'TUTOR_MODEL'],
      ['ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS'],
    ] as const;
    for (const pair of pairs) {
      const missing = pair.filter((name) => !settings[name]?.length);
      if (missing.length === 1) context.addIssue({ code: 'custom', path: missing });
    }
  });

/** Each one is described in .env.example. */
export type Settings = z.output<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

function check<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${name}: ${message}` : `  ${name} is not set`;
  });
  throw new SetupError(['Check these settings (see .env.example):', ...lines].join('\n'));
}

/** The process's variables, filled in from `.env` where there is one. */
function environment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

export function readSettings(env: Environment = environment()): Settings {
  return check(settingsSchema, env);
}

/** The one setting that the command-line tools need. */
export function readDatabaseUrl(env: Environment = environment()): string {
  return check(databaseSchema, env).DATABASE_URL;
}

export function webOrigins(settings: Settings): string[] {
  return [settings.PUBLIC_URL, ...settings.OTHER_ORIGINS];
}
