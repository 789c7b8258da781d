import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Layers from 'lucide-react-native/icons/layers';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ParameterReadState } from '../../components/ParameterReadState';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOpenCrane } from '../../redux/hooks';
import { useParameters } from '../../services/queries/parameters';
import { describeError } from '../../utils/errorText';
import { formatCount, formatNumber } from '../../utils/format/numberFormat';
import {
  areAllAtDefault,
  isChangedFromDefault,
  type Parameter,
} from '../../utils/parameters/parameter';
import { VisitChanges } from './VisitChanges';

function describeParameters(parameters: readonly Parameter[] | undefined): string {
  if (!parameters) return 'Search by code, name or group';
  const changedCount = formatNumber(parameters.filter(isChangedFromDefault).length);
  return `${formatCount(parameters.length, 'parameter')} · ${changedCount} changed from default`;
}

export function ParametersScreen() {
  const { navigate } = useNavigation();
  const { serial, isConnected, canWrite } = useOpenCrane();
  const { query, reading, isCurrent } = useParameters(serial);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const isAtFactoryDefaults = isCurrent && reading && areAllAtDefault(reading.parameters);

  async function refreshValues() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <Screen onRefresh={() => void refreshValues()} isRefreshing={isRefreshing}>
      {reading && (
        <ParameterReadState isConnected={isConnected} isCurrent={isCurrent} query={query} />
      )}
      {!reading && isConnected && query.error && (
        <Notice
          tone="alarm"
          title="Could not read the parameters"
          text={describeError(query.error)}
          action={{ label: 'Try again', onPress: () => void query.refetch() }}
        />
      )}
      {isConnected && !canWrite && <ReadOnlyNotice onUnlock={() => navigate('Unlock')} />}
      <Section>
        <ListRow
          icon={SlidersHorizontal}
          tone="accent"
          title="Quick settings"
          subtitle="Speeds, ramps and limits"
          onPress={() => navigate('QuickSettings')}
        />
        <ListRow
          icon={List}
          tone="accent"
          title="All parameters"
          subtitle={describeParameters(reading?.parameters)}
          onPress={() => navigate('AllParameters')}
        />
        <ListRow
          icon={Calculator}
          tone="accent"
          title="Keypad"
          subtitle="The drive’s display and keys"
          onPress={() => navigate('Keypad')}
        />
        <ListRow
          icon={Layers}
          tone="accent"
          title="Parameter sets"
          subtitle="Back up, compare and restore"
          onPress={() => navigate('ParameterSets')}
        />
      </Section>
      {canWrite && isAtFactoryDefaults && (
        <Notice
          tone="accent"
          title="Drive at factory defaults"
          text="If it is a replacement, write the old drive’s set before use."
          action={{ label: 'Choose a set', onPress: () => navigate('ParameterSets') }}
        />
      )}
      {reading && <VisitChanges moduleSerial={serial} reading={reading} />}
    </Screen>
  );
}
