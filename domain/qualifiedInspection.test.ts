import {
  addScaffold,
  getScaffoldOverview,
  refuseRelease,
  releaseScaffold,
} from '@/dev/testing/accountActions';
import { createTestPhone } from '@/dev/testing/testPhone';
import { reportEvent } from '@/services/eventService';
import type { EventKind } from '@/types/records';

import {
  createQualifiedDraft,
  createResultSchema,
  isResultOffered,
  QUALIFIED_RESULTS,
  type ReleaseRestriction,
  type ResultValues,
  resumeQualifiedDraft,
  suggestReason,
} from './qualifiedInspection';

const draft = createQualifiedDraft('inspection-id', '2027-08-31', {
  scaffold_class: 3,
  load_kn_m2: 2,
  width_class: null,
});
const signedValues: ResultValues = {
  ...draft.resultValues,
  result: 'released',
  signatureName: 'Jana Krüger',
};

describe('result form', () => {
  test.each<[string, Partial<ResultValues>, string[]]>([
    ['accepts a signed release', {}, []],
    ['needs a signature', { signatureName: ' ' }, ['signatureName']],
    ['needs the conditions of a conditional release', { result: 'conditional' }, ['remarks']],
    ['needs a remark for "not released"', { result: 'not_released' }, ['remarks']],
    ['accepts the end of February as six months after 31 August', { deadline: '2028-02-29' }, []],
    ['refuses a deadline beyond six months', { deadline: '2028-03-01' }, ['deadline']],
    ['refuses a deadline in the past', { deadline: '2027-08-30' }, ['deadline']],
    ['needs every block ticked for a release', { tickedBlockIds: [] }, ['tickedBlockIds']],
    ['needs no tick for "not released"', { result: 'not_released', remarks: 'Ties', tickedBlockIds: [] }, []],
  ])('%s', (_name, fields, expectedFields) => {
    const schema = createResultSchema({ today: draft.startedOn, restriction: null, blockIds: ['storm-id'] });

    const { error } = schema.safeParse({ ...signedValues, tickedBlockIds: ['storm-id'], ...fields });

    expect(error?.issues.flatMap((issue) => issue.path) ?? []).toEqual(expectedFields);
  });
});

test.each<[ReleaseRestriction, string[]]>([
  ['no_answer', ['conditional', 'not_released']],
  ['open_red_defect', ['not_released']],
  ['block_raised', ['not_released']],
  ['configuration_changed', ['not_released']],
])('under %s offers only %j', (restriction, expectedResults) => {
  expect(QUALIFIED_RESULTS.filter((result) => isResultOffered(result, restriction))).toEqual(expectedResults);
});

test('drops the result and the signature of a draft from an earlier day', () => {
  const resumed = resumeQualifiedDraft({ ...draft, resultValues: signedValues }, '2027-09-01');

  expect(resumed.resultValues).toMatchObject({ result: null, signatureName: '' });
});

describe('suggestReason', () => {
  async function createScaffoldPhone() {
    const { account } = await createTestPhone();
    const { siteId, scaffoldId } = await addScaffold(account);
    const getReason = async () => suggestReason(await getScaffoldOverview(account, scaffoldId));
    return { account, siteId, scaffoldId, getReason };
  }

  test('suggests "initial" before the first inspection', async () => {
    const { getReason } = await createScaffoldPhone();

    expect(await getReason()).toBe('initial');
  });

  test('suggests "after_repair" after "not released"', async () => {
    const { account, scaffoldId, getReason } = await createScaffoldPhone();
    await refuseRelease(account, scaffoldId);

    expect(await getReason()).toBe('after_repair');
  });

  test.each<[EventKind, string]>([
    ['unused_today', 'recurring'],
    ['storm', 'after_event'],
    ['modification', 'after_modification'],
    ['manual_block', 'after_repair'],
  ])('after a release and %s suggests "%s"', async (kind, expectedReason) => {
    const { account, siteId, scaffoldId, getReason } = await createScaffoldPhone();
    await releaseScaffold(account, scaffoldId);
    await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind, note: 'Seen at 07:00' });

    expect(await getReason()).toBe(expectedReason);
  });
});
