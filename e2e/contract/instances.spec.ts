import { ApiClient } from '@/dev/server/apiClient';

import { buildNewDefect } from '../support/requestBodies';
import { expect, test } from './fixtures';

test('each instance announces the writes of the other', async ({ server, owner, scaffold, listen }) => {
  const listeners = server.instances.map((instance) => listen(owner.token, instance));
  expect(listeners).toHaveLength(2);
  for (const listener of listeners) await listener.expectPull();

  for (const instance of server.instances) {
    await new ApiClient(instance)
      .withToken(owner.token)
      .call('createDefect', { body: buildNewDefect(scaffold.id) });

    for (const listener of listeners) await listener.expectPull();
  }
});

test('a logout on one instance closes the connections on both', async ({ server, owner, listen }) => {
  const listeners = server.instances.map((instance) => listen(owner.token, instance));
  for (const listener of listeners) await listener.expectPull();

  await owner.api.call('logout');

  await expect.poll(() => listeners.map((listener) => listener.closeCode)).toEqual([4401, 4401]);
});
