import Wifi from 'lucide-react-native/icons/wifi';
import WifiHigh from 'lucide-react-native/icons/wifi-high';
import WifiLow from 'lucide-react-native/icons/wifi-low';

import { classifySignal } from '../../utils/crane/wifiRules';

const displays = {
  strong: { icon: Wifi, label: 'Strong signal' },
  fair: { icon: WifiHigh, label: 'Fair signal' },
  weak: { icon: WifiLow, label: 'Weak signal' },
};

export function getSignalDisplay(signalDbm: number) {
  return displays[classifySignal(signalDbm)];
}
