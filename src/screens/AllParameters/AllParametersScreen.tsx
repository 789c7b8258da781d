import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';

import { ParameterReadState } from '../../components/ParameterReadState';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { useOpenCrane } from '../../redux/hooks';
import { useParameters } from '../../services/queries/parameters';
import {
  createSearchIndex,
  searchParameters,
  type ParameterFilter,
} from '../../utils/parameters/parameterSearch';
import { FilterBar } from './FilterBar';
import { ParameterList } from './ParameterList';

const emptyFilter: ParameterFilter = { searchText: '', group: null, isChangedOnly: false };

export function AllParametersScreen() {
  const { serial, isConnected } = useOpenCrane();
  const { query, reading, isCurrent } = useParameters(serial);
  const [filter, setFilter] = useState(emptyFilter);
  const listFilter = useDeferredValue(filter);
  const index = useMemo(() => createSearchIndex(reading?.parameters ?? []), [reading]);
  const matches = useMemo(() => searchParameters(index, listFilter), [index, listFilter]);

  const readState = (
    <ParameterReadState isConnected={isConnected} isCurrent={isCurrent} query={query} />
  );
  if (!reading) return <Screen>{readState}</Screen>;

  const toolbar = (
    <>
      <FilterBar parameters={reading.parameters} filter={filter} onChange={setFilter} />
      {readState}
    </>
  );
  return (
    <Screen layout={matches.length === 0 ? 'scroll' : 'list'} toolbar={toolbar}>
      {matches.length === 0 ? (
        <StateView
          icon={SearchX}
          tone="neutral"
          title="No matching parameter"
          message="Search for a code, or for a word such as “brake”."
          secondaryAction={{ label: 'Show all parameters', onPress: () => setFilter(emptyFilter) }}
        />
      ) : (
        // The key starts each new result at its top.
        <ParameterList key={JSON.stringify(listFilter)} parameters={matches} />
      )}
    </Screen>
  );
}
