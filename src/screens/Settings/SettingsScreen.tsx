import Calendar from 'lucide-react-native/icons/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import Tag from 'lucide-react-native/icons/tag';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { UnitsRow } from '../../components/UnitsRow';
import { WriteAccessNotice } from '../../components/WriteAccessNotice';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenCrane } from '../../redux/hooks';
import { useUnitSystemSave } from '../../redux/useUnitSystemSave';
import { ClockRow } from './ClockRow';
import { CommissioningSetOffer } from './CommissioningSetOffer';
import { ForgetModuleRow } from './ForgetModuleRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { formatCalendarDate } = useFormatter();
  const crane = useOpenCrane();
  const unitSystemSave = useUnitSystemSave();
  const { craneName, installDate, ssid, commissioned, canWrite } = crane;

  // Before commissioning, the wizard sets these as one unit.
  const createOpener = (route: 'CraneDetails' | 'WifiSettings' | 'AccessCodeSettings') =>
    canWrite && commissioned ? () => navigation.navigate(route) : undefined;

  return (
    <Screen>
      <WriteAccessNotice crane={crane} onUnlock={() => navigation.navigate('Unlock')} />
      {!commissioned && (
        <Notice
          tone="alarm"
          icon={Wrench}
          text="Set up this module to give it its name, Wi-Fi and access codes."
          action={{ label: 'Set up', onPress: () => navigation.navigate('Setup') }}
        />
      )}
      {canWrite && commissioned && <CommissioningSetOffer moduleSerial={crane.serial} />}
      <Section title="Crane">
        <ListRow
          icon={Tag}
          title="Crane name"
          subtitle={craneName}
          onPress={createOpener('CraneDetails')}
        />
        <ListRow
          icon={Calendar}
          title="Installation date"
          subtitle={installDate ? formatCalendarDate(installDate, 'long') : 'Not set'}
          onPress={createOpener('CraneDetails')}
        />
        <ClockRow />
      </Section>
      <Section title="Access">
        <ListRow
          icon={Wifi}
          title="Wi-Fi name and password"
          subtitle={ssid}
          onPress={createOpener('WifiSettings')}
        />
        <ListRow
          icon={KeyRound}
          title="Access codes"
          subtitle="Operator and technician"
          onPress={createOpener('AccessCodeSettings')}
        />
      </Section>
      <Section title="This phone" footnote="Parameters and CSV files keep the drive’s own units.">
        <UnitsRow error={unitSystemSave.error} onChange={unitSystemSave.mutate} />
        <ForgetModuleRow />
      </Section>
    </Screen>
  );
}
