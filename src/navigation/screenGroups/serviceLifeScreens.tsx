export function renderServiceLifeScreens() {
  return null;
}
