import { screen } from '@testing-library/react-native';

import { fillFields, openTab, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { addMember, registerUser } from '@/dev/testing/testServer';
import { DEFAULT_DAILY_TEMPLATE } from '@/domain/checklists';
import { loadSnapshot } from '@/services/overviewService';
import { createSite, editSite } from '@/services/siteService';
import type { TemplateItem } from '@/types/records';

function createTemplate(length: number): TemplateItem[] {
  return Array.from({ length }, (_, index) => ({ key: `q${index + 1}`, text: `Custom ${index + 1}?` }));
}

async function openEditor(phone: TestDevice): Promise<void> {
  await renderApp(phone);
  await openTab('Settings');
  await pressControl(/Daily check questions/);
  await pressControl(/Schulstraße/);
}

async function openEditorOffline(template: TemplateItem[] | null): Promise<TestDevice> {
  const phone = await createTestDevice();
  phone.services.device.setOnline(false);
  const siteId = await createSite(phone.account, { name: 'Schulstraße' });
  await editSite(phone.account, siteId, { daily_template: template });
  await openEditor(phone);
  return phone;
}

async function saveTemplate({ account }: TestDevice): Promise<TemplateItem[] | null | undefined> {
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Choose a site' });
  return (await loadSnapshot(account)).sites[0]?.site.daily_template;
}

test('adds a question', async () => {
  const phone = await openEditorOffline(null);

  await pressControl('Add question');
  await fillFields({ Question: 'Lighting works?' });
  await pressControl('Done');

  expect(await saveTemplate(phone)).toMatchObject([...DEFAULT_DAILY_TEMPLATE, { text: 'Lighting works?' }]);
});

test('rewords a question', async () => {
  const phone = await openEditorOffline(createTemplate(8));

  await pressControl(/Edit question 1:/);
  await fillFields({ Question: 'Gate closed?' });
  await pressControl('Done');

  expect((await saveTemplate(phone))?.[0]).toEqual({ key: 'q1', text: 'Gate closed?' });
});

test('reorders questions', async () => {
  const phone = await openEditorOffline(createTemplate(8));

  await pressControl('Move question 2 up');

  expect((await saveTemplate(phone))?.slice(0, 2)).toMatchObject([{ key: 'q2' }, { key: 'q1' }]);
});

test('removes a question', async () => {
  const phone = await openEditorOffline(createTemplate(9));

  await pressControl(/Edit question 9:/);
  await pressControl('Remove question');

  expect(await saveTemplate(phone)).toEqual(createTemplate(8));
});

test('resets to the default', async () => {
  const phone = await openEditorOffline(createTemplate(8));

  await pressControl('Reset to default');
  await pressControl('Reset');
  await screen.findByRole('heading', { name: '10 questions' });

  expect(await saveTemplate(phone)).toBeNull();
});

test('keeps at least 8 questions', async () => {
  await openEditorOffline(createTemplate(8));

  await pressControl(/Edit question 1:/);

  expect(await screen.findByRole('button', { name: 'Remove question' })).toBeDisabled();
});

test('allows at most 12 questions', async () => {
  await openEditorOffline(createTemplate(12));

  expect(await screen.findByRole('button', { name: 'Add question' })).toBeDisabled();
});

test('asks before it drops a typed question', async () => {
  await openEditorOffline(null);
  await pressControl('Add question');
  await fillFields({ Question: 'Lighting works?' });

  await pressControl('Close');

  expect(await screen.findByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('is read-only for a foreman', async () => {
  const phone = await createTestDevice('foreman');
  const owner = await registerUser(phone.server, 'site_manager');
  const body = { client_id: phone.services.createUuid(), name: 'Schulstraße' };
  await addMember(phone.server, owner, (await owner.api.call('createSite', { body })).id, phone.user);

  await openEditor(phone);

  expect(await screen.findByText(/Only the owner, site managers/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
