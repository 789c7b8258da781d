const { X509Certificate } = require('node:crypto');
const { existsSync, readFileSync } = require('node:fs');
const { resolve } = require('node:path');

const developmentCaPath = '.local/certificates/ca.pem';
// Recognises the development CA of any machine, wherever its file was copied to.
const developmentSubjectPattern = /\bdevelopment\b/i;

function parseCertificate(path) {
  const content = readFileSync(path);
  // X509Certificate would ignore every certificate after the first.
  if (content.toString().split('BEGIN CERTIFICATE').length > 2) {
    throw new Error(`${path} holds several certificates; expected only the module CA.`);
  }
  try {
    return new X509Certificate(content);
  } catch (cause) {
    throw new Error(`${path} is not a PEM or DER certificate.`, { cause });
  }
}

function readCa(path, missingFileAdvice) {
  if (!existsSync(path)) throw new Error(`${path} does not exist. ${missingFileAdvice}`);
  const certificate = parseCertificate(path);
  if (!certificate.ca) throw new Error(`${path} is not a CA certificate.`);
  if (Date.parse(certificate.validTo) < Date.now()) {
    throw new Error(`${path} expired on ${certificate.validTo}.`);
  }
  return certificate;
}

/** Returns the only CA that the build trusts for the module host. */
function readModuleCa(buildKind, rootDirectory, releaseCaPath) {
  if (buildKind === 'debug') {
    return readCa(resolve(rootDirectory, developmentCaPath), 'Run `npm run dev` to generate it.');
  }
  if (!releaseCaPath) {
    throw new Error(
      "A release build requires HOISTLINE_MODULE_CA, the path of the module maker's CA certificate. See docs/phone-builds.md.",
    );
  }
  const certificate = readCa(resolve(rootDirectory, releaseCaPath), 'Check HOISTLINE_MODULE_CA.');
  if (developmentSubjectPattern.test(certificate.subject)) {
    throw new Error(
      `HOISTLINE_MODULE_CA (${releaseCaPath}) is a development CA, which only debug builds may trust.`,
    );
  }
  return certificate;
}

module.exports = { readModuleCa };
