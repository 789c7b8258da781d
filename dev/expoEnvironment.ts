/** Keeps the Expo CLI from contacting Expo's services and from announcing itself on the network. */
export const expoEnvironment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};
