export type InspectionRoutes = {
  Inspections: undefined;
  InspectionDetail: { inspectionId: string };
  /** Edits that inspection or resumes its draft. Without `inspectionId` it starts a new one. */
  InspectionForm: { inspectionId: string } | undefined;
};
