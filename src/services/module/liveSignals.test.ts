import { createManualClock } from '../../../dev/standIns/manualClock';
import { createLiveSignals, getHistory, maxTickCount } from './liveSignals';
import { createMonitorStream } from './monitorStream';

/** The real stream and buffer behind a socket whose messages the test writes. */
function openStream() {
  const clock = createManualClock(1_000_000);
  const liveSignals = createLiveSignals(clock);
  let handlers;
  const moduleTransport = {
    openSocket(_url, _token, socketHandlers) {
      handlers = socketHandlers;
      return { close: () => undefined };
    },
  };
  const adapters = { clock, moduleTransport, config: { moduleOrigin: 'https://127.0.0.1' } };
  const status = { clock: new Date(clock.now()).toISOString() };
  createMonitorStream(adapters, liveSignals).open('token', status, jest.fn()).catch(jest.fn());

  function sendTick(values, ts = clock.now()) {
    for (const [signal, value] of Object.entries({ ...values, status: 0 })) {
      handlers.onMessage(JSON.stringify({ signal, value, unit: '', ts }));
    }
    clock.advanceBy(250);
  }
  const readHistory = (signal) => getHistory(liveSignals.getSnapshot(), signal);
  return {
    clock,
    liveSignals,
    sendTick,
    readHistory,
    sendText: (text) => handlers.onMessage(text),
  };
}

describe('the live signals', () => {
  it('notify once for the samples of one tick', () => {
    const { liveSignals, sendTick } = openStream();
    const listener = jest.fn();
    liveSignals.subscribe(listener);

    sendTick({ load: 40, torque: 48, power: 9 });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('publish a tick as soon as its status arrives', () => {
    const { clock, liveSignals, sendText } = openStream();

    sendText(JSON.stringify({ signal: 'load', value: 40, unit: '%', ts: clock.now() }));
    sendText(JSON.stringify({ signal: 'status', value: 1, unit: '', ts: clock.now() }));

    expect(liveSignals.getSnapshot().values).toEqual({ load: 40, status: 1 });
  });

  it('keep only the last 30 s', () => {
    const { sendTick, readHistory } = openStream();

    for (let load = 1; load <= 500; load += 1) sendTick({ load });

    expect(readHistory('load')).toHaveLength(maxTickCount);
    expect(readHistory('load').at(0)).toBe(381);
  });

  it('keep a bounded number of different signals', () => {
    const { liveSignals, sendTick } = openStream();
    sendTick({});

    sendTick(Object.fromEntries(Array.from({ length: 500 }, (_, index) => [`signal${index}`, 1])));

    expect(Object.keys(liveSignals.getSnapshot().values)).toHaveLength(64);
  });

  it('publish a tick that has more signals than the limit', () => {
    const { liveSignals, sendTick } = openStream();

    sendTick(Object.fromEntries(Array.from({ length: 500 }, (_, index) => [`signal${index}`, 1])));

    expect(liveSignals.getSnapshot().values).toMatchObject({ signal0: 1, status: 0 });
  });

  it('record ticks that never arrived as a gap', () => {
    const { clock, sendTick, readHistory } = openStream();

    sendTick({ load: 10 });
    clock.advanceBy(500);
    sendTick({ load: 40 });

    expect(readHistory('load')).toEqual([10, null, null, 40]);
  });

  it('record a signal that one tick lacks as a gap', () => {
    const { sendTick, readHistory } = openStream();

    sendTick({ load: 10 });
    sendTick({});
    sendTick({ load: 30 });

    expect(readHistory('load')).toEqual([10, null, 30]);
  });

  it('drop a signal that stops while the others continue', () => {
    const { liveSignals, sendTick } = openStream();
    sendTick({ load: 10, torque: 18 });

    for (let tickIndex = 0; tickIndex < 3; tickIndex += 1) sendTick({ torque: 18 });

    expect(liveSignals.getSnapshot().values).toEqual({ torque: 18, status: 0 });
  });

  it('drop samples that were held up for a second', () => {
    const { clock, liveSignals, sendTick } = openStream();
    sendTick({ load: 10 });
    const sampledAtMs = clock.now();
    clock.advanceBy(1000);

    sendTick({ load: 20 }, sampledAtMs);

    expect(liveSignals.getSnapshot().values).toEqual({});
  });

  it.each([0, 100])('drop a late first tick that was sampled %i ms before the status', (ageMs) => {
    const { clock, liveSignals, sendTick } = openStream();
    const sampledAtMs = clock.now() - ageMs;
    clock.advanceBy(1000);

    sendTick({ load: 20 }, sampledAtMs);

    expect(liveSignals.getSnapshot().values).toEqual({});
  });

  it('start when the module clock has stepped backwards since the status', () => {
    const { liveSignals, sendTick } = openStream();

    sendTick({ load: 20 }, 0);

    expect(liveSignals.getSnapshot().values.load).toBe(20);
  });

  it('continue when the module clock steps backwards', () => {
    const { liveSignals, sendTick } = openStream();
    sendTick({ load: 10 });

    sendTick({ load: 20 }, 0);

    expect(liveSignals.getSnapshot().values.load).toBe(20);
  });

  it.each([
    '{"signal":',
    'null',
    '{"signal":"load","value":"72","unit":"%","ts":1000250}',
    '{"signal":"load","value":null,"unit":"%","ts":1000250}',
    '{"signal":"load","value":1e999,"unit":"%","ts":1000250}',
    '{"signal":"status","value":1.5,"unit":"","ts":1000250}',
  ])('ignore the malformed message %s', (text) => {
    const { liveSignals, sendTick, sendText } = openStream();
    sendTick({ load: 10 });

    sendText(text);
    expect(liveSignals.getSnapshot().values).toEqual({ load: 10, status: 0 });
    sendTick({});
    expect(liveSignals.getSnapshot().values).toEqual({ load: 10, status: 0 });
  });
});
