import { screen } from '@testing-library/react-native';

import { createSet, listWrittenCodes } from '../../../test/support/parameterSets';
import { renderApp } from '../../../test/support/renderApp';

/** As another phone leaves the crane when its write is interrupted. */
async function openIncompleteWrite({ role = 'technician', speedHz = 35, hasBackup = true } = {}) {
  const app = await renderApp({ role });
  const { crane } = app;
  const backup = createSet(crane, {}, { name: 'Before Hoist A', kind: 'backup' });
  if (hasBackup) crane.saveSet(backup);
  crane.setParameter('B01-02', speedHz);
  crane.updateSettings({
    incompleteWrite: { setName: 'Hoist A', backupSetId: backup.id, startedAt: backup.createdAt },
  });
  await app.advanceTime(5500);
  await app.press(/A parameter write has not finished. Do not operate the hoist./);
  return app;
}

describe('an unfinished write', () => {
  it('is cleared by restoring the backup', async () => {
    const { crane, press } = await openIncompleteWrite();

    await press('Restore the backup…');
    await press('Write 1 change');
    await press('Back up and write');
    await press('Done');

    expect(crane.getParameterValue('B01-02')).toBe(30);
    expect(screen.getByText('No unfinished write')).toBeOnTheScreen();
  });

  it('is cleared by restoring a backup that changes nothing', async () => {
    const { crane, press } = await openIncompleteWrite({ speedHz: 30 });

    await press('Restore the backup…');
    await press('Finish the write');
    await press('Back up and write');

    expect(crane.getStatus().incompleteWrite).toBeNull();
  });

  it('is cleared by accepting the differences, without a parameter write', async () => {
    const { crane, press } = await openIncompleteWrite();
    expect(screen.getByLabelText('From 30.00 Hz to 35.00 Hz')).toBeOnTheScreen();

    await press(/Accept the current values/);
    await press('Accept and clear warning');

    expect(crane.getStatus().incompleteWrite).toBeNull();
    expect(listWrittenCodes(crane)).toEqual([]);
  });

  it('cannot be cleared by an operator', async () => {
    await openIncompleteWrite({ role: 'operator' });

    expect(screen.getByRole('button', { name: 'Restore the backup…' })).toBeDisabled();
    expect(screen.queryByText('Accept the current values')).toBeNull();
  });

  it('offers no Unlock without a connection', async () => {
    const { phone, advanceTime } = await openIncompleteWrite({ role: 'operator' });
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();

    phone.link.setTrafficDropped(true);
    await advanceTime(3500);

    expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();
  });

  it('offers another set when the backup is missing', async () => {
    await openIncompleteWrite({ hasBackup: false });

    expect(screen.getByText(/The backup is no longer on the module/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Write a set/ })).toBeEnabled();
  });
});
