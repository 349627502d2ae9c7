import type { ImageSize, Pixel } from "../scanCase.ts";

/** Marks are placed on a view of about 390 × 520 points, whatever the picture's own size. */
const VIEW_DIAGONAL_PT = 650;

export function pxPerPoint(image: ImageSize): number {
  return Math.hypot(image.widthPx, image.heightPx) / VIEW_DIAGONAL_PT;
}

export function isInPicture({ x, y }: Pixel, image: ImageSize): boolean {
  return x >= 0 && x <= image.widthPx && y >= 0 && y <= image.heightPx;
}

export function distancePx(a: Pixel, b: Pixel): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** How far `pixel` lies off the line through two others: positive below one drawn left to right. */
export function offLinePx(pixel: Pixel, from: Pixel, to: Pixel): number {
  const area = (to.x - from.x) * (pixel.y - from.y) - (to.y - from.y) * (pixel.x - from.x);
  return area === 0 ? 0 : area / distancePx(from, to);
}
