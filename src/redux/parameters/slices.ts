import type { LoadableSlice } from '../recordSlice';
import { parameterReviews } from './parameterReviews';

export const parameterSlices: LoadableSlice[] = [parameterReviews];
