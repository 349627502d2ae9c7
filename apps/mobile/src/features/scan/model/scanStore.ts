import {
  crossCheck,
  learnPhoneHeight,
  type PhoneHeightScale,
  type Pixel,
  type Reading,
} from "@cubeslip/scan-geometry";
import { createStore } from "zustand";
import { cornerToPlace } from "./grips";
import { hasPulledTop, withStep, type GripName, type Marking } from "./marking";
import { measureDrag, measureMarking, type Measured } from "./measureMarking";
import { fromNextCorner, type ScaleChoice } from "./scaleChoice";
import type { ScanHabits } from "./scanHabits";
import type { Still } from "./takeStill";
import type { Taken } from "./touch";

export interface ScanState {
  choice: ScaleChoice;
  phoneHeight: PhoneHeightScale;
  /** The still that is being marked; null in the live view. */
  held: Measured | null;
  /** What `held` would come to if the finger lifted now. */
  drag: { name: GripName; measured: Measured } | null;
  /** An odd load's first picture, while a second one checks it. */
  first: Measured | null;
  /** From Capture on, nothing changes the sizes. */
  isFrozen: boolean;
}

export type Scan = ReturnType<typeof createScan>;

/** One visit to the Scan screen: its state, and all that the person can do to it. */
export function createScan(habits: ScanHabits) {
  const phoneHeight = learnPhoneHeight(habits.phoneHeights);
  const store = createStore<ScanState>(() => ({
    choice: habits.choice,
    phoneHeight,
    held: null,
    drag: null,
    first: null,
    isFrozen: false,
  }));
  const { getState: get, setState: set } = store;

  function remark(change: (marking: Marking) => Marking) {
    const { held, isFrozen } = get();
    if (!held || isFrozen) return;
    set({ held: measureMarking(change(held.marking), phoneHeight), drag: null });
  }

  function nameOf(taken: Taken): GripName | undefined {
    const { held } = get();
    if (taken !== "newMark") return taken;
    return held ? cornerToPlace(held) : undefined;
  }

  return {
    store,
    hold(still: Still) {
      const { choice, first } = get();
      const load = first?.marking.load ?? "unstated";
      set({ held: { marking: { still, choice, steps: [], isBox: !first, load } } });
    },
    dragTo(taken: Taken, at: Pixel) {
      const { held, drag, isFrozen } = get();
      const name = nameOf(taken);
      if (!held || !name || isFrozen) return;
      set({ drag: { name, measured: measureDrag(drag?.measured ?? held, name, at, phoneHeight) } });
    },
    cancelDrag: () => set({ drag: null }),
    place(taken: Taken, at: Pixel) {
      const name = nameOf(taken);
      if (name) remark((marking) => withStep(marking, name, at));
    },
    skip: (name: GripName) => remark((marking) => withStep(marking, name, null)),
    undo: () => remark((marking) => ({ ...marking, steps: marking.steps.slice(0, -1) })),
    describeLoad: (said: Partial<Pick<Marking, "isBox" | "load">>) =>
      remark((marking) => ({ ...marking, ...said })),
    chooseScale(choice: ScaleChoice) {
      if (get().isFrozen) return;
      set({ choice });
      remark((marking) => ({ ...marking, choice }));
    },
    retake() {
      discardPictureOf(get().held);
      set({ held: null, drag: null });
    },
    startSecondPicture() {
      const { held, first, choice } = get();
      discardPictureOf(first);
      set({ first: held, held: null, drag: null, choice: fromNextCorner(choice) });
    },
    returnToFirstPicture() {
      const { first } = get();
      if (first) set({ held: first, first: null, choice: first.marking.choice });
    },
    setFrozen: (isFrozen: boolean) => set({ isFrozen }),
    discardPictures: () => [get().held, get().first].forEach(discardPictureOf),
  };
}

export function measuredNow({ held, drag }: ScanState): Measured | null {
  return drag?.measured ?? held;
}

/** The sizes as they stand, not rounded; undefined until the marks make a box. */
export function readingOf(state: ScanState): Reading | undefined {
  const now = measuredNow(state);
  if (!now) return undefined;
  const { fit, enclosure, marking } = now;
  // Boxes start at the same height in both pictures, so one that nobody pulled confirms nothing.
  const firstView = hasPulledTop(marking) ? state.first?.enclosure : undefined;
  return enclosure && firstView ? crossCheck(firstView, enclosure) : (enclosure ?? fit);
}

function discardPictureOf(measured: Measured | null) {
  measured?.marking.still.picture.discard();
}
