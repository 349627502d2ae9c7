import { size } from "@cubeslip/design-tokens";

type Point = { x: number; y: number };

const RADIUS_PT = size.magnifier / 2;
/** From the middle of a gloved fingertip to the middle of the magnifier. */
const AWAY_PT = RADIUS_PT + size.target;

/** The magnifier's centre: above the finger or, near the top, beside it. The hand is below. */
export function magnifierPlace(finger: Point, screenWidthPt: number): Point {
  "worklet";
  const y = Math.max(finger.y - AWAY_PT, RADIUS_PT);
  const risePt = Math.max(finger.y - y, 0);
  const asidePt = Math.sqrt(Math.max(AWAY_PT * AWAY_PT - risePt * risePt, 0));
  const x = finger.x + (finger.x > screenWidthPt / 2 ? -asidePt : asidePt);
  return { x: Math.min(Math.max(x, RADIUS_PT), screenWidthPt - RADIUS_PT), y };
}
