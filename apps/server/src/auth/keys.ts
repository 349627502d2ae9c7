import { createHmac, randomBytes, subtle } from "node:crypto";
import { compactDecrypt, CompactEncrypt } from "jose";

export type Keys = Awaited<ReturnType<typeof deriveKeys>>;

/** All that is done with TOKEN_SECRET. Each use names a purpose, so no value serves for another. */
export async function deriveKeys(secret: string) {
  const digest = (...parts: string[]) =>
    createHmac("sha256", secret).update(JSON.stringify(parts)).digest();
  const sealingKey = digest("sealing key");

  return {
    accessTokenKey: await subtle.importKey(
      "raw",
      digest("access token key"),
      { name: "HMAC", hash: "SHA-256" },
      false,
      ["sign", "verify"],
    ),

    hash: (purpose: string, ...values: string[]) =>
      digest(purpose, ...values).toString("base64url"),

    seal: (text: string) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(sealingKey),

    unseal: async (sealed: string) =>
      Buffer.from((await compactDecrypt(sealed, sealingKey)).plaintext).toString(),
  };
}

export function randomSecret(): string {
  return randomBytes(32).toString("base64url");
}
