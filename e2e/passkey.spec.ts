import { expect, test } from './support/test';

async function signOutAndUsePasskey(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Use a passkey' }).click();
}

test('a passkey added in Settings signs in, until it is removed', async ({ desktop }) => {
  const devTools = await desktop.context().newCDPSession(desktop);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });

  await desktop.getByRole('tab', { name: 'Settings' }).click();
  await desktop.getByRole('button', { name: 'Add a passkey' }).click();
  await desktop.getByRole('button', { name: 'Continue' }).click();
  await expect(desktop.getByRole('button', { name: 'Remove My computer' })).toBeVisible();

  await signOutAndUsePasskey(desktop);
  await desktop.getByRole('tab', { name: 'Settings' }).click();
  await desktop.reload();
  await expect(desktop.getByText(/^Last used/)).toBeVisible();

  await desktop.getByRole('button', { name: 'Remove My computer' }).click();
  await desktop.getByRole('button', { name: 'Remove passkey' }).click();
  await expect(desktop.getByText(/^Last used/)).toBeHidden();
  await signOutAndUsePasskey(desktop);
  await expect(desktop.getByText('That passkey wasn’t recognized.')).toBeVisible();
});
