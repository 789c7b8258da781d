import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { renderApp } from '../../../test/support/renderApp';

// The tab navigator renders once more on short real timers, which could fire during a measurement.
beforeEach(() => {
  const setRealTimeout = setTimeout;
  jest
    .spyOn(globalThis, 'setTimeout')
    .mockImplementation((callback, delayMs) =>
      setRealTimeout(callback, delayMs < 100 ? 0 : delayMs),
    );
});

afterEach(() => jest.restoreAllMocks());

async function openTabWithProfiler(tabName) {
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  const app = await renderApp({ role: 'operator', wrapper });
  await app.openTab(tabName);
  await app.advanceTime(500);
  app.phone.link.setStreamPaused(true);

  /** Delivers each sample in an `act` of its own, so that React's batching cannot merge them. */
  async function sendTick(values) {
    const ts = app.crane.module.getModuleTimeMs();
    for (const [signal, value] of Object.entries({ ...values, status: 0 })) {
      app.phone.link.sendStreamMessage(JSON.stringify({ signal, value, unit: '', ts }));
      await app.waitUntilIdle();
    }
    await app.advanceTime(50);
  }
  onRender.mockClear();
  return { onRender, sendTick };
}

/** The texts that rendered during `action`: a render gives an element a new props object. */
async function listRenderedTexts(action) {
  const getTexts = () => screen.getAllByText(/./, { includeHiddenElements: true });
  const previousProps = new Set(getTexts().map(({ props }) => props));
  await action();
  return getTexts()
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.children);
}

const values = { outputFrequency: 42.5, outputCurrent: 20, load: 72 };

describe('samples that arrive together', () => {
  it.each(['Monitor', 'Dashboard'])('cause one render on the %s', async (tabName) => {
    const { onRender, sendTick } = await openTabWithProfiler(tabName);

    await sendTick(values);

    expect(onRender).toHaveBeenCalledTimes(1);
  });

  it('render only the changed figures and ranges on the Monitor', async () => {
    const { sendTick } = await openTabWithProfiler('Monitor');

    const texts = await listRenderedTexts(() => sendTick(values));

    expect(texts).toEqual(['42.5', '0.0 to 42.5', '20.0', '0.0 to 20.0', '72', '0 to 72']);
  });

  it('render only the live figures on the Dashboard', async () => {
    const { sendTick } = await openTabWithProfiler('Dashboard');

    const texts = await listRenderedTexts(() => sendTick(values));

    expect(texts).toEqual(['42.5', '20.0', '65% of 31 A', '7,200', '72% of 10,000 kg']);
  });

  it('cause no render on a tab without live values', async () => {
    const { onRender, sendTick } = await openTabWithProfiler('More');

    await sendTick(values);

    expect(onRender).not.toHaveBeenCalled();
  });
});
