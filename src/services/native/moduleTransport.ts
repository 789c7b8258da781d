import type { AxiosInstance } from 'axios';

import type { ModuleTransport } from '../deviceAdapters';

/** React Native's WebSocket, which takes headers as a third argument. */
export type WebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'close'>;

export function createModuleTransport(
  http: AxiosInstance,
  Socket: WebSocketConstructor,
): ModuleTransport {
  return {
    http,
    openSocket(url, token, handlers) {
      // A header, because the iOS socket provider drops subprotocols.
      const socket = new Socket(url, undefined, { headers: { Authorization: `Bearer ${token}` } });

      socket.onmessage = ({ data }) => {
        if (typeof data === 'string') handlers.onMessage(data);
      };
      // React Native also reports a failure as a close.
      socket.onclose = () => handlers.onClose();

      return {
        close() {
          socket.onmessage = null;
          socket.onclose = null;
          // Android ignores a close before the socket has opened.
          socket.onopen = () => socket.close();
          socket.close();
        },
      };
    },
  };
}
