import { useMutation } from '@tanstack/react-query';

import { AppError } from '../../utils/appError';
import { useServices } from '../ServicesContext';

/** Opens the share sheet with the CSV file that `createFile` returns. */
export function useCsvExport() {
  const { share } = useServices().adapters;
  return useMutation({
    // A cached mutation would retain the exported data.
    gcTime: 0,
    async mutationFn(createFile: () => { fileName: string; text: string }) {
      const file = createFile();
      await share.shareTextFile({ ...file, mimeType: 'text/csv' }).catch((cause: unknown) => {
        throw new AppError('SHARE_FAILED', `Could not share ${file.fileName}`, { cause });
      });
    },
  });
}
