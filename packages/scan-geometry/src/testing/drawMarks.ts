import { placedMarks } from "../fit/corners.ts";
import { MARK_NAMES, type MarkName, type Marks, type SheetScale } from "../scanCase.ts";
import { pxPerPoint } from "../space/picture.ts";
import type { Dice } from "./dice.ts";
import { turnedAbout, type Unit } from "./drawUnit.ts";
import type { BoxView } from "./lookAtBox.ts";

/** What a phone leaves of its lens's distortion, as a share of the way to the picture's corner. */
const DISTORTION_SPREAD = 0.01;
/** A lens is not mounted exactly over its sensor's centre. */
const OFF_CENTRE_SPREAD_PT = 1.5;

/** A sheet on the floor in front of either side, any way round, marked in either direction. */
export function drawSheet(dice: Dice, { edges }: Unit, sheet: SheetScale): Unit["corners"] {
  const outIn = -dice.between(8, 14);
  const along = dice.between(-0.1, 0.5);
  const centre = dice.happens(0.5)
    ? { x: outIn, y: along * edges.leftIn, z: 0 }
    : { x: along * edges.rightIn, y: outIn, z: 0 };
  const turn = dice.between(0, 2 * Math.PI);
  const [firstIn, secondIn] = dice.happens(0.5)
    ? [sheet.lengthIn, sheet.widthIn]
    : [sheet.widthIn, sheet.lengthIn];
  const direction = dice.oneOf([1, -1]);
  const corner = (x: number, y: number) =>
    turnedAbout(centre, x * firstIn, y * secondIn * direction, turn);
  return {
    sheet1: corner(-0.5, -0.5),
    sheet2: corner(0.5, -0.5),
    sheet3: corner(0.5, 0.5),
    sheet4: corner(-0.5, 0.5),
  };
}

/** Marks the corners through an imperfect lens, with an imperfect finger. */
export function drawMarks(
  dice: Dice,
  view: BoxView,
  corners: Unit["corners"],
  skipped: readonly MarkName[],
  errors: { markPt: number; softnessIn: number },
): Marks {
  const { widthPx, heightPx } = view.image;
  const pointPx = pxPerPoint(view.image);
  const bulge = dice.normal(DISTORTION_SPREAD) / ((widthPx ** 2 + heightPx ** 2) / 4);
  const centreX = widthPx / 2 + dice.normal(OFF_CENTRE_SPREAD_PT * pointPx);
  const centreY = heightPx / 2 + dice.normal(OFF_CENTRE_SPREAD_PT * pointPx);
  const finger = () => dice.normal(errors.markPt * pointPx);

  const marks: Marks = {};
  for (const name of MARK_NAMES) {
    const corner = corners[name];
    if (!corner || skipped.includes(name)) continue;
    const dent = () => (/^(top|deck)/.test(name) ? dice.normal(errors.softnessIn) : 0);
    const pixel = view.project({
      x: corner.x + dent(),
      y: corner.y + dent(),
      z: corner.z + dent(),
    });
    const x = pixel.x - widthPx / 2;
    const y = pixel.y - heightPx / 2;
    const stretch = 1 + bulge * (x * x + y * y);
    marks[name] = [centreX + x * stretch + finger(), centreY + y * stretch + finger()];
  }
  return marks;
}

/** Moves one mark 20 to 70 points in any direction. */
export function withStrayMark(dice: Dice, view: BoxView, marks: Marks): Marks {
  const [first, ...others] = placedMarks(marks);
  if (!first) return marks;
  const { name, x, y } = dice.oneOf([first, ...others]);
  const awayPx = dice.between(20, 70) * pxPerPoint(view.image);
  const direction = dice.between(0, 2 * Math.PI);
  return { ...marks, [name]: [x + awayPx * Math.cos(direction), y + awayPx * Math.sin(direction)] };
}
