/**
 * A phone keeps the layout of a covered screen, but React Navigation gives it `display: none` in a
 * browser. FlashList would then measure every row as 0, mount thousands and lose its position.
 */
export function keepCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = `
    [aria-hidden='true'][style*='display: none'] {
      display: flex !important;
      visibility: hidden;
    }`;
  document.head.append(style);
}
