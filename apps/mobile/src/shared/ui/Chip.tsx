import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { OneLineText } from "./OneLineText";
import { Text } from "./Text";

interface Props {
  label: string;
  /** For a label that means little when heard alone. */
  spokenLabel?: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Shares a row's whole width with its neighbours, so that more of them fit. */
  fillsRow?: boolean;
  /** Shrinks the label where it would wrap, for a row whose height must not change. */
  oneLine?: boolean;
}

export function Chip({ label, spokenLabel, selected, onPress, icon, fillsRow, oneLine }: Props) {
  const styles = useStyles();
  const Label = oneLine ? OneLineText : Text;
  const ink = selected ? "card" : "secondary";
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-selected={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        fillsRow && styles.filling,
        selected && styles.selected,
        pressed && (selected ? styles.selectedPressed : styles.pressed),
      ]}
    >
      {icon && <Icon name={icon} color={ink} size="smallIcon" />}
      <Label variant="detail" weight="semibold" color={ink} centered style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
}

export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = stylesFor((colors) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    minHeight: size.target,
    minWidth: size.largeTarget,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  filling: { flexGrow: 1, paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  selectedPressed: { backgroundColor: colors.secondary },
}));
