import type * as Clipboard from 'expo-clipboard';
import type * as Haptics from 'expo-haptics';
import type * as KeepAwake from 'expo-keep-awake';
import type { AccessibilityInfo, AppState, Linking } from 'react-native';

import type { SystemAdapter } from '../deviceAdapters';
import { ignoreFailure } from './nativeCalls';

export interface SystemLibraries {
  accessibilityInfo: Pick<typeof AccessibilityInfo, 'announceForAccessibility'>;
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>;
  clipboard: Pick<typeof Clipboard, 'setStringAsync'>;
  haptics: Pick<
    typeof Haptics,
    'selectionAsync' | 'notificationAsync' | 'NotificationFeedbackType'
  >;
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;
  linking: Pick<typeof Linking, 'openURL'>;
  createUuid(): string;
}

export function createSystemAdapter(libraries: SystemLibraries): SystemAdapter {
  const { accessibilityInfo, appState, clipboard, haptics, keepAwake, linking, createUuid } =
    libraries;

  const hapticPlayers = {
    keyPress: () => haptics.selectionAsync(),
    success: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Success),
    warning: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Warning),
  };

  return {
    createUuid,
    async copyText(text) {
      await clipboard.setStringAsync(text);
    },
    openUrl: (url) => linking.openURL(url),
    playHaptic: (kind) => void ignoreFailure(hapticPlayers[kind]()),
    announce: (message) => accessibilityInfo.announceForAccessibility(message),
    keepScreenAwake() {
      // With a shared tag, the first release would end every caller's request.
      const tag = createUuid();
      const activation = keepAwake.activateKeepAwakeAsync(tag);
      void ignoreFailure(activation);
      return () => void ignoreFailure(activation.then(() => keepAwake.deactivateKeepAwake(tag)));
    },
    subscribeToForeground(listener) {
      // iOS is `inactive` under a system dialog, where the app is visible and keeps running.
      let wasForeground = appState.currentState !== 'background';
      const subscription = appState.addEventListener('change', (state) => {
        const isForeground = state !== 'background';
        if (isForeground === wasForeground) return;
        wasForeground = isForeground;
        listener(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
