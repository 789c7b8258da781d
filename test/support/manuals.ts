import { startCatalogServer, type CatalogServer } from '../../dev/catalogServer/startCatalogServer';
import type { Publication } from '../../dev/sampleManuals/createSampleManuals';
import type { TestDevice } from './testDevice';

const openCatalogs: CatalogServer[] = [];

afterEach(() => Promise.all(openCatalogs.splice(0).map((catalog) => catalog.close())));

/** 40 kB of content that differs between documents and between versions. */
export function createPublication(overrides: Partial<Publication> = {}): Publication {
  const fields = {
    documentKey: 'quick-start',
    title: 'Quick start guide',
    kind: 'quickStart' as const,
    version: '1.0',
    driveModel: 'HV4-4031',
    ...overrides,
  };
  const text = `%PDF-1.7 ${fields.documentKey} ${fields.version}`.padEnd(40_000);
  return { bytes: new Uint8Array(Buffer.from(text)), ...fields };
}

/** An empty catalogue, closed after the test. */
export async function startCatalog(): Promise<CatalogServer> {
  const catalog = await startCatalogServer();
  openCatalogs.push(catalog);
  return catalog;
}

/** The content of every complete or partial manual on the phone. */
export function listManualFiles({ files }: TestDevice): string[] {
  return [...files]
    .filter(([path]) => path.startsWith('manuals/files/'))
    .map(([, bytes]) => Buffer.from(bytes).toString().trim());
}
