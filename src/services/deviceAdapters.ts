import type { AxiosInstance } from 'axios';

import type { Clock } from '../utils/clock';

export type Unsubscribe = () => void;

export interface AppConfig {
  appVersion: string;
  /** The same for every module, because each one runs its own network. */
  moduleOrigin: string;
  catalogOrigin: string;
  /** An unset field is hidden on the Support screen. */
  support: { name?: string; phone?: string; email?: string; website?: string; hours?: string };
}

export interface WifiCredentials {
  ssid: string;
  password: string;
}

export interface WifiNetwork {
  ssid: string;
  signalDbm: number;
}

/**
 * The platforms report joins ambiguously, so only a probe of the module proves one.
 * `failed` covers a wrong password, a cancelled dialog and an absent network alike.
 * `unavailable` means that the app may not join: the user joins in the system settings.
 */
export type JoinOutcome = 'joined' | 'uncertain' | 'failed' | 'unavailable';

export interface WifiAdapter {
  /** `scan` on Android, `prefixJoin` on iOS, `none` without the native module. */
  discovery: 'scan' | 'prefixJoin' | 'none';
  /** One entry per SSID. Rejects when the platform refuses to scan. */
  scanNetworks(): Promise<WifiNetwork[]>;
  /** Never rejects. Routes the app's traffic over the network unless the join failed. */
  joinNetwork(credentials: WifiCredentials, timeoutMs: number): Promise<JoinOutcome>;
  /** Like `joinNetwork`, for any network whose SSID starts with `ssidPrefix`. */
  joinNetworkByPrefix(ssidPrefix: string, password: string): Promise<JoinOutcome>;
  /** Routes the app's traffic over the Wi-Fi that was joined in the system settings. Never rejects. */
  bindToCurrentNetwork(): Promise<void>;
  /** Undoes every join and binding, which gives the app its internet back. Never rejects. */
  releaseNetwork(): Promise<void>;
}

export interface PermissionsAdapter {
  /** What scanning and joining need. `blocked` means that only the app settings can grant it. */
  requestWifiPermission(): Promise<'granted' | 'denied' | 'blocked'>;
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
}

export interface SocketHandlers {
  onMessage(text: string): void;
  /** Also called when the socket fails to open. Not called after `close()`. */
  onClose(): void;
}

export interface ModuleTransport {
  /** Trusts the module CA. The caller sets the URL, the headers and the timeout. */
  http: AxiosInstance;
  openSocket(url: string, token: string, handlers: SocketHandlers): { close(): void };
}

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecureStorage {
  /** Keys hold only ASCII letters, digits, `.`, `-` and `_`. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileDownload {
  /** Resolves for any HTTP status. On iOS it may never settle, so the caller needs a timeout. */
  result: Promise<{ statusCode: number }>;
  cancel(): void;
}

/** Paths are ASCII and relative to the app's data directory. Parent directories are created. */
export interface FilesAdapter {
  exists(path: string): Promise<boolean>;
  /** The names of the directory's files; empty when the directory is missing. */
  listFiles(directoryPath: string): Promise<string[]>;
  getSizeBytes(path: string): Promise<number>;
  /** Lower-case hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** The destination must not exist: iOS refuses to replace it. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  download(url: string, path: string, onProgress: (receivedBytes: number) => void): FileDownload;
  /** For `PdfView`. Never store it: the iOS container moves on update. */
  getUri(path: string): string;
}

/** A cancelled share sheet resolves. A failure rejects and leaves no partial file. */
export interface ShareAdapter {
  shareTextFile(file: { fileName: string; mimeType: string; text: string }): Promise<void>;
  /** Prints the HTML to a PDF on the phone and shares that file. */
  sharePdf(document: { fileName: string; html: string; paperSize: 'A4' | 'Letter' }): Promise<void>;
}

export type PickedFile =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge'; fileName: string }
  | { status: 'cancelled' };

export interface PickerAdapter {
  /** A file larger than `maxSizeBytes` is not read. */
  pickFile(maxSizeBytes: number): Promise<PickedFile>;
}

export interface SystemAdapter {
  createUuid(): string;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(kind: 'keyPress' | 'success' | 'warning'): void;
  /** Speaks the message when a screen reader is on. */
  announce(message: string): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Everything that differs between a phone and a stand-in, except views. */
export interface DeviceAdapters {
  config: AppConfig;
  clock: Clock;
  wifi: WifiAdapter;
  permissions: PermissionsAdapter;
  moduleTransport: ModuleTransport;
  catalogHttp: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  files: FilesAdapter;
  share: ShareAdapter;
  picker: PickerAdapter;
  system: SystemAdapter;
}
