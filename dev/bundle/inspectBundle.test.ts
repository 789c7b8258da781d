import { testLogins } from '../testLogins';
import { findBundleViolations } from './inspectBundle';

const shippedSources = ['/index.ts', '/src/App.tsx', '/node_modules/library/dev/index.js'];

it('accepts shipped code and a library with its own dev directory', () => {
  expect(findBundleViolations(shippedSources, Buffer.from('code'))).toEqual([]);
});

it.each(['/dev/ports.ts', '/test/fakes/nativeError.ts', '/node_modules/react-native-web/index.js'])(
  'reports the source %s',
  (path) => {
    expect(findBundleViolations([...shippedSources, path], Buffer.from('code'))).toEqual([
      `contains ${path}`,
    ]);
  },
);

it('reports the development Wi-Fi password', () => {
  const bytecode = Buffer.from(`abc${testLogins.wifiPassword}def`);
  expect(findBundleViolations(shippedSources, bytecode)).toEqual([
    expect.stringContaining('Wi-Fi password'),
  ]);
});

it('reports a source map with an unknown path format', () => {
  expect(findBundleViolations(['/home/app/index.ts'], Buffer.from('code'))).toHaveLength(1);
});
