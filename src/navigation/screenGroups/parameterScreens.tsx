export function renderParameterScreens() {
  return null;
}
