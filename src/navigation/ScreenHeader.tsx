import type { ComponentProps } from 'react';

import { ConnectionBadge } from '../components/ConnectionBadge';
import { Header } from '../components/Header';
import { useIsShortWindow } from '../components/useIsShortWindow';
import { selectOpenCrane, useAppSelector } from '../redux/hooks';
import { roleLabels } from '../utils/crane/sessionState';
import { ConnectionBanner } from './ConnectionBanner';
import { FaultBanner } from './FaultBanner';
import { IncompleteWriteBanner } from './IncompleteWriteBanner';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

interface ScreenHeaderProps extends Omit<ComponentProps<typeof Header>, 'subtitle'> {
  routeName: string;
}

// These screens show the banner's subject themselves.
const routesWithoutConnectionBanner = ['Dashboard', 'Join'];
const routesWithoutFaultBanner = ['Dashboard', 'Faults', 'Join'];
const routesWithoutWriteBanner = ['IncompleteWrite', 'WriteSet'];

function Banners({ routeName }: { routeName: string }) {
  return (
    <>
      {!routesWithoutConnectionBanner.includes(routeName) && <ConnectionBanner />}
      {!routesWithoutWriteBanner.includes(routeName) && <IncompleteWriteBanner />}
      {!routesWithoutFaultBanner.includes(routeName) && <FaultBanner />}
    </>
  );
}

/** The header of every screen. With a crane open it adds the crane's name and the banners. */
export function ScreenHeader({ routeName, ...headerProps }: ScreenHeaderProps) {
  const crane = useAppSelector(selectOpenCrane);
  const isShortWindow = useIsShortWindow();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (!crane) return <Header {...headerProps} />;

  const { craneName, driveModel, firmware, role } = crane;
  const identity = [driveModel, `Firmware ${firmware}`, role && roleLabels[role]];
  const titles =
    routeName === 'Dashboard'
      ? { title: craneName, subtitle: identity.filter(Boolean).join(' · ') }
      : { subtitle: craneName };
  // Above the keyboard of a small phone, the banners of a disconnected crane would leave no room
  // for the field. A connected crane's banners always stay.
  const areBannersHidden = isShortWindow && isKeyboardOpen && !crane.isConnected;

  return (
    <>
      <Header
        {...headerProps}
        {...titles}
        right={headerProps.right ?? <ConnectionBadge state={crane.connectionState} />}
      />
      {!areBannersHidden && <Banners routeName={routeName} />}
    </>
  );
}
