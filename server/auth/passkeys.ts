import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { Passkey, User } from '@stemlark/domain/auth';
import { addMinutes } from 'date-fns';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { passkeyChallenges, passkeys, users } from '../db/schema/accounts';
import { webOrigins, type Settings } from '../settings';
import { toUser } from './users';

const CHALLENGE_MINUTES = 5;

/** An authenticator's reply. The library checks the rest of its shape, and throws if it is wrong. */
interface Credential {
  id: string;
}

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: string): Promise<boolean>;
}

function relyingParty(settings: Settings): string {
  return new URL(settings.PUBLIC_URL).hostname;
}

/** Android names an app by its signing certificate, where iOS and browsers give the site. */
function androidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${hash}`;
}

async function storeChallenge(db: Db, challenge: string, userId: string | null): Promise<void> {
  const expiresAt = addMinutes(new Date(), CHALLENGE_MINUTES);
  await db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

function expectations(db: Db, settings: Settings, userId: string | null): Expectations {
  return {
    expectedRPID: relyingParty(settings),
    expectedOrigin: [
      ...webOrigins(settings),
      ...settings.ANDROID_CERT_FINGERPRINTS.map(androidOrigin),
    ],
    // Checking a challenge spends it, so a recorded reply can't be played again.
    expectedChallenge: async (challenge) => {
      const spent = await db
        .delete(passkeyChallenges)
        .where(
          and(
            eq(passkeyChallenges.challenge, challenge),
            userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
            gt(passkeyChallenges.expiresAt, new Date()),
          ),
        );
      return spent.rowCount === 1;
    },
  };
}

function toPasskey({ id, name, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey {
  return {
    id,
    name,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export async function listPasskeys(db: Db, userId: string): Promise<Passkey[]> {
  const rows = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
  return rows.map(toPasskey);
}

export async function removePasskey(db: Db, userId: string, id: string): Promise<void> {
  await db.delete(passkeys).where(and(eq(passkeys.userId, userId), eq(passkeys.id, id)));
}

export async function creationOptions(
  db: Db,
  settings: Settings,
  user: User,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const options = await generateRegistrationOptions({
    rpName: 'Stemlark',
    rpID: relyingParty(settings),
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    excludeCredentials: (await listPasskeys(db, user.id)).map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(db, options.challenge, user.id);
  // The app's passkey library raises an alert when a browser ignores an extension. We need none.
  return { ...options, extensions: undefined };
}

/** Null if the authenticator's reply doesn't verify, or the passkey is registered already. */
export async function addPasskey(
  db: Db,
  settings: Settings,
  userId: string,
  { name, credential }: { name: string; credential: Credential },
): Promise<Passkey | null> {
  const result = await verifyRegistrationResponse({
    response: credential as RegistrationResponseJSON,
    ...expectations(db, settings, userId),
  }).catch(() => null);
  if (!result?.verified) return null;

  const { id, counter, publicKey } = result.registrationInfo.credential;
  const [row] = await db
    .insert(passkeys)
    .values({ id, userId, name, counter, publicKey: Buffer.from(publicKey).toString('base64url') })
    .onConflictDoNothing()
    .returning();
  return row ? toPasskey(row) : null;
}

/** Names no account: the device offers whichever passkeys it holds for this site. */
export async function requestOptions(
  db: Db,
  settings: Settings,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: relyingParty(settings),
    userVerification: 'required',
  });
  await storeChallenge(db, options.challenge, null);
  return options;
}

export async function userOfPasskey(
  db: Db,
  settings: Settings,
  credential: Credential,
): Promise<User | null> {
  const presented = eq(passkeys.id, credential.id);
  const [found] = await db
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(presented);
  if (!found) return null;

  const { id, counter, publicKey } = found.passkey;
  const result = await verifyAuthenticationResponse({
    response: credential as AuthenticationResponseJSON,
    credential: { id, counter, publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')) },
    ...expectations(db, settings, null),
  }).catch(() => null);
  if (!result?.verified) return null;

  await db
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: new Date() })
    .where(presented);
  return toUser(found.user);
}
