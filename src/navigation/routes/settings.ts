export type SettingsRoutes = {
  Setup: undefined;
  Settings: undefined;
  CraneDetails: undefined;
  WifiSettings: undefined;
  AccessCodeSettings: undefined;
  Support: undefined;
};
