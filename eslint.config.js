import { readdirSync } from "node:fs";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescript } from "typescript-eslint";

const APP = "apps/mobile/src";
const TESTS = ["**/*.test.{ts,tsx}", "test/**", "apps/*/test/**"];

/** From the top down. A layer imports only from those after it. */
const LAYERS = ["expo-services", "shell", "pages", "widgets", "features", "entities", "shared"];

const noUpwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `${APP}/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `${APP}/${above}`),
  message: `Imports point down: ${LAYERS.join(" → ")}.`,
}));

const noImportsBetweenFeatures = readdirSync(new URL(`${APP}/features`, import.meta.url)).map(
  (feature) => ({
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [`./${feature}`],
    message: "Features meet in a widget or a page.",
  }),
);

const noStandIns = {
  target: ["apps", "packages"],
  from: ["dev", "test", "bench"],
  message: "An entry point under dev/ or test/ hands stand-ins in.",
};

const missingFromHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
].map((member) => ({ ...member, message: "Phones run Hermes, which lacks it." }));

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/generated", "**/expo-env.d.ts", "dev/.data"]),
  expo,
  {
    settings: {
      "import/resolver": { typescript: { project: "tsconfig.json" } },
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...Object.assign({}, ...typescript.recommended.map((config) => config.rules)),
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "import/no-restricted-paths": [
        "error",
        { zones: [...noUpwardImports, ...noImportsBetweenFeatures, noStandIns] },
      ],
    },
  },
  {
    files: ["apps/mobile/**", "packages/**"].map((folder) => `${folder}/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      "no-restricted-properties": ["error", ...missingFromHermes],
      "no-restricted-globals": ["error", "crypto", "Buffer", "document", "window", "localStorage"],
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`],
    ignores: [...TESTS, `${APP}/expo-services/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["expo-*", "!expo-router", "!expo-font", "!expo-status-bar"],
              message: "Reach the phone through useDevice().",
            },
            { group: ["@cubeslip/*/testing"], message: "Simulated scenes stay out of the app." },
          ],
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Take colours from the design tokens.",
        },
      ],
    },
  },
);
