import { size, stroke } from "@cubeslip/design-tokens";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { useColors } from "@/shared/theme";

const CARTON_SIDE = 28;

const CARTONS = [
  { x: 37, y: 96 },
  { x: 70, y: 96 },
  { x: 70, y: 66 },
  { x: 103, y: 96 },
  { x: 103, y: 66 },
];

/** Cartons on a pallet, stacked like the bars of a chart, with the last one still to come. */
export function RisingCartons() {
  const colors = useColors();
  const carton = { width: CARTON_SIDE, height: CARTON_SIDE, rx: 3 };
  const line = { fill: "none", strokeWidth: stroke.bold, strokeLinecap: "round" } as const;
  return (
    <Svg aria-hidden width={size.illustration} height={size.illustration} viewBox="0 0 168 168">
      <Circle cx={84} cy={84} r={80} fill={colors.infoTint} />
      {CARTONS.map(({ x, y }) => (
        <G key={`${x} ${y}`} transform={`translate(${x} ${y})`}>
          <Rect {...carton} fill={colors.action} />
          <Path d="M11 0h6v10l-3-2-3 2Z" fill={colors.onSummary} />
          <Path {...line} d="M5 23h7" stroke={colors.onAction} />
        </G>
      ))}
      <Rect {...carton} {...line} x={103} y={35} stroke={colors.accent} strokeDasharray="3 5" />
      <Path
        {...line}
        d="M38 80 56 56l12 0 20-18m-9 0h9v9"
        stroke={colors.accent}
        strokeLinejoin="round"
      />
      <Path d="M31 126h106v5h-4v7h-14v-7H91v7H77v-7H49v7H35v-7h-4Z" fill={colors.secondary} />
    </Svg>
  );
}
