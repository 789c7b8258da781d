import { useEffect } from 'react';

import { useOpenCrane } from '../redux/hooks';
import { useCurrentFaults } from '../services/queries/activeFaults';
import { useParameters } from '../services/queries/parameters';
import { useCommissioningSet } from '../services/queries/parameterSets';
import { useCraneSync } from '../services/queries/useCraneSync';
import { useServices } from '../services/ServicesContext';
import { formatFaultTitle } from '../utils/faults';
import { useInspectionSync } from './useInspectionSync';

function useFaultAnnouncement(moduleSerial: string, isConnected: boolean) {
  const { system } = useServices().adapters;
  const { fault } = useCurrentFaults(moduleSerial);
  const announcement = isConnected && fault ? `Fault ${formatFaultTitle(fault)}` : null;
  const faultIndex = fault?.index;

  useEffect(() => {
    if (!announcement) return;
    system.announce(announcement);
    system.playHaptic('warning');
  }, [announcement, faultIndex, system]);
}

/** What runs for as long as a crane is open, whichever screen is shown. */
export function CraneEffects() {
  const { serial, isConnected } = useOpenCrane();
  useCraneSync(serial);
  // Read on every visit, for the offline report and for "Changed since your last visit".
  useParameters(serial);
  useCommissioningSet(serial);
  useInspectionSync();
  useFaultAnnouncement(serial, isConnected);
  return null;
}
