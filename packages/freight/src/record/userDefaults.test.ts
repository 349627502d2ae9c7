import { expect, test } from "vitest";
import { INITIAL_DEFAULTS, userDefaultsSchema } from "./userDefaults.ts";

test("a new user's defaults are valid", () => {
  expect(userDefaultsSchema.parse(INITIAL_DEFAULTS)).toEqual(INITIAL_DEFAULTS);
});

test("a parcel divisor other than 139 or 166 is refused", () => {
  expect(userDefaultsSchema.safeParse({ ...INITIAL_DEFAULTS, parcelDivisor: 150 }).success).toBe(
    false,
  );
});
