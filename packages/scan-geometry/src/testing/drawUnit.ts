import { LEVELS, UPRIGHTS } from "../fit/corners.ts";
import type { BySide } from "../reading.ts";
import type { MarkName } from "../scanCase.ts";
import { sizesOf } from "../space/box.ts";
import { DEGREE } from "../space/camera.ts";
import type { Vector } from "../space/vector.ts";
import type { Dice } from "./dice.ts";
import type { Range, Recipe } from "./groups.ts";
import type { BoxEdges } from "./lookAtBox.ts";

export const PALLET_SIZES_IN = [
  [48, 40],
  [48, 40],
  [48, 48],
  [42, 42],
  [47.244, 31.496],
] as const;

/** A simulated handling unit: its true corners, and the true sizes of its extremes. */
export type Unit = { edges: BoxEdges; corners: Partial<Record<MarkName, Vector>>; sizesIn: BySide };

type Ring = { Left: Vector; Near: Vector; Right: Vector; Far: Vector };

export function drawBox(dice: Dice, sidesIn: Range): Unit {
  const side = () => dice.between(...sidesIn);
  const edges = { leftIn: side(), rightIn: side(), heightIn: side() };
  const floor = floorOf(edges);
  return unitOf(edges, {
    floor,
    top: mapRing(floor, (corner) => ({ ...corner, z: edges.heightIn })),
  });
}

/** A pallet built a little off its size, under a load that misses its edges, turns and leans. */
export function drawPallet(
  dice: Dice,
  recipe: Recipe,
  sizeIn: readonly [number, number],
  leanDeg: number,
): Unit {
  const [leftIn, rightIn] = dice.happens(0.5) ? sizeIn : [sizeIn[1], sizeIn[0]];
  const deckIn = dice.between(4.5, 6.5);
  const loadIn = dice.between(...recipe.loadHeightIn);
  const edges = {
    leftIn: leftIn + dice.normal(0.2),
    rightIn: rightIn + dice.normal(0.2),
    heightIn: deckIn + loadIn,
  };

  const allRoundIn = dice.between(...recipe.pastEdgeIn);
  const past = () => allRoundIn + dice.normal(recipe.pastEdgeSpreadIn);
  const square = ringOf(-past(), edges.rightIn + past(), -past(), edges.leftIn + past());
  const centre = { x: edges.rightIn / 2, y: edges.leftIn / 2, z: deckIn };
  const twist = dice.normal(recipe.twistDeg * DEGREE);
  const deck = mapRing(square, ({ x, y }) =>
    turnedAbout(centre, x - centre.x, y - centre.y, twist),
  );

  const shiftX = loadIn * dice.normal(leanDeg * DEGREE);
  const shiftY = loadIn * dice.normal(leanDeg * DEGREE);
  const top = mapRing(deck, ({ x, y }) => ({ x: x + shiftX, y: y + shiftY, z: edges.heightIn }));
  return unitOf(edges, { floor: floorOf(edges), deck, top });
}

/** The point at (`x`, `y`) from `centre`, turned about it. */
export function turnedAbout(centre: Vector, x: number, y: number, turn: number): Vector {
  return {
    x: centre.x + x * Math.cos(turn) - y * Math.sin(turn),
    y: centre.y + x * Math.sin(turn) + y * Math.cos(turn),
    z: centre.z,
  };
}

function ringOf(minX: number, maxX: number, minY: number, maxY: number): Ring {
  return {
    Left: { x: minX, y: maxY, z: 0 },
    Near: { x: minX, y: minY, z: 0 },
    Right: { x: maxX, y: minY, z: 0 },
    Far: { x: maxX, y: maxY, z: 0 },
  };
}

function floorOf({ leftIn, rightIn }: BoxEdges): Ring {
  return ringOf(0, rightIn, 0, leftIn);
}

function mapRing(ring: Ring, move: (corner: Vector) => Vector): Ring {
  return {
    Left: move(ring.Left),
    Near: move(ring.Near),
    Right: move(ring.Right),
    Far: move(ring.Far),
  };
}

function unitOf(edges: BoxEdges, rings: { floor: Ring; deck?: Ring; top: Ring }): Unit {
  const corners: Unit["corners"] = { topFar: rings.top.Far };
  for (const level of LEVELS) {
    for (const edge of UPRIGHTS) corners[`${level}${edge}`] = rings[level]?.[edge];
  }
  const all = Object.values(rings).flatMap((ring) => Object.values(ring));
  const xs = all.map(({ x }) => x);
  const ys = all.map(({ y }) => y);
  const [minX, maxX, minY, maxY] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  return { edges, corners, sizesIn: sizesOf({ minX, maxX, minY, maxY, maxZ: edges.heightIn }) };
}
