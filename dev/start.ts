import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { execa } from 'execa';

import { systemClock } from '../src/utils/clock';
import { expoEnvironment } from './expoEnvironment';
import { startGateway } from './gateway/startGateway';
import { devPorts } from './ports';
import { cranePresets, createCrane, startPhoneLink } from './simulator';
import { testLogins } from './testLogins';

async function assertPortIsFree(name: string, port: number) {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port} (${name}) is in use. Stop the program that uses it, and try again.`,
    );
  }
  await once(server.close(), 'close');
}

/** execa ends the child when this process exits. */
function startMetro(projectName: string, port: number) {
  const projectRoot = path.join(__dirname, projectName);
  const metro = execa('expo', ['start', projectRoot, '--localhost', '--port', String(port)], {
    preferLocal: true,
    // Metro listens on `localhost`, which the gateway and `adb reverse` reach over IPv4.
    env: { ...process.env, ...expoEnvironment, NODE_OPTIONS: '--dns-result-order=ipv4first' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.catch(() => exitWithError(`Metro for dev/${projectName} stopped.`));
}

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function startDevelopment() {
  for (const [name, port] of Object.entries(devPorts)) await assertPortIsFree(name, port);
  process.on('SIGINT', () => process.exit(0)).on('SIGTERM', () => process.exit(0));

  const clock = systemClock;
  const { working, faulted, uncommissioned, otherModel } = cranePresets;
  const cranes = [working, faulted, uncommissioned, otherModel].map((preset) =>
    createCrane({ clock, ...preset }),
  );
  cranes[0]?.setAutomaticLifts(true);
  const link = await startPhoneLink({ clock, cranes, port: devPorts.simulator });

  startMetro('preview', devPorts.metroPreview);
  startMetro('phone', devPorts.metroPhone);
  const gateway = await startGateway({
    port: devPorts.gateway,
    cranes,
    link,
    getCatalogOrigin: () => `http://127.0.0.1:${devPorts.catalog}`,
    preview: `http://127.0.0.1:${devPorts.metroPreview}`,
  });

  console.log(`
Hoistline is running. Ctrl-C stops everything.

  App in the browser   ${gateway.origin}/
  Simulator controls   ${gateway.origin}/control/
  Simulator            ${link.origin}
  Metro for a phone    http://127.0.0.1:${devPorts.metroPhone}

  Wi-Fi password       ${testLogins.wifiPassword}
  Operator code        ${testLogins.operatorCode}
  Technician code      ${testLogins.technicianCode}
`);
}

startDevelopment().catch((error: Error) => exitWithError(error.message));
