import type { PropsWithChildren } from "react";
import { EmptyState } from "@/shared/ui";

export function NoMeasurementsYet({ children }: PropsWithChildren) {
  return (
    <EmptyState
      icon="cube-outline"
      title="No measurements yet"
      message="Scan a pallet or parcel to get its class."
    >
      {children}
    </EmptyState>
  );
}
