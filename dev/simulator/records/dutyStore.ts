import { RefusalError, type Schemas } from '../contract';

function calculateFullLoadHours(loadBins: Schemas['LoadBin'][]): number {
  return loadBins.reduce((sum, bin) => sum + (bin.runSeconds / 3600) * (bin.loadPct / 100) ** 3, 0);
}

function isSameBaseline(
  stored: Schemas['Baseline'],
  input: Schemas['BaselineInput'] | undefined,
): boolean {
  return (['id', 'kind', 'date', 'baselineFullLoadH'] as const).every(
    (key) => stored[key] === input?.[key],
  );
}

export function createDutyStore(
  initialDuty: Schemas['Duty'] | null,
  getLoadBins: () => Schemas['LoadBin'][],
) {
  let record: Schemas['DutyRecord'] = { revision: initialDuty ? 1 : 0, duty: initialDuty };

  function mergeBaselines(inputs: Schemas['BaselineInput'][]): Schemas['Baseline'][] {
    const stored = record.duty?.baselines ?? [];
    const kept = stored.slice(0, inputs.length);
    const isUnchanged = kept.every((baseline, index) => isSameBaseline(baseline, inputs[index]));
    if (!isUnchanged || Math.abs(inputs.length - stored.length) > 1) {
      throw new RefusalError(
        'INVALID_REQUEST',
        'baselines may only gain one entry or lose its last entry',
      );
    }
    const added = inputs.slice(stored.length).map((input) => ({
      ...input,
      recordedAtBaselineH: calculateFullLoadHours(getLoadBins()),
      previousDesignLifeH: record.duty?.designLifeH ?? null,
    }));
    return [...kept, ...added];
  }

  return {
    getRecord: () => record,
    writeDuty({ revision, duty }: Schemas['DutyWrite']): Schemas['DutyRecord'] {
      if (revision !== record.revision) {
        throw new RefusalError(
          'REVISION_CONFLICT',
          `The duty revision is ${record.revision}, not ${revision}`,
        );
      }
      record = {
        revision: revision + 1,
        duty: { ...duty, baselines: mergeBaselines(duty.baselines) },
      };
      return record;
    },
  };
}
