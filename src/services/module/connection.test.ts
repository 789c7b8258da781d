import * as v from 'valibot';

import { cranePresets, createCertificateAuthority, issueCertificate } from '../../../dev/simulator';
import { startSite } from '../../../test/support/startSite';
import { usageCountersSchema } from '../../utils/history/usageCounters';

const speedWrite = {
  method: 'PUT',
  path: '/params/B01-01',
  body: { value: 20, expectedValue: 15 },
};

async function openConnection(options = {}) {
  const site = await startSite({ role: 'technician', ...options });
  const { session } = site.phone.app.services;
  const connection = session.getConnection(site.serial);
  const { link } = site.phone;
  link.clearRequests();
  return {
    ...site,
    link,
    session,
    connection,
    readUsage: () => site.runToCompletion(() => connection.read('/usage', usageCountersSchema)),
    writeSpeed: () => site.runToCompletion(() => connection.writeToDrive(speedWrite, v.unknown())),
    countWrites: () => link.getRequests().filter(({ method }) => method === 'PUT').length,
  };
}

describe('a read', () => {
  it('times out after 5 s', async () => {
    const { link, clock, readUsage } = await openConnection();
    link.loseNextResponse({ pathPrefix: '/usage' });
    const startAtMs = clock.now();

    await expect(readUsage()).rejects.toMatchObject({ code: 'TIMEOUT' });
    expect(clock.now() - startAtMs).toBe(5000);
  });

  it('keeps the connection when it times out and the probe succeeds', async () => {
    const { link, connection, readUsage } = await openConnection();
    link.loseNextResponse({ pathPrefix: '/usage' });

    await expect(readUsage()).rejects.toThrow();
    expect(connection.isOpen()).toBe(true);
  });

  it('is repeated once after a connection reset', async () => {
    const { link, crane, readUsage } = await openConnection();
    link.resetNextConnection({ pathPrefix: '/usage' });

    expect(await readUsage()).toEqual(crane.getUsage());
  });

  it.each(['{"runSeconds":', '{"runSeconds":"12"}', '<html></html>', 'null', ''])(
    'rejects the malformed body %j',
    async (bodyText) => {
      const { link, readUsage } = await openConnection();
      link.corruptNextResponse({ pathPrefix: '/usage' }, bodyText);

      await expect(readUsage()).rejects.toMatchObject({ code: 'MALFORMED_RESPONSE' });
    },
  );
});

describe('a drive write', () => {
  it('is not repeated after a connection reset', async () => {
    const { link, writeSpeed, countWrites } = await openConnection();
    link.resetNextConnection({ method: 'PUT' });

    await expect(writeSpeed()).rejects.toMatchObject({ code: 'CONNECTION_FAILED' });
    expect(countWrites()).toBe(1);
  });

  it('is not sent while the readings are stale', async () => {
    const { link, advanceTime, writeSpeed, countWrites } = await openConnection();
    link.setStreamPaused(true);
    await advanceTime(1000);

    await expect(writeSpeed()).rejects.toMatchObject({ code: 'READINGS_STALE' });
    expect(countWrites()).toBe(0);
  });

  it('is not sent on a connection that ended, although the session has reconnected', async () => {
    const { link, session, advanceTime, writeSpeed, countWrites } = await openConnection();
    link.closeStreams();
    await advanceTime(3000);
    expect(session.getSnapshot().state).toBe('connected');

    await expect(writeSpeed()).rejects.toMatchObject({ code: 'NOT_CONNECTED' });
    expect(countWrites()).toBe(0);
  });

  it('is not sent to a crane that the phone has just roamed to', async () => {
    const { link, cranes, writeSpeed, countWrites } = await openConnection({
      cranes: [{}, cranePresets.otherModel],
    });
    link.roamTo(cranes[1]);

    await expect(writeSpeed()).rejects.toMatchObject({ code: 'NOT_CONNECTED' });
    expect(countWrites()).toBe(0);
  });
});

describe('an untrusted module', () => {
  it.each([
    ['from another CA', () => issueCertificate({ authority: createCertificateAuthority() })],
    ['for another address', () => issueCertificate({ ipAddresses: ['127.0.0.2'] })],
  ])('receives no request when its certificate is %s', async (_description, createCertificate) => {
    const { phone, crane, runToCompletion } = await startSite({ certificate: createCertificate() });
    const { session } = phone.app.services;

    const result = await runToCompletion(() =>
      session.join({ kind: 'network', credentials: crane.getWifi() }),
    );

    expect(result.outcome).toBe('noAnswer');
    expect(phone.link.getRequests()).toEqual([]);
  });
});

it('sends no write to the module’s records or settings for an operator', async () => {
  const { link, connection, runToCompletion } = await openConnection({ role: 'operator' });
  const request = { method: 'PUT', path: '/access-codes', body: { technicianCode: '8642' } };

  await expect(runToCompletion(() => connection.write(request, v.unknown()))).rejects.toMatchObject(
    { code: 'FORBIDDEN' },
  );
  expect(link.getRequests()).toEqual([]);
});
