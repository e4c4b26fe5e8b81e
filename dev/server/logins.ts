import { addDays } from 'date-fns';
import { createAccounts } from '../../server/auth/users';
import type { Db } from '../../server/db/connection';
import { seedHistory } from './seedHistory';

interface Login {
  email: string;
  label: string;
  planDays: number;
  seed?(db: Db, userId: string): Promise<void>;
}

export const LOGINS: readonly Login[] = [
  { email: 'new@stemlark.test', label: 'New student', planDays: 365 },
  {
    email: 'history@stemlark.test',
    label: 'Student with history',
    planDays: 365,
    seed: seedHistory,
  },
  { email: 'lapsed@stemlark.test', label: 'Lapsed plan', planDays: -3 },
];

/** Makes whichever test logins are missing, and leaves the others' work alone. */
export async function seedLogins(db: Db): Promise<void> {
  for (const login of LOGINS) {
    await db.transaction(async (tx) => {
      const [created] = await createAccounts(
        tx,
        [{ email: login.email, displayName: login.label }],
        addDays(new Date(), login.planDays),
      );
      if (created) await login.seed?.(tx, created.id);
    });
  }
}
