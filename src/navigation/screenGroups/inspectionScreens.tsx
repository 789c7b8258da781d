export function renderInspectionScreens() {
  return null;
}
