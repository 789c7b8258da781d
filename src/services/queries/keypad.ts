import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { createKeypad, emptyKeypadSnapshot } from '../module/keypad';
import { useServices } from '../ServicesContext';
import { useParameterSave } from './parameterSave';
import { useInterval } from './useInterval';

/** Follows live readings on the display, and presses on another phone. */
const pollIntervalMs = 500;

const subscribeToNothing = () => () => undefined;
const getEmptySnapshot = () => emptyKeypadSnapshot;

/** `keypad` is null without a connection. The summary of a stored value outlives a loss. */
export function useKeypad(moduleSerial: string, isVisible: boolean) {
  const { session, parameters } = useServices();
  const { saveState, finishSave, closeSummary } = useParameterSave(moduleSerial);
  const connection = useSyncExternalStore(session.subscribe, () =>
    session.findConnection(moduleSerial),
  );
  const keypad = useMemo(
    () =>
      connection &&
      createKeypad({
        connection,
        parameters,
        onStored: (before, result) => finishSave(before, [result]),
      }),
    [connection, finishSave, parameters],
  );
  const snapshot = useSyncExternalStore(
    keypad?.subscribe ?? subscribeToNothing,
    keypad?.getSnapshot ?? getEmptySnapshot,
  );

  useEffect(() => {
    if (!keypad || !isVisible) return;
    void keypad.refreshDisplay();
    return keypad.discardWaitingKeys;
  }, [keypad, isVisible]);
  useInterval(() => void keypad?.refreshDisplay(), keypad && isVisible ? pollIntervalMs : null);

  return { ...snapshot, keypad, saveState, closeSummary };
}
