import { focalPxOf, type Gravity } from "@cubeslip/scan-geometry";
import type { Picture, Shutter } from "@/shared/device";
import { gravityInStill } from "./cameraAxes";
import type { MotionLog } from "./motionLog";

/** Main cameras lie in this range. Phones have been known to claim 177 mm for one. */
const BELIEVABLE_LENS_MM = { shortest: 20, longest: 35 };

/** A picture, with what the phone knew when it was taken. */
export interface Still {
  picture: Picture;
  gravity: Gravity | null;
  focalPx: number | null;
}

export type RetakeReason = "failed" | "moved" | "tooSteep";

/** Takes a picture with the gravity of this moment, or says why it must be taken again. */
export async function takeStill(
  shutter: Shutter,
  motion: MotionLog,
): Promise<Still | RetakeReason> {
  const down = motion.attitude()?.down;
  const endWatch = motion.watchForMovement();
  const picture = await shutter.takePicture(endWatch).catch(() => null);
  const moved = endWatch();
  if (!picture) return "failed";

  const gravity = down ? gravityInStill(down, picture) : null;
  if (moved || (down && !gravity)) {
    picture.discard();
    return moved ? "moved" : "tooSteep";
  }
  return { picture, gravity, focalPx: believableFocalPx(picture) };
}

function believableFocalPx(picture: Picture): number | null {
  const lensMm = picture.focalLength35Mm;
  const { shortest, longest } = BELIEVABLE_LENS_MM;
  return lensMm && lensMm >= shortest && lensMm <= longest ? focalPxOf(lensMm, picture) : null;
}
