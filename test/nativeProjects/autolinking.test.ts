import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../../package.json';
import { rootDirectory } from './projectFiles';

function runAutolinking(command, platform) {
  const cliPath = join(rootDirectory, 'node_modules/expo/bin/autolinking');
  const commandArguments = [cliPath, command, '--json', '--platform', platform];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: rootDirectory }));
}

function hasNativeCode(packageName) {
  const directory = join(rootDirectory, 'node_modules', packageName);
  return ['android', 'ios', 'apple'].some((name) => existsSync(join(directory, name)));
}

it.each([
  ['android', 'android'],
  ['ios', 'apple'],
])('links every dependency with native code on %s', (platform, expoPlatform) => {
  const reactNativeModules = runAutolinking('react-native-config', platform).dependencies;
  const linkedNames = [
    ...Object.keys(reactNativeModules).filter(
      (name) => reactNativeModules[name].platforms[platform],
    ),
    ...runAutolinking('resolve', expoPlatform).modules.map(({ packageName }) => packageName),
  ];
  const nativeNames = Object.keys(dependencies).filter(hasNativeCode);

  expect(nativeNames).toContain('react-native-wifi-reborn');
  expect(nativeNames.filter((name) => !linkedNames.includes(name))).toEqual([]);
});
