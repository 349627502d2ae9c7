import { radius, space, stroke, typeScale } from "@cubeslip/design-tokens";
import { format, parseISO } from "date-fns";
import { useRef } from "react";
import type { DatePickerProps, Dialogs } from "@/shared/device";
import { useColors } from "@/shared/theme";
import { Button } from "@/shared/ui";

/** The browser's date field. It waits for Set or Enter, since a half-typed date is a valid one too. */
function DatePicker({ label, value, onPick, onCancel }: DatePickerProps) {
  const colors = useColors();
  const field = useRef<HTMLInputElement>(null);

  function pick() {
    if (field.current?.reportValidity()) onPick(parseISO(field.current.value));
  }

  return (
    <div style={{ display: "flex", gap: space.sm }}>
      <input
        ref={field}
        type="date"
        autoFocus
        required
        min="2000-01-01"
        max="9999-12-31"
        aria-label={label}
        defaultValue={format(value, "yyyy-MM-dd")}
        onKeyDown={({ key }) => {
          if (key === "Enter") pick();
          if (key === "Escape") onCancel();
        }}
        style={{
          flex: 1,
          minWidth: 0,
          padding: space.md,
          border: `${stroke.hairline}px solid ${colors.inputBorder}`,
          borderRadius: radius.control,
          background: colors.card,
          color: colors.text,
          colorScheme: "light dark",
          fontFamily: typeScale.body.fontFamily,
          fontSize: typeScale.body.fontSize,
        }}
      />
      <Button label="Set" kind="secondary" onPress={pick} />
    </div>
  );
}

export const dialogs: Dialogs = {
  confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`),
  DatePicker,
};
