import { EMS_PER_CHARACTER, typeScale, type TypeStep } from "@cubeslip/design-tokens";
import type { ComponentProps } from "react";
import { Text } from "./Text";

/** The line of a tile, in a card, on a narrow phone. */
const NARROWEST_LINE_POINTS = 250;

interface Props extends ComponentProps<typeof Text> {
  variant: TypeStep;
  children: string;
}

/** Grows with the phone's text size only while its longest number fits a line: split, it is misread. */
export function NumberText(text: Props) {
  const longest = Math.max(1, ...text.children.split(" ").map((word) => word.length));
  const widthPoints = longest * EMS_PER_CHARACTER * typeScale[text.variant].fontSize;
  const fittingScale = Math.max(1, NARROWEST_LINE_POINTS / widthPoints);
  return <Text {...text} maxFontSizeMultiplier={fittingScale} />;
}
