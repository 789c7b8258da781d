import { formatNumber } from '../format/numberFormat';
import type { RunLogEntry } from './eventLog';

export const directionLabels: Record<RunLogEntry['direction'], string> = {
  up: 'Hoisting',
  down: 'Lowering',
};

export const formatRunTitle = (runIndex: number) => `Run ${formatNumber(runIndex)}`;
