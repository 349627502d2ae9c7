import {
  DECK_MARKS,
  FACES,
  FLOOR_MARKS,
  SHEET_MARKS,
  TOP_MARKS,
  type Face,
  type MarkName,
  type Marks,
  type Pixel,
} from "@cubeslip/scan-geometry";
import type { ScaleChoice } from "./scaleChoice";
import type { Still } from "./takeStill";

/** What a finger can move: a corner's mark, or a face of the box around an odd load. */
export type GripName = MarkName | Face;

/** All that the person has said about one still. */
export interface Marking {
  still: Still;
  choice: ScaleChoice;
  /** Oldest first, so that Undo drops the last. A skipped corner is at null. */
  steps: { name: GripName; at: Pixel | null }[];
  isBox: boolean;
  load: "unstated" | "within" | "overhangs";
}

const BOX_MARKS = [...FLOOR_MARKS, ...TOP_MARKS];
const MARKS_FOR_A_BOX = 4;

/** Only a mark at an end of the load shows how far that end overhangs: on the deck, or else on top. */
const LOAD_ENDS = [
  ["deckLeft", "topLeft"],
  ["deckRight", "topRight"],
] as const;

/** How many corners of each group a fit cannot do without. */
const FEWEST_OF: (readonly [readonly MarkName[], number])[] = [
  [FLOOR_MARKS, 1],
  [BOX_MARKS, MARKS_FOR_A_BOX],
  [SHEET_MARKS, 3],
  ...LOAD_ENDS.map((end) => [end, 1] as const),
];

export function isFace(name: GripName): name is Face {
  return isOneOf(FACES, name);
}

export function isOneOf(group: readonly GripName[], name: GripName | undefined): boolean {
  return name !== undefined && group.includes(name);
}

export function withStep(marking: Marking, name: GripName, at: Pixel | null): Marking {
  return { ...marking, steps: [...marking.steps, { name, at }] };
}

export function staysWithinPallet({ choice, load }: Marking): boolean {
  return choice.kind === "pallet" && load === "within";
}

export function hasPulledTop({ steps }: Marking): boolean {
  return steps.some(({ name }) => name === "top");
}

/** The evidence: where the person last put each corner that the scale and the load call for. */
export function marksOf(marking: Marking): Marks {
  const marks: Marks = {};
  for (const name of [...(marking.isBox ? BOX_MARKS : FLOOR_MARKS), ...extraCorners(marking)]) {
    const at = placeOf(marking, name);
    if (at) marks[name] = [at.x, at.y];
  }
  return marks;
}

/** Those of `names` that are neither marked nor skipped. */
export function openCorners(marking: Marking, names: readonly MarkName[]): MarkName[] {
  return names.filter((name) => placeOf(marking, name) === undefined);
}

/** The corner that the scan waits for: the floor's first, then a top one, then a sheet's or deck's. */
export function awaitedCorner(marking: Marking): MarkName | undefined {
  const isPlaced = (name: MarkName) => Boolean(placeOf(marking, name));
  const hasBox = BOX_MARKS.filter(isPlaced).length >= MARKS_FOR_A_BOX;
  const ofUnit = marking.isBox
    ? openCorners(marking, hasBox ? [] : BOX_MARKS)
    : FLOOR_MARKS.filter((name) => !isPlaced(name));
  return [...ofUnit, ...openCorners(marking, extraCorners(marking))][0];
}

/** Whether enough corners would be left without this one. */
export function canSkip(marking: Marking, corner: MarkName): boolean {
  if (!marking.isBox && isOneOf(FLOOR_MARKS, corner)) return false;
  const remains = (name: MarkName) => name !== corner && placeOf(marking, name) !== null;
  return FEWEST_OF.every(([group, fewest]) => group.filter(remains).length >= fewest);
}

function extraCorners(marking: Marking): readonly MarkName[] {
  const { choice, isBox, load } = marking;
  if (choice.kind === "sheet") return SHEET_MARKS;
  if (choice.kind !== "pallet" || !isBox || load !== "overhangs") return [];
  const hiddenAtDeck = LOAD_ENDS.filter(([deck]) => placeOf(marking, deck) === null);
  return [...DECK_MARKS, ...hiddenAtDeck.map(([, top]) => top)];
}

/** Null for a skipped corner, undefined for one that has not come up. */
function placeOf({ steps }: Marking, name: MarkName): Pixel | null | undefined {
  return steps.findLast((step) => step.name === name)?.at;
}
