import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { Parameter } from '../../utils/parameters/parameter';
import {
  listSideEffects,
  type ParameterChange,
  type SaveState,
  type WriteResult,
} from '../../utils/parameters/parameterChange';
import { useServices } from '../ServicesContext';
import { readAfterWrite } from './parameters';

/** A save from its first write to its summary. `saveState` is null while there is none. */
export function useParameterSave(moduleSerial: string) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [saveState, setSaveState] = useState<SaveState | null>(null);

  /** Reads the whole drive again, for every screen, and shows the summary. */
  const finishSave = useCallback(
    async (before: readonly Parameter[], results: WriteResult[]) => {
      const after = await readAfterWrite(services, queryClient, moduleSerial, before);
      const sideEffects = after && listSideEffects(before, after, results);
      const isVerified = results.every(({ outcome }) => outcome === 'verified');
      services.adapters.system.playHaptic(isVerified ? 'success' : 'warning');
      setSaveState({ phase: 'finished', results, sideEffects });
    },
    [moduleSerial, queryClient, services],
  );

  async function writeChanges(changes: ParameterChange[]): Promise<WriteResult[]> {
    const connection = services.session.findConnection(moduleSerial);
    if (!connection) {
      return changes.map((change) => ({ ...change, outcome: 'notSent', cause: 'NOT_CONNECTED' }));
    }
    const { results } = await services.parameters.writeChanges(connection, changes, {
      onProgress: (finishedCount, totalCount) =>
        setSaveState({ phase: 'saving', finishedCount, totalCount }),
    });
    return results;
  }

  /** `before` is the read of the drive that `changes` were made on. */
  async function saveChanges(before: readonly Parameter[], changes: ParameterChange[]) {
    const results = await writeChanges(changes);
    await finishSave(before, results);
    return results;
  }

  return { saveState, saveChanges, finishSave, closeSummary: () => setSaveState(null) };
}
