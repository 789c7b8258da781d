import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { components } from '../../src/services/generated/catalogApi';
import type { Publication } from '../sampleManuals/createSampleManuals';

type Schemas = components['schemas'];

/** `slow` holds every request until the mode changes. `loginPage` is a guest network's portal. */
export type CatalogMode = 'normal' | 'slow' | 'unreachable' | 'loginPage';

/** `stalled` sends half of a file, and the rest when the mode changes. */
export type FileMode =
  'normal' | 'stalled' | 'interrupted' | 'corrupt' | 'truncated' | 'oversized' | 'refused';

export type CatalogServer = Awaited<ReturnType<typeof startCatalogServer>>;

function sendJson(response: ServerResponse, statusCode: number, body: Schemas[keyof Schemas]) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** A static stand-in for the Go server, with the failures that a phone meets. */
export async function startCatalogServer() {
  const entries = new Map<
    string,
    { driveModel: string; manual: Schemas['Manual']; bytes: Uint8Array }
  >();
  const requestedUrls: string[] = [];
  const heldResponses: (() => void)[] = [];
  let mode: CatalogMode = 'normal';
  let fileMode: FileMode = 'normal';

  const releaseResponses = () => heldResponses.splice(0).forEach((resume) => resume());

  function sendFile(response: ServerResponse, bytes: Uint8Array) {
    const firstHalf = bytes.subarray(0, bytes.length / 2);
    switch (fileMode) {
      case 'normal':
        return response.end(bytes);
      case 'corrupt':
        return response.end(bytes.map((byte, index) => (index === 0 ? ~byte : byte)));
      case 'truncated':
        return response.end(firstHalf);
      case 'oversized':
        return response.write(Buffer.concat([bytes, bytes]));
      case 'refused':
        return sendJson(response, 503, { code: 'unavailable', message: 'No database' });
      case 'interrupted':
        response.setHeader('Content-Length', bytes.length);
        return response.write(firstHalf, () => response.destroy());
      case 'stalled':
        response.setHeader('Content-Length', bytes.length).write(firstHalf);
        return heldResponses.push(() => response.end(bytes.subarray(firstHalf.length)));
    }
  }

  function handleRequest(url: URL, response: ServerResponse): unknown {
    if (mode === 'slow') return heldResponses.push(() => handleRequest(url, response));
    if (mode === 'unreachable') return response.destroy();
    if (mode === 'loginPage') return response.end('<!doctype html><h1>Guest login</h1>');

    const published = [...entries.values()];
    if (url.pathname === '/drive-models') {
      const driveModels = [...new Set(published.map(({ driveModel }) => driveModel))].sort();
      return sendJson(response, 200, { driveModels });
    }
    if (url.pathname === '/manuals') {
      const manuals = published
        .filter(({ driveModel }) => driveModel === url.searchParams.get('driveModel'))
        .map(({ manual }) => manual);
      return sendJson(response, 200, { manuals });
    }
    const entry = published.find(({ manual }) => url.pathname === `/manuals/${manual.id}/file`);
    if (entry) return sendFile(response, entry.bytes);
    return sendJson(response, 404, { code: 'notFound', message: `No ${url.pathname}` });
  }

  const server = createServer(({ url = '' }, response) => {
    requestedUrls.push(url);
    handleRequest(new URL(url, 'http://127.0.0.1'), response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requestedUrls,

    /** Replaces the document's previous version for the drive model. */
    publish({ driveModel, bytes, ...fields }: Publication): Schemas['Manual'] {
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      const manual = { ...fields, id: randomUUID(), sizeBytes: bytes.length, sha256 };
      entries.set(`${fields.documentKey}:${driveModel}`, { driveModel, manual, bytes });
      return manual;
    },
    unpublishAll: () => entries.clear(),

    setMode(nextMode: CatalogMode) {
      mode = nextMode;
      releaseResponses();
    },
    setFileMode(nextMode: FileMode) {
      fileMode = nextMode;
      releaseResponses();
    },

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
