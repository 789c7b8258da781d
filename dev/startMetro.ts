import { execa } from 'execa';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { expoEnvironment } from './expoEnvironment';

const pollIntervalMs = 250;

async function isMetroReady(origin: string): Promise<boolean> {
  const response = await fetch(`${origin}/status`).catch(() => null);
  return (await response?.text()) === 'packager-status:running';
}

/** Resolves to Metro's origin once it answers. execa ends Metro when this process exits. */
export async function startMetro(projectName: string, port: number, onExit: () => void) {
  const projectRoot = path.join(__dirname, projectName);
  const metro = execa('expo', ['start', projectRoot, '--localhost', '--port', String(port)], {
    preferLocal: true,
    env: {
      ...process.env,
      ...expoEnvironment,
      // Otherwise each start downloads the desktop shell of React Native DevTools.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro listens on `localhost`, which the gateway and `adb reverse` reach over IPv4.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    // On a terminal, Metro would redraw over the printed addresses.
    stdio: ['ignore', 'pipe', 'pipe'],
    all: true,
    buffer: false,
  });
  metro.on('exit', onExit).on('error', onExit);
  createInterface(metro.all!).on('line', (line) => {
    if (line.trim()) console.log(`[${projectName}] ${line}`);
  });

  const origin = `http://127.0.0.1:${port}`;
  while (!(await isMetroReady(origin))) await waitForDelay(pollIntervalMs);
  return origin;
}
