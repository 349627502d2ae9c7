import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import { Pressable, View } from "react-native";
import { useDevice } from "@/shared/device";
import { dateOf, dayOf, formatDay, type DayRange } from "@/shared/lib/days";
import { stylesFor } from "@/shared/theme";
import { Text } from "@/shared/ui";
import { moveRangeEnd } from "../model/moveRangeEnd";

const ENDS = ["from", "to"] as const;
const END_LABELS = { from: "From", to: "To" };

interface Props {
  range: DayRange;
  onChange: (range: DayRange) => void;
  /** The end whose calendar is open. */
  picking: keyof DayRange | null;
  setPicking: (end: keyof DayRange | null) => void;
}

/** A range's first and last day. Each opens the phone's own calendar. */
export function RangeEnds({ range, onChange, picking, setPicking }: Props) {
  const styles = useStyles();
  const { DatePicker } = useDevice().dialogs;
  return (
    <>
      <View style={styles.ends}>
        {ENDS.map((end) => (
          <Pressable
            key={end}
            role="button"
            aria-label={`${END_LABELS[end]} ${formatDay(range[end])}`}
            aria-expanded={end === picking}
            onPress={() => setPicking(end === picking ? null : end)}
            style={({ pressed }) => [
              styles.end,
              end === picking && styles.picking,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="caption" color="muted">
              {END_LABELS[end]}
            </Text>
            <Text weight="semibold">{formatDay(range[end])}</Text>
          </Pressable>
        ))}
      </View>
      {picking && (
        <DatePicker
          key={picking}
          label={END_LABELS[picking]}
          value={dateOf(range[picking])}
          onPick={(date) => {
            setPicking(null);
            onChange(moveRangeEnd(range, picking, dayOf(date)));
          }}
          onCancel={() => setPicking(null)}
        />
      )}
    </>
  );
}

const useStyles = stylesFor((colors) => ({
  ends: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  end: {
    flexGrow: 1,
    minHeight: size.largeTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: stroke.hairline,
    borderColor: colors.inputBorder,
  },
  picking: { borderColor: colors.accent, backgroundColor: colors.infoTint },
  pressed: { backgroundColor: colors.pressed },
}));
