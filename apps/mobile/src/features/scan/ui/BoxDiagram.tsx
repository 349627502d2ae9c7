import { stroke } from "@cubeslip/design-tokens";
import { DECK_MARKS, SHEET_MARKS, type EdgeScale, type MarkName } from "@cubeslip/scan-geometry";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";
import { useColors } from "@/shared/theme";
import { isOneOf } from "../model/marking";

/** A box seen from off its near corner, and a sheet on the floor, each on a grid of 48. */
const PLACES: Record<MarkName, readonly [number, number]> = {
  topFar: [24, 5],
  topLeft: [7, 11],
  topRight: [41, 11],
  topNear: [24, 19],
  deckLeft: [7, 27],
  deckRight: [41, 27],
  deckNear: [24, 36],
  floorLeft: [7, 33],
  floorRight: [41, 33],
  floorNear: [24, 42],
  sheet1: [13, 14],
  sheet2: [35, 14],
  sheet3: [42, 36],
  sheet4: [6, 36],
};

const through = (...corners: MarkName[]) =>
  `M${corners.map((name) => PLACES[name].join(" ")).join("L")}`;

const SHEET = `${through(...SHEET_MARKS)}Z`;
const SILHOUETTE = `${through("floorNear", "floorLeft", "topLeft", "topFar", "topRight", "floorRight")}Z`;
const INNER_EDGES = through("topLeft", "topNear", "topRight") + through("topNear", "floorNear");
const DECK = through("deckLeft", "deckNear", "deckRight");
const EDGE_ENDS = { left: "floorLeft", right: "floorRight", height: "topNear" } as const;

interface CornerProps {
  marked: readonly MarkName[];
  next?: MarkName;
  sizePt: number;
}

/** Which corners are marked, and which is next. */
export function CornerDiagram({ marked, next, sizePt }: CornerProps) {
  const colors = useColors();
  const isOfSheet = (name?: MarkName) => isOneOf(SHEET_MARKS, name);
  const dots = marked.filter((name) => isOfSheet(name) === isOfSheet(next));
  return (
    <Drawing sizePt={sizePt}>
      {isOfSheet(next) ? <Path d={SHEET} fill={colors.inset} /> : <BoxShape />}
      {isOneOf(DECK_MARKS, next) && <Path d={DECK} />}
      {dots.map((name) => (
        <Circle
          key={name}
          cx={PLACES[name][0]}
          cy={PLACES[name][1]}
          r={2.5}
          fill={colors.text}
          stroke="none"
        />
      ))}
      {next && (
        <Circle
          cx={PLACES[next][0]}
          cy={PLACES[next][1]}
          r={4.25}
          fill={colors.action}
          stroke={colors.text}
        />
      )}
    </Drawing>
  );
}

/** Which edge is the known one. */
export function EdgeDiagram({ edge, sizePt }: { edge: EdgeScale["edge"]; sizePt: number }) {
  const colors = useColors();
  return (
    <Drawing sizePt={sizePt}>
      <BoxShape />
      <Path
        d={through("floorNear", EDGE_ENDS[edge])}
        stroke={colors.action}
        strokeWidth={stroke.heavy}
      />
    </Drawing>
  );
}

export function BoxShape() {
  const colors = useColors();
  return (
    <>
      <Path d={SILHOUETTE} fill={colors.inset} />
      <Path d={INNER_EDGES} />
    </>
  );
}

/** A line drawing on the grid of 48. The words beside it speak for it. */
export function Drawing({ sizePt, children }: { sizePt: number; children: ReactNode }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={sizePt} height={sizePt} viewBox="0 0 48 48">
        <G
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
