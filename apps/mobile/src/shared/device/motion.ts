/** In m/s², in the phone's axes: x to the right, y to the top, z out of the screen. */
interface Acceleration {
  x: number;
  y: number;
  z: number;
  /** In seconds. Android sends old values again under their old timestamp. */
  timestamp: number;
}

/** One device-motion event as the platform sends it. Android can leave out any key. */
export interface MotionReading {
  acceleration?: Acceleration | null;
  accelerationIncludingGravity?: Acceleration;
  /** In degrees a second. The platforms swap alpha and gamma. */
  rotationRate?: { alpha: number; beta: number; gamma: number } | null;
}

export interface Motion {
  isAvailable(): Promise<boolean>;
  /** Sends about 30 readings a second until the returned function is called. */
  listen(onReading: (reading: MotionReading) => void): () => void;
}
