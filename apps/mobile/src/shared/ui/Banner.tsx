import { radius, size, space, type Tone } from "@cubeslip/design-tokens";
import { Pressable, View } from "react-native";
import { stylesFor, useColors } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const TONE_ICONS: Record<Tone, IconName> = {
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline",
  info: "information-circle-outline",
  neutral: "information-circle-outline",
};

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], action }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isFailure = tone === "danger";
  useAnnouncement(isFailure ? title : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View accessible role={isFailure ? "alert" : undefined} style={styles.notice}>
        <Icon name={icon} color={tone} />
        <View style={styles.words}>
          <Text variant="detail" weight="semibold" color={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="detail" color="secondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="detail" weight="bold" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  // The action sits beside a short notice and drops below a long one.
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    borderRadius: radius.control,
  },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  words: { flexShrink: 1 },
  action: {
    minHeight: size.target,
    justifyContent: "center",
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  actionLabel: { textDecorationLine: "underline" },
  pressed: { backgroundColor: colors.pressed },
}));
