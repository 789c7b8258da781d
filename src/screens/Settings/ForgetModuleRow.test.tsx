import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';
import { createDraft, saveDraft } from '../../redux/inspections/drafts';
import { saveInspection } from '../../redux/inspections/localChanges';
import { parameterReviews } from '../../redux/parameters/parameterReviews';
import { saveCommissioningSet } from '../../redux/saveCommissioningSet';

const storedInspection = { type: 'daily', daysAgo: 1, inspector: 'TS' };

async function saveUnsentInspection({ phone, serial, runToCompletion }) {
  const { store, services } = phone.app;
  await runToCompletion(() => services.session.openOffline(serial));
  const draft = store.dispatch(createDraft(serial));
  const items = draft.values.items.map((item) => ({ ...item, result: 'pass' }));
  const values = { ...draft.values, items, inspector: 'AB', notes: 'Rope lubricated' };
  await runToCompletion(() => store.dispatch(saveInspection({ ...draft, values })));
}

async function openForgetSheet({ press }) {
  await press('Settings');
  await press(/Forget module/);
}

it('removes everything of the module except its parameter sets', async () => {
  const app = await renderApp({
    role: 'technician',
    crane: { pastInspections: [storedInspection] },
  });
  const { phone, crane, serial, press, runToCompletion, advanceTime } = app;
  const { dispatch } = phone.app.store;
  await runToCompletion(async () => {
    await dispatch(saveCommissioningSet(serial));
    await dispatch(saveDraft(dispatch(createDraft(serial))));
    await dispatch(parameterReviews.save(serial, { detectionTimesMs: [1] }));
  });
  await openForgetSheet(app);
  await press('Forget');
  await advanceTime(6000);

  expect([...phone.device.records.keys()]).toEqual([expect.stringMatching(/^parameterSets\//)]);
  expect([...phone.device.secrets.keys(), ...phone.device.files.keys()]).toEqual([]);
  expect(phone.app.queryClient.getQueriesData({ queryKey: [serial] })).toEqual([]);
  expect(phone.link.getJoinedCrane()).toBeNull();
  expect(crane.getInspections()).toHaveLength(1);
});

it('keeps what the phone holds of another module', async () => {
  const otherCrane = { serial: '5A17-209310', ssid: 'CRANE-9310', craneName: 'Bay 9 hoist' };
  const app = await renderApp({ role: 'technician', cranes: [{}, otherCrane] });
  const { phone, cranes, press, runToCompletion } = app;
  await runToCompletion(phone.app.services.session.disconnect);
  await phone.connect('technician', cranes[1]);
  await openForgetSheet(app);
  await press('Forget');

  expect([...phone.device.secrets.keys()]).toEqual([`wifi.${cranes[0].serial}`]);
  expect(screen.getByText('Bay 2 main hoist')).toBeOnTheScreen();
});

it('names the unsent inspections', async () => {
  const app = await renderApp({ role: 'technician' });
  await saveUnsentInspection(app);
  await openForgetSheet(app);

  expect(screen.getByText('You will lose 1 unsent inspection.')).toBeOnTheScreen();
  expect(screen.getByText('13 January 2027 · AB')).toBeOnTheScreen();
});

it('exports the unsent inspections first', async () => {
  const app = await renderApp({ role: 'technician' });
  await saveUnsentInspection(app);
  await openForgetSheet(app);
  await app.press('Export as PDF first');

  expect(app.phone.device.sharedPdfs[0].html).toContain('Rope lubricated');
});
