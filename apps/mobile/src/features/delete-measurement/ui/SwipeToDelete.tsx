import { radius, size, space } from "@cubeslip/design-tokens";
import { useLayoutEffect, useRef } from "react";
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { StoredMeasurement } from "@/entities/measurement/model/measurementRow";
import { MeasurementCard } from "@/entities/measurement/ui/MeasurementCard";
import { useDevice } from "@/shared/device";
import { stylesFor } from "@/shared/theme";
import { Icon, Text } from "@/shared/ui";
import { useDeletionStore } from "../model/useDeleteMeasurement";

/** A swipe across this share of the screen deletes. A shorter one uncovers the button. */
const FULL_SWIPE = 0.55;

const SCREEN_READER_ACTIONS = [{ name: "delete", label: "Delete" }];

export function SwipeToDelete({ measurement }: { measurement: StoredMeasurement }) {
  const styles = useStyles();
  const { system } = useDevice();
  const screen = useWindowDimensions();
  const deletions = useDeletionStore();
  const { beginSwipe, endSwipe, remove } = deletions.getState();
  const { id } = measurement;
  const isSwiped = useStore(deletions, (state) => state.swipedId === id);
  const row = useRef<SwipeableMethods>(null);
  const offsetX = useRef<SharedValue<number>>(null);

  // The row shuts when another is swiped, or when the list reuses it for another measurement.
  useLayoutEffect(() => {
    if (!isSwiped) return;
    const swipedRow = row.current;
    return () => {
      // Reset moves the card back at once, but only close lets it take taps again.
      swipedRow?.reset();
      swipedRow?.close();
      endSwipe(id);
    };
  }, [isSwiped, id, endSwipe]);

  async function deleteRow() {
    // The keyboard would cover Undo.
    Keyboard.dismiss();
    if (await remove(id)) system.vibrate("tick");
    else endSwipe(id);
  }

  function deleteAfterFullSwipe() {
    const swipedWidth = -(offsetX.current?.get() ?? 0);
    // A sync can hand the row to another measurement while the finger is still down.
    const isSameMeasurement = deletions.getState().swipedId === id;
    if (isSameMeasurement && swipedWidth > FULL_SWIPE * screen.width) void deleteRow();
  }

  function renderDeleteButton(_: SharedValue<number>, translation: SharedValue<number>) {
    offsetX.current = translation;
    return (
      <>
        <View style={styles.backdrop} />
        <Pressable
          role="button"
          aria-label="Delete"
          aria-hidden={!isSwiped}
          onPress={deleteRow}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Icon name="trash-outline" color="onDestructive" />
          <Text variant="detail" weight="semibold" color="onDestructive">
            Delete
          </Text>
        </Pressable>
      </>
    );
  }

  return (
    <Swipeable
      ref={row}
      containerStyle={styles.row}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => beginSwipe(id)}
      onSwipeableWillClose={() => endSwipe(id)}
      onSwipeableWillOpen={deleteAfterFullSwipe}
    >
      <MeasurementCard
        measurement={measurement}
        disabled={isSwiped}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={deleteRow}
      />
    </Swipeable>
  );
}

const useStyles = stylesFor((colors) => ({
  row: { borderRadius: radius.card },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.destructive },
  button: {
    minWidth: size.tile,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.xl,
  },
  pressed: { backgroundColor: colors.destructivePressed },
}));
