import { throwIfAborted } from '../../utils/abort';
import { AppError } from '../../utils/appError';
import type { Manual } from '../../utils/manuals';
import type { DeviceAdapters } from '../deviceAdapters';
import { transferManual, type TransferOptions } from './transferManual';

const pdfDirectory = 'manuals/files';

const getPdfPath = (fileId: string) => `${pdfDirectory}/${fileId}.pdf`;

/** The PDFs on the phone. A file has the extension `.pdf` only after it has been verified. */
export function createManualFiles(adapters: DeviceAdapters) {
  const { files, system } = adapters;

  async function verifyFile({ sizeBytes, sha256 }: Manual, path: string) {
    const isIntact =
      (await files.getSizeBytes(path)) === sizeBytes &&
      (await files.calculateSha256(path)) === sha256;
    if (!isIntact) {
      throw new AppError('DOWNLOAD_CORRUPT', `Expected ${sizeBytes} bytes with SHA-256 ${sha256}`);
    }
  }

  /** Never rejects: `removeAllExcept` retries at the next launch. */
  const removePath = (path: string) => files.remove(path).catch(() => undefined);

  return {
    getUri: (fileId: string) => files.getUri(getPdfPath(fileId)),
    exists: (fileId: string) => files.exists(getPdfPath(fileId)),
    remove: (fileId: string) => removePath(getPdfPath(fileId)),

    /** Resolves to the id of a new, verified file. A failure leaves no file. */
    async download(manual: Manual, options: TransferOptions): Promise<string> {
      const fileId = system.createUuid();
      const partialPath = `${pdfDirectory}/${fileId}.partial`;
      // iOS suspends the app when the screen locks, which interrupts the transfer.
      const releaseScreen = system.keepScreenAwake();
      try {
        await transferManual(adapters, manual, partialPath, options);
        await verifyFile(manual, partialPath);
        throwIfAborted(options.signal);
        await files.move(partialPath, getPdfPath(fileId));
        return fileId;
      } catch (cause) {
        await removePath(partialPath);
        if (cause instanceof AppError) throw cause;
        throw new AppError('PHONE_STORAGE_FAILED', `Storing ${partialPath} failed`, { cause });
      } finally {
        releaseScreen();
      }
    },

    async removeAllExcept(fileIds: readonly string[]): Promise<void> {
      const keptPaths = new Set(fileIds.map(getPdfPath));
      const paths = (await files.listFiles(pdfDirectory)).map((name) => `${pdfDirectory}/${name}`);
      await Promise.all(paths.filter((path) => !keptPaths.has(path)).map(removePath));
    },
  };
}
