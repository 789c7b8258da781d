import { randomUUID } from 'node:crypto';

import type { Clock } from '../../../src/utils/clock';
import { testLogins } from '../../testLogins';
import { RefusalError, type Schemas } from '../contract';

const maxWrongCodeCount = 5;
const lockoutMs = 60_000;

export const factoryAccessCodes: Schemas['AccessCodes'] = {
  operatorCode: testLogins.operatorCode,
  technicianCode: testLogins.technicianCode,
};

export function createAccessControl(
  clock: Clock,
  serial: string,
  initialCodes: Schemas['AccessCodes'],
) {
  const rolesByToken = new Map<string, Schemas['Role']>();
  let codes = initialCodes;
  let wrongCodeCount = 0;
  let lockedUntilMs = -Infinity;

  function checkLockout(): void {
    const retryAfterS = Math.ceil((lockedUntilMs - clock.now()) / 1000);
    if (retryAfterS > 0) {
      throw new RefusalError('LOCKED_OUT', `Locked for ${retryAfterS} s`, retryAfterS);
    }
  }

  function refuseWrongCode(): never {
    wrongCodeCount = (wrongCodeCount + 1) % maxWrongCodeCount;
    if (wrongCodeCount === 0) lockedUntilMs = clock.now() + lockoutMs;
    checkLockout();
    throw new RefusalError('INVALID_ACCESS_CODE', 'accessCode matches no role');
  }

  return {
    authenticate({ accessCode, expectedSerial }: Schemas['AuthRequest']): Schemas['AuthResult'] {
      if (expectedSerial !== serial) {
        throw new RefusalError(
          'SERIAL_MISMATCH',
          `The serial is ${serial}, not expectedSerial ${expectedSerial}`,
        );
      }
      checkLockout();
      if (accessCode !== codes.operatorCode && accessCode !== codes.technicianCode) {
        refuseWrongCode();
      }
      wrongCodeCount = 0;
      const role = accessCode === codes.technicianCode ? 'technician' : 'operator';
      const token = randomUUID();
      rolesByToken.set(token, role);
      return { role, token };
    },
    findRole: (token: string) => rolesByToken.get(token) ?? null,
    revokeTokens: () => rolesByToken.clear(),
    getCodes: () => codes,
    setCodes(newCodes: Schemas['AccessCodes']): void {
      codes = newCodes;
    },
    /** Returns the codes that `change` results in, without storing them. */
    validateChange(change: Schemas['AccessCodesWrite']): Schemas['AccessCodes'] {
      const factoryCodes = Object.values(factoryAccessCodes);
      if (Object.values(change).some((code) => factoryCodes.includes(code))) {
        throw new RefusalError(
          'FACTORY_ACCESS_CODE',
          'A new access code must not be a factory code',
        );
      }
      const newCodes = { ...codes, ...change };
      if (newCodes.operatorCode === newCodes.technicianCode) {
        throw new RefusalError('INVALID_REQUEST', 'operatorCode and technicianCode must differ');
      }
      return newCodes;
    },
  };
}
