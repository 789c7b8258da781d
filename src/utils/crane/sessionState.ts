export type Role = 'operator' | 'technician';

export type ConnectionState =
  'idle' | 'scanning' | 'joining' | 'authenticating' | 'connected' | 'reconnecting' | 'lost';

export type LossReason =
  | { kind: 'unreachable' }
  | { kind: 'otherCrane'; name: string; serial: string }
  | { kind: 'accessCodeRefused' }
  /** The module's network did not come back after a change of credentials. */
  | { kind: 'rejoinFailed' };

export interface SessionState {
  state: ConnectionState;
  /** The open crane. With the state `idle` it is open offline, on the phone's copies. */
  moduleSerial: string | null;
  role: Role | null;
  /** Counted from 1, while `reconnecting`. */
  reconnectAttempt: number;
  /** Set while `lost`. */
  lossReason: LossReason | null;
  /** The module clock minus the phone clock. */
  clockOffsetS: number;
}

export const idleSessionState: SessionState = {
  state: 'idle',
  moduleSerial: null,
  role: null,
  reconnectAttempt: 0,
  lossReason: null,
  clockOffsetS: 0,
};

export const reconnectDelaysMs = [2000, 4000, 8000];

export const maxClockOffsetS = 120;

export const roleLabels: Record<Role, string> = { operator: 'Operator', technician: 'Technician' };
