import { startSite } from '../../test/support/startSite';
import { savedModules } from './savedModules';

async function renameCraneTwiceOnSlowDisk() {
  const site = await startSite({ role: 'technician' });
  const { phone, crane, serial, runToCompletion, advanceTime } = site;
  const connection = phone.app.services.session.getConnection(serial);
  phone.device.diskLatencyMs = 300;
  for (const craneName of ['First name', 'Second name']) {
    crane.updateSettings({ craneName });
    await runToCompletion(connection.refreshStatus);
  }
  await advanceTime(1000);
  const getCraneName = () => savedModules.selectAll(phone.app.store.getState())[serial].craneName;
  return { phone, getCraneName };
}

describe('a status that arrives while the previous one is being stored', () => {
  it('stays in the state', async () => {
    const { getCraneName } = await renameCraneTwiceOnSlowDisk();

    expect(getCraneName()).toBe('Second name');
  });

  it('is the one that a restart loads', async () => {
    const { phone, getCraneName } = await renameCraneTwiceOnSlowDisk();

    await phone.restartApp();

    expect(getCraneName()).toBe('Second name');
  });
});
