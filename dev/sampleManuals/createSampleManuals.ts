import type { Manual } from '../../src/utils/manuals';
import { driveModels, type DriveModel } from '../simulator/data/driveModels';
import { renderManual } from './manualDocument';
import { listQuickStartChapters } from './quickStartChapters';
import { listReferenceChapters } from './referenceChapters';

/** What `manualserver publish` takes. */
export interface Publication extends Pick<Manual, 'documentKey' | 'title' | 'kind' | 'version'> {
  driveModel: string;
  bytes: Uint8Array;
}

const version = '1.0';

const documents = [
  { kind: 'quickStart', name: 'Quick start guide', listChapters: listQuickStartChapters },
  {
    kind: 'userManual',
    name: 'Parameter and fault reference',
    listChapters: listReferenceChapters,
  },
] as const;

/** A quick start guide and a reference for each simulated model. */
export function createSampleManuals(): Promise<Publication[]> {
  const publications = (Object.keys(driveModels) as DriveModel[]).flatMap((driveModel) =>
    documents.map(async ({ kind, name, listChapters }) => {
      const title = `${driveModel} ${name.toLowerCase()}`;
      const documentKey = title.toLowerCase().replaceAll(' ', '-');
      const cover = { driveModel, name, version };
      const bytes = await renderManual(title, cover, listChapters(driveModel));
      return { documentKey, title, kind, version, driveModel, bytes };
    }),
  );
  return Promise.all(publications);
}
