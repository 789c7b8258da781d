import * as v from 'valibot';

import { formatNumber, formatPercent } from '../format/numberFormat';
import { countSchema } from '../schemas';
import { decodeDriveStatus, isBitSet, type DriveStatus } from './driveStatus';

export const signalDefinitionSchema = v.object({
  id: v.string(),
  name: v.string(),
  unit: v.string(),
  decimals: v.pipe(countSchema, v.maxValue(6)),
  bitLabels: v.nullable(v.array(v.string())),
});

export type SignalDefinition = v.InferOutput<typeof signalDefinitionSchema>;

/** The labels of the bits that are set, such as "Up, Speed 2". */
export function describeBits(bitLabels: readonly string[], bits: number): string {
  return bitLabels.filter((_label, bitIndex) => isBitSet(bits, bitIndex)).join(', ') || 'None';
}

/** One line on what the hoist was doing, such as "Lowering · 58.9 Hz · 94% load · 821 V". */
export function summarizeSignals(values: Readonly<Record<string, number>>): string {
  const { status, outputFrequency, load, dcBusVoltage } = values;
  const parts = [
    status !== undefined && describeMotion(decodeDriveStatus(status)),
    outputFrequency !== undefined && `${formatNumber(outputFrequency, 1)} Hz`,
    load !== undefined && `${formatPercent(load)} load`,
    dcBusVoltage !== undefined && `${formatNumber(dcBusVoltage)} V`,
  ];
  return parts.filter(Boolean).join(' · ');
}

function describeMotion({ isRunning, isLowering }: DriveStatus): string {
  if (!isRunning) return 'Stopped';
  return isLowering ? 'Lowering' : 'Hoisting';
}
