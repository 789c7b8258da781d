import { setImmediate as flushPromises } from 'node:timers/promises';

import { createSystemAdapter } from './system';

function createFixture() {
  const stateListeners = new Set();
  const keepAwakeTags = new Set();
  let uuidCount = 0;
  const adapter = createSystemAdapter({
    createUuid: () => `uuid-${++uuidCount}`,
    appState: {
      currentState: 'active',
      addEventListener(_, listener) {
        stateListeners.add(listener);
        return { remove: () => stateListeners.delete(listener) };
      },
    },
    keepAwake: {
      activateKeepAwakeAsync: async (tag) => keepAwakeTags.add(tag),
      deactivateKeepAwake: async (tag) => keepAwakeTags.delete(tag),
    },
  });
  const emitAppState = (state) => stateListeners.forEach((listener) => listener(state));
  return { adapter, keepAwakeTags, emitAppState };
}

it('reports one change each for leaving and returning', () => {
  const { adapter, emitAppState } = createFixture();
  const listener = jest.fn();
  adapter.subscribeToForeground(listener);
  ['inactive', 'background', 'inactive', 'active'].forEach(emitAppState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports no change for an iOS system dialog', () => {
  const { adapter, emitAppState } = createFixture();
  const listener = jest.fn();
  adapter.subscribeToForeground(listener);
  ['inactive', 'active'].forEach(emitAppState);
  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', () => {
  const { adapter, emitAppState } = createFixture();
  const listener = jest.fn();
  adapter.subscribeToForeground(listener)();
  emitAppState('background');
  expect(listener).not.toHaveBeenCalled();
});

it('keeps the screen awake until every caller has released it', async () => {
  const { adapter, keepAwakeTags } = createFixture();
  const releases = [adapter.keepScreenAwake(), adapter.keepScreenAwake()];
  const tagCounts = [];
  for (const release of releases) {
    release();
    await flushPromises();
    tagCounts.push(keepAwakeTags.size);
  }
  expect(tagCounts).toEqual([1, 0]);
});
