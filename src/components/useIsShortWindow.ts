import { useWindowDimensions } from 'react-native';

const shortWindowHeight = 700;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < shortWindowHeight;
}
