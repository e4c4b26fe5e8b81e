import type { FakeApi } from '../fake/fakeApi';
import { createDevice, type RunningApp } from './device';
import type { Transport } from './transport';

export async function signIn(api: FakeApi, app: RunningApp, email: string) {
  await app.account.sendCode(email);
  await app.account.signInWithCode(email, api.accounts.mailedCode(email));
  await app.study().sync();
}

/** A new device on which this student has signed in and synced once. */
export async function signedInDevice(api: FakeApi, email: string, transport: Transport = api.send) {
  const device = createDevice(transport);
  const app = await device.launch();
  await signIn(api, app, email);
  return { device, app };
}
