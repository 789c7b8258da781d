import { screen } from '@testing-library/react-native';

import { createUsedDuty } from '../../../test/fixtures/duty';
import { openServiceLife } from '../../../test/support/openServiceLife';
import { saveUnitSystem } from '../../redux/preferences';

const commissioningSet = { name: 'As commissioned', kind: 'commissioning', daysAgo: 30 };

async function shareReport({ phone, press }) {
  await press('Share service report');
  const pdf = phone.device.sharedPdfs.at(-1);
  const text = pdf.html
    .split('<body>')[1]
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
  return { ...pdf, text };
}

it('shares an A4 report with the identity, the service life and the signature lines', async () => {
  const { text, fileName, paperSize } = await shareReport(await openServiceLife());

  expect(fileName).toBe('Bay-2-main-hoist_service-report_2027-01-13.pdf');
  expect(paperSize).toBe('A4');
  expect(text).toContain('Module serial 5A17-20931');
  expect(text).toContain('Remaining life 61% Remaining hours 3,900 h');
  expect(text).toContain('Used at the baseline 300 full-load hours');
  expect(text).toContain('It replaces no inspection.');
  expect(text).toContain('Inspector’s name Signature Date');
});

it('prints no recorded spectrum factor before the first run', async () => {
  const { text } = await shareReport(await openServiceLife());

  expect(text).toContain('Recorded spectrum factor –');
});

it('uses Letter and pounds with imperial units', async () => {
  const app = await openServiceLife();
  await app.runToCompletion(() => app.phone.app.store.dispatch(saveUnitSystem('imperial')));

  const { text, paperSize } = await shareReport(app);

  expect(paperSize).toBe('Letter');
  expect(text).toContain('Rated load 22,046 lb');
});

it('reads the drive again, and lists what differs from the commissioning set', async () => {
  const app = await openServiceLife({
    crane: { pastSets: [{ ...commissioningSet, differences: {} }] },
  });
  expect((await shareReport(app)).text).toContain('No parameter differs');

  app.crane.setParameter('B05-01', 7.5);

  expect((await shareReport(app)).text).toMatch(/On the drive B05-01 .* 5\.0 s 7\.5 s/);
});

it('ranks the faults by their count', async () => {
  const app = await openServiceLife();
  for (const code of ['oC', 'oV', 'oV']) {
    app.crane.raiseFault(code);
    app.crane.clearFault();
  }

  expect((await shareReport(app)).text).toMatch(
    /Last seen oV \D+ 2 .* oC \D+ 1 .*From 3 logged faults/,
  );
});

it('names a fault that is still active', async () => {
  const app = await openServiceLife({ crane: { activeFault: { code: 'oV' } } });

  expect((await shareReport(app)).text).toContain('Active fault on 13 Jan 2027 14:30: oV');
});

it('opens with a used-up life and a failed periodic item, despite a later daily pass', async () => {
  const pastInspections = [
    { type: 'periodic', daysAgo: 20, inspector: 'RK', failedLabel: 'Brake wear' },
    { type: 'daily', daysAgo: 0, inspector: 'JM' },
  ];
  const app = await openServiceLife({ crane: { duty: createUsedDuty(800), pastInspections } });

  const { text } = await shareReport(app);

  expect(text).toMatch(
    /General overhaul due.*Periodic inspection: Brake wear failed.*Remaining life/,
  );
  expect(text).toMatch(/Brake wear Fail .*Daily inspection/);
});

it('says offline that it uses copies, and when they were read', async () => {
  const app = await openServiceLife();
  await app.powerOffCrane();
  await app.advanceTime(120_000);

  const { text } = await shareReport(app);

  expect(text).toContain('This report uses copies on the phone');
  expect(text).toContain('Service life Read 13 Jan 2027 14:30 Remaining life 61%');
});

it('names a part of which the phone has no copy', async () => {
  const app = await openServiceLife();
  await app.powerOffCrane();
  app.phone.device.files.clear();
  app.phone.app.queryClient.removeQueries({ queryKey: [app.serial, 'faultLog'] });

  expect((await shareReport(app)).text).toContain(
    'Not included: the phone had no copy of the fault log.',
  );
});

it('shows a failure to write the PDF', async () => {
  const { phone, press } = await openServiceLife();
  phone.device.isDiskFull = true;

  await press('Share service report');

  expect(screen.getByText(/The file could not be shared/)).toBeOnTheScreen();
});
