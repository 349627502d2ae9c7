import {
  CORNER_WORDS,
  DECK_MARKS,
  type Face,
  type PhoneHeightScale,
} from "@cubeslip/scan-geometry";
import { nextCorner, type Grip } from "./grips";
import { awaitedCorner, hasPulledTop, isFace, isOneOf, type Marking } from "./marking";
import type { Measured } from "./measureMarking";
import type { ScaleChoice } from "./scaleChoice";

const FACE_WORDS: Record<Face, string> = {
  top: "top",
  nearLeft: "near left side",
  nearRight: "near right side",
  farLeft: "far left side",
  farRight: "far right side",
};

/** The one thing to do next on a held still. */
export function promptFor(held: Measured): string {
  const awaited = awaitedCorner(held.marking);
  if (awaited) return `Mark the ${CORNER_WORDS[awaited]}`;
  if (held.enclosure) {
    return hasPulledTop(held.marking)
      ? "Pull the box until it encloses the load"
      : "Pull the box's top to the load's highest point";
  }
  if (!held.fit && !held.refused) return "Set the length of the known edge";

  const next = nextCorner(held);
  if (!next) return held.fit ? "Ready to capture" : "Check the marks";
  // Four marks cannot show the fit that a load overhangs all round, but the person can see it.
  return `${held.fit ? "Box misses the load?\nMark" : "Check the marks, or add"} the ${CORNER_WORDS[next]}`;
}

export function gripLabel({ name, kind }: Grip): string {
  if (isFace(name)) return `Handle on the box's ${FACE_WORDS[name]}`;
  return `${kind === "offer" ? "Suggested" : "Mark on the"} ${CORNER_WORDS[name]}`;
}

/** What a kind of scale needs of the picture. */
export function scaleHint(kind: ScaleChoice["kind"], phoneHeight: PhoneHeightScale): string {
  return {
    pallet: "The pallet gives the scale. Keep its three near corners in view.",
    sheet: "Lay the sheet flat beside the load, on the floor or bench that the load stands on.",
    edge: "One edge that you know, from the near floor corner, gives the scale.",
    phoneHeight: phoneHeight.learnt
      ? "Only for loads on the floor. Stand and hold the phone as you usually do."
      : "Only for loads on the floor. It is a guess until you have made a few scans with another scale.",
  }[kind];
}

/** How to mark, for as long as there are no sizes. */
export function markingHint(marking: Marking): string {
  const { choice, isBox, steps } = marking;
  if (choice.kind === "edge" && choice.lengthIn === null)
    return "Tap “Not set” and type the edge's length.";
  if (!isBox) return "Mark its pallet, or where a box would stand.";
  if (isOneOf(DECK_MARKS, awaitedCorner(marking))) return "Mark the load's own bottom corners.";
  return steps.length < 2
    ? "Touch, slide onto the corner, and lift."
    : "Skip a corner that you cannot see.";
}
