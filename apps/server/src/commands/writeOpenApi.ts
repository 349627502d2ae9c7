import { writeFile } from "node:fs/promises";
import { createApi } from "../createApi.ts";

const api = createApi({ LOG_LEVEL: "silent", TRUSTED_PROXIES: [], REQUESTS_PER_MINUTE: 1 });
await api.ready();
const document = JSON.stringify(api.swagger(), null, 2);
await writeFile(new URL("../../openapi.json", import.meta.url), `${document}\n`);
