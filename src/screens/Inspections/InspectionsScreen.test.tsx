import { screen } from '@testing-library/react-native';

import { testLogins } from '../../../dev/testLogins';
import { createModuleInspection } from '../../../test/fixtures/inspections';
import { createInspectionClient } from '../../../test/support/inspectionClient';
import { renderInspections } from '../../../test/support/inspectionScreens';

describe('the list of inspections', () => {
  it('shows a record that another phone saves while it is open', async () => {
    const { crane, advanceTime } = await renderInspections();
    crane.saveInspection(createModuleInspection({ type: 'frequent' }));

    await advanceTime(15_000);

    expect(screen.getByText('Frequent inspection')).toBeOnTheScreen();
  });

  it('offers an operator no way to add, edit or delete', async () => {
    const crane = { inspections: [createModuleInspection()] };
    const { press } = await renderInspections({ role: 'operator', crane });
    expect(screen.queryByRole('button', { name: 'Add inspection' })).toBeNull();

    await press(/^Daily inspection/);

    expect(screen.getByText(/Operators can only view/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('sends a pending record when an operator enters the technician code', async () => {
    const app = await renderInspections({ role: 'operator' });
    await createInspectionClient(app, app.phone).add('Saved offline');
    expect(screen.getByText(/^1 inspection will be sent/)).toBeOnTheScreen();

    await app.press('Unlock');
    await app.enterCode(testLogins.technicianCode);

    expect(app.crane.getInspections()).toMatchObject([{ notes: 'Saved offline' }]);
  });

  it('reports a failed synchronisation until a retry succeeds', async () => {
    const { phone, press, advanceTime } = await renderInspections();
    phone.link.corruptNextResponse({ pathPrefix: '/inspections' });
    await advanceTime(15_000);
    expect(screen.getByText('Not up to date with the crane')).toBeOnTheScreen();

    await press('Try again');

    expect(screen.queryByText('Not up to date with the crane')).toBeNull();
  });
});
