// Gradle and Xcode run this in every build: node writeModuleCa.js <debug|release> <output path>
const { existsSync, mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { readModuleCa } = require('./moduleCa');

const [buildKind, outputPath] = process.argv.slice(2);
const rootDirectory = join(__dirname, '..');
const settingsPath = join(rootDirectory, '.env');

try {
  if (existsSync(settingsPath)) process.loadEnvFile(settingsPath);
  const certificate = readModuleCa(buildKind, rootDirectory, process.env.HOISTLINE_MODULE_CA);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, certificate.raw);
} catch (error) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
