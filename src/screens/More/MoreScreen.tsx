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

const maintenanceLinks = [
  { route: 'Faults', title: 'Faults & alarms', icon: CircleAlert },
  { route: 'Inspections', title: 'Inspections', icon: ClipboardCheck },
  { route: 'ServiceLife', title: 'Service life', icon: Hourglass },
  { route: 'Usage', title: 'Usage', icon: ChartColumn },
] as const;

export function MoreScreen() {
  const { navigate } = useNavigation();
  const { session } = useServices();
  const { driveModel, isConnected, role } = useOpenCrane();

  return (
    <Screen>
      <Section title="Maintenance">
        {maintenanceLinks.map(({ route, title, icon }) => (
          <ListRow key={route} icon={icon} title={title} onPress={() => navigate(route)} />
        ))}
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
