import {
  DECK_MARKS,
  FLOOR_MARKS,
  MARK_NAMES,
  TOP_MARKS,
  type MarkName,
  type Pixel,
} from "@cubeslip/scan-geometry";
import { awaitedCorner, isOneOf, marksOf, openCorners, type GripName } from "./marking";
import { pullableFaces, type Measured } from "./measureMarking";
import { keptInPicture, type Surface } from "./touch";

/** Something on the still that a finger can take, at its place in the picture's pixels. */
export interface Grip extends Pixel {
  name: GripName;
  /** An offer is where the fit expects a corner. It is no evidence until the person places it. */
  kind: "mark" | "offer" | "handle";
}

export function gripsOf(measured: Measured): Grip[] {
  const marks = marksOf(measured.marking);
  const placed = MARK_NAMES.flatMap((name): Grip[] => {
    const mark = marks[name];
    return mark ? [{ name, kind: "mark", x: mark[0], y: mark[1] }] : [];
  });
  return [...placed, ...offersOf(measured), ...handlesOf(measured)];
}

/** The corner that a touch on the bare picture marks. Once a box stands, a stray touch marks none. */
export function cornerToPlace({ marking, refused }: Measured): MarkName | undefined {
  const mayNeedMore = refused !== undefined && marking.isBox;
  return awaitedCorner(marking) ?? openCorners(marking, mayNeedMore ? TOP_MARKS : [])[0];
}

/** The corner that the diagram points at, and that Skip passes over. */
export function nextCorner(measured: Measured): MarkName | undefined {
  return cornerToPlace(measured) ?? offersOf(measured)[0]?.name;
}

/** Plain data only, since it is copied to the UI thread. */
export function surfaceOf(held: Measured, pxPerPt: number): Surface {
  const { widthPx, heightPx } = held.marking.still.picture;
  const awaited = awaitedCorner(held.marking);
  // A deck corner lies within a fingertip of the floor mark below it, which would take its touch.
  const outOfReach = isOneOf(DECK_MARKS, awaited) ? FLOOR_MARKS : [];
  return {
    image: { widthPx, heightPx },
    pxPerPt,
    grips: gripsOf(held).filter(({ name }) => !isOneOf(outOfReach, name)),
    awaitsCorner: awaited !== undefined,
    takesNewMark: cornerToPlace(held) !== undefined,
  };
}

function offersOf({ marking, fit }: Measured) {
  if (!fit) return [];
  return openCorners(marking, TOP_MARKS).flatMap((name) => {
    const expected = fit.expectedMarks[name];
    return expected?.visible
      ? [{ name, kind: "offer" as const, x: expected.x, y: expected.y }]
      : [];
  });
}

function handlesOf({ marking, enclosure }: Measured): Grip[] {
  if (!enclosure) return [];
  return pullableFaces(marking).map((name) => ({
    name,
    kind: "handle",
    ...keptInPicture(enclosure.handles[name], marking.still.picture),
  }));
}
