import { Socket } from 'node:net';

import { renderManuals } from '../support/renderManuals';

afterEach(() => jest.restoreAllMocks());

it('contacts only the module and the catalogue', async () => {
  const connectSpy = jest.spyOn(Socket.prototype, 'connect');
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  const app = await renderManuals();

  await app.downloadQuickStart();
  await app.phone.connect('technician');
  for (const tab of ['Monitor', 'Parameters', 'History', 'More'] as const) await app.openTab(tab);
  await app.advanceTime(6000);

  // `net.connect` passes its arguments as one array.
  const targets = connectSpy.mock.calls.map((parameters) => parameters.flat()[0]);
  expect(new Set(targets.map(({ host, port }) => `${host}:${port}`))).toEqual(
    new Set([app.phone.link.origin, app.catalog.origin].map((origin) => new URL(origin).host)),
  );
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(app.phone.device.openedUrls).toEqual([]);
});
