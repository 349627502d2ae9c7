import { useMemo } from "react";
import { Gesture, State } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useDevice } from "@/shared/device";
import { surfaceOf } from "./grips";
import type { Measured } from "./measureMarking";
import { newestPerFrame } from "./newestPerFrame";
import { beginHold, moveHold, type Hold } from "./touch";
import { useScan } from "./useScan";

/**
 * Touch, slide and lift. The finger is followed on the UI thread, in `hold` and `isDown`; the fit
 * hears of it afterwards, and nothing here waits for its answer.
 */
export function useMarkGesture(held: Measured, pxPerPt: number) {
  const scan = useScan();
  const { system } = useDevice();
  const hold = useSharedValue<Hold | null>(null);
  const isDown = useSharedValue(false);
  const refit = useMemo(
    () => newestPerFrame(({ taken, at }: Hold) => scan.dragTo(taken, at)),
    [scan],
  );

  const gesture = useMemo(() => {
    const surface = surfaceOf(held, pxPerPt);
    const onMove = refit.offer;

    function onLift({ taken, at, changed }: Hold, wasInterrupted: boolean) {
      refit.withdraw();
      if (wasInterrupted || !changed) return scan.cancelDrag();
      system.vibrate("tick");
      scan.place(taken, at);
    }

    function follow({ x, y }: { x: number; y: number }) {
      "worklet";
      const before = hold.get();
      if (!before) return;
      const moved = moveHold(before, { x: x * pxPerPt, y: y * pxPerPt }, surface);
      hold.set(moved);
      scheduleOnRN(onMove, moved);
    }

    return Gesture.Pan()
      .withTestId("marking")
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        "worklet";
        const begun = beginHold({ x: x * pxPerPt, y: y * pxPerPt }, surface);
        hold.set(begun);
        isDown.set(begun !== null);
      })
      .onStart(follow)
      .onUpdate(follow)
      .onFinalize(({ state, numberOfPointers }) => {
        "worklet";
        // A plain tap never becomes a pan and ends as FAILED, but it places a mark all the same.
        // On Android a pinch can end so too, and only its second finger tells the two apart.
        const wasInterrupted = state === State.CANCELLED || numberOfPointers > 1;
        const last = hold.get();
        if (last && isDown.get()) scheduleOnRN(onLift, last, wasInterrupted);
        isDown.set(false);
      });
  }, [held, pxPerPt, scan, system, refit, hold, isDown]);

  return { gesture, hold, isDown };
}
