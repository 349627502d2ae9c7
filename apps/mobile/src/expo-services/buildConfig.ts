import Constants from "expo-constants";
import { z } from "zod";

/** What app.config.ts put into this build. */
export const buildConfig = z
  .object({ version: z.string(), extra: z.object({ serverUrl: z.string() }) })
  .parse(Constants.expoConfig);
