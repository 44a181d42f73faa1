import { act, screen } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { addScaffold } from '@/dev/testing/accountActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { renderSignedOutApp } from '@/dev/testing/renderSignedOutApp';
import { createTestServer, registerUser } from '@/dev/testing/testServer';

const { email, password } = testLogins.qualified_person;

async function signIn(typedEmail: string, typedPassword = password): Promise<void> {
  await fillFields({ 'E-mail address': typedEmail, Password: typedPassword });
  await pressControl('Sign in');
}

async function renderWithAccount() {
  const server = createTestServer();
  await registerUser(server, 'qualified_person');
  return renderSignedOutApp(server);
}

test('signs in with capitals and spaces around the address', async () => {
  await renderWithAccount();

  await signIn(` ${email.toUpperCase()} `);

  expect(await screen.findByRole('heading', { name: 'Weber Bau GmbH' })).toBeOnTheScreen();
});

test('keeps the address after a wrong password', async () => {
  await renderWithAccount();

  await signIn(email, 'wrong-password');

  expect(await screen.findByText(/E-mail address or password is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(email);
});

test('says so when the server cannot be reached', async () => {
  const { device } = await renderWithAccount();
  act(() => device.setOnline(false));

  await signIn(email);

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('explains a pending invitation link', async () => {
  renderSignedOutApp(createTestServer(), 'standfest://invitation?code=ABCDEFGHJKMN');

  expect(await screen.findByText(/To join the site, sign in/)).toBeOnTheScreen();
});

describe('after a 401', () => {
  async function expireSessionWithUnsentSite(): Promise<TestDevice> {
    const phone = await createTestDevice();
    phone.services.device.setOnline(false);
    await addScaffold(phone.account);
    await renderApp(phone);
    await phone.user.api.call('logout', {});
    act(() => phone.services.device.setOnline(true));
    await screen.findByText(/Unsent records wait on this phone/);
    return phone;
  }

  test('the same account sends its queue', async () => {
    const { user } = await expireSessionWithUnsentSite();

    await signIn(email);

    await screen.findByRole('button', { name: 'Everything is sent' });
    const { token } = await user.api.call('login', { body: { email, password } });
    const page = await user.api.withToken(token).call('pullChanges', {});
    expect(page.scaffolds).toMatchObject([{ label: 'North façade' }]);
  });

  test('another account does not inherit the queue', async () => {
    const { server } = await expireSessionWithUnsentSite();
    const foreman = await registerUser(server, 'foreman');

    await signIn(testLogins.foreman.email);

    await screen.findByRole('button', { name: 'Everything is sent' });
    expect((await foreman.api.call('pullChanges', {})).sites).toEqual([]);
  });
});
