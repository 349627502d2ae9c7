import type { LengthUnit } from "@cubeslip/freight";
import { useStore } from "zustand";
import { useDevice } from "@/shared/device";
import { requiredContext } from "@/shared/lib/requiredContext";
import { withScan, type CapturedScan } from "./capturedScan";
import type { DraftState, DraftStore } from "./draftStore";

export const [DraftContext, useDraftStore] = requiredContext<DraftStore>("DraftContext");

export function useDraft<Part>(select: (state: DraftState) => Part): Part {
  return useStore(useDraftStore(), select);
}

export function useDraftLengthUnit(): LengthUnit {
  return useDraft((state) => state.draft.fields.lengthUnit);
}

export function useApplyScan(): (scan: CapturedScan) => void {
  const change = useDraft((state) => state.change);
  const { decimalMark } = useDevice().system;
  return (scan) => change((fields) => withScan(fields, scan, decimalMark));
}
