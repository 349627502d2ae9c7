import { generateKeyPairSync } from "node:crypto";
import { expect, test } from "vitest";
import { readSettings } from "./settings.ts";

const required = {
  DATABASE_URL: "postgres://cubeslip@db.cubeslip.test/cubeslip",
  MEDIA_DIR: "media",
  SMTP_URL: "smtps://user:password@mail.cubeslip.test",
  MAIL_FROM: "Cubeslip <sign-in@cubeslip.test>",
  TOKEN_SECRET: "3f9a1c7e5b2d8046a9e1f7c3b5d20864",
  PUBLIC_URL: "https://api.cubeslip.test",
};

const apple = { APPLE_CLIENT_ID: "id", APPLE_TEAM_ID: "team", APPLE_KEY_ID: "key" };

test.each(Object.keys(required))("a missing %s is named", (name) => {
  expect(() => readSettings({ ...required, [name]: undefined })).toThrow(`${name} must`);
});

test.each([
  ["DATABASE_URL", "localhost:5432"],
  ["MEDIA_DIR", " "],
  ["SMTP_URL", "mail.cubeslip.test:587"],
  ["TOKEN_SECRET", "secret"],
  ["TOKEN_SECRET", "changeme".repeat(8)],
  ["PUBLIC_URL", "api.cubeslip.test"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["TRUSTED_PROXIES", "true"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
  ["APP_LINKS", "callback"],
  ["APPLE_PRIVATE_KEY", "AuthKey.p8"],
])("%s=%j is refused by name", (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(
    new RegExp(`^${name} (must|is)`),
  );
});

test("a provider with half its settings is refused by the missing name", () => {
  expect(() => readSettings({ ...required, GOOGLE_CLIENT_ID: "id" })).toThrow(
    "GOOGLE_CLIENT_SECRET must be set with GOOGLE_CLIENT_ID.",
  );
});

test("the defaults are those of production", () => {
  expect(readSettings(required)).toMatchObject({
    GOOGLE_ISSUER: "https://accounts.google.com",
    APPLE_ISSUER: "https://appleid.apple.com",
    APP_LINKS: ["cubeslip://auth/callback"],
    TRUSTED_PROXIES: [],
  });
});

test("PUBLIC_URL may end in a slash", () => {
  const settings = readSettings({ ...required, PUBLIC_URL: `${required.PUBLIC_URL}/` });

  expect(settings.PUBLIC_URL).toBe(required.PUBLIC_URL);
});

test("Apple's key may be written on one line", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const oneLine = privateKey.export({ type: "pkcs8", format: "pem" }).replaceAll("\n", "\\n");

  const settings = readSettings({ ...required, ...apple, APPLE_PRIVATE_KEY: oneLine });

  expect(settings.APPLE_PRIVATE_KEY.equals(privateKey)).toBe(true);
});
