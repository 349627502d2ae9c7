import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import type { ComponentProps, ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";
import { stylesFor, useColors } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Segments } from "./Segments";
import { Text } from "./Text";
import { useIsLargeText } from "./textScale";

/** Holds the rows that end a titled card, and runs them to its edges. */
export function CardRows({ children }: { children: ReactNode }) {
  return <View style={useStyles().rows}>{children}</View>;
}

export function ValueRow({ label, value }: { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[styles.row, styles.wrapping]}>
      <Text style={styles.words}>{label}</Text>
      <Text color="muted" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

type SegmentsRowProps<Value extends string | number> = ComponentProps<typeof Segments<Value>> & {
  hint?: string;
  /** A banner under the row, such as why its choice was not saved. */
  notice?: ReactNode;
};

/** A pair of segments sits beside its label where it fits. More, or large ones, get a line of their own. */
export function SegmentsRow<Value extends string | number>({
  hint,
  notice,
  ...segments
}: SegmentsRowProps<Value>) {
  const styles = useStyles();
  const sitsBeside = !useIsLargeText() && segments.options.length === 2;
  return (
    <>
      <View style={[styles.row, styles.wrapping]}>
        <Text style={styles.words}>{segments.label}</Text>
        <View style={!sitsBeside && styles.wholeLine}>
          <Segments {...segments} compact={sitsBeside} />
        </View>
        {hint !== undefined && (
          <Text variant="caption" color="muted" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      {notice && <View style={styles.notice}>{notice}</View>}
    </>
  );
}

interface ActionRowProps {
  label: string;
  icon: IconName;
  destructive?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  onPress: () => void;
  /** A banner under the row, such as why its action failed. */
  notice?: ReactNode;
}

export function ActionRow({ label, icon, destructive, busy, onPress, notice }: ActionRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = destructive ? "danger" : "text";
  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={busy}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Text weight="semibold" color={ink} style={styles.words}>
          {label}
        </Text>
        {busy ? <ActivityIndicator color={colors[ink]} /> : <Icon name={icon} color={ink} />}
      </Pressable>
      {notice && <View style={styles.notice}>{notice}</View>}
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  rows: {
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: "hidden",
  },
  row: {
    minHeight: size.largeTarget,
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: stroke.hairline,
    borderColor: colors.hairline,
  },
  wrapping: { flexWrap: "wrap", alignContent: "center", rowGap: space.xs },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: "100%" },
  wholeLine: { width: "100%" },
  hint: { width: "100%", paddingBottom: space.sm },
  notice: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  pressed: { backgroundColor: colors.pressed },
}));
