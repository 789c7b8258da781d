import * as v from 'valibot';

import { countSchema } from './schemas';

export const manualSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  documentKey: v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w.-]*$/)),
  title: v.string(),
  kind: v.picklist(['userManual', 'quickStart']),
  version: v.string(),
  sizeBytes: countSchema,
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
});

/** One published version of a document. */
export type Manual = v.InferOutput<typeof manualSchema>;

export const downloadedManualSchema = v.object({
  driveModel: v.string(),
  manual: manualSchema,
  /** Names the PDF on the phone. Each download gets a new one. */
  fileId: v.pipe(v.string(), v.uuid()),
  /** Counted from 1. */
  lastPage: v.pipe(countSchema, v.minValue(1)),
});

export type DownloadedManual = v.InferOutput<typeof downloadedManualSchema>;

/** A document of one drive model, as the catalogue and the phone have it. */
export interface ManualEntry {
  key: string;
  /** The version that opens, or else the published one. */
  manual: Manual;
  downloaded: DownloadedManual | null;
  /** The published version, unless the phone has the same content. */
  downloadable: Manual | null;
  /** The catalogue is known, and no longer lists the document. */
  isWithdrawn: boolean;
}

export const manualKindLabels: Record<Manual['kind'], string> = {
  quickStart: 'Quick start',
  userManual: 'User manual',
};

/** Includes the model, because two models can be on different versions of one document. */
export function getManualKey(driveModel: string, { documentKey }: Manual): string {
  return `${documentKey}:${driveModel}`;
}

/** Ordered by title. `publishedManuals` is undefined while the phone has no catalogue. */
export function listManualEntries(
  driveModel: string,
  publishedManuals: readonly Manual[] | undefined,
  downloadedManuals: readonly DownloadedManual[],
): ManualEntry[] {
  const entries = new Map<string, ManualEntry>();
  for (const downloaded of downloadedManuals) {
    if (downloaded.driveModel !== driveModel) continue;
    const { manual } = downloaded;
    const key = getManualKey(driveModel, manual);
    const isWithdrawn = publishedManuals !== undefined;
    entries.set(key, { key, manual, downloaded, downloadable: null, isWithdrawn });
  }
  for (const published of publishedManuals ?? []) {
    const key = getManualKey(driveModel, published);
    const downloaded = entries.get(key)?.downloaded ?? null;
    // Version labels have no order, so only the hash shows an update.
    const downloadable = downloaded?.manual.sha256 === published.sha256 ? null : published;
    const manual = downloaded && downloadable ? downloaded.manual : published;
    entries.set(key, { key, manual, downloaded, downloadable, isWithdrawn: false });
  }
  return [...entries.values()].sort((left, right) =>
    left.manual.title.localeCompare(right.manual.title),
  );
}

export function isPageNumber(text: string, pageCount: number): boolean {
  return /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= pageCount;
}
