import { size, space, stroke } from "@cubeslip/design-tokens";
import { G } from "react-native-svg";
import {
  VictoryArea,
  VictoryAxis,
  VictoryBar,
  VictoryChart,
  VictoryContainer,
} from "victory-native";
import type { DayTotals } from "@/entities/measurement/model/measurementTotals";
import { formatShortDay } from "@/shared/lib/days";
import type { DailyFigure } from "../model/chartWords";
import { dayTicks, tickFigure, valueTicks } from "../model/ticks";
import { DayInspector } from "./DayInspector";
import { useChartStyle } from "./useChartStyle";

const WIDEST_DAY = "May 30";
/** Both charts leave this much room, so that their days line up. */
const WIDEST_FIGURE = "500k";
const BAR_SHARE_OF_DAY = 0.7;
const AREA_OPACITY = 0.14;

/** A line of each day's count, or a bar for each day's cube. */
export function DailyChart({ days, figure }: { days: DayTotals[]; figure: DailyFigure }) {
  const { colors, width, widthOf, labels } = useChartStyle();
  const data = days.map((totals, x) => ({ x, y: totals[figure] }));
  const yTicks = valueTicks(Math.max(...data.map(({ y }) => y)));
  const yMax = Math.max(...yTicks);
  const padding = {
    top: labels.fontSize,
    bottom: labels.fontSize + space.md,
    left: widthOf(WIDEST_FIGURE) + space.md,
    right: widthOf(WIDEST_DAY) / 2,
  };
  const plotWidth = width - padding.left - padding.right;
  const dayWidth = plotWidth / days.length;
  const barWidth = dayWidth * BAR_SHARE_OF_DAY;
  const xTicks = dayTicks(days.length, Math.floor(plotWidth / (widthOf(WIDEST_DAY) + space.sm)));
  const xLabels = days.filter((_, x) => xTicks.includes(x)).map(({ day }) => formatShortDay(day));

  return (
    <DayInspector days={days} figure={figure} plot={{ ...padding, dayWidth, yMax }}>
      <VictoryChart
        width={width}
        height={size.chart}
        padding={padding}
        domain={{ x: [-0.5, days.length - 0.5], y: [0, yMax] }}
        containerComponent={<VictoryContainer disableContainerEvents />}
      >
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          offsetX={padding.left}
          tickValues={yTicks}
          tickFormat={tickFigure}
          style={{
            axis: { stroke: "none" },
            grid: { stroke: colors.hairline },
            tickLabels: labels,
          }}
        />
        <VictoryAxis
          crossAxis={false}
          tickValues={xTicks}
          tickFormat={xLabels}
          style={{ axis: { stroke: colors.hairline }, tickLabels: labels }}
        />
        {figure === "count" ? (
          <VictoryArea
            data={data}
            // The default group clips, which would halve the line on an empty day.
            groupComponent={<G />}
            style={{
              data: {
                fill: colors.action,
                fillOpacity: AREA_OPACITY,
                stroke: colors.accent,
                strokeWidth: stroke.bold,
                strokeLinejoin: "round",
              },
            }}
          />
        ) : (
          <VictoryBar
            data={data.filter(({ y }) => y > 0)}
            barWidth={barWidth}
            cornerRadius={{ top: Math.min(space.xs, barWidth / 2) }}
            style={{ data: { fill: colors.accent } }}
          />
        )}
      </VictoryChart>
    </DayInspector>
  );
}
