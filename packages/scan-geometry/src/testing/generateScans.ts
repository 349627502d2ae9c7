import { placedMarks } from "../fit/corners.ts";
import { USUAL_PHONE_HEIGHT_IN } from "../learnPhoneHeight.ts";
import type { BySide } from "../reading.ts";
import { DECK_MARKS, type Gravity, type MarkName, type Scale, type ScanCase } from "../scanCase.ts";
import { DEGREE } from "../space/camera.ts";
import { isInPicture } from "../space/picture.ts";
import { diceFor, type Dice } from "./dice.ts";
import { drawMarks, drawSheet, withStrayMark } from "./drawMarks.ts";
import { drawBox, drawPallet, PALLET_SIZES_IN, type Unit } from "./drawUnit.ts";
import type { Recipe } from "./groups.ts";
import { lookAtBox, type BoxView } from "./lookAtBox.ts";

/** Standard deviations per axis. They are guesses: none was measured on a phone. */
const TIDY = { markPt: [0.9, 1.6], gravityDeg: 0.7, leanDeg: 0.5, softnessIn: 0.25 } as const;
const ROUGH = { markPt: [2.2, 3.8], gravityDeg: 2, leanDeg: 1, softnessIn: 0.6 } as const;

const TALL = { widthPx: 1200, heightPx: 1600 };
const IMAGES = [
  TALL,
  TALL,
  { widthPx: 3024, heightPx: 4032 },
  { widthPx: 1600, heightPx: 1200 },
] as const;
const SHEETS = [
  { lengthIn: 11, widthIn: 8.5 },
  { lengthIn: 11.693, widthIn: 8.268 },
] as const;

export type SimulatedScan = { scan: ScanCase; trueSizesIn: BySide; densityPcf: number };

/** The same seed gives the same scans. One with a mark outside its picture is drawn again. */
export function generateScans(recipe: Recipe, count: number, seed: number): SimulatedScan[] {
  const dice = diceFor(seed);
  const scans: SimulatedScan[] = [];
  while (scans.length < count) {
    const drawn = drawScan(dice, recipe);
    const { marks, image } = drawn.scan;
    if (placedMarks(marks).every((mark) => isInPicture(mark, image))) scans.push(drawn);
  }
  return scans;
}

function drawScan(dice: Dice, recipe: Recipe): SimulatedScan {
  const [handlingUnit, scaleKind] = dice.oneOf(recipe.jobs);
  const care = dice.happens(recipe.roughChance) ? ROUGH : TIDY;
  const palletIn = dice.oneOf(PALLET_SIZES_IN);
  const isPallet = handlingUnit === "pallet";
  const unit = isPallet
    ? drawPallet(dice, recipe, palletIn, care.leanDeg)
    : drawBox(dice, recipe.sidesIn[handlingUnit]);
  const view = drawView(dice, recipe, unit);
  const scale = drawScale(dice, recipe, scaleKind, { unit, view, palletIn });

  const corners = { ...unit.corners, ...(scale.kind === "sheet" && drawSheet(dice, unit, scale)) };
  const skipped: MarkName[] = [
    ...dice.oneOf(recipe.skipped),
    ...(recipe.deckMarks ? [] : DECK_MARKS),
  ];
  if (!view.marks.topFar) skipped.push("topFar");
  const marks = drawMarks(dice, view, corners, skipped, {
    markPt: dice.between(care.markPt[0], care.markPt[1]),
    softnessIn: isPallet ? care.softnessIn : 0,
  });
  return {
    scan: {
      handlingUnit,
      image: view.image,
      focalPx: reportedFocalPx(dice, view.focalPx),
      gravity: recipe.hasGravity ? sensedGravity(dice, view.gravity, care.gravityDeg) : null,
      marks: recipe.mistake === "stray mark" ? withStrayMark(dice, view, marks) : marks,
      scale,
    },
    trueSizesIn: unit.sizesIn,
    densityPcf: Math.exp(dice.between(Math.log(2), Math.log(35))),
  };
}

function drawView(dice: Dice, recipe: Recipe, unit: Unit): BoxView {
  const turnDeg = dice.between(...recipe.turnDeg);
  return lookAtBox(unit.edges, {
    image: dice.oneOf(IMAGES),
    lensMm: dice.between(...dice.oneOf(recipe.lensMm)),
    phoneHeightIn: dice.between(...recipe.phoneHeightIn),
    bearingDeg: dice.oneOf([turnDeg, 90 - turnDeg]),
    rollDeg: dice.normal(3),
    aimOffDeg: dice.normal(2),
    fill: dice.between(...recipe.fill),
  });
}

type Truth = { unit: Unit; view: BoxView; palletIn: readonly [number, number] };

function drawScale(
  dice: Dice,
  recipe: Recipe,
  kind: Scale["kind"],
  { unit, view, palletIn }: Truth,
): Scale {
  switch (kind) {
    case "pallet": {
      let [lengthIn, widthIn] = palletIn;
      while (recipe.mistake === "wrong pallet" && widthIn === palletIn[1]) {
        [lengthIn, widthIn] = dice.oneOf(PALLET_SIZES_IN);
      }
      return { kind, lengthIn, widthIn };
    }
    case "sheet":
      return { kind, ...dice.oneOf(SHEETS) };
    case "edge": {
      const edge = dice.oneOf(["left", "right", "height"] as const);
      return { kind, edge, lengthIn: unit.edges[`${edge}In`] + dice.normal(0.15) };
    }
    case "phoneHeight": {
      const { learnt } = recipe;
      return {
        kind,
        learnt,
        heightIn: learnt ? view.position.z + dice.normal(1.5) : USUAL_PHONE_HEIGHT_IN,
      };
    }
  }
}

/** Missing four times in ten; of the rest, one in ten is 10 to 20% off. */
function reportedFocalPx(dice: Dice, focalPx: number): number | null {
  if (dice.happens(0.4)) return null;
  const error = dice.happens(0.1)
    ? dice.oneOf([1, -1]) * dice.between(0.1, 0.2)
    : dice.normal(0.02);
  return focalPx * (1 + error);
}

function sensedGravity(dice: Dice, [x, y, z]: Gravity, errorDeg: number): Gravity {
  const error = () => dice.normal(errorDeg * DEGREE);
  return [x + error(), y + error(), z + error()];
}
