export type InspectionRoutes = {
  Inspections: undefined;
};
