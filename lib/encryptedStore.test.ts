import { randomBytes } from 'node:crypto';

import { createMemoryStorage } from '@/dev/app/standIns';

import { createAccountStorage } from './accountStorage';
import { createEncryptedStore, loadEncryptionKey } from './encryptedStore';

function openStore(storage, keychain) {
  return createEncryptedStore(storage, loadEncryptionKey(keychain, randomBytes), randomBytes);
}

test('a value is read back after a restart', async () => {
  const [storage, keychain] = [createMemoryStorage(), createMemoryStorage()];
  await openStore(storage, keychain).setItem('key', 'Течёт кран 💧');

  expect(await openStore(storage, keychain).getItem('key')).toBe('Течёт кран 💧');
});

test('a value that was written with another key is absent', async () => {
  const storage = createMemoryStorage();
  await openStore(storage, createMemoryStorage()).setItem('key', 'value');

  expect(await openStore(storage, createMemoryStorage()).getItem('key')).toBeNull();
});

test('a write that arrives after an account is erased is dropped', async () => {
  const valueStore = createMemoryStorage();
  const storage = createAccountStorage({ valueStore, fileStore: createMemoryStorage() }, 'user');
  await storage.erase();

  await storage.values.setItem('key', 'value');

  expect(await valueStore.getAllKeys()).toEqual([]);
});
