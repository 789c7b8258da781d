import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Banner } from '../components/Banner';
import { useOpenCrane } from '../redux/hooks';
import { useCurrentFaults } from '../services/queries/activeFaults';
import { formatFaultTitle } from '../utils/drive/faults';

export function FaultBanner() {
  const navigation = useNavigation();
  const { hasFault, fault, isLive } = useCurrentFaults(useOpenCrane().serial);
  if (!hasFault) return null;

  const label = isLive ? 'Fault' : 'Last known fault';
  return (
    <Banner
      tone="fault"
      icon={CircleAlert}
      text={fault ? `${label}: ${formatFaultTitle(fault)}` : label}
      onPress={() => navigation.navigate('Faults')}
    />
  );
}
