import { overlayColors } from "@cubeslip/design-tokens";
import type { BoxOutline } from "@cubeslip/freight";
import { StyleSheet, View } from "react-native";
import { G, Path, Svg } from "react-native-svg";
import { outlinePaths } from "../model/outlinePaths";

/** Lines scale with the picture, so the box looks the same at any size. */
const LINES_PER_DIAGONAL = 240;

/** The measured box. It fills its parent and lines up with a `contain` image that does too. */
export function BoxOverlay({ outline }: { outline: BoxOutline }) {
  const { viewBox, faces, visibleEdges, hiddenEdges } = outlinePaths(outline);
  const linePx = Math.hypot(outline.widthPx, outline.heightPx) / LINES_PER_DIAGONAL;
  return (
    <View testID="measured-box" style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path d={faces} fill={overlayColors.face} />
        <G fill="none" strokeLinecap="round">
          <Path
            d={hiddenEdges}
            stroke={overlayColors.faintGuide}
            strokeWidth={linePx / 2}
            strokeDasharray={[2 * linePx, 2 * linePx]}
          />
          {/* Orange alone is lost on cardboard. */}
          <Path d={visibleEdges} stroke={overlayColors.guide} strokeWidth={2 * linePx} />
          <Path d={visibleEdges} stroke={overlayColors.edge} strokeWidth={linePx} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
