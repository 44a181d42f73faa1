import Constants from 'expo-constants';

import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/services/device/deviceServices';
import { fileStore } from '@/services/device/fileStore';

import { createDevServerConnection } from './devServerConnection';

export function startOnPhone(): void {
  // The Go server runs on the computer that serves this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  registerApp(createDeviceServices(createDevServerConnection(hostname, fileStore)));
}
