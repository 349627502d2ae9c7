/** Bytes that start as a JPEG does. Each name gives a different picture. */
export function someJpeg(name = "pallet") {
  return Uint8Array.from([0xff, 0xd8, 0xff, ...Buffer.from(name)]);
}
