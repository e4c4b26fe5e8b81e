import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { parseEnv } from 'node:util';
import { readSettings } from './settings';

const example = parseEnv(readFileSync('.env.example', 'utf8'));
const required = {
  DATABASE_URL: 'postgres://db.test/stemlark',
  PUBLIC_URL: 'https://study.test/',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'Stemlark <sign-in@study.test>',
};

it('names every missing setting, and the example file fills in none of them', () => {
  const lines = Object.keys(required).map((name) => `  ${name} is not set`);
  assert.throws(() => readSettings(example), {
    message: ['Check these settings (see .env.example):', ...lines].join('\n'),
  });
});

it('has the defaults that the example file shows', () => {
  assert.deepEqual(readSettings({ ...example, ...required }), readSettings(required));
});

it('says what is wrong with a value without repeating it', () => {
  assert.throws(
    () =>
      readSettings({ ...required, AUTH_SECRET: 'hunter2', PUBLIC_URL: 'study.test', PORT: 'http' }),
    ({ message }) =>
      /PUBLIC_URL: must.*AUTH_SECRET: must.*PORT: /s.test(message) && !message.includes('hunter2'),
  );
});

it('asks for the other half of a pair', () => {
  assert.throws(
    () => readSettings({ ...required, TUTOR_BASE_URL: 'http://model.test/v1' }),
    /TUTOR_MODEL is not set/,
  );
});
