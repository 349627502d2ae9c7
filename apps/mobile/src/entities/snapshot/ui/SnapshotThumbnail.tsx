import { radius, size } from "@cubeslip/design-tokens";
import { Image, StyleSheet, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Icon, type IconName } from "@/shared/ui";
import { useSnapshotUri } from "../model/useSnapshotUri";

interface Props {
  snapshotRef: string | null;
  /** Stands in while there is no picture. */
  fallbackIcon: IconName;
}

export function SnapshotThumbnail({ snapshotRef, fallbackIcon }: Props) {
  const styles = useStyles();
  const { uri } = useSnapshotUri(snapshotRef);
  return (
    <View style={styles.frame}>
      {uri === null ? (
        <Icon name={fallbackIcon} color="muted" />
      ) : (
        <Image
          testID="snapshot-thumbnail"
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  frame: {
    width: size.thumbnail,
    height: size.thumbnail,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
}));
