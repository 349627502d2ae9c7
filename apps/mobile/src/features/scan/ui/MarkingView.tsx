import { Image, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { BoxOverlay } from "@/entities/snapshot/ui/BoxOverlay";
import type { Measured } from "../model/measureMarking";
import { measuredNow } from "../model/scanStore";
import { useMarkGesture } from "../model/useMarkGesture";
import { useScanState } from "../model/useScan";
import { FingerLayer } from "./FingerLayer";
import { GripLayer } from "./GripLayer";
import { Stage, type ViewSize } from "./Stage";

/** The held still, whole, with its marks and box. */
export function MarkingView({ held }: { held: Measured }) {
  const { widthPx, heightPx } = held.marking.still.picture;
  return (
    <Stage shape={widthPx / heightPx}>{(size) => <MarkedStill held={held} size={size} />}</Stage>
  );
}

function MarkedStill({ held, size }: { held: Measured; size: ViewSize }) {
  const { uri, widthPx } = held.marking.still.picture;
  const pxPerPt = widthPx / size.width;
  const { gesture, hold, isDown } = useMarkGesture(held, pxPerPt);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="still" collapsable={false} style={size}>
        <Image source={{ uri }} fadeDuration={0} style={size} />
        <LiveBox />
        <GripLayer pxPerPt={pxPerPt} />
        <FingerLayer hold={hold} isDown={isDown} uri={uri} view={size} pxPerPt={pxPerPt} />
      </View>
    </GestureDetector>
  );
}

function LiveBox() {
  const measured = useScanState(measuredNow);
  const box = measured?.fit ?? measured?.enclosure;
  return box ? <BoxOverlay outline={box.outline} /> : null;
}
