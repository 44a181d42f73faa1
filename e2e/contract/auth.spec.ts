import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';

import { buildRegistration, createEmail, PASSWORD } from '../support/requestBodies';
import { expect, expectFieldError, expectRefusal, test as base } from './fixtures';

const NEW_PROFILE = { name: 'Murat Aydin', company: 'Weber Bau GmbH', role: 'foreman' } as const;

const test = base.extend<{ requestCode(email: string): Promise<string> }>({
  requestCode: ({ api, server }, use) =>
    use(async (email) => {
      await api.call('requestSignInCode', { body: { email } });
      return server.readMailedCode(email);
    }),
});

test('registering gives an unverified profile with every reminder on', async ({ api }) => {
  const { profile } = await api.call('register', { body: buildRegistration() });

  expect(profile).toMatchObject({
    email_verified: false,
    has_password: true,
    notify_weekly: true,
    notify_before_expiry: true,
    notify_lead_days: 2,
    notify_due: true,
    notify_overdue: true,
  });
});

test('an address is taken whatever its case', async ({ api, owner }) => {
  const body = buildRegistration({ email: owner.profile.email.toUpperCase() });

  await expectRefusal(api.send('register', { body }), 409, 'email_taken');
});

test('an address without a domain is refused', async ({ api }) => {
  await expectFieldError(
    api.send('register', { body: buildRegistration({ email: 'jana' }) }),
    'email',
    'invalid',
  );
});

test('a password of 9 characters is refused', async ({ api }) => {
  await expectFieldError(
    api.send('register', { body: buildRegistration({ password: '123456789' }) }),
    'password',
    'too_short',
  );
});

test('a password is limited to 72 bytes, not characters', async ({ api }) => {
  await api.call('register', { body: buildRegistration({ password: 'ä'.repeat(36) }) });

  await expectFieldError(
    api.send('register', { body: buildRegistration({ password: 'ä'.repeat(37) }) }),
    'password',
    'too_long',
  );
});

test('login ignores case and spaces around the address', async ({ api, owner }) => {
  const session = await api.call('login', {
    body: { email: ` ${owner.profile.email.toUpperCase()} `, password: PASSWORD },
  });

  expect(session.profile.id).toBe(owner.profile.id);
});

test('login answers a wrong password and an unknown address alike', async ({ api, owner }) => {
  for (const email of [owner.profile.email, createEmail()]) {
    await expectRefusal(
      api.send('login', { body: { email, password: 'wrong password' } }),
      401,
      'invalid_credentials',
    );
  }
});

test('logout revokes only the calling session', async ({ api, owner }) => {
  const other = await api.call('login', { body: { email: owner.profile.email, password: PASSWORD } });

  await owner.api.call('logout');

  await expectRefusal(owner.api.send('getProfile'), 401, 'unauthorized');
  expect((await api.withToken(other.token).send('getProfile')).status).toBe(200);
});

test('a session expires after 90 days without use', async ({ owner }) => {
  await expectRefusal(owner.api.atTime(addDays(new Date(), 91)).send('getProfile'), 401, 'unauthorized');
});

test('use renews a session', async ({ owner }) => {
  await owner.api.atTime(addDays(new Date(), 60)).call('getProfile');

  expect((await owner.api.atTime(addDays(new Date(), 120)).send('getProfile')).status).toBe(200);
});

test('a code for a new address asks for a profile and stays valid', async ({ api, requestCode }) => {
  const email = createEmail();
  const code = await requestCode(email);

  await expectRefusal(api.send('verifySignInCode', { body: { code } }), 422, 'profile_required');
  const { profile } = await api.call('verifySignInCode', { body: { code, profile: NEW_PROFILE } });

  expect(profile).toMatchObject({ ...NEW_PROFILE, email, email_verified: true, has_password: false });
});

test('a code may be typed in lower case with spaces and hyphens', async ({ api, owner, requestCode }) => {
  const code = (await requestCode(owner.profile.email)).toLowerCase();

  const session = await api.call('verifySignInCode', {
    body: { code: ` ${code.slice(0, 4)}-${code.slice(4)} ` },
  });

  expect(session.profile.id).toBe(owner.profile.id);
});

test('a code works once', async ({ api, owner, requestCode }) => {
  const code = await requestCode(owner.profile.email);
  await api.call('verifySignInCode', { body: { code } });

  await expectRefusal(api.send('verifySignInCode', { body: { code } }), 422, 'invalid_code');
});

test('a code expires after 15 minutes', async ({ api, owner, requestCode }) => {
  const code = await requestCode(owner.profile.email);

  await expectRefusal(
    api.atTime(addMinutes(new Date(), 16)).send('verifySignInCode', { body: { code } }),
    422,
    'invalid_code',
  );
});

test('opening the link does not consume the code', async ({ api, owner, requestCode }) => {
  const code = await requestCode(owner.profile.email);

  await api.call('getSignInPage', { query: { code } });

  expect((await api.send('verifySignInCode', { body: { code } })).status).toBe(200);
});

test('the first code sign-in ends the password and the sessions of an unverified account', async ({
  api,
  owner,
  requestCode,
}) => {
  const { email } = owner.profile;

  await api.call('verifySignInCode', { body: { code: await requestCode(email) } });

  await expectRefusal(owner.api.send('getProfile'), 401, 'unauthorized');
  await expectRefusal(api.send('login', { body: { email, password: PASSWORD } }), 401, 'invalid_credentials');
});

test('a fresh code sign-in may replace the password without knowing it', async ({
  api,
  addMember,
  requestCode,
}) => {
  const { email } = (await addMember('foreman')).profile;
  const { token } = await api.call('verifySignInCode', { body: { code: await requestCode(email) } });

  await api.withToken(token).call('changePassword', { body: { new_password: 'a new password' } });

  expect((await api.send('login', { body: { email, password: 'a new password' } })).status).toBe(200);
});

test('the first code sign-in cancels the deletion request of an unverified account, and says so', async ({
  api,
  owner,
  requestCode,
}) => {
  await owner.api.call('requestDeletion');

  const session = await api.call('verifySignInCode', {
    body: { code: await requestCode(owner.profile.email) },
  });

  expect(session.profile.deletion_request).toBeUndefined();
  expect(session.deletion_request_cancelled).toBe(true);
});

test('a code sign-in keeps the deletion request of a verified account', async ({
  api,
  addMember,
  requestCode,
}) => {
  const member = await addMember('foreman');
  const request = await member.api.call('requestDeletion');

  const session = await api.call('verifySignInCode', {
    body: { code: await requestCode(member.profile.email) },
  });

  expect(session.profile.deletion_request).toEqual(request);
  expect(session.deletion_request_cancelled).toBeUndefined();
});

test('verifying the address in a session changes nothing else', async ({ owner, requestCode }) => {
  const deletion_request = await owner.api.call('requestDeletion');

  await owner.api.call('verifyEmail', { body: { code: await requestCode(owner.profile.email) } });

  expect(await owner.api.call('getProfile')).toEqual({
    ...owner.profile,
    deletion_request,
    email_verified: true,
  });
});

test('verifying the address consumes the code', async ({ api, owner, requestCode }) => {
  const body = { code: await requestCode(owner.profile.email) };

  await owner.api.call('verifyEmail', { body });

  await expectRefusal(api.send('verifySignInCode', { body }), 422, 'invalid_code');
});

test("another address's code verifies nothing and stays usable", async ({ owner, register, requestCode }) => {
  const other = await register();
  const body = { code: await requestCode(other.profile.email) };

  await expectRefusal(owner.api.send('verifyEmail', { body }), 422, 'invalid_code');

  expect((await other.api.send('verifyEmail', { body })).status).toBe(204);
});
