import { screen } from '@testing-library/react-native';

import { renderInspections } from '../support/inspectionScreens';

describe('acceptance check 9: an inspection is added, edited and deleted', () => {
  it('returns the list to empty, and the module no longer lists it', async () => {
    const { crane, press, type, completeForm } = await renderInspections();
    expect(screen.getByText('No inspections recorded')).toBeOnTheScreen();

    await press('Add inspection');
    await press('Periodic', 'radio');
    await completeForm();
    await press('Save');
    expect(screen.getByText('Stored')).toBeOnTheScreen();
    expect(crane.getInspections()).toMatchObject([
      { type: 'periodic', date: '2027-01-13', inspector: 'AB', notes: '', nextDue: '2028-01-13' },
    ]);

    await press(/^Periodic inspection/);
    await press('Edit');
    await type('Notes', 'Brake lining 7.5 mm');
    await press('Save');
    expect(screen.getByText('Brake lining 7.5 mm')).toBeOnTheScreen();
    expect(crane.getInspections()).toMatchObject([{ notes: 'Brake lining 7.5 mm' }]);

    await press('Delete inspection');
    await press('Delete');
    expect(screen.getByText('No inspections recorded')).toBeOnTheScreen();
    expect(crane.getInspections()).toEqual([]);
  });
});
