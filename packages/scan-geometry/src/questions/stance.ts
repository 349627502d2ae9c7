import { aroundLog, type Beliefs, type Question } from "../fit/assumptions.ts";
import { USUAL_PHONE_HEIGHT_IN } from "../learnPhoneHeight.ts";
import type { PhoneHeightScale, ScanCase } from "../scanCase.ts";

/** Adults of all statures, holding the phone anywhere from chest to eye. */
const STANDING_SPREAD = 0.1;
/** Crouching, reaching up, on a step, or over a bench: about 10 to 140 in. */
const ANY_HEIGHT = aroundLog(36, 0.7);
/** One person does not hold a phone at the same height twice. */
const LEARNT_SPREAD_IN = 1.5;

/** How high was the phone above the surface that the unit stands on? */
export function stanceQuestion({ scale }: ScanCase): Question {
  if (scale.kind === "phoneHeight") return [{ chance: 1, beliefs: toldHeight(scale) }];
  return [
    {
      chance: 0.75,
      beliefs: { logPhoneHeight: aroundLog(USUAL_PHONE_HEIGHT_IN, STANDING_SPREAD) },
    },
    { chance: 0.25, beliefs: { logPhoneHeight: ANY_HEIGHT } },
  ];
}

function toldHeight({ heightIn, learnt, spreadIn = 0 }: PhoneHeightScale): Beliefs {
  const share = learnt ? Math.max(LEARNT_SPREAD_IN, spreadIn) / heightIn : STANDING_SPREAD;
  return { logPhoneHeight: aroundLog(heightIn, share) };
}
