import { inviteMember, openSettings } from './pages/accountPages';
import { sharePdf } from './pages/documentPages';
import { addScaffold, createSite, getBanner, getCard, openCards } from './pages/sitePages';
import { UserPages } from './pages/userPages';
import { expect, test } from './support/fixtures';

const SITE_NAME = 'Schulstraße Neubau';
const FACADE = 'North façade';
const TOWER = 'Stair tower';
const YELLOW_DEFECT = 'Toe board loose on lift 2';
const RED_DEFECT = 'Guardrail missing on lift 3';

test('a month on one site, in all three roles', async ({ api, browser, openPhone, setTime, t }) => {
  test.slow();
  const startDay = (day: string) => setTime(`2027-03-${day}T07:30+01:00`);
  await startDay('01');
  const foreman = new UserPages(await openPhone(), t, 'Murat Aydin', api.createEmail());
  const inspector = new UserPages(await openPhone(), t, 'Jana Krüger', api.createEmail());
  const manager = new UserPages(await openPhone(), t, 'Petra Weber', api.createEmail());

  await test.step('1 March: the foreman registers, and erects two scaffolds on a new site', async () => {
    await foreman.register('Foreman');
    await createSite(foreman.page, SITE_NAME);
    await addScaffold(foreman.page, TOWER, 2);
    await foreman.pressButtons('Back');
    await addScaffold(foreman.page, FACADE, 3);
    await expect(getBanner(foreman.page)).toContainText('Do not use');
  });

  await test.step('the foreman invites a qualified person, who releases both', async () => {
    await foreman.pressButtons('Invite a qualified person');
    await foreman.fillField('E-mail address', inspector.email);
    await foreman.pressButtons('Send invitation');
    await inspector.register('Qualified person');
    await inspector.joinSite(await api.readMailedCode(inspector.email));
    await openCards(inspector.page, TOWER);
    await inspector.releaseScaffold();
    await inspector.pressButtons('Back');
    await openCards(inspector.page, FACADE);
    await inspector.releaseScaffold();
    await expect(getBanner(foreman.page)).toContainText('Released until 08.03.2027');
  });

  await test.step('2 March: the morning round finds a yellow defect', async () => {
    await startDay('02');
    await foreman.pressButtons('Back', 'Start daily checks (2)');
    await foreman.getAnswer(1, 'no').click();
    await foreman.describeDefect(YELLOW_DEFECT, 'yellow');
    await foreman.chooseOption('3 days');
    await foreman.pressButtons('Save defect');
    await foreman.answerYes(2, 10);
    await foreman.pressButtons('Save check', 'Not in use today', 'Done');
    await expect(getCard(foreman.page, FACADE)).toContainText('Checked today');
  });

  await test.step('4 March: the missed day shows, and the defect is fixed', async () => {
    await startDay('04');
    await openCards(foreman.page, FACADE);
    await expect(foreman.page.getByRole('button', { name: 'Wednesday: Missed' })).toBeVisible();
    await foreman.closeDefect(YELLOW_DEFECT);
    await expect(foreman.getText('No open defects')).toBeVisible();
  });

  await test.step('5 March: a red defect blocks until it is fixed and inspected', async () => {
    await startDay('05');
    await foreman.pressButtons('Report defect');
    await foreman.describeDefect(RED_DEFECT, 'red');
    await foreman.takePhoto();
    await foreman.pressButtons('Save and block scaffold');
    await expect(getBanner(inspector.page)).toContainText('Blocked by a red defect');
    await inspector.closeDefect(RED_DEFECT);
    await inspector.releaseScaffold(RED_DEFECT);
    await expect(getBanner(foreman.page)).toContainText('Released until 12.03.2027');
  });

  await test.step('8 March: a storm blocks both, and the façade is released again', async () => {
    await startDay('08');
    await foreman.pressButtons('Back', 'Report event');
    await foreman.chooseOption('Storm');
    await foreman.pressButtons('Block 2 scaffolds', 'Block now');
    await expect(getBanner(inspector.page)).toContainText('Blocked: Storm');
    await inspector.releaseScaffold('Storm');
    await expect(getCard(foreman.page, FACADE)).toContainText('until 15.03.2027');
    await expect(getCard(foreman.page, TOWER)).toContainText('Blocked');
  });

  await test.step('17 March: the release has expired, and the inspector renews it', async () => {
    await startDay('17');
    await expect(getCard(foreman.page, FACADE)).toContainText('Overdue');
    await inspector.pressButtons('Back', 'Back');
    await inspector.page.getByRole('tab', { name: 'Due' }).click();
    await inspector.page.getByRole('button', { name: new RegExp(`${FACADE}.*2 days`) }).click();
    await inspector.releaseScaffold();
    await expect(getCard(foreman.page, FACADE)).toContainText('until 24.03.2027');
  });

  await test.step('22 March: a site manager joins, takes the site over and removes the inspector', async () => {
    await startDay('22');
    await foreman.pressButtons('Team');
    await inviteMember(foreman.page, manager.email, 'Site manager');
    await manager.register('Site manager');
    await manager.joinSite(await api.readMailedCode(manager.email));
    await foreman.page.getByRole('button', { name: manager.name }).click();
    await foreman.pressButtons('Transfer ownership');
    await foreman.confirmDialog('Transfer ownership');
    await manager.pressButtons('Team');
    await manager.page.getByRole('button', { name: inspector.name }).click();
    await manager.pressButtons('Remove from team');
    await expect(manager.getText('No qualified person is left')).toBeVisible();
    await manager.pressButtons('Remove', 'Back');
    await expect(inspector.getText(t('sync.unavailable.title'))).toBeVisible();
  });

  await test.step('26 March: the manager dismantles, archives and exports', async () => {
    await startDay('26');
    for (const label of [FACADE, TOWER]) {
      await openCards(manager.page, label);
      await manager.pressButtons('More actions', 'Mark as dismantled', 'Yes, dismantled', 'Back');
    }
    await manager.pressButtons('More actions', 'Archive site', 'Archive', 'Export PDF', 'Preview PDF');
    const { text } = await sharePdf(browser, manager.phone, 'Share PDF');
    for (const expected of [YELLOW_DEFECT, RED_DEFECT, 'Storm', inspector.name])
      expect(text).toContain(expected);
  });

  await test.step('the foreman asks for the account to be deleted', async () => {
    await foreman.pressButtons('Back', 'Back');
    await openSettings(foreman.page);
    await foreman.pressButtons('Request data deletion', 'Confirm deletion request');
    await expect(foreman.getText('Your data will be deleted on 09.04.2027')).toBeVisible();
  });
});
