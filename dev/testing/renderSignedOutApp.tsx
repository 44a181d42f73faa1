import { render } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createDeviceStandIns, type DeviceStandIns } from '@/dev/standIns/deviceServices';

import type { TestServer } from './testServer';

/** Mounts the whole app on a new phone without a session. `initialUrl` starts it by a link. */
export function renderSignedOutApp(server: TestServer, initialUrl: string | null = null): DeviceStandIns {
  const services = createDeviceStandIns({ server, clock: server.clock, settings: { initialUrl } });
  render(<App services={services} />);
  return services;
}
