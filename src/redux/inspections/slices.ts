import type { LoadableSlice } from '../recordSlice';

export const inspectionSlices: LoadableSlice[] = [];
