import forge from 'node-forge';
import { generateKeyPairSync, randomBytes, randomUUID, X509Certificate } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import { dayMs } from '../time';

/** Both as PEM. */
export interface CertificateWithKey {
  certificate: string;
  privateKey: string;
}

/** 10.0.2.2 is the Android emulator's alias for the host's loopback address. */
const developmentAddresses = ['127.0.0.1', '10.0.2.2'];
const caValidityDays = 3650;
/** iOS refuses a leaf that is valid for more than 825 days. */
const leafValidityDays = 820;
const sanTypeIpAddress = 7;

const certificateDirectory = join(__dirname, '../../../.local/certificates');

// TLS checks validity against the system time, so this file does not use the injected clock.
function createCertificate(
  commonName: string,
  validityDays: number,
  extensions: object[],
  issuer?: CertificateWithKey,
): CertificateWithKey {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: commonName }];
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  // The leading byte keeps the DER integer positive.
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity.notBefore = new Date(Date.now() - dayMs);
  certificate.validity.notAfter = new Date(Date.now() + validityDays * dayMs);
  certificate.setSubject(subject);
  certificate.setIssuer(
    issuer ? forge.pki.certificateFromPem(issuer.certificate).subject.attributes : subject,
  );
  certificate.setExtensions(extensions);
  certificate.sign(
    forge.pki.privateKeyFromPem(issuer?.privateKey ?? privateKey),
    forge.md.sha256.create(),
  );
  return { certificate: forge.pki.certificateToPem(certificate), privateKey };
}

export function createCertificateAuthority(commonName = 'Unrelated test CA'): CertificateWithKey {
  return createCertificate(commonName, caValidityDays, [
    { name: 'basicConstraints', critical: true, cA: true },
    { name: 'keyUsage', critical: true, keyCertSign: true, cRLSign: true },
    { name: 'subjectKeyIdentifier' },
  ]);
}

function readAuthority(directory: string): CertificateWithKey {
  return {
    certificate: readFileSync(join(directory, 'ca.pem'), 'utf8'),
    privateKey: readFileSync(join(directory, 'ca-key.pem'), 'utf8'),
  };
}

/** Creates the CA on first use. Of concurrent processes, the first to rename its directory wins. */
export function loadDevelopmentAuthority(directory = certificateDirectory): CertificateWithKey {
  const hasAuthority = () => existsSync(join(directory, 'ca.pem'));
  if (hasAuthority()) return readAuthority(directory);
  const authority = createCertificateAuthority('Hoistline development CA');
  mkdirSync(dirname(directory), { recursive: true });
  const stagingDirectory = mkdtempSync(`${directory}-`);
  try {
    writeFileSync(join(stagingDirectory, 'ca.pem'), authority.certificate);
    writeFileSync(join(stagingDirectory, 'ca-key.pem'), authority.privateKey, { mode: 0o600 });
    renameSync(stagingDirectory, directory);
  } catch (error) {
    rmSync(stagingDirectory, { recursive: true });
    if (!hasAuthority()) throw error;
  }
  return readAuthority(directory);
}

/** A server certificate, by default from the development CA for the development addresses. */
export function issueCertificate({
  authority = loadDevelopmentAuthority(),
  ipAddresses = developmentAddresses,
} = {}): CertificateWithKey {
  const extensions = [
    { name: 'basicConstraints', cA: false },
    { name: 'keyUsage', critical: true, digitalSignature: true, keyEncipherment: true },
    { name: 'extKeyUsage', serverAuth: true },
    {
      name: 'subjectAltName',
      altNames: ipAddresses.map((ip) => ({ type: sanTypeIpAddress, ip })),
    },
  ];
  return createCertificate('Simulated drive module', leafValidityDays, extensions, authority);
}

function isCurrent(pem: string): boolean {
  return Date.parse(new X509Certificate(pem).validTo) > Date.now() + dayMs;
}

/** Issues the simulator's certificate on first use, and again when it expires. */
export function loadDevelopmentCertificate(directory = certificateDirectory): CertificateWithKey {
  const authority = loadDevelopmentAuthority(directory);
  // One file holds the certificate and its key, so that a rename replaces both at once.
  const path = join(directory, 'module.json');
  if (existsSync(path)) {
    const stored: CertificateWithKey = JSON.parse(readFileSync(path, 'utf8'));
    if (isCurrent(stored.certificate)) return stored;
  }
  const issued = issueCertificate({ authority });
  const stagingPath = `${path}.${randomUUID()}`;
  writeFileSync(stagingPath, JSON.stringify(issued), { mode: 0o600 });
  renameSync(stagingPath, path);
  return issued;
}
