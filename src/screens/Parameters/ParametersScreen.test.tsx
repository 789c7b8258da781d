import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

it('leads a technician from a drive at its factory defaults to the sets', async () => {
  const { openTab, press } = await renderApp({ role: 'technician' });
  await openTab('Parameters');

  await press('Choose a set');

  expect(screen.getByText('No sets on this phone')).toBeOnTheScreen();
});

it('does not report factory defaults when one value differs from its default', async () => {
  const crane = { parameterValues: { 'C08-11': 0.9 } };
  const { openTab } = await renderApp({ role: 'technician', crane });

  await openTab('Parameters');

  expect(screen.getByText(/1 changed from default/)).toBeOnTheScreen();
  expect(screen.queryByText(/factory defaults/)).toBeNull();
});
