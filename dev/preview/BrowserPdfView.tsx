import type { PdfViewProps } from '../../src/components/NativeViewsContext';
import type { FilesAdapter } from '../../src/services/deviceAdapters';

export function createBrowserPdfView(_files: FilesAdapter) {
  return function BrowserPdfView(_props: PdfViewProps) {
    return null;
  };
}
