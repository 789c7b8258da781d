import { cranePresets } from '../../../dev/simulator';
import { testLogins } from '../../../dev/testLogins';
import { startSite } from '../../../test/support/startSite';

const twoCranes = [
  {},
  { ...cranePresets.empty, serial: '5A17-99999', craneName: 'Bay 9 hoist', ssid: 'CRANE-9999' },
];

async function startJoinedSite(options = {}) {
  const site = await startSite(options);
  const { session } = site.phone.app.services;
  await site.runToCompletion(() =>
    session.join({ kind: 'network', credentials: site.crane.getWifi() }),
  );
  return { ...site, session };
}

describe('connecting', () => {
  it('passes through scanning, joining and authenticating', async () => {
    const { phone, runToCompletion } = await startSite();
    const { session } = phone.app.services;
    const states = new Set();
    session.subscribe(() => states.add(session.getSnapshot().state));

    await runToCompletion(session.scanNetworks);
    await phone.connect('operator');

    expect([...states]).toEqual(['scanning', 'idle', 'joining', 'authenticating', 'connected']);
  });

  it.each(['operator', 'technician'])('takes the role %s from the access code', async (role) => {
    const { phone } = await startSite({ role });
    expect(phone.app.store.getState().session.role).toBe(role);
  });

  it('keeps waiting for a code after a wrong one', async () => {
    const { session, runToCompletion } = await startJoinedSite();

    await expect(runToCompletion(() => session.authenticate('0007'))).rejects.toMatchObject({
      code: 'INVALID_ACCESS_CODE',
    });
    expect(session.getSnapshot().state).toBe('authenticating');
  });

  it('sends no access code when the phone roams before the login', async () => {
    const { session, phone, cranes, runToCompletion } = await startJoinedSite({
      cranes: twoCranes,
    });
    phone.link.roamTo(cranes[1]);

    await expect(
      runToCompletion(() => session.authenticate(testLogins.operatorCode)),
    ).rejects.toMatchObject({
      details: { otherCrane: { name: 'Bay 9 hoist' } },
    });
    expect(cranes[1].getRequests().map(({ path }) => path)).toEqual(['/status']);
  });

  it('joins a saved module with its stored password after a restart', async () => {
    const { phone, serial, runToCompletion } = await startSite({ role: 'operator' });
    await phone.restartApp();

    const result = await runToCompletion(() =>
      phone.app.services.session.join({ kind: 'saved', expectedSerial: serial }),
    );

    expect(result.outcome).toBe('reached');
  });

  it('connects although the disk is full', async () => {
    const { phone } = await startSite();
    phone.device.isDiskFull = true;

    await phone.connect('operator');

    expect(phone.app.store.getState()).toMatchObject({
      session: { state: 'connected' },
      storageHealth: { isCraneUnsaved: true },
    });
  });

  it('releases the network when the user cancels at the access code', async () => {
    const { session, phone, runToCompletion } = await startJoinedSite();
    await runToCompletion(session.cancelConnect);
    expect(phone.link.getJoinedCrane()).toBeNull();
  });
});

describe('unlocking', () => {
  it('makes an operator a technician without leaving the connected state', async () => {
    const { phone, serial, runToCompletion } = await startSite({ role: 'operator' });
    const { session } = phone.app.services;
    const states = new Set();
    session.subscribe(() => states.add(session.getSnapshot().state));

    await runToCompletion(() => session.unlockTechnician(serial, testLogins.technicianCode));

    expect(session.getConnection(serial).role).toBe('technician');
    expect([...states]).toEqual(['connected']);
  });

  it('keeps the connection after a wrong code', async () => {
    const { phone, serial, runToCompletion } = await startSite({ role: 'operator' });
    const { session } = phone.app.services;
    const connection = session.getConnection(serial);

    await expect(runToCompletion(() => session.unlockTechnician(serial, '0007'))).rejects.toThrow();

    expect(connection.isOpen()).toBe(true);
  });
});

describe('disconnecting', () => {
  it('leaves no socket and no network', async () => {
    const { phone, runToCompletion } = await startSite({ role: 'operator' });

    await runToCompletion(phone.app.services.session.disconnect);

    expect(phone.link.getOpenSocketCount()).toBe(0);
    expect(phone.link.getJoinedCrane()).toBeNull();
  });

  it('ends a reconnect in progress', async () => {
    const { phone, advanceTime, runToCompletion } = await startSite({ role: 'operator' });
    phone.link.closeStreams();
    await advanceTime(1000);

    await runToCompletion(phone.app.services.session.disconnect);
    phone.link.clearRequests();
    await advanceTime(30_000);

    expect(phone.link.getRequests()).toEqual([]);
  });
});
