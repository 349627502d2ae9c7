import { formatDensity, formatSizes, formatWeight, type Measurement } from "@cubeslip/freight";
import { counted } from "@/shared/lib/counts";
import { dayOf, formatRelativeDay, formatTimeOfDay, type Day } from "@/shared/lib/days";
import { HANDLING_UNIT_LABELS } from "./labels";

/** What a list says of a measurement, in the units that it was entered in. */
export function cardWords(measurement: Measurement, today: Day) {
  const { reference, enteredLengthUnit, densityPcf, createdAt } = measurement;
  return {
    title: reference.trim() || "No reference",
    sizes: formatSizes(measurement, enteredLengthUnit),
    load: loadWords(measurement),
    density: formatDensity(densityPcf),
    time: `${formatRelativeDay(dayOf(createdAt), today)}, ${formatTimeOfDay(createdAt)}`,
  };
}

function loadWords({ handlingUnit, pieces, weightLbPerPiece, enteredWeightUnit }: Measurement) {
  const weight = formatWeight(weightLbPerPiece, enteredWeightUnit);
  if (pieces === 1) return `${HANDLING_UNIT_LABELS[handlingUnit]} · ${weight}`;
  return `${counted(pieces, handlingUnit === "other" ? "piece" : handlingUnit)} · ${weight} each`;
}
