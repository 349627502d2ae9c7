import type { Pool } from "pg";
import type { Mailer } from "./auth/email/mailer.ts";
import type { Keys } from "./auth/keys.ts";
import type { ProviderName, SignInProvider } from "./auth/social/signInProvider.ts";

/** Everything outside the process that the services work with. */
export interface Backend {
  db: Pool;
  mediaDir: string;
  mailer: Mailer;
  providers: Map<ProviderName, SignInProvider>;
  /** The app links that a provider's sign-in may return to. */
  appLinks: string[];
  keys: Keys;
  now: () => Date;
}

declare module "fastify" {
  interface FastifyInstance {
    backend: Backend;
  }
}
