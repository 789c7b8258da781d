export type ParameterSetRoutes = {
  ParameterSets: undefined;
  IncompleteWrite: undefined;
};
