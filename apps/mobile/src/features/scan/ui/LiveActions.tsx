import { space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { Button, useIsLargeText } from "@/shared/ui";
import type { LiveCamera } from "../model/useLiveCamera";

/** "Take picture" does what a tap on the floor does, within reach of a thumb. */
export function LiveActions({
  live,
  onManualEntry,
}: {
  live: LiveCamera;
  onManualEntry: () => void;
}) {
  const hasRoomForTwo = !useIsLargeText();
  return (
    <View style={styles.row}>
      <Button label="Manual entry" kind="secondary" onPress={onManualEntry} style={styles.half} />
      {hasRoomForTwo && (
        <Button
          label="Take picture"
          disabled={!live.isReady || live.isTaking}
          onPress={live.holdPicture}
          style={styles.half}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  half: { flex: 1 },
});
