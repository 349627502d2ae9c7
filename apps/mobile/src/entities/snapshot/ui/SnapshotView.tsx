import { radius, space } from "@cubeslip/design-tokens";
import type { BoxOutline } from "@cubeslip/freight";
import { Image, StyleSheet, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Icon, Text } from "@/shared/ui";
import { useSnapshotUri } from "../model/useSnapshotUri";
import { BoxOverlay } from "./BoxOverlay";

const CAMERA_ASPECT_RATIO = 3 / 4;

interface Props {
  snapshotRef: string;
  outline: BoxOutline | null | undefined;
  maxHeight?: number;
}

/** The whole picture, with the measured box drawn over it. */
export function SnapshotView({ snapshotRef, outline, maxHeight }: Props) {
  const styles = useStyles();
  const { uri, isMissing } = useSnapshotUri(snapshotRef);
  if (isMissing) return <MissingSnapshot />;

  const aspectRatio = outline ? outline.widthPx / outline.heightPx : CAMERA_ASPECT_RATIO;
  return (
    <View style={[styles.frame, { maxHeight }]}>
      {/* Gives the frame its height. With a ratio of its own, a capped frame would get narrower. */}
      <View style={[styles.spacer, { aspectRatio }]} />
      {uri !== null && (
        <Image
          accessible
          role="img"
          aria-label="Snapshot"
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri !== null && outline && <BoxOverlay outline={outline} />}
    </View>
  );
}

function MissingSnapshot() {
  const styles = useStyles();
  return (
    <View accessible style={[styles.frame, styles.notice]}>
      <Icon name="image-outline" color="muted" size="largeIcon" />
      <Text weight="semibold" centered>
        Snapshot not uploaded yet
      </Text>
      <Text variant="detail" color="muted" centered>
        It appears once the phone that took it has synced and this one is online.
      </Text>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  frame: { overflow: "hidden", borderRadius: radius.control, backgroundColor: colors.inset },
  spacer: { width: "100%" },
  notice: { alignItems: "center", gap: space.xs, padding: space.xl },
}));
