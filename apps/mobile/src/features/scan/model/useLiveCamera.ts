import { useEffect, useRef, useState } from "react";
import { createStore } from "zustand";
import { useDevice, type Shutter } from "@/shared/device";
import { createMotionLog, type Attitude } from "./motionLog";
import { takeStill, type RetakeReason } from "./takeStill";
import { useScan } from "./useScan";

export type LiveCamera = ReturnType<typeof useLiveCamera>;

/** The live view's sensors and shutter. The sensors run for as long as its caller is mounted. */
export function useLiveCamera() {
  const { motion, system } = useDevice();
  const scan = useScan();
  const [motionLog] = useState(createMotionLog);
  // A store of its own, so that thirty readings a second redraw only the overlay.
  const [attitudes] = useState(() => createStore<Attitude | null>(() => null));
  const [hasSensors, setHasSensors] = useState<boolean>();
  /** Null until the camera is ready. */
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const [isTaking, setIsTaking] = useState(false);
  const [retakeReason, setRetakeReason] = useState<RetakeReason | null>(null);
  const awaitedStill = useRef<Promise<unknown> | null>(null);

  useEffect(() => {
    motion.isAvailable().then(setHasSensors, () => setHasSensors(false));
  }, [motion]);

  useEffect(() => {
    if (!hasSensors) return;
    return motion.listen((reading) => {
      motionLog.add(reading);
      attitudes.setState(motionLog.attitude(), true);
    });
  }, [hasSensors, motion, motionLog, attitudes]);

  // A still that arrives after the person has left is not wanted.
  useEffect(() => () => void (awaitedStill.current = null), []);

  async function holdPicture() {
    if (!shutter || awaitedStill.current) return;
    const taking = takeStill(shutter, motionLog);
    awaitedStill.current = taking;
    setIsTaking(true);
    setRetakeReason(null);

    const outcome = await taking;
    const isWanted = awaitedStill.current === taking;
    awaitedStill.current = null;
    setIsTaking(false);
    if (typeof outcome === "string") return setRetakeReason(outcome);
    if (!isWanted) return outcome.picture.discard();
    system.vibrate("tick");
    scan.hold(outcome);
  }

  return {
    attitudes,
    lacksSensors: hasSensors === false,
    isReady: shutter !== null && hasSensors !== undefined,
    isTaking,
    retakeReason,
    setShutter,
    holdPicture: () => void holdPicture(),
  };
}
