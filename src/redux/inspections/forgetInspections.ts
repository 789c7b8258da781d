import type { AppThunk } from '../store';
import { inspectionCursors, inspectionDrafts, removeRecords } from './records';
import { selectModuleRecords } from './selectors';
import { syncFinished } from './syncStatus';

/**
 * Removes the phone's inspections and drafts of one module, unsent ones included, and changes
 * nothing on the module. Disconnect first, or the next synchronisation copies the records again.
 */
export function forgetInspections(moduleSerial: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { inspections }) =>
    inspections.runExclusive(async () => {
      // First, so that after an interruption the removed records are listed again.
      await dispatch(inspectionCursors.remove(moduleSerial));
      for (const [id, draft] of Object.entries(inspectionDrafts.selectAll(getState()))) {
        if (draft.moduleSerial === moduleSerial) await dispatch(inspectionDrafts.remove(id));
      }
      const inspectionIds = selectModuleRecords(getState(), moduleSerial).map(({ id }) => id);
      await dispatch(removeRecords(moduleSerial, inspectionIds));
      dispatch(syncFinished({ moduleSerial, errorText: null }));
    });
}
