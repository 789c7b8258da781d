export type ParameterRoutes = {
  QuickSettings: undefined;
  AllParameters: undefined;
  ParameterDetail: { code: string };
  Keypad: undefined;
};
