import { useNavigation } from '@react-navigation/native';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { ListRow } from '../../components/ListRow';
import type { WifiNetwork } from '../../services/deviceAdapters';
import type { SavedModule } from '../../utils/savedModule';
import { getSignalDisplay } from './signalDisplay';

interface SavedCraneRowProps {
  module: SavedModule;
  /** Null without a scan. */
  networks: readonly WifiNetwork[] | null;
}

function getRangeDisplay({ module, networks }: SavedCraneRowProps) {
  if (!networks) return { icon: Wifi, label: module.ssid, tone: 'accent' } as const;
  const network = networks.find(({ ssid }) => ssid === module.ssid);
  if (!network) return { icon: WifiOff, label: 'Out of range', tone: 'neutral' } as const;
  return { ...getSignalDisplay(network.signalDbm), tone: 'accent' } as const;
}

export function SavedCraneRow(props: SavedCraneRowProps) {
  const navigation = useNavigation();
  const { serial, craneName } = props.module;
  const { icon, label, tone } = getRangeDisplay(props);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={craneName}
      subtitle={label}
      onPress={() => navigation.navigate('Join', { kind: 'saved', moduleSerial: serial })}
    />
  );
}
