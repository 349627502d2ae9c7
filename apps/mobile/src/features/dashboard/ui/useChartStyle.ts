import { EMS_PER_CHARACTER, space, stroke, typeScale } from "@cubeslip/design-tokens";
import { useWindowDimensions } from "react-native";
import { useColors } from "@/shared/theme";

/** Labels any larger would leave no room for the plot. */
const MAX_FONT_SCALE = 1.5;

/** From the screen's edge to a card's content. */
const CARD_INSET = space.gutter + stroke.hairline + space.lg;

/** What every chart shares. SVG text does not follow the phone's text size by itself. */
export function useChartStyle() {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = typeScale.caption.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return {
    colors,
    width: width - 2 * CARD_INSET,
    widthOf: (text: string) => text.length * fontSize * EMS_PER_CHARACTER,
    labels: {
      fontFamily: typeScale.caption.fontFamily,
      fontSize,
      fill: colors.muted,
      padding: space.sm,
    },
  };
}
