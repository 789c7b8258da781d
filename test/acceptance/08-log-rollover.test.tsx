import { screen } from '@testing-library/react-native';

import { listRowTexts, openHistory } from '../support/historyScreen';

describe('acceptance check 8: one more fault in a log of 400', () => {
  async function overflowFaultLog() {
    const app = await openHistory('Faults', { faultCount: 400 });
    app.crane.raiseFault('oV');
    await app.advanceTime(500);
    return app;
  }

  it('keeps the count at 400 and shows the rollover note', async () => {
    await overflowFaultLog();

    expect(listRowTexts()).toContain('oV | DC bus overvoltage | 14:30:00 | Active');
    expect(screen.getByText('400 faults')).toBeOnTheScreen();
    expect(screen.getByText(/oldest entries overwritten/)).toBeOnTheScreen();
  });

  it('drops the oldest entry', async () => {
    const { press, phone } = await overflowFaultLog();

    await press('Export faults');

    const lines = phone.device.sharedFiles[0].text.trim().split('\r\n').slice(1);
    expect(lines.map((line) => parseInt(line, 10))).toEqual(
      Array.from({ length: 400 }, (_item, offset) => offset + 2),
    );
  });
});
