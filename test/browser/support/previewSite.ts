import sirv from 'sirv';

import { startGateway } from '../../../dev/gateway/startGateway';
import {
  cranePresets,
  createCrane,
  startPhoneLink,
  type CraneOptions,
  type SimulatedCrane,
} from '../../../dev/simulator';
import { systemClock } from '../../../src/utils/clock';
import { previewExportDirectory } from './exportPreview';

export type PreviewSite = Awaited<ReturnType<typeof startPreviewSite>>;

/** The exported preview with simulated cranes, in real time. */
export async function startPreviewSite(craneOptions: Partial<CraneOptions>[]) {
  const clock = systemClock;
  const cranes = craneOptions.map((options) =>
    createCrane({ clock, ...cranePresets.empty, ...options }),
  );
  const link = await startPhoneLink({ clock, cranes });
  let catalogOrigin: string | null = null;
  const gateway = await startGateway({
    port: 0,
    cranes,
    link,
    getCatalogOrigin: () => catalogOrigin,
    preview: sirv(previewExportDirectory, { dev: true, dotfiles: true }),
  });

  return {
    origin: gateway.origin,
    cranes,
    crane: cranes[0] as SimulatedCrane,
    link,
    setCatalogOrigin: (origin: string | null) => void (catalogOrigin = origin),
    async close() {
      cranes.forEach((crane) => crane.powerOff());
      await Promise.all([gateway.close(), link.close()]);
    },
  };
}
