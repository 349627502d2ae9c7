import { FLOOR_MARKS, TOP_MARKS, type ScanCase } from "../scanCase.ts";
import {
  DEGREE,
  placeCamera,
  project,
  rayThrough,
  tiltOf,
  type Attitude,
} from "../space/camera.ts";
import { distancePx } from "../space/picture.ts";
import { cross, type Vector } from "../space/vector.ts";
import { sum } from "../statistics.ts";
import type { Assumptions } from "./assumptions.ts";
import { CORNERS, placeCorner, placedMarks } from "./corners.ts";
import { LeastSquares } from "./leastSquares.ts";
import { cameraOf, type Scene } from "./scene.ts";
import { toScale } from "./toScale.ts";

/** Close enough together for `refine` to finish from the nearest. */
const HEADINGS_DEG = [-5, 15, 35, 55, 75, 95];
const PITCHES_WITHOUT_GRAVITY_DEG = [0, 15, 30, 45, 60];
/** In phone heights. A faint pull makes a side that the marks leave open come out as this. */
const USUAL_SIDE = 0.7;
const FAINT_PULL = 0.01;
/** A poor attitude can give a negative side, which has no logarithm. */
const SHORTEST_SIDE = 0.02;
/** How far back from the near floor corner the camera stands, and the box's three sides. */
const COLUMNS = { backX: 0, backY: 1, right: 2, left: 3, height: 4 };

/** A rough scene to refine: the best of a few attitudes, each with the true box that suits it. */
export function firstGuess(scan: ScanCase, assumed: Assumptions): Scene {
  const tilts = scan.gravity
    ? [tiltOf(scan.gravity)]
    : PITCHES_WITHOUT_GRAVITY_DEG.map((pitch) => ({ pitch: pitch * DEGREE, roll: 0 }));
  const { scene } = tilts
    .flatMap((tilt) => HEADINGS_DEG.map((heading) => ({ heading: heading * DEGREE, ...tilt })))
    .map((attitude) => boxSeenFrom(attitude, scan, assumed))
    .map((scene) => ({ scene, missPx: totalMissPx(scene, scan, assumed) }))
    .reduce((best, guess) => (guess.missPx < best.missPx ? guess : best));
  return toScale(scene, scan, assumed.sheet);
}

/**
 * With the attitude fixed and the phone one unit high, the rest is linear: each corner, less the
 * camera's position, must be square to both directions across its mark's line of sight.
 */
function boxSeenFrom(attitude: Attitude, scan: ScanCase, { beliefs }: Assumptions): Scene {
  const logFocal = beliefs.logFocal?.mean ?? 0;
  const camera = placeCamera(scan.image, Math.exp(logFocal), { x: 0, y: 0, z: 1 }, attitude);
  const errors = new LeastSquares(Object.keys(COLUMNS).length);
  for (const column of Object.values(COLUMNS)) {
    errors.addError(-FAINT_PULL * USUAL_SIDE, column, FAINT_PULL);
  }
  for (const mark of placedMarks(scan.marks)) {
    const corner = CORNERS[mark.name];
    if (corner.level === "sheet" || corner.level === "deck") continue;
    const ray = rayThrough(camera, mark);
    const first = cross(ray, camera.right);
    const second = cross(ray, camera.down);
    const along = (axis: keyof Vector, column: number) => ({
      column,
      x: first[axis],
      y: second[axis],
    });
    const slopes = [along("x", COLUMNS.backX), along("y", COLUMNS.backY)];
    if (corner.right) slopes.push(along("x", COLUMNS.right));
    if (corner.left) slopes.push(along("y", COLUMNS.left));
    if (corner.level === "top") slopes.push(along("z", COLUMNS.height));
    errors.addMiss(-first.z, -second.z, slopes);
  }
  const [backX = 0, backY = 0, right = 0, left = 0, height = 0] = errors.solve()?.step ?? [];
  const logSide = (side: number) => Math.log(Math.max(SHORTEST_SIDE, side));
  return {
    heading: attitude.heading,
    pitch: attitude.pitch,
    roll: attitude.roll,
    logFocal,
    bearing: Math.atan2(backY, backX),
    dip: Math.atan2(1, Math.hypot(backX, backY)),
    sheetX: 0,
    sheetY: 0,
    sheetTurn: 0,
    logDeck: beliefs.logDeck?.mean ?? 0,
    logPhoneHeight: 0,
    pastNearLeft: 0,
    pastNearRight: 0,
    pastFarLeft: 0,
    pastFarRight: 0,
    leanX: 0,
    leanY: 0,
    logLeft: logSide(left),
    logRight: logSide(right),
    logHeight: logSide(height),
  };
}

function totalMissPx(scene: Scene, scan: ScanCase, { sheet }: Assumptions): number {
  const camera = cameraOf(scene, scan.image);
  return sum(
    placedMarks(scan.marks, [...FLOOR_MARKS, ...TOP_MARKS]).map((mark) =>
      distancePx(mark, project(camera, placeCorner(mark.name, scene, sheet).point)),
    ),
  );
}
