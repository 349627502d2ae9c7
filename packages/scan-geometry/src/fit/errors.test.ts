import { expect, test } from "vitest";
import { questionsAbout, usualAnswers } from "../questions/index.ts";
import { MARK_NAMES } from "../scanCase.ts";
import { project } from "../space/camera.ts";
import { generateScans, USUAL_GROUPS } from "../testing/index.ts";
import { assume } from "./assumptions.ts";
import { placeCorner } from "./corners.ts";
import { errorsAt } from "./errors.ts";
import { firstGuess } from "./firstGuess.ts";
import { poseProblem } from "./problem.ts";
import { cameraOf, UNKNOWNS } from "./scene.ts";

// A leaning load beside a sheet, with every mark placed, brings in every unknown.
const [simulated] = generateScans(USUAL_GROUPS["crate by sheet"], 1, 1);
const scan = { ...simulated.scan, handlingUnit: "pallet" };
const usual = assume(usualAnswers(questionsAbout(scan)));
const truth = { ...firstGuess(scan, usual), leanX: 0.05, leanY: -0.03, pastFarLeft: 2 };
const marks = Object.fromEntries(
  MARK_NAMES.map((name) => {
    const { x, y } = project(
      cameraOf(truth, scan.image),
      placeCorner(name, truth, usual.sheet).point,
    );
    return [name, [x, y]];
  }),
);
const beliefs = Object.fromEntries(
  UNKNOWNS.map((unknown) => [unknown, { mean: truth[unknown], spread: 1 }]),
);
const problem = poseProblem({ ...scan, marks }, { ...usual, beliefs }, truth);

test.each(UNKNOWNS)("one step along the slopes undoes a small change of %s", (unknown) => {
  const nudge = 1e-6;
  const { step } = errorsAt({ ...truth, [unknown]: truth[unknown] + nudge }, problem).solve();

  expect(step.map((change) => change / nudge)).toEqual(
    UNKNOWNS.map((each) => expect.closeTo(each === unknown ? -1 : 0, 2)),
  );
});
