import {
  fonts,
  typeScale,
  type ColorName,
  type FontWeight,
  type TypeStep,
} from "@cubeslip/design-tokens";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useColors } from "@/shared/theme";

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
  return (
    <NativeText
      {...rest}
      style={[
        steps[variant],
        styles.tabular,
        centered && styles.centered,
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}

const steps = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
