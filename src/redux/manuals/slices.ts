import type { LoadableSlice } from '../recordSlice';

export const manualSlices: LoadableSlice[] = [];
