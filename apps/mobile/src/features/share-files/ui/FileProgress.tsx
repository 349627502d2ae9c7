import { radius, space } from "@cubeslip/design-tokens";
import { View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Button, Text, useAnnouncement } from "@/shared/ui";

interface Props {
  label: string;
  fractionDone: number;
  onCancel: () => void;
}

export function FileProgress({ label, fractionDone, onCancel }: Props) {
  const styles = useStyles();
  const percent = Math.round(100 * fractionDone);
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Text variant="detail" weight="semibold">
          {label}… {percent}%
        </Text>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button label="Cancel" kind="secondary" onPress={onCancel} />
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  progress: { flex: 1, gap: space.sm },
  track: { overflow: "hidden", borderRadius: radius.pill, backgroundColor: colors.hairline },
  done: { height: space.sm, backgroundColor: colors.accent },
}));
