export function renderHistoryScreens() {
  return null;
}
