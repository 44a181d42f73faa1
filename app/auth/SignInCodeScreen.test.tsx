import { act, screen } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { ApiClient } from '@/dev/server/apiClient';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { renderSignedOutApp } from '@/dev/testing/renderSignedOutApp';
import { createTestServer, registerUser, type TestServer } from '@/dev/testing/testServer';

const { email } = testLogins.foreman;

async function createServerWithAccount(): Promise<TestServer> {
  const server = createTestServer();
  await registerUser(server, 'foreman');
  return server;
}

async function mailCode(server: TestServer): Promise<string> {
  await new ApiClient(server).call('requestSignInCode', { body: { email } });
  return server.readMailedCode(email);
}

async function requestLink(buttonName = 'E-mail me a sign-in link'): Promise<void> {
  await fillFields({ 'E-mail address': email });
  await pressControl(buttonName);
  await screen.findByRole('heading', { name: 'Check your mail' });
}

async function typeCode(code: string): Promise<void> {
  await fillFields({ 'Sign-in code': code });
  await pressControl('Sign in');
}

test('asks only for the address before it mails a link', async () => {
  renderSignedOutApp(createTestServer());

  await pressControl('E-mail me a sign-in link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter the e-mail address/);
});

test('mails another link on request', async () => {
  const server = createTestServer();
  renderSignedOutApp(server);
  await requestLink();

  await pressControl('Send again');

  await screen.findByText('A new link is on its way');
  expect(server.mails).toMatchObject([{ to: email }, { to: email }]);
});

test('asks for a password after the first sign-in by a code in lower case', async () => {
  const server = await createServerWithAccount();
  renderSignedOutApp(server);
  await requestLink();

  await typeCode((await server.readMailedCode(email)).toLowerCase());

  expect(await screen.findByRole('heading', { name: 'Choose a password' })).toBeOnTheScreen();
});

test('sets up the profile of a new address', async () => {
  const server = createTestServer();
  renderSignedOutApp(server);
  await requestLink();
  await typeCode(await server.readMailedCode(email));

  await fillFields({ 'Full name': 'Murat Aydin', Company: 'Aydin Putz' });
  await pressControl('Foreman', 'radio');
  await pressControl('Create account');
  await pressControl('Not now');

  expect(await screen.findByRole('heading', { name: 'Aydin Putz' })).toBeOnTheScreen();
});

test('signs in when a link starts the app', async () => {
  const server = await createServerWithAccount();

  renderSignedOutApp(server, `standfest://sign-in?code=${await mailCode(server)}`);

  expect(await screen.findByText(/You are signed in/)).toBeOnTheScreen();
});

test('offers a new link in place of a used one', async () => {
  const server = await createServerWithAccount();
  const code = await mailCode(server);
  await new ApiClient(server).call('verifySignInCode', { body: { code } });

  renderSignedOutApp(server, `standfest://sign-in?code=${code}`);

  await screen.findByText(/wrong, used or expired/);
  await pressControl('Ask for a new link');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('replaces a forgotten password through a link opened while the app runs', async () => {
  const server = await createServerWithAccount();
  const api = new ApiClient(server);
  const { token } = await api.call('verifySignInCode', { body: { code: await mailCode(server) } });
  await api.withToken(token).call('changePassword', { body: { new_password: 'forgotten-password' } });
  const { device } = renderSignedOutApp(server);
  await requestLink('Forgot password?');
  const code = await server.readMailedCode(email);

  act(() => device.openLink(`standfest://sign-in?code=${code}`));
  await fillFields({ 'New password': 'replacement-password' });
  await pressControl('Save password');

  await screen.findByText('Password saved');
  await expect(
    api.call('login', { body: { email, password: 'replacement-password' } }),
  ).resolves.toMatchObject({
    profile: { email },
  });
});

test('says that the first sign-in by code cancelled the deletion request', async () => {
  const server = createTestServer();
  await (await registerUser(server, 'foreman')).api.call('requestDeletion');

  renderSignedOutApp(server, `standfest://sign-in?code=${await mailCode(server)}`);

  expect(await screen.findByText('Deletion request cancelled')).toBeOnTheScreen();
});
