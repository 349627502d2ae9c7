import { size, space } from "@cubeslip/design-tokens";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { MeasurementFilter } from "@/entities/measurement/model/measurementFilter";
import type { StoredMeasurement } from "@/entities/measurement/model/measurementRow";
import { counted } from "@/shared/lib/counts";
import { Loaded, Text } from "@/shared/ui";
import { useHistory } from "../model/useHistory";

interface Props {
  filter: MeasurementFilter;
  /** Keep it the same from render to render, or each letter of a search draws every row again. */
  renderItem: ListRenderItem<StoredMeasurement>;
  /** They head the list and scroll away with it. */
  notices: ReactNode;
  whenEmpty: ReactNode;
}

export function HistoryList({ filter, renderItem, notices, whenEmpty }: Props) {
  const history = useHistory(filter);
  const list = useRef<FlashListRef<StoredMeasurement>>(null);

  useScrollToTop(list);
  const filterKey = JSON.stringify(filter);
  useEffect(() => void list.current?.scrollToTop({ animated: false }), [filterKey]);

  const header = <View style={styles.notices}>{notices}</View>;
  return (
    <Loaded query={history}>
      {(measurements) =>
        measurements.length === 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
            <View style={styles.rows}>{header}</View>
            {whenEmpty}
          </ScrollView>
        ) : (
          <FlashList
            ref={list}
            data={measurements}
            keyExtractor={idOf}
            renderItem={renderItem}
            ItemSeparatorComponent={RowGap}
            ListHeaderComponent={header}
            ListFooterComponent={
              <Text variant="detail" color="muted" centered style={styles.footer}>
                {history.isComplete ? counted(measurements.length, "measurement") : "Loading…"}
              </Text>
            }
            onEndReached={history.loadMore}
            onEndReachedThreshold={2}
            // Holding the position would hide a new or restored first row above the top edge.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.rows}
          />
        )
      }
    </Loaded>
  );
}

function idOf(measurement: StoredMeasurement): string {
  return measurement.id;
}

function RowGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  rows: { paddingHorizontal: space.gutter },
  notices: { gap: space.sm, paddingBottom: space.sm },
  gap: { height: space.sm },
  // Tall enough that Undo never covers the last row.
  footer: {
    minHeight: size.noticeClearance - size.tabBar + size.largeTarget + space.xs,
    padding: space.lg,
  },
});
