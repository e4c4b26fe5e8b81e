import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0x05;
const WITH_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encoded = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cbor = (...entries: [string | number, unknown][]) =>
  isoCBOR.encode(new Map(entries) as never);

/** A device with one P-256 passkey for localhost, which answers challenges as WebAuthn lays down. */
export function softAuthenticator(ownOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const rawId = randomBytes(16);
  const identity = { id: encoded(rawId), rawId: encoded(rawId), type: 'public-key' };
  const header = (flags: number) =>
    Buffer.concat([sha256('localhost'), Buffer.from([flags, 0, 0, 0, 0])]);

  return {
    create({ challenge }: { challenge: string }) {
      const { x = '', y = '' } = publicKey.export({ format: 'jwk' });
      const coseKey = cbor(
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      );
      const modelId = Buffer.alloc(16);
      const authData = Buffer.concat([
        header(PRESENT_AND_VERIFIED | WITH_CREDENTIAL),
        modelId,
        Buffer.from([0, rawId.length]),
        rawId,
        coseKey,
      ]);
      const clientData = Buffer.from(
        JSON.stringify({ type: 'webauthn.create', challenge, origin: ownOrigin }),
      );
      const attestation = cbor(['fmt', 'none'], ['attStmt', new Map()], ['authData', authData]);
      return {
        ...identity,
        response: { clientDataJSON: encoded(clientData), attestationObject: encoded(attestation) },
      };
    },

    get({ challenge }: { challenge: string }, origin = ownOrigin) {
      const authData = header(PRESENT_AND_VERIFIED);
      const clientData = Buffer.from(JSON.stringify({ type: 'webauthn.get', challenge, origin }));
      const signature = sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey);
      return {
        ...identity,
        response: {
          clientDataJSON: encoded(clientData),
          authenticatorData: encoded(authData),
          signature: encoded(signature),
        },
      };
    },
  };
}
