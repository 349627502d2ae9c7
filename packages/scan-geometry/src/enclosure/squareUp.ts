import { assume } from "../fit/assumptions.ts";
import { firstGuess } from "../fit/firstGuess.ts";
import { refine } from "../fit/refine.ts";
import { cameraOf } from "../fit/scene.ts";
import { DEFAULT_PHONE_HEIGHT } from "../learnPhoneHeight.ts";
import { questionsAbout, usualAnswers } from "../questions/index.ts";
import type { ScanCase } from "../scanCase.ts";
import { project } from "../space/camera.ts";

/**
 * Moves the near floor mark until the three make a right angle on the floor. A drum has no
 * corners, so its marks are guesses, and the fit would blame their skew on the lens or gravity.
 */
export function squareUp(scan: ScanCase): ScanCase {
  const { floorLeft, floorNear, floorRight } = scan.marks;
  // Angles are the same at any scale.
  const floor = {
    ...scan,
    marks: { floorLeft, floorNear, floorRight },
    scale: DEFAULT_PHONE_HEIGHT,
  };
  const assumed = assume([
    ...usualAnswers(questionsAbout(floor)),
    { chance: 1, strayMark: "floorNear" },
  ]);
  const squared = refine(floor, assumed, firstGuess(floor, assumed));
  if (!squared) return scan;
  const { x, y } = project(cameraOf(squared.scene, scan.image), { x: 0, y: 0, z: 0 });
  return { ...scan, marks: { ...scan.marks, floorNear: [x, y] } };
}
