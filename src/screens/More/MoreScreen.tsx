import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockOpen from 'lucide-react-native/icons/lock-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';

import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOpenCrane } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';

export function MoreScreen() {
  const { navigate } = useNavigation();
  const { session } = useServices();
  const { driveModel, isConnected, role } = useOpenCrane();

  return (
    <Screen>
      <Section title="Maintenance">
        <ListRow icon={CircleAlert} title="Faults & alarms" onPress={() => navigate('Faults')} />
        <ListRow
          icon={ClipboardCheck}
          title="Inspections"
          onPress={() => navigate('Inspections')}
        />
        <ListRow
          icon={Hourglass}
          title="Service life"
          subtitle="With the service report"
          aria-label="Service life"
          onPress={() => navigate('ServiceLife')}
        />
        <ListRow icon={ChartColumn} title="Usage" onPress={() => navigate('Usage')} />
      </Section>
      <Section title="Help and setup">
        <ListRow
          icon={BookOpen}
          title="Manuals"
          onPress={() => navigate('Manuals', { driveModel })}
        />
        <ListRow icon={LifeBuoy} title="Support" onPress={() => navigate('Support')} />
        <ListRow icon={Settings} title="Settings" onPress={() => navigate('Settings')} />
      </Section>
      <Section>
        {isConnected && role === 'operator' && (
          <ListRow
            icon={LockOpen}
            tone="accent"
            title="Enter technician code"
            onPress={() => navigate('Unlock')}
          />
        )}
        <ListRow
          icon={LogOut}
          tone="accent"
          title={role ? 'Disconnect' : 'Choose another crane'}
          hasChevron={false}
          onPress={() => void session.disconnect()}
        />
      </Section>
    </Screen>
  );
}
