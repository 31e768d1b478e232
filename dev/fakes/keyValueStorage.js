const MAX_SECURE_VALUE_BYTES = 2048;

export function createFakePreferenceStorage(storage, prefix = 'preference') {
  return {
    getItem: async (key) => storage.get(`${prefix}/${key}`) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new Error(`value must be a string, received ${typeof value}`);
      storage.set(`${prefix}/${key}`, value);
    },
    async removeItem(key) {
      storage.delete(`${prefix}/${key}`);
    },
  };
}

export function createFakeSecureStorage(storage) {
  const secureStorage = createFakePreferenceStorage(storage, 'secure');
  return {
    ...secureStorage,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key ${key} has characters that SecureStore rejects`);
      if (value.length > MAX_SECURE_VALUE_BYTES) throw new Error(`value exceeds ${MAX_SECURE_VALUE_BYTES} bytes`);
      await secureStorage.setItem(key, value);
    },
  };
}
