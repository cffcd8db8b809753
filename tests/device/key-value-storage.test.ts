import { createDeviceKeyValueStorage } from '@/lib/device/key-value-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceKeyValueStorage();

test('a removed key reads as undefined, not null', async () => {
  await storage.setItem('profile', '{}');

  await storage.removeItem('profile');

  expect(await storage.getItem('profile')).toBeUndefined();
});

test('getItems gives the values in the order of the keys', async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  expect(await storage.getItems(['second', 'missing', 'first'])).toEqual(['2', undefined, '1']);
});
