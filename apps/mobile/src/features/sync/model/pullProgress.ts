import { definePreference } from "@/shared/storage";

export interface PullProgress {
  /** The server's own mark of how far this phone has pulled. Null before the first pull. */
  cursor: string | null;
  /** When a pull last reached the end. Null until the first restore is complete. */
  lastPulledAt: string | null;
  /** Of a pull that takes several pages: the records received, and those still to come. */
  received: number;
  remaining: number;
}

export const pullProgress = definePreference<PullProgress>("pullProgress", {
  cursor: null,
  lastPulledAt: null,
  received: 0,
  remaining: 0,
});
