import { createInspectionClient } from './inspectionClient';
import { startSite, type StartOptions } from './startSite';

/** A site whose phone is connected as a technician, unless `options` say otherwise. */
export async function startInspectionSite(options: StartOptions = {}) {
  const site = await startSite({ role: 'technician', ...options });
  return {
    ...site,
    client: createInspectionClient(site, site.phone),
    listModuleNotes: () => site.crane.getInspections().map(({ notes }) => notes),
    listWrites: () =>
      site.crane
        .getRequests()
        .filter(({ method, path }) => method !== 'GET' && path.startsWith('/inspections')),
    async addClient() {
      const phone = await site.addPhone();
      await phone.connect('technician');
      return createInspectionClient(site, phone);
    },
  };
}

/** Two technicians' phones that both hold one stored inspection with the notes "original". */
export async function startTwoPhoneSite() {
  const site = await startInspectionSite();
  const first = site.client;
  const second = await site.addClient();
  await first.add('original');
  await first.sync();
  await second.sync();
  return { ...site, first, second };
}
