export type ServiceLifeRoutes = {
  /** `savedChange` confirms the user's last change. */
  ServiceLife: { savedChange: 'dutyData' | 'baseline' | 'baselineRemoval' } | undefined;
  DutyData: undefined;
  AddBaseline: undefined;
};
