import { useEffect, useState } from 'react';

import { Header } from '../../components/Header';
import type { ScreenProps } from '../../navigation/routes';
import { useLogPreload } from '../../services/queries/useCraneSync';
import { useServices } from '../../services/ServicesContext';
import { CodeEntry } from './CodeEntry';

export function AccessCodeScreen({ navigation }: ScreenProps<'AccessCode'>) {
  const { session } = useServices();
  // The name and the serial let the user confirm which crane the phone has reached.
  const [{ status, moduleSerial: openSerial }] = useState(session.getSnapshot);
  // The phone is idle while the user types.
  useLogPreload(status?.serial);

  useEffect(
    () => () => {
      if (session.getSnapshot().state === 'authenticating') void session.cancelConnect();
    },
    [session],
  );

  async function submitCode(code: string) {
    await session.authenticate(code);
    // Opening a crane replaces the whole stack, this screen included.
    if (openSerial) navigation.goBack();
  }

  return (
    <>
      <Header
        title="Access code"
        subtitle={status ? `${status.craneName} · serial ${status.serial}` : undefined}
        onBack={navigation.goBack}
      />
      <CodeEntry
        title="Enter the 4-digit code"
        message={'Operators can view and reset faults.\nTechnicians can also make changes.'}
        submitCode={submitCode}
      />
    </>
  );
}
