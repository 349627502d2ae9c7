import { editableText, readQuantity, type DecimalMark, type LengthUnit } from "@cubeslip/freight";
import type { EdgeScale } from "@cubeslip/scan-geometry";
import { rectangleChoice, STANDARD_SIZES, standardLabelOf, type ScaleChoice } from "./scaleChoice";

export const CUSTOM_PALLET = "Custom";

export type ScaleField = "palletLength" | "palletWidth" | "edgeLength";

/** The scale chooser's state. Each kind keeps its entries while another is looked at. */
export interface ScaleForm extends Record<ScaleField, string> {
  kind: ScaleChoice["kind"];
  /** The labels of the chosen sizes. */
  pallet: string;
  sheet: string;
  edge: EdgeScale["edge"];
}

export function scaleFormOf(choice: ScaleChoice, unit: LengthUnit, mark: DecimalMark): ScaleForm {
  const blank: ScaleForm = {
    kind: choice.kind,
    pallet: STANDARD_SIZES.pallet[0].label,
    sheet: STANDARD_SIZES.sheet[0].label,
    edge: "left",
    palletLength: "",
    palletWidth: "",
    edgeLength: "",
  };
  const textOf = (inches: number | null) =>
    inches === null ? "" : editableText(inches, unit, mark);
  if (choice.kind === "phoneHeight") return blank;
  if (choice.kind === "edge")
    return { ...blank, edge: choice.edge, edgeLength: textOf(choice.lengthIn) };

  const label = standardLabelOf(choice);
  if (label) return { ...blank, [choice.kind]: label };
  return {
    ...blank,
    pallet: CUSTOM_PALLET,
    palletLength: textOf(choice.lengthIn),
    palletWidth: textOf(choice.widthIn),
  };
}

/** Null while a length that the chosen kind needs is missing or wrong. */
export function choiceOf(form: ScaleForm, unit: LengthUnit, mark: DecimalMark): ScaleChoice | null {
  function inchesIn(field: ScaleField) {
    const reading = readQuantity(form[field], unit, mark);
    return reading.status === "value" ? reading.value : null;
  }

  const { kind, edge } = form;
  if (kind === "phoneHeight") return { kind };
  if (kind === "edge") {
    const lengthIn = inchesIn("edgeLength");
    return lengthIn === null ? null : { kind, edge, lengthIn };
  }
  const standard = STANDARD_SIZES[kind].find(({ label }) => label === form[kind]);
  if (standard) return rectangleChoice(kind, standard);

  const lengthIn = inchesIn("palletLength");
  const widthIn = inchesIn("palletWidth");
  return lengthIn === null || widthIn === null
    ? null
    : rectangleChoice(kind, { lengthIn, widthIn });
}
