import { radius, space, type Tone } from "@cubeslip/design-tokens";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} color={tone} size="smallIcon" />}
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    // A pill on one line, and still clear of the words on two.
    borderRadius: radius.summary,
  },
  label: { flexShrink: 1 },
});
