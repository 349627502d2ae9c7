import { useState } from "react";
import type { TextInput } from "react-native";
import { FIELD_NAMES, type FieldName, type Readings } from "./readFields";

/** Leads Next from field to field, and holds back the error of one that is still being typed. */
export function useFieldFocus(readings: Readings) {
  const [inputs] = useState(() => new Map<FieldName, TextInput | null>());
  const [focused, setFocused] = useState<FieldName | null>(null);

  const moveTo = (name: FieldName) => inputs.get(name)?.focus();

  function errorOf(name: FieldName) {
    const reading = readings[name];
    const isWrong =
      reading.status === "error" || (reading.status === "partial" && name !== focused);
    return isWrong ? reading.message : undefined;
  }

  function propsOf(name: FieldName) {
    const next = FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1];
    return {
      ref: (input: TextInput | null) => void inputs.set(name, input),
      error: errorOf(name),
      onFocus: () => setFocused(name),
      onBlur: () => setFocused((current) => (current === name ? null : current)),
      ...(next && { ...NEXT_KEY, onSubmitEditing: () => moveTo(next) }),
    };
  }

  return { focusedInput: focused && inputs.get(focused), moveTo, propsOf };
}

// The iOS number pads have no return key: naming one adds it above them.
const NEXT_KEY = { returnKeyType: "next", submitBehavior: "submit" } as const;

export type FieldFocus = ReturnType<typeof useFieldFocus>;
