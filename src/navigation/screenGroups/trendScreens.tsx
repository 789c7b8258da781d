export function renderTrendScreens() {
  return null;
}
