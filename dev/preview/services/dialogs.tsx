import { format, parseISO } from "date-fns";
import type { DatePickerProps, Dialogs } from "@/shared/device";

function DatePicker({ label, value, onPick, onCancel }: DatePickerProps) {
  return (
    <input
      type="date"
      autoFocus
      required
      min="2000-01-01"
      aria-label={label}
      defaultValue={format(value, "yyyy-MM-dd")}
      onChange={({ target }) => target.validity.valid && onPick(parseISO(target.value))}
      onKeyDown={({ key }) => key === "Escape" && onCancel()}
      style={{ padding: 12, fontSize: 16, colorScheme: "light dark" }}
    />
  );
}

export const dialogs: Dialogs = {
  confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`),
  DatePicker,
};
