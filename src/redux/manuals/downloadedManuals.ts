import { createSelector } from '@reduxjs/toolkit';

import {
  downloadedManualSchema,
  getManualKey,
  type DownloadedManual,
  type Manual,
} from '../../utils/manuals';
import { createRecordSlice } from '../recordSlice';
import type { AppThunk } from '../store';

/** By manual key. Each record owns one file. */
export const downloadedManuals = createRecordSlice({
  name: 'downloadedManuals',
  version: 1,
  schema: downloadedManualSchema,
});

export const selectDownloadedManuals = createSelector([downloadedManuals.selectAll], (records) =>
  Object.values(records),
);

/** Changes the record first and removes its previous file second, so that a record has its file. */
function replaceManual(key: string, next: DownloadedManual | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { manuals }) => {
    let previousFileId: string | undefined;
    await dispatch(
      downloadedManuals.update(key, (current) => {
        previousFileId = current?.fileId;
        return next;
      }),
    );
    if (previousFileId) await manuals.files.remove(previousFileId);
  };
}

/** Never rejects: the download queue reports a failure, and the previous version stays. */
export function downloadManual(driveModel: string, manual: Manual): AppThunk<Promise<void>> {
  const key = getManualKey(driveModel, manual);
  return (dispatch, _getState, { manuals }) =>
    manuals.downloads.enqueue(key, async (options) => {
      const fileId = await manuals.files.download(manual, options);
      try {
        await dispatch(replaceManual(key, { driveModel, manual, fileId, lastPage: 1 }));
      } catch (error) {
        await manuals.files.remove(fileId);
        throw error;
      }
    });
}

export function removeManual(key: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { manuals }) => {
    manuals.downloads.cancel(key);
    return dispatch(replaceManual(key, null));
  };
}

/** Does nothing if an update has replaced the file, whose pages are numbered differently. */
export function saveLastPage({ driveModel, manual, fileId }: DownloadedManual, lastPage: number) {
  return downloadedManuals.update(getManualKey(driveModel, manual), (current) =>
    current?.fileId === fileId && current.lastPage !== lastPage
      ? { ...current, lastPage }
      : current,
  );
}

/** Removes records without a file, and the files that a killed download left without a record. */
function reconcileFiles(hasUnreadableRecords: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { manuals }) => {
    const records = Object.entries(downloadedManuals.selectAll(getState()));
    for (const [key, { fileId }] of records) {
      if (!(await manuals.files.exists(fileId))) await dispatch(downloadedManuals.remove(key));
    }
    // An unreadable record may own any of the other files.
    if (hasUnreadableRecords) return;
    await manuals.files.removeAllExcept(records.map(([, { fileId }]) => fileId));
  };
}

/** Resolves to the number of records that could not be read. */
export function loadDownloadedManuals(): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { manuals }) => {
    const unreadableCount = await dispatch(downloadedManuals.load());
    // The launch does not wait for this, and the next launch retries a failure.
    manuals.downloads
      .runExclusive(() => dispatch(reconcileFiles(unreadableCount > 0)))
      .catch(() => undefined);
    return unreadableCount;
  };
}
