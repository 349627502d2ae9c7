import { expect, test } from "vitest";
import { fitSnapshot } from "./fitSnapshot";

const encoderGiving =
  (...byteCounts) =>
  async () =>
    new Uint8Array(byteCounts.shift() ?? 1e6);

test("a snapshot is the first encoding of 300 KB or less", async () => {
  const jpeg = await fitSnapshot(encoderGiving(500_000, 300_001, 300_000, 90_000));

  expect(jpeg).toHaveLength(300_000);
});

test("a picture that stays too large is an error, never an oversized snapshot", async () => {
  await expect(fitSnapshot(encoderGiving())).rejects.toThrow("300 KB");
});
