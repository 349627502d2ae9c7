import { useFocusEffect } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useDevice } from "@/shared/device";
import type { ScanHabits } from "../model/scanHabits";
import { createScan } from "../model/scanStore";
import { ScanContext } from "../model/useScan";

/** Holds one scan. The screen stays awake while it has focus, and its pictures go when it closes. */
export function ScanProvider({ habits, children }: { habits: ScanHabits; children: ReactNode }) {
  const { system } = useDevice();
  const [scan] = useState(() => createScan(habits));
  useFocusEffect(system.keepAwake);
  useEffect(() => scan.discardPictures, [scan]);
  return <ScanContext value={scan}>{children}</ScanContext>;
}
