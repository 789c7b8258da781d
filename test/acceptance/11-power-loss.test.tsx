import { screen } from '@testing-library/react-native';

import { createWifiStandIn } from '../../dev/standIns/wifi';
import { renderInspections } from '../support/inspectionScreens';

describe('acceptance check 11: the module loses power', () => {
  it('retries after 2, 4 and 8 s, and then reads Lost', async () => {
    let joinCount = 0;
    const { crane, phone, advanceTime, advanceUntil } = await renderInspections({
      createWifi(link) {
        const wifi = createWifiStandIn(link, 'scan');
        return {
          ...wifi,
          joinNetwork(...parameters) {
            joinCount += 1;
            return wifi.joinNetwork(...parameters);
          },
        };
      },
    });
    const getSession = () => phone.app.store.getState().session;
    const countActivity = () => phone.link.getRequests().length + joinCount;
    joinCount = 0;

    crane.powerOff();
    for (const [index, delayMs] of [2000, 4000, 8000].entries()) {
      await advanceUntil(() => getSession().reconnectAttempt === index + 1);
      expect(screen.getByText('Retrying')).toBeOnTheScreen();
      const activityCount = countActivity();
      await advanceTime(delayMs - 1);
      expect(countActivity()).toBe(activityCount);
      await advanceTime(1);
      expect(countActivity()).toBeGreaterThan(activityCount);
    }
    await advanceUntil(() => getSession().state !== 'reconnecting');

    expect(screen.getByText('Lost')).toBeOnTheScreen();
    await advanceTime(60_000);
    expect(joinCount).toBe(3);
  });

  it('keeps a drafted inspection pending, and sends it once on the next connection', async () => {
    const { crane, phone, press, completeForm, advanceTime, advanceUntil } =
      await renderInspections();
    const getState = () => phone.app.store.getState().session.state;
    await press('Add inspection');
    await completeForm();

    crane.powerOff();
    await press('Save');
    await advanceUntil(() => getState() === 'lost');
    expect(screen.getByText('Lost')).toBeOnTheScreen();

    crane.powerOn();
    await advanceTime(20_000);
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(crane.getInspections()).toEqual([]);

    await press(/Connection lost/);
    await press('Reconnect');
    await advanceUntil(() => getState() === 'connected');
    await advanceTime(16_000);

    expect(screen.getByText('Stored')).toBeOnTheScreen();
    expect(crane.getInspections()).toMatchObject([{ inspector: 'AB' }]);
    expect(phone.link.getRequests().filter(({ method }) => method === 'PUT')).toHaveLength(1);
  });
});
