import { create as createAxios } from 'axios';

import type { WifiAdapter, WifiNetwork } from '../../src/services/deviceAdapters';
import { createWifiStandIn } from './wifi';

/** Joins the simulator's networks through the control endpoints under `controlUrl`. */
export function createRemoteWifi(
  controlUrl: string,
  discovery: WifiAdapter['discovery'] = 'scan',
): WifiAdapter {
  const http = createAxios({ baseURL: `${controlUrl}/wifi`, adapter: 'xhr' });

  // The adapter's contract is that a join and a release never reject.
  const postJoin = (path: string, body: object) =>
    http.post<{ joined: boolean }>(path, body).then(
      (response) => response.data.joined,
      () => false,
    );

  return createWifiStandIn(
    {
      scanNetworks: async () => (await http.get<WifiNetwork[]>('/networks')).data,
      joinNetwork: (credentials) => postJoin('/join', credentials),
      joinNetworkByPrefix: (ssidPrefix, password) =>
        postJoin('/join-prefix', { ssidPrefix, password }),
      leaveNetwork: () => http.post('/leave', {}).catch(() => undefined),
    },
    discovery,
  );
}
