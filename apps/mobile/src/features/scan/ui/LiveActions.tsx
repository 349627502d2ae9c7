import { space } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { BarTextLimit, Button } from "@/shared/ui";
import type { LiveCamera } from "../model/useLiveCamera";

/** "Take picture" does what a tap on the floor does, within reach of a thumb. */
export function LiveActions({
  live,
  onManualEntry,
}: {
  live: LiveCamera;
  onManualEntry: () => void;
}) {
  return (
    <BarTextLimit>
      <View style={styles.row}>
        <Button label="Manual entry" kind="secondary" onPress={onManualEntry} style={styles.half} />
        <Button
          label="Take picture"
          disabled={!live.isReady || live.isTaking}
          onPress={live.holdPicture}
          style={styles.half}
        />
      </View>
    </BarTextLimit>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  half: { flex: 1, paddingHorizontal: space.xs },
});
