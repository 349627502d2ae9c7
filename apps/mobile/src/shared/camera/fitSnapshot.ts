import type { Bytes } from "@/shared/device";

const MAX_SNAPSHOT_BYTES = 300_000;

/** Tried in order. A busy, noisy picture ends up smaller rather than blockier. */
const ENCODINGS = [
  { longSidePx: 1280, quality: 0.7 },
  { longSidePx: 1280, quality: 0.5 },
  { longSidePx: 960, quality: 0.5 },
  { longSidePx: 640, quality: 0.4 },
];

export type JpegEncoding = (typeof ENCODINGS)[number];

/** The best JPEG that stays within the snapshot limit, since encoders take no target size. */
export async function fitSnapshot(
  encode: (encoding: JpegEncoding) => Promise<Bytes>,
): Promise<Bytes> {
  for (const encoding of ENCODINGS) {
    const jpeg = await encode(encoding);
    if (jpeg.length <= MAX_SNAPSHOT_BYTES) return jpeg;
  }
  throw new Error("The picture does not compress to 300 KB.");
}
