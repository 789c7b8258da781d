import commissioningSetFixture from '../../../test/fixtures/storedFormats/commissioningSet.v1.json';
import moduleSetsFixture from '../../../test/fixtures/storedFormats/moduleSets.v1.json';
import { createSet } from '../../../test/support/parameterSets';
import { startSite } from '../../../test/support/startSite';
import { createCopiedQueryOptions } from './copiedResource';
import { commissioningSetResource, moduleSetsResource } from './parameterSets';

async function fetchResource({ phone, serial, runToCompletion }, resource) {
  const { queryClient, services } = phone.app;
  const options = createCopiedQueryOptions(services, serial, resource);
  return (await runToCompletion(() => queryClient.fetchQuery(options))).value;
}

describe('the commissioning set', () => {
  const kind = 'commissioning';

  it('is the newest one that was read from this crane', async () => {
    const site = await startSite({ role: 'operator' });
    const sets = [
      { name: 'First', kind, createdAt: '2026-01-01T00:00:00Z' },
      { name: 'Second', kind, createdAt: '2026-06-01T00:00:00Z' },
      { name: 'Copied', kind, createdAt: '2026-09-01T00:00:00Z', sourceSerial: 'other' },
      { name: 'Tuned', createdAt: '2026-12-01T00:00:00Z' },
    ].map((overrides) => createSet(site.crane, {}, overrides));
    sets.forEach(site.crane.saveSet);

    expect(await fetchResource(site, commissioningSetResource)).toEqual(sets[1]);
  });

  it('is null on a module without one', async () => {
    const site = await startSite({ role: 'operator' });

    expect(await fetchResource(site, commissioningSetResource)).toBeNull();
  });

  it('stays readable offline after a restart', async () => {
    const site = await startSite({ role: 'operator' });
    const set = createSet(site.crane, {}, { kind });
    site.crane.saveSet(set);
    await fetchResource(site, commissioningSetResource);

    await site.phone.restartApp();

    expect(await fetchResource(site, commissioningSetResource)).toEqual(set);
  });
});

it.each([
  ['the module’s list', moduleSetsResource, moduleSetsFixture],
  ['the commissioning set', commissioningSetResource, commissioningSetFixture],
])('loads version 1 of the copy of %s', async (_subject, resource, fixture) => {
  const site = await startSite();
  const { files } = site.phone.app.services.adapters;
  await files.writeText(`modules/${site.serial}/${resource.name}.json`, JSON.stringify(fixture));

  expect(await fetchResource(site, resource)).toEqual(fixture.data.value);
});
