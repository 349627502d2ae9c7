import { SHEET_MARKS, type ScanCase } from "../scanCase.ts";
import { rayThrough } from "../space/camera.ts";
import { plus, times } from "../space/vector.ts";
import { placeCorner, placedMarks, type SheetSides } from "./corners.ts";
import { LeastSquares } from "./leastSquares.ts";
import { cameraOf, EDGE_UNKNOWNS, type Scene } from "./scene.ts";

/** A ray this shallow meets the floor 20 phone heights away; a flatter one is treated alike. */
const SHALLOWEST_DROP = 0.05;

/** Enlarges a scene whose phone is one unit high until it agrees with the scan's scale. */
export function toScale(scene: Scene, scan: ScanCase, sheet: SheetSides): Scene {
  const { scale } = scan;
  switch (scale.kind) {
    case "phoneHeight":
      return enlarge(scene, Math.log(scale.heightIn));
    case "edge":
      return enlarge(scene, Math.log(scale.lengthIn) - scene[EDGE_UNKNOWNS[scale.edge]]);
    case "pallet": {
      const logArea = Math.log(scale.lengthIn * scale.widthIn);
      return enlarge(scene, (logArea - scene.logLeft - scene.logRight) / 2);
    }
    case "sheet":
      return laySheet(scene, scan, sheet);
  }
}

function enlarge(scene: Scene, logFactor: number): Scene {
  return {
    ...scene,
    logPhoneHeight: scene.logPhoneHeight + logFactor,
    logLeft: scene.logLeft + logFactor,
    logRight: scene.logRight + logFactor,
    logHeight: scene.logHeight + logFactor,
  };
}

/** Finds the shift, turn and shrinking that lay the sheet where its marks meet the floor. */
function laySheet(scene: Scene, scan: ScanCase, sheet: SheetSides): Scene {
  const camera = cameraOf(scene, scan.image);
  const errors = new LeastSquares(4);
  for (const mark of placedMarks(scan.marks, SHEET_MARKS)) {
    const ray = rayThrough(camera, mark);
    const onFloor = plus(camera.position, times(ray, 1 / Math.max(SHALLOWEST_DROP, -ray.z)));
    const { x, y } = placeCorner(mark.name, scene, sheet).point;
    errors.addMiss(-onFloor.x, -onFloor.y, [
      { column: 0, x: 1, y: 0 },
      { column: 1, x: 0, y: 1 },
      { column: 2, x, y },
      { column: 3, x: -y, y: x },
    ]);
  }
  const [sheetX = 0, sheetY = 0, cos = 0, sin = 0] = errors.solve()?.step ?? [];
  const laid = { ...scene, sheetX, sheetY, sheetTurn: Math.atan2(sin, cos) };
  return enlarge(laid, -Math.log(Math.hypot(cos, sin)));
}
