import { testLogins } from '@/dev/sampleData/testLogins';
import { ApiClient } from '@/dev/server/apiClient';
import { createNodeServerConnection } from '@/dev/server/nodeServerConnection';

import { fillProfile, inviteMember, requestSignInLink } from './pages/accountPages';
import { CheckPages } from './pages/checkPages';
import { getBanner, openCards } from './pages/sitePages';
import { PREVIEW_PORT } from './support/environment';
import { expect, test as baseTest } from './support/fixtures';
import { GoServer, ServerStorage } from './support/goServer';
import { type MailServer, type ReceivedMail, startMailServer } from './support/mailServer';
import { buildNewScaffold, buildNewSite } from './support/requestBodies';

const API_PORT = PREVIEW_PORT + 40;
const SMTP_PORT = PREVIEW_PORT + 41;

/** The shared server writes mail to files, so this test runs one of its own that sends by SMTP. */
const test = baseTest.extend<{ stack: { serverUrl: string; mailServer: MailServer } }>({
  stack: async ({}, use) => {
    const storage = new ServerStorage('smtp');
    await storage.remove();
    const executablePath = await storage.buildExecutable('./dev');
    const mailServer = await startMailServer(SMTP_PORT, storage.dataDirectory);
    const server = new GoServer(executablePath, storage, API_PORT, mailServer.environment);
    try {
      await server.start();
      await use({ serverUrl: server.url, mailServer });
    } finally {
      await server.kill();
      await mailServer.stop();
      await storage.remove();
    }
  },
});

function findInText(text: string, pattern: RegExp): string {
  const [match] = pattern.exec(text) ?? [];
  if (!match) throw new Error(`${pattern} matches nothing in:\n${text}`);
  return match;
}

function readCode(mail: ReceivedMail): string {
  return findInText(mail.text, /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/);
}

/** Loads the page that the mail links to, and resolves to the app link on it. */
async function followLink(mail: ReceivedMail): Promise<string> {
  const response = await fetch(findInText(mail.text, /https?:\/\/\S+/));
  return findInText(await response.text(), /standfest:\/\/[^"\s]+/);
}

test('an invited qualified person without an account joins, releases a scaffold and is removed', async ({
  stack: { serverUrl, mailServer },
  openPhone,
  t,
}) => {
  test.slow();
  const client = new ApiClient(createNodeServerConnection(serverUrl));
  const managerSession = await client.call('register', { body: testLogins.site_manager });
  const foremanSession = await client.call('register', { body: testLogins.foreman });
  const managerClient = client.withToken(managerSession.token);
  const site = await managerClient.call('createSite', { body: buildNewSite() });
  const scaffold = await managerClient.call('createScaffold', { body: buildNewScaffold(site.id) });
  const { email, name, company } = testLogins.qualified_person;

  const { page: manager } = await openPhone({ serverUrl, account: { session: managerSession } });
  const { page: foreman } = await openPhone({ serverUrl, account: { session: foremanSession } });
  const inspectorPhone = await openPhone({ serverUrl });
  const inspector = inspectorPhone.page;

  await test.step('the site manager invites both', async () => {
    await openCards(manager, site.name);
    await manager.getByRole('button', { name: 'Team' }).click();
    await inviteMember(manager, testLogins.foreman.email, 'Foreman');
    await inviteMember(manager, email, 'Qualified person');
    await expect(manager.getByRole('heading', { name: 'Pending invitations · 2' })).toBeVisible();
  });

  await test.step('the foreman types the mailed code', async () => {
    const code = readCode(await mailServer.takeMail(testLogins.foreman.email));
    await foreman.getByRole('button', { name: 'Enter invitation code' }).click();
    await foreman.getByRole('textbox', { name: 'Invitation code' }).fill(code.toLowerCase());
    await foreman.getByRole('button', { name: 'Join site' }).click();
    await openCards(foreman, scaffold.label);
    await expect(getBanner(foreman)).toContainText('Do not use');
  });

  await test.step('the qualified person follows the link, gets an account by mail and joins', async () => {
    const invitation = await mailServer.takeMail(email);
    expect(invitation.subject).toContain(site.name);
    await inspectorPhone.openLink(await followLink(invitation));
    await requestSignInLink(inspector, email);
    await inspector
      .getByRole('textbox', { name: 'Sign-in code' })
      .fill(readCode(await mailServer.takeMail(email)));
    await inspector.getByRole('button', { name: 'Sign in', exact: true }).click();
    await fillProfile(inspector, name, company, 'Qualified person');
    await inspector.getByRole('button', { name: 'Create account' }).click();
    await inspector.getByRole('button', { name: 'Not now' }).click();
    await inspector.getByRole('button', { name: 'Join site' }).click();
    await expect(manager.getByText('Nobody is waiting to join')).toBeVisible();
  });

  await test.step('their release reaches the foreman', async () => {
    const checkPages = new CheckPages(inspectorPhone, t);
    await openCards(inspector, scaffold.label);
    await checkPages.getButton('Qualified inspection').click();
    await checkPages.answerRestAndContinue();
    await checkPages.signRelease(name);
    await expect(getBanner(foreman)).toContainText('Released until');
  });

  await test.step('once removed, their phone loses the site and the release stays', async () => {
    await manager.getByRole('button', { name }).click();
    await manager.getByRole('button', { name: 'Remove from team' }).click();
    await manager.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(inspector.getByText(t('sync.unavailable.title')).last()).toBeVisible();
    await inspectorPhone.restart();
    await expect(inspector.getByText('No sites yet')).toBeVisible();
    await expect(getBanner(foreman)).toContainText('Released until');
  });
});
