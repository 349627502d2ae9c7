import { overlayColors, size, stroke } from "@cubeslip/design-tokens";
import type { Face } from "@cubeslip/scan-geometry";
import { memo } from "react";
import { Circle, Path, Svg } from "react-native-svg";
import type { Grip } from "../model/grips";
import { isFace, type GripName } from "../model/marking";

const { edge, guide, halo } = overlayColors;

const DOUBLE_ARROW = "M0 -7V7M-3.5 -3.5 0 -7 3.5 -3.5M-3.5 3.5 0 7 3.5 3.5";
/** Roughly the way that each face slides, seen from off the near corner. */
const ARROW_TURN_DEG: Record<Face, number> = {
  top: 0,
  nearLeft: 60,
  farRight: 60,
  nearRight: -60,
  farLeft: -60,
};

/** A ring leaves the corner itself in view; a dark rim keeps it legible on any picture. */
export const GripShape = memo(function GripShape({
  kind,
  name,
}: {
  kind: Grip["kind"];
  name?: GripName;
}) {
  return (
    <Svg width={size.largeIcon} height={size.largeIcon} viewBox="-16 -16 32 32" fill="none">
      {kind === "mark" && (
        <>
          <Circle r={8} stroke={halo} strokeWidth={stroke.heavy} />
          <Circle r={8} stroke={guide} strokeWidth={stroke.bold} />
          <Circle r={2.5} fill={edge} stroke={halo} />
        </>
      )}
      {kind === "offer" && (
        <>
          <Circle r={11.5} stroke={halo} strokeWidth={stroke.heavy} strokeOpacity={0.6} />
          <Circle r={11.5} stroke={guide} strokeWidth={stroke.bold} strokeDasharray={[4, 4]} />
        </>
      )}
      {name && isFace(name) && (
        <>
          <Circle r={12} fill={guide} stroke={halo} />
          <Path
            d={DOUBLE_ARROW}
            transform={`rotate(${ARROW_TURN_DEG[name]})`}
            stroke={halo}
            strokeWidth={stroke.bold}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
    </Svg>
  );
});
