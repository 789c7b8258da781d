import type { LoadableSlice } from '../recordSlice';
import { phoneSets } from './phoneSets';

export const parameterSetSlices: LoadableSlice[] = [phoneSets];
