import { runScript } from './runScript';
import { startExpo } from './startExpo';

runScript(() => startExpo({ EXPO_PUBLIC_DEV_SERVER_PORT: '' }));
