import { setImmediate } from 'node:timers/promises';
import { connectInThisTab } from './tabHandOver';

jest.mock('./connection', () => ({
  connect: () => Promise.reject(new Error('The disk is full.')),
}));
jest.useFakeTimers();

test('trying again after a failure reloads, instead of waiting for this page’s own lock', async () => {
  let held = Promise.resolve();
  const browser = {
    BroadcastChannel: jest.fn(),
    sessionStorage: { getItem: () => null },
    location: { reload: jest.fn() },
    navigator: {
      locks: { request: (_name, hold) => (held = held.then(hold)) },
      storage: { getDirectory: async () => new Map() },
    },
  };
  Object.defineProperties(globalThis, Object.getOwnPropertyDescriptors(browser));

  await expect(connectInThisTab()).rejects.toThrow('full');
  void connectInThisTab();
  await setImmediate();
  expect(browser.location.reload).toHaveBeenCalledTimes(1);
});
