import { afterEach, expect, test, vi } from "vitest";

afterEach(() => vi.unstubAllEnvs());

async function configFor({ APP_VARIANT, SERVER_URL }) {
  vi.stubEnv("APP_VARIANT", APP_VARIANT).stubEnv("SERVER_URL", SERVER_URL).resetModules();
  return (await import("./app.config")).default();
}

test("a build with no variant is the production app", async () => {
  const config = await configFor({ SERVER_URL: "https://cubeslip.example.com" });

  expect(config).toMatchObject({ name: "Cubeslip", android: { package: "com.cubeslip.app" } });
});

test.each([undefined, "", "cubeslip.example.com", "http://cubeslip.example.com"])(
  "a production build refuses a SERVER_URL of %j",
  async (SERVER_URL) => {
    await expect(configFor({ SERVER_URL })).rejects.toThrow("Set SERVER_URL");
  },
);

test("a development build may talk to a server over http", async () => {
  const config = await configFor({
    APP_VARIANT: "development",
    SERVER_URL: "http://127.0.0.1:3000/",
  });

  expect(config.extra.serverUrl).toBe("http://127.0.0.1:3000");
});
