import type { Refusal } from "../reading.ts";
import type { MarkName, Marks, Scale, ScanCase } from "../scanCase.ts";
import type { Vector } from "../space/vector.ts";
import type { BoxView } from "./lookAtBox.ts";

/** The scan of a view whose marks, gravity and focal length have no error. */
export function exactScan({ image, focalPx, gravity, marks }: BoxView, scale: Scale): ScanCase {
  const handlingUnit = scale.kind === "pallet" ? "pallet" : "carton";
  return { handlingUnit, image, focalPx, gravity, marks, scale };
}

/** Adds or moves marks. One given as undefined is taken away. */
export function withMarks(scan: ScanCase, marks: Marks): ScanCase {
  return { ...scan, marks: { ...scan.marks, ...marks } };
}

export function withoutMarks(scan: ScanCase, ...names: MarkName[]): ScanCase {
  return withMarks(scan, Object.fromEntries(names.map((name) => [name, undefined])));
}

export function markAt(view: BoxView, point: Vector): [number, number] {
  const { x, y } = view.project(point);
  return [x, y];
}

/** Throws the refusal, so that a test fails with its reason. */
export function answered<Result extends object>(result: Result | Refusal): Result {
  if ("refused" in result) throw new Error(result.refused);
  return result;
}
