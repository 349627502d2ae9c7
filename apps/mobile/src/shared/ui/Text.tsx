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
  style,
  ...rest
}: Props) {
  const colors = useColors();
  const barScale = useContext(BarTextScaleContext);
  const isLargeType = typeScale[variant].fontSize > typeScale.body.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isLargeType ? MOST_LARGE_TYPE_SCALE : undefined}
      allowFontScaling={barScale === null}
      {...rest}
      style={[
        steps[variant],
        barScale !== null && scaledBy(barScale, variant),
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
function scaledBy(scale: number, variant: TypeStep) {
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

const steps = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
