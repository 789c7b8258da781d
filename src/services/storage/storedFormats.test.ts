import { readFileSync } from 'node:fs';

import { startSite } from '../../../test/support/startSite';
import { activeFaultsResource } from '../queries/activeFaults';
import { createCopiedQueryOptions } from '../queries/copiedResource';
import { dutyResource } from '../queries/duty';
import { faultCatalogResource } from '../queries/faultCatalog';
import { signalsResource } from '../queries/signals';
import { usageResource } from '../queries/usage';

const readFixture = (name: string) =>
  readFileSync(`test/fixtures/storedFormats/${name}.v1.json`, 'utf8');

it('loads version 1 of the Wi-Fi credentials', async () => {
  const { phone, serial } = await startSite();
  const text = readFixture('wifiCredentials');
  phone.device.secrets.set(`wifi.${serial}`, text);

  expect(await phone.app.services.credentials.load(serial)).toEqual(JSON.parse(text).candidates);
});

it.each([activeFaultsResource, dutyResource, faultCatalogResource, signalsResource, usageResource])(
  'loads version 1 of the copy of $name',
  async (resource) => {
    const { phone, serial } = await startSite();
    const { services, queryClient } = phone.app;
    const text = readFixture(resource.name);
    await services.adapters.files.writeText(`modules/${serial}/${resource.name}.json`, text);

    const copy = await queryClient.fetchQuery(createCopiedQueryOptions(services, serial, resource));

    expect(copy).toEqual(JSON.parse(text).data);
  },
);
