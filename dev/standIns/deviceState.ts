import type { NotificationPermission } from '@/services/device/types';
import type { Coordinates } from '@/types/records';

type Permission = 'granted' | 'denied';

/** What the stand-ins answer. Tests change these at any time. */
export interface DeviceSettings {
  cameraPermission: Permission;
  galleryPermission: Permission;
  locationPermission: Permission;
  notificationPermission: NotificationPermission;
  /** What the user answers when asked while `notificationPermission` is `undetermined`. */
  notificationPromptAnswer: Permission;
  /** Null when the phone finds no position. */
  position: Coordinates | null;
  interruptedPickUris: string[];
  /** The link that starts the app. It is delivered once. */
  initialUrl: string | null;
}

export interface RecordedNotification {
  id: string;
  /** An ISO instant. */
  date: string;
  title: string;
  body: string;
  url: string;
}

/** What the app handed to the stand-ins. */
export interface DeviceRecords {
  scheduledNotifications: RecordedNotification[];
  deliveredNotifications: RecordedNotification[];
  notificationPromptCount: number;
  printedDocuments: { html: string; fileName: string; uri: string }[];
  sharedFiles: { uri: string; mimeType: string }[];
  sharedTexts: string[];
  calledPhoneNumbers: string[];
  settingsOpenCount: number;
  isBackgroundSyncRegistered: boolean;
}

export function createDeviceSettings(overrides?: Partial<DeviceSettings>): DeviceSettings {
  return {
    cameraPermission: 'granted',
    galleryPermission: 'granted',
    locationPermission: 'granted',
    notificationPermission: 'granted',
    notificationPromptAnswer: 'granted',
    position: { lat: 48.7758, lng: 9.1829 },
    interruptedPickUris: [],
    initialUrl: null,
    ...overrides,
  };
}

export function createDeviceRecords(overrides?: Partial<DeviceRecords>): DeviceRecords {
  return {
    scheduledNotifications: [],
    deliveredNotifications: [],
    notificationPromptCount: 0,
    printedDocuments: [],
    sharedFiles: [],
    sharedTexts: [],
    calledPhoneNumbers: [],
    settingsOpenCount: 0,
    isBackgroundSyncRegistered: false,
    ...overrides,
  };
}
