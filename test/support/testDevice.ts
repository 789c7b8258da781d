import { randomUUID } from 'node:crypto';

import type {
  PermissionsAdapter,
  PickedFile,
  PickerAdapter,
  ShareAdapter,
  SystemAdapter,
} from '../../src/services/deviceAdapters';

/** The phone's hardware and operating system: what a test arranges, and what it inspects. */
export function createTestDevice() {
  return {
    records: new Map<string, string>(),
    secrets: new Map<string, string>(),
    files: new Map<string, Uint8Array>(),
    /** While true, every write to storage, and every export, rejects. */
    isDiskFull: false,
    /** A write to storage is applied at once, and resolves after this time on the clock. */
    diskLatencyMs: 0,
    wifiPermission: 'granted' as Awaited<ReturnType<PermissionsAdapter['requestWifiPermission']>>,
    /** What the user picks next. Null cancels the picker. */
    fileToPick: null as { fileName: string; bytes: Uint8Array } | null,
    sharedFiles: [] as Parameters<ShareAdapter['shareTextFile']>[0][],
    sharedPdfs: [] as Parameters<ShareAdapter['sharePdf']>[0][],
    clipboardText: '',
    openedUrls: [] as string[],
    openedSettings: [] as ('app' | 'wifi')[],
    haptics: [] as string[],
    announcements: [] as string[],
    keepAwakeCount: 0,
    foregroundListeners: new Set<(isForeground: boolean) => void>(),
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function assertDiskHasSpace(device: TestDevice): void {
  if (device.isDiskFull) throw new Error('ENOSPC: no space left on device');
}

export function createSystemStandIns(device: TestDevice) {
  const permissions: PermissionsAdapter = {
    requestWifiPermission: async () => device.wifiPermission,
    openAppSettings: async () => void device.openedSettings.push('app'),
    openWifiSettings: async () => void device.openedSettings.push('wifi'),
  };

  const share: ShareAdapter = {
    async shareTextFile(file) {
      assertDiskHasSpace(device);
      device.sharedFiles.push(file);
    },
    async sharePdf(document) {
      assertDiskHasSpace(device);
      device.sharedPdfs.push(document);
    },
  };

  const picker: PickerAdapter = {
    async pickFile(maxSizeBytes): Promise<PickedFile> {
      const file = device.fileToPick;
      if (!file) return { status: 'cancelled' };
      if (file.bytes.length > maxSizeBytes) return { status: 'tooLarge', fileName: file.fileName };
      return { status: 'picked', ...file };
    },
  };

  const system: SystemAdapter = {
    createUuid: () => randomUUID(),
    copyText: async (text) => void (device.clipboardText = text),
    openUrl: async (url) => void device.openedUrls.push(url),
    playHaptic: (kind) => void device.haptics.push(kind),
    announce: (message) => void device.announcements.push(message),
    keepScreenAwake() {
      device.keepAwakeCount += 1;
      return () => void (device.keepAwakeCount -= 1);
    },
    subscribeToForeground(listener) {
      device.foregroundListeners.add(listener);
      return () => void device.foregroundListeners.delete(listener);
    },
  };

  return { permissions, share, picker, system };
}
