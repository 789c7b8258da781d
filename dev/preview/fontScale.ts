import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a font scale of 1. The browser tests put theirs into
 * `<html data-font-scale>`, so that layouts respond to it as on a phone.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
