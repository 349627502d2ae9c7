import type { Reading } from "@cubeslip/scan-geometry";
import { useStore } from "zustand";
import { useDraftLengthUnit } from "@/entities/draft/model/useDraft";
import { requiredContext } from "@/shared/lib/requiredContext";
import { scaleHint } from "./prompts";
import { readingOf, type Scan, type ScanState } from "./scanStore";
import { asShown } from "./shownSizes";

export const [ScanContext, useScan] = requiredContext<Scan>("ScanContext");

export function useScanState<Part>(pick: (state: ScanState) => Part): Part {
  return useStore(useScan().store, pick);
}

export function useScaleHint(): string {
  return useScanState(({ choice, phoneHeight }) => scaleHint(choice.kind, phoneHeight));
}

/** The one reading that the card shows and Capture keeps. */
export function useShownReading(): Reading | undefined {
  const state = useStore(useScan().store);
  const unit = useDraftLengthUnit();
  const reading = readingOf(state);
  return reading && asShown(reading, state.choice, unit);
}
