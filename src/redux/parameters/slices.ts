import type { LoadableSlice } from '../recordSlice';

export const parameterSlices: LoadableSlice[] = [];
