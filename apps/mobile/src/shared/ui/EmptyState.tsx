import { radius, size, space, type Tone } from "@cubeslip/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useIsLargeText } from "./textScale";

interface Props {
  /** Left out with large text, which needs the room. */
  icon?: IconName;
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, tone = "info", title, message, children }: Props) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.state}>
      {illustration}
      {icon && !isLargeText && (
        <View style={[styles.emblem, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} color={tone} size="largeIcon" />
        </View>
      )}
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <Text variant="detail" color="muted" centered>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.gutter,
  },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.xs,
    borderRadius: radius.pill,
  },
  actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.md },
});
