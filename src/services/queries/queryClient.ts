import { QueryClient } from '@tanstack/react-query';

import type { Session } from '../module/session';

/** Discards reads in progress, which may predate the change, and reads the mounted queries again. */
export async function refreshQueries(queryClient: QueryClient, queryKey: readonly unknown[]) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function createQueryClient(session: Session): QueryClient {
  // By default a mutation pauses while the phone has no internet and runs later, which would queue
  // a drive write. The session has its own retry rules.
  const networkOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: networkOptions, mutations: networkOptions },
  });

  let lastConnection: unknown = null;
  session.subscribe(() => {
    const { moduleSerial } = session.getSnapshot();
    const connection = moduleSerial && session.findConnection(moduleSerial);
    if (!connection || connection === lastConnection) return;
    lastConnection = connection;
    void refreshQueries(queryClient, [moduleSerial]);
  });
  return queryClient;
}
