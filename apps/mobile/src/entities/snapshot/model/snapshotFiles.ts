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

/** Null if the file is missing or damaged, as a flat battery can leave one that was just written. */
export async function readIntactSnapshot(
  snapshots: Folder,
  crypto: Cryptography,
  snapshotRef: string,
): Promise<Bytes | null> {
  const jpeg = await snapshots.read(snapshotFileName(snapshotRef));
  return jpeg && (await snapshotRefOf(crypto, jpeg)) === snapshotRef ? jpeg : null;
}
