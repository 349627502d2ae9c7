import { stroke, typeScale, type TypeStep } from "@cubeslip/design-tokens";
import type { ComponentProps } from "react";
import { Text } from "./Text";
import { useBarTextScale } from "./textScale";

/** iOS shrinks text to a speck if rounding leaves its box a hair lower than its line. */
const SPARE_PT = stroke.hairline;

/** A bar's text that shrinks where it would wrap, so that its row's height never changes. */
export function OneLineText({
  style,
  ...text
}: ComponentProps<typeof Text> & { variant: TypeStep }) {
  const minHeight = typeScale[text.variant].lineHeight * useBarTextScale() + SPARE_PT;
  return (
    <Text
      {...text}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{ minHeight, marginBottom: -SPARE_PT }, style]}
    />
  );
}
