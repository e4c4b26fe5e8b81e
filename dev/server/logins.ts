import { addDays } from 'date-fns';
import { createAccounts } from '../../server/auth/users';
import type { Db } from '../../server/db/connection';

interface Login {
  email: string;
  label: string;
  displayName: string;
  planDays: number;
  seed?(db: Db, userId: string): Promise<void>;
}

export const LOGINS: readonly Login[] = [
  { email: 'new@stemlark.test', label: 'New student', displayName: 'Noor', planDays: 365 },
  {
    email: 'history@stemlark.test',
    label: 'Student with history',
    displayName: 'Maya',
    planDays: 365,
  },
  { email: 'lapsed@stemlark.test', label: 'Lapsed plan', displayName: 'Leo', planDays: -3 },
];

/** Makes whichever test logins are missing, and leaves the others' work alone. */
export async function seedLogins(db: Db): Promise<void> {
  for (const login of LOGINS) {
    await db.transaction(async (tx) => {
      const [created] = await createAccounts(tx, [login], addDays(new Date(), login.planDays));
      if (created) await login.seed?.(tx, created.id);
    });
  }
}
