import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ValueRow } from '../../components/ValueRow';
import { useOpenCrane } from '../../redux/hooks';
import { useServices } from '../../services/ServicesContext';
import { SupportContacts } from './SupportContacts';
import { useDiagnosticsSummary } from './useDiagnosticsSummary';

export function SupportScreen() {
  const { config, system } = useServices().adapters;
  const { serial, driveModel, firmware, isConnected } = useOpenCrane();
  const createSummary = useDiagnosticsSummary();
  const copying = useMutation({ mutationFn: () => system.copyText(createSummary()) });

  return (
    <Screen
      footer={
        <>
          {copying.isSuccess && <Notice tone="run" text="Copied. Paste it into your message." />}
          {copying.isError && <Notice tone="fault" text="The summary was not copied. Try again." />}
          <Button label="Copy diagnostics summary" icon={Copy} onPress={copying.mutate} />
        </>
      }
    >
      <SupportContacts isConnected={isConnected} />
      <Section
        title="Have these ready"
        footnote="The diagnostics summary adds the drive’s state, its latest faults and its usage. It holds no password or access code."
      >
        <ValueRow label="Module serial" value={serial} />
        <ValueRow label="Drive model" value={driveModel} />
        <ValueRow label="Firmware" value={firmware} />
        <ValueRow label="App version" value={config.appVersion} />
      </Section>
    </Screen>
  );
}
