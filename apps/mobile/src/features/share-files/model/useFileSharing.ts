import { useEffect, useRef, useState } from "react";
import {
  makeFiles,
  type ExportedFile,
  type FileMaker,
} from "@/entities/exported-file/model/makeFiles";
import { useDevice } from "@/shared/device";
import { useUserStorage, type UserStorage } from "@/shared/storage";

export type SharingState =
  | { stage: "idle" | "sharing" | "notMade" | "notShared" }
  | { stage: "making"; fractionDone: number }
  /** The share sheet takes one file at a time, so the person picks each of several. */
  | { stage: "several"; files: ExportedFile[] };

/** Takes back what making a file recorded, when its share sheet does not open. */
type IfNotShared = (storage: UserStorage) => Promise<void>;

/** Makes files and hands them to the share sheet. Leaving the screen cancels. */
export function useFileSharing() {
  const storage = useUserStorage();
  const { sharing } = useDevice();
  const [state, setState] = useState<SharingState>({ stage: "idle" });
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  /** Ignores a double tap: Android refuses a second share sheet. */
  async function runAlone(work: (signal: AbortSignal) => Promise<SharingState>) {
    if (running.current) return;
    running.current = new AbortController();
    setState(await work(running.current.signal).catch(() => ({ stage: "notMade" }) as const));
    running.current = null;
  }

  async function openShareSheet(share: () => Promise<void>): Promise<SharingState> {
    setState({ stage: "sharing" });
    try {
      await share();
      return { stage: "idle" };
    } catch {
      return { stage: "notShared" };
    }
  }

  async function makeAndShare(
    make: FileMaker,
    signal: AbortSignal,
    ifNotShared?: IfNotShared,
  ): Promise<SharingState> {
    const onProgress = (fractionDone: number) => setState({ stage: "making", fractionDone });
    onProgress(0);
    const files = await makeFiles(storage, make, { signal, onProgress });
    const [first] = files;
    if (!first || signal.aborted) return { stage: "idle" };
    if (files.length > 1) return { stage: "several", files };

    const outcome = await openShareSheet(() => sharing.shareFile(first));
    if (outcome.stage === "notShared") await ifNotShared?.(storage);
    return outcome;
  }

  return {
    state,
    shareFiles: (make: FileMaker, ifNotShared?: IfNotShared) =>
      void runAlone((signal) => makeAndShare(make, signal, ifNotShared)),
    shareText: (text: string) => void runAlone(() => openShareSheet(() => sharing.shareText(text))),
    cancel: () => running.current?.abort(),
    finish: () => setState({ stage: "idle" }),
  };
}
