import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { StateView } from '../../components/StateView';
import type { ScanResult } from '../../services/module/session';
import { useServices } from '../../services/ServicesContext';
import { noModuleAdvice } from '../../utils/crane/connectionText';
import { factorySsidPrefix } from '../../utils/crane/wifiRules';
import { getSignalDisplay } from './signalDisplay';

interface NearbyNetworksProps {
  scan: ScanResult | undefined;
  isScanning: boolean;
  savedSsids: readonly string[];
  onScan(): void;
}

export function NearbyNetworks({ scan, isScanning, savedSsids, onScan }: NearbyNetworksProps) {
  const navigation = useNavigation();
  const { permissions } = useServices().adapters;
  const [isShowingAll, setIsShowingAll] = useState(false);
  const scanAction = { label: 'Scan again', icon: RotateCcw, isBusy: isScanning, onPress: onScan };

  if (!scan) {
    return (
      <Stack gap="sm">
        <SectionTitle title="Scanning…" />
        <Skeleton count={2} label="Scanning for cranes" />
      </Stack>
    );
  }
  if (scan.outcome === 'failed') {
    return (
      <StateView
        variant="card"
        icon={WifiOff}
        tone="alarm"
        title="The phone could not scan"
        message="Turn on Wi-Fi and location, or enter the network name yourself."
        action={scanAction}
      />
    );
  }
  if (scan.outcome !== 'scanned') {
    const openSettings = () => void permissions.openAppSettings();
    return (
      <StateView
        variant="card"
        icon={MapPinOff}
        tone="neutral"
        title="Allow access to find cranes"
        message="The phone shows nearby Wi-Fi only with precise location and nearby-device access. You can still enter the network name yourself."
        action={
          scan.outcome === 'denied'
            ? { label: 'Allow access', onPress: onScan }
            : { label: 'Open settings', onPress: openSettings }
        }
        secondaryAction={scan.outcome === 'blocked' ? scanAction : undefined}
      />
    );
  }

  const unsavedNetworks = scan.networks.filter(({ ssid }) => !savedSsids.includes(ssid));
  const listedNetworks = unsavedNetworks
    .filter(({ ssid }) => isShowingAll || ssid.startsWith(factorySsidPrefix))
    .sort((left, right) => right.signalDbm - left.signalDbm);
  const isSavedCraneInRange = unsavedNetworks.length < scan.networks.length;
  const isNothingFound = listedNetworks.length === 0 && !isSavedCraneInRange;

  return (
    <>
      {isNothingFound && (
        <StateView
          variant="card"
          icon={WifiOff}
          tone="alarm"
          title="No crane found"
          message={noModuleAdvice}
          action={scanAction}
        />
      )}
      {listedNetworks.length > 0 && (
        <Section title="Nearby">
          {listedNetworks.map(({ ssid, signalDbm }) => (
            <ListRow
              key={ssid}
              icon={getSignalDisplay(signalDbm).icon}
              tone="accent"
              title={ssid}
              subtitle={getSignalDisplay(signalDbm).label}
              onPress={() => navigation.navigate('Join', { kind: 'network', ssid })}
            />
          ))}
        </Section>
      )}
      <ChipRow justify="center">
        {!isNothingFound && (
          <Chip
            label={isScanning ? 'Scanning…' : 'Scan again'}
            icon={RotateCcw}
            disabled={isScanning}
            onPress={onScan}
          />
        )}
        <Chip
          label="Show all networks"
          isSelected={isShowingAll}
          onPress={() => setIsShowingAll(!isShowingAll)}
        />
      </ChipRow>
    </>
  );
}
