import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { createSection, SectionedList } from '../../components/SectionedList';
import { SetLoadView } from '../../components/SetLoadView';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { useParameterSet } from '../../redux/parameterSets/useParameterSet';
import { SetActions } from './SetActions';
import { SetFacts } from './SetFacts';
import { kindIcons } from './SetRow';
import { kindLabels, locationTitles } from './setText';
import { SetValueRow } from './SetValueRow';
import { useDefinitions } from './useDefinitions';
import { useSetLists } from './useSetLists';

export function ParameterSetScreen({ navigation, route }: ScreenProps<'ParameterSet'>) {
  const { location, id } = route.params;
  const { crane, sets } = useSetLists();
  const { set, error, refetch } = useParameterSet(route.params);
  const definitions = useDefinitions(set?.driveModel ?? '');
  if (!set) return <SetLoadView subject="the set" error={error} refetch={refetch} />;

  const isAtBothLocations = Object.values(sets).every((list) =>
    list.some((other) => other.id === id),
  );
  const details = [
    kindLabels[set.kind],
    set.source === 'file' && 'Imported',
    locationTitles[location],
    isAtBothLocations && (location === 'phone' ? 'Also on the module' : 'Also on this phone'),
  ];
  const header = (
    <>
      <Stack direction="row">
        <IconTile icon={kindIcons[set.kind]} tone="accent" />
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="heading">
            {set.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Stack>
      <SetActions set={set} location={location} definitions={definitions} />
      <SetFacts set={set} />
    </>
  );
  const values = createSection('Values', set.values, (value) => (
    <SetValueRow definitions={definitions} {...value} />
  ));
  const footer = crane ? (
    <>
      {!crane.isConnected && <Footnote text="Writing needs a connection to the crane." />}
      <Button
        label="Write to drive…"
        disabled={!crane.isConnected}
        onPress={() => navigation.navigate('WriteSet', route.params)}
      />
    </>
  ) : (
    <Footnote text="Connect to a crane to write this set to its drive." />
  );

  return (
    <Screen layout="list" footer={footer}>
      <SectionedList header={header} sections={[values]} hasFooter />
    </Screen>
  );
}
