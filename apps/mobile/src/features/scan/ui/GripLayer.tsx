import { size } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { gripsOf, type Grip } from "../model/grips";
import { gripLabel } from "../model/prompts";
import { measuredNow } from "../model/scanStore";
import { keptInPicture } from "../model/touch";
import { useScan, useScanState } from "../model/useScan";
import { GripShape } from "./GripShape";

const NUDGE_PT = 2;
const NUDGES = [
  { name: "left", label: "Move left", x: -1, y: 0 },
  { name: "right", label: "Move right", x: 1, y: 0 },
  { name: "up", label: "Move up", x: 0, y: -1 },
  { name: "down", label: "Move down", x: 0, y: 1 },
];
const NUDGE_ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

/** Every mark, offer and handle but the one under the finger. A screen reader can nudge each. */
export function GripLayer({ pxPerPt }: { pxPerPt: number }) {
  const scan = useScan();
  const measured = useScanState(measuredNow);
  const dragged = useScanState((state) => state.drag?.name);
  if (!measured) return null;
  const { picture } = measured.marking.still;

  function nudge(grip: Grip, actionName: string) {
    const way = NUDGES.find(({ name }) => name === actionName);
    if (!way) return;
    const stepPx = NUDGE_PT * pxPerPt;
    scan.place(
      grip.name,
      keptInPicture({ x: grip.x + way.x * stepPx, y: grip.y + way.y * stepPx }, picture),
    );
  }

  return gripsOf(measured).map((grip) => (
    <View
      key={grip.name}
      accessible
      aria-label={gripLabel(grip)}
      accessibilityActions={NUDGE_ACTIONS}
      onAccessibilityAction={(event) => nudge(grip, event.nativeEvent.actionName)}
      style={[
        styles.centred,
        grip.name === dragged && styles.lifted,
        { left: grip.x / pxPerPt, top: grip.y / pxPerPt },
      ]}
    >
      <GripShape kind={grip.kind} name={grip.name} />
    </View>
  ));
}

const styles = StyleSheet.create({
  centred: { position: "absolute", margin: -size.largeIcon / 2 },
  lifted: { opacity: 0 },
});
