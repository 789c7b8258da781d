import type { Clock } from '../../utils/clock';
import type { ModuleStatus } from '../../utils/crane/savedModule';
import { idleSessionState, type SessionState } from '../../utils/crane/sessionState';
import { createEmitter } from '../../utils/emitter';

export interface SessionSnapshot extends SessionState {
  /** The last status of the module that was reached. */
  status: ModuleStatus | null;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

/** The session's observable state. It holds no password, access code or token. */
export function createSessionStore(clock: Clock) {
  const { subscribe, emit } = createEmitter();
  let snapshot: SessionSnapshot = { ...idleSessionState, status: null };

  function update(changes: Partial<SessionSnapshot>) {
    snapshot = { ...snapshot, ...changes };
    emit();
  }

  return {
    subscribe,
    update,
    getSnapshot: () => snapshot,

    updateStatus(status: ModuleStatus, changes: Partial<SessionState> = {}) {
      const clockOffsetS = Math.round((Date.parse(status.clock) - clock.now()) / 1000);
      update({ ...changes, status, clockOffsetS });
    },

    /** Back to `idle`, with the given crane open offline, or with none. */
    reset: (moduleSerial: string | null) =>
      update({ ...idleSessionState, status: null, moduleSerial }),
  };
}
