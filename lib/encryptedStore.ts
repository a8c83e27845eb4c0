import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type Keychain = Pick<KeyValueStore, 'getItem' | 'setItem'>;
type RandomSource = (byteCount: number) => Uint8Array;

const KEY_NAME = 'storageKey';
const KEY_BYTE_COUNT = 32;

export async function loadEncryptionKey(
  keychain: Keychain,
  getRandomBytes: RandomSource,
): Promise<Uint8Array> {
  const storedKey = await keychain.getItem(KEY_NAME);
  if (storedKey) return toByteArray(storedKey);
  const key = getRandomBytes(KEY_BYTE_COUNT);
  await keychain.setItem(KEY_NAME, fromByteArray(key));
  return key;
}

/** Wraps `storage` so that it holds only ciphertext. */
export function createEncryptedStore(
  storage: KeyValueStore,
  key: Promise<Uint8Array>,
  getRandomBytes: RandomSource,
): KeyValueStore {
  const createCipher = managedNonce(
    xchacha20poly1305,
    (byteCount = 0) => getRandomBytes(byteCount) as Uint8Array<ArrayBuffer>,
  );
  return {
    async getItem(name) {
      const [keyBytes, ciphertext] = await Promise.all([key, storage.getItem(name)]);
      if (ciphertext === null) return null;
      try {
        return bytesToUtf8(createCipher(keyBytes).decrypt(toByteArray(ciphertext)));
      } catch {
        // The value was written with another key, for example before a restore to a new phone.
        return null;
      }
    },
    async setItem(name, value) {
      await storage.setItem(
        name,
        fromByteArray(createCipher(await key).encrypt(utf8ToBytes(value))),
      );
    },
    removeItem: (name) => storage.removeItem(name),
    getAllKeys: () => storage.getAllKeys(),
  };
}
