export type ServiceLifeRoutes = {
  /** `savedChange` confirms the form from which the user returns. */
  ServiceLife: { savedChange: 'dutyData' | 'baseline' } | undefined;
  DutyData: undefined;
  AddBaseline: undefined;
};
