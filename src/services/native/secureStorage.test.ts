import { createSecureStorage } from './secureStorage';

it('stores an item in a keychain class that stays on this phone', async () => {
  const library = { setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 };
  await createSecureStorage(library).setItem('wifi.1042', 'correct horse');
  expect(library.setItemAsync).toHaveBeenCalledWith('wifi.1042', 'correct horse', {
    keychainAccessible: 6,
  });
});
