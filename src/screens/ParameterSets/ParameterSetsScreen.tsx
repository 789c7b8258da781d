import FileSliders from 'lucide-react-native/icons/file-sliders';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { CopyNotice } from '../../components/CopyNotice';
import { Notice } from '../../components/Notice';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { createSection, SectionedList } from '../../components/SectionedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { savedModules } from '../../redux/savedModules';
import { groupByTitle } from '../../utils/parameters/parameterSearch';
import type { SetLocation, SetSummary } from '../../utils/parameterSets/parameterSet';
import { NewSetActions } from './NewSetActions';
import { SetRow } from './SetRow';
import { locationTexts, type ActionResult } from './setText';
import { useSetLists } from './useSetLists';

/** Fewer sets fit on the screen. */
const minSearchableSetCount = 8;

export function ParameterSetsScreen({ navigation }: ScreenProps<'ParameterSets'>) {
  const { crane, sets, moduleQuery } = useSetLists();
  const modulesBySerial = useAppSelector(savedModules.selectAll);
  const [chosenLocation, setLocation] = useState<SetLocation | null>(null);
  const [searchText, setSearchText] = useState('');
  const [result, setResult] = useState<ActionResult | null>(null);

  // A replacement module takes over the crane's name, so the name alone does not identify a source.
  function describeSource({ sourceSerial }: SetSummary): string {
    if (sourceSerial === null) return 'Unknown crane';
    const moduleText = sourceSerial === crane?.serial ? 'This module' : `Module ${sourceSerial}`;
    return [modulesBySerial[sourceSerial]?.craneName, moduleText].filter(Boolean).join(' · ');
  }

  const hasModuleSetsOnly = sets.phone.length === 0 && sets.module.length > 0;
  const location = chosenLocation ?? (hasModuleSetsOnly ? 'module' : 'phone');
  const searchKey = searchText.trim().toLowerCase();
  const matches = sets[location].filter((set) =>
    `${set.name} ${set.driveModel} ${describeSource(set)}`.toLowerCase().includes(searchKey),
  );

  function showResult(newResult: ActionResult | null) {
    setResult(newResult);
    if (newResult?.tone !== 'run') return;
    setLocation('phone');
    setSearchText('');
  }

  function openSet(id: string) {
    setResult(null);
    setLocation(location);
    navigation.navigate('ParameterSet', { location, id });
  }

  function renderEmptyState() {
    if (location === 'module' && !moduleQuery.data) {
      const { error, refetch } = moduleQuery;
      if (!error) return <Skeleton label="Reading the module’s sets" />;
      return <QueryErrorView subject="the module’s sets" error={error} onRetry={refetch} />;
    }
    if (sets[location].length > 0) {
      return (
        <StateView
          icon={SearchX}
          tone="neutral"
          title="No matching set"
          message="Search by name, crane or drive model."
        />
      );
    }
    return (
      <StateView
        icon={FileSliders}
        title={`No sets on ${locationTexts[location]}`}
        message={
          crane
            ? 'A set holds every parameter of a drive. Save one now, so that you can restore it later.'
            : 'Connect to a crane to save its parameters, or import a file.'
        }
      />
    );
  }

  const toolbar = (
    <>
      {crane && (
        <SegmentedControl<SetLocation>
          label="Where the sets are stored"
          options={[
            { value: 'phone', label: `Phone (${sets.phone.length})` },
            {
              value: 'module',
              label: moduleQuery.data ? `Module (${sets.module.length})` : 'Module',
            },
          ]}
          value={location}
          onChange={setLocation}
        />
      )}
      {(sets[location].length >= minSearchableSetCount || searchText !== '') && (
        <SearchField label="Search sets" value={searchText} onChangeText={setSearchText} />
      )}
      {result && <Notice {...result} />}
      {location === 'module' && (
        <CopyNotice isConnected={crane?.isConnected ?? false} query={moduleQuery} />
      )}
    </>
  );
  const sections = groupByTitle(matches, describeSource).map(({ title, members }) =>
    createSection(title, members, (set) => <SetRow set={set} onPress={() => openSet(set.id)} />),
  );

  return (
    <Screen
      layout={matches.length === 0 ? 'scroll' : 'list'}
      toolbar={toolbar}
      footer={<NewSetActions crane={crane} sets={sets} onResult={showResult} />}
    >
      {matches.length === 0 ? (
        renderEmptyState()
      ) : (
        <SectionedList key={location} sections={sections} hasFooter />
      )}
    </Screen>
  );
}
