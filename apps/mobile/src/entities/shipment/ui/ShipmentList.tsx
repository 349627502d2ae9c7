import { space } from "@cubeslip/design-tokens";
import { densityFigure, formatCube, formatWeight } from "@cubeslip/freight";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COMMODITY_NOTE } from "@/entities/measurement/model/labels";
import { counted, formatCount } from "@/shared/lib/counts";
import { formatDayRange } from "@/shared/lib/days";
import { SummaryCard, Text } from "@/shared/ui";
import type { Shipment } from "../model/readShipment";
import { ShipmentUnit } from "./ShipmentUnit";

interface Props {
  shipment: Shipment;
  /** Follows the totals. */
  children: ReactNode;
}

/** Each unit with its own class, then the totals. */
export function ShipmentList({ shipment: { reference, days, units, totals }, children }: Props) {
  return (
    <FlashList
      data={units}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <ShipmentUnit measurement={item} lineNumber={index + 1} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="title" selectable>
            {reference}
          </Text>
          <Text variant="detail" color="secondary">
            {counted(units.length, "measurement")} · {formatDayRange(days)}
          </Text>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <SummaryCard
            label="Pooled density"
            figure={densityFigure(totals.densityPcf)}
            suffix="pcf"
            tiles={[
              { label: "Total weight", value: formatWeight(totals.totalWeightLb, "lb") },
              { label: "Total cube", value: formatCube(totals.cubicFeet) },
              { label: "Total pieces", value: formatCount(totals.pieces) },
              { label: "Class if pooled", value: totals.freightClass },
            ]}
            footnote={`Total weight ÷ total cube. Each unit keeps its own density-based class. ${COMMODITY_NOTE}`}
          />
          {children}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingTop: space.xs },
  header: { paddingBottom: space.md },
  footer: { gap: space.md, paddingTop: space.xs },
});
