import { createPermissionsAdapter } from './permissions';

function createFixture(platform, getStatus = () => 'granted') {
  const library = {
    requestMultiple: jest.fn(async (names) =>
      Object.fromEntries(names.map((name) => [name, getStatus(name)])),
    ),
    openSettings: jest.fn(),
  };
  const linking = { sendIntent: jest.fn() };
  return { library, linking, adapter: createPermissionsAdapter(library, linking, platform) };
}

it.each([
  [32, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  [33, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'NEARBY_WIFI_DEVICES']],
])('on Android API level %d requests %j together', async (Version, names) => {
  const { adapter, library } = createFixture({ OS: 'android', Version });
  expect(await adapter.requestWifiPermission()).toBe('granted');
  expect(library.requestMultiple.mock.calls).toEqual([
    [names.map((name) => `android.permission.${name}`)],
  ]);
});

it.each(['denied', 'blocked'])('on Android reports precise location as %s', async (status) => {
  const { adapter } = createFixture({ OS: 'android', Version: 36 }, (name) =>
    name.endsWith('FINE_LOCATION') ? status : 'granted',
  );
  expect(await adapter.requestWifiPermission()).toBe(status);
});

it('on Android opens the Wi-Fi settings', async () => {
  const { adapter, linking } = createFixture({ OS: 'android', Version: 36 });
  await adapter.openWifiSettings();
  expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.WIFI_SETTINGS');
});

it('on iOS allows joining although location is blocked', async () => {
  const { adapter } = createFixture({ OS: 'ios', Version: '18.0' }, () => 'blocked');
  expect(await adapter.requestWifiPermission()).toBe('granted');
});

it('on iOS opens the app settings instead of the Wi-Fi settings', async () => {
  const { adapter, library } = createFixture({ OS: 'ios', Version: '18.0' });
  await adapter.openWifiSettings();
  expect(library.openSettings).toHaveBeenCalledWith('application');
});
