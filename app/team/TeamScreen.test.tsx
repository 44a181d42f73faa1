import { act, screen, waitFor } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { addMember, registerUser } from '@/dev/testing/testServer';

const INVITEE_EMAIL = 'sabine@maler-roth.example';

/** Thomas Weber owns the site and Murat Aydin is its foreman. The phone is that of `viewer`. */
async function openTeam(viewer: 'owner' | 'foreman'): Promise<TestDevice> {
  const isOwner = viewer === 'owner';
  const phone = await createTestDevice(isOwner ? 'site_manager' : 'foreman');
  const other = await registerUser(phone.server, isOwner ? 'foreman' : 'site_manager');
  const [owner, foreman] = isOwner ? [phone.user, other] : [other, phone.user];
  const site = await owner.api.call('createSite', {
    body: { client_id: phone.services.createUuid(), name: 'Schulstraße' },
  });
  await addMember(phone.server, owner, site.id, foreman);
  await renderApp(phone);
  await pressControl(/Schulstraße/);
  await pressControl(/Team/);
  return phone;
}

async function sendInvitation(email: string): Promise<void> {
  await pressControl('Invite member');
  await fillFields({ 'E-mail address': email });
  await pressControl('Qualified person', 'radio');
  await pressControl('Send invitation');
}

async function chooseInvitationAction(name: RegExp): Promise<void> {
  await sendInvitation(INVITEE_EMAIL);
  await pressControl(INVITEE_EMAIL);
  await pressControl(name);
}

describe('invitations', () => {
  test('lists an invited address that was typed with capitals', async () => {
    await openTeam('owner');

    await sendInvitation(' Sabine@Maler-Roth.example ');

    expect(await screen.findByText(INVITEE_EMAIL)).toBeOnTheScreen();
    expect(screen.getByText('Qualified person · valid until 25.01.2027')).toBeOnTheScreen();
  });

  test('refuses the address of a member', async () => {
    await openTeam('owner');

    await sendInvitation(testLogins.foreman.email);

    expect(await screen.findByText(/already on the team/)).toBeOnTheScreen();
  });

  test('mails an invitation again', async () => {
    const { server } = await openTeam('owner');

    await chooseInvitationAction(/Send again/);

    await waitFor(() => expect(server.mails.filter((mail) => mail.to === INVITEE_EMAIL)).toHaveLength(2));
  });

  test('revokes an invitation', async () => {
    await openTeam('owner');

    await chooseInvitationAction(/Revoke invitation/);

    expect(await screen.findByText('Nobody is waiting to join')).toBeOnTheScreen();
  });
});

test('lets an owner with an unverified address confirm it', async () => {
  const { server } = await openTeam('owner');

  await pressControl('Confirm address');
  await fillFields({ 'Code from the mail': await server.readMailedCode(testLogins.site_manager.email) });
  await pressControl('Confirm');

  await screen.findByRole('heading', { name: 'Members · 2' });
  await waitFor(() => expect(screen.queryByText('You get no e-mail about blocks')).toBeNull());
});

test('changes a role', async () => {
  await openTeam('owner');

  await pressControl(/Murat Aydin/);
  await pressControl(/Change role/);
  await pressControl('Qualified person', 'radio');

  expect(await screen.findByText('Qualified person · Weber Bau GmbH')).toBeOnTheScreen();
});

test('removes a member', async () => {
  await openTeam('owner');

  await pressControl(/Murat Aydin/);
  await pressControl(/Remove from team/);
  await pressControl('Remove');

  expect(await screen.findByRole('heading', { name: 'Members · 1' })).toBeOnTheScreen();
});

test('lets the owner leave only after a transfer', async () => {
  await openTeam('owner');
  await screen.findByText('Murat Aydin');
  expect(screen.queryByText('Leave site')).toBeNull();

  await pressControl(/Murat Aydin/);
  await pressControl(/Transfer ownership/);
  await pressControl('Transfer ownership');

  expect(await screen.findByText('Leave site')).toBeOnTheScreen();
});

test('offers a foreman no change to the team', async () => {
  await openTeam('foreman');

  await screen.findByText('Thomas Weber');

  expect(screen.queryByRole('button', { name: /Invite member|Thomas Weber|Murat Aydin/ })).toBeNull();
});

test('takes the site off the phone of a member who leaves', async () => {
  await openTeam('foreman');

  await pressControl(/Leave site/);
  await pressControl('Leave');

  expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
});

test('says that changes need a connection', async () => {
  const { services } = await openTeam('owner');
  await screen.findByText('Nobody is waiting to join');

  act(() => services.device.setOnline(false));

  expect(screen.getByText(/changing the team need a connection/)).toBeOnTheScreen();
});
