// Reports the size of each exported phone bundle, and fails if one holds development code.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const BUNDLES = join(import.meta.dirname, "../apps/mobile/dist/_expo/static/js");
const ENTRY_POINT = "/apps/mobile/index.ts";
const DEVELOPMENT_ONLY = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*(\/testing\/|\.test\.)/;

for (const platform of ["ios", "android"]) {
  const folder = join(BUNDLES, platform);
  const [bundleName = ""] = readdirSync(folder).filter((name) => !name.endsWith(".map"));
  const bundle = join(folder, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8")) as { sources: string[] };

  // Were sources named another way, the check below would pass on anything.
  if (!sources.includes(ENTRY_POINT))
    throw new Error(`The ${platform} source map lacks ${ENTRY_POINT}.`);
  const strays = sources.filter((source) => DEVELOPMENT_ONLY.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}.`);

  const megabytes = (statSync(bundle).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/ or test/`);
}
