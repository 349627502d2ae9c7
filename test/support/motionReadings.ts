type Vector = readonly [number, number, number];

const G = 9.81;
const INTERVAL_S = 0.033;

/** From gravity in an upright picture (right, down, forward) to the phone's axes, for each way of holding it. */
export const POSES = {
  upright: ([x, y, z]: Vector): Vector => [x, -y, -z],
  "upside down": ([x, y, z]: Vector): Vector => [-x, y, -z],
  "top to the left": ([x, y, z]: Vector): Vector => [-y, -x, -z],
  "top to the right": ([x, y, z]: Vector): Vector => [y, x, -z],
};

let clockS = 5000;

/** A third of a second of device-motion events from a hand that pushes the phone about a little. */
export function motionReadings(platform: string, down: Vector, turnDegPerS: Vector = [0, 0, 0]) {
  return Array.from({ length: 10 }).flatMap((_, index) => {
    const timestamp = (clockS += INTERVAL_S);
    const acceleration = { x: 0.9, y: -0.4 * (index % 2), z: 0.6, timestamp };
    const accelerationIncludingGravity = {
      x: acceleration.x + G * down[0],
      y: acceleration.y + G * down[1],
      z: acceleration.z + G * down[2],
      timestamp,
    };
    const [aboutX, beta, aboutZ] = turnDegPerS;
    const [alpha, gamma] = platform === "iOS" ? [aboutZ, aboutX] : [aboutX, aboutZ];
    const whole = {
      acceleration,
      accelerationIncludingGravity,
      rotationRate: { alpha, beta, gamma },
    };
    // Android sends events before each sensor has reported, and sends old values again.
    return platform === "iOS" ? [whole] : [{ accelerationIncludingGravity }, whole, whole, {}];
  });
}
