// These run on the UI thread. A worklet can call only worklets, and only those defined above it.
import type { ImageSize, Pixel } from "@cubeslip/scan-geometry";
import type { Grip } from "./grips";
import type { GripName } from "./marking";

/** A gloved finger takes the nearest grip within this reach. */
const REACH_PT = 32;
/** While a corner is awaited only a direct hit takes a mark, since a small box's next corner is close. */
const DIRECT_HIT_PT = 12;

/** A new mark is named when it lands, so that taps quicker than the fit still mark one corner each. */
export type Taken = GripName | "newMark";

/** What a touch can land on. */
export interface Surface {
  image: ImageSize;
  pxPerPt: number;
  grips: Grip[];
  awaitsCorner: boolean;
  takesNewMark: boolean;
}

/** One touch, in the picture's pixels. */
export interface Hold {
  taken: Taken;
  finger: Pixel;
  /** Where the thing taken is now. */
  at: Pixel;
  /** From the finger to the thing taken, so that a mark does not jump when it is picked up. */
  offset: Pixel;
  /** False for a mark that was touched and not moved. */
  changed: boolean;
}

export function keptInPicture({ x, y }: Pixel, image: ImageSize): Pixel {
  "worklet";
  return {
    x: Math.min(Math.max(x, 0), image.widthPx),
    y: Math.min(Math.max(y, 0), image.heightPx),
  };
}

function gripUnder(finger: Pixel, { grips, pxPerPt, awaitsCorner }: Surface): Grip | null {
  "worklet";
  let nearest: Grip | null = null;
  let reachPx = (awaitsCorner ? DIRECT_HIT_PT : REACH_PT) * pxPerPt;
  for (const grip of grips) {
    const awayPx = Math.hypot(grip.x - finger.x, grip.y - finger.y);
    if (awayPx > reachPx) continue;
    nearest = grip;
    reachPx = awayPx;
  }
  return nearest;
}

export function beginHold(finger: Pixel, surface: Surface): Hold | null {
  "worklet";
  const grip = gripUnder(finger, surface);
  if (!grip && !surface.takesNewMark) return null;
  // An offer goes to the finger: left where the fit put it, it would only confirm that fit.
  const isNew = !grip || grip.kind === "offer";
  const at = keptInPicture(isNew ? finger : grip, surface.image);
  const offset = { x: at.x - finger.x, y: at.y - finger.y };
  return { taken: grip?.name ?? "newMark", finger, at, offset, changed: isNew };
}

export function moveHold(hold: Hold, finger: Pixel, { image }: Surface): Hold {
  "worklet";
  if (finger.x === hold.finger.x && finger.y === hold.finger.y) return hold;
  const at = keptInPicture({ x: finger.x + hold.offset.x, y: finger.y + hold.offset.y }, image);
  return { ...hold, finger, at, changed: true };
}
