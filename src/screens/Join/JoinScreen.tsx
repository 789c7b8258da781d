import { useEffect, useEffectEvent, useState } from 'react';

import type { JoinParams, ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { savedModules } from '../../redux/savedModules';
import type { WifiCredentials } from '../../services/deviceAdapters';
import { useServices } from '../../services/ServicesContext';
import { describeJoinFailure } from './joinFailureText';
import { NetworkForm } from './NetworkForm';
import { SavedCraneJoin } from './SavedCraneJoin';
import { SystemJoinSteps } from './SystemJoinSteps';
import { useJoin } from './useJoin';

function describeForm(params: JoinParams, craneName: string | undefined) {
  if (params.kind === 'prefix') {
    const message =
      'Stand near the crane, clear of the load, and enter its module’s Wi-Fi password.';
    return { title: 'Find a new module', message, hasSsidField: false };
  }
  if (params.kind === 'network' && params.ssid) {
    return {
      title: params.ssid,
      message: 'Enter the module’s Wi-Fi password.',
      hasSsidField: false,
    };
  }
  const message = 'Enter the name and the password of the module’s Wi-Fi.';
  return { title: craneName ?? 'Enter network name', message, hasSsidField: true };
}

export function JoinScreen({ navigation, route: { params } }: ScreenProps<'Join'>) {
  const { session, adapters } = useServices();
  const expectedSerial = params.kind === 'saved' ? params.moduleSerial : undefined;
  const module = useAppSelector((state) => savedModules.selectAll(state)[expectedSerial ?? '']);
  const isJoining = useAppSelector((state) => state.session.state === 'joining');
  const { startJoin, failure, clearFailure } = useJoin(() => navigation.replace('AccessCode'));
  const [view, setView] = useState<'saved' | 'form' | 'system'>(module ? 'saved' : 'form');
  const [ssid, setSsid] = useState(params.kind === 'network' ? params.ssid : module?.ssid);

  if (failure?.outcome === 'unavailable' || failure?.outcome === 'passwordMissing') {
    setView(failure.outcome === 'unavailable' ? 'system' : 'form');
    clearFailure();
  }

  function joinSavedCrane() {
    if (expectedSerial) startJoin({ kind: 'saved', expectedSerial });
  }
  const joinOnMount = useEffectEvent(joinSavedCrane);
  useEffect(() => joinOnMount(), []);

  function joinWithCredentials(credentials: WifiCredentials) {
    setSsid(credentials.ssid);
    if (params.kind === 'prefix') startJoin({ kind: 'prefix', password: credentials.password });
    else startJoin({ kind: 'network', credentials, expectedSerial });
  }

  function openOffline(serial: string) {
    navigation.goBack();
    void session.openOffline(serial);
  }

  const isIos = adapters.wifi.discovery === 'prefixJoin';
  const failureText =
    failure && describeJoinFailure(failure, { isIos, isPasswordSaved: view === 'saved' });

  if (view === 'system') {
    return (
      <SystemJoinSteps
        ssid={ssid ?? ''}
        isJoining={isJoining}
        failureText={failureText}
        onContinue={() => startJoin({ kind: 'currentNetwork', expectedSerial })}
        onOpenOffline={module && (() => openOffline(module.serial))}
      />
    );
  }
  if (view === 'saved' && module) {
    return (
      <SavedCraneJoin
        module={module}
        failureText={isJoining ? null : failureText}
        onRetry={joinSavedCrane}
        onEdit={() => {
          clearFailure();
          setView('form');
        }}
        onOpenOffline={() => openOffline(module.serial)}
      />
    );
  }
  return (
    <NetworkForm
      {...describeForm(params, module?.craneName)}
      initialSsid={ssid ?? ''}
      isJoining={isJoining}
      failureText={failureText}
      onSubmit={joinWithCredentials}
      onOpenOffline={module && (() => openOffline(module.serial))}
    />
  );
}
