import { size, space } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { LiveSizes } from "./LiveSizes";
import { ScaleButton } from "./ScaleButton";
import { useIsLargeText } from "./textScale";

/**
 * The opaque card under the picture. The sizes are always in view; the rest scrolls where room is
 * short, so that a long notice never moves the picture under a finger.
 */
export function ScanCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <LiveSizes />
        {!isLargeText && <ScaleButton />}
      </View>
      <View style={styles.rest}>
        <ScrollView
          persistentScrollbar
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {isLargeText && <ScaleButton />}
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  card: { flexGrow: 1, backgroundColor: colors.card },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  rest: { flexGrow: 1, minHeight: size.tile },
  scroller: { position: "absolute", inset: 0 },
  content: {
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
}));
