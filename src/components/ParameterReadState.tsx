import type { ComponentProps } from 'react';

import { CopyNotice } from './CopyNotice';
import { QueryErrorView } from './QueryErrorView';
import { Skeleton } from './Skeleton';

interface ParameterReadStateProps {
  isConnected: boolean;
  isCurrent: boolean;
  query: ComponentProps<typeof CopyNotice>['query'];
}

/** Stands in for parameters that are not read yet, and marks ones that are not current. */
export function ParameterReadState({ isConnected, isCurrent, query }: ParameterReadStateProps) {
  if (isCurrent) return null;
  // Until a new connection's first read arrives, the values are as much a copy as offline.
  if (query.data) return <CopyNotice isConnected={isConnected && !!query.error} query={query} />;
  if (!query.error) return <Skeleton layout="values" count={6} label="Reading the parameters" />;
  return <QueryErrorView subject="the parameters" error={query.error} onRetry={query.refetch} />;
}
