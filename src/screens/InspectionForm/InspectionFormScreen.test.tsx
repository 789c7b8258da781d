import { screen } from '@testing-library/react-native';

import { createModuleInspection } from '../../../test/fixtures/inspections';
import { renderInspections } from '../../../test/support/inspectionScreens';
import { errorTexts } from '../../utils/errorText';

async function openForm() {
  const app = await renderInspections();
  await app.press('Add inspection');
  return app;
}

describe('the inspection form', () => {
  it('starts with no item marked and Save disabled', async () => {
    await openForm();
    expect(screen.queryAllByRole('radio', { name: /Pass|Fail|N\/A/, checked: true })).toEqual([]);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('names the rule of every invalid field, and saves nothing', async () => {
    const { crane, press, type, completeForm, pickDate } = await openForm();
    await completeForm();
    await type('Inspector initials', 'A');
    await type('Notes', 'x'.repeat(2005));
    await pickDate('Date', '2027-01-14');
    await pickDate('Next due', '2027-01-01');

    await press('Save');

    for (const text of [
      'The date cannot be in the future.',
      'Enter 2 to 4 characters.',
      'Notes hold up to 2,000 characters. Remove 5 characters.',
      'The next due date cannot be before the inspection.',
      'Check the date',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(crane.getInspections()).toEqual([]);
  });

  it('saves an added item with its result', async () => {
    const { crane, press, type, completeForm } = await openForm();
    await completeForm();
    await press('Add item');
    await type('What to check', ' Radio remote ');
    await press('Add to checklist');
    await press('Fail', 'radio');

    await press('Save');

    expect(crane.getInspections()[0].items.at(-1)).toEqual({
      label: 'Radio remote',
      result: 'fail',
    });
  });

  it('asks again for an added item that failed in the previous inspection', async () => {
    const previous = createModuleInspection({ items: [{ label: 'Radio remote', result: 'fail' }] });
    const { press } = await renderInspections({ crane: { inspections: [previous] } });

    await press('Add inspection');

    expect(screen.getByText('Checklist · 0 of 8 done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove Radio remote' })).toBeOnTheScreen();
  });

  it('shows a failed storage write, and saves the same content on the next attempt', async () => {
    const { crane, phone, press, type, completeForm } = await openForm();
    await completeForm();
    phone.device.isDiskFull = true;
    await type('Notes', 'Latch bent');
    expect(screen.getByText(/cannot store this draft/)).toBeOnTheScreen();

    await press('Save');
    expect(screen.getByText(errorTexts.PHONE_STORAGE_FAILED)).toBeOnTheScreen();

    phone.device.isDiskFull = false;
    await press('Save');
    expect(crane.getInspections()).toMatchObject([{ notes: 'Latch bent' }]);
  });
});

describe('a draft', () => {
  it('survives a restart of the app', async () => {
    const { phone, press, type, restartApp, openList } = await openForm();
    await press('Fail', 'radio');
    await type('Notes', 'Oil under the gearbox');

    await restartApp();
    await phone.connect('technician');
    await openList();
    await press('Continue draft');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Oil under the gearbox');
    expect(screen.getByRole('radio', { name: 'Fail', checked: true })).toBeOnTheScreen();
  });

  it.each([
    ['Keep draft', 'Continue draft'],
    ['Discard draft', 'Add inspection'],
  ])('after Back and "%s", the list offers "%s"', async (choice, expectedAction) => {
    const { press, type } = await openForm();
    await type('Notes', 'Oil under the gearbox');

    await press('Back');
    await press(choice);

    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });

  it('keeps the form open when it cannot be stored', async () => {
    const { phone, press, type } = await openForm();
    phone.device.isDiskFull = true;
    await type('Notes', 'Oil under the gearbox');

    await press('Back');
    await press('Keep draft');

    expect(screen.getByText(errorTexts.PHONE_STORAGE_FAILED)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Oil under the gearbox')).toBeOnTheScreen();
  });

  it('is not created by a form that was left untouched', async () => {
    const { press } = await openForm();
    await press('Back');
    expect(screen.getByRole('button', { name: 'Add inspection' })).toBeOnTheScreen();
  });
});
