import type { Question } from "@/shared/device";
import type { Draft } from "./draft";

export function discardQuestion({ editOf }: Draft): Question {
  return {
    title: editOf ? "Discard your changes?" : "Discard the unsaved measurement?",
    message: editOf
      ? "The saved measurement stays as it was."
      : "What you scanned and typed will be lost.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
  };
}
