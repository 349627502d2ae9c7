import { radius, size, space } from "@cubeslip/design-tokens";
import { Pressable, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { BarTextLimit, Button, Icon, OneLineText, type IconName } from "@/shared/ui";
import { nextCorner } from "../model/grips";
import { canSkip, hasPulledTop } from "../model/marking";
import type { Measured } from "../model/measureMarking";
import { useCapture } from "../model/useCapture";
import { useScan, useScanState } from "../model/useScan";

export function MarkingActions({ held, onCaptured }: { held: Measured; onCaptured: () => void }) {
  const styles = useStyles();
  const scan = useScan();
  const isFrozen = useScanState((state) => state.isFrozen);
  const capture = useCapture(onCaptured);
  const { marking, fit, enclosure } = held;
  const next = nextCorner(held);
  const skip = next && canSkip(marking, next) ? () => scan.skip(next) : undefined;
  // Until its top is pulled, the box's height is only where it started.
  const isMeasured = enclosure ? hasPulledTop(marking) : fit !== undefined;
  return (
    <BarTextLimit>
      <View style={styles.row}>
        <Tool label="Retake" icon="camera-outline" onPress={scan.retake} />
        <Tool
          label="Undo"
          icon="arrow-undo-outline"
          onPress={marking.steps.length > 0 ? scan.undo : undefined}
        />
        {enclosure ? (
          <Tool
            label="2nd view"
            icon="walk-outline"
            onPress={hasPulledTop(marking) ? scan.startSecondPicture : undefined}
          />
        ) : (
          <Tool label="Skip" icon="eye-off-outline" onPress={skip} />
        )}
        <Button
          label="Capture"
          disabled={!isMeasured}
          busy={isFrozen}
          onPress={capture}
          style={styles.capture}
        />
      </View>
    </BarTextLimit>
  );
}

/** Without `onPress` it is greyed out. */
function Tool({ label, icon, onPress }: { label: string; icon: IconName; onPress?: () => void }) {
  const styles = useStyles();
  const disabled = useScanState((state) => state.isFrozen) || !onPress;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.tool, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <Icon name={icon} />
      <OneLineText variant="caption">{label}</OneLineText>
    </Pressable>
  );
}

const useStyles = stylesFor((colors) => ({
  row: { flexDirection: "row", marginLeft: -space.sm },
  tool: {
    width: size.largeTarget,
    minHeight: size.largeTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
  capture: { flex: 1, marginLeft: space.sm, paddingHorizontal: space.xs },
}));
