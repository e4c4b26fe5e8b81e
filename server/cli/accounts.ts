/** `npm run accounts`: the operator's tool for accounts and plans. */
import { readFile } from 'node:fs/promises';
import { displayNameSchema, emailSchema, type User } from '@stemlark/domain/auth';
import { Command, InvalidArgumentError } from 'commander';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { createAccounts, setPlanEnd, toUser, type NewAccount } from '../auth/users';
import { openDatabase, type Db } from '../db/connection';
import { users } from '../db/schema/accounts';
import { readDatabaseUrl, SetupError } from '../settings';
import { exitWithError } from './exit';

const accountSchema = z.object({ email: emailSchema, displayName: displayNameSchema });

function endOfDay(day: string): Date {
  if (!z.iso.date().safeParse(day).success)
    throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
  const end = new Date(`${day}T23:59:59.999Z`);
  if (end < new Date()) throw new InvalidArgumentError('That day has passed.');
  return end;
}

async function readRoster(file: string): Promise<string[][]> {
  try {
    const rows = parse(await readFile(file), {
      bom: true,
      trim: true,
      delimiter: [',', ';', '\t'],
      relaxColumnCount: true,
      skipRecordsWithEmptyValues: true,
    });
    return /^e-?mail[^@]*$/i.test(rows[0]?.[0] ?? '') ? rows.slice(1) : rows;
  } catch (error) {
    throw new SetupError(`Can't read ${file}: ${(error as Error).message}`);
  }
}

async function namedAccounts(emails: string[], file: string | undefined): Promise<NewAccount[]> {
  const rows = [...emails.map((email) => [email]), ...(file ? await readRoster(file) : [])];
  if (rows.length === 0) throw new SetupError('Give at least one email address, or --file.');
  const problems: string[] = [];
  const accounts = new Map<string, NewAccount>();
  for (const [email = '', name] of rows) {
    const { data, error } = accountSchema.safeParse({
      email,
      displayName: name || email.split('@')[0],
    });
    if (data) accounts.set(data.email, data);
    else problems.push(`"${email}": ${error.issues[0]?.message}`);
  }
  if (problems.length > 0) throw new SetupError([...problems, 'Nothing was changed.'].join('\n'));
  return [...accounts.values()];
}

/** Runs in one transaction, so that a refusal changes nothing, and prints the accounts returned. */
async function report(work: (tx: Db) => Promise<User[]>): Promise<number> {
  const database = await openDatabase(readDatabaseUrl());
  const accounts = await database.db.transaction(work).finally(database.close);
  for (const { email, displayName, subscriptionActive, subscriptionExpiresAt } of accounts) {
    const day = subscriptionExpiresAt?.slice(0, 10);
    const plan = day ? `plan ${subscriptionActive ? 'active through' : 'ended'} ${day}` : 'no plan';
    console.log([email, displayName, plan].join('\t'));
  }
  return accounts.length;
}

async function changePlans(accounts: NewAccount[], planEnd: Date): Promise<void> {
  const missing = new Set(accounts.map(({ email }) => email));
  await report(async (tx) => {
    const found = await setPlanEnd(tx, [...missing], planEnd);
    for (const { email } of found) missing.delete(email);
    if (missing.size > 0)
      throw new SetupError(`No account for ${[...missing].join(', ')}. Nothing was changed.`);
    return found;
  });
}

const program = new Command('npm run accounts --').description(
  'Make accounts, and grant or revoke plans.',
);

function accountsCommand(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .argument('[emails...]')
    .option('--file <csv>', 'a row per student: email address, then an optional name');
}

accountsCommand('create', 'make accounts; one that exists is left as it is')
  .option('--until <date>', 'give the new accounts a plan through this day (UTC)', endOfDay)
  .action(async (emails: string[], { file, until }: { file?: string; until?: Date }) => {
    const accounts = await namedAccounts(emails, file);
    const created = await report((tx) => createAccounts(tx, accounts, until ?? null));
    console.log(`${created} created, ${accounts.length - created} already there.`);
  });

accountsCommand('grant', 'start or extend plans')
  .requiredOption('--until <date>', 'the last day of the plan (UTC)', endOfDay)
  .action(async (emails: string[], { file, until }: { file?: string; until: Date }) => {
    await changePlans(await namedAccounts(emails, file), until);
  });

accountsCommand('revoke', 'end plans now; the students’ work is kept').action(
  async (emails: string[], { file }: { file?: string }) => {
    await changePlans(await namedAccounts(emails, file), new Date());
  },
);

program
  .command('list')
  .description('print every account and its plan')
  .action(async () => {
    await report(async (tx) =>
      (await tx.select().from(users).orderBy(users.authSubject)).map(toUser),
    );
  });

program.parseAsync().catch(exitWithError);
