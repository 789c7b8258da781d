import type { LoadableSlice } from '../recordSlice';
import { downloadedManuals, loadDownloadedManuals } from './downloadedManuals';

export const manualSlices: LoadableSlice[] = [
  { ...downloadedManuals, load: loadDownloadedManuals },
];
