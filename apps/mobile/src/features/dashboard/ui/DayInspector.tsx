import { radius, space, stroke } from "@cubeslip/design-tokens";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { DayTotals } from "@/entities/measurement/model/measurementTotals";
import { formatRelativeDay, type Day } from "@/shared/lib/days";
import { useToday } from "@/shared/lib/useToday";
import { stylesFor } from "@/shared/theme";
import { Card, Text, useIsLargeText } from "@/shared/ui";
import { DAILY_FIGURES, dailySummary, type DailyFigure } from "../model/chartWords";

const DOT_SIZE = space.md;

interface Props {
  days: DayTotals[];
  figure: DailyFigure;
  /** Where the chart draws its days, in points, and the value at its top. */
  plot: { top: number; bottom: number; left: number; dayWidth: number; yMax: number };
  children: ReactNode;
}

/** The card around a daily chart. It gives the exact figure of the day that was last touched. */
export function DayInspector({ days, figure, plot, children }: Props) {
  const styles = useStyles();
  const today = useToday();
  // Left to wrap, large text would take one line or two and move the chart between taps.
  const separator = useIsLargeText() ? "\n" : " ";
  const [touchedDay, setTouchedDay] = useState<Day>();
  const { title, say } = DAILY_FIGURES[figure];
  const shown = days.find(({ day }) => day === touchedDay) ?? days.at(-1);
  if (!shown) return null;

  function touch(x: number) {
    const index = Math.floor((x - plot.left) / plot.dayWidth);
    setTouchedDay(days[Math.max(0, index)]?.day);
  }

  const left = plot.left + (days.indexOf(shown) + 0.5) * plot.dayWidth;
  const marker = [styles.marker, { left, top: plot.top, bottom: plot.bottom }];
  return (
    <Card title={title} style={styles.card}>
      <Text variant="detail" color="muted">
        {formatRelativeDay(shown.day, today)}:{separator}
        <Text variant="detail" weight="semibold">
          {say(shown[figure])}
        </Text>
      </Text>
      <View
        accessible
        role="img"
        aria-label={dailySummary(days, figure)}
        // A scroll takes the touch away, so only a tap is ever released here.
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => touch(event.nativeEvent.locationX)}
      >
        <View aria-hidden style={styles.drawing}>
          <View style={[marker, styles.rule]} />
          {children}
          <View style={marker}>
            <View style={[styles.dot, { bottom: `${(100 * shown[figure]) / plot.yMax}%` }]} />
          </View>
        </View>
      </View>
    </Card>
  );
}

const useStyles = stylesFor((colors) => ({
  card: { gap: space.xs },
  // A touch's location is measured within the view that it lands on.
  drawing: { pointerEvents: "none" },
  marker: {
    position: "absolute",
    width: stroke.hairline,
    marginLeft: -stroke.hairline / 2,
    alignItems: "center",
  },
  rule: { backgroundColor: colors.inputBorder },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginBottom: -DOT_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: stroke.bold,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
