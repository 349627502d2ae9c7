import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { lookAtBox } from "@cubeslip/scan-geometry/testing";
import { beforeAll, expect, test } from "vitest";

const { image, focalPx, gravity, marks } = lookAtBox({ leftIn: 24, rightIn: 16, heightIn: 12 });
const scale = { kind: "edge", edge: "left", lengthIn: 24 };
const line = (changes) =>
  JSON.stringify({ handlingUnit: "carton", image, focalPx, gravity, marks, scale, ...changes });
const replay = (path) =>
  spawnSync("npm", ["run", "-s", "scan:replay", "--", path], { encoding: "utf8" });

let answers;
beforeAll(() => {
  const folder = mkdtempSync(join(tmpdir(), "cubeslip-replay-"));
  const lines = [
    line({ id: "first" }),
    "",
    "{broken",
    line({ id: "odd", gravity: "down" }),
    line({ id: "last" }),
  ];
  writeFileSync(join(folder, "cases.jsonl"), `\uFEFF${lines.join("\r\n")}`);
  answers = replay(join(folder, "cases.jsonl"))
    .stdout.trim()
    .split("\n")
    .map((text) => JSON.parse(text));
  return () => rmSync(folder, { recursive: true });
});

test("a case in a file saved on Windows gets its sizes", () => {
  expect(answers[0]).toMatchObject({ id: "first", widthIn: expect.closeTo(16, 1) });
});

test("a line that is not JSON is refused by its number", () => {
  expect(answers[1].refused).toMatch(/^Line 3 is not JSON/);
});

test("a case with a wrong field is refused by that field", () => {
  expect(answers[2]).toEqual({ id: "odd", refused: expect.stringContaining("gravity") });
});

test("cases after a bad line are still answered", () => {
  expect(answers[3]).toEqual({ ...answers[0], id: "last" });
});

test("a missing file fails with its name", () => {
  expect(replay("no-such.jsonl")).toMatchObject({
    status: 2,
    stderr: expect.stringContaining("no-such.jsonl"),
  });
});
