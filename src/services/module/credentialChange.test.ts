import { testLogins } from '../../../dev/testLogins';
import { newAccessCodes, newWifi } from '../../../test/support/setupInput';
import { startSite } from '../../../test/support/startSite';
import { createAccessCodeChange, createWifiChange } from './moduleSettings';

const oldWifi = { ssid: 'CRANE-0931', password: testLogins.wifiPassword };
const passwordOnlyWifi = { ...oldWifi, password: newWifi.password };
const writeFilter = { method: 'PUT' };

async function startConnectedSite() {
  const site = await startSite({ role: 'technician' });
  const { phone, serial, runToCompletion } = site;
  const getSession = () => phone.app.services.session;
  return {
    ...site,
    getSession,
    runChange: (change) => runToCompletion(() => getSession().changeCredentials(serial, change)),
    loadStoredPairs: () => phone.app.services.credentials.load(serial),
    joinSavedModule: () =>
      runToCompletion(() => getSession().join({ kind: 'saved', expectedSerial: serial })),
  };
}

describe.each([
  ['the SSID and the password', newWifi],
  ['only the password', passwordOnlyWifi],
])('changing %s', (_, wifi) => {
  const change = createWifiChange(wifi);

  it('has stored both pairs when the request arrives', async () => {
    const { crane, runChange, loadStoredPairs } = await startConnectedSite();
    let pairsAtRequest;
    crane.subscribeToRequests(({ path }) => {
      if (path === '/wifi') pairsAtRequest = loadStoredPairs();
    });
    await runChange(change);

    expect(await pairsAtRequest).toEqual([wifi, oldWifi]);
  });

  it('keeps only the new pair once it has connected', async () => {
    const { runChange, loadStoredPairs } = await startConnectedSite();

    expect(await runChange(change)).toBe('applied');
    expect(await loadStoredPairs()).toEqual([wifi]);
  });

  it('finds the change applied when the response is lost', async () => {
    const { phone, runChange, loadStoredPairs } = await startConnectedSite();
    phone.link.loseNextResponse(writeFilter);

    expect(await runChange(change)).toBe('applied');
    expect(await loadStoredPairs()).toEqual([wifi]);
  });

  it('returns to the old pair, without a resend, when the request is lost', async () => {
    const { phone, crane, runChange, loadStoredPairs } = await startConnectedSite();
    phone.link.dropConnectionAtWrite({ writeNumber: 1, moment: 'before' });

    expect(await runChange(change)).toBe('notApplied');
    expect((await loadStoredPairs())[0]).toEqual(oldWifi);
    expect(crane.getWifi()).toEqual(oldWifi);
  });

  it.each([
    ['before the request is applied', 'before', oldWifi],
    ['before the response arrives', 'after', wifi],
    ['before the rejoin', null, wifi],
  ])('can join again after the app is closed %s', async (_, moment, expectedWifi) => {
    const { phone, crane, serial, getSession, waitUntilIdle, joinSavedModule } =
      await startConnectedSite();
    if (moment) phone.link.dropConnectionAtWrite({ writeNumber: 1, moment });
    void getSession().changeCredentials(serial, change);
    await waitUntilIdle();
    await phone.restartApp();

    expect(crane.getWifi()).toEqual(expectedWifi);
    expect(await joinSavedModule()).toMatchObject({ outcome: 'reached' });
  });
});

describe('a Wi-Fi change', () => {
  const change = createWifiChange(newWifi);

  it('waits for a network that takes 25 s to restart', async () => {
    const { crane, runChange } = await startConnectedSite();
    crane.setNetworkRestartMs(25_000);

    expect(await runChange(change)).toBe('applied');
  });

  it('times out after 30 s, with both pairs still stored', async () => {
    const { crane, clock, getSession, runChange, loadStoredPairs } = await startConnectedSite();
    crane.setNetworkRestartMs(Infinity);
    const startAtMs = clock.now();

    expect(await runChange(change)).toBe('notRejoined');
    expect(clock.now() - startAtMs).toBe(30_000);
    expect(getSession().getSnapshot().lossReason).toEqual({ kind: 'rejoinFailed' });
    expect(await loadStoredPairs()).toEqual([newWifi, oldWifi]);
  });

  it('reconnects to a module that acknowledged it, but started with its old network', async () => {
    const { crane, getSession, runChange, advanceTime } = await startConnectedSite();
    crane.setNetworkRestartMs(Infinity);
    await runChange(change);
    crane.setNetworkRestartMs(0);
    crane.setWifi(oldWifi);
    getSession().reconnect();
    await advanceTime(500);

    expect(getSession().getSnapshot().state).toBe('connected');
  });

  it('keeps the connection and only the old pair after a refusal', async () => {
    const { phone, getSession, runChange, loadStoredPairs } = await startConnectedSite();
    phone.link.refuseNextRequest(writeFilter, 'INVALID_REQUEST');

    await expect(runChange(change)).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
    expect(getSession().getSnapshot().state).toBe('connected');
    expect(await loadStoredPairs()).toEqual([oldWifi]);
  });

  it('reports the refusal although the disk has filled up since the request', async () => {
    const { phone, crane, runChange } = await startConnectedSite();
    phone.link.refuseNextRequest(writeFilter, 'INVALID_REQUEST');
    crane.subscribeToRequests(() => (phone.device.isDiskFull = true));

    await expect(runChange(change)).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });

  it('is not sent when the pairs cannot be stored', async () => {
    const { phone, crane, runChange } = await startConnectedSite();
    phone.device.isDiskFull = true;

    await expect(runChange(change)).rejects.toMatchObject({ code: 'PHONE_STORAGE_FAILED' });
    expect(crane.getWifi()).toEqual(oldWifi);
  });

  it('joins nothing after the user has disconnected', async () => {
    const { phone, serial, getSession, waitUntilIdle, advanceTime } = await startConnectedSite();
    const outcome = getSession().changeCredentials(serial, change);
    await waitUntilIdle();
    await getSession().disconnect();
    await advanceTime(5000);

    expect(await outcome).toBe('notRejoined');
    expect(phone.link.getJoinedCrane()).toBeNull();
  });
});

describe('an access code change', () => {
  it.each([
    ['applied', 'after', newAccessCodes],
    ['notApplied', 'before', newAccessCodes],
    ['unconfirmed', 'after', { operatorCode: newAccessCodes.operatorCode }],
    ['unconfirmed', 'before', { ...newAccessCodes, technicianCode: testLogins.technicianCode }],
  ])('is %s when the link drops %s the write of %j', async (expectedOutcome, moment, codes) => {
    const { phone, getSession, runChange } = await startConnectedSite();
    phone.link.dropConnectionAtWrite({ writeNumber: 1, moment });

    expect(await runChange(createAccessCodeChange(codes))).toBe(expectedOutcome);
    expect(getSession().getSnapshot()).toMatchObject({ state: 'connected', role: 'technician' });
  });

  it('stores no code on the phone', async () => {
    const { phone, runChange } = await startConnectedSite();
    await runChange(createAccessCodeChange(newAccessCodes));

    const storedText = [...phone.device.secrets.values(), ...phone.device.records.values()].join();
    expect(storedText).not.toMatch(/0417|9052/);
  });
});
