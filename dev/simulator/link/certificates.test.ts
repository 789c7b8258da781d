import { X509Certificate } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createManualClock } from '../../standIns/manualClock';
import { createCertificateAuthority, createCrane, issueCertificate } from '../index';
import { createTestClient, setUpSimulatorTests, startTimeMs } from '../testClient';
import { dayMs } from '../time';
import { loadDevelopmentAuthority, loadDevelopmentCertificate } from './certificates';

const { startLink } = setUpSimulatorTests();

describe('the development certificate', () => {
  let temporaryDirectory, directory, issued;
  beforeAll(() => {
    temporaryDirectory = mkdtempSync(join(tmpdir(), 'certificates-'));
    directory = join(temporaryDirectory, 'certificates');
    issued = loadDevelopmentCertificate(directory);
  });
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  test('is signed by the development CA for the loopback and emulator addresses', () => {
    const leaf = new X509Certificate(issued.certificate);
    expect(
      leaf.verify(new X509Certificate(loadDevelopmentAuthority(directory).certificate).publicKey),
    ).toBe(true);
    expect(leaf.subjectAltName).toBe('IP Address:127.0.0.1, IP Address:10.0.2.2');
  });

  test('is valid for at most 825 days', () => {
    const { validFrom, validTo } = new X509Certificate(issued.certificate);
    expect(Date.parse(validTo) - Date.parse(validFrom)).toBeLessThanOrEqual(825 * dayMs);
  });

  test('is reused', () => {
    expect(loadDevelopmentCertificate(directory)).toEqual(issued);
  });
});

test.each([
  [
    'from another CA',
    () => ({ authority: createCertificateAuthority() }),
    'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
  ],
  ['for another address', () => ({ ipAddresses: ['127.0.0.2'] }), 'ERR_TLS_CERT_ALTNAME_INVALID'],
])(
  'a client refuses a certificate %s before it sends a request',
  async (_, createOptions, expectedCode) => {
    const clock = createManualClock(startTimeMs);
    const crane = createCrane({ clock });
    const link = await startLink({
      clock,
      cranes: [crane],
      certificate: issueCertificate(createOptions()),
    });
    link.joinNetwork(crane.getWifi());
    await expect(createTestClient(link).sendRequest('GET', '/status')).rejects.toMatchObject({
      code: expectedCode,
    });
    expect(link.getRequests()).toEqual([]);
  },
);
