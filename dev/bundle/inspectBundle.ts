import { testLogins } from '../testLogins';

// Source map paths are relative to the repository root.
const forbiddenSourcePattern = /^\/?(dev|test|bench)\/|(^|\/)node_modules\/react-native-web\//;

/** Returns one message for each thing that a release bundle must not contain. */
export function findBundleViolations(sourcePaths: string[], bytecode: Buffer): string[] {
  const violations = sourcePaths
    .filter((path) => forbiddenSourcePattern.test(path))
    .map((path) => `contains ${path}`);

  // With another path format, the pattern above would match nothing.
  if (!sourcePaths.some((path) => /^\/?index\.ts$/.test(path))) {
    violations.push('has a source map that does not list index.ts');
  }
  if (bytecode.includes(testLogins.wifiPassword)) {
    violations.push('contains the Wi-Fi password of dev/testLogins.ts');
  }
  return violations;
}
