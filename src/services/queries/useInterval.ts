import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../ServicesContext';

/** Calls `callback` every `intervalMs` on the injected clock. Null stops it. */
export function useInterval(callback: () => void, intervalMs: number | null): void {
  const { clock } = useServices().adapters;
  const handleTick = useEffectEvent(callback);

  useEffect(() => {
    if (intervalMs === null) return;
    const runTick = () => {
      cancelTimer = clock.setTimeout(runTick, intervalMs);
      handleTick();
    };
    let cancelTimer = clock.setTimeout(runTick, intervalMs);
    return () => cancelTimer();
  }, [clock, intervalMs]);
}
