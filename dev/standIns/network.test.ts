import { ApiClient } from '@/dev/server/apiClient';
import { createInMemoryServer } from '@/dev/server/inMemoryServer';

import { createSettableClock } from './clock';
import { createNetworkStandIn } from './network';

function createNetwork() {
  const network = createNetworkStandIn(createInMemoryServer({ clock: createSettableClock() }));
  return { network, client: new ApiClient(network.server) };
}

test('fails a request while offline', async () => {
  const { network, client } = createNetwork();
  network.setOnline(false);

  await expect(client.call('getHealth')).rejects.toThrow('Network Error');
});

test('passes requests again after going online', async () => {
  const { network, client } = createNetwork();
  network.setOnline(false);
  network.setOnline(true);

  expect((await client.send('getHealth')).status).toBe(200);
});

test('drops an open socket once when going offline', async () => {
  const { network } = createNetwork();
  const onClose = jest.fn();
  await new Promise<void>((onOpen) =>
    network.server.openSocket('/live', { onOpen, onMessage: jest.fn(), onClose }),
  );

  network.setOnline(false);

  expect(onClose.mock.calls).toEqual([[1006]]);
});
