import preferencesFixture from '../../test/fixtures/storedFormats/preferences.v1.json';
import savedModuleFixture from '../../test/fixtures/storedFormats/savedModules.v1.json';
import { startSite } from '../../test/support/startSite';
import { selectUnitSystem } from './preferences';
import { selectSavedModules } from './savedModules';

async function loadRecord(key: string, fixture: object) {
  const { phone } = await startSite();
  phone.device.records.set(key, JSON.stringify(fixture));
  await phone.restartApp();
  return phone.app.store.getState();
}

it('loads version 1 of a saved module', async () => {
  const state = await loadRecord('savedModules/5A17-20931', savedModuleFixture);

  expect(selectSavedModules(state)).toEqual([savedModuleFixture.data]);
});

it('loads version 1 of the preferences', async () => {
  const state = await loadRecord('preferences/app', preferencesFixture);

  expect(selectUnitSystem(state)).toBe('imperial');
});
