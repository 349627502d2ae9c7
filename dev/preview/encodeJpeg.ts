import type { Photo } from "./controls";

/** Draws any picture upright on a canvas, and gives it back as a JPEG in a data address. */
export async function encodeJpeg(
  uri: string,
  { longSidePx = 1600, quality = 0.9 } = {},
): Promise<Photo> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const shrink = Math.min(1, longSidePx / Math.max(image.width, image.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(image.width * shrink);
  canvas.height = Math.round(image.height * shrink);
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return {
    uri: canvas.toDataURL("image/jpeg", quality),
    widthPx: canvas.width,
    heightPx: canvas.height,
  };
}
