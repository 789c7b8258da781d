import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { systemClock } from '../src/utils/clock';
import { startGateway } from './gateway/startGateway';
import { getDatabaseUrl } from './manualServer/databases';
import { startManualServer } from './manualServer/startManualServer';
import { devPorts } from './ports';
import { cranePresets, createCrane, startPhoneLink } from './simulator';
import { startMetro } from './startMetro';
import { testLogins } from './testLogins';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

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

function startMetroOrExit(projectName: string, port: number) {
  return startMetro(projectName, port, () =>
    exitWithError(`Metro for dev/${projectName} stopped.`),
  );
}

/** The app and the simulator work without the catalogue, so its failure is only reported. */
async function startCatalog(): Promise<{ origin: string | null; problem?: string }> {
  try {
    const { origin, exited } = await startManualServer({
      databaseUrl: getDatabaseUrl(),
      workingDirectory: path.resolve(__dirname, '../.local/manuals'),
      port: devPorts.catalog,
    });
    void exited.then(() => console.error('The manual server stopped.'));
    return { origin };
  } catch (error) {
    return { origin: null, problem: (error as Error).message };
  }
}

async function startSimulator() {
  const clock = systemClock;
  const { working, faulted, uncommissioned, otherModel } = cranePresets;
  const cranes = [working, faulted, uncommissioned, otherModel].map((preset) =>
    createCrane({ clock, ...preset }),
  );
  cranes[0]?.setAutomaticLifts(true);
  return { cranes, link: await startPhoneLink({ clock, cranes, port: devPorts.simulator }) };
}

async function startDevelopment() {
  for (const [name, port] of Object.entries(devPorts)) await assertPortIsFree(name, port);
  process.on('SIGINT', () => process.exit(0)).on('SIGTERM', () => process.exit(0));
  console.log('Starting. The first run compiles the manual server, which can take a minute.');

  const [preview, phoneMetroOrigin, catalog, { cranes, link }] = await Promise.all([
    startMetroOrExit('preview', devPorts.metroPreview),
    startMetroOrExit('phone', devPorts.metroPhone),
    startCatalog(),
    startSimulator(),
  ]);
  const gateway = await startGateway({
    port: devPorts.gateway,
    cranes,
    link,
    getCatalogOrigin: () => catalog.origin,
    preview,
  });

  console.log(`
Hoistline is running. Ctrl-C stops everything.

  App in the browser   ${gateway.origin}/
  Simulator controls   ${gateway.origin}/control/
  Simulator            ${link.origin}
  Manual server        ${catalog.origin ?? 'not running'}
  Metro for a phone    ${phoneMetroOrigin}

  Wi-Fi password       ${testLogins.wifiPassword}
  Operator code        ${testLogins.operatorCode}
  Technician code      ${testLogins.technicianCode}
`);
  if (catalog.problem) console.error(`Manuals cannot be downloaded. ${catalog.problem}\n`);
}

startDevelopment().catch((error: Error) => exitWithError(error.message));
