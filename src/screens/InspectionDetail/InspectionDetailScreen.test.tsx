import { screen } from '@testing-library/react-native';

import { createModuleInspection } from '../../../test/fixtures/inspections';
import { renderInspections } from '../../../test/support/inspectionScreens';
import { errorTexts } from '../../utils/errorText';

const original = createModuleInspection({ notes: 'Original notes' });

async function openDetail() {
  const app = await renderInspections({ crane: { inspections: [original] } });
  await app.press(/^Daily inspection/);
  return {
    ...app,
    async saveNotes(notes: string) {
      await app.press('Edit');
      await app.type('Notes', notes);
      await app.press('Save');
    },
  };
}

describe('the inspection detail', () => {
  it('shares the record as a PDF', async () => {
    const { phone, press } = await openDetail();

    await press('Share');

    expect(phone.device.sharedPdfs).toMatchObject([
      { html: expect.stringContaining('Original notes') },
    ]);
  });

  it('shows both edits of a conflict, and sends the chosen one', async () => {
    const { crane, press, saveNotes } = await openDetail();
    crane.saveInspection({ ...original, editId: 'other-edit', notes: 'Other notes' });
    await saveNotes('Local notes');
    expect(screen.getByText('Other notes')).toBeOnTheScreen();

    await press('Keep this phone’s version');
    await press('Keep version');

    expect(screen.getByText('Stored')).toBeOnTheScreen();
    expect(crane.getInspections()).toMatchObject([{ notes: 'Local notes' }]);
  });

  it('shows the restored record when an edit is kept against a deletion', async () => {
    const { crane, press, saveNotes } = await openDetail();
    crane.deleteInspection(original.id);
    await saveNotes('Local notes');

    await press('Keep this phone’s version');
    await press('Keep version');

    expect(screen.getByText('Stored')).toBeOnTheScreen();
    expect(crane.getInspections()).toMatchObject([{ notes: 'Local notes' }]);
  });

  it('explains a refusal, and sends the record again on request', async () => {
    const { crane, press, saveNotes } = await openDetail();
    crane.setStorageFull(true);
    await saveNotes('Local notes');
    expect(screen.getByText(errorTexts.STORAGE_FULL)).toBeOnTheScreen();

    crane.setStorageFull(false);
    await press('Send again');

    expect(screen.getByText('Stored')).toBeOnTheScreen();
  });

  it('keeps the record when the phone cannot store its deletion', async () => {
    const { crane, phone, press } = await openDetail();
    phone.device.isDiskFull = true;

    await press('Delete inspection');
    await press('Delete');

    expect(screen.getByText(errorTexts.PHONE_STORAGE_FAILED)).toBeOnTheScreen();
    expect(crane.getInspections()).toHaveLength(1);
  });

  it('says so when another phone deletes the open record', async () => {
    const { crane, advanceTime } = await openDetail();
    crane.deleteInspection(original.id);

    await advanceTime(15_000);

    expect(screen.getByText('This inspection was deleted')).toBeOnTheScreen();
  });
});
