/** `npm run accounts`: the operator's tool for accounts and plans. */
import type { User } from '@stemlark/domain/auth';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { createAccounts, setPlanEnd, toUser, type NewAccount } from '../auth/users';
import { openDatabase, type Db } from '../db/connection';
import { users } from '../db/schema/accounts';
import { readDatabaseUrl, SetupError } from '../settings';
import { exitWithError } from './exit';
import { namedAccounts } from './roster';

function endOfDay(day: string): Date {
  if (!z.iso.date().safeParse(day).success)
    throw new InvalidArgumentError('Write it as YYYY-MM-DD.');
  const end = new Date(`${day}T23:59:59.999Z`);
  if (end < new Date()) throw new InvalidArgumentError('That day has passed.');
  return end;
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
