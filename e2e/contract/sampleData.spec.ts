import { seedSampleData, testLogins } from '@/dev/sampleData/seedSampleData';
import { createCoreStandIns } from '@/dev/standIns/coreServices';

import { expect, test } from './fixtures';

test('the sample data is accepted and has a scaffold in every state', async ({ api, server }) => {
  const { files } = createCoreStandIns({ server: api.server });

  await seedSampleData(api.server, new Date(), { readMailedCode: server.readMailedCode, files });

  const { email, password } = testLogins.foreman;
  const { token } = await api.call('login', { body: { email, password } });
  const { scaffolds } = await api.withToken(token).call('pullChanges');
  expect(new Set(scaffolds.map((scaffold) => scaffold.state))).toEqual(
    new Set(['erected_not_released', 'released', 'blocked', 'dismantled']),
  );
});
