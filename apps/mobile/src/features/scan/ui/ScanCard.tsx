import { size, space, typeScale } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { BarTextLimit, useBarTextScale } from "@/shared/ui";
import { ScaleButton } from "./ScaleButton";

/** The fit's longest advice, laid out as one line of caption, with some to spare for wrapping. */
const LONGEST_ADVICE_PT = 640;

interface Props {
  besideScale: ReactNode;
  children: ReactNode;
  /** One row of controls, which no notice can push out of view. */
  controls?: ReactNode;
}

/**
 * The opaque card under the picture. It always keeps room for the longest warning, so that none
 * moves the picture under a finger.
 */
export function ScanCard({ besideScale, children, controls }: Props) {
  const styles = useStyles();
  const minHeight = useWarningHeightPt() + space.xs + size.target;
  return (
    <BarTextLimit>
      <View style={styles.card}>
        <View style={styles.head}>
          {besideScale}
          <ScaleButton />
        </View>
        <View style={[styles.rest, { minHeight }]}>
          <View style={styles.notices}>
            <ScrollView
              persistentScrollbar
              alwaysBounceVertical={false}
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          </View>
          {controls}
        </View>
      </View>
    </BarTextLimit>
  );
}

/** A warning is one line of title, and its advice. */
function useWarningHeightPt(): number {
  const textScale = useBarTextScale();
  const linePt = useWindowDimensions().width - 2 * space.gutter;
  const adviceLines = Math.ceil((LONGEST_ADVICE_PT * textScale) / linePt);
  return Math.ceil(
    (typeScale.detail.lineHeight + adviceLines * typeScale.caption.lineHeight) * textScale,
  );
}

const useStyles = stylesFor((colors) => ({
  card: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
  },
  head: { flexDirection: "row", alignItems: "center", gap: space.sm },
  rest: { flexGrow: 1, gap: space.xs },
  notices: { flexGrow: 1 },
  scroller: { position: "absolute", inset: 0 },
  content: { flexGrow: 1, justifyContent: "center" },
}));
