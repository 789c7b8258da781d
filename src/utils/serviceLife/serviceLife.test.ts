import fc from 'fast-check';

import { getTableDesignLifeH, hoistClasses, loadSpectra, nominalSpectrumFactors } from './duty';
import { calculateServiceLife } from './serviceLife';

const noBaseline = { baselineFullLoadH: 0, recordedAtBaselineH: 0 };
const lightM4 = { ...noBaseline, designLifeH: 6300, designSpectrum: 'L1' };

function createBins(totalH, sharesByLoadPct) {
  return Object.entries(sharesByLoadPct).map(([loadPct, share]) => ({
    loadPct: Number(loadPct),
    runSeconds: totalH * 3600 * share,
  }));
}

describe('the example in the Demag DC-Com manual', () => {
  const duty = { ...noBaseline, designLifeH: 800, designSpectrum: 'L4' };
  const bins = createBins(367.4, { 100: 0.05, 75: 0.1, 50: 0.2, 25: 0.15, 0: 0.5 });

  it('has a spectrum factor of 0.11953125', () => {
    expect(calculateServiceLife(duty, bins).spectrumFactorKm).toBeCloseTo(0.11953125, 10);
  });

  it('has 756.28 h remaining, within 0.1%', () => {
    const { remainingH } = calculateServiceLife(duty, bins);
    expect(Math.abs(remainingH / 756.28 - 1)).toBeLessThan(0.001);
  });
});

it('reproduces the example in the MODE V6 manual: km 0.124, 640 h used, 60% remaining', () => {
  const duty = {
    ...noBaseline,
    designLifeH: 1600,
    designSpectrum: 'L4',
    baselineFullLoadH: 425.728,
  };
  const life = calculateServiceLife(duty, createBins(1728, { 100: 0.1, 40: 0.3, 20: 0.6 }));

  expect(life.spectrumFactorKm).toBeCloseTo(0.124, 10);
  expect(life.usedHours).toBeCloseTo(640, 8);
  expect(life.remainingPct).toBeCloseTo(60, 8);
});

it('uses up the default design life of an M8 hoist in 12500 h at full load', () => {
  const duty = { ...lightM4, designLifeH: getTableDesignLifeH('M8', 'L1') };
  const life = calculateServiceLife(duty, createBins(12_500, { 100: 1 }));

  expect(life).toMatchObject({ usedHours: 100_000, remainingH: 0, remainingPct: 0 });
});

it('counts 6000 runs of 60 s at full load as 800 h of an M4 hoist', () => {
  const life = calculateServiceLife(lightM4, [{ loadPct: 100, runSeconds: 6000 * 60 }]);

  expect(life).toMatchObject({ usedHours: 800, remainingH: 5500 });
});

it('weighs a 125% load with 1.953', () => {
  expect(calculateServiceLife(lightM4, createBins(1, { 125: 1 })).spectrumFactorKm).toBe(1.953125);
});

it('gives a hoist without runs a factor of 0 and its whole life', () => {
  expect(calculateServiceLife(lightM4, [])).toEqual({
    spectrumFactorKm: 0,
    usedHours: 0,
    remainingH: 6300,
    remainingPct: 100,
  });
});

it('counts only the use that was recorded after the baseline', () => {
  const duty = { ...lightM4, baselineFullLoadH: 100, recordedAtBaselineH: 40 };

  expect(calculateServiceLife(duty, createBins(50, { 100: 1 })).usedHours).toBe(880);
});

it('keeps the baseline in full when the load bins predate it', () => {
  const duty = { ...lightM4, baselineFullLoadH: 100, recordedAtBaselineH: 40 };

  expect(calculateServiceLife(duty, createBins(30, { 100: 1 })).usedHours).toBe(800);
});

it('ignores floating-point error in recordedAtBaselineH', () => {
  const duty = { ...lightM4, recordedAtBaselineH: 0.7 - 0.4 };

  expect(calculateServiceLife(duty, [{ loadPct: 100, runSeconds: 1080 }]).remainingPct).toBe(100);
});

it.each(hoistClasses)(
  'gives %s the same full-load hours at every spectrum, within 2.5%',
  (hoistClass) => {
    for (const spectrum of loadSpectra) {
      const fullLoadH =
        getTableDesignLifeH(hoistClass, spectrum) * nominalSpectrumFactors[spectrum];
      expect(Math.abs(fullLoadH / getTableDesignLifeH(hoistClass, 'L4') - 1)).toBeLessThan(0.025);
    }
  },
);

it('never lowers the used hours when a run is added', () => {
  const bin = fc.record({ loadPct: fc.nat(150), runSeconds: fc.nat(10_000_000) });
  fc.assert(
    fc.property(fc.array(bin), bin, fc.nat(2000), (bins, run, recordedAtBaselineH) => {
      const duty = { ...lightM4, recordedAtBaselineH };
      expect(calculateServiceLife(duty, [...bins, run]).usedHours).toBeGreaterThanOrEqual(
        calculateServiceLife(duty, bins).usedHours,
      );
    }),
    { seed: 1 },
  );
});
