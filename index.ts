import { registerApp } from '@/app/registerApp';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createServerConnection, requireHttpsUrl } from '@/services/device/serverConnection';

const server = createServerConnection(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));
registerApp(createDeviceServices(server));
