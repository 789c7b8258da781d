// ECharts reads `self`, which React Native defines and Jest's environment does not.
Object.assign(globalThis, { self: globalThis });

// With Node's `Buffer` present, @exodus/bytes takes Expo's UTF-8-only `TextDecoder` for Node's and
// throws on import. Loaded without `Buffer`, it uses its own decoders, as it does on a phone.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer: nodeBuffer });
