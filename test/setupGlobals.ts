// ECharts reads `self`, which React Native defines and Jest's environment does not.
Object.assign(globalThis, { self: globalThis });
