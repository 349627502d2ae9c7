import { radius, size, space, stroke, typeScale } from "@cubeslip/design-tokens";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { stylesFor, useColors } from "@/shared/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface Props extends Omit<TextInputProps, "style"> {
  label: string;
  /** For a field whose placeholder names it, such as search. Screen readers still get the label. */
  labelHidden?: boolean;
  /** Large, spaced characters, for a code that is copied by eye. */
  spaced?: boolean;
  icon?: IconName;
  unit?: string;
  /** Buttons inside the field, after the text. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: Props) {
  const { label, labelHidden, spaced, icon, unit, trailing, hint, error, style, ...input } = props;
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const invalid = error !== undefined;
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!labelHidden && (
        <Text aria-hidden variant="detail" weight="medium" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="muted" />
          </View>
        )}
        <TextInput
          {...input}
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          // Left on, Android selects all again when the field next moves, and a key wipes the text.
          selectTextOnFocus={input.selectTextOnFocus && !focused}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, spaced && styles.spaced]}
        />
        {unit !== undefined && (
          <Text aria-hidden variant="detail" color="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      {invalid && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!invalid && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = stylesFor((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: stroke.hairline,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: "solid",
    outlineWidth: stroke.hairline,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    // The box around the input shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.target, paddingVertical: space.md, textAlignVertical: "top" },
  spaced: {
    minHeight: size.largeTarget,
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    letterSpacing: space.sm,
    textAlign: "center",
  },
  unit: { paddingRight: space.md },
}));
