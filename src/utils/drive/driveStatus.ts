export interface DriveStatus {
  /** Includes load float: the brake is open and the motor holds the load. */
  isRunning: boolean;
  isLowering: boolean;
  hasRunCommand: boolean;
  hasAlarm: boolean;
  hasFault: boolean;
}

export function isBitSet(bits: number, bitIndex: number): boolean {
  return ((bits >> bitIndex) & 1) === 1;
}

/** Decodes the `status` signal, whose bit order the module contract fixes. */
export function decodeDriveStatus(bits: number): DriveStatus {
  return {
    isRunning: isBitSet(bits, 0),
    isLowering: isBitSet(bits, 1),
    hasRunCommand: isBitSet(bits, 2),
    hasAlarm: isBitSet(bits, 3),
    hasFault: isBitSet(bits, 4),
  };
}
