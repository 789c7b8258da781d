export function renderManualScreens() {
  return null;
}
