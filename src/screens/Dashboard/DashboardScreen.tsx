import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Footnote } from '../../components/Footnote';
import { useFormatter } from '../../components/FormatterContext';
import { Screen } from '../../components/Screen';
import { useOpenCrane } from '../../redux/hooks';
import { ConnectionCard } from './ConnectionCard';
import { DashboardNotices } from './DashboardNotices';
import { DriveCard } from './DriveCard';
import { FaultCards } from './FaultCards';
import { LoadCards } from './LoadCards';
import { MaintenanceCards } from './MaintenanceCards';

export function DashboardScreen() {
  const { navigate } = useNavigation();
  const { formatCalendarDate } = useFormatter();
  const crane = useOpenCrane();
  const { serial, driveModel, installDate, isConnected } = crane;

  return (
    <Screen>
      <FaultCards moduleSerial={serial} />
      {isConnected ? <DriveCard moduleSerial={serial} /> : <ConnectionCard moduleSerial={serial} />}
      <LoadCards module={crane} />
      <DashboardNotices />
      <MaintenanceCards />
      <ChipRow justify="center">
        <Chip label="Manuals" icon={BookOpen} onPress={() => navigate('Manuals', { driveModel })} />
        <Chip label="Support" icon={LifeBuoy} onPress={() => navigate('Support')} />
        <Chip label="Settings" icon={Settings} onPress={() => navigate('Settings')} />
      </ChipRow>
      {installDate && <Footnote text={`Installed ${formatCalendarDate(installDate, 'long')}`} />}
    </Screen>
  );
}
