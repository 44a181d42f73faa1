import { openCards } from '../pages/sitePages';
import { captureScreen, expect, test } from '../support/fixtures';

test('accessibility: team of an owner', async ({ api, openPhone, t }) => {
  const owner = await api.createAccount({ role: 'site_manager' });
  const site = await owner.createSite();
  await owner.addMember(site, await api.createAccount());
  const painter = {
    role: 'foreman',
    name: 'Sabine Roth-Leutheusser von Hohenlohe',
    company: 'Malerbetrieb und Fassadensanierung Roth GmbH & Co. KG',
  } as const;
  await owner.addMember(site, await api.createAccount(painter));
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await openCards(page, site.name);
  await page.getByRole('button', { name: t('team.title') }).click();

  const email = api.createEmail();
  await page.getByRole('button', { name: t('team.invite.title') }).click();
  await page.getByRole('textbox', { name: t('auth.fields.email') }).fill(email);
  await captureScreen(page, 'team-invite');

  await page.getByRole('button', { name: t('team.invite.submit') }).click();
  await expect(page.getByRole('button', { name: email })).toBeVisible();
  await captureScreen(page, 'team');

  await page.getByRole('button', { name: email }).click();
  await expect(page.getByText(t('team.invitations.revoke'))).toBeVisible();
  await captureScreen(page, 'team-invitation-actions');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await page.getByRole('button', { name: 'Jana Krüger' }).click();
  await expect(page.getByText(t('team.remove.action'))).toBeVisible();
  await captureScreen(page, 'team-member-actions');

  await page.getByRole('button', { name: t('team.role.action') }).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await captureScreen(page, 'team-role');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await phone.goOffline();
  await expect(page.getByText(t('team.offline'))).toBeVisible();
  await captureScreen(page, 'team-offline');
});

test('accessibility: joining and leaving a site', async ({ api, openPhone, t }) => {
  const owner = await api.createAccount({ role: 'site_manager' });
  const foreman = await api.createAccount({ role: 'foreman' });
  const { email, role } = foreman.profile;
  const site = await owner.createSite();
  await owner.client.call('inviteMember', { path: { site_id: site.id }, body: { email, role } });
  const phone = await openPhone({ account: foreman });
  const { page } = phone;
  await page.getByRole('button', { name: t('team.join.open') }).click();
  await expect(page.getByText(t('team.join.hint'))).toBeVisible();
  await captureScreen(page, 'team-join');

  await phone.openLink(`standfest://invitation?code=${await api.readMailedCode(email)}`);
  await expect(page.getByText(t('team.join.linkSubtitle', { email }))).toBeVisible();
  await page.getByRole('button', { name: t('team.join.submit') }).click();
  await page.getByRole('button', { name: t('team.title') }).click();
  await expect(page.getByText(t('team.readOnly'))).toBeVisible();
  await captureScreen(page, 'team-foreman');

  await page.getByRole('button', { name: t('team.leave.action') }).click();
  await expect(page.getByText(t('team.leave.message'))).toBeVisible();
  await captureScreen(page, 'team-leave');
});
