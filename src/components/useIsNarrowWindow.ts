import { useWindowDimensions } from 'react-native';

const narrowWindowWidth = 360;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < narrowWindowWidth;
}
