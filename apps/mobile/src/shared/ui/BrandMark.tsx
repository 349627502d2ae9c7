import { brandMark } from "@cubeslip/design-tokens";
import Svg, { Path } from "react-native-svg";

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={brandMark.viewBox}>
      {[brandMark.tile, ...brandMark.faces].map(({ path, fill }) => (
        <Path key={path} d={path} fill={fill} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
