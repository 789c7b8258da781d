import { useNavigation } from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { StatusPhrases, type StatusPhrase } from '../../components/StatusPhrases';
import { useAppSelector } from '../../redux/hooks';
import { selectInspectionSummary } from '../../redux/inspections/selectors';
import type { WifiNetwork } from '../../services/deviceAdapters';
import { useServiceLife } from '../../services/queries/serviceLife';
import type { SavedModule } from '../../utils/crane/savedModule';
import { describeRemainingLife } from '../../utils/serviceLife/serviceLifeText';
import { getSignalDisplay } from './signalDisplay';

interface SavedCraneRowProps {
  module: SavedModule;
  ssids: readonly string[];
  /** Null without a scan. */
  networks: readonly WifiNetwork[] | null;
}

function getRangeDisplay({ module, ssids, networks }: SavedCraneRowProps) {
  if (!networks) return { icon: Wifi, label: module.ssid, tone: 'accent' } as const;
  const network = networks.find(({ ssid }) => ssids.includes(ssid));
  if (!network) return { icon: WifiOff, label: 'Out of range', tone: 'neutral' } as const;
  return { ...getSignalDisplay(network.signalDbm), tone: 'accent' } as const;
}

export function SavedCraneRow(props: SavedCraneRowProps) {
  const navigation = useNavigation();
  const { serial, craneName, incompleteWrite } = props.module;
  const { icon, label, tone } = getRangeDisplay(props);
  const today = useFormatter().getToday();
  const { assessment } = useServiceLife(serial);
  const { alerts } = useAppSelector((state) => selectInspectionSummary(state, serial, today));
  const summary: StatusPhrase[] = [
    { text: label, tone: 'neutral' },
    ...(assessment ? [describeRemainingLife(assessment)] : []),
  ];
  const warnings: StatusPhrase[] = [
    ...(incompleteWrite ? [{ text: 'Parameter write not finished', tone: 'fault' } as const] : []),
    ...alerts,
  ];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={craneName}
      subtitle={
        <>
          <StatusPhrases phrases={summary} separator=" · " />
          {warnings.length > 0 && '\n'}
          <StatusPhrases phrases={warnings} separator={'\n'} />
        </>
      }
      onPress={() => navigation.navigate('Join', { kind: 'saved', moduleSerial: serial })}
    />
  );
}
