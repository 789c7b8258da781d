import { useIsFocused } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Files from 'lucide-react-native/icons/files';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useFormatter } from '../../components/FormatterContext';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectSavedModules } from '../../redux/savedModules';
import { useModuleSsids, useNetworkScan } from '../../services/queries/networkScan';
import { useServices } from '../../services/ServicesContext';
import { NearbyNetworks } from './NearbyNetworks';
import { SavedCraneRow } from './SavedCraneRow';

export function ConnectScreen({ navigation }: ScreenProps<'Connect'>) {
  const { discovery } = useServices().adapters.wifi;
  const { formatCount } = useFormatter();
  const savedCranes = useModuleSsids(useAppSelector(selectSavedModules));
  const unreadableCount = useAppSelector((state) => state.storageHealth.unreadableRecordCount);
  const { data: scan, isFetching, refetch } = useNetworkScan(useIsFocused());
  const networks = scan?.outcome === 'scanned' ? scan.networks : null;

  return (
    <>
      <Header
        title="Hoistline"
        left={<Logo />}
        right={
          <Chip label="Manuals" icon={BookOpen} onPress={() => navigation.navigate('Manuals')} />
        }
      />
      <Screen
        footer={
          <Button
            label="Enter network name"
            icon={Plus}
            variant="secondary"
            onPress={() => navigation.navigate('Join', { kind: 'network' })}
          />
        }
      >
        <Stack gap="xs">
          <Text role="heading" variant="title">
            Choose a crane
          </Text>
          <Text color="textMuted">Stand on the floor, in sight of the hoist.</Text>
        </Stack>
        {unreadableCount > 0 && (
          <Notice
            tone="alarm"
            text={`${formatCount(unreadableCount, 'saved item')} could not be read. Nothing was deleted. Update Hoistline, or contact support.`}
          />
        )}
        {savedCranes.length > 0 && (
          <Section title="Saved">
            {savedCranes.map(({ module, ssids }) => (
              <SavedCraneRow
                key={module.serial}
                module={module}
                ssids={ssids}
                networks={networks}
              />
            ))}
          </Section>
        )}
        {discovery === 'scan' && (
          <NearbyNetworks
            scan={scan}
            isScanning={isFetching}
            savedSsids={savedCranes.flatMap(({ ssids }) => ssids)}
            onScan={() => void refetch()}
          />
        )}
        {discovery === 'prefixJoin' && (
          <Section title="Nearby">
            <ListRow
              icon={Search}
              tone="accent"
              title="Find a new module"
              subtitle="Needs its Wi-Fi password"
              onPress={() => navigation.navigate('Join', { kind: 'prefix' })}
            />
          </Section>
        )}
        <Section title="On this phone">
          <ListRow
            icon={Files}
            title="Parameter sets"
            subtitle="Import, compare and share"
            onPress={() => navigation.navigate('ParameterSets')}
          />
        </Section>
      </Screen>
    </>
  );
}
