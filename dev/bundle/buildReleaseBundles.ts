import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expoEnvironment } from '../expoEnvironment';
import { findBundleViolations } from './inspectBundle';

type Platform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const rootDirectory = join(__dirname, '../..');
const outputDirectory = join(rootDirectory, 'dist');
// These bundles are only inspected. Gradle and Xcode build their own, which need the real address.
const inspectionCatalogOrigin = 'https://catalog.invalid';

function exportBundles(): void {
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  const expoCliPath = require.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expoCliPath, 'export', ...options, '--output-dir', outputDirectory],
    {
      cwd: rootDirectory,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        EXPO_PUBLIC_CATALOG_ORIGIN: inspectionCatalogOrigin,
        ...process.env,
        ...expoEnvironment,
      },
    },
  );
}

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
}

/** Returns the size in bytes, or throws when the bundle holds development code. */
function verifyBundle(platform: Platform): number {
  const bundlePath = readJson<ExportMetadata>('metadata.json').fileMetadata[platform].bundle;
  const bytecode = readFileSync(join(outputDirectory, bundlePath));
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  const violations = findBundleViolations(sources, bytecode);
  if (violations.length > 0) {
    throw new Error(`The ${platform} release bundle:\n  ${violations.join('\n  ')}`);
  }
  return bytecode.length;
}

/** Exports and verifies both bundles in dist/. Returns their Hermes bytecode sizes in bytes. */
export function buildReleaseBundles(): Record<Platform, number> {
  exportBundles();
  return { android: verifyBundle('android'), ios: verifyBundle('ios') };
}

if (require.main === module) {
  for (const [platform, sizeBytes] of Object.entries(buildReleaseBundles())) {
    console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode`);
  }
}
