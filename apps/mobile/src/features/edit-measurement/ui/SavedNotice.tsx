import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import { View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Icon, Text } from "@/shared/ui";

/** Stands in a top bar in place of its title, and is no taller, so that nothing below moves. */
export function SavedNotice({ words }: { words: string }) {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="checkmark-circle-outline" color="success" />
      <Text variant="detail" weight="semibold" color="success" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  notice: {
    flex: 1,
    minHeight: size.target,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    borderRadius: radius.control,
    borderWidth: stroke.hairline,
    borderColor: colors.success,
    backgroundColor: colors.successTint,
  },
  words: { flexShrink: 1 },
}));
