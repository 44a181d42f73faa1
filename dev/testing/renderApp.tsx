import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createDeviceStandIns, type DeviceStandIns } from '@/dev/standIns/deviceServices';
import type { DeviceSettings } from '@/dev/standIns/deviceState';
import type { Account } from '@/services/account';
import { startSession } from '@/services/sessionService';
import { hideToast } from '@/stores/feedbackStore';
import type { Role } from '@/types/records';

import { createTestServer, registerUser, type TestServer, type TestUser } from './testServer';

export interface TestDevice {
  server: TestServer;
  services: DeviceStandIns;
  user: TestUser;
  account: Account;
}

/** Signs a new user in on a new phone. Prepare records with `accountActions`, then call `renderApp`. */
export async function createTestDevice(
  role: Role = 'qualified_person',
  settings?: Partial<DeviceSettings>,
  server = createTestServer(),
): Promise<TestDevice> {
  const services = createDeviceStandIns({ server, clock: server.clock, settings });
  const user = await registerUser(server, role);
  return { server, services, user, account: await startSession(services, user.session) };
}

/** Mounts the whole app for a signed-in phone, and waits for its first screen. `initialUrl` starts it by a link. */
export async function renderApp(
  { services }: Pick<TestDevice, 'services'>,
  initialUrl: string | null = null,
): Promise<void> {
  services.device.settings.initialUrl = initialUrl;
  // The store outlives a test, and its last toast would satisfy the next test's wait.
  hideToast();
  render(<App services={services} />);
  await screen.findAllByTestId('sync-badge', { includeHiddenElements: true });
}
