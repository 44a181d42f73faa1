import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { CalendarDate, Coordinates } from '@/types/records';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseFiles {
  /** Creates the database when it does not exist. */
  open(name: string): Promise<SqlConnection>;
  exists(name: string): Promise<boolean>;
  listNames(): Promise<string[]>;
  /** The database must exist and have no open connection. */
  remove(name: string): Promise<void>;
}

export interface TokenStore {
  /** Resolves to null when nothing is stored, and rejects when the store cannot be read. */
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface StoredFile {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Paths are relative to the document directory, whose location changes between iOS updates. */
export interface FileStore {
  /** Creates missing parent directories and replaces an existing file, as does `writeBytes`. */
  moveIn(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to a URI that an image view can load, or to null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  /** Resolves to lower-case hexadecimal. */
  computeSha256(path: string): Promise<string>;
  /** Appends a JPEG file in the form that the platform's `FormData` can send. */
  appendToForm(form: FormData, fieldName: string, path: string): Promise<void>;
  /** Resolves to an empty list when the directory does not exist. */
  list(directory: string): Promise<StoredFile[]>;
  /** Does nothing when the file does not exist. */
  remove(path: string): Promise<void>;
  /** Also removes the contents. Does nothing when the directory does not exist. */
  removeDirectory(directory: string): Promise<void>;
}

export type PhotoPickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickFromGallery(maxCount: number): Promise<PhotoPickResult>;
  /** Resolves to the URIs of a pick during which Android killed the app. */
  getInterruptedPick(): Promise<string[]>;
  /** A picked URI names a copy in the app's cache, with its EXIF data, and never the gallery's original. */
  removePickedFile(uri: string): Promise<void>;
}

export interface ImageEncoder {
  /** Writes an upright temporary JPEG without metadata, never enlarged, and resolves to its URI. */
  encodeJpeg(sourceUri: string, maxEdgePixels: number, quality: number): Promise<string>;
}

export interface ViewCapturer {
  /** Writes `view` as a temporary JPEG of its size in device pixels, and resolves to its URI. */
  captureJpeg(view: View): Promise<string>;
}

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Asks for permission when needed, then waits a bounded time for a position. */
  requestPosition(): Promise<LocationResult>;
  /** Never prompts. Waits a bounded time when no recent position is known; resolves to null without permission or fix. */
  getRecentPosition(): Promise<Coordinates | null>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Replaces the notification with the same id. A null date shows it at once. `url` is the link that a tap opens. */
  schedule(id: string, date: Date | null, title: string, body: string, url: string): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
}

/** Delivers `standfest://` URLs, from links and from notification taps alike. */
export interface LinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): () => void;
}

export interface Printer {
  /** Renders an A4 PDF and resolves to its URI. Android takes the margins from the `@page` rule of `html`. */
  printToPdf(html: string, fileName: string): Promise<string>;
  /** Removes the PDFs of all accounts. Each is only a temporary copy for the share sheet. */
  removePdfs(): Promise<void>;
}

export interface ShareSheet {
  shareFile(uri: string, mimeType: 'application/pdf' | 'image/jpeg'): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** A hint for the UI and for retries, never a gate for requests. */
export interface Connectivity {
  /** Calls the listener with the current value and on each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LiveSocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface LiveSocket {
  send(data: string): void;
  close(): void;
}

export interface ServerConnection {
  /** The server's address without a trailing slash. */
  url: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: LiveSocketHandlers): LiveSocket;
}

export interface BackgroundScheduler {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface SystemApps {
  openSettings(): Promise<void>;
  callPhoneNumber(phoneNumber: string): Promise<void>;
}

export interface Clock {
  now(): Date;
}

export interface DatePickerProps {
  value: CalendarDate;
  /** True when `value` is not the form's value, since that is empty or before `minimumDate`. */
  isSuggested?: boolean;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** A BCP 47 tag. */
  locale: string;
  accessibilityLabel: string;
  onChange(value: CalendarDate): void;
  /** Called when the picker has closed itself, after a choice or without one. */
  onClose(): void;
}

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface QrScannerProps {
  onScan(text: string): void;
  onPermissionDenied(): void;
}

export interface NativeViews {
  /** Shown while mounted: a dialog on Android, an inline calendar on iOS. */
  DatePicker: ComponentType<DatePickerProps>;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}

/** What storage and sync need. None of it depends on React Native. */
export interface CoreServices {
  databases: DatabaseFiles;
  tokenStore: TokenStore;
  files: FileStore;
  server: ServerConnection;
  clock: Clock;
  createUuid(): string;
}

export interface DeviceServices extends CoreServices {
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  viewCapturer: ViewCapturer;
  location: LocationProvider;
  notifier: Notifier;
  links: LinkSource;
  printer: Printer;
  shareSheet: ShareSheet;
  connectivity: Connectivity;
  backgroundScheduler: BackgroundScheduler;
  systemApps: SystemApps;
  views: NativeViews;
}
