import { size as sizes, type ColorName } from "@cubeslip/design-tokens";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useColors } from "@/shared/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: "smallIcon" | "icon" | "largeIcon";
}

/** Hidden from screen readers: whatever holds an icon carries the label. */
export function Icon({ name, color = "text", size = "icon" }: Props) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={sizes[size]} />;
}
