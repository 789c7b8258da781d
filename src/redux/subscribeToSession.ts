import type { Services } from '../services/createServices';
import { rememberModule } from './savedModules';
import { sessionSlice } from './session';
import type { AppStore } from './store';

/** The one bridge from the session service to the store. */
export function subscribeToSession(store: AppStore, { session, adapters }: Services): void {
  let connectedAt: string | null = null;

  session.subscribe(() => {
    const { status, ...sessionState } = session.getSnapshot();
    if (sessionState.state === 'connected' && status) {
      connectedAt ??= new Date(adapters.clock.now()).toISOString();
      // First, so that an open crane always has its record.
      store.dispatch(rememberModule(status, connectedAt));
    } else {
      connectedAt = null;
    }
    store.dispatch(sessionSlice.actions.sessionChanged(sessionState));
  });
}
