export function renderParameterSetScreens(_isCraneOpen: boolean) {
  return null;
}
