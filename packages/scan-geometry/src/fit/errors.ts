import { depthOf, project } from "../space/camera.ts";
import { cross, minus, times, type Vector } from "../space/vector.ts";
import { placeCorner, type Motion } from "./corners.ts";
import { LeastSquares, type Slope } from "./leastSquares.ts";
import type { Problem } from "./problem.ts";
import { cameraOf, type Scene, type Unknown } from "./scene.ts";

/** How far a scene is from the beliefs and the marks, as straight lines in the unknowns. */
export function errorsAt(scene: Scene, problem: Problem): LeastSquares {
  const errors = new LeastSquares(problem.unknowns.length);
  problem.beliefs.forEach(({ unknown, mean, spread }, column) => {
    errors.addError((scene[unknown] - mean) / spread, column, 1 / spread);
  });
  addMarkErrors(errors, problem, scene);
  return errors;
}

/** Adds each mark's miss, in its own standard deviations, and how every unknown changes it. */
function addMarkErrors(errors: LeastSquares, problem: Problem, scene: Scene): void {
  const camera = cameraOf(scene, problem.image);
  const { image, focalPx, position, right, down, forward } = camera;
  const shifts = shiftsOfCamera(scene, position);
  const pitchAxis = { x: -Math.sin(scene.heading), y: Math.cos(scene.heading), z: 0 };

  for (const mark of problem.marks) {
    const { point, motions } = placeCorner(mark.name, scene, problem.sheet);
    const pixel = project(camera, point);
    const sight = minus(point, position);
    const depthIn = depthOf(camera, point);
    // Turning the camera turns the scene the other way; zooming in is like bringing it nearer.
    const turns = [
      motion("heading", { x: sight.y, y: -sight.x, z: 0 }),
      motion("pitch", cross(sight, pitchAxis)),
      motion("roll", cross(sight, forward)),
      motion("logFocal", times(forward, -depthIn)),
    ];

    // A pixel follows its corner sideways, and slides to the centre as the corner recedes.
    const across = minus(right, times(forward, (pixel.x - image.widthPx / 2) / focalPx));
    const below = minus(down, times(forward, (pixel.y - image.heightPx / 2) / focalPx));
    const errorsPerIn = focalPx / depthIn / mark.errorPx;
    const slopes: Slope[] = [];
    for (const { unknown, x, y, z } of turns.concat(shifts, motions)) {
      const column = problem.unknowns.indexOf(unknown);
      if (column < 0) continue;
      slopes.push({
        column,
        x: errorsPerIn * (across.x * x + across.y * y + across.z * z),
        y: errorsPerIn * (below.x * x + below.y * y + below.z * z),
      });
    }
    errors.addMiss((pixel.x - mark.x) / mark.errorPx, (pixel.y - mark.y) / mark.errorPx, slopes);
  }
}

/** Moving the camera moves every corner the other way. */
function shiftsOfCamera(scene: Scene, position: Vector): Motion[] {
  // The camera stands cot(dip) heights away, which shrinks by this share of itself per radian.
  const nearer = 2 / Math.sin(2 * scene.dip);
  return [
    { unknown: "bearing", x: position.y, y: -position.x, z: 0 },
    { unknown: "dip", x: position.x * nearer, y: position.y * nearer, z: 0 },
    motion("logPhoneHeight", times(position, -1)),
  ];
}

function motion(unknown: Unknown, { x, y, z }: Vector): Motion {
  return { unknown, x, y, z };
}
