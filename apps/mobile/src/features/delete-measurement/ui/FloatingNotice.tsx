import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import { Pressable, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Icon, Text, useAnnouncement, type IconName } from "@/shared/ui";

interface Props {
  icon?: IconName;
  message: string;
  action: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function FloatingNotice({ icon, message, action, onDismiss }: Props) {
  const styles = useStyles();
  useAnnouncement(message);
  const buttonStyle = ({ pressed }: { pressed: boolean }) => [
    styles.button,
    pressed && styles.pressed,
  ];
  return (
    <View style={styles.notice}>
      <View style={styles.words}>
        {icon && <Icon name={icon} color="summaryWarning" />}
        <Text variant="detail" weight="medium" color="onSummary" style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Pressable role="button" onPress={() => action.onPress()} style={buttonStyle}>
          <Text weight="bold" color="summaryFigure">
            {action.label}
          </Text>
        </Pressable>
        {onDismiss && (
          <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={buttonStyle}>
            <Icon name="close" color="summaryLabel" />
          </Pressable>
        )}
      </View>
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  notice: {
    flexDirection: "row",
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: stroke.hairline,
    borderColor: colors.inputBorder,
    backgroundColor: colors.summary,
  },
  words: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  message: { flexShrink: 1 },
  buttons: { flexDirection: "row" },
  button: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  pressed: { backgroundColor: colors.summaryTile },
}));
