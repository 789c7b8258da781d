import { AppError, type ErrorCode } from './appError';

export const errorTexts: Record<ErrorCode, string> = {
  INVALID_ACCESS_CODE: 'That code is not right. Try again.',
  SERIAL_MISMATCH: 'A different crane answered. Nothing was sent to it.',
  LOCKED_OUT: 'Too many wrong codes. Wait a minute and try again.',
  INVALID_TOKEN: 'The crane asked the phone to sign in again. Nothing was changed. Try again.',
  FORBIDDEN: 'Enter the technician code to make changes.',
  NOT_FOUND: 'The crane no longer has this item.',
  INVALID_REQUEST: 'The crane did not accept these values. Check them and try again.',
  OUT_OF_RANGE: 'The drive does not allow this value.',
  READ_ONLY: 'This parameter cannot be changed from the app.',
  DRIVE_RUNNING: 'Stop the hoist to change this parameter',
  VALUE_CHANGED: 'The value on the drive changed in the meantime. Check it and try again.',
  PARAMETER_CONFLICT: 'This value conflicts with another parameter.',
  NO_ACTIVE_FAULT: 'The drive has no active fault to reset.',
  FAULT_CHANGED: 'A different fault is active now. Read it before you reset.',
  DISPLAY_CHANGED: 'The display changed before the key arrived. The key was ignored.',
  RUN_COMMAND_ACTIVE: 'A run command is active. Release the hoist controls, then reset again.',
  REVISION_CONFLICT: 'Someone else changed this in the meantime. Check it and try again.',
  STORAGE_FULL: 'The module’s storage is full. Delete sets or inspections that are not needed.',
  DUPLICATE_NAME: 'That name is already in use. Choose another.',
  FACTORY_ACCESS_CODE: 'A factory code cannot be used. Choose another code.',
  NOT_CONNECTED: 'The phone is not connected to the crane.',
  READINGS_STALE: 'The link to the crane is too weak to make changes. Move closer and try again.',
  TIMEOUT: 'The crane did not answer. Move closer or check module power.',
  CONNECTION_FAILED: 'The link to the crane dropped. Move closer or check module power.',
  MALFORMED_RESPONSE: 'The crane sent an answer that the app could not read. Try again.',
  CANCELLED: 'Cancelled.',
  PHONE_STORAGE_FAILED: 'The phone could not save this. Free some storage and try again.',
  NEWER_RECORD: 'A newer version of Hoistline saved this. Update the app to change it.',
  NO_OFFLINE_COPY: 'This phone has no copy yet. Connect to the crane to load it.',
  SHARE_FAILED: 'The file could not be shared. Free some storage and try again.',
  INVALID_FILE: 'This file could not be read.',
  CATALOG_UNREACHABLE: 'Connect to internet to download',
  DOWNLOAD_REFUSED: 'This manual is not available right now. Try again later.',
  DOWNLOAD_CORRUPT: 'The download arrived damaged. Try again.',
  TREND_TRUNCATED: 'The trend arrived incomplete. Download it again.',
  TREND_OVERWRITTEN: 'The module has overwritten this trend with newer ones.',
};

/** The user's text for anything that was thrown. */
export function describeError(error: unknown): string {
  if (!(error instanceof AppError)) return 'Something went wrong. Try again.';
  const { otherCrane, fileProblem } = error.details;
  if (otherCrane) {
    return `${otherCrane.name} (serial ${otherCrane.serial}) answered instead. Nothing was sent to it.`;
  }
  return fileProblem ?? errorTexts[error.code];
}
