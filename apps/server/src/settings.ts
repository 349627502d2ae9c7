import { createPrivateKey } from "node:crypto";
import { z } from "zod";

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

const PROVIDER_SETTINGS = [
  ["GOOGLE_CLIENT_ID", "GOOGLE_CLIENT_SECRET"],
  ["APPLE_CLIENT_ID", "APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY"],
] as const;

const webAddress = z.url({ protocol: /^https?$/, error: "must be an http(s) address" });

const count = z.coerce.number("must be 1 or more").int().min(1);

const commaList = z.string().transform((text) => text.split(",").map((item) => item.trim()));

const proxyAddress = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])],
    'must list addresses, CIDR ranges, "loopback" or "uniquelocal"',
  )
  .refine((range) => !range.endsWith("/0"), "must list your own proxies, not every address");

const appleKey = z.string().transform((pem, context) => {
  try {
    // Settings files often hold the key on one line, with \n for its line breaks.
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    context.addIssue("must be the text of the .p8 key file from Apple");
    return z.NEVER;
  }
});

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string("must be a postgres:// address").regex(/^postgres(ql)?:\/\//),
  DATABASE_CONNECTIONS: count.default(10),
  DATABASE_TIMEOUT_SECONDS: count.default(20),
});

const settingsSchema = databaseSettingsSchema
  .extend({
    MEDIA_DIR: z.string("must name the folder for snapshots"),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
    MAIL_FROM: z.string("must be the sender's email address").regex(/\S@\S/),
    TOKEN_SECRET: z
      .string(`must be ${MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)`)
      .min(MIN_SECRET_LENGTH, { abort: true })
      .refine(
        (secret) => new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
        "is too easy to guess (openssl rand -hex 32)",
      ),
    PUBLIC_URL: webAddress.transform((url) => url.replace(/\/$/, "")),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number("must be a port number").int().min(0).max(65_535).default(3000),
    TRUSTED_PROXIES: commaList.pipe(z.array(proxyAddress)).default([]),
    REQUESTS_PER_MINUTE: count.default(60_000),
    LOG_LEVEL: z
      .enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent")
      .default("info"),
    APP_LINKS: commaList
      .pipe(z.array(z.url("must list links such as cubeslip://auth/callback")))
      .default(["cubeslip://auth/callback"]),
    GOOGLE_ISSUER: webAddress.default("https://accounts.google.com"),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_CLIENT_SECRET: z.string().optional(),
    APPLE_ISSUER: webAddress.default("https://appleid.apple.com"),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: appleKey.optional(),
  })
  .superRefine((settings, context) => {
    for (const names of PROVIDER_SETTINGS) {
      const given = names.find((name) => settings[name]);
      const missing = names.find((name) => !settings[name]);
      if (given && missing) {
        context.addIssue({ code: "custom", path: [missing], message: `must be set with ${given}` });
      }
    }
  });

export type Settings = z.infer<typeof settingsSchema>;
export type DatabaseSettings = z.infer<typeof databaseSettingsSchema>;

export function readSettings(env: NodeJS.Dict<string>): Settings {
  return parseEnvironment(settingsSchema, env);
}

/** For the operator's commands, which need no other setting. */
export function readDatabaseSettings(env: NodeJS.Dict<string>): DatabaseSettings {
  return parseEnvironment(databaseSettingsSchema, env);
}

function parseEnvironment<T>(schema: z.ZodType<T>, env: NodeJS.Dict<string>): T {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;

  const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
  throw new Error(faults.join(" "));
}
