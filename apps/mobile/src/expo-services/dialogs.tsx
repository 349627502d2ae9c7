import DateTimePicker from "@react-native-community/datetimepicker";
import { Alert, Platform } from "react-native";
import type { DatePickerProps, Dialogs, Question } from "@/shared/device";
import { useColors } from "@/shared/theme";

function confirm({ title, message, confirmLabel, cancelLabel }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

function DatePicker({ label, value, onPick, onCancel }: DatePickerProps) {
  const colors = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      accentColor={colors.accent}
      value={value}
      onValueChange={(_, date) => onPick(date)}
      onDismiss={onCancel}
    />
  );
}

export const dialogs: Dialogs = { confirm, DatePicker };
