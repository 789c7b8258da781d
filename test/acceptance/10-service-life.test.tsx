import { screen } from '@testing-library/react-native';

import { createDuty } from '../fixtures/duty';
import { openServiceLife } from '../support/openServiceLife';

const openNewHoist = (crane) =>
  openServiceLife({ role: 'operator', crane: { duty: createDuty(), ...crane } });

function createRuns(runCount, loadPct, durationS) {
  return Array.from({ length: runCount }, () => ({ direction: 'up', loadPct, durationS }));
}

function readHours(labelPattern) {
  const label = screen.getByLabelText(labelPattern).props['aria-label'];
  return Number(label.match(/([\d,]+) h$/)[1].replace(',', ''));
}

describe('acceptance check 10: an M4 hoist with known loads', () => {
  it('shows the remaining hours of the formula, within 1%', async () => {
    const runs = [
      ...createRuns(100, 100, 3600),
      ...createRuns(200, 50, 3600),
      ...createRuns(100, 20, 3600),
    ];
    await openNewHoist({ runs });

    const spectrumFactor = 0.25 * 1 + 0.5 * 0.5 ** 3 + 0.25 * 0.2 ** 3;
    const expectedH = 6300 - (400 * spectrumFactor) / 0.125;
    expect(Math.abs(readHours(/^Remaining: /) / expectedH - 1)).toBeLessThan(0.01);
  });

  it('counts all 6000 runs, although the log holds 5000', async () => {
    const { crane } = await openNewHoist({ runs: createRuns(6000, 100, 60) });

    expect(crane.getRunLog().entries).toHaveLength(5000);
    expect(readHours(/^Used/)).toBe(800);
  });

  it('never lowers the used life while light runs overwrite heavy ones in the log', async () => {
    const app = await openNewHoist({ runLogCapacity: 3, runs: createRuns(3, 100, 3600) });
    const usedHours = [readHours(/^Used/)];

    for (const run of createRuns(3, 50, 3600)) {
      app.crane.recordRun(run);
      await app.press('Back');
      await app.press(/^Service life/);
      usedHours.push(readHours(/^Used/));
    }

    expect(app.crane.getRunLog().entries.map((run) => run.maxLoadPct)).toEqual([50, 50, 50]);
    expect(usedHours).toEqual([24, 25, 26, 27]);
  });
});
