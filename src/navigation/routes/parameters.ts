export type ParameterRoutes = {
  ParameterDetail: { code: string };
};
