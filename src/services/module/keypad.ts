import { AppError } from '../../utils/appError';
import type { KeypadDisplay, KeypadKey, PendingWrite } from '../../utils/drive/keypad';
import { createEmitter } from '../../utils/emitter';
import type { Parameter } from '../../utils/parameters/parameter';
import type { WriteResult } from '../../utils/parameters/parameterChange';
import type { ModuleConnection } from './connection';
import { readDisplay, sendKey, storeValue } from './keypadRequests';
import type { ParameterService } from './parameterService';

interface StoreRequest {
  write: PendingWrite;
  displayId: string;
}

export interface KeypadSnapshot {
  /** Null before the first read and after a failed one. */
  display: KeypadDisplay | null;
  readError: unknown;
  /** Why the last key failed. The keys that were waiting behind it were discarded. */
  keyError: unknown;
  /** A safety-relevant value that is stored only after `confirmStore`. */
  confirmation: StoreRequest | null;
  isStoring: boolean;
}

export const emptyKeypadSnapshot: KeypadSnapshot = {
  display: null,
  readError: null,
  keyError: null,
  confirmation: null,
  isStoring: false,
};

interface KeypadOptions {
  connection: ModuleConnection;
  parameters: Pick<ParameterService, 'readAll'>;
  /** `before` is the drive as it was just before the value was sent. */
  onStored(before: Parameter[], result: WriteResult): Promise<unknown>;
}

/** The drive's keypad for one connection, so that no press outlives a connection loss. */
export function createKeypad({ connection, parameters, onStored }: KeypadOptions) {
  const { subscribe, emit } = createEmitter();
  let snapshot = emptyKeypadSnapshot;
  let waitingKeys: KeypadKey[] = [];
  let isSending = false;
  let isReading = false;
  let sendCount = 0;

  function updateSnapshot(changes: Partial<KeypadSnapshot>) {
    snapshot = { ...snapshot, ...changes };
    emit();
  }

  function discardWaitingKeys() {
    waitingKeys = [];
  }

  async function refreshDisplay() {
    if (isSending || isReading) return;
    isReading = true;
    const sendCountAtStart = sendCount;
    const changes = await readDisplay(connection).then(
      (display) => ({ display, readError: null }),
      (readError: unknown) => ({ display: null, readError }),
    );
    isReading = false;
    // A read that a press overtook would show an older display, or one that the user never saw.
    if (sendCount === sendCountAtStart) updateSnapshot(changes);
  }

  async function runSend(send: () => Promise<void>) {
    isSending = true;
    sendCount += 1;
    updateSnapshot({ keyError: null });
    try {
      await send();
    } catch (keyError) {
      discardWaitingKeys();
      updateSnapshot({ keyError });
    }
    isSending = false;
    await refreshDisplay();
  }

  async function storeRequestedValue({ write, displayId }: StoreRequest) {
    updateSnapshot({ confirmation: null, isStoring: true });
    try {
      const before = await parameters.readAll(connection);
      await onStored(before, await storeValue(connection, before, write, displayId));
    } finally {
      updateSnapshot({ isStoring: false });
    }
  }

  async function requestStore(request: StoreRequest) {
    // The confirmation or the summary follows, and no key may act behind it.
    discardWaitingKeys();
    if (connection.role !== 'technician') {
      throw new AppError('FORBIDDEN', `Storing ${request.write.code} needs the technician role`);
    }
    if (request.write.isSafetyRelevant) updateSnapshot({ confirmation: request });
    else await storeRequestedValue(request);
  }

  async function sendWaitingKeys(firstDisplay: KeypadDisplay) {
    let display = firstDisplay;
    for (let key = waitingKeys.shift(); key; key = waitingKeys.shift()) {
      const { pendingWrite, displayId } = display;
      if (key === 'enter' && pendingWrite) return requestStore({ write: pendingWrite, displayId });
      display = await sendKey(connection, key, displayId);
      updateSnapshot({ display });
    }
  }

  return {
    subscribe,
    getSnapshot: () => snapshot,
    refreshDisplay,
    discardWaitingKeys,

    /** Keys are sent one at a time, in order, each with the display that the one before it left. */
    pressKey(key: KeypadKey) {
      const { display, confirmation, isStoring } = snapshot;
      if (!display || confirmation || isStoring) return;
      waitingKeys.push(key);
      if (!isSending) void runSend(() => sendWaitingKeys(display));
    },

    confirmStore() {
      const { confirmation } = snapshot;
      if (confirmation) void runSend(() => storeRequestedValue(confirmation));
    },

    cancelStore: () => updateSnapshot({ confirmation: null }),
  };
}
