import type { Motion, MotionReading } from "@/shared/device";
import { useControls } from "../controls";
import { DOCK_SCENES } from "../scene/dockScenes";

const GRAVITY_M_PER_S2 = 9.81;
const READING_INTERVAL_MS = 33;
const SHAKE_DEG_PER_S = 60;

/** What an upright phone would report while it looks at the drawn scene. */
function reading(): MotionReading {
  const { scene, motion } = useControls.getState();
  const [right, down, forward] = DOCK_SCENES[scene].view.gravity;
  const timestamp = performance.now() / 1000;
  return {
    acceleration: { x: 0, y: 0, z: 0, timestamp },
    accelerationIncludingGravity: {
      x: right * GRAVITY_M_PER_S2,
      y: -down * GRAVITY_M_PER_S2,
      z: -forward * GRAVITY_M_PER_S2,
      timestamp,
    },
    rotationRate: { alpha: motion === "shaking" ? SHAKE_DEG_PER_S : 0, beta: 0, gamma: 0 },
  };
}

export const motion: Motion = {
  async isAvailable() {
    const controls = useControls.getState();
    return controls.motion !== "missing" && controls.photo === null;
  },
  listen(onReading) {
    const timer = setInterval(() => onReading(reading()), READING_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
