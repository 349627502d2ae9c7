import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";
import type { Cryptography } from "@/shared/device";

export const cryptography: Cryptography = {
  randomUuid: randomUUID,
  // `getRandomBytes` may fall back to Math.random in development.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
