import type { Gravity, ImageSize } from "@cubeslip/scan-geometry";
import type { PhoneVector } from "./motionLog";

/** With less of gravity running down the picture, about 12° of tilt, its top could be either end. */
const LEAST_DOWNWARD_SHARE = 0.2;

/** Gravity as the live view shows it. The app is locked upright, so the view never turns. */
export function gravityInView([x, y, z]: PhoneVector): Gravity {
  return [x, -y, -z];
}

/** Gravity in a still, which turns with the phone; null when there is no telling which way. */
export function gravityInStill(down: PhoneVector, still: ImageSize): Gravity | null {
  const [viewX, viewY, forward] = gravityInView(down);
  const [x, y] = still.widthPx > still.heightPx ? [-viewY, viewX] : [viewX, viewY];
  if (Math.abs(y) < LEAST_DOWNWARD_SHARE) return null;
  return y > 0 ? [x, y, forward] : [-x, -y, forward];
}

export function isAimedTooSteeply([x, y]: PhoneVector): boolean {
  return Math.hypot(x, y) < LEAST_DOWNWARD_SHARE;
}
