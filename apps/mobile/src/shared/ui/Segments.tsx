import { radius, size, space, stroke } from "@cubeslip/design-tokens";
import { Pressable, View } from "react-native";
import { stylesFor } from "@/shared/theme";
import { Text } from "./Text";
import { useIsLargeText } from "./textScale";

interface Props<Value> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  labelOf?: (value: Value) => string;
  /** Needed beside anything else in a row: on a phone, growing segments take all of its width. */
  compact?: boolean;
}

export function Segments<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, labelOf = String, compact } = props;
  const styles = useStyles();
  const isTwoByTwo = useIsLargeText() && options.length === 4;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.target, !compact && styles.growing, isTwoByTwo && styles.half]}
          >
            {({ pressed }) => (
              <View style={[styles.segment, chosen && styles.thumb, pressed && styles.pressed]}>
                <Text
                  variant="detail"
                  weight="semibold"
                  color={chosen ? "accent" : "muted"}
                  centered
                >
                  {labelOf(option)}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  target: {
    flexShrink: 1,
    minHeight: size.target,
    minWidth: size.largeTarget,
    padding: space.xs,
  },
  growing: { flexGrow: 1 },
  half: { minWidth: "50%" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    borderWidth: stroke.hairline,
    borderColor: "transparent",
  },
  thumb: { borderColor: colors.hairline, backgroundColor: colors.card },
  pressed: { backgroundColor: colors.pressed },
}));
