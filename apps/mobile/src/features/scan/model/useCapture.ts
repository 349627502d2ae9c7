import type { PhoneHeightSample } from "@cubeslip/scan-geometry";
import { useMutation } from "@tanstack/react-query";
import { useApplyScan } from "@/entities/draft/model/useDraft";
import { keepSnapshot } from "@/entities/snapshot/model/snapshotFiles";
import { useDevice, type Picture } from "@/shared/device";
import { useUserStorage } from "@/shared/storage";
import { rememberCapture } from "./scanHabits";
import { useScan, useShownReading } from "./useScan";

const GO_ON_WITHOUT_PICTURE = {
  title: "The picture could not be kept",
  message: "The phone may be out of space. Your sizes are safe, and you can save them without it.",
  confirmLabel: "Go on without it",
  cancelLabel: "Back to the scan",
};

/** Capture: hands the sizes as shown, with a snapshot, to the draft. */
export function useCapture(onCaptured: () => void) {
  const { crypto, dialogs, system } = useDevice();
  const { db, snapshots } = useUserStorage();
  const scan = useScan();
  const reading = useShownReading();
  const applyScan = useApplyScan();

  // Habits are a convenience: failing to keep them must not hold up a measurement.
  const learning = useMutation({
    mutationFn: (sample: PhoneHeightSample | null) => rememberCapture(db, sample),
  });

  const keeping = useMutation({
    /** Resolves to null when the person goes on without a snapshot, and rejects when they stay. */
    async mutationFn(picture: Picture) {
      try {
        return await keepSnapshot(snapshots, crypto, await picture.toSnapshot());
      } catch (error) {
        if (await dialogs.confirm(GO_ON_WITHOUT_PICTURE)) return null;
        throw error;
      }
    },
    onError: () => scan.setFrozen(false),
  });

  return function capture() {
    const { held, drag, choice, isFrozen } = scan.store.getState();
    if (!held || !reading || drag || isFrozen) return;
    const { lengthIn, widthIn, heightIn, marginIn, confidence, outline, advice } = reading;
    const evidence = { scale: choice.kind, marginIn, outline };
    scan.setFrozen(true);
    keeping.mutate(held.marking.still.picture, {
      // Given here, it is not called once the person has left the screen.
      onSuccess(snapshotRef) {
        learning.mutate(held.fit?.phoneHeight ?? null);
        applyScan({ lengthIn, widthIn, heightIn, confidence, evidence, snapshotRef, advice });
        system.vibrate("success");
        onCaptured();
      },
    });
  };
}
