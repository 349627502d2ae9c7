import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { configDefaults, defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    // In a container Node counts the host's cores, however few of them it may use.
    maxWorkers: Math.min(availableParallelism(), 4),
    // These limits only end a hang, so they lie far beyond what a slow, busy machine needs.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 60_000 } },
    // Or axios would send the tests' requests to the machine's proxy.
    env: { no_proxy: "127.0.0.1" },
    projects: [
      {
        extends: true,
        test: {
          name: "logic",
          include: ["**/*.test.ts"],
          exclude: [...configDefaults.exclude, "test/browser/**", "apps/server/**"],
          setupFiles: ["test/support/seedProperties.ts"],
        },
      },
      {
        extends: true,
        test: {
          name: "server",
          include: ["apps/server/**/*.test.ts"],
          // Each file has its own server and database, so they can share loaded modules.
          isolate: false,
          setupFiles: ["test/support/seedProperties.ts"],
        },
      },
      {
        extends: true,
        test: { name: "browser", include: ["test/browser/*.test.ts"] },
      },
    ],
  },
});
