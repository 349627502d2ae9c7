import { describe, expect, test, vi } from "vitest";
import { motionReadings, POSES } from "../../../../../../test/support/motionReadings.ts";
import { createMotionLog } from "./motionLog";
import { takeStill } from "./takeStill";

/** Looking down by 37°, and rolled a little. */
const GRAVITY = [0.224, 0.768, 0.6];
const UPRIGHT = POSES.upright(GRAVITY);
const TALL = { widthPx: 1200, heightPx: 1600 };
const WIDE = { widthPx: 1600, heightPx: 1200 };

function take({ before = [], during = [], afterExposure = [], picture = {} }) {
  const motion = createMotionLog();
  before.forEach(motion.add);
  async function takePicture(onExposed) {
    during.forEach(motion.add);
    onExposed();
    afterExposure.forEach(motion.add);
    return { ...TALL, focalLength35Mm: 26, discard() {}, ...picture };
  }
  return takeStill({ takePicture }, motion);
}

describe.each(["iOS", "Android"])("with readings from %s", (platform) => {
  const held = (down = UPRIGHT, turnDegPerS) => motionReadings(platform, down, turnDegPerS);

  test.each([
    ["upright", TALL],
    ["upside down", TALL],
    ["top to the left", WIDE],
    ["top to the right", WIDE],
  ])("a phone held %s gives gravity in its still's own axes", async (pose, picture) => {
    const still = await take({ before: held(POSES[pose](GRAVITY)), picture });

    expect(still.gravity).toEqual(GRAVITY.map((part) => expect.closeTo(part, 6)));
  });

  test("gravity is that of the tap, not of the aiming before it", async () => {
    const still = await take({ before: [...held([0, -1, 0]), ...held()] });

    expect(still.gravity[2]).toBeCloseTo(0.6, 6);
  });

  test("a phone that tilts before the exposure asks for a retake", async () => {
    expect(await take({ before: held(), during: held([0.224, -0.83, -0.51]) })).toBe("moved");
  });

  test("a phone that swings away and back before the exposure asks for a retake", async () => {
    const before = held();
    const during = [...held(UPRIGHT, [0, 0, 30]), ...held(UPRIGHT, [0, 0, -30])];

    expect(await take({ before, during })).toBe("moved");
  });

  test("a hand that sways through a slow capture keeps its picture", async () => {
    const before = held();
    const during = [4, -4, 4, -4, 4, -4].flatMap((degPerS) => held(UPRIGHT, [degPerS, 0, 0]));

    expect(await take({ before, during })).toHaveProperty("picture");
  });

  test("the phone may be lowered as soon as the picture is exposed", async () => {
    const still = await take({ before: held(), afterExposure: held([0, 0, -1], [90, 0, 0]) });

    expect(still).toHaveProperty("picture");
  });

  test("a picture aimed straight down is deleted and taken again", async () => {
    const discard = vi.fn();

    const outcome = await take({ before: held([0.05, -0.05, -1]), picture: { discard } });

    expect(outcome).toBe("tooSteep");
    expect(discard).toHaveBeenCalledOnce();
  });
});

test("without motion readings a still has no gravity", async () => {
  expect(await take({})).toMatchObject({ gravity: null });
});

test.each([
  [26, expect.closeTo(1201.8, 1)],
  [13, null],
  [177, null],
  [null, null],
])(
  "a lens said to be %s mm is believed only if a main camera could have it",
  async (lensMm, focalPx) => {
    expect(await take({ picture: { focalLength35Mm: lensMm } })).toMatchObject({ focalPx });
  },
);
