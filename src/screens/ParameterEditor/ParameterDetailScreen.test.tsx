import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

async function openDetail(code: string, parameterValues = {}) {
  const app = await renderApp({ role: 'technician', crane: { parameterValues } });
  await app.openTab('Parameters');
  await app.press(/^All parameters/);
  await app.type('Search by code or name', code);
  await app.press(new RegExp(code));
  return app;
}

it('opens from the step of a fault, with the description', async () => {
  const { crane, advanceTime, press } = await renderApp({ role: 'operator' });
  crane.raiseFault('oV');
  await advanceTime(500);
  await press(/Active fault/);

  await press('B05-02');

  const { description } = crane.getParameters().find(({ code }) => code === 'B05-02')!;
  expect(screen.getByText(description)).toBeOnTheScreen();
});

it('shows the side effect of a save', async () => {
  const { press } = await openDetail('A01-03');
  await press(/^Value/);
  await press(/without load brake/, 'radio');

  await press('Save');
  await press('Write to drive');

  expect(screen.getByText('Also changed on the drive')).toBeOnTheScreen();
  expect(screen.getByText('Stopping method')).toBeOnTheScreen();
});

it('saves a negative value from a keyboard that has a minus', async () => {
  const { crane, press, type } = await openDetail('H03-04');
  expect(screen.getByLabelText('Analog input bias')).toHaveProp('keyboardType', 'numeric');

  await type('Analog input bias', '-2,5');
  await press('Save');

  expect(crane.getParameterValue('H03-04')).toBe(-2.5);
});

it('restores the default, which the list then shows', async () => {
  const { press } = await openDetail('B05-01', { 'B05-01': 4 });

  await press('Use the default');
  await press('Save');
  await press('Done');
  await press('Back');

  expect(screen.getByRole('button', { name: /Acceleration time/ })).toHaveTextContent(/5\.0 s$/);
});

it('offers no Save for a read-only parameter', async () => {
  await openDetail('B03-10');

  expect(screen.getByText('This parameter cannot be changed from the app.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
