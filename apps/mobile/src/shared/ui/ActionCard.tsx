import { Pressable, StyleSheet, View } from "react-native";
import { useColors } from "@/shared/theme";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A card that is one large button, with a line that says what it leads to. */
export function ActionCard({ icon, title, detail, onPress, disabled }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      disabled={disabled}
      onPress={() => onPress()}
    >
      {({ pressed }) => (
        <Card style={[styles.card, pressed && { backgroundColor: colors.pressed }]}>
          <Icon name={icon} color={disabled ? "muted" : "accent"} />
          <View style={styles.words}>
            <Text weight="semibold" color={disabled ? "muted" : "text"}>
              {title}
            </Text>
            <Text variant="detail" color="muted">
              {detail}
            </Text>
          </View>
          <Icon name="chevron-forward" color="muted" size="smallIcon" />
        </Card>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1 },
});
