import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';

import { Notice } from '../../components/Notice';
import { useAppSelector, useOpenCrane } from '../../redux/hooks';
import { maxClockOffsetS } from '../../utils/crane/sessionState';

export function DashboardNotices() {
  const { navigate } = useNavigation();
  const { commissioned, isConnected } = useOpenCrane();
  const isCraneUnsaved = useAppSelector((state) => state.storageHealth.isCraneUnsaved);
  const isClockOff = useAppSelector(
    (state) => Math.abs(state.session.clockOffsetS) > maxClockOffsetS,
  );

  return (
    <>
      {!commissioned && (
        <Notice
          tone="alarm"
          icon={Wrench}
          text="This module has not been set up, and still has its factory codes."
          action={{ label: 'Set up', onPress: () => navigate('Setup') }}
        />
      )}
      {isConnected && isClockOff && (
        <Notice
          tone="alarm"
          icon={Clock}
          text="The module’s clock is more than 2 minutes off, so the times in its logs are wrong."
          action={{ label: 'Set clock', onPress: () => navigate('Settings') }}
        />
      )}
      {isCraneUnsaved && (
        <Notice
          tone="alarm"
          text="This crane could not be saved on the phone. Free some storage."
        />
      )}
    </>
  );
}
