import { space } from "@cubeslip/design-tokens";
import { View } from "react-native";
import { VictoryAxis, VictoryBar, VictoryChart, VictoryContainer } from "victory-native";
import type { ClassCount } from "@/entities/measurement/model/measurementTotals";
import { formatCount } from "@/shared/lib/counts";
import { Card } from "@/shared/ui";
import { CLASSES_TITLE, classesSummary, formatShare } from "../model/chartWords";
import { useChartStyle } from "./useChartStyle";

const ROW_HEIGHT = space.xxl;
const BAR_THICKNESS = space.md;

/** One bar a class, lying down, so that all thirteen keep their labels on a narrow phone. */
export function ClassChart({ classes, total }: { classes: ClassCount[]; total: number }) {
  const { colors, width, widthOf, labels } = useChartStyle();
  const names = classes.map(({ freightClass }) => freightClass);
  const bars = classes.map(({ count }, index) => ({
    x: index + 1,
    y: count,
    label: `${formatCount(count)} (${formatShare(count, total)})`,
  }));
  const roomFor = (texts: string[]) => Math.max(...texts.map(widthOf)) + space.md;

  return (
    <Card title={CLASSES_TITLE}>
      <View accessible role="img" aria-label={classesSummary(classes, total)}>
        <VictoryChart
          horizontal
          width={width}
          height={bars.length * ROW_HEIGHT}
          padding={{ left: roomFor(names), right: roomFor(bars.map(({ label }) => label)) }}
          domain={{ x: [0.5, bars.length + 0.5], y: [0, Math.max(...bars.map(({ y }) => y))] }}
          containerComponent={<VictoryContainer disableContainerEvents />}
        >
          <VictoryAxis
            invertAxis
            tickValues={bars.map(({ x }) => x)}
            tickFormat={names}
            style={{
              axis: { stroke: colors.hairline },
              tickLabels: { ...labels, fill: colors.text },
            }}
          />
          <VictoryBar
            data={bars}
            barWidth={BAR_THICKNESS}
            cornerRadius={{ top: space.xs }}
            style={{ data: { fill: colors.accent }, labels }}
          />
        </VictoryChart>
      </View>
    </Card>
  );
}
