export type HistoryTabParams = undefined;

export type HistoryRoutes = {
  Usage: undefined;
};
