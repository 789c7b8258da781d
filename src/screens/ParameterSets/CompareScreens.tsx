import { useMemo } from 'react';

import { ParameterReadState } from '../../components/ParameterReadState';
import { SetLoadView } from '../../components/SetLoadView';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useParameterSet } from '../../redux/parameterSets/useParameterSet';
import { useParameters } from '../../services/queries/parameters';
import { indexByCode } from '../../utils/parameters/parameter';
import type { ParameterSet, SetReference } from '../../utils/parameterSets/parameterSet';
import { ComparisonView } from './ComparisonView';
import { useDefinitions } from './useDefinitions';

export function CompareSetsScreen({ route: { params } }: ScreenProps<'CompareSets'>) {
  const first = useParameterSet(params.first);
  const second = useParameterSet(params.second);
  const definitions = useDefinitions(first.set?.driveModel ?? '');
  if (!first.set) return <SetLoadView subject="the set" {...first} />;
  if (!second.set) return <SetLoadView subject="the set" {...second} />;

  // A name is unique only within one location.
  const hasSameName = first.set.name === second.set.name;
  const createSide = (set: ParameterSet, { location }: SetReference) => ({
    ...set,
    label: hasSameName ? `“${set.name}” (${location})` : `“${set.name}”`,
  });
  return (
    <ComparisonView
      first={createSide(first.set, params.first)}
      second={createSide(second.set, params.second)}
      definitions={definitions}
    />
  );
}

export function CompareWithDriveScreen({ route }: ScreenProps<'CompareWithDrive'>) {
  const { serial, driveModel, isConnected } = useOpenCrane();
  const { set, error, refetch } = useParameterSet(route.params);
  const { query, reading, isCurrent } = useParameters(serial);
  const definitions = useMemo(() => indexByCode(reading?.parameters ?? []), [reading]);
  if (!set) return <SetLoadView subject="the set" error={error} refetch={refetch} />;
  if (!reading || !query.isFetchedAfterMount) {
    return <SetLoadView subject="the drive" error={query.error} refetch={query.refetch} />;
  }

  // The same direction as in the preview of a write: from the drive's value to the set's.
  return (
    <ComparisonView
      first={{ label: 'Drive values', driveModel, values: reading.parameters }}
      second={{ ...set, label: `“${set.name}”` }}
      definitions={definitions}
    >
      <ParameterReadState isConnected={isConnected} isCurrent={isCurrent} query={query} />
    </ComparisonView>
  );
}
