import {
  fonts,
  typeScale,
  type ColorName,
  type FontWeight,
  type TypeStep,
} from "@cubeslip/design-tokens";
import { useContext } from "react";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useColors } from "@/shared/theme";
import { BarTextScaleContext } from "./textScale";

/** iOS can more than triple text. Past double, a heading or a class would break mid-word. */
const MOST_LARGE_TYPE_SCALE = 2;

interface Props extends TextProps {
  variant?: TypeStep;
  color?: ColorName;
  weight?: FontWeight;
  centered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  weight,
  centered,
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const barScale = useContext(BarTextScaleContext);
  const isLargeType = typeScale[variant].fontSize > typeScale.body.fontSize;
  const mostScale = isLargeType
    ? Math.min(maxFontSizeMultiplier ?? Infinity, MOST_LARGE_TYPE_SCALE)
    : maxFontSizeMultiplier;
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      allowFontScaling={barScale === null}
      {...rest}
      style={[
        barScale === null ? steps[variant] : scaledStep(variant, barScale, rest),
        styles.tabular,
        centered && styles.centered,
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}

/** Android's `maxFontSizeMultiplier` limits the letters, but lets the line's height grow on. */
function scaledStep(variant: TypeStep, scale: number, text: TextProps) {
  const { fontFamily, fontSize, lineHeight } = typeScale[variant];
  const letters = { fontFamily, fontSize: fontSize * scale };
  // Lines that shrink to fit need the font's own height, as a given one does not shrink with them.
  const hasShrinkingLines = text.adjustsFontSizeToFit && text.numberOfLines !== 1;
  return hasShrinkingLines ? letters : { ...letters, lineHeight: lineHeight * scale };
}

const steps = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
