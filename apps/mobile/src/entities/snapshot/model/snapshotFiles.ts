import { base16 } from "rfc4648";
import type { Bytes, Cryptography, Folder } from "@/shared/device";

/** A snapshot is named by its JPEG's SHA-256, so a new picture never passes for an old one. */
export async function snapshotRefOf(crypto: Cryptography, jpeg: Bytes): Promise<string> {
  return base16.stringify(await crypto.sha256(jpeg)).toLowerCase();
}

export function snapshotFileName(snapshotRef: string): string {
  return `${snapshotRef}.jpg`;
}

/** Keeps a JPEG on the phone and resolves to the `snapshotRef` that a measurement names it by. */
export async function keepSnapshot(
  snapshots: Folder,
  crypto: Cryptography,
  jpeg: Bytes,
): Promise<string> {
  const snapshotRef = await snapshotRefOf(crypto, jpeg);
  await snapshots.write(snapshotFileName(snapshotRef), jpeg);
  return snapshotRef;
}
