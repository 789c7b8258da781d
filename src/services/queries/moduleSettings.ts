import { useMutation } from '@tanstack/react-query';

import type { CredentialChange } from '../module/credentialChange';
import { updateSettings, type SettingsPatch } from '../module/moduleSettings';
import { useServices } from '../ServicesContext';

export function useSettingsUpdate(moduleSerial: string) {
  const { session, adapters } = useServices();
  return useMutation({
    mutationFn: async (patch: SettingsPatch) =>
      updateSettings(session.getConnection(moduleSerial), patch),
    onSuccess: () => adapters.system.playHaptic('success'),
  });
}

/** Pending until the phone has rejoined or given up. An error means that nothing was changed. */
export function useCredentialChange(moduleSerial: string) {
  const { session, adapters } = useServices();
  return useMutation({
    mutationFn: (change: CredentialChange) => session.changeCredentials(moduleSerial, change),
    // The change holds a password or a code, which must not outlive its screen.
    gcTime: 0,
    onSuccess: (outcome) =>
      adapters.system.playHaptic(outcome === 'applied' ? 'success' : 'warning'),
  });
}
