import { cranePresets } from '../../../dev/simulator';
import { testLogins } from '../../../dev/testLogins';
import { startSite } from '../../../test/support/startSite';
import { createWifiChange } from './moduleSettings';

describe('a stored Wi-Fi password', () => {
  it('survives a connection for which it could not be read', async () => {
    const { phone, crane, serial, runToCompletion } = await startSite({ role: 'operator' });
    const { session, credentials, adapters } = phone.app.services;
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    await runToCompletion(() => session.join({ kind: 'currentNetwork' }));
    await runToCompletion(() => session.authenticate(testLogins.operatorCode));

    expect(await credentials.load(serial)).toEqual([crane.getWifi()]);
  });

  it('is not replaced by the credentials of a Wi-Fi change on the previous crane', async () => {
    const { phone, cranes, serial, advanceTime, runToCompletion } = await startSite({
      role: 'technician',
      cranes: [{}, { ...cranePresets.empty, serial: '5A17-99999', ssid: 'CRANE-9999' }],
    });
    const { session, credentials } = phone.app.services;
    const change = createWifiChange({ ssid: 'Bay 7 hoist', password: 'correct horse' });
    phone.device.diskLatencyMs = 300;
    session.changeCredentials(serial, change).catch(() => undefined);
    await session.join({ kind: 'network', credentials: cranes[1].getWifi() });
    await advanceTime(300);

    await runToCompletion(() => session.authenticate(testLogins.operatorCode));

    expect(await credentials.load(cranes[1].serial)).toEqual([cranes[1].getWifi()]);
  });
});
