import { AppError } from '../utils/appError';
import { forgetInspections } from './inspections/forgetInspections';
import { parameterReviews } from './parameters/parameterReviews';
import { savedModules } from './savedModules';
import type { AppThunk } from './store';

/**
 * Removes the open crane's password, copies and records from the phone, except the parameter sets.
 * After a failure the crane stays open offline, so that the user sees the error and can retry.
 */
export function forgetModule(moduleSerial: string, directory: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session, credentials, copies }) => {
    // A connection would store everything again.
    await session.openOffline(moduleSerial);
    try {
      await credentials.remove(moduleSerial);
      await copies.removeDirectory(directory);
    } catch (cause) {
      throw new AppError('PHONE_STORAGE_FAILED', `Removing ${directory} failed`, { cause });
    }
    await dispatch(forgetInspections(moduleSerial));
    await dispatch(parameterReviews.remove(moduleSerial));
    await dispatch(savedModules.remove(moduleSerial));
    await session.disconnect();
  };
}
