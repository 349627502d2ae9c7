import { SIDES } from "@cubeslip/freight";
import { FIELD_NAMES, type FieldName, type Readings } from "./readFields";

/** What stands between the form and Save, such as "Enter the weight". Null when nothing does. */
export function whatIsMissing(readings: Readings): string | null {
  const wrong = FIELD_NAMES.filter((name) => readings[name].status === "error");
  if (wrong.length > 0) return `Check the ${listOf(wrong)}`;

  const unfinished = FIELD_NAMES.filter((name) => readings[name].status !== "value");
  return unfinished.length > 0 ? `Enter the ${listOf(unfinished)}` : null;
}

function listOf(names: FieldName[]): string {
  const hasAllSides = SIDES.every((side) => names.includes(side));
  const words = hasAllSides ? ["sizes", ...names.slice(SIDES.length)] : names;
  return words.length > 1 ? `${words.slice(0, -1).join(", ")} and ${words.at(-1)}` : words.join();
}
