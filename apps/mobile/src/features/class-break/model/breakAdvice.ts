import {
  formatLength,
  formatMargin,
  quantityFigure,
  toStored,
  type ClassDoubt,
  type ClassStep,
  type ClassSteps,
  type LengthUnit,
  type Unit,
  type WeightUnit,
} from "@cubeslip/freight";

const CHANGES = {
  cheaper: { height: "lower", weight: "more" },
  dearer: { height: "taller", weight: "less" },
};

/** "3 in lower, or 34 lb more: class 92.5". Null when no change leads that way. */
export function stepsSentence(
  towards: "cheaper" | "dearer",
  { height, weight }: ClassSteps,
  { lengthUnit, weightUnit }: { lengthUnit: LengthUnit; weightUnit: WeightUnit },
): string | null {
  const ways = [];
  if (height) {
    const change = `${amountOf(height, lengthUnit)} ${CHANGES[towards].height}`;
    const sharesClass = height.freightClass === weight?.freightClass;
    ways.push(sharesClass ? change : `${change}: ${classOf(height)}`);
  }
  if (weight) {
    const change = `${amountOf(weight, weightUnit)} ${CHANGES[towards].weight}`;
    ways.push(`${change}: ${classOf(weight)}`);
  }
  return ways.length > 0 ? ways.join(", or ") : null;
}

// With a no-break space, so that a class never wraps onto a line by itself.
function classOf({ freightClass }: ClassStep): string {
  return `class\u00A0${freightClass}`;
}

function amountOf({ amount }: ClassStep, unit: Unit): string {
  return `${quantityFigure(toStored(amount, unit), unit)} ${unit}`;
}

/** Says why the class is in doubt, and which side to put a tape on. */
export function doubtSentence({ side, marginIn, cause }: ClassDoubt, unit: LengthUnit): string {
  return cause === "scanMargin"
    ? `The scan's margins reach that class. Check the ${side} (${formatMargin(marginIn, unit)}) with a tape.`
    : `A carrier may read the height ${formatLength(marginIn, unit)} taller. Check it at the highest point.`;
}
