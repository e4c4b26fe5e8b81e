import { readFile } from 'node:fs/promises';
import { displayNameSchema, emailSchema } from '@stemlark/domain/auth';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { NewAccount } from '../auth/users';
import { SetupError } from '../settings';

const accountSchema = z.object({ email: emailSchema, displayName: displayNameSchema });

async function readRoster(file: string): Promise<string[][]> {
  try {
    const bytes = await readFile(file);
    const rows = parse(bytes, {
      bom: true,
      trim: true,
      // An address holds none of these, so the first is the file's. A name may hold the others.
      delimiter: /[,;\t]/.exec(bytes.toString())?.[0],
      relaxColumnCount: true,
      skipRecordsWithEmptyValues: true,
    });
    if (rows.flat().some((cell) => cell.includes('\uFFFD')))
      throw new Error('Some letters would be lost. Save it as UTF-8.');
    return /^e-?mail[^@]*$/i.test(rows[0]?.[0] ?? '') ? rows.slice(1) : rows;
  } catch (error) {
    throw new SetupError(`Can't read ${file}: ${(error as Error).message}`);
  }
}

/** The students that a command names, on its line or in a file. */
export async function namedAccounts(
  emails: string[],
  file: string | undefined,
): Promise<NewAccount[]> {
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
