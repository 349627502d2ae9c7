import { MARK_NAMES, type MarkName, type Marks, type Pixel } from "../scanCase.ts";
import type { Vector } from "../space/vector.ts";
import type { Scene, Unknown } from "./scene.ts";

/** A mark's name joins a level to one of the three upright edges in view. */
export const LEVELS = ["floor", "deck", "top"] as const;
export const UPRIGHTS = ["Left", "Near", "Right"] as const;

/** `left` and `right` say whether the corner lies at the far end of that edge. */
type UnitCorner = { level: (typeof LEVELS)[number]; left: boolean; right: boolean };
/** `along` and `across` are shares of the sheet's first and second side, from its centre. */
type SheetCorner = { level: "sheet"; along: number; across: number };

export const CORNERS: Record<MarkName, UnitCorner | SheetCorner> = {
  floorLeft: { level: "floor", left: true, right: false },
  floorNear: { level: "floor", left: false, right: false },
  floorRight: { level: "floor", left: false, right: true },
  deckLeft: { level: "deck", left: true, right: false },
  deckNear: { level: "deck", left: false, right: false },
  deckRight: { level: "deck", left: false, right: true },
  topLeft: { level: "top", left: true, right: false },
  topNear: { level: "top", left: false, right: false },
  topRight: { level: "top", left: false, right: true },
  topFar: { level: "top", left: true, right: true },
  sheet1: { level: "sheet", along: -0.5, across: -0.5 },
  sheet2: { level: "sheet", along: 0.5, across: -0.5 },
  sheet3: { level: "sheet", along: 0.5, across: 0.5 },
  sheet4: { level: "sheet", along: -0.5, across: 0.5 },
};

export type PlacedMark = Pixel & { name: MarkName };

export function placedMarks(marks: Marks, among: readonly MarkName[] = MARK_NAMES): PlacedMark[] {
  return among.flatMap((name) => {
    const mark = marks[name];
    return mark ? [{ name, x: mark[0], y: mark[1] }] : [];
  });
}

/** The sheet's sides in the order marked. The second is negative when marked clockwise. */
export type SheetSides = { firstIn: number; secondIn: number };

/** How a point moves as one unknown grows. */
export type Motion = Vector & { unknown: Unknown };

/** Where a corner is in a scene, and every way in which it can move. */
type Placement = { point: Vector; motions: Motion[] };

export function placeCorner(name: MarkName, scene: Scene, sheet: SheetSides): Placement {
  const corner = CORNERS[name];
  if (corner.level === "sheet") return onSheet(corner, scene, sheet);
  return corner.level === "floor" ? onFloor(corner, scene) : onLoad(corner, scene);
}

function onFloor({ left, right }: UnitCorner, scene: Scene): Placement {
  const x = right ? Math.exp(scene.logRight) : 0;
  const y = left ? Math.exp(scene.logLeft) : 0;
  const motions: Motion[] = [];
  if (left) motions.push({ unknown: "logLeft", x: 0, y, z: 0 });
  if (right) motions.push({ unknown: "logRight", x, y: 0, z: 0 });
  return { point: { x, y, z: 0 }, motions };
}

function onLoad(corner: UnitCorner, scene: Scene): Placement {
  const { point: below, motions } = onFloor(corner, scene);
  const outX: Motion = corner.right
    ? { unknown: "pastFarRight", x: 1, y: 0, z: 0 }
    : { unknown: "pastNearLeft", x: -1, y: 0, z: 0 };
  const outY: Motion = corner.left
    ? { unknown: "pastFarLeft", x: 0, y: 1, z: 0 }
    : { unknown: "pastNearRight", x: 0, y: -1, z: 0 };
  const x = below.x + outX.x * scene[outX.unknown];
  const y = below.y + outY.y * scene[outY.unknown];
  motions.push(outX, outY);

  if (corner.level === "deck") {
    const z = Math.exp(scene.logDeck);
    motions.push({ unknown: "logDeck", x: 0, y: 0, z });
    return { point: { x, y, z }, motions };
  }
  const z = Math.exp(scene.logHeight);
  motions.push(
    { unknown: "logHeight", x: scene.leanX * z, y: scene.leanY * z, z },
    { unknown: "leanX", x: z, y: 0, z: 0 },
    { unknown: "leanY", x: 0, y: z, z: 0 },
  );
  return { point: { x: x + scene.leanX * z, y: y + scene.leanY * z, z }, motions };
}

function onSheet(corner: SheetCorner, scene: Scene, sides: SheetSides): Placement {
  const unitIn = Math.exp(scene.logPhoneHeight);
  const centreX = scene.sheetX * unitIn;
  const centreY = scene.sheetY * unitIn;
  const alongIn = corner.along * sides.firstIn;
  const acrossIn = corner.across * sides.secondIn;
  const armX = alongIn * Math.cos(scene.sheetTurn) - acrossIn * Math.sin(scene.sheetTurn);
  const armY = alongIn * Math.sin(scene.sheetTurn) + acrossIn * Math.cos(scene.sheetTurn);
  return {
    point: { x: centreX + armX, y: centreY + armY, z: 0 },
    motions: [
      { unknown: "sheetX", x: unitIn, y: 0, z: 0 },
      { unknown: "sheetY", x: 0, y: unitIn, z: 0 },
      { unknown: "sheetTurn", x: -armY, y: armX, z: 0 },
      { unknown: "logPhoneHeight", x: centreX, y: centreY, z: 0 },
    ],
  };
}
