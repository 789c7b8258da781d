import type { LoadableSlice } from '../recordSlice';

export const parameterSetSlices: LoadableSlice[] = [];
