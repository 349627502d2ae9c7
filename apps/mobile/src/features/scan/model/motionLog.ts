import type { MotionReading } from "@/shared/device";

/** In the phone's axes: x to the right, y to the top, z out of the screen. */
export type PhoneVector = readonly [number, number, number];

/** Long enough to average a hand's tremor away, short enough to follow its aim. */
const AVERAGED_S = 0.25;
/** A tap itself rocks the phone by about a degree. Past these, the tap's gravity is not the still's. */
const MOST_TILT_DEG = 2.5;
const MOST_TURN_DEG = 5;

const NO_TURN: PhoneVector = [0, 0, 0];

export interface Attitude {
  /** A unit vector along gravity. */
  down: PhoneVector;
  turnDegPerS: number;
  /** How long the sensors have been reporting. */
  elapsedS: number;
}

export type MotionLog = ReturnType<typeof createMotionLog>;

/** Turns either platform's raw readings into how the phone is held. */
export function createMotionLog() {
  let recent: { atS: number; gravity: PhoneVector; turnRate: PhoneVector }[] = [];
  let attitude: Attitude | null = null;
  // The platforms order the turn's axes differently, so only its length means anything.
  let turnedDeg = NO_TURN;
  let onAttitude: ((latest: Attitude) => void) | null = null;

  function add({ acceleration, accelerationIncludingGravity: total, rotationRate }: MotionReading) {
    const lastS = recent.at(-1)?.atS;
    if (!acceleration || !total || total.timestamp === lastS) return;

    const atS = total.timestamp;
    const stepS = Math.min(atS - (lastS ?? atS), AVERAGED_S);
    const gravity = minus(
      [total.x, total.y, total.z],
      [acceleration.x, acceleration.y, acceleration.z],
    );
    const turnRate: PhoneVector = rotationRate
      ? [rotationRate.alpha, rotationRate.beta, rotationRate.gamma]
      : NO_TURN;
    recent = [...recent.filter((each) => atS - each.atS < AVERAGED_S), { atS, gravity, turnRate }];
    turnedDeg = plus(turnedDeg, times(turnRate, stepS));

    const pull = recent.map((each) => each.gravity).reduce(plus);
    attitude = {
      down: times(pull, 1 / Math.hypot(...pull)),
      turnDegPerS: Math.hypot(...recent.map((each) => each.turnRate).reduce(plus)) / recent.length,
      elapsedS: (attitude?.elapsedS ?? 0) + stepS,
    };
    onAttitude?.(attitude);
  }

  /** Starts a watch. The returned function ends it, and says whether the phone moved meanwhile. */
  function watchForMovement(): () => boolean {
    const start = { down: attitude?.down, turnedDeg };
    let moved = false;
    onAttitude = ({ down }) => {
      // Between unit vectors this close, the distance is the angle in radians.
      const tiltDeg = (Math.hypot(...minus(down, start.down ?? down)) * 180) / Math.PI;
      const turnDeg = Math.hypot(...minus(turnedDeg, start.turnedDeg));
      moved ||= tiltDeg > MOST_TILT_DEG || turnDeg > MOST_TURN_DEG;
    };
    return () => {
      onAttitude = null;
      return moved;
    };
  }

  return { add, watchForMovement, attitude: () => attitude };
}

function plus(a: PhoneVector, b: PhoneVector): PhoneVector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

function minus(a: PhoneVector, b: PhoneVector): PhoneVector {
  return plus(a, times(b, -1));
}

function times([x, y, z]: PhoneVector, factor: number): PhoneVector {
  return [x * factor, y * factor, z * factor];
}
