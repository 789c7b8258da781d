export type ServiceLifeRoutes = {
  ServiceLife: undefined;
};
