import type { LoadableSlice } from '../recordSlice';
import { inspectionCursors, inspectionDrafts, inspectionRecords } from './records';
import { syncStatusSlice } from './syncStatus';

export const inspectionSlices: LoadableSlice[] = [
  inspectionRecords,
  inspectionDrafts,
  inspectionCursors,
  syncStatusSlice,
];
