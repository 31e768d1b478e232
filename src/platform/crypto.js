import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export default {
  createUuid: () => randomUUID(),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
