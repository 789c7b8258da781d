import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { expo } from '../../app.json';
import { getModuleHost, readProjectFile, rootDirectory } from './projectFiles';

const { objects } = parseXcodeProject(readProjectFile('ios/Hoistline.xcodeproj/project.pbxproj'));
const target = Object.values(objects).find(({ isa }) => isa === 'PBXNativeTarget');
const buildPhases = target.buildPhases.map((id) => objects[id]);
const info = plist.parse(readProjectFile('ios/Hoistline/Info.plist'));

function getBuildSettings(configurationName) {
  return objects[target.buildConfigurationList].buildConfigurations
    .map((id) => objects[id])
    .find(({ name }) => name === configurationName).buildSettings;
}

it('has the name and version of app.json', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: expo.name,
    CFBundleShortVersionString: expo.version,
  });
});

it.each(['Debug', 'Release'])('%s has the id of app.json', (name) => {
  expect(getBuildSettings(name).PRODUCT_BUNDLE_IDENTIFIER).toBe(expo.ios.bundleIdentifier);
});

it.each(['Debug', 'Release'])('%s targets iOS 16.4', (name) => {
  expect(String(getBuildSettings(name).IPHONEOS_DEPLOYMENT_TARGET)).toBe('16.4');
});

it.each(['Debug', 'Release'])('%s is entitled to join and identify Wi-Fi networks', (name) => {
  const path = `ios/${getBuildSettings(name).CODE_SIGN_ENTITLEMENTS}`;
  expect({ ...plist.parse(readProjectFile(path)) }).toEqual({
    'com.apple.developer.networking.HotspotConfiguration': true,
    'com.apple.developer.networking.wifi-info': true,
  });
});

it.each([
  ['Debug', 'debug', '127.0.0.1'],
  ['Release', 'release', getModuleHost()],
])('%s trusts the %s CA for %s', (name, buildKind, host) => {
  expect(info.HoistlineModuleHost).toBe('$(HOISTLINE_MODULE_HOST)');
  expect(getBuildSettings(name)).toMatchObject({
    HOISTLINE_BUILD_KIND: buildKind,
    HOISTLINE_MODULE_HOST: host,
  });
});

it('writes the module CA into the app in every build', () => {
  expect(buildPhases.find(({ name }) => name === 'Write module CA')).toMatchObject({
    alwaysOutOfDate: 1,
    outputPaths: ['$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/module_ca.der'],
  });
});

it('allows local networking and no arbitrary loads', () => {
  expect({ ...info.NSAppTransportSecurity }).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

it('has usage descriptions for the local network, location and the linked Photos framework', () => {
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it('declares the single scene that the iOS 27 SDK requires at launch', () => {
  expect(info.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

it('follows the system appearance', () => {
  expect(info.UIUserInterfaceStyle).toBe('Automatic');
});

it('compiles every source file', () => {
  const compiledNames = buildPhases
    .find(({ isa }) => isa === 'PBXSourcesBuildPhase')
    .files.map((id) => basename(objects[objects[id].fileRef].path));
  const names = readdirSync(join(rootDirectory, 'ios/Hoistline'));
  expect(compiledNames.sort()).toEqual(names.filter((name) => /\.(m|swift)$/.test(name)).sort());
});

it('refers only to project files that exist', () => {
  const paths = Object.values(objects)
    .filter(({ isa, path }) => isa === 'PBXFileReference' && path.startsWith('Hoistline/'))
    .map(({ path }) => path);
  expect(paths).not.toHaveLength(0);
  expect(paths.filter((path) => !existsSync(join(rootDirectory, 'ios', path)))).toEqual([]);
});

it('has the image and colour of its launch screen in the asset catalogue', () => {
  const storyboard = readProjectFile(`ios/Hoistline/${info.UILaunchStoryboardName}.storyboard`);
  const { image, namedColor } = new XMLParser({ ignoreAttributes: false }).parse(storyboard)
    .document.resources;
  expect(readdirSync(join(rootDirectory, 'ios/Hoistline/Images.xcassets'))).toEqual(
    expect.arrayContaining([`${image['@_name']}.imageset`, `${namedColor['@_name']}.colorset`]),
  );
});
