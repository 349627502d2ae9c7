import { size, space } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { useIsLargeText } from "@/shared/ui";
import { useScanState } from "../model/useScan";
import { LiveSizes } from "./LiveSizes";
import { ScaleButton } from "./ScaleButton";

/**
 * The opaque card under the picture. The sizes are always in view; the rest scrolls where room is
 * short, so that a long notice never moves the picture under a finger.
 */
export function ScanCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isMarking = useScanState((state) => state.held !== null);
  // Under the live view there are no sizes yet, and large text needs their room for notices.
  const showsSizes = isMarking || !isLargeText;
  return (
    <View style={[styles.card, isLargeText && styles.tallCard]}>
      {showsSizes && (
        <View style={styles.head}>
          <LiveSizes />
          {!isLargeText && <ScaleButton />}
        </View>
      )}
      <View style={styles.rest}>
        <ScrollView
          persistentScrollbar
          // The scale's sheet opens from in here, and its Done is tapped with the keyboard up.
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {showsSizes && isLargeText && <ScaleButton />}
          {children}
          {!showsSizes && <ScaleButton />}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  card: { flexGrow: 1, paddingTop: space.sm, backgroundColor: colors.card },
  tallCard: { minHeight: 2 * size.tile + size.target },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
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
