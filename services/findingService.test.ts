import { addScaffold, checkScaffold } from '@/dev/testing/accountActions';
import { createTestPhone } from '@/dev/testing/testPhone';
import {
  type ChecklistDraft,
  createChecklistDraft,
  type Finding,
  getChecklistDraftKey,
} from '@/domain/checklistDraft';
import { countOutboxItems } from '@/domain/outboxItems';

import { readDraft, saveDraft } from './draftService';
import { blockWithoutPhoto, saveNewDefect } from './findingService';
import { listOutboxEntries } from './outboxService';
import { loadSnapshot } from './overviewService';
import { runSyncNow } from './sync/syncLoop';

const MINOR_DEFECT = { description: 'Tag illegible', color: 'green' as const, dueOn: null, photos: [] };

async function startCheck() {
  const { account } = await createTestPhone();
  const { siteId, scaffoldId } = await addScaffold(account);
  await runSyncNow(account);
  const inspectionId = account.services.createUuid();
  const draftKey = getChecklistDraftKey('daily', scaffoldId);
  await saveDraft(account, draftKey, createChecklistDraft(inspectionId, '2027-01-11'));
  const finding: Finding = {
    kind: 'daily',
    inspectionId,
    questionKey: 'tag_posted',
    questionText: 'Tag?',
    questionNumber: 1,
  };
  const readAnswers = async () => (await readDraft<ChecklistDraft>(account, draftKey))?.answers;
  return { account, target: { siteId, scaffoldId, finding }, readAnswers };
}

test('stores the answer together with its defect', async () => {
  const { account, target, readAnswers } = await startCheck();

  await saveNewDefect(account, target, MINOR_DEFECT);

  const defectId = (await loadSnapshot(account)).sites[0]?.scaffolds[0]?.openDefects[0]?.id;
  expect(await readAnswers()).toEqual({
    tag_posted: { key: 'tag_posted', text: 'Tag?', value: 'no', defect_id: defectId },
  });
});

test('does not change the draft of another check', async () => {
  const { account, target, readAnswers } = await startCheck();
  const finding = { ...target.finding, inspectionId: account.services.createUuid() };

  await saveNewDefect(account, { ...target, finding }, MINOR_DEFECT);

  expect(await readAnswers()).toEqual({});
});

test('counts a check and its block without a photo as one pending item', async () => {
  const { account, target } = await startCheck();

  await blockWithoutPhoto(account, target, 'Tie torn out');
  await checkScaffold(account, target.scaffoldId, { id: target.finding.inspectionId });

  expect(countOutboxItems(await listOutboxEntries(account))).toBe(1);
});
