/** Keeps photos as data URIs under `document/` in `storage`. `encodeJpeg(svg, options)` returns such a URI. */
export function createFakePhotoFiles(storage, { encodeJpeg, fetch }) {
  let availableBytes = Infinity;
  const listKeys = (prefix) => [...storage.keys()].filter((key) => key.startsWith(prefix));
  const deleteKeys = (prefix) => listKeys(prefix).forEach((key) => storage.delete(key));

  return {
    async saveJpeg(sourceUri, path, options) {
      if (!storage.has(sourceUri)) throw new Error(`sourceUri ${sourceUri} does not exist`);
      storage.set(`document/${path}`, await encodeJpeg(storage.get(sourceUri), options));
    },
    async saveBytes(path, bytes) {
      const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
      storage.set(`document/${path}`, `data:image/jpeg;base64,${btoa(binaryText)}`);
    },
    getAvailableBytes: () => availableBytes,
    hasFile: (path) => storage.has(`document/${path}`),
    getUri: (path) => storage.get(`document/${path}`) ?? `file:///documents/${path}`,
    async getUploadPart(path) {
      const dataUri = storage.get(`document/${path}`);
      return dataUri ? (await fetch(dataUri)).blob() : null;
    },
    listFiles: async (directoryPath) =>
      listKeys(`document/${directoryPath}/`).map((key) => key.replace('document/', '')),
    deleteFile: async (path) => deleteKeys(`document/${path}`),
    deleteDirectory: async (directoryPath) => deleteKeys(`document/${directoryPath}/`),
    deleteCapture: async (uri) => deleteKeys(uri),

    setAvailableBytes(value) {
      availableBytes = value;
    },
    clearCacheDirectory: () => deleteKeys('cache/'),
  };
}
