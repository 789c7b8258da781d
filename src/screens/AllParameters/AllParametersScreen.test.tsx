import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/renderApp';

async function openAllParameters() {
  const app = await renderApp({ role: 'operator', crane: { parameterValues: { 'C08-11': 0.9 } } });
  await app.openTab('Parameters');
  await app.press(/^All parameters/);
  return app;
}

const listRows = () => screen.getAllByRole('button', { name: /[A-Z]\d\d-\d\d/ });

it('lists only what differs from the default, with the default', async () => {
  const { press } = await openAllParameters();

  await press('Changed from default', 'checkbox');

  expect(listRows()).toHaveLength(1);
  expect(listRows()[0]).toHaveTextContent(/Brake set delay.*default 0\.7 s.*0\.9 s/);
});

it('lists one group', async () => {
  const { press } = await openAllParameters();

  await press('Group: All groups');
  await press(/^Ramps/, 'radio');

  expect(listRows()).toHaveLength(3);
});
