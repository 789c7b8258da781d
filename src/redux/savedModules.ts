import { createSelector } from '@reduxjs/toolkit';

import {
  createSavedModule,
  maxPinnedSignalCount,
  savedModuleSchema,
  type ModuleStatus,
} from '../utils/crane/savedModule';
import { createRecordSlice } from './recordSlice';
import { storageHealthSlice } from './storageHealth';
import type { AppThunk } from './store';

export const savedModules = createRecordSlice({
  name: 'savedModules',
  version: 1,
  schema: savedModuleSchema,
});

/** The most recently connected first. */
export const selectSavedModules = createSelector([savedModules.selectAll], (modulesBySerial) =>
  Object.values(modulesBySerial).sort((left, right) =>
    right.lastConnectedAt.localeCompare(left.lastConnectedAt),
  ),
);

/** Unlike `update`, this dispatches nothing, which would undo a status that arrived meanwhile. */
function storeModule(serial: string): AppThunk<Promise<void>> {
  return (_dispatch, getState, { records }) =>
    records.runExclusive(async () => {
      const module = savedModules.selectAll(getState())[serial];
      if (module) await records.write(savedModules.kind, serial, module);
    });
}

/** Unlike other records, this one enters the state first: a full disk must not stop a connection. */
export function rememberModule(status: ModuleStatus, connectedAt: string): AppThunk<void> {
  return (dispatch, getState) => {
    const current = savedModules.selectAll(getState())[status.serial];
    const value = createSavedModule(status, connectedAt, current?.pinnedSignals);
    const isUnchanged = JSON.stringify(value) === JSON.stringify(current);
    if (isUnchanged && !getState().storageHealth.isCraneUnsaved) return;
    dispatch(savedModules.recordsChanged({ [status.serial]: value }));

    const finishSave = (isSaved: boolean) =>
      dispatch(storageHealthSlice.actions.craneSaveFinished({ isSaved }));
    dispatch(storeModule(status.serial)).then(
      () => finishSave(true),
      () => finishSave(false),
    );
  };
}

/** Also unpins any signal that is not in `offeredSignals`, which the user could not unpin. */
export function togglePinnedSignal(
  serial: string,
  signalId: string,
  offeredSignals: readonly { id: string }[],
) {
  return savedModules.update(serial, (module) => {
    if (!module) return null;
    const pinnedIds = module.pinnedSignals.filter((id) =>
      offeredSignals.some((signal) => signal.id === id),
    );
    const pinnedSignals = pinnedIds.includes(signalId)
      ? pinnedIds.filter((id) => id !== signalId)
      : [...pinnedIds, signalId].slice(0, maxPinnedSignalCount);
    return { ...module, pinnedSignals };
  });
}
