import type { CameraCapturedPicture } from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageResult } from "expo-image-manipulator";
import { fitSnapshot, type JpegEncoding } from "@/shared/camera/fitSnapshot";
import type { Picture } from "@/shared/device";
import { focalLength35MmOf } from "./exif";
import { deleteIfPresent, takeBytes } from "./files";

// Sharp enough under the magnifier, and small enough to draw while a mark is dragged.
const MARKING_STILL: JpegEncoding = { longSidePx: 2048, quality: 0.9 };

/** Android reports a still's size before rotation, so only the manipulator's output is measured. */
export async function uprightPicture(still: CameraCapturedPicture): Promise<Picture> {
  const { uri, width, height } = await saveJpeg(still.uri, MARKING_STILL);
  deleteIfPresent(new File(still.uri));
  return {
    uri,
    widthPx: width,
    heightPx: height,
    focalLength35Mm: focalLength35MmOf(still.exif),
    toSnapshot: () =>
      fitSnapshot(async (encoding) => takeBytes((await saveJpeg(uri, encoding)).uri)),
    discard: () => deleteIfPresent(new File(uri)),
  };
}

/** Loading turns the picture upright, and saving drops its metadata. */
async function saveJpeg(
  sourceUri: string,
  { longSidePx, quality }: JpegEncoding,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  const whole = await context.renderAsync();
  const shrink = Math.min(1, longSidePx / Math.max(whole.width, whole.height));
  const resized = await context.resize({ width: Math.round(whole.width * shrink) }).renderAsync();
  try {
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    // A full-size bitmap is too large to leave to the garbage collector.
    for (const native of [resized, whole, context]) native.release();
  }
}
