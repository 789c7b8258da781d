export type SettingsRoutes = {
  Setup: undefined;
  Settings: undefined;
  Support: undefined;
};
