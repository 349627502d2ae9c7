import { size, space } from "@cubeslip/design-tokens";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BarTextLimit, IconButton, Text } from "@/shared/ui";

export interface TopBarProps {
  /** The screen's name, or a view to stand in its place. */
  title: string | ReactElement;
  /** A tab's screen has no Back button. */
  inTab?: boolean;
  /** Stands where a stacked screen has its Back button. */
  leading?: ReactNode;
  /** One icon button. */
  trailing?: ReactNode;
}

export function TopBar({ title, inTab, leading, trailing }: TopBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {inTab ? leading : <IconButton icon="chevron-back" label="Back" onPress={router.back} />}
      </View>
      <BarTextLimit>
        {typeof title === "string" ? (
          <Text role="heading" variant="heading" centered style={styles.title}>
            {title}
          </Text>
        ) : (
          title
        )}
      </BarTextLimit>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.largeTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.sm,
  },
  side: { width: size.target, alignItems: "center" },
  title: { flex: 1 },
});
