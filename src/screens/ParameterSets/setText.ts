import { hasErrorCode, isUnconfirmed } from '../../utils/appError';
import { describeError } from '../../utils/errorText';
import type { SetKind, SetLocation } from '../../utils/parameterSets/parameterSet';

export const locationTexts: Record<SetLocation, string> = {
  phone: 'this phone',
  module: 'the module',
};

export const locationTitles: Record<SetLocation, string> = {
  phone: 'On this phone',
  module: 'On the module',
};

export const kindLabels: Record<SetKind, string | null> = {
  user: null,
  backup: 'Backup',
  commissioning: 'Commissioning',
};

/** The result of an action, as the props of a `Notice`. */
export interface ActionResult {
  tone: 'run' | 'alarm' | 'fault';
  title?: string;
  text: string;
}

export function describeSetError(error: unknown): string {
  if (hasErrorCode(error, 'READ_ONLY')) {
    return 'This is the backup of an unfinished write. Finish that write first.';
  }
  if (isUnconfirmed(error)) {
    return `${describeError(error)} Check the module’s sets once it answers again.`;
  }
  return describeError(error);
}
