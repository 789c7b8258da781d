import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useState } from 'react';

import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { ValueRow } from '../../components/ValueRow';
import { useServices } from '../../services/ServicesContext';
import { parseWifiForm } from '../../utils/crane/credentialForm';
import type { SetupFormValues } from '../../utils/crane/setupForm';

/** Shows the new credentials only on request, because bystanders can see the screen. */
export function CredentialsNotice({ values }: { values: SetupFormValues }) {
  const { system } = useServices().adapters;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { ssid, password } = parseWifiForm(values);

  // Whoever next opens the app must not find them on screen.
  useEffect(() => system.subscribeToForeground(() => setIsSheetVisible(false)), [system]);

  return (
    <>
      <Notice
        tone="accent"
        icon={KeyRound}
        text="Write down the new password and both codes. The factory ones stop working."
        action={{ label: 'Show', onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Write these down"
        onClose={() => setIsSheetVisible(false)}
      >
        <Section footnote="The app cannot show the password or the codes after the setup.">
          <ValueRow label="Wi-Fi name" value={ssid} />
          <ValueRow label="Password" value={password} />
          <ValueRow label="Operator code" value={values.operatorCode} />
          <ValueRow label="Technician code" value={values.technicianCode} />
        </Section>
      </Sheet>
    </>
  );
}
