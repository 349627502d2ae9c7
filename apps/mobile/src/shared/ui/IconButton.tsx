import { radius, size, type ColorName } from "@cubeslip/design-tokens";
import { Pressable } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={icon} color={disabled ? "inputBorder" : color} />
    </Pressable>
  );
}

const useStyles = stylesFor((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.pressed },
}));
