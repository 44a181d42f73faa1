import { screen } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp } from '@/dev/testing/renderApp';
import { renderSignedOutApp } from '@/dev/testing/renderSignedOutApp';
import { createTestServer, registerUser, type TestServer } from '@/dev/testing/testServer';

const { email, password } = testLogins.foreman;

/** Resolves to the mailed code. */
async function sendInvitation(server: TestServer, invitedEmail: string): Promise<string> {
  const { api } = await registerUser(server, 'site_manager');
  const site = await api.call('createSite', {
    body: { client_id: crypto.randomUUID(), name: 'Schulstraße' },
  });
  await api.call('inviteMember', {
    path: { site_id: site.id },
    body: { email: invitedEmail, role: 'foreman' },
  });
  return server.readMailedCode(invitedEmail);
}

async function typeCodeInvitedFor(invitedEmail: string): Promise<void> {
  const phone = await createTestDevice('foreman');
  const code = await sendInvitation(phone.server, invitedEmail);
  await renderApp(phone);
  await pressControl(/Enter invitation code/);
  await fillFields({ 'Invitation code': ` ${code.toLowerCase()} ` });
  await pressControl('Join site');
}

test('opens the site after a code in lower case', async () => {
  await typeCodeInvitedFor(email);

  expect(await screen.findByRole('heading', { name: 'Schulstraße' })).toBeOnTheScreen();
});

test('refuses the code of another address', async () => {
  await typeCodeInvitedFor('sabine@maler-roth.example');

  expect(await screen.findByText(/for another e-mail address/)).toBeOnTheScreen();
});

test('keeps an invitation link through the sign-in', async () => {
  const server = createTestServer();
  await registerUser(server, 'foreman');
  renderSignedOutApp(server, `standfest://invitation?code=${await sendInvitation(server, email)}`);

  await fillFields({ 'E-mail address': email, Password: password });
  await pressControl('Sign in');
  await pressControl('Join site');

  expect(await screen.findByRole('heading', { name: 'Schulstraße' })).toBeOnTheScreen();
});
