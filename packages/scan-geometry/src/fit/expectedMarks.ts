import { hasLoad } from "../questions/load.ts";
import {
  DECK_MARKS,
  FLOOR_MARKS,
  SHEET_MARKS,
  TOP_MARKS,
  type MarkName,
  type Pixel,
  type ScanCase,
} from "../scanCase.ts";
import { project } from "../space/camera.ts";
import { isInPicture } from "../space/picture.ts";
import type { Vector } from "../space/vector.ts";
import { CORNERS, placeCorner } from "./corners.ts";
import type { Explanation } from "./refine.ts";
import { cameraOf } from "./scene.ts";

/** `visible` is false for a corner that is behind the unit or outside the picture. */
export type ExpectedMark = Pixel & { visible: boolean };
export type ExpectedMarks = Partial<Record<MarkName, ExpectedMark>>;

export function expectedMarks(scan: ScanCase, { scene, assumed }: Explanation): ExpectedMarks {
  const camera = cameraOf(scene, scan.image);
  const names = [
    ...FLOOR_MARKS,
    ...TOP_MARKS,
    ...(hasLoad(scan) ? DECK_MARKS : []),
    ...(scan.scale.kind === "sheet" ? SHEET_MARKS : []),
  ];
  const expected: ExpectedMarks = {};
  for (const name of names.filter((each) => !scan.marks[each])) {
    const { point } = placeCorner(name, scene, assumed.sheet);
    const pixel = project(camera, point);
    const visible = isInPicture(pixel, scan.image) && facesCamera(name, point, camera.position);
    expected[name] = { ...pixel, visible };
  }
  return expected;
}

/** A corner shows when the camera is outside any of the faces that meet there. */
function facesCamera(name: MarkName, point: Vector, camera: Vector): boolean {
  const corner = CORNERS[name];
  return (
    corner.level === "sheet" ||
    (corner.level === "top" && camera.z > point.z) ||
    (!corner.right && camera.x < point.x) ||
    (!corner.left && camera.y < point.y)
  );
}
