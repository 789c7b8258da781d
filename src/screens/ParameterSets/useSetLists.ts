import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { selectOpenCrane, useAppSelector } from '../../redux/hooks';
import { selectPhoneSets } from '../../redux/parameterSets/phoneSets';
import { createCopiedQueryOptions } from '../../services/queries/copiedResource';
import { moduleSetsResource } from '../../services/queries/parameterSets';
import { useServices } from '../../services/ServicesContext';
import {
  sortNewestFirst,
  type SetLocation,
  type SetSummary,
} from '../../utils/parameterSets/parameterSet';

/** The sets at both locations, the newest first. Without an open crane the module has none. */
export function useSetLists() {
  const crane = useAppSelector(selectOpenCrane);
  const phoneSets = useAppSelector(selectPhoneSets);
  const moduleQuery = useQuery({
    ...createCopiedQueryOptions(useServices(), crane?.serial ?? '', moduleSetsResource),
    enabled: crane !== null,
  });
  const unsortedSets = moduleQuery.data?.value.sets;
  const moduleSets = useMemo(() => sortNewestFirst(unsortedSets ?? []), [unsortedSets]);
  const sets: Record<SetLocation, SetSummary[]> = { phone: phoneSets, module: moduleSets };
  return { crane, sets, moduleQuery };
}
