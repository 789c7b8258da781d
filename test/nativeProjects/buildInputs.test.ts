import { spawnSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import {
  createCertificateAuthority,
  issueCertificate,
  loadDevelopmentAuthority,
} from '../../dev/simulator/link/certificates';
import { assertCatalogOrigin } from '../../scripts/catalogOrigin';
import { rootDirectory } from './projectFiles';

function createExpiredCa() {
  jest.useFakeTimers({ now: new Date(2000, 0) });
  const { certificate } = createCertificateAuthority('Module root CA');
  jest.useRealTimers();
  return certificate;
}

const makerCa = createCertificateAuthority('Module root CA').certificate;
const developmentCa = loadDevelopmentAuthority().certificate;
const convertToDer = (pem) => new X509Certificate(pem).raw;

/** Runs the script as Gradle and Xcode do, in a project that holds only the given files. */
function runWriteModuleCa(buildKind, files) {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'hoistline-build-'));
  try {
    cpSync(join(rootDirectory, 'scripts'), join(projectDirectory, 'scripts'), { recursive: true });
    for (const [path, content] of Object.entries(files)) {
      mkdirSync(dirname(join(projectDirectory, path)), { recursive: true });
      writeFileSync(join(projectDirectory, path), content);
    }
    const outputPath = join(projectDirectory, 'raw/module_ca.der');
    const command = [join(projectDirectory, 'scripts/writeModuleCa.js'), buildKind, outputPath];
    const { status, stderr } = spawnSync(process.execPath, command, { env: {}, encoding: 'utf8' });
    return status === 0 ? { output: readFileSync(outputPath) } : { error: stderr };
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

const createProject = (releaseCa) => ({
  '.env': 'HOISTLINE_MODULE_CA=maker.crt',
  'maker.crt': releaseCa,
  '.local/certificates/ca.pem': developmentCa,
});

describe('the module CA', () => {
  it.each([
    ['PEM', makerCa],
    ['DER', convertToDer(makerCa)],
  ])('of a release is the %s file that HOISTLINE_MODULE_CA names', (_, content) => {
    expect(runWriteModuleCa('release', createProject(content))).toEqual({
      output: convertToDer(makerCa),
    });
  });

  it('of a debug build is the development CA', () => {
    expect(runWriteModuleCa('debug', createProject(makerCa))).toEqual({
      output: convertToDer(developmentCa),
    });
  });

  it('stops a release when it is not set', () => {
    const { error } = runWriteModuleCa('release', { '.local/certificates/ca.pem': developmentCa });
    expect(error).toContain('A release build requires HOISTLINE_MODULE_CA');
  });

  it('stops a debug build before the first `npm run dev`', () => {
    expect(runWriteModuleCa('debug', {}).error).toContain('Run `npm run dev`');
  });

  it.each([
    ['is a development CA', developmentCa],
    ['is not a CA certificate', issueCertificate().certificate],
    ['expired on', createExpiredCa()],
    ['holds several certificates', makerCa + developmentCa],
    ['is not a PEM or DER certificate', 'text'],
  ])('stops a release with the message "%s"', (message, content) => {
    expect(runWriteModuleCa('release', createProject(content)).error).toContain(message);
  });
});

describe('the catalogue address', () => {
  it.each(['https://manuals.example.com', 'https://manuals.example.com:8443/'])(
    'may be %s',
    (address) => {
      expect(() => assertCatalogOrigin(address)).not.toThrow();
    },
  );

  it.each([undefined, 'manuals.example.com', 'http://example.com', 'https://example.com/manuals'])(
    'may not be %s',
    (address) => {
      expect(() => assertCatalogOrigin(address)).toThrow('EXPO_PUBLIC_CATALOG_ORIGIN must be');
    },
  );

  it('stops the release bundler when it is missing', () => {
    const options = { cwd: rootDirectory, env: {}, encoding: 'utf8' } as const;
    const { stderr } = spawnSync(process.execPath, ['metro.config.js'], options);
    expect(stderr).toContain('EXPO_PUBLIC_CATALOG_ORIGIN must be');
  });
});
