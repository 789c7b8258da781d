import { setImmediate as flushPromises } from 'node:timers/promises';

import { Platform } from 'react-native';

import { createManualClock } from '../../../dev/standIns/manualClock';
import { createFakeWifi } from '../../../test/fakes/fakeWifiLibrary';
import { createWifiAdapter } from './wifi';

const credentials = { ssid: 'CRANE-1042', password: 'correct horse' };

/** The wait for iOS to leave a network, which precedes most joins. */
const disassociationDelayMs = 1000;

function createFixture(platform = Platform.OS, { skipsDisassociationDelay = true } = {}) {
  const accessPoint = { ...credentials };
  const fake = createFakeWifi(platform, {
    scanNetworks: () => [
      { ssid: accessPoint.ssid, signalDbm: -52 },
      { ssid: '', signalDbm: -70 },
    ],
    joinNetwork: ({ ssid, password }) =>
      ssid === accessPoint.ssid && password === accessPoint.password,
    joinNetworkByPrefix: (prefix, password) =>
      accessPoint.ssid.startsWith(prefix) && password === accessPoint.password,
    leaveNetwork() {},
  });
  const clock = createManualClock(0);
  function setTimeout(callback, delayMs) {
    const cancelTimer = clock.setTimeout(callback, delayMs);
    if (skipsDisassociationDelay && delayMs === disassociationDelayMs) clock.advanceBy(delayMs);
    return cancelTimer;
  }
  const wifi = createWifiAdapter(fake.library, platform, { now: clock.now, setTimeout });
  return { ...fake, accessPoint, clock, wifi };
}

/** Returns a function that accepts the dialog. */
function holdJoinDialog(phone) {
  let accept;
  const answer = new Promise((resolve) => (accept = () => resolve('accept')));
  phone.answerJoinDialog = () => answer;
  return accept;
}

describe('on either platform', () => {
  it('joins a network with the right password', async () => {
    const { wifi, phone } = createFixture();
    expect(await wifi.joinNetwork(credentials, 60_000)).toBe('joined');
    expect(phone.currentNetwork).toBe('CRANE-1042');
  });

  it('stays on the network when the library rejects a join that succeeded', async () => {
    const { wifi, phone } = createFixture();
    phone.isSsidCheckFailing = true;
    expect(await wifi.joinNetwork(credentials, 60_000)).toBe('uncertain');
    expect(phone.currentNetwork).toBe('CRANE-1042');
  });

  it('reports a cancelled dialog as a failed join', async () => {
    const { wifi, phone } = createFixture();
    phone.answerJoinDialog = async () => 'cancel';
    expect(await wifi.joinNetwork(credentials, 60_000)).toBe('failed');
  });

  it('joins again after the network dropped', async () => {
    const { wifi, phone, dropNetwork } = createFixture();
    await wifi.joinNetwork(credentials, 60_000);
    dropNetwork();
    expect(await wifi.joinNetwork(credentials, 15_000)).toBe('joined');
    expect(phone.currentNetwork).toBe('CRANE-1042');
  });

  it('leaves and unbinds the network on release', async () => {
    const { wifi, phone } = createFixture();
    await wifi.joinNetwork(credentials, 60_000);
    await wifi.releaseNetwork();
    expect(phone).toMatchObject({ currentNetwork: null, binding: 'none' });
  });

  it('keeps a network that was joined in the system settings on release', async () => {
    const { wifi, phone, joinInSystemSettings } = createFixture();
    joinInSystemSettings(credentials);
    await wifi.bindToCurrentNetwork();
    await wifi.releaseNetwork();
    expect(phone).toMatchObject({ currentNetwork: 'CRANE-1042', binding: 'none' });
  });

  it('starts a second join only after the first has settled', async () => {
    const { wifi, phone } = createFixture();
    const acceptDialog = holdJoinDialog(phone);
    void wifi.joinNetwork({ ...credentials, ssid: 'CRANE-0007' }, 60_000);
    const secondJoin = wifi.joinNetwork(credentials, 60_000);
    await flushPromises();
    expect(phone.joinRequests).toHaveLength(1);

    acceptDialog();
    expect(await secondJoin).toBe('joined');
  });

  it('resolves a release during a join at once and undoes that join afterwards', async () => {
    const { wifi, phone } = createFixture();
    const acceptDialog = holdJoinDialog(phone);
    const join = wifi.joinNetwork(credentials, 60_000);
    await wifi.releaseNetwork();

    acceptDialog();
    await join;
    await flushPromises();
    expect(phone).toMatchObject({ currentNetwork: null, binding: 'none' });
  });

  it.each([
    ['a non-ASCII password', { password: 'pässwörter' }],
    ['a password of spaces', { password: ' '.repeat(8) }],
    ['a short password', { password: 'seven77' }],
    ['an SSID over 32 bytes', { ssid: 'ü'.repeat(17) }],
  ])('fails %s without calling the library', async (_, override) => {
    const { wifi, phone } = createFixture();
    expect(await wifi.joinNetwork({ ...credentials, ...override }, 60_000)).toBe('failed');
    expect(phone.joinRequests).toEqual([]);
  });

  it('offers no discovery and no join without the native module', async () => {
    const wifi = createWifiAdapter(null, Platform.OS, createManualClock(0));
    expect(wifi.discovery).toBe('none');
    expect(await wifi.joinNetwork(credentials, 60_000)).toBe('unavailable');
  });
});

describe('on Android', () => {
  const expectedNetworks = [{ ssid: 'CRANE-1042', signalDbm: -52 }];

  it('lists each visible SSID once, with its strongest signal', async () => {
    expect(await createFixture('android').wifi.scanNetworks()).toEqual(expectedNetworks);
  });

  it('lists the previous results when the scan is throttled', async () => {
    const { wifi, phone } = createFixture('android');
    phone.isScanThrottled = true;
    expect(await wifi.scanNetworks()).toEqual(expectedNetworks);
  });

  it('lists the previous results when the scan never finishes', async () => {
    const { wifi, library, clock } = createFixture('android');
    library.reScanAndLoadWifiList = () => new Promise(() => {});
    const scan = wifi.scanNetworks();
    clock.advanceBy(10_000);
    expect(await scan).toEqual(expectedNetworks);
  });

  it('rejects a scan while location services are off', async () => {
    const { wifi, phone } = createFixture('android');
    phone.isLocationOn = false;
    await expect(wifi.scanNetworks()).rejects.toMatchObject({ code: 'locationServicesOff' });
  });

  it.each(['hasLocationPermission', 'isLocationOn'])(
    'reports a join as unavailable when %s is false',
    async (field) => {
      const { wifi, phone } = createFixture('android');
      phone[field] = false;
      expect(await wifi.joinNetwork(credentials, 60_000)).toBe('unavailable');
    },
  );

  it('reports a prefix join as unavailable', async () => {
    const { wifi } = createFixture('android');
    expect(await wifi.joinNetworkByPrefix('CRANE-', credentials.password)).toBe('unavailable');
  });

  it('passes the join timeout in whole seconds', async () => {
    const { wifi, phone } = createFixture('android');
    await wifi.joinNetwork(credentials, 14_500);
    expect(phone.joinRequests).toEqual([{ name: 'CRANE-1042', timeoutS: 15 }]);
  });

  it.each([false, true])('binds after a join with isSsidCheckFailing %s', async (isFailing) => {
    const { wifi, phone } = createFixture('android');
    phone.isSsidCheckFailing = isFailing;
    await wifi.joinNetwork(credentials, 60_000);
    expect(phone.binding).toBe('wifi');
  });

  it('removes an earlier binding after a failed join', async () => {
    const { wifi, phone, joinInSystemSettings } = createFixture('android');
    joinInSystemSettings(credentials);
    await wifi.bindToCurrentNetwork();
    expect(await wifi.joinNetwork({ ...credentials, password: 'incorrect' }, 1000)).toBe('failed');
    expect(phone.binding).toBe('none');
  });

  it('binds to the current network, not to one that was released earlier', async () => {
    const { wifi, phone, joinInSystemSettings } = createFixture('android');
    await wifi.joinNetwork(credentials, 60_000);
    await wifi.releaseNetwork();
    joinInSystemSettings(credentials);
    await wifi.bindToCurrentNetwork();
    expect(phone.binding).toBe('wifi');
  });

  it('undoes a binding that timed out and completes after the release', async () => {
    const { wifi, phone, clock, joinInSystemSettings } = createFixture('android');
    const binding = wifi.bindToCurrentNetwork();
    await flushPromises();
    clock.advanceBy(3000);
    await binding;
    await wifi.releaseNetwork();

    joinInSystemSettings(credentials);
    await flushPromises();
    expect(phone.binding).toBe('none');
  });
});

describe('on iOS', () => {
  it('rejects a scan', async () => {
    await expect(createFixture('ios').wifi.scanNetworks()).rejects.toThrow('no Wi-Fi scan');
  });

  it('joins by prefix', async () => {
    const { wifi } = createFixture('ios');
    expect(await wifi.joinNetworkByPrefix('CRANE-', credentials.password)).toBe('joined');
  });

  it('removes the prefix and SSID configurations on release', async () => {
    const { wifi, phone } = createFixture('ios');
    await wifi.joinNetworkByPrefix('CRANE-', credentials.password);
    await wifi.joinNetwork(credentials, 60_000);
    await wifi.releaseNetwork();
    expect(phone.hotspotConfigurations.size).toBe(0);
  });

  it('stores a new password although the phone is still on that SSID', async () => {
    const { wifi, phone, accessPoint } = createFixture('ios');
    await wifi.joinNetwork(credentials, 60_000);
    accessPoint.password = 'battery staple';
    await wifi.joinNetwork(accessPoint, 60_000);
    expect(phone.hotspotConfigurations.get('CRANE-1042')).toBe('battery staple');
  });

  it('joins only after the disassociation delay', async () => {
    const { wifi, phone, clock } = createFixture('ios', { skipsDisassociationDelay: false });
    const join = wifi.joinNetwork(credentials, 60_000);
    await flushPromises();
    expect(phone.joinRequests).toEqual([]);

    clock.advanceBy(disassociationDelayMs);
    expect(await join).toBe('joined');
  });

  it('keeps the configuration when it joins again with the same pair', async () => {
    const { wifi, phone } = createFixture('ios');
    await wifi.joinNetwork(credentials, 60_000);
    await wifi.joinNetwork(credentials, 15_000);
    expect(phone.joinRequests).toHaveLength(1);
  });

  it('tries the password although an earlier launch left the phone on that SSID', async () => {
    const { wifi, library } = createFixture('ios');
    await library.connectToProtectedWifiSSID(credentials);
    const wrongCredentials = { ...credentials, password: 'incorrect' };
    expect(await wifi.joinNetwork(wrongCredentials, 60_000)).toBe('uncertain');
  });

  it('reports a join that outlasts its timeout as uncertain', async () => {
    const { wifi, phone, clock } = createFixture('ios');
    holdJoinDialog(phone);
    const join = wifi.joinNetwork(credentials, 15_000);
    await flushPromises();
    clock.advanceBy(15_000);
    expect(await join).toBe('uncertain');
  });
});
