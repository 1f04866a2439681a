import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { WelcomeScreen } from '../../../src/screens/onboarding/WelcomeScreen';
import { useSessionStore } from '../../../src/store/sessionStore';
import { ACCOUNT, createErrorResponse, failNetwork } from '../../support/fakeServer';
import { installBackButton, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { createTestServices } from '../../support/testServices';

// The native button renders nothing on Android.
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
}));

const SESSION = { token: 'new-token', account: ACCOUNT, isNewAccount: true };

async function createSignedOutServices() {
  const context = await createTestServices({ isSignedIn: false, isConnected: false });
  context.device.appleSignIn.isAvailable.mockResolvedValue(false);
  context.server.setHandler('POST /auth/magic', () => null);
  return context;
}

async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Create account');
}

test('sends a link to the trimmed address', async () => {
  const { services, server } = await createSignedOutServices();
  await renderScreen(WelcomeScreen, services);

  await submitEmail(' seller@example.com ');

  await screen.findByText('Check your inbox');
  expect(server.getRequestBodies('POST /auth/magic')).toEqual([{ email: 'seller@example.com', language: 'en' }]);
});

test("Android's back button returns to the form, with the address to correct", async () => {
  const pressBackButton = installBackButton();
  const { services } = await createSignedOutServices();
  await renderScreen(WelcomeScreen, services);
  await submitEmail('seller@exmaple.com');
  await screen.findByText('Check your inbox');

  pressBackButton();

  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('seller@exmaple.com');
});

test('explains an invalid address', async () => {
  const { services } = await createSignedOutServices();
  await renderScreen(WelcomeScreen, services);

  await submitEmail('seller');

  expect(screen.getByText('Enter an address such as you@example.com.')).toBeVisible();
});

test('offers a retry when the server is unreachable', async () => {
  const { services, server } = await createSignedOutServices();
  server.setHandler('POST /auth/magic', jest.fn().mockImplementationOnce(failNetwork));
  await renderScreen(WelcomeScreen, services);
  await submitEmail('seller@example.com');

  await pressButton('Retry');

  expect(await screen.findByText('Check your inbox')).toBeVisible();
});

test('starts a session from a link', async () => {
  const { services, server } = await createSignedOutServices();
  server.setHandler('POST /auth/magic/verify', () => SESSION);

  await renderScreen(WelcomeScreen, services, { token: 'link-token' });

  await waitFor(() =>
    expect(useSessionStore.getState().session).toEqual({ token: 'new-token', accountId: ACCOUNT.id }),
  );
});

test.each([
  ['linkUsed', /already been used/],
  ['linkExpired', /has expired/],
] as const)('explains %s', async (code, expectedMessage) => {
  const { services, server } = await createSignedOutServices();
  server.setHandler('POST /auth/magic/verify', () => createErrorResponse(400, code));

  await renderScreen(WelcomeScreen, services, { token: 'link-token' });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('sends the Apple credential with its nonce', async () => {
  const { services, server, device } = await createSignedOutServices();
  const credential = { identityToken: 'identity-token', nonce: 'nonce-1' };
  device.appleSignIn.isAvailable.mockResolvedValue(true);
  device.appleSignIn.requestCredential.mockResolvedValue(credential);
  await renderScreen(WelcomeScreen, services);

  fireEvent.press(await screen.findByTestId('apple-sign-in'));

  await waitFor(() => expect(server.getRequestBodies('POST /auth/apple')).toMatchObject([credential]));
});

test("does not sign in while the previous account's cache is being restored", async () => {
  const { services, device } = await createSignedOutServices();
  device.fileStorage.getItem.mockReturnValue(new Promise(() => undefined));

  await renderScreen(WelcomeScreen, services, { token: 'link-token' });

  expect(services.queryClient.getMutationCache().getAll()).toEqual([]);
});
