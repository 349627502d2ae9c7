import { radius, size, space } from "@cubeslip/design-tokens";
import { View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { NumberText } from "./NumberText";
import { Text } from "./Text";

/** A longer figure is too wide for a narrow phone even at the usual text size. */
const MOST_FIGURE_CHARACTERS = 10;

interface Props {
  label: string;
  figure: string;
  /** Small words beside the figure. */
  suffix?: string;
  tiles: { label: string; value: string }[];
  footnote?: string;
}

/** The charcoal card: one large mint figure above a row of small tiles. */
export function SummaryCard({ label, figure, suffix, tiles, footnote }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View accessible aria-label={`${label}: ${figure} ${suffix ?? ""}`.trim()}>
        <Text variant="detail" weight="medium" color="summaryLabel">
          {label}
        </Text>
        <View style={styles.figure}>
          <NumberText
            variant={figure.length > MOST_FIGURE_CHARACTERS ? "title" : "figure"}
            color="summaryFigure"
          >
            {figure}
          </NumberText>
          {suffix !== undefined && (
            <Text weight="semibold" color="onSummary">
              {suffix}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.tiles}>
        {tiles.map((tile) => (
          <View
            key={tile.label}
            accessible
            aria-label={`${tile.label}: ${tile.value}`}
            style={styles.tile}
          >
            <Text variant="caption" color="summaryLabel">
              {tile.label}
            </Text>
            <NumberText variant="body" weight="semibold" color="onSummary">
              {tile.value}
            </NumberText>
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="caption" color="summaryLabel">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  card: {
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.summary,
    backgroundColor: colors.summary,
  },
  figure: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.tile,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.summaryTile,
  },
}));
