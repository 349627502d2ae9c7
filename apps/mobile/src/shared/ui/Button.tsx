import { radius, size, space, stroke, type ColorName } from "@cubeslip/design-tokens";
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from "react-native";
import { stylesFor, useColors } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Kind = "primary" | "secondary" | "quiet" | "destructive";

const LOOKS: Record<Kind, { ink: ColorName; fill?: ColorName; pressedFill: ColorName }> = {
  primary: { ink: "onAction", fill: "action", pressedFill: "actionPressed" },
  secondary: { ink: "text", fill: "card", pressedFill: "pressed" },
  quiet: { ink: "accent", pressedFill: "pressed" },
  destructive: { ink: "onDestructive", fill: "destructive", pressedFill: "destructivePressed" },
};

interface Props {
  label: string;
  /** For a label that means little when heard alone. */
  spokenLabel?: string;
  onPress: () => void;
  /** A screen has one primary button. */
  kind?: Kind;
  icon?: IconName;
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const {
    label,
    spokenLabel,
    onPress,
    kind = "primary",
    icon,
    compact,
    disabled,
    busy,
    style,
  } = props;
  const styles = useStyles();
  const colors = useColors();
  const look = LOOKS[kind];
  const ink = disabled ? "muted" : look.ink;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        kind === "secondary" && !disabled && styles.outlined,
        look.fill && { backgroundColor: colors[disabled ? "disabled" : look.fill] },
        pressed && { backgroundColor: colors[look.pressedFill] },
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text
        variant={compact ? "detail" : "body"}
        weight="semibold"
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = stylesFor((colors) => ({
  button: {
    minHeight: size.largeTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: stroke.hairline,
    borderColor: "transparent",
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  outlined: { borderColor: colors.inputBorder },
  label: { flexShrink: 1 },
}));
