// The native half of expo-crypto.
import { createHash, randomFillSync } from 'node:crypto';

export default {
  digest: (algorithm, output, data) =>
    output.set(createHash(algorithm).update(data).digest()),
  getRandomValues: randomFillSync,
};
