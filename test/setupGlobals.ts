import { setMaxListeners } from 'node:events';

// ECharts reads `self`, which React Native defines and Jest's environment does not.
Object.assign(globalThis, { self: globalThis });

// With Node's `Buffer` present, @exodus/bytes takes Expo's UTF-8-only `TextDecoder` for Node's and
// throws on import. Loaded without `Buffer`, it uses its own decoders, as it does on a phone.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });

// Each request in progress listens to its connection's abort signal, and a new connection starts
// more than Node's default limit of 10 at once. A leak still exceeds this limit.
setMaxListeners(32);

// React Navigation's tab view sets its own state on a real timer, 32 ms after each tab change. No
// test can wrap that in `act` without sleeping. The warning still prints for any other component.
const logError = console.error;
console.error = (...values: unknown[]) => {
  const isTabTimerWarning = String(values[0]).includes('act(') && values[1] === 'BottomTabView';
  if (!isTabTimerWarning) logError(...values);
};
