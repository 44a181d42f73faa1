import { screen } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { renderSignedOutApp } from '@/dev/testing/renderSignedOutApp';
import { createTestServer, registerUser } from '@/dev/testing/testServer';

async function submitRegistration(email: string): Promise<void> {
  await pressControl('Create account');
  await fillFields({
    'Full name': 'Seán O’Brien',
    Company: ' Müller & Söhne ',
    'E-mail address': email,
    Password: 'ten-characters',
  });
  await pressControl('Foreman', 'radio');
  await pressControl('Create account');
}

test('creates an account and opens the tabs', async () => {
  renderSignedOutApp(createTestServer());

  await submitRegistration('sean@mueller.example');

  expect(await screen.findByRole('heading', { name: 'Müller & Söhne' })).toBeOnTheScreen();
});

test('refuses a taken address and keeps the form', async () => {
  const server = createTestServer();
  await registerUser(server, 'foreman');
  renderSignedOutApp(server);

  await submitRegistration(testLogins.foreman.email);

  expect(await screen.findByText(/already an account with this e-mail address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Seán O’Brien');
});

test('preselects no role', async () => {
  renderSignedOutApp(createTestServer());
  await pressControl('Create account');

  await pressControl('Create account');

  expect(await screen.findByText('Choose a role.')).toBeOnTheScreen();
});
