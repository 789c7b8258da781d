import { useEffect, useRef } from 'react';

import { useOpenCrane } from '../redux/hooks';
import { useCurrentFaults } from '../services/queries/activeFaults';
import { useParameters } from '../services/queries/parameters';
import { useCommissioningSet } from '../services/queries/parameterSets';
import { useCraneSync } from '../services/queries/useCraneSync';
import { useServices } from '../services/ServicesContext';
import { formatFaultTitle } from '../utils/drive/faults';
import { useInspectionSync } from './useInspectionSync';

/** Announces each trip once, however often the connection drops while it is active. */
function useFaultAnnouncement(moduleSerial: string) {
  const { system } = useServices().adapters;
  const { fault, isLive } = useCurrentFaults(moduleSerial);
  const announcedIndexRef = useRef<number>(undefined);

  useEffect(() => {
    if (!isLive || !fault || fault.index === announcedIndexRef.current) return;
    announcedIndexRef.current = fault.index;
    system.announce(`Fault ${formatFaultTitle(fault)}`);
    system.playHaptic('warning');
  }, [fault, isLive, system]);
}

/** What runs for as long as a crane is open, whichever screen is shown. */
export function CraneEffects() {
  const { serial } = useOpenCrane();
  useCraneSync(serial);
  // Read on every visit, for the offline report and for "Changed since your last visit".
  useParameters(serial);
  useCommissioningSet(serial);
  useInspectionSync();
  useFaultAnnouncement(serial);
  return null;
}
