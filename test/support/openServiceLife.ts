import { createUsedDuty } from '../fixtures/duty';
import { renderApp } from './renderApp';
import type { StartOptions } from './startSite';

/** Default: a technician at an M4 hoist with 3,900 of its 6,300 h left. */
export async function openServiceLife({ crane, role = 'technician' }: StartOptions = {}) {
  const app = await renderApp({ role, crane: { duty: createUsedDuty(300), ...crane } });
  await app.openTab('More');
  await app.press(/^Service life/);
  return {
    ...app,

    /** Waits until every reconnection attempt has failed. */
    async powerOffCrane() {
      app.crane.powerOff();
      await app.advanceUntil(() => app.phone.app.store.getState().session.state === 'lost');
    },
  };
}
