/** A rejection as React Native delivers it from a native module. */
export function createNativeError(code: string): Error & { code: string } {
  return Object.assign(new Error(code), { code });
}
