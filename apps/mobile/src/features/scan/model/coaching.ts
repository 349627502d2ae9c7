import { gravityInView, isAimedTooSteeply } from "./cameraAxes";
import type { Attitude } from "./motionLog";

const SECONDS_PER_TIP = 3;
/** Faster than this is a swing, not aiming. */
const SWINGING_DEG_PER_S = 20;
/** Aimed about 10° above level, the floor at a load's foot has left the picture. */
const HIGHEST_AIM = -0.17;

/** The one line over the live view: what is wrong with the phone's aim, or else each tip in turn. */
export function coachingLine(attitude: Attitude | null, isSecondPicture: boolean): string {
  const whereToStand = isSecondPicture ? "Walk to the next corner" : "Stand off a corner";
  if (!attitude) return whereToStand;

  const [, , downwardAim] = gravityInView(attitude.down);
  if (downwardAim < HIGHEST_AIM) return "Aim lower, to show the floor";
  if (isAimedTooSteeply(attitude.down)) return "Step back, to show the sides";
  if (attitude.turnDegPerS > SWINGING_DEG_PER_S) return "Hold still";

  const tips = [whereToStand, "Fill the picture with the load", "Hold still"];
  return tips[Math.floor(attitude.elapsedS / SECONDS_PER_TIP) % tips.length] ?? whereToStand;
}
