import { radius, size, space } from "@cubeslip/design-tokens";
import { Pressable } from "react-native";
import { useStartMeasurement } from "@/features/start-measurement/model/useStartMeasurement";
import { stylesFor } from "@/shared/theme";
import { Button, Icon, Text } from "@/shared/ui";

/** The app's largest button, and the way round the camera. */
export function StartButtons() {
  const styles = useStyles();
  const { startScan, startManual } = useStartMeasurement();
  return (
    <>
      <Pressable
        role="button"
        aria-label="New measurement"
        onPress={() => startScan()}
        style={({ pressed }) => [styles.scan, pressed && styles.pressed]}
      >
        <Icon name="scan-outline" color="onAction" size="largeIcon" />
        <Text variant="title" color="onAction" centered>
          New measurement
        </Text>
      </Pressable>
      <Button label="Manual entry" kind="secondary" icon="create-outline" onPress={startManual} />
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  scan: {
    minHeight: size.emblem,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.action,
  },
  pressed: { backgroundColor: colors.actionPressed },
}));
