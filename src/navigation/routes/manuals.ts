export type ManualRoutes = {
  /** Without `driveModel` the user chooses one. */
  Manuals: { driveModel: string } | undefined;
  ManualViewer: { manualKey: string; title: string };
};
