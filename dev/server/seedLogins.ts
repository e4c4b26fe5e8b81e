import { addDays } from 'date-fns';
import { createAccounts } from '../../server/auth/users';
import type { Db } from '../../server/db/connection';
import { LOGINS } from './logins';
import { seedHistory } from './seedHistory';

/** Makes whichever test logins are missing, and leaves the others' work alone. */
export async function seedLogins(db: Db): Promise<void> {
  for (const { email, label, planDays, history } of LOGINS) {
    await db.transaction(async (tx) => {
      const planEnd = addDays(new Date(), planDays);
      const [created] = await createAccounts(tx, [{ email, displayName: label }], planEnd);
      if (created && history) await seedHistory(tx, created.id);
    });
  }
}
