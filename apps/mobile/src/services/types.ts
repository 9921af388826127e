import type { AxiosAdapter } from 'axios';

import type { BillingService } from './billingService';
import type { PasskeyService } from './passkeyService';

export type SecureKey = 'sessionToken' | 'pendingRevocations';

/** The iOS keychain or the Android keystore. */
export interface SecureStorage {
  getItem(key: SecureKey): Promise<string | null>;
  setItem(key: SecureKey, value: string): Promise<void>;
  removeItem(key: SecureKey): Promise<void>;
}

/** Small strings only: Android limits one value to about 2 MB and all values to 6 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Durable files. Every `path` is relative, because iOS moves the app's container on update. */
export interface FileStorage {
  /** The read methods resolve to null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Returns a URI for `Image`. It is valid for this launch only and must not be stored. */
  getUri(path: string): Promise<string | null>;
  /** Returns the JPEG at `path` as a value for `FormData.append`. */
  createUploadPart(path: string): Promise<Blob | null>;
  /** Creates parent directories. An interrupted write never leaves partial content at `path`. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  removeFile(path: string): Promise<void>;
  removeDirectory(directory: string): Promise<void>;
}

export interface PhotoService {
  /** Opens the gallery and returns a temporary URI, or null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Returns, once, the selection that Android kept after it destroyed the app's activity. */
  recoverPickedPhoto(): Promise<string | null>;
  /** Returns a JPEG within the upload limits and deletes the temporary file at `uri`. */
  compressPhoto(uri: string): Promise<Uint8Array>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe call. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Socket {
  send(message: string): void;
  close(): void;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(data: unknown): void;
  onClose(code: number | undefined): void;
}

/** Everything that differs between a phone, the dev entry and a test. */
export interface AppServices {
  apiUrl: string;
  httpAdapter: 'xhr' | AxiosAdapter;
  openSocket(url: string, listeners: SocketListeners): Socket;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  photos: PhotoService;
  connectivity: ConnectivityService;
  openDeviceSettings(): Promise<void>;
  billing: BillingService;
  passkeys: PasskeyService;
}
