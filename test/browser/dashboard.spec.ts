import { test } from './support/fixtures';
import { holdRequests } from './support/holdRequests';

test('the Dashboard shows slow and then invalid responses on its cards', async ({
  page,
  openApp,
  user,
  inspect,
}) => {
  const { failRequests } = await holdRequests(page, [
    '/module/duty',
    '/module/inspections',
    '/module/log/runs',
  ]);
  await openApp({ role: 'technician' });
  await user.expectText('Not read from the crane yet');
  await inspect('dashboard-loading');

  failRequests();
  await user.expectText('Not available');
  await inspect('dashboard-read-error');
});
