import axios from 'axios';

import { createModuleTransport } from './moduleTransport';

function openSocket() {
  let socket;

  // As React Native's WebSocket on Android: close() has an effect only when it is open.
  class FakeSocket {
    state = 'connecting';
    constructor(url, protocols, options) {
      socket = Object.assign(this, { url, options });
    }
    open() {
      this.state = 'open';
      this.onopen?.();
    }
    close() {
      if (this.state !== 'open') return;
      this.state = 'closed';
      this.onclose?.();
    }
  }

  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  const transport = createModuleTransport(axios.create(), FakeSocket);
  const connection = transport.openSocket('wss://module.test/monitor', 'token-1', handlers);
  return { socket, handlers, connection };
}

it('sends the token as a header', () => {
  expect(openSocket().socket).toMatchObject({
    url: 'wss://module.test/monitor',
    options: { headers: { Authorization: 'Bearer token-1' } },
  });
});

it('delivers text messages and drops binary ones', () => {
  const { socket, handlers } = openSocket();
  socket.onmessage({ data: new ArrayBuffer(4) });
  socket.onmessage({ data: '{}' });
  expect(handlers.onMessage.mock.calls).toEqual([['{}']]);
});

it('reports a socket that fails to open', () => {
  const { socket, handlers } = openSocket();
  socket.onclose();
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

it('closes an open socket without calling onClose', () => {
  const { socket, handlers, connection } = openSocket();
  socket.open();
  connection.close();
  expect(socket.state).toBe('closed');
  expect(handlers.onClose).not.toHaveBeenCalled();
});

it('closes a socket that opens after close()', () => {
  const { socket, connection } = openSocket();
  connection.close();
  socket.open();
  expect(socket.state).toBe('closed');
});
