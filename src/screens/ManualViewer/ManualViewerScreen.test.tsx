import { act, screen } from '@testing-library/react-native';

import { getPdfViewProps, renderManuals } from '../../../test/support/renderManuals';

async function openViewer() {
  const app = await renderManuals();
  await app.downloadQuickStart();
  await app.openQuickStart();
  return app;
}

it('jumps to a typed page', async () => {
  const { press, type } = await openViewer();

  await press('Page 1 of 12');
  await type('Page number', '12');
  await press('Go');

  expect(getPdfViewProps().page).toBe(12);
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
});

it('refuses a page beyond the last, and names the range', async () => {
  const { press, type } = await openViewer();

  await press('Page 1 of 12');
  await type('Page number', '13');
  await press('Go');

  expect(screen.getByText('Enter a page from 1 to 12')).toBeOnTheScreen();
  expect(getPdfViewProps().page).toBe(1);
});

it('opens on the last page read after a restart', async () => {
  const { restartApp, openModel, openQuickStart } = await openViewer();
  await act(async () => getPdfViewProps().onPageChange(7, 12));

  await restartApp();
  await openModel();
  await openQuickStart();

  expect(screen.getByText('Page 7 of 12')).toBeOnTheScreen();
});

it('turns pages while the disk is full', async () => {
  const { press, phone } = await openViewer();
  phone.device.isDiskFull = true;

  await press('Next page');

  expect(getPdfViewProps().page).toBe(2);
});

it('says what to do when the PDF cannot be shown', async () => {
  await openViewer();

  act(() => getPdfViewProps().onError());

  expect(screen.getByText('Remove it from the phone, then download it again.')).toBeOnTheScreen();
});
