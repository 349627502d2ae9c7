import { useDevice } from "@/shared/device";
import { useLeaveGuard } from "@/shared/lib/useLeaveGuard";
import type { ScanState } from "./scanStore";
import { useScanState } from "./useScan";

const LEAVE_QUESTION = {
  title: "Leave this scan?",
  message: "The picture and its marks will be lost.",
  confirmLabel: "Leave",
  cancelLabel: "Keep marking",
};

/** Asks before marks are left: Android takes a drag from the picture's edge for its back gesture. */
export function useMarksGuard(): void {
  const { dialogs } = useDevice();
  useLeaveGuard(useScanState(hasUncapturedMarks), () => dialogs.confirm(LEAVE_QUESTION));
}

function hasUncapturedMarks({ held, first, isFrozen }: ScanState): boolean {
  return !isFrozen && [first, held].some((each) => each !== null && each.marking.steps.length > 0);
}
