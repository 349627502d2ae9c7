import { Banner } from "@/shared/ui";
import type { SharingState } from "../model/useFileSharing";

const FAILURES: Partial<Record<SharingState["stage"], { title: string; message: string }>> = {
  notMade: {
    title: "The file could not be made",
    message: "Check that the phone has free space, then try again.",
  },
  notShared: {
    title: "The share sheet did not open",
    message: "Nothing was sent. Try again.",
  },
};

export function SharingFailure({ stage }: Pick<SharingState, "stage">) {
  const failure = FAILURES[stage];
  return failure ? <Banner tone="danger" {...failure} /> : null;
}
