import { size, space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { counted } from "@/shared/lib/counts";
import { useDeletionStore } from "../model/useDeleteMeasurement";
import { FloatingNotice } from "./FloatingNotice";

export function DeletionNotices() {
  const insets = useSafeAreaInsets();
  const { undoableIds, unrestoredIds, deleteFailed, ...deletions } = useStore(useDeletionStore());
  return (
    <View style={[styles.notices, { bottom: insets.bottom + size.noticeClearance }]}>
      {deleteFailed && (
        <FloatingNotice
          icon="alert-circle"
          message="Could not delete. The measurement is still saved."
          action={{ label: "OK", onPress: deletions.dismissFailedDelete }}
        />
      )}
      {unrestoredIds.length > 0 && (
        <FloatingNotice
          icon="alert-circle"
          message={`Could not restore ${counted(unrestoredIds.length, "measurement")}`}
          action={{ label: "Retry", onPress: deletions.retryUndo }}
          onDismiss={deletions.dismissFailedUndo}
        />
      )}
      {undoableIds.length > 0 && (
        <FloatingNotice
          message={`${counted(undoableIds.length, "measurement")} deleted`}
          action={{ label: "Undo", onPress: deletions.undo }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    position: "absolute",
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: "box-none",
  },
});
