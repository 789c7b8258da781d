import { screen } from '@testing-library/react-native';

import storedModels from '../../../test/fixtures/storedFormats/driveModels.v1.json';
import storedManuals from '../../../test/fixtures/storedFormats/manualList.v1.json';
import { createPublication, listManualFiles } from '../../../test/support/manuals';
import { renderManuals, waitForText } from '../../../test/support/renderManuals';
import { retryIntervalMs, slowResponseMs } from '../../services/queries/manualCatalog';

const offlineText = 'Connect to internet to download';

describe('with internet', () => {
  it('downloads every manual of the model with Download all', async () => {
    const { openModel, press, phone } = await renderManuals();
    await openModel();

    await press('Download all');
    await screen.findByRole('button', { name: /^Open Reference/ }, { timeout: 20_000 });

    expect(listManualFiles(phone.device)).toHaveLength(2);
    expect(screen.queryByText('Download all')).toBeNull();
  });

  it('shows the progress of a download, and Cancel ends it', async () => {
    const { openModel, press, catalog, phone } = await renderManuals();
    await openModel();
    catalog.setFileMode('stalled');

    await press('Download Reference');
    await waitForText('20 kB of 40 kB');
    await press('Cancel download of Reference');

    expect(screen.getAllByText('Not downloaded')).toHaveLength(2);
    expect(listManualFiles(phone.device)).toEqual([]);
  });

  it('continues a download after the user leaves the screen', async () => {
    const { openModel, press, catalog } = await renderManuals();
    await openModel();
    catalog.setFileMode('stalled');
    await press('Download Reference');

    await press('Back');
    catalog.setFileMode('normal');

    expect(await waitForText('1 manual on this phone')).toHaveLength(1);
  });

  it('says why a download failed', async () => {
    const { openModel, press, catalog } = await renderManuals();
    await openModel();
    catalog.setFileMode('corrupt');

    await press('Download Reference');
    await waitForText('Download failed');

    expect(screen.getByText('The download arrived damaged. Try again.')).toBeOnTheScreen();
  });

  it('offers a newly published version as an update', async () => {
    const { downloadQuickStart, press, catalog } = await renderManuals();
    await downloadQuickStart();
    catalog.publish(createPublication({ version: '1.1' }));
    await press('Back');
    await press(/HV4-4031/);

    await waitForText('Update available');
    await press('Update Quick start guide');
    await waitForText('On this phone');

    expect(screen.getByText('Quick start · Version 1.1')).toBeOnTheScreen();
  });

  it('removes a manual after a confirmation', async () => {
    const { downloadQuickStart, press, phone } = await renderManuals();
    await downloadQuickStart();

    await press('Remove Quick start guide');
    expect(listManualFiles(phone.device)).toHaveLength(1);
    await press('Remove');

    expect(listManualFiles(phone.device)).toEqual([]);
    expect(screen.getAllByText('Not downloaded')).toHaveLength(2);
  });

  it('says that nothing is published when the catalogue is empty', async () => {
    const { press, catalog } = await renderManuals();
    catalog.unpublishAll();

    await press('Manuals');

    expect(await waitForText('No manuals')).toHaveLength(1);
  });

  it('filters a long list of drive models', async () => {
    const { press, type, catalog } = await renderManuals();
    for (let index = 0; index < 9; index += 1) {
      catalog.publish(createPublication({ driveModel: `TV2-${index}` }));
    }
    await press('Manuals');
    await waitForText('HV4-4031');

    await type('Search by model', 'tv2-7');

    expect(screen.getAllByText(/^(TV2|HV4)-/)).toEqual([screen.getByText('TV2-7')]);
  });

  it('lists the manuals of a model whose name has URL and path characters', async () => {
    const { press, catalog } = await renderManuals();
    catalog.publish(createPublication({ driveModel: '../A&B #ü', title: 'Special guide' }));
    await press('Manuals');
    await waitForText('../A&B #ü');

    await press(/A&B/);

    expect(await waitForText('Special guide')).toHaveLength(1);
  });
});

describe('without internet', () => {
  it.each(['unreachable', 'loginPage'])(
    'lists the last catalogue when the server is %s',
    async (mode) => {
      const { downloadQuickStart, restartApp, openModel, catalog } = await renderManuals();
      await downloadQuickStart();
      catalog.setMode(mode);
      await restartApp();

      await openModel();

      expect(await waitForText(offlineText)).toHaveLength(1);
      expect(screen.getByText('On this phone')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: /^Download/ })).toBeNull();
    },
  );

  it('lists the last catalogue before a slow server answers', async () => {
    const { openModel, restartApp, advanceTime, catalog } = await renderManuals();
    await openModel();
    catalog.setMode('slow');
    await restartApp();

    await openModel();
    expect(screen.getByText('Reference')).toBeOnTheScreen();
    await advanceTime(slowResponseMs);

    expect(screen.getAllByText(offlineText)).toHaveLength(2);
  });

  it('lists version 1 copies of the catalogue', async () => {
    const { phone, openModel, catalog } = await renderManuals();
    const { files } = phone.app.services.adapters;
    catalog.setMode('unreachable');
    await files.writeText('manuals/catalog/driveModels.json', JSON.stringify(storedModels));
    await files.writeText(
      'manuals/catalog/manuals-4856342d34303331.json',
      JSON.stringify(storedManuals),
    );

    await openModel();

    expect(await waitForText(offlineText)).toHaveLength(1);
  });

  it('loads the catalogue by itself when the internet returns', async () => {
    const { press, advanceTime, catalog } = await renderManuals();
    catalog.setMode('unreachable');
    await press('Manuals');
    await waitForText(offlineText);

    catalog.setMode('normal');
    await advanceTime(retryIntervalMs);

    expect(await waitForText('HV4-4031')).toHaveLength(1);
  });

  it('sends no request while the phone is joined to a crane', async () => {
    const { phone, press, catalog } = await renderManuals();
    await phone.connect('operator');

    await press('Manuals');

    expect(screen.getByText(offlineText)).toBeOnTheScreen();
    expect(catalog.requestedUrls).toEqual([]);
  });

  it('lists the manuals of the crane’s model after Disconnect', async () => {
    const { phone, press, catalog } = await renderManuals();
    await phone.connect('operator');
    await press('Manuals');

    await press('Disconnect');
    await waitForText('Download all');

    expect([...new Set(catalog.requestedUrls)]).toEqual(['/manuals?driveModel=HV4-4031']);
  });
});
