import { XMLParser } from 'fast-xml-parser';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expo } from '../../app.json';
import { getModuleHost, readProjectFile, rootDirectory } from './projectFiles';

const listTags = ['uses-permission', 'domain-config', 'domain', 'certificates', 'string'];
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && listTags.includes(name),
});

const parseSourceFile = (path) => parser.parse(readProjectFile(`android/app/src/${path}`));
const parseManifest = () => parseSourceFile('main/AndroidManifest.xml').manifest;
const parseSecurityConfig = (sourceSet) =>
  parseSourceFile(`${sourceSet}/res/xml/network_security_config.xml`)['network-security-config'];

function listPermissions(mergeRule) {
  return parseManifest()
    ['uses-permission'].filter(({ node }) => node === mergeRule)
    .map(({ name }) => name.replace('android.permission.', ''));
}

it('has the name of app.json', () => {
  const strings = parseSourceFile('main/res/values/strings.xml').resources.string;
  expect(strings).toContainEqual({ name: 'app_name', '#text': expo.name });
});

it('has the id and version of app.json', () => {
  const buildScript = readProjectFile('android/app/build.gradle');
  const readSetting = (name) => buildScript.match(`${name} ['"](.+)['"]`)[1];
  expect(['namespace', 'applicationId', 'versionName'].map(readSetting)).toEqual([
    expo.android.package,
    expo.android.package,
    expo.version,
  ]);
});

it('declares the permissions that scanning, joining and binding need', () => {
  expect(listPermissions(undefined)).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'NEARBY_WIFI_DEVICES',
      'CHANGE_WIFI_STATE',
      'CHANGE_NETWORK_STATE',
    ]),
  );
});

it('removes the overlay and storage permissions of libraries', () => {
  expect(listPermissions('remove')).toEqual(
    expect.arrayContaining([
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

it('disables backup', () => {
  expect(parseManifest().application.allowBackup).toBe('false');
});

it('applies the security and extraction rules', () => {
  expect(parseManifest().application).toMatchObject({
    dataExtractionRules: '@xml/data_extraction_rules',
    networkSecurityConfig: '@xml/network_security_config',
  });
});

it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (transport) => {
  const rules = parseSourceFile('main/res/xml/data_extraction_rules.xml')['data-extraction-rules'];
  expect(rules[transport].exclude).toEqual(
    expect.arrayContaining(
      ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ domain, path: '.' })),
    ),
  );
});

it('in a release forbids cleartext and trusts only the module CA for the module host', () => {
  expect(parseSecurityConfig('main')).toEqual({
    'base-config': { cleartextTrafficPermitted: 'false' },
    'domain-config': [
      {
        cleartextTrafficPermitted: 'false',
        domain: [{ '#text': getModuleHost(), includeSubdomains: 'false' }],
        'trust-anchors': { certificates: [{ src: '@raw/module_ca' }] },
      },
    ],
  });
});

it('in a debug build trusts the CA and cleartext for the development machine only', () => {
  const config = parseSecurityConfig('debug');
  const hosts = config['domain-config'].flatMap(({ domain }) =>
    domain.map((entry) => entry['#text']),
  );
  expect(config['base-config']).toEqual({ cleartextTrafficPermitted: 'false' });
  expect(hosts).toEqual(['127.0.0.1', 'localhost', '10.0.2.2']);
});

it('defines every resource that its XML files refer to, except the generated CA', () => {
  const paths = readdirSync(join(rootDirectory, 'android/app/src/main'), { recursive: true });
  const definitions = new Set();
  const references = new Set();
  for (const path of paths.filter((candidate) => candidate.endsWith('.xml'))) {
    const [, type, name] = path.match(/(\w+)[\w-]*\/(\w+)\.xml$/) ?? [];
    definitions.add(`@${type}/${name}`);
    const xml = readProjectFile(`android/app/src/main/${path}`);
    for (const match of xml.matchAll(/<(\w+) name="(\w+)"/g)) {
      definitions.add(`@${match[1]}/${match[2]}`);
    }
    // AppCompat defines the abc_ resources.
    for (const [reference] of xml.matchAll(/@\w+\/(?!abc_)\w+/g)) references.add(reference);
  }
  expect([...references].filter((name) => !definitions.has(name))).toEqual(['@raw/module_ca']);
});

it('raises the AsyncStorage limit above its default of 6 MB', () => {
  const properties = readProjectFile('android/gradle.properties');
  expect(Number(properties.match(/^AsyncStorage_db_size_in_MB=(\d+)$/m)[1])).toBeGreaterThan(6);
});
