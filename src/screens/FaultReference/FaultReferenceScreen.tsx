import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { CodeTile } from '../../components/CodeTile';
import { ListRow } from '../../components/ListRow';
import { QueryErrorView } from '../../components/QueryErrorView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useFaultCatalog } from '../../services/queries/faultCatalog';
import { searchFaults } from '../../utils/drive/faults';

export function FaultReferenceScreen({ navigation }: ScreenProps<'FaultReference'>) {
  const { data, error, refetch } = useFaultCatalog(useOpenCrane().serial);
  const [searchText, setSearchText] = useState('');

  if (!data) {
    return (
      <Screen>
        {error ? (
          <QueryErrorView subject="the fault reference" error={error} onRetry={refetch} />
        ) : (
          <Skeleton count={8} />
        )}
      </Screen>
    );
  }

  const matches = searchFaults(data.value.entries, searchText);
  return (
    <Screen
      layout="form"
      toolbar={
        <SearchField
          label="Search by code or name"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {matches.length === 0 ? (
        <StateView
          icon={SearchX}
          tone="neutral"
          title="No matching code"
          message="Check the code on the drive’s display, or search for a word such as “brake”."
        />
      ) : (
        <Section>
          {matches.map(({ code, kind, name }) => (
            <ListRow
              key={kind + code}
              leading={<CodeTile code={code} tone={kind} />}
              title={name}
              subtitle={kind === 'fault' ? 'Fault' : 'Alarm'}
              onPress={() => navigation.navigate('FaultDetail', { code, kind })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
