import fc from 'fast-check';

import { runSequence } from './runSequence';
import { actionNames, faultNames, sequenceArbitrary } from './sequence';

const sequenceCount = Number(process.env.MODEL_SEQUENCE_COUNT ?? 20);
const seed = Number(process.env.MODEL_SEED ?? 1);
const timeoutMs = Math.max(sequenceCount, 20) * 10_000;

const expectedEvents = [
  ...actionNames.map((name) => `action ${name}`),
  ...faultNames.map((name) => `fault ${name}`),
  'connected to reconnecting',
  'reconnecting to connected',
  'connected to otherCrane',
  'stale while connected',
  'step as operator',
  'fault during a job',
  'unlocked',
  'drive write sent',
  'drive write unanswered',
  'value verified',
  'value mismatch',
  'value unconfirmed',
  'keypad value stored',
  'fault reset cleared',
  'set write finished',
  'set write interrupted',
  'set saved',
  'set renamed',
  'set copied',
  'set deleted',
  'inspection added',
  'inspection edited',
  'inspection deleted',
  'conflict resolved',
  'credential change applied',
];

it(
  `keeps the six invariants in ${sequenceCount} random sequences of actions and faults`,
  async () => {
    const coverage = {};

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (sequence) => runSequence(sequence, coverage)),
      // Shrinking would run hundreds of further sequences. The error names the failing step.
      { seed, numRuns: sequenceCount, endOnFailure: true },
    );

    // Sequences that never reach these states would pass without testing anything.
    expect(expectedEvents.filter((name) => !coverage[name])).toEqual([]);
    expect(coverage['step connected']).toBeGreaterThan(2 * coverage['step not connected']);
  },
  timeoutMs,
);
