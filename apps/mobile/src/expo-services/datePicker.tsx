import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";
import type { DatePickerProps } from "@/shared/device";
import { useColors } from "@/shared/theme";

function InlineCalendar({ label, value, onPick }: DatePickerProps) {
  const colors = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      // It sets its own width, which on a small phone can be more than a card's.
      style={{ alignSelf: "center" }}
      accentColor={colors.accent}
      value={value}
      onValueChange={(_, date) => onPick(date)}
    />
  );
}

/** Opened once by hand: the library's component resets the chosen day whenever its parent renders. */
function CalendarDialog({ value, onPick, onCancel }: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      onValueChange: (_, date) => onPick(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);
  return null;
}

export const DatePicker = Platform.OS === "ios" ? InlineCalendar : CalendarDialog;
