import { Platform } from 'react-native';

import { testLogins } from '../../../dev/testLogins';
import { createFakeWifi } from '../../../test/fakes/fakeWifiLibrary';
import { newWifi } from '../../../test/support/setupInput';
import { startSite } from '../../../test/support/startSite';
import { createWifiChange } from '../module/moduleSettings';
import { createWifiAdapter } from './wifi';

const oldWifi = { ssid: 'CRANE-0931', password: testLogins.wifiPassword };
const passwordOnlyWifi = { ...oldWifi, password: newWifi.password };

/** The real session and Wi-Fi adapter, on the library's fake and the simulator. */
async function startPhone(platform = Platform.OS) {
  const site = await startSite();
  const { crane, clock, serial, runToCompletion } = site;
  let fake;
  const phone = await site.addPhone({
    createWifi(link) {
      fake = createFakeWifi(platform, link);
      return createWifiAdapter(fake.library, platform, clock);
    },
  });
  crane.module.radio.subscribeToEvents((event) => {
    if (event === 'networkRestarted') fake.dropNetwork();
  });
  const { session, credentials } = phone.app.services;

  return {
    ...site,
    phone,
    fake,
    session,
    async connect(target = { kind: 'network', credentials: oldWifi }) {
      await runToCompletion(() => session.join(target));
      await runToCompletion(() => session.authenticate(testLogins.technicianCode));
    },
    changeWifi: (wifi) =>
      runToCompletion(() => session.changeCredentials(serial, createWifiChange(wifi))),
    loadPreferredPair: async () => (await credentials.load(serial))[0],
    async waitForReconnection() {
      await site.advanceUntil(() => session.getSnapshot().state === 'reconnecting');
      await site.advanceUntil(() => session.getSnapshot().state !== 'reconnecting');
    },
  };
}

async function startConnectedPhone(platform = Platform.OS) {
  const site = await startPhone(platform);
  await site.connect();
  return site;
}

const releasedState = { currentNetwork: null, binding: 'none', hotspotConfigurations: new Map() };
const connectedBinding = Platform.OS === 'android' ? 'wifi' : 'none';

describe('connecting', () => {
  it.each([false, true])('succeeds with isSsidCheckFailing %s', async (isSsidCheckFailing) => {
    const { fake, session, connect } = await startPhone();
    fake.phone.isSsidCheckFailing = isSsidCheckFailing;
    await connect();

    expect(session.getSnapshot().state).toBe('connected');
    expect(fake.phone.binding).toBe(connectedBinding);
  });

  it('leaves nothing behind after a wrong password', async () => {
    const { fake, session, runToCompletion } = await startPhone();
    const target = { kind: 'network', credentials: passwordOnlyWifi };

    expect((await runToCompletion(() => session.join(target))).outcome).not.toBe('reached');
    expect(fake.phone).toMatchObject(releasedState);
  });

  it('releases the network on disconnect', async () => {
    const { fake, session, runToCompletion } = await startConnectedPhone();
    await runToCompletion(session.disconnect);

    expect(fake.phone).toMatchObject(releasedState);
  });
});

describe('rejoining', () => {
  it('joins and binds again after the network dropped', async () => {
    const { fake, session, waitForReconnection } = await startConnectedPhone();
    fake.dropNetwork();
    await waitForReconnection();

    expect(session.getSnapshot().state).toBe('connected');
    expect(fake.phone.binding).toBe(connectedBinding);
  });

  it('releases the network once the connection is lost', async () => {
    const { crane, fake, session, waitForReconnection } = await startConnectedPhone();
    crane.powerOff();
    fake.dropNetwork();
    await waitForReconnection();

    expect(session.getSnapshot().state).toBe('lost');
    expect(fake.phone).toMatchObject(releasedState);
  });
});

describe.each([
  ['the SSID and the password', newWifi, 'applied'],
  ['only the password', passwordOnlyWifi, Platform.OS === 'ios' ? 'unconfirmed' : 'applied'],
])('changing %s', (_, wifi, outcomeWithoutResponse) => {
  it('rejoins with the new pair', async () => {
    const { fake, changeWifi, loadPreferredPair } = await startConnectedPhone();

    expect(await changeWifi(wifi)).toBe('applied');
    expect(await loadPreferredPair()).toEqual(wifi);
    expect(fake.phone.binding).toBe(connectedBinding);
  });

  it('rejoins with the new pair when the response is lost', async () => {
    const { phone, changeWifi, loadPreferredPair } = await startConnectedPhone();
    phone.link.loseNextResponse({ pathPrefix: '/wifi' });

    expect(await changeWifi(wifi)).toBe(outcomeWithoutResponse);
    expect(await loadPreferredPair()).toEqual(wifi);
  });

  it('returns to the old pair when the request is lost', async () => {
    const { phone, changeWifi, loadPreferredPair } = await startConnectedPhone();
    phone.link.resetNextConnection({ pathPrefix: '/wifi' });

    expect(await changeWifi(wifi)).toBe('notApplied');
    expect(await loadPreferredPair()).toEqual(oldWifi);
  });

  it('asks for the new network only, while it takes 15 s to restart', async () => {
    const { crane, fake, changeWifi } = await startConnectedPhone();
    crane.setNetworkRestartMs(15_000);
    fake.phone.joinRequests.length = 0;

    expect(await changeWifi(wifi)).toBe('applied');
    expect(new Set(fake.phone.joinRequests.map(({ name }) => name))).toEqual(new Set([wifi.ssid]));
  });
});

describe('on iOS', () => {
  it('does not prompt for a rejoin while the phone is still on the network', async () => {
    const { phone, fake, session, advanceTime } = await startConnectedPhone('ios');
    phone.link.setTrafficDropped(true);
    await advanceTime(12_000);
    phone.link.setTrafficDropped(false);
    await advanceTime(10_000);

    expect(session.getSnapshot().state).toBe('connected');
    expect(fake.phone.joinRequests).toHaveLength(1);
  });

  /** Loses the request of a password change, on a network that the user saved in the settings. */
  async function losePasswordChange() {
    const site = await startPhone('ios');
    site.fake.joinInSystemSettings(oldWifi);
    // Removing the app's configuration leaves the phone on such a network.
    site.fake.library.disconnectFromSSID = async () => undefined;
    await site.connect();
    site.phone.link.resetNextConnection({ pathPrefix: '/wifi' });
    return { ...site, outcome: await site.changeWifi(passwordOnlyWifi) };
  }

  it('does not report an untested password as applied', async () => {
    const { outcome } = await losePasswordChange();
    expect(outcome).toBe('unconfirmed');
  });

  it('keeps the old password beside an untested one', async () => {
    const { phone, serial } = await losePasswordChange();
    expect(await phone.app.services.credentials.load(serial)).toEqual([passwordOnlyWifi, oldWifi]);
  });

  it('replaces the prefix configuration with that of the new pair', async () => {
    const { fake, connect, changeWifi } = await startPhone('ios');
    await connect({ kind: 'prefix', password: oldWifi.password });
    await changeWifi(newWifi);

    expect([...fake.phone.hotspotConfigurations]).toEqual([[newWifi.ssid, newWifi.password]]);
  });
});

describe('on Android without the location permission', () => {
  async function startManuallyJoinedPhone() {
    const site = await startPhone('android');
    site.fake.phone.hasLocationPermission = false;
    site.fake.joinInSystemSettings(oldWifi);
    await site.connect({ kind: 'currentNetwork' });
    return site;
  }

  it('does not report a lost request as applied', async () => {
    const { phone, changeWifi } = await startManuallyJoinedPhone();
    phone.link.resetNextConnection({ pathPrefix: '/wifi' });

    expect(await changeWifi(newWifi)).toBe('unconfirmed');
  });

  it('stores the password that was typed before the join in the system settings', async () => {
    const { fake, session, connect, runToCompletion, loadPreferredPair } =
      await startPhone('android');
    fake.phone.hasLocationPermission = false;
    await runToCompletion(() => session.join({ kind: 'network', credentials: oldWifi }));
    fake.joinInSystemSettings(oldWifi);

    await connect({ kind: 'currentNetwork' });

    expect(await loadPreferredPair()).toEqual(oldWifi);
  });

  it('connects when the user joins the new network in the system settings', async () => {
    const { fake, clock, changeWifi } = await startManuallyJoinedPhone();
    clock.setTimeout(() => fake.joinInSystemSettings(newWifi), 12_000);

    expect(await changeWifi(newWifi)).toBe('applied');
  });
});
