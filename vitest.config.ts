import { fileURLToPath } from "node:url";
import { configDefaults, defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
  test: {
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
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
