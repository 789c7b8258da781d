import { useEffect, useState } from 'react';

import type { JoinResult, JoinTarget } from '../../services/module/wifiLink';
import { useServices } from '../../services/ServicesContext';
import { hasErrorCode } from '../../utils/appError';

export type JoinFailure =
  { outcome: Exclude<JoinResult['outcome'], 'reached'> } | { outcome: 'error'; error: unknown };

/** Runs joins for one screen, and cancels the one in progress when the user leaves. */
export function useJoin(onReached: () => void) {
  const { session } = useServices();
  const [failure, setFailure] = useState<JoinFailure | null>(null);

  useEffect(
    () => () => {
      if (session.getSnapshot().state === 'joining') void session.cancelConnect();
    },
    [session],
  );

  function startJoin(target: JoinTarget) {
    session.join(target).then(
      (result) => (result.outcome === 'reached' ? onReached() : setFailure(result)),
      (error: unknown) =>
        hasErrorCode(error, 'CANCELLED') || setFailure({ outcome: 'error', error }),
    );
  }

  return { startJoin, failure, clearFailure: () => setFailure(null) };
}
