import { useWindowDimensions } from 'react-native';

const largeTextScale = 1.5;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > largeTextScale;
}
