import { createManualClock } from '../../standIns/manualClock';
import { testLogins } from '../../testLogins';
import { createCrane, cranePresets } from '../index';
import { createTestClient, setUpSimulatorTests, startTimeMs, waitUntil } from '../testClient';

const { connectToCrane, startLink } = setUpSimulatorTests();

const writeSpeed = (sendRequest, value, expectedValue) =>
  sendRequest('PUT', '/params/B01-01', { value, expectedValue });

async function sendHeldRequest({ link, sendRequest }, method, path, body) {
  const response = sendRequest(method, path, body, 'held');
  response.catch(() => undefined);
  await waitUntil(() => link.getHeldRequestIds().has('held'));
  return { response };
}

describe('Wi-Fi', () => {
  async function startTwoCranes() {
    const clock = createManualClock(startTimeMs);
    const cranes = [createCrane({ clock, ...cranePresets.uncommissioned }), createCrane({ clock })];
    const link = await startLink({ clock, cranes });
    return { cranes, link, ...createTestClient(link) };
  }

  test('a scan lists the powered cranes', async () => {
    const { cranes, link } = await startTwoCranes();
    cranes[0].powerOff();
    expect(link.scanNetworks()).toEqual([{ ssid: 'CRANE-0931', signalDbm: -48 }]);
  });

  test('a wrong password does not join', async () => {
    const { link, sendRequest } = await startTwoCranes();
    expect(link.joinNetwork({ ssid: 'CRANE-0931', password: 'wrong password' })).toBe(false);
    await expect(sendRequest('GET', '/status')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('a prefix join takes the strongest network', async () => {
    const { link, sendRequest } = await startTwoCranes();
    expect(link.joinNetworkByPrefix('CRANE-', testLogins.wifiPassword)).toBe(true);
    expect((await sendRequest('GET', '/status')).body.ssid).toBe('CRANE-0931');
  });

  test('after roaming, another crane answers and refuses the token', async () => {
    const { clock, link, sendRequest } = await connectToCrane();
    link.roamTo(createCrane({ clock, serial: 'OTHER' }));
    expect((await sendRequest('GET', '/status')).body.serial).toBe('OTHER');
    expect((await sendRequest('GET', '/usage')).body.code).toBe('INVALID_TOKEN');
  });

  test('a rejoin after roaming reaches the other crane', async () => {
    const { clock, crane, link } = await connectToCrane();
    link.roamTo(createCrane({ clock, ...cranePresets.uncommissioned }));
    link.leaveNetwork();
    link.joinNetwork(crane.getWifi());
    expect(link.getJoinedCrane().serial).toBe(cranePresets.uncommissioned.serial);
  });

  test('a crane without power holds a request until the power cycle ends the join', async () => {
    const session = await connectToCrane();
    session.crane.powerOff();
    const { response } = await sendHeldRequest(session, 'GET', '/status');
    session.crane.powerOn();
    expect(session.link.getJoinedCrane()).toBeNull();
    expect(session.link.getHeldRequestIds().size).toBe(0);
    await expect(response).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  test('a Wi-Fi change is answered, then ends the join of every phone', async () => {
    const { clock, crane, link, sendRequest } = await connectToCrane();
    const secondLink = await startLink({ clock, cranes: [crane] });
    secondLink.joinNetwork(crane.getWifi());
    const response = await sendRequest('PUT', '/wifi', { ssid: 'Bay 2', password: 'new password' });
    expect(response.status).toBe(204);
    expect([link.getJoinedCrane(), secondLink.getJoinedCrane()]).toEqual([null, null]);
  });

  test('a restarting network accepts a join only after networkRestartMs', async () => {
    const { clock, link, sendRequest } = await connectToCrane({ networkRestartMs: 4000 });
    const wifi = { ssid: 'Bay 2', password: 'new password' };
    await sendRequest('PUT', '/wifi', wifi);
    expect(link.joinNetwork(wifi)).toBe(false);
    clock.advanceBy(4000);
    expect(link.joinNetwork(wifi)).toBe(true);
  });
});

describe('link faults', () => {
  test('a write sent into dropped traffic is logged and never applied', async () => {
    const session = await connectToCrane();
    session.link.setTrafficDropped(true);
    await sendHeldRequest(session, 'PUT', '/params/B01-01', { value: 20, expectedValue: 15 });
    session.link.setTrafficDropped(false);
    await session.sendRequest('GET', '/status');
    expect(session.crane.getParameterValue('B01-01')).toBe(15);
    expect(session.crane.getRequests().at(-2)).toMatchObject({
      method: 'PUT',
      status: null,
      wasResponseSent: false,
    });
  });

  test('latency holds a response until the clock has advanced', async () => {
    const session = await connectToCrane();
    session.link.setLatencyMs(300);
    const { response } = await sendHeldRequest(session, 'GET', '/status');
    session.clock.advanceBy(299);
    expect(session.link.getHeldRequestIds()).toEqual(new Set(['held']));
    session.clock.advanceBy(1);
    expect(session.link.getHeldRequestIds().size).toBe(0);
    expect((await response).status).toBe(200);
  });

  test('a bandwidth limit spreads a file over time', async () => {
    const session = await connectToCrane({ runs: [{ durationS: 6 }] });
    session.link.setBandwidthLimit(6000);
    const { response } = await sendHeldRequest(session, 'GET', '/trend/1');
    session.clock.advanceBy(900);
    expect(session.crane.getRequests().at(-1).bytesSent).toBe(6000);
    session.clock.advanceBy(1000);
    expect((await response).bytes).toHaveLength(12_000);
  });

  test.each([
    ['before', 20],
    ['after', 25],
  ])(
    'losing the connection %s the second write leaves the value %d',
    async (moment, expectedValue) => {
      const { crane, link, sendRequest } = await connectToCrane();
      link.dropConnectionAtWrite({ writeNumber: 2, moment });
      await writeSpeed(sendRequest, 20, 15);
      await sendRequest('GET', '/params/B01-01');
      await expect(writeSpeed(sendRequest, 25, 20)).rejects.toMatchObject({ code: 'ECONNRESET' });
      expect(crane.getParameterValue('B01-01')).toBe(expectedValue);
      expect(link.getJoinedCrane()).toBeNull();
    },
  );

  test('a write whose response is lost is applied', async () => {
    const session = await connectToCrane();
    session.link.loseNextResponse({ method: 'PUT' });
    await sendHeldRequest(session, 'PUT', '/params/B01-01', { value: 20, expectedValue: 15 });
    expect((await session.sendRequest('GET', '/params/B01-01')).body.value).toBe(20);
  });

  test('a corrupt response affects one matching request', async () => {
    const { link, sendRequest } = await connectToCrane();
    link.corruptNextResponse({ pathPrefix: '/usage' }, 'garbage');
    expect((await sendRequest('GET', '/status')).body.serial).toBe('5A17-20931');
    expect(String((await sendRequest('GET', '/usage')).bytes)).toBe('garbage');
    expect((await sendRequest('GET', '/usage')).body.runCount).toBe(0);
  });

  test('an injected refusal applies nothing', async () => {
    const { crane, link, sendRequest } = await connectToCrane();
    link.refuseNextRequest({ method: 'PUT' }, 'DRIVE_RUNNING');
    expect((await writeSpeed(sendRequest, 20, 15)).body.code).toBe('DRIVE_RUNNING');
    expect(crane.getParameterValue('B01-01')).toBe(15);
  });

  test('a truncated trend is half of its listed size', async () => {
    const { link, sendRequest } = await connectToCrane({ runs: [{ durationS: 6 }] });
    link.truncateNextTrend();
    expect((await sendRequest('GET', '/trend/1')).bytes).toHaveLength(6000);
  });
});

test('closing a link cancels every timer', async () => {
  const session = await connectToCrane();
  await session.openMonitor().opened;
  session.crane.setAutomaticLifts(true);
  session.link.setLatencyMs(1000);
  await sendHeldRequest(session, 'GET', '/status');
  await session.link.close();
  expect(session.clock.getNextDueAtMs()).toBe(Infinity);
});
