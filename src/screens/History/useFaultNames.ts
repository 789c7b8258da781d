import { useCallback } from 'react';

import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { findFaultDefinition, type FaultKind } from '../../utils/drive/faults';

/** Returns the function that names a code. */
export function useFaultNames(moduleSerial: string, kind: FaultKind) {
  const catalog = useFaultCatalog(moduleSerial).data?.value.entries;
  return useCallback(
    (code: string) => findFaultDefinition(catalog ?? [], { code, kind })?.name ?? `Code ${code}`,
    [catalog, kind],
  );
}
