import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { selectOpenCrane, useAppSelector } from '../../redux/hooks';
import { selectSavedModules } from '../../redux/savedModules';
import { createParametersQueryOptions } from '../../services/queries/parameters';
import { useServices } from '../../services/ServicesContext';
import { indexByCode, type Parameter } from '../../utils/parameters/parameter';
import { isSameDriveModel } from '../../utils/parameterSets/parameterSet';

export type Definitions = ReadonlyMap<string, Parameter>;

/** A set holds only codes and values. Names and units come from a known crane of its model. */
export function useDefinitions(driveModel: string): Definitions {
  const moduleSerial = useAppSelector(
    (state) =>
      [selectOpenCrane(state), ...selectSavedModules(state)].find(
        (module) => module && isSameDriveModel(module.driveModel, driveModel),
      )?.serial,
  );
  const { data } = useQuery({
    ...createParametersQueryOptions(useServices(), moduleSerial ?? ''),
    enabled: moduleSerial !== undefined,
    staleTime: Infinity,
  });
  const parameters = data?.value.parameters;
  return useMemo(() => indexByCode(parameters ?? []), [parameters]);
}
