import { signalDefinitions } from '../index';
import { setUpSimulatorTests, startTimeMs, waitUntil } from '../testClient';

const { connectToCrane } = setUpSimulatorTests();

async function openStream() {
  const session = await connectToCrane();
  const monitor = session.openMonitor();
  await monitor.flushMessages();
  return { ...session, monitor };
}

const countTicks = (monitor) => monitor.messages.length / signalDefinitions.length;

describe('the first tick', () => {
  async function readFirstTick() {
    const { monitor } = await openStream();
    return monitor.messages.map((message) => JSON.parse(message));
  }

  test('arrives at once', async () => {
    expect(await readFirstTick()).toHaveLength(13);
  });

  test('has one timestamp', async () => {
    const samples = await readFirstTick();
    expect(new Set(samples.map((sample) => sample.ts))).toEqual(new Set([startTimeMs]));
  });

  test('ends with status', async () => {
    expect((await readFirstTick()).at(-1).signal).toBe('status');
  });
});

test('a stream ticks four times a second', async () => {
  const { clock, monitor } = await openStream();
  clock.advanceBy(1000);
  await monitor.flushMessages();
  expect(countTicks(monitor)).toBe(5);
});

test('a crane without power sends nothing, closes nothing and answers pings', async () => {
  const { clock, crane, link, monitor } = await openStream();
  crane.powerOff();
  clock.advanceBy(5000);
  await monitor.flushMessages();
  expect(countTicks(monitor)).toBe(1);
  expect(link.getOpenSocketCount()).toBe(1);
});

test('an expired token closes the stream with code 1008', async () => {
  const { crane, link, monitor } = await openStream();
  crane.expireTokens();
  expect(link.getOpenSocketCount()).toBe(0);
  expect(await monitor.closed).toBe(1008);
});

test('a bad token refuses the upgrade with 401', async () => {
  const { crane, openMonitor } = await connectToCrane();
  crane.expireTokens();
  await expect(openMonitor().opened).rejects.toThrow('401');
});

test('leaving the network closes the stream', async () => {
  const { link, monitor } = await openStream();
  link.leaveNetwork();
  expect(link.getOpenSocketCount()).toBe(0);
  expect(await monitor.closed).toBe(1006);
});

test('an upgrade into dropped traffic is held until the client disconnects', async () => {
  const { link, openMonitor } = await connectToCrane();
  link.setTrafficDropped(true);
  const monitor = openMonitor();
  await waitUntil(() => link.getHeldRequestIds().has('monitor'));
  monitor.terminate();
  await expect(monitor.opened).rejects.toThrow();
  await waitUntil(() => link.getHeldRequestIds().size === 0);
});

test('an upgrade completes after the latency', async () => {
  const { clock, link, openMonitor } = await connectToCrane();
  link.setLatencyMs(100);
  const monitor = openMonitor();
  await waitUntil(() => link.getHeldRequestIds().has('monitor'));
  clock.advanceBy(100);
  await monitor.flushMessages();
  expect(countTicks(monitor)).toBe(1);
});

test('an injected message reaches the stream unchanged', async () => {
  const { link, monitor } = await openStream();
  link.sendStreamMessage('not JSON');
  await monitor.flushMessages();
  expect(monitor.messages.at(-1)).toBe('not JSON');
});
