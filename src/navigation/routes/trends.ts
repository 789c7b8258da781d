export type TrendRoutes = {
  Trend: { trendId: number };
};
