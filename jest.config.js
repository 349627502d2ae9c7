import { availableParallelism } from "node:os";
import expoPreset from "jest-expo/jest-preset.js";

const [untransformed, ...alsoUntransformed] = expoPreset.transformIgnorePatterns;

/** Screen tests run the app's real routes under React Native's own Jest set-up. */
function project(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile/src", "<rootDir>/test"],
    testMatch,
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/apps/mobile/src/$1",
      // The entry that Metro takes. In the compiled one, Babel cannot find every worklet.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
      // The same library as CommonJS, which spares Babel a megabyte.
      "^xlsx/xlsx.mjs$": "xlsx",
    },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    transformIgnorePatterns: [
      untransformed.replace("(?!(", "(?!(victory|pretendard|p-[a-z]+/|"),
      ...alsoUntransformed,
    ],
  };
}

export default {
  // The default idles one of two cores, and in a container it counts the whole host's.
  maxWorkers: Math.min(availableParallelism(), 4),
  // On an empty cache, the first test of a file also waits for Babel.
  testTimeout: 300_000,
  projects: [
    project("ios", ["<rootDir>/test/**/*.test.tsx"]),
    project("android", ["<rootDir>/test/acceptance/*.test.tsx"]),
  ],
};
