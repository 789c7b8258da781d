import Cpu from 'lucide-react-native/icons/cpu';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { createSection, SectionedList } from '../../components/SectionedList';
import { StateView } from '../../components/StateView';
import type { ScreenProps } from '../../navigation/routes';
import type { SetLocation } from '../../utils/parameterSets/parameterSet';
import { SetRow } from './SetRow';
import { locationTitles } from './setText';
import { useSetLists } from './useSetLists';

export function ChooseComparisonScreen({ navigation, route }: ScreenProps<'ChooseComparison'>) {
  const first = route.params;
  const { crane, sets } = useSetLists();

  const createSetSection = (location: SetLocation) =>
    createSection(
      locationTitles[location],
      sets[location].filter(({ id }) => id !== first.id),
      (set) => (
        <SetRow
          set={set}
          onPress={() =>
            navigation.navigate('CompareSets', { first, second: { location, id: set.id } })
          }
        />
      ),
    );
  const sections = [createSetSection('phone'), createSetSection('module')];

  if (!crane && sections.flat().length === 0) {
    return (
      <Screen>
        <StateView
          icon={GitCompareArrows}
          tone="neutral"
          title="Nothing to compare with"
          message="Import another set, or connect to a crane."
        />
      </Screen>
    );
  }
  const driveRow = crane && (
    <Section>
      <ListRow
        icon={Cpu}
        title="The drive"
        subtitle={`${crane.craneName} · ${crane.driveModel}`}
        onPress={() => navigation.navigate('CompareWithDrive', first)}
      />
    </Section>
  );
  return (
    <Screen layout="list">
      <SectionedList header={driveRow} sections={sections} />
    </Screen>
  );
}
