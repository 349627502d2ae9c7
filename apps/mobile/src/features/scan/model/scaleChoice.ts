import {
  formatLength,
  PALLET_FOOTPRINTS,
  quantityFigure,
  toStored,
  type LengthUnit,
} from "@cubeslip/freight";
import type { EdgeScale, PhoneHeightScale, Scale } from "@cubeslip/scan-geometry";
import { SCALE_NAMES } from "@/entities/measurement/model/captureWords";

type Rectangle = { lengthIn: number; widthIn: number };

/** What the person says gives the picture its size. */
export type ScaleChoice =
  | ({ kind: "pallet" } & Rectangle)
  | ({ kind: "sheet" } & Rectangle)
  | { kind: "edge"; edge: EdgeScale["edge"]; lengthIn: number | null }
  | { kind: "phoneHeight" };

export const STANDARD_SIZES = {
  pallet: PALLET_FOOTPRINTS,
  sheet: [
    { label: "Letter", lengthIn: 11, widthIn: 8.5 },
    { label: "A4", lengthIn: toStored(29.7, "cm"), widthIn: toStored(21, "cm") },
  ],
} as const;

export const EDGE_NAMES = { left: "Left edge", right: "Right edge", height: "Upright edge" };

export function rectangleChoice(
  kind: "pallet" | "sheet",
  { lengthIn, widthIn }: Rectangle,
): ScaleChoice {
  return { kind, lengthIn: Math.max(lengthIn, widthIn), widthIn: Math.min(lengthIn, widthIn) };
}

/** "48 × 40", "EUR" or "A4"; undefined for anything but a standard pallet or sheet. */
export function standardLabelOf(choice: ScaleChoice): string | undefined {
  if (choice.kind !== "pallet" && choice.kind !== "sheet") return undefined;
  return STANDARD_SIZES[choice.kind].find(
    ({ lengthIn, widthIn }) => lengthIn === choice.lengthIn && widthIn === choice.widthIn,
  )?.label;
}

/** The scale for the fit; null while a known edge still lacks its length. */
export function scaleOf(choice: ScaleChoice, phoneHeight: PhoneHeightScale): Scale | null {
  if (choice.kind === "phoneHeight") return phoneHeight;
  if (choice.kind !== "edge") return choice;
  return choice.lengthIn === null ? null : { ...choice, lengthIn: choice.lengthIn };
}

/** From the next corner, either way round, the left and right edges have changed hands. */
export function fromNextCorner(choice: ScaleChoice): ScaleChoice {
  if (choice.kind !== "edge" || choice.edge === "height") return choice;
  return { ...choice, edge: choice.edge === "left" ? "right" : "left" };
}

export function describeScale(
  choice: ScaleChoice,
  phoneHeight: PhoneHeightScale,
  unit: LengthUnit,
) {
  if (choice.kind === "edge") {
    const size = choice.lengthIn === null ? "Not set" : formatLength(choice.lengthIn, unit);
    return { name: EDGE_NAMES[choice.edge], size };
  }
  const name = SCALE_NAMES[choice.kind];
  if (choice.kind === "phoneHeight")
    return { name, size: phoneHeight.learnt ? "Learnt" : "Guessed" };
  const sides = [choice.lengthIn, choice.widthIn].map((inches) => quantityFigure(inches, unit));
  return { name, size: standardLabelOf(choice) ?? sides.join(" × ") };
}
